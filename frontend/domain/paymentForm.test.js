import { createPaymentSchema, EMPTY_PAYMENT_FORM } from "./paymentForm.js";

const COMPANY = { currency: "GBP", currencyDigits: 2 };
const CARD_FORM = { amount: "45,50", method: "card", reason: "  Parts " };

function listMessages(values, cardRestriction = null) {
	const { error } = createPaymentSchema(COMPANY, cardRestriction).safeParse(values);
	return error.issues.map(({ path, message }) => [path[0], message]);
}

test("turns typed text into the terms of a payment", () => {
	expect(createPaymentSchema(COMPANY, null).parse(CARD_FORM)).toEqual({
		...COMPANY,
		amountMinor: 4550,
		method: "card",
		reason: "Parts",
	});
});

test("names every missing field at once", () => {
	expect(listMessages(EMPTY_PAYMENT_FORM)).toEqual([
		["amount", "Enter the amount."],
		["method", "Choose how the member pays."],
		["reason", "Say what the payment is for."],
	]);
});

test("refuses a card with the reason that it is unavailable", () => {
	expect(listMessages(CARD_FORM, "Card needs a connection.")).toEqual([
		["method", "Card needs a connection."],
	]);
});
