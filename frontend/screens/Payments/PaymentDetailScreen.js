import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { ActionRow } from "../../components/ActionRow.js";
import { ConfirmSheet } from "../../components/ConfirmSheet.js";
import { Notice } from "../../components/Notice.js";
import { Screen } from "../../components/Screen.js";
import { SkeletonCards } from "../../components/Skeleton.js";
import { useSession, useUserServices } from "../../context/SessionContext.js";
import {
	formatPaymentAmount,
	getPaymentStage,
	isChargeable,
	isUnresolved,
	isVoidable,
} from "../../domain/payments.js";
import { useAction } from "../../hooks/useAction.js";
import { useCardRestriction, useCardResultPolling, usePayments } from "../../hooks/usePayments.js";
import { useIsOnline } from "../../hooks/useSyncStatus.js";
import { useTapGuard } from "../../hooks/useTapGuard.js";
import { joinDetails } from "../../utils/text.js";
import { MissionLoader } from "../shared/MissionLoader.js";
import { UnavailableScreen } from "../shared/UnavailableScreen.js";
import { PaymentFacts } from "./PaymentFacts.js";
import { PaymentStatus } from "./PaymentStatus.js";
import { UnresolvedNotice } from "./UnresolvedNotice.js";

const TITLE = "Payment";
const VOID_REASONS = ["Wrong amount", "Paid another way", "Entered twice"];

/** A payment's receipt and its card-reader flow. `shouldCharge` starts the terminal on opening. */
export function PaymentDetailScreen({ route }) {
	const { missionId, ...params } = route.params;
	return (
		<MissionLoader missionId={missionId} title={TITLE}>
			{(state) => <PaymentLoader {...state} {...params} />}
		</MissionLoader>
	);
}

function PaymentLoader({ paymentId, ...detailProps }) {
	const { payments, unresolvedPayment, isLoading } = usePayments(detailProps.mission);
	const payment = payments.find(({ id }) => id === paymentId);
	if (isLoading) {
		return (
			<Screen title={TITLE}>
				<SkeletonCards count={2} />
			</Screen>
		);
	}
	return payment ? (
		<PaymentDetail payment={payment} unresolvedPayment={unresolvedPayment} {...detailProps} />
	) : (
		<UnavailableScreen
			title={TITLE}
			icon="wallet-outline"
			heading="This payment wasn’t accepted"
			message="It’s under “Needs attention” in the sync queue."
		/>
	);
}

function PaymentDetail({ mission, canRecord, payment, unresolvedPayment, shouldCharge }) {
	const navigation = useNavigation();
	const { user } = useSession();
	const service = useUserServices().payments;
	const isOnline = useIsOnline();
	const cardRestriction = useCardRestriction();
	const [isVoiding, setIsVoiding] = useState(false);

	const charge = useAction(() => service.chargeCard(payment));
	const cancel = useAction(() => service.cancelCharge(payment));
	const voidPayment = useAction(async (reason) => {
		await service.void(payment, reason);
		setIsVoiding(false);
	});

	const stage = charge.isRunning ? "sending" : getPaymentStage(payment);
	const canChange = canRecord && !unresolvedPayment && !charge.isRunning;
	const canCharge = canChange && isChargeable(payment);
	useCardResultPolling(stage === "waiting" || stage === "checking");

	const isChargeDueRef = useRef(shouldCharge);
	const chargeIfDue = useEffectEvent(() => {
		if (isChargeDueRef.current && canCharge && !cardRestriction) {
			charge.run();
		}
		isChargeDueRef.current = false;
	});
	useEffect(() => chargeIfDue(), []);

	function getPrimaryButton() {
		if (canCharge) {
			const label = stage === "uncharged" ? "Charge the card" : "Try again";
			return { label, icon: "card", isDisabled: Boolean(cardRestriction), onPress: charge.run };
		}
		if (stage === "sending" || (stage === "waiting" && payment.createdBy === user.id)) {
			return {
				label: "Cancel card payment",
				variant: "secondary",
				isDisabled: stage === "sending" || !isOnline,
				isLoading: cancel.isRunning,
				onPress: cancel.run,
			};
		}
		if (stage === "unknown" && user.role === "admin") {
			return { label: "Record the result", onPress: () => navigation.navigate("CardChecks") };
		}
		return isUnresolved(payment)
			? {
					label: "Back to the mission",
					variant: "secondary",
					onPress: () => navigation.popTo("MissionDetail", { missionId: mission.id }),
				}
			: { label: "Done", onPress: navigation.goBack };
	}

	return (
		<Screen
			title={TITLE}
			subtitle={joinDetails(mission.vehicle.plate, mission.member.name)}
			footer={
				<Footer
					primary={getPrimaryButton()}
					secondary={
						canChange &&
						isVoidable(payment) && {
							label: "Void",
							tone: "danger",
							onPress: () => setIsVoiding(true),
						}
					}
				/>
			}
		>
			<PaymentStatus payment={payment} stage={stage} />
			{canCharge && cardRestriction && <Notice tone="warning" message={cardRestriction} />}
			{isUnresolved(payment) && !isOnline && (
				<Notice
					tone="warning"
					icon="cloud-offline"
					message="You’re offline. The result will show when you reconnect."
				/>
			)}
			{unresolvedPayment && isVoidable(payment) && <UnresolvedNotice payment={unresolvedPayment} />}
			<PaymentFacts
				payment={payment}
				signature={mission.media.find(({ id }) => id === payment.memberSignatureId)}
			/>
			<ConfirmSheet
				isOpen={isVoiding}
				icon="ban"
				title={`Void ${formatPaymentAmount(payment)}?`}
				subtitle="It stays on the mission, marked as voided."
				reasonLabel="Reason for voiding"
				reasonSuggestions={VOID_REASONS}
				confirmLabel="Void payment"
				cancelLabel="Keep it"
				isDestructive
				isLoading={voidPayment.isRunning}
				onConfirm={voidPayment.run}
				onClose={() => setIsVoiding(false)}
			/>
		</Screen>
	);
}

/** The primary action changes under the finger, so the second tap of a double tap must not reach it. */
function Footer({ primary, secondary }) {
	const isGuarded = useTapGuard(primary.label);
	return (
		<ActionRow
			primary={isGuarded ? { ...primary, disabled: true } : primary}
			secondary={secondary}
		/>
	);
}
