import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { DiscardSheet } from "../../components/DiscardSheet.js";
import { SignaturePad } from "../../components/drawing/SignaturePad.js";
import { IconTile } from "../../components/IconTile.js";
import { Screen } from "../../components/Screen.js";
import { Text } from "../../components/Text.js";
import { useLeaveGuard } from "../../components/useLeaveGuard.js";
import { useServices } from "../../context/ServicesContext.js";
import { useSession, useUserServices } from "../../context/SessionContext.js";
import { PAYMENT_METHOD_LABELS } from "../../domain/labels.js";
import { formatPaymentAmount } from "../../domain/payments.js";
import { useAction } from "../../hooks/useAction.js";
import { SPACING } from "../../theme/tokens.js";
import { joinDetails } from "../../utils/text.js";
import { MissionLoader } from "../shared/MissionLoader.js";

const TITLE = "Check and sign";
const ENTRY_ROUTE_NAMES = ["PaymentForm", "PaymentReview"];

/** The member's view of `route.params.terms`. A signature never outlives the terms that it is for. */
export function PaymentReviewScreen({ route }) {
	const { missionId, terms } = route.params;
	return (
		<MissionLoader missionId={missionId} title={TITLE}>
			{({ mission }) => (
				<PaymentReview key={JSON.stringify(terms)} mission={mission} terms={terms} />
			)}
		</MissionLoader>
	);
}

/** Replaces the form and the review, so that going back cannot validate the payment again. */
function openPayment(navigation, params) {
	// A notification can leave another mission's form lower in the stack.
	const isEntryRoute = (route) =>
		ENTRY_ROUTE_NAMES.includes(route.name) && route.params.missionId === params.missionId;
	navigation.dispatch((state) => {
		const earlierRoutes = state.routes.filter((route) => !isEntryRoute(route));
		const routes = [...earlierRoutes, { name: "PaymentDetail", params }];
		return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
	});
}

function PaymentReview({ mission, terms }) {
	const navigation = useNavigation();
	const { haptics } = useServices().adapters;
	const { company } = useSession();
	const service = useUserServices().payments;
	const padRef = useRef(null);
	const [hasStrokes, setHasStrokes] = useState(false);
	const [paymentId, setPaymentId] = useState(null);
	const guard = useLeaveGuard(hasStrokes && !paymentId);
	const method = PAYMENT_METHOD_LABELS[terms.method];

	const validate = useAction(async () => {
		const signature = await padRef.current.exportSignature();
		if (signature) {
			setPaymentId(await service.validate(mission.id, terms, signature));
			haptics.notifySuccess();
		}
	});

	// Navigation waits for the render that lifts the leave guard.
	useEffect(() => {
		if (paymentId) {
			const shouldCharge = terms.method === "card";
			openPayment(navigation, { missionId: mission.id, paymentId, shouldCharge });
		}
	}, [navigation, mission.id, paymentId, terms.method]);

	return (
		<Screen
			title={TITLE}
			subtitle={joinDetails(mission.vehicle.plate, mission.reference)}
			footer={
				<Button
					label="Validate payment"
					icon="checkmark"
					isLoading={validate.isRunning || paymentId !== null}
					onPress={validate.run}
				/>
			}
		>
			<Card style={styles.terms}>
				<View style={styles.texts}>
					<Text variant="secondary">I agree to pay {company.name}</Text>
					<Text variant="display">{formatPaymentAmount(terms)}</Text>
					<Text>{joinDetails(method.label, terms.reason)}</Text>
				</View>
				<IconTile icon={method.icon} size={48} />
			</Card>
			<SignaturePad ref={padRef} defaultName={mission.member.name} onDirtyChange={setHasStrokes} />
			<DiscardSheet guard={guard} noun="signature" />
		</Screen>
	);
}

const styles = StyleSheet.create({
	terms: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.md },
	texts: { flex: 1 },
});
