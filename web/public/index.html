<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
		/>
		<meta name="theme-color" content="#0C0F17" />
		<title>Awning</title>
		<link rel="manifest" href="/manifest.webmanifest" />
		<link rel="apple-touch-icon" href="/icons/192.png" />
		<link rel="privacy-policy" href="%PRIVACY_URL%" />
		<style>
			html,
			body,
			#root {
				height: 100%;
				margin: 0;
			}
			/* A hurried thumb must not reload the page or zoom it. */
			html,
			body {
				overflow: hidden;
				overscroll-behavior: none;
				background: #0c0f17;
			}
			* {
				touch-action: manipulation;
			}
			#root {
				display: flex;
			}
			#root:empty {
				background: url("/icons/512.png") center / 160px no-repeat;
			}
			noscript p {
				padding: 24px;
				color: #fff;
				font: 17px system-ui;
				text-align: center;
			}
		</style>
	</head>
	<body>
		<noscript><p>Switch on JavaScript to use Awning.</p></noscript>
		<div id="root"></div>
	</body>
</html>
