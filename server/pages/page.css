* {
	box-sizing: border-box;
	margin: 0;
}
[hidden] {
	display: none !important;
}
:focus-visible {
	outline: 2px solid var(--text);
	outline-offset: 2px;
}
body {
	display: flex;
	flex-direction: column;
	min-height: 100vh;
	background: var(--page);
	color: var(--text);
	font:
		1rem/1.4 system-ui,
		sans-serif;
	font-variant-numeric: tabular-nums;
	overflow-wrap: anywhere;
}
/* The awning: stripes over a scalloped edge. */
body::before {
	content: "";
	flex: none;
	height: 32px;
	background:
		linear-gradient(90deg, var(--stripe) 50%, var(--canvas) 0) 0 0 / 64px 16px repeat-x,
		radial-gradient(circle at 16px 0, var(--stripeShade) 15.5px, transparent 16px) 0 16px / 64px
			16px repeat-x,
		radial-gradient(circle at 48px 0, var(--canvasShade) 15.5px, transparent 16px) 0 16px / 64px
			16px repeat-x;
}
h1 {
	font:
		700 1.875rem/1.15 Fraunces,
		Georgia,
		serif;
}
a {
	color: var(--accent);
}
.hint {
	color: var(--secondary);
	font-size: 0.875rem;
}
.card {
	display: grid;
	gap: 12px;
	padding: 16px;
	border: 1px solid var(--hairline);
	border-radius: 14px;
	background: var(--card);
}
.centred {
	display: grid;
	gap: 16px;
	width: min(100% - 32px, 420px);
	margin: auto;
	padding-block: 24px;
	text-align: center;
}
.button {
	display: flex;
	align-items: center;
	justify-content: center;
	min-height: 48px;
	padding: 8px 16px;
	border: 1px solid transparent;
	border-radius: 14px;
	background: var(--accentFill);
	color: var(--onAccent);
	font: inherit;
	font-weight: 700;
	text-align: center;
	text-decoration: none;
	cursor: pointer;
}
.button.secondary {
	border-color: var(--outline);
	background: none;
	color: var(--text);
}
.button:active {
	opacity: 0.7;
}
