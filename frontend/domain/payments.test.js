import {
	applyCardRequests,
	describeCardRestriction,
	formatCollectedTotal,
	getPaymentStage,
	getPaymentWarnings,
	isVoidable,
} from "./payments.js";

function createPayment(method, state, attemptState, fields) {
	const cardAttempt = attemptState ? { state: attemptState } : null;
	return {
		id: "payment-1",
		amountMinor: 4500,
		currency: "GBP",
		currencyDigits: 2,
		method,
		state,
		cardAttempt,
		...fields,
	};
}

describe.each([
	["cash", "validated", null, "validated", true],
	["cash", "voided", null, "voided", false],
	["card", "validated", null, "uncharged", true],
	["card", "validated", "waiting", "waiting", false],
	["card", "failed", "waiting", "waiting", false],
	["card", "validated", "checking", "checking", false],
	["card", "validated", "unknown", "unknown", false],
	["card", "voided", "waiting", "waiting", false],
	["card", "captured", "approved", "captured", false],
	["card", "failed", "declined", "declined", true],
	["card", "failed", "cancelled", "cancelled", true],
	["card", "voided", "declined", "voided", false],
])("%s, %s, attempt %s", (method, state, attemptState, expectedStage, expectedVoidable) => {
	const payment = createPayment(method, state, attemptState);

	test(`is at stage ${expectedStage}`, () => {
		expect(getPaymentStage(payment)).toBe(expectedStage);
	});

	test(`${expectedVoidable ? "can" : "cannot"} be voided`, () => {
		expect(isVoidable(payment)).toBe(expectedVoidable);
	});
});

describe("applyCardRequests", () => {
	test("shows a declined payment as being checked after another request", () => {
		const [actual] = applyCardRequests(
			[createPayment("card", "failed", "declined")],
			["payment-1"],
		);
		expect(getPaymentStage(actual)).toBe("checking");
	});

	test("keeps an outcome that the server has already reported", () => {
		const [actual] = applyCardRequests(
			[createPayment("card", "captured", "approved")],
			["payment-1"],
		);
		expect(getPaymentStage(actual)).toBe("captured");
	});
});

describe("formatCollectedTotal", () => {
	test("leaves out voided payments and cards that were not charged", () => {
		const payments = [
			createPayment("cash", "validated"),
			createPayment("card", "captured", "approved", { amountMinor: 1999 }),
			createPayment("cash", "voided"),
			createPayment("card", "validated"),
		];
		expect(formatCollectedTotal(payments)).toBe("£64.99");
	});

	test("never adds two currencies", () => {
		const payments = [
			createPayment("cash", "validated"),
			createPayment("cash", "validated", null, { currency: "EUR" }),
		];
		expect(formatCollectedTotal(payments)).toBe("£45.00 + €45.00");
	});
});

test("getPaymentWarnings names failed, unresolved and draft payments only", () => {
	const payments = [
		createPayment("cash", "validated"),
		createPayment("card", "failed", "declined"),
		createPayment("card", "validated", "unknown"),
	];
	expect(getPaymentWarnings(payments, { amount: "30" }).map(({ subtitle }) => subtitle)).toEqual([
		"The card wasn’t charged",
		"The result isn’t known yet",
		"The member hasn’t signed it",
	]);
});

test.each([
	[true, true, null],
	[true, false, expect.stringContaining("connection")],
	[false, true, expect.stringContaining("terminal")],
])(
	"describeCardRestriction with terminal %s and online %s",
	(hasCardTerminal, isOnline, expected) => {
		expect(describeCardRestriction({ hasCardTerminal }, isOnline)).toEqual(expected);
	},
);
