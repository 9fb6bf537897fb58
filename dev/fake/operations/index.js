import { findMission, getMission, isVisible } from "../access.js";
import { changeMission } from "../missions.js";
import { checkSchema } from "../openapi.js";
import { createFieldProblem, Problem } from "../problem.js";
import { recordDropOff, resendSigningLink } from "./dropOff.js";
import { createMedia, deleteMedia, updateMedia } from "./media.js";
import { createMission, reportProblem, updateMission } from "./mission.js";
import { applyTransition } from "./transition.js";

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** The operations on a mission that exists. An applier may return `supersededFields`. */
const APPLIERS = new Map([
	["mission.update", updateMission],
	["mission.transition", applyTransition],
	["missionEvent.create", reportProblem],
	["media.create", createMedia],
	["media.update", updateMedia],
	["media.delete", deleteMedia],
	["dropOff.create", recordDropOff],
	["dropOff.resend", resendSigningLink],
]);

export function getMissionId({ entity, entityId, payload }) {
	return entity === "mission" ? entityId : payload?.missionId;
}

function requireUuid(value, field) {
	if (!UUID_PATTERN.test(value)) {
		throw createFieldProblem(field, "is not a UUID");
	}
	return value;
}

function updateAvailability({ user }, { entityId, payload }) {
	if (entityId !== user.id) {
		throw new Problem("forbidden", "a user sets only their own availability");
	}
	checkSchema("Availability", payload.availability);
	user.availability = payload.availability;
}

export function applyOperation(context, operation) {
	requireUuid(operation.entityId, "entityId");
	if (operation.payload?.constructor !== Object) {
		throw createFieldProblem("payload", "is not an object");
	}
	const kind = `${operation.entity}.${operation.op}`;
	if (kind === "user.update") {
		return updateAvailability(context, operation);
	}
	if (kind === "mission.create") {
		return createMission(context, operation);
	}
	if (!APPLIERS.has(kind)) {
		throw createFieldProblem("op", "is not an operation of this entity");
	}
	const mission = getMission(context, requireUuid(getMissionId(operation), "missionId"));
	return changeMission(context.company, mission, () =>
		APPLIERS.get(kind)(context, mission, operation),
	);
}

function getResult(id, apply) {
	try {
		const supersededFields = apply();
		return { id, outcome: "applied", ...(supersededFields?.length > 0 && { supersededFields }) };
	} catch (error) {
		if (!(error instanceof Problem)) {
			throw error;
		}
		return { id, outcome: "rejected", code: error.code, errors: error.errors };
	}
}

/** Runs each `{id, missionId, apply}` at most once, and returns the PushResult. */
export function executeCommands(context, commands) {
	const { resultsByOperationId } = context.company.internal;
	const results = commands.map(({ id, apply }) => {
		if (!resultsByOperationId.has(id)) {
			resultsByOperationId.set(id, getResult(id, apply));
		}
		return resultsByOperationId.get(id);
	});
	const missions = new Set(commands.map(({ missionId }) => findMission(context, missionId)));
	return {
		results,
		missions: [...missions].filter((mission) => mission && isVisible(mission, context)),
	};
}
