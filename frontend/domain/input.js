import { z } from "zod";
import { LIMITS } from "./limits.js";

// Bidirectional marks and zero-width spaces arrive with text pasted from a contact card or a chat.
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f]/g;

const EMAIL_ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+";
const DOMAIN_LABEL = "[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?";
const EMAIL_PATTERN = new RegExp(
	`^${EMAIL_ATOM}(?:\\.${EMAIL_ATOM})*@(?:${DOMAIN_LABEL}\\.)+[a-z][a-z0-9-]{0,61}[a-z0-9]$`,
);
const MAX_EMAIL_LENGTH = 254;

const PHONE_PATTERN = /^(?:\(?\+)?[\d ()./-]+$/;
const MIN_PHONE_DIGITS = 5;
// E.164 allows 15 digits; an international prefix and a bracketed trunk zero add up to four.
const MAX_PHONE_DIGITS = 19;

const UNGROUPED_NUMBER = /^\d+$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}([ ,.'’])\d{3}(?:\1\d{3})*$/;
const DECIMAL_NUMBER = /^\d[\d ,.'’]*[,.]\d{1,2}$/;

export function normalizeParagraph(text) {
	return text
		.replace(INVISIBLE_CHARACTERS, "")
		.replace(CONTROL_CHARACTERS, "")
		.replace(/\r\n?/g, "\n")
		.trim();
}

export function normalizeLine(text) {
	return normalizeParagraph(text).replace(/\s+/g, " ");
}

/** Returns the address in lower case, or null when `text` is not exactly one valid address. */
export function normalizeEmail(text) {
	// The iOS keyboard's smart punctuation replaces the apostrophe of a name such as O'Neil.
	const email = normalizeParagraph(text).toLowerCase().replace(/’/g, "'");
	return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
}

export function normalizePlate(text) {
	return normalizeLine(text).toUpperCase();
}

/** Returns the number with the user's own grouping, or null when it cannot be dialled. */
export function normalizePhone(text) {
	const phone = normalizeLine(text).replace(/[\u2010-\u2015]/g, "-");
	const digitCount = phone.replace(/\D/g, "").length;
	return PHONE_PATTERN.test(phone) &&
		digitCount >= MIN_PHONE_DIGITS &&
		digitCount <= MAX_PHONE_DIGITS
		? phone
		: null;
}

/** Returns the digits and leading plus for a `tel:` URL. The trunk zero of "+44 (0)113" is dropped. */
export function toDialString(phone) {
	const isInternational = /^\W*\+/.test(phone);
	const digits = (isInternational ? phone.replace("(0)", "") : phone).replace(/\D/g, "");
	return isInternational ? `+${digits}` : digits;
}

/**
 * Returns `{value}`, which is null for blank text, or `{message}` with the cause of the refusal.
 * An odometer has no decimals, so a separator before exactly three digits groups thousands.
 */
export function parseOdometer(text) {
	const reading = normalizeLine(text).replace(/ ?(?:km|mi|miles)$/i, "");
	if (reading === "") {
		return { value: null };
	}
	if (UNGROUPED_NUMBER.test(reading) || GROUPED_NUMBER.test(reading)) {
		const value = Number(reading.replace(/\D/g, ""));
		return value <= LIMITS.odometer
			? { value }
			: { message: `That’s more than ${LIMITS.odometer.toLocaleString()}. Check the reading.` };
	}
	if (DECIMAL_NUMBER.test(reading)) {
		return { message: "That looks like a decimal. Enter the whole number, without tenths." };
	}
	return /^[\d ,.'’]+$/.test(reading)
		? { message: "The digits aren’t grouped in threes. Enter them without separators." }
		: { message: "Use digits only, such as 48210." };
}

function createTextSchema(normalize, maxLength) {
	return z
		.string()
		.overwrite(normalize)
		.max(maxLength, `Use at most ${maxLength.toLocaleString()} characters.`);
}

/** Accepts blank text as "", and otherwise what `normalize` does not map to null. */
function createFormatSchema(normalize, describeFault) {
	return z.string().transform((text, context) => {
		const normalized = normalizeLine(text) === "" ? "" : normalize(text);
		if (normalized === null) {
			context.issues.push({ code: "custom", input: text, message: describeFault(text.trim()) });
			return z.NEVER;
		}
		return normalized;
	});
}

function describeEmailFault(text) {
	const atSignCount = text.split("@").length - 1;
	if (atSignCount === 0) {
		return "An e-mail address needs an @, as in name@example.com.";
	}
	if (atSignCount > 1) {
		return "Enter one address only, with a single @.";
	}
	return /\s/.test(text)
		? "An e-mail address has no spaces."
		: "Check the address. It should look like name@example.com.";
}

function describePhoneFault(text) {
	if (/[a-z]/i.test(text)) {
		return "Use digits only, with + for a country code.";
	}
	return text.replace(/\D/g, "").length < MIN_PHONE_DIGITS
		? "That’s too short for a phone number."
		: "Enter one phone number, with + only at the start.";
}

export const optionalLineSchema = createTextSchema(normalizeLine, LIMITS.lineLength);
export const paragraphSchema = createTextSchema(normalizeParagraph, LIMITS.paragraphLength);
export const optionalEmailSchema = createFormatSchema(normalizeEmail, describeEmailFault);
export const optionalPhoneSchema = createFormatSchema(normalizePhone, describePhoneFault);

export const requiredEmailSchema = optionalEmailSchema.refine(
	(email) => email !== "",
	"Enter an e-mail address.",
);

export const plateSchema = createTextSchema(normalizePlate, LIMITS.lineLength).min(
	1,
	"Enter the number plate.",
);

/** `blankMessage` tells the user what to enter, as in "Enter the member’s name." */
export function createRequiredLineSchema(blankMessage) {
	return optionalLineSchema.min(1, blankMessage);
}
