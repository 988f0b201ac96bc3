main,
#menu,
#serving,
#numbers,
#numbers section {
	display: grid;
	grid-template-columns: minmax(0, 1fr);
	align-content: start;
	gap: 12px;
}
main {
	gap: 16px;
	width: min(100%, 1120px);
	margin: 0 auto;
	padding: 16px 16px 32px;
}
ul {
	padding: 0;
	list-style: none;
}
h2 {
	font-size: 1.25rem;
}
h3,
#own h2 {
	color: var(--tone, var(--secondary));
	font-size: 0.8125rem;
	letter-spacing: 0.08em;
	text-transform: uppercase;
}
h3 {
	margin-top: 8px;
}
.notice {
	padding: 12px 16px;
	border-left: 4px solid var(--accentFill);
	border-radius: 10px;
	background: var(--accentTint);
}
.notice:empty {
	display: none;
}
#offline {
	position: sticky;
	top: 8px;
	z-index: 1;
}
.tabs {
	display: none;
	gap: 4px;
	padding: 4px;
	border-radius: 14px;
	background: var(--neutralTint);
}
.tabs input {
	position: absolute;
	opacity: 0;
}
.tabs label {
	display: grid;
	flex: 1;
	place-items: center;
	min-height: 44px;
	border-radius: 10px;
	font-weight: 700;
	text-align: center;
	cursor: pointer;
}
.tabs :checked + label {
	background: var(--accentFill);
	color: var(--onAccent);
}
.tabs :focus-visible + label {
	outline: 2px solid var(--text);
}
.rows {
	gap: 0;
	padding-block: 0;
}
.rows > li {
	padding-block: 12px;
}
.rows > li + li {
	border-top: 1px solid var(--hairline);
}
.dish {
	display: flex;
	gap: 12px;
}
.dish > div {
	flex: 1;
	min-width: 0;
}
.dish img {
	width: 72px;
	height: 72px;
	border-radius: 10px;
	background: var(--raised);
	object-fit: cover;
}
.priced {
	display: flex;
	align-items: baseline;
	flex-wrap: wrap;
	column-gap: 12px;
	font-weight: 600;
}
.priced bdi {
	flex: 1 5em;
}
.priced b {
	color: var(--accent);
}
.priced.hint,
.priced.hint b,
details .priced {
	color: var(--secondary);
	font-weight: 400;
}
.dish .priced b.out {
	padding: 2px 8px;
	border-radius: 6px;
	background: var(--errorTint);
	color: var(--error);
	font-size: 0.8125rem;
	font-weight: 700;
}
.gone {
	color: var(--muted);
}
.gone img {
	opacity: 0.4;
}
.allergens {
	margin-top: 2px;
	color: var(--secondary);
	font-size: 0.8125rem;
}
summary {
	margin-bottom: -10px;
	color: var(--accent);
	font-size: 0.875rem;
	font-weight: 600;
	line-height: 44px;
	cursor: pointer;
}
details h4,
details li {
	margin-top: 8px;
	font-size: 0.875rem;
}
#ready,
[data-stage="ready"] {
	--tone: var(--success);
	--tint: var(--successTint);
}
#preparing,
[data-stage="preparing"] {
	--tone: var(--info);
	--tint: var(--infoTint);
}
#numbers ul {
	display: grid;
	grid-template-columns: repeat(auto-fill, minmax(3.4em, 1fr));
	gap: 8px;
	font-size: 1.5rem;
}
#numbers a {
	display: grid;
	place-items: center;
	min-height: 2.4em;
	border: 2px solid transparent;
	border-radius: 14px;
	background: var(--tint);
	color: var(--text);
	font-weight: 700;
	text-decoration: none;
}
#ready a {
	background: var(--tone);
	color: var(--page);
}
#numbers a[aria-current="true"] {
	border-color: var(--text);
}
#numbers a:active,
.tabs label:active,
summary:active {
	opacity: 0.7;
}
#own {
	gap: 8px;
	padding-bottom: 4px;
	border: 2px solid var(--tone, var(--outline));
	background: var(--tint, var(--card));
	text-wrap: balance;
	text-align: center;
}
#ownNumber {
	font-size: 4rem;
	font-weight: 800;
	line-height: 1.15;
}
[data-when="ready"] {
	font-size: 1.25rem;
	font-weight: 700;
}
#own a {
	line-height: 44px;
}
/* A browser that lacks :has() gets no tabs, and shows both parts. */
@supports selector(:has(a)) {
	@media (max-width: 719px) {
		.tabs {
			display: flex;
		}
		.tabs:has(#menuTab:checked) ~ #serving,
		.tabs:has(#servingTab:checked) ~ #menu {
			display: none;
		}
		section > h2 {
			position: absolute;
			clip-path: inset(50%);
		}
	}
}
@media (min-width: 720px) {
	main:not(.wide),
	.wide #numbers {
		grid-template-columns: repeat(2, minmax(0, 1fr));
		column-gap: 32px;
	}
	header,
	.notice,
	#own {
		grid-column: 1 / -1;
	}
}
.wide {
	width: 100%;
	padding: 2.5vw;
	font-size: max(1rem, 1.8vw);
}
.wide h1 {
	font-size: 2.4em;
}
.wide h2 {
	position: absolute;
	clip-path: inset(50%);
}
.wide h3 {
	padding-bottom: 0.2em;
	border-bottom: 4px solid;
	font-size: 1.6em;
}
.wide .hint {
	font-size: 1.1em;
}
.wide #pick {
	display: none;
}
.wide #numbers ul {
	gap: 0.25em;
	font-size: 2.2em;
}
.wide #ready ul {
	font-size: 3.4em;
}
/* Nobody scrolls this screen, so a long list gets smaller numbers. */
.wide #ready ul:has(:nth-child(7)) {
	font-size: 2.2em;
}
.wide #numbers section ul:has(:nth-child(19)) {
	font-size: 1.3em;
}
.wide #numbers a {
	min-height: 1.9em;
	pointer-events: none;
}
