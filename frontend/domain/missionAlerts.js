import { joinDetails } from "../utils/text.js";
import { getDropOffStage } from "./dropOff.js";
import { formatAddress, TYPE_LABELS } from "./labels.js";
import { getPendingTransfer, isClosed, isIncomingTransfer } from "./status.js";

function getAlertTitle({ mission, previous }, userId) {
	if (isIncomingTransfer(mission, userId)) {
		const isNew = previous?.status !== "transferring";
		return isNew ? `Transfer from ${getPendingTransfer(mission).fromUserName}` : null;
	}
	if (mission.assigneeId !== userId) {
		return null;
	}
	if (previous?.assigneeId !== userId || isClosed(previous)) {
		return mission.status === "assigned" ? "New mission" : null;
	}
	if (mission.status === "cancelled") {
		return "Mission cancelled";
	}
	const isReturned = previous.status === "transferring" && mission.status !== "transferring";
	return isReturned ? `${mission.transfers.at(-1).toUserName} didn’t take your mission` : null;
}

function getSignatureAlert({ mission, previous }, userId) {
	const stage = getDropOffStage(mission);
	const isNew = mission.dropOff?.signedAt && previous && !previous.isDropOffSigned;
	if (!isNew || mission.assigneeId !== userId || !["signed", "ready"].includes(stage)) {
		return null;
	}
	return {
		title: `${mission.destination.garageName} has signed`,
		body:
			stage === "ready"
				? "You can finish the mission now."
				: "Add what’s missing, then finish the mission.",
		missionId: mission.id,
	};
}

/**
 * Returns the notification for a `{mission, previous}` change, or null when the user need not be
 * told. It shows on the lock screen, so it names neither the member nor the vehicle.
 */
export function getMissionAlert(change, userId) {
	const title = getAlertTitle(change, userId);
	const { id, type, pickup } = change.mission;
	const body = joinDetails(TYPE_LABELS[type].label, formatAddress(pickup));
	return title ? { title, body, missionId: id } : getSignatureAlert(change, userId);
}
