// The user's payments that the server holds. They are stored apart from their missions, which leave
// the phone after a transfer.

import { DAY_MS } from "../utils/time.js";
import { getMissionReferences } from "./missions.js";

// Longer than any week, whatever the time zone and the phone's clock error.
const RETENTION_MS = 31 * DAY_MS;

/**
 * Stores payments, each with the `reference` of its mission. Captured and voided are final states,
 * so the result does not depend on the order in which copies of one payment arrive.
 */
export async function saveOwnPayments(connection, payments) {
	for (const payment of payments) {
		const { id, reference, method, state, amountMinor, currency, currencyDigits } = payment;
		await connection.run(
			`INSERT INTO own_payments (id, reference, method, state, amount_minor, currency,
				currency_digits, created_at)
			VALUES (?, ?, ?, ?, ?, ?, ?, ?)
			ON CONFLICT DO UPDATE SET state = excluded.state, currency_digits = excluded.currency_digits
			WHERE state NOT IN ('captured', 'voided')`,
			[
				id,
				reference,
				method,
				state,
				amountMinor,
				currency,
				currencyDigits,
				Date.parse(payment.createdAt),
			],
		);
	}
}

export async function listOwnPayments(connection) {
	const rows = await connection.all(
		`SELECT id, reference, method, state, amount_minor AS amountMinor, currency,
			currency_digits AS currencyDigits, created_at AS createdAt
		FROM own_payments`,
		[],
	);
	return rows.map((row) => ({ ...row, createdAt: new Date(row.createdAt).toISOString() }));
}

export function deleteOldOwnPayments(connection, nowMs) {
	return connection.run("DELETE FROM own_payments WHERE created_at < ?", [nowMs - RETENTION_MS]);
}

/** Returns the payment of each payment operation, in the form that `saveOwnPayments` takes. */
export async function getOperationPayments(connection, operations, company) {
	const payloads = operations
		.filter(({ entity }) => entity === "payment")
		.map(({ payload }) => payload);
	if (payloads.length === 0) {
		return [];
	}
	const missions = await getMissionReferences(
		connection,
		payloads.map(({ missionId }) => missionId),
	);
	return payloads.map((payload) => ({
		...payload,
		currencyDigits: company.currencyDigits,
		reference: missions.get(payload.missionId)?.reference ?? "",
	}));
}
