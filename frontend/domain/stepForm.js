import { normalizeLine, normalizeParagraph, parseOdometer } from "./input.js";
import { STEP_FIELDS, UNREADABLE } from "./stepFields.js";

/** Groups the digits in the device's format, unless `parseOdometer` could not read that format. */
export function formatOdometerText(reading) {
	const text = reading.toLocaleString();
	return parseOdometer(text).value === reading ? text : String(reading);
}

function hasOneMoreDigit(longerText, shorterText) {
	return [...longerText].some(
		(character, index) =>
			/\d/.test(character) &&
			longerText.slice(0, index) + longerText.slice(index + 1) === shorterText,
	);
}

/**
 * Returns the text to show after an edit. Adding or deleting one digit of "48,210" would leave
 * malformed groups that the user never typed, so such an edit drops the separators.
 */
export function applyOdometerEdit(previousText, text) {
	const { value } = parseOdometer(previousText);
	const wasFormatted = value != null && previousText === formatOdometerText(value);
	const isDigitEdit = hasOneMoreDigit(text, previousText) || hasOneMoreDigit(previousText, text);
	return wasFormatted && isDigitEdit ? text.replace(/\D/g, "") : text;
}

/** Returns what the field's control holds for a stored `value`. */
export function toStepFormValue(field, value) {
	switch (field.control) {
		case "line":
		case "paragraph":
			return value ?? "";
		case "odometer":
			return typeof value === "number" ? formatOdometerText(value) : (value ?? "");
		case "parts":
			return (value ?? []).map((part) => ({ name: part.name, quantity: String(part.quantity) }));
		case "checklist":
			return value ?? {};
		default:
			return value ?? null;
	}
}

export function toStepFormValues({ type, typeData }) {
	return Object.fromEntries(
		STEP_FIELDS[type].map((field) => [field.name, toStepFormValue(field, typeData[field.name])]),
	);
}

export function parsePartQuantity(text) {
	return Math.max(1, Number(text));
}

/**
 * Returns `{value}` to store for what the control holds, with a `message` when that is invalid.
 * An invalid reading stores null, so the digits typed before the fault never pass as the answer.
 */
export function parseStepFormValue(field, formValue) {
	switch (field.control) {
		case "line":
			return { value: normalizeLine(formValue) || null };
		case "paragraph":
			return { value: normalizeParagraph(formValue) || null };
		case "odometer":
			return formValue === UNREADABLE
				? { value: UNREADABLE }
				: { value: null, ...parseOdometer(formValue) };
		case "parts":
			return {
				value: formValue
					.map((part) => ({
						name: normalizeLine(part.name),
						quantity: parsePartQuantity(part.quantity),
					}))
					.filter((part) => part.name !== ""),
			};
		default:
			return { value: formValue };
	}
}
