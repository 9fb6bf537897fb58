import { formatTotal, isCollected } from "./payments.js";

/** Cash and cheques come first, because they are what a technician hands in. */
const COLLECTION_METHODS = ["cash", "cheque", "card", "transfer"];

const DAYS_PER_WEEK = 7;

/**
 * Returns `{from, to}` as ISO instants, for "today" or for the "week" from Monday, in the phone's
 * time zone. Calendar arithmetic keeps both at midnight when the clocks change.
 */
export function getPeriod(name, nowMs) {
	const now = new Date(nowMs);
	const getMidnight = (dayOffset) =>
		new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset).toISOString();
	if (name === "today") {
		return { from: getMidnight(0), to: getMidnight(1) };
	}
	const daysSinceMonday = (now.getDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
	return { from: getMidnight(-daysSinceMonday), to: getMidnight(DAYS_PER_WEEK - daysSinceMonday) };
}

/**
 * Returns the collected payments of the period, newest first.
 *
 * @param syncedPayments the last state of each payment that the server is known to hold
 * @param queuedPayments the payloads of the pending payment operations, in their order
 */
export function listCollectedPayments(syncedPayments, queuedPayments, { from, to }) {
	const payments = new Map(syncedPayments.map((payment) => [payment.id, payment]));
	for (const queued of queuedPayments) {
		const known = payments.get(queued.id);
		if (!known || (queued.state === "voided" && known.state !== "captured")) {
			payments.set(queued.id, { ...queued, isQueued: true });
		}
	}
	const getTime = (payment) => Date.parse(payment.createdAt);
	return [...payments.values()]
		.filter(isCollected)
		.filter((payment) => getTime(payment) >= Date.parse(from) && getTime(payment) < Date.parse(to))
		.sort((first, second) => getTime(second) - getTime(first));
}

/**
 * Returns `{amount, paymentCount}` for collected payments, or for the server's totals of them.
 * `amount` has one term per currency, and is "" for no items.
 */
export function summarizeCollections(items) {
	return {
		amount: formatTotal(items),
		paymentCount: items.reduce((count, item) => count + (item.paymentCount ?? 1), 0),
	};
}

/** Returns `{method, amount, paymentCount}` for each method, used or not. */
export function summarizeByMethod(items) {
	return COLLECTION_METHODS.map((method) => ({
		method,
		...summarizeCollections(items.filter((item) => item.method === method)),
	}));
}

/** Returns `{userId, userName, totals}` for each user of the server's totals, in their order. */
export function groupTotalsByUser(totals) {
	const userNames = new Map(totals.map(({ userId, userName }) => [userId, userName]));
	return [...userNames].map(([userId, userName]) => ({
		userId,
		userName,
		totals: totals.filter((total) => total.userId === userId),
	}));
}
