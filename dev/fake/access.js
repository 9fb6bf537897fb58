import { isDispatcher } from "../../frontend/domain/modules.js";
import { getWorkStatus, isClosed, isIncomingTransfer } from "../../frontend/domain/status.js";
import { Problem, requireFound } from "./problem.js";

/** A caller without a `user` is the platform, which sees the whole company. */
export function isVisible(mission, { company, user }) {
	return (
		!user ||
		isDispatcher(company, user) ||
		mission.assigneeId === user.id ||
		isIncomingTransfer(mission, user.id)
	);
}

/** Whether the user is or ever was the assignee. */
export function isHolder(mission, user) {
	return mission.internal.holderIds.includes(user.id);
}

/** Whether the user's evidence arrives while they are not working on the mission. */
export function isLate(mission, userId) {
	return (
		mission.assigneeId !== userId || isClosed(mission) || getWorkStatus(mission) === "assigned"
	);
}

/** Returns the mission if the caller sees it or has held it. */
export function findMission(context, missionId) {
	const mission = context.company.internal.missions.get(missionId);
	return mission && (isVisible(mission, context) || isHolder(mission, context.user))
		? mission
		: undefined;
}

export function getMission(context, missionId = context.parameters.missionId) {
	return requireFound(findMission(context, missionId), "mission");
}

export function requireOpen(mission) {
	if (isClosed(mission)) {
		throw new Problem("mission_closed", `the mission is ${mission.status}`);
	}
}

/** Anyone who has held the mission may add evidence, except the user who finished it. */
export function requireEvidenceRight(mission, user) {
	if (!isHolder(mission, user)) {
		throw new Problem("forbidden", "only a past or present assignee records work on a mission");
	}
	if (mission.status === "finished" && mission.assigneeId === user.id) {
		requireOpen(mission);
	}
}

/** Returns the refusal of a write that only the open mission's current assignee may make. */
export function createAssignmentProblem(mission) {
	return isClosed(mission)
		? new Problem("mission_closed", `the mission is ${mission.status}`)
		: new Problem("stale_assignment", "the assignment has changed or is not accepted");
}

export function requireEditRight(mission, user) {
	if (isLate(mission, user.id)) {
		throw createAssignmentProblem(mission);
	}
}
