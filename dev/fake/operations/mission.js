import { isDispatcher } from "../../../frontend/domain/modules.js";
import { isClosed } from "../../../frontend/domain/status.js";
import { createAssignmentProblem, isHolder, requireEvidenceRight, requireOpen } from "../access.js";
import { requireDispatcher } from "../authentication.js";
import { getAssignee } from "../companies.js";
import { applyPatch } from "../details.js";
import { createMissionMessage } from "../mail.js";
import { addEvent, addMission, getTimestamp } from "../missions.js";
import { checkSchema } from "../openapi.js";
import { createFieldProblem } from "../problem.js";

const MAX_VERSION_LEAD = 100_000;

export function checkVersion(mission, { version }) {
	if (!Number.isInteger(version) || version < 0 || version > mission.version + MAX_VERSION_LEAD) {
		throw createFieldProblem("version", `must be at most ${MAX_VERSION_LEAD} above the mission's`);
	}
}

export function isOpenAssignment(mission, user) {
	return !isClosed(mission) && mission.assigneeId === user.id;
}

export function createMission(context, operation) {
	const { company, user } = context;
	const { entityId, payload } = operation;
	const existing = company.internal.missions.get(entityId);
	if (existing?.createdBy === user.id) {
		return;
	}
	if (existing) {
		throw createFieldProblem("entityId", "is the ID of another mission");
	}
	checkSchema("MissionInput", payload);
	if (!["phone", "road"].includes(payload.source)) {
		throw createFieldProblem("source", "must be phone or road");
	}
	if (payload.assigneeId === undefined) {
		addMission(context, operation, user);
		return;
	}
	requireDispatcher(context);
	addMission(context, operation, payload.assigneeId && getAssignee(company, payload.assigneeId));
}

export function updateMission({ company, user }, mission, operation) {
	const { id, payload, version } = operation;
	checkSchema("MissionPatch", payload);
	checkVersion(mission, operation);

	// A dispatcher corrects details; step data is the assignee's own record.
	const isDispatcherEdit = isDispatcher(company, user) && !payload.typeData;
	if (isOpenAssignment(mission, user) || (isDispatcherEdit && !isClosed(mission))) {
		return applyPatch(mission, payload, version);
	}
	if (isDispatcherEdit && !isHolder(mission, user)) {
		requireOpen(mission);
	}
	requireEvidenceRight(mission, user);
	addEvent(mission, { id, type: "rejectedUpdate", changes: payload, isLate: true }, user);
	throw createAssignmentProblem(mission);
}

export function reportProblem({ state, company, user }, mission, { entityId, payload }) {
	checkSchema("MissionEventInput", payload);
	if (payload.type !== "problemReported") {
		throw createFieldProblem("type", "must be problemReported");
	}
	if (!payload.problem) {
		throw createFieldProblem("problem", "is required");
	}
	if (mission.events.some((event) => event.id === entityId)) {
		return;
	}
	requireEvidenceRight(mission, user);
	const isLate = !isOpenAssignment(mission, user);
	addEvent(mission, { ...payload, id: entityId, isLate }, user);
	if (!isLate) {
		mission.problemReportedAt = getTimestamp();
		const options = { to: company.platformEmail, heading: "Problem reported" };
		state.sendMail(createMissionMessage(mission, options));
	}
}
