class Markup {
	constructor(text) {
		this.text = text;
	}
}

function renderValue(value) {
	if (value instanceof Markup) {
		return value.text;
	}
	if (Array.isArray(value)) {
		return value.map(renderValue).join("");
	}
	return value == null || value === false
		? ""
		: String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value except nested `html` results. */
export function html(strings, ...values) {
	return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}

const STYLES = new Markup(`
	:root { color-scheme: light dark; --background: #f0ede7; --card: #fff; --border: #e2ddd6;
		--text: #1b1916; --muted: #655b52; --link: #1257d6; }
	@media (prefers-color-scheme: dark) { :root { --background: #060b18; --card: #0d1424;
		--border: #1e2940; --text: #f4f7fb; --muted: #9aa8c0; --link: #7ab2ff; } }
	* { box-sizing: border-box; }
	body { max-width: 880px; margin: 0 auto; padding: 32px 16px; background: var(--background);
		color: var(--text); font: 15px/1.5 Roboto, system-ui, sans-serif; }
	h1 { margin: 0 0 16px; font-size: 26px; }
	h2 { margin: 0 0 8px; font-size: 17px; }
	a { color: var(--link); font-weight: 600; text-decoration: none; }
	section { margin-bottom: 16px; padding: 16px 20px; border: 1px solid var(--border);
		border-radius: 16px; background: var(--card); overflow-wrap: anywhere; }
	table { width: 100%; border-collapse: collapse; }
	th { color: var(--muted); font-size: 12px; text-align: left; text-transform: uppercase; }
	th, td { padding: 8px 12px 8px 0; }
	td { border-top: 1px solid var(--border); }
	form { display: flex; flex-wrap: wrap; gap: 8px; align-items: center; margin: 8px 0; }
	button, input, select { min-height: 36px; padding: 0 12px; border: 1px solid var(--border);
		border-radius: 10px; background: var(--background); color: inherit; font: inherit; }
	button { font-weight: 600; cursor: pointer; }
	button.primary { border-color: #1663f0; background: #1663f0; color: #fff; }
	iframe { width: 100%; height: 560px; border: 0; border-radius: 12px; background: #fff; }
	pre { font: inherit; white-space: pre-wrap; }
	.compact { width: 1%; white-space: nowrap; }
	.muted { color: var(--muted); }
`);

/** Returns a whole page. With `refreshSeconds` it reloads itself unless a field has the focus. */
export function renderPage({ title, body, refreshSeconds }) {
	return html`<!doctype html>
		<html lang="en-GB">
			<head>
				<meta charset="utf-8" />
				<meta name="viewport" content="width=device-width, initial-scale=1" />
				<title>${title}</title>
				<style>
					${STYLES}
				</style>
			</head>
			<body data-refresh-seconds="${refreshSeconds}">
				<h1>${title}</h1>
				${body}
				<script>
					const refreshMs = Number(document.body.dataset.refreshSeconds) * 1000;
					if (refreshMs > 0) {
						setInterval(() => {
							if (!document.activeElement.matches("input, select")) location.reload();
						}, refreshMs);
					}
				</script>
			</body>
		</html>`.text;
}
