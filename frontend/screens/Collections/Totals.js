import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card.js";
import { IconTile } from "../../components/IconTile.js";
import { ListRow } from "../../components/ListRow.js";
import { RowGroup } from "../../components/RowGroup.js";
import { Text } from "../../components/Text.js";
import { useSession } from "../../context/SessionContext.js";
import { summarizeByMethod, summarizeCollections } from "../../domain/collections.js";
import { PAYMENT_METHOD_LABELS } from "../../domain/labels.js";
import { formatMoney } from "../../domain/money.js";
import { SPACING } from "../../theme/tokens.js";
import { formatCount } from "../../utils/text.js";

function useZeroAmount() {
	const { company } = useSession();
	return formatMoney(0, company.currency, company.currencyDigits);
}

export function describePaymentCount(paymentCount) {
	return paymentCount === 0 ? "No payments" : formatCount(paymentCount, "payment");
}

export function Amount({ children, variant = "bodyStrong", tone }) {
	return (
		<Text variant={variant} tone={tone} style={styles.amount}>
			{children}
		</Text>
	);
}

/** The screen's main figure. `items` are collected payments, or the server's totals. */
export function HeadlineCard({ title, icon, items, periodLabel }) {
	const zeroAmount = useZeroAmount();
	const { amount, paymentCount } = summarizeCollections(items);
	return (
		<Card
			accessible
			role="group"
			aria-label={`${title} ${amount || zeroAmount}`}
			style={styles.card}
		>
			<View style={styles.texts}>
				<Text variant="section">{title}</Text>
				<Text variant="display" style={styles.headline}>
					{amount || zeroAmount}
				</Text>
				<Text variant="secondary">{`${describePaymentCount(paymentCount)} ${periodLabel}`}</Text>
			</View>
			<IconTile icon={icon} tone="success" size={52} />
		</Card>
	);
}

/** A row for every method, so that a missing one is seen to be zero, and then their total. */
export function MethodTotals({ items, hasTotal = false }) {
	const zeroAmount = useZeroAmount();
	return (
		<RowGroup
			title="By method"
			note="A card counts once it’s charged. Voided and failed payments are left out."
		>
			{summarizeByMethod(items).map(({ method, amount, paymentCount }) => (
				<ListRow
					key={method}
					accessible
					icon={PAYMENT_METHOD_LABELS[method].icon}
					tone={amount ? "info" : "neutral"}
					title={PAYMENT_METHOD_LABELS[method].label}
					subtitle={describePaymentCount(paymentCount)}
					trailing={<Amount tone={amount ? undefined : "neutral"}>{amount || zeroAmount}</Amount>}
					style={styles.row}
				/>
			))}
			{hasTotal && (
				<ListRow
					accessible
					title="Total"
					trailing={<Amount variant="header">{summarizeCollections(items).amount}</Amount>}
				/>
			)}
		</RowGroup>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center" },
	texts: { flex: 1, gap: SPACING.xs },
	headline: { fontSize: 34, lineHeight: 40, fontVariant: ["tabular-nums"] },
	amount: { maxWidth: "50%", textAlign: "right", fontVariant: ["tabular-nums"] },
	row: { paddingVertical: 10 },
});
