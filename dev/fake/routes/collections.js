import { isCollected } from "../../../frontend/domain/payments.js";
import { requireAdmin, requireModule } from "../authentication.js";

/** Returns the period's payments, oldest first, each with its mission's `reference`. */
function listPayments(context) {
	requireModule(context, "payments");
	const [fromMs, toMs] = [context.parameters.from, context.parameters.to].map(Date.parse);
	return [...context.company.internal.missions.values()]
		.flatMap(({ reference, payments }) => payments.map((payment) => ({ ...payment, reference })))
		.filter(({ createdAt }) => Date.parse(createdAt) >= fromMs && Date.parse(createdAt) < toMs)
		.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

export const collectionHandlers = {
	listOwnPayments(context) {
		const payments = listPayments(context).filter(({ createdBy }) => createdBy === context.user.id);
		return { payments };
	},

	listCollectionTotals(context) {
		requireAdmin(context);
		const totalsByKey = new Map();
		for (const payment of listPayments(context).filter(isCollected)) {
			const { createdBy: userId, createdByName: userName, method, currency } = payment;
			const key = [userName.toLowerCase(), userId, method, currency].join();
			const { amountMinor = 0, paymentCount = 0 } = totalsByKey.get(key) ?? {};
			totalsByKey.set(key, {
				userId,
				userName,
				method,
				currency,
				currencyDigits: payment.currencyDigits,
				amountMinor: amountMinor + payment.amountMinor,
				paymentCount: paymentCount + 1,
			});
		}
		return { totals: [...totalsByKey.keys()].sort().map((key) => totalsByKey.get(key)) };
	},
};
