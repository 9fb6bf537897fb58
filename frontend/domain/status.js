import { DAY_MS } from "../utils/time.js";

const SHARED_STEPS = ["accepted", "en_route", "on_site", "in_progress"];
const TRANSPORT_STEPS = [...SHARED_STEPS, "loaded", "delivered", "finished"];

/** The statuses that a mission of each type passes through, in order. */
export const STEPS_BY_TYPE = {
	repair: [...SHARED_STEPS, "finished"],
	tow: TRANSPORT_STEPS,
	redelivery: TRANSPORT_STEPS,
};

const CLOSED_STATUSES = ["finished", "refused", "cancelled"];

/** How long a closed mission stays on the phone. */
export const CLOSED_RETENTION_MS = 7 * DAY_MS;

export function isClosed(mission) {
	return CLOSED_STATUSES.includes(mission.status);
}

export function hasDestination(type) {
	return type !== "repair";
}

/** Returns the statuses to which the assignee may move a mission. */
export function getAllowedStatuses(type, fromStatus) {
	if (fromStatus === "assigned") {
		return ["accepted", "refused"];
	}
	const steps = STEPS_BY_TYPE[type];
	const index = steps.indexOf(fromStatus);
	return index === -1 ? [] : steps.slice(index + 1, index + 2);
}

export function getPendingTransfer(mission) {
	return mission.transfers.find((transfer) => transfer.state === "pending") ?? null;
}

/** Returns the status that a pending transfer suspended, or else the mission's own. */
export function getWorkStatus(mission) {
	return mission.status === "transferring"
		? (getPendingTransfer(mission)?.previousStatus ?? mission.status)
		: mission.status;
}

/** `stepNumber` is 0 before acceptance and for a refused or cancelled mission. */
export function getProgress(mission) {
	const steps = STEPS_BY_TYPE[mission.type];
	return { stepNumber: steps.indexOf(getWorkStatus(mission)) + 1, stepCount: steps.length };
}

export function hasReachedStatus(mission, status) {
	const stepIndex = STEPS_BY_TYPE[mission.type].indexOf(status);
	return stepIndex !== -1 && getProgress(mission).stepNumber > stepIndex;
}

export function isIncomingTransfer(mission, userId) {
	return mission.status === "transferring" && getPendingTransfer(mission)?.toUserId === userId;
}

/** Whether the user may record step data, media and payments on the mission. */
export function canRecordWork(mission, userId) {
	return (
		mission.assigneeId === userId && !isClosed(mission) && getWorkStatus(mission) !== "assigned"
	);
}

/** Whether the mission keeps the user busy. The server applies the same rule. */
export function isOccupying(mission, userId) {
	return (
		canRecordWork(mission, userId) &&
		!mission.problemReportedAt &&
		mission.dropOff?.createdBy !== userId
	);
}

/** Returns the dashboard tab of a mission: "todo", "inProgress" or "done". */
export function getTab(mission, userId) {
	if (isClosed(mission)) {
		return "done";
	}
	return mission.status === "assigned" || isIncomingTransfer(mission, userId)
		? "todo"
		: "inProgress";
}

/** Returns the latest applied move to `status`, or null. A return from a transfer is no new move. */
export function findStatusEvent(mission, status) {
	return (
		mission.events.findLast(
			(event) => event.toStatus === status && !event.isLate && event.fromStatus !== "transferring",
		) ?? null
	);
}

/** Returns where the technician drives next: the pickup, or the drop-off once loaded. */
export function getNextStop(mission) {
	if (!hasReachedStatus(mission, "loaded") || !mission.destination) {
		return { kind: "pickup", ...mission.pickup };
	}
	const { garageName, address, lat, lng } = mission.destination;
	return { kind: "destination", name: garageName, address, lat, lng };
}
