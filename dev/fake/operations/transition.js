import { getMissingRequirements } from "../../../frontend/domain/finishRequirements.js";
import { normalizeEmail } from "../../../frontend/domain/input.js";
import { getAllowedStatuses, getWorkStatus } from "../../../frontend/domain/status.js";
import { createAssignmentProblem, requireEvidenceRight } from "../access.js";
import { addEvent, applyToMission, getTimestamp, revertTransfer } from "../missions.js";
import { checkSchema } from "../openapi.js";
import { Problem } from "../problem.js";
import { checkVersion, isOpenAssignment } from "./mission.js";

const DOCUMENT_KINDS = { on_site: "pickup", finished: "report" };

function checkMove(mission, { fromStatus, toStatus }) {
	const status = getWorkStatus(mission);
	if (fromStatus !== status || !getAllowedStatuses(mission.type, status).includes(toStatus)) {
		const detail = `a mission in status ${status} cannot move from ${fromStatus} to ${toStatus}`;
		throw new Problem("invalid_transition", detail);
	}
	const missingFields = toStatus === "finished" ? getMissingRequirements(mission) : [];
	if (missingFields.length > 0) {
		const errors = missingFields.map((field) => ({ field, message: "is required to finish" }));
		throw new Problem("finish_requirements_missing", "finish requirements are missing", errors);
	}
}

/** A mission gets one document of each kind. An invalid address does not block the move. */
function selectDocument(mission, { toStatus, document }) {
	const kind = DOCUMENT_KINDS[toStatus];
	const isCreated = mission.documents.some((other) => other.kind === kind && !other.isLate);
	return kind && document && !isCreated
		? { id: document.id, recipients: document.recipients.map(normalizeEmail).filter(Boolean) }
		: undefined;
}

export function applyTransition(context, mission, operation) {
	const { user } = context;
	const { id, payload } = operation;
	checkSchema("TransitionInput", payload);
	checkVersion(mission, operation);
	requireEvidenceRight(mission, user);

	const { document, assignmentVersion, ...move } = payload;
	if (!isOpenAssignment(mission, user) || assignmentVersion !== mission.assignmentVersion) {
		addEvent(mission, { ...move, id, type: "rejectedTransition", isLate: true }, user);
		throw createAssignmentProblem(mission);
	}
	checkMove(mission, payload);

	revertTransfer(mission, "expired");
	applyToMission(context, mission, {
		...operation,
		payload: { ...payload, receivedAt: getTimestamp(), document: selectDocument(mission, payload) },
	});
	mission.closedAt &&= getTimestamp();
	mission.version = Math.max(mission.version + 1, operation.version);
}
