import { useSession } from "../../context/SessionContext.js";
import { usePayments } from "../../hooks/usePayments.js";
import { PaymentRows } from "../Payments/PaymentRows.js";

export function PaymentsSection({ mission }) {
	const { modules } = useSession();
	const { payments } = usePayments(mission);
	return modules.payments && payments.length > 0 ? (
		<PaymentRows title="Payments" missionId={mission.id} payments={payments} />
	) : null;
}
