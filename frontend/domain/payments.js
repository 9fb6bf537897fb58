import { PAYMENT_STATE_LABELS } from "./labels.js";
import { formatMoney } from "./money.js";

const UNRESOLVED_STAGES = ["waiting", "checking", "unknown"];
const CHARGEABLE_STAGES = ["uncharged", "declined", "cancelled"];

const STAGE_LABELS = {
	...PAYMENT_STATE_LABELS,
	uncharged: { label: "Not charged", icon: "card", tone: "warning" },
	waiting: { label: "Waiting", icon: "time", tone: "info" },
	checking: { label: "Checking", icon: "sync", tone: "info" },
	unknown: { label: "Unconfirmed", icon: "help-circle", tone: "warning" },
	declined: PAYMENT_STATE_LABELS.failed,
	cancelled: { label: "Cancelled", icon: "close-circle", tone: "warning" },
};

/**
 * Combines a payment's state with its latest card attempt. Returns "validated" (not a card),
 * "captured", "voided", or one of UNRESOLVED_STAGES and CHARGEABLE_STAGES.
 */
export function getPaymentStage({ method, state, cardAttempt }) {
	if (UNRESOLVED_STAGES.includes(cardAttempt?.state)) {
		return cardAttempt.state;
	}
	if (method !== "card" || state === "captured" || state === "voided") {
		return state;
	}
	return cardAttempt?.state ?? "uncharged";
}

export function getPaymentLabel(payment) {
	return STAGE_LABELS[getPaymentStage(payment)];
}

/** Whether the card may have been charged, or may still be. */
export function isUnresolved(payment) {
	return UNRESOLVED_STAGES.includes(getPaymentStage(payment));
}

export function isChargeable(payment) {
	return CHARGEABLE_STAGES.includes(getPaymentStage(payment));
}

export function isCollected(payment) {
	return ["validated", "captured"].includes(getPaymentStage(payment));
}

export function isVoidable(payment) {
	return getPaymentStage(payment) === "validated" || isChargeable(payment);
}

/**
 * Shows a payment as being checked while the phone cannot tell whether its request to charge the
 * card reached the server. `requestedIds` are the payments of such requests.
 */
export function applyCardRequests(payments, requestedIds) {
	return payments.map((payment) =>
		requestedIds.includes(payment.id) && isChargeable(payment)
			? { ...payment, cardAttempt: { state: "checking", failureReason: null } }
			: payment,
	);
}

/** Returns why the user cannot charge a card now, or null when they can. */
export function describeCardRestriction(user, isOnline) {
	if (!user.hasCardTerminal) {
		return "Card needs a terminal. Ask your company to assign you one.";
	}
	return isOnline ? null : "Card needs a connection.";
}

export function formatPaymentAmount({ amountMinor, currency, currencyDigits }) {
	return formatMoney(amountMinor, currency, currencyDigits);
}

/** Returns the sum of the amounts, one term per currency, or "" when there are none. */
export function formatTotal(payments) {
	const totals = new Map();
	for (const payment of payments) {
		const amountMinor = (totals.get(payment.currency)?.amountMinor ?? 0) + payment.amountMinor;
		totals.set(payment.currency, { ...payment, amountMinor });
	}
	return [...totals.values()].map(formatPaymentAmount).join(" + ");
}

export function formatCollectedTotal(payments) {
	return formatTotal(payments.filter(isCollected));
}

/** Returns `{key, paymentId, title, subtitle}` for each payment that is started and not settled. */
export function getPaymentWarnings(payments, draft) {
	const warnings = payments
		.filter((payment) => isUnresolved(payment) || isChargeable(payment))
		.map((payment) => ({
			key: payment.id,
			paymentId: payment.id,
			title: `Card payment of ${formatPaymentAmount(payment)}`,
			subtitle: isUnresolved(payment) ? "The result isn’t known yet" : "The card wasn’t charged",
		}));
	const draftWarning = {
		key: "draft",
		paymentId: null,
		title: "Draft payment",
		subtitle: "The member hasn’t signed it",
	};
	return draft ? [...warnings, draftWarning] : warnings;
}
