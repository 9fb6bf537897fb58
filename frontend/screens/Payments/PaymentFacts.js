import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card.js";
import { SignaturePreview } from "../../components/drawing/SignaturePreview.js";
import { Text } from "../../components/Text.js";
import { PAYMENT_METHOD_LABELS } from "../../domain/labels.js";
import { useNow } from "../../hooks/useNow.js";
import { SPACING } from "../../theme/tokens.js";
import { formatDayAndTime } from "../../utils/time.js";

/** Lists `[label, value]` pairs, leaving out those without a value. */
export function FactList({ facts }) {
	return facts
		.filter(([, value]) => value)
		.map(([label, value]) => (
			<View key={label} accessible style={styles.fact}>
				<Text tone="neutral">{label}</Text>
				<Text variant="bodyStrong" selectable style={styles.value}>
					{value}
				</Text>
			</View>
		));
}

export function PaymentFacts({ payment, signature }) {
	const nowMs = useNow();
	return (
		<Card title="Details">
			<FactList
				facts={[
					["Method", PAYMENT_METHOD_LABELS[payment.method].label],
					["Reason", payment.reason],
					["Voided because", payment.voidReason],
					["Card reference", payment.providerRef],
					["Taken by", payment.createdByName],
					["Time", formatDayAndTime(payment.createdAt, nowMs)],
					["Signed by", signature?.signerName],
				]}
			/>
			{signature && <SignaturePreview signature={signature} style={styles.signature} />}
		</Card>
	);
}

const styles = StyleSheet.create({
	fact: { flexDirection: "row", gap: SPACING.lg },
	value: { flex: 1, textAlign: "right" },
	signature: { height: 120 },
});
