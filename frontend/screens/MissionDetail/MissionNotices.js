import { useNavigation } from "@react-navigation/native";
import { Notice } from "../../components/Notice.js";
import { findUnconfirmedPickup } from "../../domain/documents.js";
import { describeError } from "../../domain/errors.js";
import { findStatusEvent } from "../../domain/status.js";
import { useNow } from "../../hooks/useNow.js";
import { useRejectionCount } from "../../hooks/useSyncStatus.js";
import { formatCount, getFirstName } from "../../utils/text.js";
import { formatDayAndTime } from "../../utils/time.js";

export function MissionNotices({ mission, onAnswerArrival }) {
	const navigation = useNavigation();
	const nowMs = useNow();
	const rejectionCount = useRejectionCount(mission.id);
	const closingEvent = findStatusEvent(mission, mission.status);

	return (
		<>
			{mission.creationRejection && (
				<Notice
					tone="danger"
					title="Only on this phone"
					message={describeError(mission.creationRejection)}
					action={{
						label: "Correct",
						onPress: () => navigation.navigate("EditMission", { missionId: mission.id }),
					}}
				/>
			)}
			{rejectionCount > 0 && !mission.creationRejection && (
				<Notice
					tone="danger"
					title="Needs attention"
					message={`${formatCount(rejectionCount, "change wasn’t", "changes weren’t")} accepted.`}
					action={{ label: "Review", onPress: () => navigation.navigate("SyncQueue") }}
				/>
			)}
			{mission.status === "cancelled" && (
				<Notice
					tone="danger"
					icon="close-circle"
					title="Cancelled by the platform"
					message={closingEvent?.reason}
				/>
			)}
			{mission.status === "refused" && (
				<Notice
					tone="danger"
					icon="close-circle"
					title={`Refused by ${closingEvent?.userName ?? "the technician"}`}
					message={closingEvent?.reason}
				/>
			)}
			{mission.status === "finished" && (
				<Notice
					tone="success"
					title={`Finished ${formatDayAndTime(closingEvent?.at ?? mission.closedAt, nowMs)}`}
					message="It can’t be changed, but its PDFs can be sent again."
				/>
			)}
			{mission.problemReportedAt && !mission.closedAt && (
				<Notice
					tone="warning"
					title="Cancellation requested"
					message="The platform decides. If things change, carry on with the next step."
				/>
			)}
			{findUnconfirmedPickup(mission) && (
				<Notice
					tone="warning"
					icon="mail-unread"
					message={`${getFirstName(mission.member.name)} hasn’t had the pickup record yet.`}
					action={{
						label: "Send",
						"aria-label": "Send the pickup record",
						onPress: onAnswerArrival,
					}}
				/>
			)}
		</>
	);
}
