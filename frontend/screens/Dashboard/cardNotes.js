import { getSigningLinkState } from "../../domain/dropOff.js";
import { getPendingTransfer, isClosed, isIncomingTransfer } from "../../domain/status.js";
import { joinDetails } from "../../utils/text.js";
import { formatAge, formatDayAndTime } from "../../utils/time.js";

function getAssigneeNote(mission, user, nowMs) {
	const age = formatAge(mission.statusChangedAt, nowMs);
	const duration = age === "now" ? "" : ` for ${age}`;
	const name = mission.assigneeId === user.id ? "You" : mission.assigneeName;
	if (mission.status === "assigned") {
		return name
			? {
					icon: "person-outline",
					tone: "warning",
					text: `${name} · no answer${duration || " yet"}`,
				}
			: { icon: "person-add-outline", tone: "warning", text: `No technician${duration || " yet"}` };
	}
	if (mission.status === "refused") {
		const text = joinDetails(name, "needs another technician");
		return { icon: "person-outline", tone: "warning", text };
	}
	return name && { icon: "person-outline", text: name };
}

function getClosingNote({ status, statusReason, closedAt }, nowMs) {
	const time = formatDayAndTime(closedAt, nowMs);
	return {
		icon: "time-outline",
		text: status === "finished" ? `Finished ${time}` : joinDetails(time, statusReason),
	};
}

const DROP_OFF_NOTES = {
	waiting: { icon: "moon-outline", text: "Night drop-off · waiting for the garage" },
	refused: {
		icon: "alert-circle-outline",
		tone: "danger",
		text: "The garage’s link wasn’t delivered",
	},
	expired: { icon: "time-outline", tone: "warning", text: "The garage’s link has expired" },
	signed: { icon: "checkmark-circle-outline", tone: "success", text: "Garage signed" },
	ready: {
		icon: "checkmark-circle-outline",
		tone: "success",
		text: "Garage signed · ready to finish",
	},
};

function getDropOffNote({ dropOff, dropOffStage }, nowMs) {
	const linkState = dropOffStage === "waiting" && getSigningLinkState(dropOff, nowMs);
	return DROP_OFF_NOTES[linkState] ?? DROP_OFF_NOTES[dropOffStage];
}

/** Returns the `{icon, text, tone?}` lines that a card shows under the address. */
export function getCardNotes(mission, { user, isDispatcher }, nowMs) {
	return [
		isDispatcher && getAssigneeNote(mission, user, nowMs),
		isIncomingTransfer(mission, user.id) && {
			icon: "chatbubble-outline",
			text: getPendingTransfer(mission).reason,
		},
		getDropOffNote(mission, nowMs),
		isClosed(mission) && getClosingNote(mission, nowMs),
		!isClosed(mission) &&
			mission.problemReportedAt && {
				icon: "warning-outline",
				tone: "warning",
				text: "Problem reported · waiting for the platform",
			},
		mission.creationRejection && {
			icon: "alert-circle-outline",
			tone: "danger",
			text: "Not sent · its details need correcting",
		},
	].filter(Boolean);
}
