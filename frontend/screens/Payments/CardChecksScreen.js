import { useState } from "react";
import { ActionRow } from "../../components/ActionRow.js";
import { Card } from "../../components/Card.js";
import { ConfirmSheet } from "../../components/ConfirmSheet.js";
import { EmptyState, ErrorState } from "../../components/EmptyState.js";
import { Notice } from "../../components/Notice.js";
import { Screen } from "../../components/Screen.js";
import { SkeletonCards } from "../../components/Skeleton.js";
import { Text } from "../../components/Text.js";
import { useUserServices } from "../../context/SessionContext.js";
import { useToast } from "../../context/ToastContext.js";
import { formatPaymentAmount } from "../../domain/payments.js";
import { useAction } from "../../hooks/useAction.js";
import { useNow } from "../../hooks/useNow.js";
import { useUnknownCardAttempts } from "../../hooks/usePayments.js";
import { formatDayAndTime } from "../../utils/time.js";
import { FactList } from "./PaymentFacts.js";

/** Where an administrator records the outcome of card attempts that no terminal could report. */
export function CardChecksScreen() {
	const query = useUnknownCardAttempts();
	return (
		<Screen title="Card checks" subtitle="Card payments with no known result">
			<AttemptList query={query} />
		</Screen>
	);
}

function AttemptList({ query }) {
	if (query.isPending) {
		return <SkeletonCards count={2} />;
	}
	if (!query.data) {
		return <ErrorState error={query.error} onRetry={query.refetch} />;
	}
	if (query.data.length === 0) {
		return (
			<EmptyState
				icon="checkmark-done"
				tone="success"
				title="Nothing to check"
				message="A card payment appears here when its terminal can’t say whether it was charged."
			/>
		);
	}
	return (
		<>
			<Notice message="Look each one up on the terminal or with your card provider. Its mission takes no other payment until you do." />
			{query.data.map((attempt) => (
				<AttemptCard key={attempt.payment.id} {...attempt} onSettled={query.refetch} />
			))}
		</>
	);
}

function AttemptCard({ reference, terminalId, payment, onSettled }) {
	const service = useUserServices().payments;
	const { showToast } = useToast();
	const nowMs = useNow();
	const [decision, setDecision] = useState(null);
	const amount = formatPaymentAmount(payment);

	const resolve = useAction(async (providerRef) => {
		const isCharged = decision === "charged";
		// A refusal can mean that the terminal answered first, which also ends the attempt.
		await service.resolveCharge(payment, { isCharged, providerRef }).finally(onSettled);
		setDecision(null);
		showToast(`${amount} recorded as ${isCharged ? "charged" : "not charged"}`);
	});
	const sheetProps = {
		subtitle: "This can’t be changed afterwards.",
		isLoading: resolve.isRunning,
		onConfirm: resolve.run,
		onClose: () => setDecision(null),
	};

	return (
		<Card>
			<Text variant="display">{amount}</Text>
			<FactList
				facts={[
					["Terminal", terminalId],
					["Sent", formatDayAndTime(payment.cardAttempt.createdAt, nowMs)],
					["Mission", reference],
					["Taken by", payment.createdByName],
				]}
			/>
			<ActionRow
				isCompact
				secondary={{ label: "Not charged", onPress: () => setDecision("notCharged") }}
				primary={{ label: "Charged", onPress: () => setDecision("charged") }}
			/>
			<ConfirmSheet
				isOpen={decision === "charged"}
				icon="checkmark-circle"
				tone="success"
				title={`Was ${amount} charged?`}
				reasonLabel="Reference on the receipt"
				missingReasonMessage="Enter the reference from the terminal or your card provider."
				confirmLabel="Record as charged"
				{...sheetProps}
			/>
			<ConfirmSheet
				isOpen={decision === "notCharged"}
				icon="close-circle"
				tone="warning"
				title="Was nothing charged?"
				message={`The technician can then take the ${amount} again. If the card was charged after all, the member pays twice.`}
				confirmLabel="Record as not charged"
				{...sheetProps}
			/>
		</Card>
	);
}
