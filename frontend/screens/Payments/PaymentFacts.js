import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card.js";
import { Paper } from "../../components/drawing/Paper.js";
import { ShapeLayer } from "../../components/drawing/ShapeLayer.js";
import { Text } from "../../components/Text.js";
import { useTheme } from "../../context/ThemeContext.js";
import { PAYMENT_METHOD_LABELS } from "../../domain/labels.js";
import { useNow } from "../../hooks/useNow.js";
import { RADIUS, SPACING } from "../../theme/tokens.js";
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
	const { colors } = useTheme();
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
			{signature && (
				<View
					accessible
					role="img"
					aria-label={`Signature of ${signature.signerName}`}
					style={[styles.signature, { borderColor: colors.border }]}
				>
					<Paper>
						<ShapeLayer
							shapes={signature.annotations}
							width={signature.width}
							height={signature.height}
						/>
					</Paper>
				</View>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	fact: { flexDirection: "row", gap: SPACING.lg },
	value: { flex: 1, textAlign: "right" },
	signature: { height: 120, overflow: "hidden", borderWidth: 1, borderRadius: RADIUS.input },
});
