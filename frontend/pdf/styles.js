import { html, toCssString } from "./html.js";

const MAX_FOOTER_REFERENCE_LENGTH = 60;

/**
 * WebKit's print layout ignores `break-after` and may fragment flex, grid and table rows, so
 * whatever must stay on one page is a plain block with the class `keep`. The printable width
 * differs between platforms, so widths are relative. Where margin boxes are unsupported, the
 * running footer is absent and the closing note carries the reference.
 */
export function renderStyles(reference) {
	return html`<style>
		@page {
			size: A4;
			margin: 14mm 14mm 16mm;
			@bottom-left {
				content: ${toCssString(reference.slice(0, MAX_FOOTER_REFERENCE_LENGTH))};
				font:
					10px -apple-system,
					Roboto,
					Arial,
					sans-serif;
				color: #655b52;
			}
			@bottom-right {
				content: "Page " counter(page) " of " counter(pages);
				font:
					10px -apple-system,
					Roboto,
					Arial,
					sans-serif;
				color: #655b52;
			}
		}
		* {
			box-sizing: border-box;
			margin: 0;
			padding: 0;
		}
		html {
			color-scheme: only light;
			-webkit-print-color-adjust: exact;
			print-color-adjust: exact;
			-webkit-text-size-adjust: 100%;
		}
		body {
			font:
				13px/1.45 -apple-system,
				Roboto,
				"Helvetica Neue",
				Arial,
				sans-serif;
			color: #1b1916;
			background: #ffffff;
			overflow-wrap: anywhere;
			word-break: break-word;
		}
		.keep {
			page-break-inside: avoid;
			break-inside: avoid;
		}
		.muted {
			color: #655b52;
		}
		.small {
			font-size: 11.5px;
		}
		.unbroken {
			display: inline-block;
		}
		.strong {
			font-weight: 700;
		}
		.lead {
			font-size: 15px;
			font-weight: 700;
			line-height: 1.3;
		}
		.label {
			margin-bottom: 3px;
			font-size: 10px;
			font-weight: 700;
			letter-spacing: 0.07em;
			text-transform: uppercase;
			color: #655b52;
		}
		.columns {
			display: table;
			width: 100%;
			table-layout: fixed;
		}
		.columns > * {
			display: table-cell;
			vertical-align: top;
		}
		.columns > .gutter {
			width: 12px;
		}
		.end {
			text-align: right;
		}
		.block {
			margin-top: 12px;
		}
		.card {
			padding: 12px 14px;
			border: 1px solid #e2ddd6;
			border-radius: 12px;
		}
		.notice {
			padding: 12px 14px;
			border-radius: 12px;
			background: #f7f4ef;
		}
		.paragraph {
			white-space: pre-wrap;
			orphans: 3;
			widows: 3;
		}

		.letterhead {
			padding-bottom: 14px;
		}
		.letterhead .end {
			width: 32%;
		}
		.company {
			font-size: 19px;
			font-weight: 800;
			line-height: 1.25;
		}
		.summary {
			overflow: hidden;
			border-radius: 16px;
			background: #e9f0ff;
		}
		.headline {
			padding: 20px 20px 18px;
			color: #ffffff;
			background: #1663f0;
		}
		h1 {
			font-size: 27px;
			font-weight: 800;
			line-height: 1.15;
			letter-spacing: -0.01em;
		}
		.headline p {
			margin-top: 6px;
			font-size: 14px;
		}
		.facts > * {
			padding: 12px 0 12px 20px;
		}
		.facts > :last-child {
			padding-right: 20px;
		}
		.facts .label {
			color: #1257d6;
		}
		.plate {
			display: inline-block;
			max-width: 100%;
			margin: 2px 0 4px;
			padding: 2px 10px;
			border: 2px solid #1b1916;
			border-radius: 7px;
			font-size: 17px;
			font-weight: 800;
			letter-spacing: 0.06em;
		}

		section {
			margin-top: 22px;
		}
		h2 {
			padding-bottom: 6px;
			border-bottom: 2px solid #1b1916;
			font-size: 16px;
			font-weight: 800;
		}
		h2,
		.label {
			page-break-after: avoid;
			break-after: avoid;
		}
		h2 .muted {
			margin-left: 8px;
			font-size: 12px;
			font-weight: 400;
		}
		.row {
			padding: 7px 0;
			border-bottom: 1px solid #e2ddd6;
		}
		.narrow {
			width: 26%;
		}
		.badge {
			padding: 2px 8px;
			border-radius: 8px;
			font-size: 11.5px;
			font-weight: 700;
			white-space: nowrap;
		}
		.info {
			color: #1257d6;
			background: #e9f0ff;
		}
		.success {
			color: #0a7050;
			background: #e5f3ee;
		}
		.warning {
			color: #8f5600;
			background: #fbf0dc;
		}
		.danger {
			color: #bf261c;
			background: #fdecea;
		}
		.neutral {
			color: #655b52;
			background: #f0ede7;
		}

		footer {
			margin-top: 22px;
		}
	</style>`;
}
