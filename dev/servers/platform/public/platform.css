:root {
	--surface: light-dark(#f7f4ef, #151e32);
	--input-border: light-dark(#8f867c, #5a6b8a);
	--neutral: var(--muted);
	--info: var(--link);
	--info-tint: light-dark(#e9f0ff, #11264d);
	--success: light-dark(#0a7050, #34d399);
	--success-tint: light-dark(#e5f3ee, #0f2a2b);
	--warning: light-dark(#8f5600, #f5b040);
	--warning-tint: light-dark(#fbf0dc, #2e2515);
	--danger: light-dark(#bf261c, #f98a8a);
	--danger-tint: light-dark(#fdecea, #311a22);
}
.neutral {
	color: var(--neutral);
	background: var(--surface);
}
.info {
	color: var(--info);
	background: var(--info-tint);
}
.success {
	color: var(--success);
	background: var(--success-tint);
}
.warning {
	color: var(--warning);
	background: var(--warning-tint);
}
.danger {
	color: var(--danger);
	background: var(--danger-tint);
}

body {
	display: grid;
	grid-template-columns: 1fr auto;
	gap: 20px 16px;
	align-items: center;
	max-width: 1400px;
	padding: 24px;
}
h1,
h2 {
	margin: 0;
}
h2 {
	font-size: 21px;
}
h3 {
	margin: 24px 0 8px;
	color: var(--muted);
	font-size: 12px;
	letter-spacing: 0.06em;
	text-transform: uppercase;
}
small,
time {
	display: block;
	color: var(--muted);
	font-size: 13px;
	font-weight: 400;
}
time {
	flex: none;
	font-variant-numeric: tabular-nums;
}
code {
	font-size: 13px;
	font-weight: 600;
}
button,
input,
select {
	min-height: 40px;
}
button {
	padding: 0 16px;
}
input,
select {
	min-width: 0;
	border-color: var(--input-border);
	background: var(--surface);
}
[aria-invalid="true"] {
	border-color: var(--danger);
	outline: 1px solid var(--danger);
}
button.danger {
	border-color: transparent;
}
header,
footer {
	display: flex;
	gap: 12px;
	align-items: center;
	justify-content: end;
}

main {
	display: grid;
	grid-column: 1 / -1;
	grid-template-columns: 320px minmax(0, 1fr) 320px;
	gap: 0 16px;
	align-items: start;
}
section {
	padding: 24px;
	border-radius: 20px;
}
.list {
	padding: 8px;
}
.list h3 {
	margin: 10px 12px 6px;
}
.list > div {
	max-height: 78vh;
	overflow-y: auto;
}
aside .list > div {
	max-height: 42vh;
}
.empty {
	margin: 0;
	padding: 12px;
	color: var(--muted);
}
.row,
.heading,
.timeline li {
	display: flex;
	gap: 12px;
	align-items: center;
	justify-content: space-between;
}
.row {
	padding: 8px 12px;
	border-radius: 12px;
	color: inherit;
}
.row > div {
	min-width: 0;
}
.row small {
	overflow: hidden;
	text-overflow: ellipsis;
	white-space: nowrap;
}
a.row:hover {
	background: var(--surface);
}
a.row[aria-current="true"] {
	background: var(--surface);
	box-shadow: inset 0 0 0 1.5px var(--info);
}
.badge {
	flex: none;
	padding: 3px 10px;
	border-radius: 999px;
	font-size: 13px;
	font-weight: 700;
}
.notice {
	margin: 16px 0 0;
	padding: 10px 14px;
	border-radius: 12px;
	font-weight: 600;
}

.steps {
	display: grid;
	grid-auto-columns: 1fr;
	grid-auto-flow: column;
	gap: 4px;
	margin: 20px 0;
	padding: 0;
	color: var(--muted);
	font-size: 12px;
	list-style: none;
}
.steps li::before {
	content: "";
	display: block;
	height: 6px;
	margin-bottom: 6px;
	border-radius: 3px;
	background: var(--border);
}
.steps .reached {
	color: var(--info);
	font-weight: 700;
}
.steps .reached::before {
	background: currentColor;
}
dl {
	display: grid;
	grid-template-columns: 96px 1fr;
	gap: 6px 12px;
	margin: 0 0 20px;
}
dt {
	color: var(--muted);
}
dd {
	margin: 0;
}
main form input,
main form select {
	flex: 1;
}
main form button {
	min-width: 168px;
}
.form-error {
	width: 100%;
	margin: 0;
	color: var(--danger);
	white-space: pre-line;
}
.form-error:empty {
	display: none;
}

.timeline {
	margin: 0;
	padding: 0;
	list-style: none;
}
.timeline li {
	position: relative;
	align-items: start;
	padding: 0 0 12px 24px;
}
.timeline li::before {
	content: "";
	position: absolute;
	top: 6px;
	left: 0;
	width: 10px;
	height: 10px;
	border-radius: 50%;
	background: var(--marker);
}
.timeline li:not(:last-child)::after {
	content: "";
	position: absolute;
	top: 20px;
	bottom: -2px;
	left: 4px;
	width: 2px;
	background: var(--border);
}
.files {
	display: flex;
	flex-wrap: wrap;
	gap: 8px;
}
.files img,
.files .document {
	display: grid;
	place-items: center;
	width: 104px;
	height: 78px;
	border: 1px solid var(--border);
	border-radius: 12px;
}
.files img {
	background: #fff;
	object-fit: cover;
}
.files .document {
	padding: 4px;
	background: var(--info-tint);
	font-size: 13px;
	text-align: center;
}

dialog {
	width: min(760px, 94vw);
	padding: 20px 24px;
	border: 1px solid var(--border);
	border-radius: 24px;
	background: var(--card);
	color: inherit;
}
dialog::backdrop {
	background: rgb(6 11 24 / 55%);
}
#mission-form {
	display: grid;
	grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
	gap: 12px;
}
#mission-form label {
	display: grid;
	gap: 4px;
	color: var(--muted);
	font-size: 13px;
}
#mission-form :is(input, select) {
	color: var(--text);
	font-size: 15px;
}
#mission-form:has([value="repair"]:checked) .destination {
	display: none;
}
.full-width {
	grid-column: 1 / -1;
}

@media (max-width: 1100px) {
	main {
		grid-template-columns: minmax(0, 1fr);
	}
	.list > div {
		max-height: 40vh;
	}
}
