import { getPeriod, listCollectedPayments, summarizeByMethod } from "./collections.js";
import { formatMoney } from "./money.js";

const toLocalInstant = (...parts) => new Date(...parts).toISOString();

describe("getPeriod", () => {
	test("runs from one local midnight to the next for today", () => {
		expect(getPeriod("today", new Date(2027, 2, 28, 23, 59).getTime())).toEqual({
			from: toLocalInstant(2027, 2, 28),
			to: toLocalInstant(2027, 2, 29),
		});
	});

	test.each([
		["Monday morning", [2026, 11, 28, 0, 0]],
		["Sunday night", [2027, 0, 3, 23, 59]],
	])("starts the week on Monday when it is %s", (name, now) => {
		expect(getPeriod("week", new Date(...now).getTime())).toEqual({
			from: toLocalInstant(2026, 11, 28),
			to: toLocalInstant(2027, 0, 4),
		});
	});
});

const PERIOD = { from: "2027-01-04T00:00:00.000Z", to: "2027-01-11T00:00:00.000Z" };

function createPayment(id, overrides) {
	const terms = { amountMinor: 10, currency: "GBP", currencyDigits: 2, method: "cash" };
	return { id, ...terms, state: "validated", createdAt: PERIOD.from, ...overrides };
}

describe("listCollectedPayments", () => {
	const listIds = (synced, queued = []) =>
		listCollectedPayments(synced, queued, PERIOD).map(({ id }) => id);

	test("includes the start of the period and excludes its end", () => {
		const before = createPayment("before", { createdAt: "2027-01-03T23:59:59.999Z" });
		const end = createPayment("end", { createdAt: PERIOD.to });
		expect(listIds([before, createPayment("start"), end])).toEqual(["start"]);
	});

	test("counts a card only once it is captured", () => {
		const states = ["validated", "failed", "voided", "captured"];
		const cards = states.map((state) => createPayment(state, { method: "card", state }));
		expect(listIds(cards)).toEqual(["captured"]);
	});

	test("counts once a queued payment that the server already holds", () => {
		expect(listIds([createPayment("one")], [createPayment("one")])).toEqual(["one"]);
	});

	test("applies a queued void, except to a captured card", () => {
		const synced = [
			createPayment("cash"),
			createPayment("card", { method: "card", state: "captured" }),
		];
		const queued = synced.map((payment) => ({ ...payment, state: "voided" }));
		expect(listIds(synced, queued)).toEqual(["card"]);
	});
});

test("sums each currency of a method apart", () => {
	const [cash] = summarizeByMethod([
		createPayment("one"),
		createPayment("two", { amountMinor: 20 }),
		createPayment("three", { amountMinor: 900, currency: "JPY", currencyDigits: 0 }),
	]);
	const amount = `${formatMoney(30, "GBP", 2)} + ${formatMoney(900, "JPY", 0)}`;
	expect(cash).toEqual({ method: "cash", amount, paymentCount: 3 });
});
