import { z } from "zod";
import { createRequiredLineSchema } from "./input.js";
import { PAYMENT_METHOD_LABELS } from "./labels.js";
import { parseAmount } from "./money.js";

export const EMPTY_PAYMENT_FORM = { amount: "", method: "", reason: "" };

export const PAYMENT_REASONS = ["Call-out fee", "Parts", "Labour", "Extra distance", "Fuel"];

/** A method alone is not worth keeping as a draft. */
export function isBlankPaymentForm({ amount, reason }) {
	return amount.trim() === "" && reason.trim() === "";
}

/** Turns the form's text into `{amountMinor, currency, currencyDigits, method, reason}`. */
export function createPaymentSchema({ currency, currencyDigits }, cardRestriction) {
	const amountSchema = z.string().transform((text, context) => {
		const { amountMinor, message } = parseAmount(text, { currency, currencyDigits });
		if (message) {
			context.issues.push({ code: "custom", input: text, message });
			return z.NEVER;
		}
		return amountMinor;
	});
	return z
		.object({
			amount: amountSchema,
			method: z
				.enum(Object.keys(PAYMENT_METHOD_LABELS), "Choose how the member pays.")
				.refine((method) => method !== "card" || !cardRestriction, cardRestriction ?? undefined),
			reason: createRequiredLineSchema("Say what the payment is for."),
		})
		.transform(({ amount, ...fields }) => ({
			amountMinor: amount,
			currency,
			currencyDigits,
			...fields,
		}));
}
