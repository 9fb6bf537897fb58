import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Screen } from "../../components/Screen.js";
import { Text } from "../../components/Text.js";
import { useSession } from "../../context/SessionContext.js";
import { formatMoney } from "../../domain/money.js";
import { formatCollectedTotal } from "../../domain/payments.js";
import { usePayments } from "../../hooks/usePayments.js";
import { SPACING } from "../../theme/tokens.js";
import { joinDetails } from "../../utils/text.js";
import { MissionLoader } from "../shared/MissionLoader.js";
import { ReadOnlyNotice } from "../shared/ReadOnlyNotice.js";
import { PaymentRows } from "./PaymentRows.js";
import { UnresolvedNotice } from "./UnresolvedNotice.js";

const TITLE = "Payments";

export function PaymentsScreen({ route }) {
	return (
		<MissionLoader missionId={route.params.missionId} title={TITLE}>
			{(state) => <Payments {...state} />}
		</MissionLoader>
	);
}

function Payments({ mission, canRecord }) {
	const navigation = useNavigation();
	const { company } = useSession();
	const { payments, draft: storedDraft, unresolvedPayment, isLoading } = usePayments(mission);
	const draft = canRecord ? storedDraft : null;
	const isEmpty = payments.length === 0 && !draft;

	return (
		<Screen
			title={TITLE}
			subtitle={joinDetails(mission.vehicle.plate, mission.member.name)}
			footer={
				canRecord && (
					<Button
						label={draft ? "Continue the draft" : "Take a payment"}
						icon={draft ? "create-outline" : "add"}
						isDisabled={unresolvedPayment !== null}
						onPress={() => navigation.navigate("PaymentForm", { missionId: mission.id })}
					/>
				)
			}
		>
			{isEmpty && !isLoading && (
				<EmptyState
					icon="wallet-outline"
					title="No payments"
					message={
						canRecord
							? "Record what the member pays on site. They check the amount and sign for it."
							: "Nothing was collected on this mission."
					}
				/>
			)}
			{!isEmpty && (
				<>
					{!canRecord && <ReadOnlyNotice mission={mission} />}
					<Card title="Collected" style={styles.total}>
						<Text variant="display">
							{formatCollectedTotal(payments) ||
								formatMoney(0, company.currency, company.currencyDigits)}
						</Text>
					</Card>
					{unresolvedPayment && <UnresolvedNotice payment={unresolvedPayment} />}
					<PaymentRows missionId={mission.id} payments={payments} draft={draft} />
				</>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	total: { gap: SPACING.xs },
});
