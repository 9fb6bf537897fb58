import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ActionRow } from "../../components/ActionRow.js";
import { RefuseSheet } from "../../components/RefuseSheet.js";
import { useSession, useUserServices } from "../../context/SessionContext.js";
import { useToast } from "../../context/ToastContext.js";
import { isIncomingTransfer } from "../../domain/status.js";
import { useAction } from "../../hooks/useAction.js";
import { SPACING } from "../../theme/tokens.js";
import { TransferAnswers } from "../shared/TransferAnswers.js";
import { TransferCountdown } from "../shared/TransferCountdown.js";

/** The foot of a card whose mission waits for an answer. */
export function MissionAnswer({ mission, onAccepted }) {
	const { user } = useSession();
	const isAssignedToUser = mission.status === "assigned" && mission.assigneeId === user.id;
	if (!isAssignedToUser && mission.status !== "transferring") {
		return null;
	}
	return (
		<View style={styles.answer}>
			<TransferCountdown mission={mission} />
			{isAssignedToUser && <AssignmentAnswer mission={mission} onAccepted={onAccepted} />}
			{isIncomingTransfer(mission, user.id) && (
				<TransferAnswers isCompact mission={mission} onAccepted={onAccepted} />
			)}
		</View>
	);
}

function AssignmentAnswer({ mission, onAccepted }) {
	const { steps } = useUserServices();
	const { showToast } = useToast();
	const [isRefusing, setIsRefusing] = useState(false);
	const accept = useAction(async () => {
		await steps.accept(mission.id);
		// Leaving the tab keeps the next card's Accept from sliding under a second tap.
		onAccepted();
	});
	const refuse = useAction(async (reason) => {
		await steps.refuse(mission.id, reason);
		setIsRefusing(false);
		showToast("Mission refused", "info");
	});

	return (
		<>
			<ActionRow
				isCompact
				secondary={{ label: "Refuse", onPress: () => setIsRefusing(true) }}
				primary={{ label: "Accept", onPress: accept.run }}
			/>
			<RefuseSheet
				mission={mission}
				isOpen={isRefusing}
				isLoading={refuse.isRunning}
				onConfirm={refuse.run}
				onClose={() => setIsRefusing(false)}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	answer: {
		gap: SPACING.md,
		marginTop: -SPACING.xs,
		paddingHorizontal: SPACING.lg,
		paddingBottom: SPACING.lg,
	},
});
