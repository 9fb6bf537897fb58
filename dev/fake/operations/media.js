import { isWithinSizeLimit } from "../../../frontend/domain/drawing/drawing.js";
import { LIMITS } from "../../../frontend/domain/limits.js";
import { hasRoomForMedia, VEHICLE_SIDES } from "../../../frontend/domain/media.js";
import { getEffectiveModules } from "../../../frontend/domain/modules.js";
import { isLate, requireEditRight, requireEvidenceRight } from "../access.js";
import { applyToMission } from "../missions.js";
import { checkSchema } from "../openapi.js";
import { createFieldProblem, Problem, requireFound, requireLine } from "../problem.js";

const CATEGORIES_BY_KIND = {
	photo: [...VEHICLE_SIDES, "damage", "dropOff", "other"],
	paperForm: ["paperForm"],
	sketch: ["blank", "vehicleOutline"],
	signature: ["mission", "payment"],
};

const MODULES_BY_CATEGORY = {
	blank: "sketches",
	vehicleOutline: "sketches",
	paperForm: "paperForm",
	payment: "payments",
};

export function findMedia(mission, mediaId) {
	return mission.media.find((media) => media.id === mediaId);
}

export function isPaymentSignature(mission, mediaId) {
	return mission.payments.some((payment) => payment.memberSignatureId === mediaId);
}

function checkAnnotationSize({ annotations }) {
	if (!isWithinSizeLimit(annotations)) {
		throw createFieldProblem("annotations", `exceed the limit of ${LIMITS.annotationBytes} bytes`);
	}
}

function isOwnLateMedia(media, user) {
	return media.isLate && media.createdBy === user.id;
}

export function createMedia(context, mission, operation) {
	const { company, user } = context;
	const { entityId, payload } = operation;
	checkSchema("MediaInput", payload);
	if (!CATEGORIES_BY_KIND[payload.kind].includes(payload.category)) {
		throw createFieldProblem("category", `is not a category of kind ${payload.kind}`);
	}
	if (payload.kind === "signature") {
		requireLine(payload.signer, "signer");
		requireLine(payload.signerName, "signerName");
		if (
			!payload.annotations.some(({ tool, path = "" }) => tool === "pen" && /[LQCA]/i.test(path))
		) {
			throw createFieldProblem("annotations", "must hold a pen stroke for a signature");
		}
	}
	checkAnnotationSize(payload);
	requireEvidenceRight(mission, user);
	if (findMedia(mission, entityId)) {
		return;
	}

	const moduleName = MODULES_BY_CATEGORY[payload.category];
	const isLateMedia =
		isLate(mission, user.id) || getEffectiveModules(company, user)[moduleName] === false;
	if (!isLateMedia && !hasRoomForMedia(mission, payload)) {
		throw new Problem("media_limit_reached", `a mission holds at most ${LIMITS.mediaCount} media`);
	}
	applyToMission(context, mission, operation);
	findMedia(mission, entityId).isLate = isLateMedia;
}

export function updateMedia(context, mission, operation) {
	checkSchema("MediaUpdate", operation.payload);
	checkAnnotationSize(operation.payload);
	requireEvidenceRight(mission, context.user);
	const media = requireFound(findMedia(mission, operation.entityId), "media");
	if (media.kind === "signature") {
		throw new Problem("forbidden", "a signature is replaced, never edited");
	}
	if (!isOwnLateMedia(media, context.user)) {
		requireEditRight(mission, context.user);
	}
	applyToMission(context, mission, operation);
}

export function deleteMedia(context, mission, operation) {
	const media = findMedia(mission, operation.entityId);
	if (!media) {
		return;
	}
	requireEvidenceRight(mission, context.user);
	if (!isOwnLateMedia(media, context.user) || media.remoteKey) {
		requireEditRight(mission, context.user);
	}
	if (isPaymentSignature(mission, media.id)) {
		throw new Problem("payment_read_only", "the signature validates a payment");
	}
	applyToMission(context, mission, operation);
}
