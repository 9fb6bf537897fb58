import { useNavigation } from "@react-navigation/native";
import { Badge } from "../../components/Badge.js";
import { ListRow } from "../../components/ListRow.js";
import { RowGroup } from "../../components/RowGroup.js";
import { PAYMENT_METHOD_LABELS, PAYMENT_STATE_LABELS } from "../../domain/labels.js";
import { formatPaymentAmount, getPaymentLabel } from "../../domain/payments.js";
import { joinDetails } from "../../utils/text.js";

/** A mission's payments, oldest first, and then its draft. */
export function PaymentRows({ title, missionId, payments, draft }) {
	const navigation = useNavigation();
	return (
		<RowGroup title={title}>
			{payments.map((payment) => {
				const method = PAYMENT_METHOD_LABELS[payment.method];
				const label = getPaymentLabel(payment);
				return (
					<ListRow
						key={payment.id}
						icon={method.icon}
						tone={payment.state === "voided" ? "neutral" : "info"}
						title={formatPaymentAmount(payment)}
						titleTone={payment.state === "voided" ? "neutral" : undefined}
						subtitle={joinDetails(method.label, payment.reason)}
						trailing={<Badge {...label} />}
						hasChevron={false}
						onPress={() =>
							navigation.navigate("PaymentDetail", { missionId, paymentId: payment.id })
						}
					/>
				);
			})}
			{draft && (
				<ListRow
					icon="create"
					tone="warning"
					title="Not signed yet"
					subtitle={joinDetails(draft.amount.trim(), draft.reason.trim())}
					trailing={<Badge {...PAYMENT_STATE_LABELS.draft} />}
					hasChevron={false}
					onPress={() => navigation.navigate("PaymentForm", { missionId })}
				/>
			)}
		</RowGroup>
	);
}
