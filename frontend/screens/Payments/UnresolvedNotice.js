import { useNavigation } from "@react-navigation/native";
import { Notice } from "../../components/Notice.js";
import { formatPaymentAmount } from "../../domain/payments.js";

/** Says why the mission takes no other payment, void or retry for now. */
export function UnresolvedNotice({ payment }) {
	const navigation = useNavigation();
	const params = { missionId: payment.missionId, paymentId: payment.id };
	return (
		<Notice
			tone="warning"
			title="A card result is pending"
			message={`Take no other payment until the ${formatPaymentAmount(payment)} card payment has its result.`}
			action={{ label: "View", onPress: () => navigation.push("PaymentDetail", params) }}
		/>
	);
}
