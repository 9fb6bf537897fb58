import { html } from "./html.js";

// A longer paragraph flows across pages, since moving it whole would leave most of a page blank.
const MAX_UNBROKEN_LENGTH = 700;
const MAX_UNBROKEN_LINE_COUNT = 8;

// No formatter is cached, because the phone's zone can change while the app runs.
const DATE_OPTIONS = { day: "numeric", month: "short", year: "numeric" };
const TIME_OPTIONS = { hour: "2-digit", minute: "2-digit", timeZoneName: "short" };

export function formatDate(instant) {
	return new Date(instant).toLocaleDateString(undefined, DATE_OPTIONS);
}

export function formatZonedTime(instant) {
	return new Date(instant).toLocaleTimeString(undefined, TIME_OPTIONS);
}

export function formatInstant(instant) {
	return `${formatDate(instant)}, ${formatZonedTime(instant)}`;
}

/** Renders nothing without blocks. The heading stays on the page of the first block. */
export function renderSection(title, blocks, subtitle) {
	const [firstBlock, ...otherBlocks] = blocks.filter(Boolean);
	return (
		firstBlock &&
		html`<section>
			<div class="keep">
				<h2>${title} ${subtitle && html`<span class="muted">${subtitle}</span>`}</h2>
				${firstBlock}
			</div>
			${otherBlocks}
		</section>`
	);
}

/** Renders `{label, content}` cards side by side, at equal width and height. */
export function renderCards(cards) {
	const cells = cards.map(
		({ label, content }, index) =>
			html`${index > 0 && html`<div class="gutter"></div>`}
				<div class="card">
					<div class="label">${label}</div>
					${content}
				</div>`,
	);
	return (
		cards.length > 0 && html`<div class="keep block"><div class="columns">${cells}</div></div>`
	);
}

export function renderLine(text, className = "") {
	return text && html`<div class="${className}">${text}</div>`;
}

export function renderParagraph(label, text) {
	const isShort =
		text.length <= MAX_UNBROKEN_LENGTH && text.split("\n").length <= MAX_UNBROKEN_LINE_COUNT;
	return html`<div class="block ${isShort && "keep"}">
		<div class="label">${label}</div>
		${renderLine(text, "paragraph")}
	</div>`;
}

export function renderRow(content, trailingContent) {
	return html`<div class="keep row">
		<div class="columns">
			<div>${content}</div>
			<div class="narrow end">${trailingContent}</div>
		</div>
	</div>`;
}

export function renderBadge({ label, tone }) {
	return html`<span class="badge ${tone}">${label}</span>`;
}

export function renderNotice(text) {
	return html`<div class="keep block notice muted">${text}</div>`;
}
