import { TYPE_LABELS } from "../domain/labels.js";
import { LIMITS } from "../domain/limits.js";
import {
	CHECKLIST_ITEMS,
	formatStepValue,
	getChecklistAnswerLabel,
	STEP_FIELDS,
} from "../domain/stepFields.js";
import { html } from "./html.js";
import {
	renderBadge,
	renderCards,
	renderLine,
	renderParagraph,
	renderRow,
	renderSection,
} from "./layout.js";

const NOT_RECORDED = "Not recorded";
const CARD_CONTROLS = ["line", "odometer", "fuelGauge"];

function renderGauge(level) {
	const segments = Array.from(
		{ length: LIMITS.fuelLevel },
		(_, index) => html`<i class="${index < level && "filled"}"></i>`,
	);
	return html`<div class="gauge">${segments}</div>`;
}

function renderFieldCards(fields, typeData, distanceUnit) {
	return renderCards(
		fields.map((field) => {
			const value = typeData[field.name];
			const text = formatStepValue(field, value, distanceUnit);
			return {
				label: field.label,
				content: [
					text ? renderLine(text, "lead") : renderLine(NOT_RECORDED, "muted"),
					field.control === "fuelGauge" && typeof value === "number" && renderGauge(value),
				],
			};
		}),
	);
}

function renderList(label, [firstRow, ...otherRows]) {
	return html`<div class="keep block">
			<div class="label">${label}</div>
			${firstRow}
		</div>
		${otherRows}`;
}

function renderChecklist(field, checklist) {
	const rows = CHECKLIST_ITEMS.map((item) =>
		renderRow(item.label, renderBadge(getChecklistAnswerLabel(checklist?.[item.name]))),
	);
	return html`<div class="keep">${renderList(field.label, rows)}</div>`;
}

function renderParts(field, parts) {
	return parts?.length
		? renderList(
				field.label,
				parts.map((part) => renderRow(part.name, `× ${part.quantity}`)),
			)
		: renderParagraph(field.label, "None");
}

function renderWideField(field, value) {
	switch (field.control) {
		case "checklist":
			return renderChecklist(field, value);
		case "yesNo":
			return renderRow(
				renderLine(field.label, "strong"),
				renderBadge({
					label: formatStepValue(field, value) ?? NOT_RECORDED,
					tone: value ? "success" : "warning",
				}),
			);
		case "parts":
			return renderParts(field, value);
		default:
			return renderParagraph(field.label, formatStepValue(field, value) ?? NOT_RECORDED);
	}
}

export function renderStepDetails({ type, typeData }, { distanceUnit }) {
	const fields = STEP_FIELDS[type];
	const cardFields = fields.filter((field) => CARD_CONTROLS.includes(field.control));
	const wideFields = fields.filter((field) => !cardFields.includes(field));
	return renderSection(TYPE_LABELS[type].detailsTitle, [
		renderFieldCards(cardFields, typeData, distanceUnit),
		...wideFields.map((field) => renderWideField(field, typeData[field.name])),
	]);
}

/** Renders the readings taken at pickup so far, or nothing. */
export function renderPickupReadings({ type, typeData }, { distanceUnit }) {
	const fields = STEP_FIELDS[type].filter(
		(field) => field.isPickupCondition && typeData[field.name] != null,
	);
	return renderFieldCards(fields, typeData, distanceUnit);
}
