import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { applySyncOp } from "../../frontend/domain/applySyncOp.js";
import { getPendingTransfer, isClosed } from "../../frontend/domain/status.js";
import { findMission, isLate } from "./access.js";
import { findUser } from "./companies.js";
import { normalizeDetails } from "./details.js";
import { createFieldProblem } from "./problem.js";
import { announceChange } from "./socket.js";

const SERVER_ACTOR = { id: null, displayName: null };

export function getTimestamp() {
	return new Date().toISOString();
}

function getBusyUserId(mission) {
	if (!mission || mission.problemReportedAt || isLate(mission, mission.assigneeId)) {
		return null;
	}
	return mission.dropOff?.createdBy === mission.assigneeId ? null : mission.assigneeId;
}

function updateAvailability(company, previous, mission) {
	const [releasedUser, busyUser] = [previous, mission].map((record) =>
		findUser(company, getBusyUserId(record)),
	);
	if (releasedUser === busyUser) {
		return;
	}
	const busyUserIds = [...company.internal.missions.values()].map(getBusyUserId);
	if (releasedUser?.availability === "busy" && !busyUserIds.includes(releasedUser.id)) {
		releasedUser.availability = "available";
	}
	if (busyUser?.availability === "available") {
		busyUser.availability = "busy";
	}
}

function publishChange(company, previous, mission) {
	company.internal.changeSequence += 1;
	mission.changeSequence = company.internal.changeSequence;
	mission.updatedAt = getTimestamp();
	updateAvailability(company, previous, mission);
	announceChange(company, previous, mission);
}

/**
 * Runs `edit`, which changes the mission in place, and publishes any change. A Problem undoes
 * nothing, which is how a rejected operation leaves its late event.
 */
export function changeMission(company, mission, edit) {
	const previous = structuredClone(mission);
	try {
		return edit();
	} finally {
		if (!isDeepStrictEqual(previous, mission)) {
			publishChange(company, previous, mission);
		}
	}
}

/** Applies an operation exactly as the phone predicts it. */
export function applyToMission(context, mission, operation) {
	Object.assign(mission, applySyncOp(mission, operation, context));
}

export function setAssignee(mission, user) {
	mission.assigneeId = user.id;
	mission.assigneeName = user.displayName;
	mission.assignmentVersion += 1;
	mission.internal.holderIds.push(user.id);
}

function checkRepairLink(context, { type, repairMissionId }) {
	if (
		repairMissionId &&
		(type !== "tow" || findMission(context, repairMissionId)?.type !== "repair")
	) {
		throw createFieldProblem("repairMissionId", "must link a tow to a repair");
	}
}

/** Stores the mission of a `create` operation. `assignee` is undefined for an unassigned one. */
export function addMission(context, operation, assignee) {
	const { company, user = SERVER_ACTOR } = context;
	checkRepairLink(context, operation.payload);
	const payload = {
		...operation.payload,
		createdAt: operation.payload.createdAt ?? getTimestamp(),
	};
	const created = applySyncOp(null, { ...operation, payload }, { company, user });
	const mission = {
		...created,
		...normalizeDetails(created),
		assigneeName: assignee?.displayName ?? null,
		version: 1,
		internal: { holderIds: assignee ? [assignee.id] : [], fieldVersions: {} },
	};
	Object.assign(mission.events[0], {
		receivedAt: getTimestamp(),
		targetName: mission.status === "assigned" ? assignee?.displayName : undefined,
	});
	company.internal.missions.set(mission.id, mission);
	publishChange(company, null, mission);
	return mission;
}

/** Appends an event at the server's time. Without `user`, its author is the platform or the server. */
export function addEvent(mission, fields, user = SERVER_ACTOR) {
	mission.events.push({
		id: randomUUID(),
		missionId: mission.id,
		fromStatus: null,
		toStatus: null,
		at: getTimestamp(),
		receivedAt: getTimestamp(),
		lat: null,
		lng: null,
		userId: user.id,
		userName: user.displayName,
		isLate: false,
		...fields,
	});
}

/** Makes a status move that no phone queues: assignment, transfer or cancellation. */
export function moveMission(mission, toStatus, eventFields, user) {
	const move = { type: "transition", fromStatus: mission.status, toStatus };
	addEvent(mission, { ...move, ...eventFields }, user);
	mission.status = toStatus;
	mission.version += 1;
	mission.problemReportedAt = null;
	mission.closedAt = isClosed(mission) ? getTimestamp() : null;
}

/** Ends the pending transfer, if any, and restores the status that it suspended. */
export function revertTransfer(mission, transferState, user) {
	const transfer = getPendingTransfer(mission);
	if (transfer) {
		transfer.state = transferState;
		const eventFields = { targetName: transfer.toUserName, transferState };
		moveMission(mission, transfer.previousStatus, eventFields, user);
	}
}
