<!doctype html>
<html lang="%LANG_ISO_CODE%">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<title>%WEB_TITLE%</title>
		<link rel="icon" href="data:," />
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				margin: 0;
				overflow: hidden;
				font-family: Roboto, system-ui, sans-serif;
			}
			#root {
				display: flex;
			}
			/* A phone has no scroll bar gutter, and draws no focus ring on a text input. */
			* {
				scrollbar-width: none;
			}
			input:focus,
			textarea:focus {
				outline: none;
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
	</body>
</html>
