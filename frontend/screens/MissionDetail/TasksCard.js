import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card.js";
import { ListRow } from "../../components/ListRow.js";
import { ProgressSegments } from "../../components/ProgressSegments.js";
import { RowList } from "../../components/RowGroup.js";
import { useSession } from "../../context/SessionContext.js";
import { findStatusEvent, getProgress, getWorkStatus } from "../../domain/status.js";
import { getTasks } from "../../domain/tasks.js";
import { useNow } from "../../hooks/useNow.js";
import { usePayments } from "../../hooks/usePayments.js";
import { SPACING } from "../../theme/tokens.js";
import { formatDayAndTime } from "../../utils/time.js";
import { getTaskRoute, TaskRow } from "./TaskRow.js";

export function TasksCard({ mission, canRecord }) {
	const navigation = useNavigation();
	const { modules } = useSession();
	const payments = usePayments(mission);
	const nowMs = useNow();
	const progress = getProgress(mission);
	const hasEvidence = mission.media.length > 0 || Object.keys(mission.typeData).length > 0;
	const isUnderWay = progress.stepNumber > 0 && !mission.closedAt;
	if (!isUnderWay && !hasEvidence) {
		return null;
	}
	const stepEvent = isUnderWay && findStatusEvent(mission, getWorkStatus(mission));
	const paymentRouteName = mission.payments.length === 0 ? "PaymentForm" : "Payments";

	return (
		<Card
			title={isUnderWay ? `Step ${progress.stepNumber} of ${progress.stepCount}` : "Record"}
			trailing={stepEvent ? `since ${formatDayAndTime(stepEvent.at, nowMs)}` : undefined}
		>
			{isUnderWay && <ProgressSegments {...progress} />}
			<RowList style={styles.rows}>
				{getTasks(mission).map((task) => (
					<TaskRow
						key={task.id}
						task={task}
						openTone={canRecord ? "info" : "neutral"}
						onPress={() => navigation.navigate(...getTaskRoute(task, mission.id))}
					/>
				))}
				{modules.payments && canRecord && (
					<ListRow
						icon="wallet-outline"
						title="Payment"
						subtitle={payments.summary}
						onPress={() => navigation.navigate(paymentRouteName, { missionId: mission.id })}
					/>
				)}
			</RowList>
		</Card>
	);
}

const styles = StyleSheet.create({
	rows: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
