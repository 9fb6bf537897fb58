import { useNavigation } from "@react-navigation/native";
import { Badge } from "../../components/Badge.js";
import { ListRow } from "../../components/ListRow.js";
import { RowGroup } from "../../components/RowGroup.js";
import { useSession } from "../../context/SessionContext.js";
import { PAYMENT_METHOD_LABELS, PAYMENT_STATE_LABELS } from "../../domain/labels.js";
import { formatMoney, parseAmount } from "../../domain/money.js";
import { formatPaymentAmount, getPaymentLabel } from "../../domain/payments.js";
import { joinDetails } from "../../utils/text.js";

function formatDraftAmount(draft, company) {
	const { amountMinor } = parseAmount(draft.amount, company);
	return amountMinor
		? formatMoney(amountMinor, company.currency, company.currencyDigits)
		: "No amount yet";
}

/** A mission's payments, oldest first, and then its draft. */
export function PaymentRows({ title, missionId, payments, draft }) {
	const navigation = useNavigation();
	const { company } = useSession();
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
						subtitleLineCount={2}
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
					title={formatDraftAmount(draft, company)}
					subtitle={joinDetails("Not signed", draft.reason.trim())}
					subtitleLineCount={2}
					trailing={<Badge {...PAYMENT_STATE_LABELS.draft} />}
					hasChevron={false}
					onPress={() => navigation.navigate("PaymentForm", { missionId })}
				/>
			)}
		</RowGroup>
	);
}
