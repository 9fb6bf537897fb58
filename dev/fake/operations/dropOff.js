import { randomUUID } from "node:crypto";
import { findSignature } from "../../../frontend/domain/media.js";
import { isDispatcher } from "../../../frontend/domain/modules.js";
import { getWorkStatus } from "../../../frontend/domain/status.js";
import { isLate, requireEditRight, requireEvidenceRight } from "../access.js";
import { issueLink } from "../links.js";
import { createMissionMessage, describeOutcome } from "../mail.js";
import { applyToMission, changeMission } from "../missions.js";
import { checkSchema } from "../openapi.js";
import { createFieldProblem, Problem, requireEmail, requireLine } from "../problem.js";

const MAX_SEND_COUNT = 10;

export function lacksGarageSignature(mission) {
	return getWorkStatus(mission) === "delivered" && !findSignature(mission, "garage");
}

async function sendSigningLink(context, mission) {
	const { dropOff } = mission;
	const to = dropOff.delivery.recipient;
	const { url, expiresAt } = issueLink(context, mission, "sign", to);
	dropOff.sendId = randomUUID();
	const outcome = await context.state.sendMail(
		createMissionMessage(mission, { to, heading: "Please sign for a vehicle", url }),
	);
	changeMission(context.company, mission, () => {
		Object.assign(dropOff.delivery, describeOutcome(outcome));
		dropOff.linkExpiresAt = outcome === "sent" ? expiresAt : null;
	});
}

export function recordDropOff(context, mission, operation) {
	checkSchema("DropOffInput", operation.payload);
	const payload = {
		...operation.payload,
		vehicleLocation: requireLine(operation.payload.vehicleLocation, "vehicleLocation"),
		keyLocation: requireLine(operation.payload.keyLocation, "keyLocation"),
		email: requireEmail(operation.payload.email, "email"),
	};
	requireEvidenceRight(mission, context.user);
	if (isLate(mission, context.user.id)) {
		applyToMission(context, mission, { ...operation, payload });
		return;
	}
	if (mission.dropOff || !lacksGarageSignature(mission)) {
		throw new Problem("invalid_transition", "a drop-off needs an unsigned delivered mission");
	}
	if (!mission.media.some(({ category }) => category === "dropOff")) {
		throw createFieldProblem("photo", "of category dropOff is required");
	}
	applyToMission(context, mission, { ...operation, payload });
	sendSigningLink(context, mission);
}

export function resendSigningLink(context, mission, operation) {
	checkSchema("DropOffResend", operation.payload);
	const email = requireEmail(operation.payload.email, "email");
	if (!isDispatcher(context.company, context.user)) {
		requireEditRight(mission, context.user);
	}
	if (!mission.dropOff) {
		throw new Problem("invalid_transition", "the mission has no drop-off");
	}
	if (!lacksGarageSignature(mission)) {
		return;
	}
	if (mission.dropOff.sendCount >= MAX_SEND_COUNT) {
		throw new Problem("send_limit_reached", `a drop-off sends at most ${MAX_SEND_COUNT} links`);
	}
	applyToMission(context, mission, { ...operation, payload: { email } });
	sendSigningLink(context, mission);
}
