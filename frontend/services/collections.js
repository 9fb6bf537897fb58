import { listOperations } from "../database/operations.js";
import { getOperationPayments, listOwnPayments, saveOwnPayments } from "../database/ownPayments.js";
import { listCollectedPayments } from "../domain/collections.js";

/** A `period` is `{from, to}`, as `getPeriod` returns it. */
export function createCollectionService({ api, database, profile }) {
	return {
		/** Returns what the user collected, with no connection. An unsent payment has `isQueued`. */
		listOwn: (period) =>
			database.read(async (connection) => {
				const operations = (await listOperations(connection)).filter(({ rejection }) => !rejection);
				return listCollectedPayments(
					await listOwnPayments(connection),
					await getOperationPayments(connection, operations, profile.get().company),
					period,
				);
			}),
		/** Fetches what no pull brings: the user's payments on missions that have gone to others. */
		async refreshOwn(period) {
			const { payments } = await api.listOwnPayments(period);
			await database.write((connection) => saveOwnPayments(connection, payments));
			return payments;
		},
		listCompanyTotals: async (period) => (await api.listCollectionTotals(period)).totals,
	};
}
