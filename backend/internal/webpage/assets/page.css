/* The colours are those of frontend/theme. */
:root {
	--background: #f0ede7;
	--card: #ffffff;
	--surface: #f7f4ef;
	--border: #e2ddd6;
	--input-border: #8f867c;
	--text: #1b1916;
	--muted: #655b52;
	--primary: #1663f0;
	--info: #1257d6;
	--info-tint: #e9f0ff;
	--success: #0a7050;
	--success-tint: #e5f3ee;
	--warning: #8f5600;
	--warning-tint: #fbf0dc;
	--danger: #bf261c;
	--danger-tint: #fdecea;
	--neutral-tint: #f0ede7;
	--shadow: 0 2px 8px rgb(27 25 22 / 6%);
}

@media (prefers-color-scheme: dark) {
	:root {
		--background: #060b18;
		--card: #0d1424;
		--surface: #151e32;
		--border: #1e2940;
		--input-border: #5a6b8a;
		--text: #f4f7fb;
		--muted: #9aa8c0;
		--info: #7ab2ff;
		--info-tint: #11264d;
		--success: #34d399;
		--success-tint: #0f2a2b;
		--warning: #f5b040;
		--warning-tint: #2e2515;
		--danger: #f98a8a;
		--danger-tint: #311a22;
		--neutral-tint: #1e2940;
		--shadow: none;
	}
}

* {
	box-sizing: border-box;
	margin: 0;
	padding: 0;
}

body {
	background: var(--background);
	color: var(--text);
	font:
		1rem/1.4 -apple-system,
		BlinkMacSystemFont,
		"Segoe UI",
		Roboto,
		Helvetica,
		Arial,
		sans-serif;
	overflow-wrap: anywhere;
}

main {
	display: flex;
	flex-direction: column;
	gap: 12px;
	max-width: 520px;
	margin: 0 auto;
	padding: 12px 16px 32px;
}

h1 {
	font-size: 1.625rem;
	font-weight: 800;
	line-height: 1.2;
	letter-spacing: -0.02em;
	outline: none;
}

h2 {
	color: var(--muted);
	font-size: 0.75rem;
	letter-spacing: 0.06em;
	text-transform: uppercase;
}

strong {
	font-weight: 600;
}

ol,
ul {
	list-style: none;
}

a {
	color: var(--info);
}

button,
input {
	border: 0;
	background: none;
	color: inherit;
	font: inherit;
}

button {
	cursor: pointer;
}

:focus-visible {
	outline: 2px solid var(--info);
	outline-offset: 2px;
}

.info {
	background: var(--info-tint);
	color: var(--info);
}

.success {
	background: var(--success-tint);
	color: var(--success);
}

.warning {
	background: var(--warning-tint);
	color: var(--warning);
}

.danger {
	background: var(--danger-tint);
	color: var(--danger);
}

.neutral {
	background: var(--neutral-tint);
	color: var(--muted);
}

.muted {
	color: var(--muted);
}

.secondary,
.footnote,
.steps time {
	color: var(--muted);
	font-size: 0.875rem;
}

.footnote {
	padding: 4px 16px;
	text-align: center;
	text-wrap: balance;
}

.footnote a {
	display: inline-block;
	margin: -14px 0;
	padding: 14px 0;
	font-weight: 600;
}

.unbroken {
	display: inline-block;
}

.symbols,
.visually-hidden {
	position: absolute;
	width: 1px;
	height: 1px;
	overflow: hidden;
	clip-path: inset(50%);
}

.icon {
	flex: none;
	width: 22px;
	height: 22px;
	fill: none;
	stroke: currentColor;
	stroke-width: 1.8;
	stroke-linecap: round;
	stroke-linejoin: round;
}

.masthead {
	display: flex;
	align-items: center;
	justify-content: space-between;
	gap: 12px;
	min-height: 48px;
	padding: 0 4px;
}

.brand {
	font-size: 1.125rem;
	font-weight: 800;
	line-height: 1.2;
}

.badge {
	display: flex;
	flex: none;
	align-items: center;
	gap: 6px;
	padding: 5px 10px;
	border-radius: 10px;
	font-size: 0.8125rem;
	font-weight: 700;
}

.badge .icon {
	width: 15px;
	height: 15px;
	stroke-width: 2.4;
}

.dot {
	width: 8px;
	height: 8px;
	border-radius: 50%;
	background: currentColor;
}

.reconnecting,
.disconnected .live {
	display: none;
}

.disconnected .reconnecting {
	display: flex;
}

.card {
	display: flex;
	flex-direction: column;
	gap: 12px;
	padding: 16px;
	border: 1px solid var(--border);
	border-radius: 20px;
	background: var(--card);
	box-shadow: var(--shadow);
}

.hero {
	padding-top: 20px;
}

h1 + .muted {
	margin-top: -6px;
}

.outcome {
	justify-content: center;
	min-height: 90dvh;
}

.centered {
	align-items: center;
	gap: 16px;
	padding: 40px 24px;
	text-align: center;
	text-wrap: balance;
}

.tile {
	display: grid;
	flex: none;
	place-items: center;
	width: 40px;
	height: 40px;
	border-radius: 12px;
}

.tile.large {
	width: 56px;
	height: 56px;
	border-radius: 18px;
}

.tile.large .icon {
	width: 30px;
	height: 30px;
	stroke-width: 2;
}

.notice {
	display: flex;
	align-items: center;
	gap: 10px;
	padding: 10px 12px;
	border-radius: 14px;
	font-size: 0.875rem;
	font-weight: 600;
}

.notice:empty,
.error:empty {
	display: none;
}

.rows {
	margin: -8px 0;
}

.rows > li + li {
	border-top: 1px solid var(--border);
}

.row {
	display: flex;
	align-items: center;
	gap: 12px;
	padding: 10px 0;
	color: inherit;
	text-decoration: none;
}

.row > .icon {
	color: var(--muted);
}

a.row:active {
	opacity: 0.6;
}

.texts {
	display: flex;
	flex: 1;
	flex-direction: column;
	min-width: 0;
}

.app-link {
	display: grid;
	place-items: center;
	width: 100%;
	margin: 16px 0 8px;
	text-decoration: none;
}
