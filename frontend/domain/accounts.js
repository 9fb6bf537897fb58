import { z } from "zod";
import { requiredEmailSchema } from "./input.js";

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;
const CODE_LENGTH = 8;
const INVITATION_LINK_PATTERN = /^layby:\/\/invitation\/?\?([^#]*)/i;

export const PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

function countUtf8Bytes(text) {
	return new TextEncoder().encode(text).length;
}

function describeLongPassword(password) {
	return countUtf8Bytes(password) === password.length
		? `That’s too long. Use at most ${MAX_PASSWORD_BYTES} characters.`
		: `That’s too long. The limit is ${MAX_PASSWORD_BYTES} characters, and accents and emoji count as two to four.`;
}

const newPasswordSchema = z
	.string()
	.refine(
		(password) => Array.from(password).length >= MIN_PASSWORD_LENGTH,
		`Use at least ${MIN_PASSWORD_LENGTH} characters.`,
	)
	.refine((password) => countUtf8Bytes(password) <= MAX_PASSWORD_BYTES, {
		error: (issue) => describeLongPassword(issue.input),
	});

const codeSchema = z
	.string()
	.overwrite((code) => code.replace(/[^0-9a-z]/gi, "").toUpperCase())
	.min(1, "Enter the code from the e-mail.")
	.length(CODE_LENGTH, `The code has ${CODE_LENGTH} letters and digits. Check the e-mail.`);

export const resetRequestSchema = z.object({ email: requiredEmailSchema });

/** The form that redeems an invitation or a password reset. */
export const codeRedemptionSchema = z.object({
	email: requiredEmailSchema,
	code: codeSchema,
	password: newPasswordSchema,
});

export const passwordChangeSchema = z.object({
	currentPassword: z.string().min(1, "Enter your current password."),
	password: newPasswordSchema,
});

/** Returns the `{email, code}` of a link in an invitation e-mail, or null for any other URL. */
export function parseInvitationLink(url) {
	const query = INVITATION_LINK_PATTERN.exec(url ?? "")?.[1];
	if (query === undefined) {
		return null;
	}
	const parameters = new URLSearchParams(query);
	return { email: parameters.get("email") ?? "", code: parameters.get("code") ?? "" };
}
