import { z } from "zod";
import { getMissingRequirements } from "./finishRequirements.js";
import { createRequiredLineSchema, requiredEmailSchema } from "./input.js";
import { findSignature } from "./media.js";
import { getWorkStatus, isClosed } from "./status.js";

export const MAX_SIGNING_LINK_COUNT = 10;

export const dropOffSchema = z.object({
	vehicleLocation: createRequiredLineSchema("Say where you left the vehicle."),
	keyLocation: createRequiredLineSchema("Say where you left the keys."),
	email: requiredEmailSchema,
});

export function lacksGarageSignature(mission) {
	return getWorkStatus(mission) === "delivered" && !findSignature(mission, "garage");
}

export function canRecordDropOff(mission) {
	return !mission.dropOff && lacksGarageSignature(mission);
}

export function findDropOffPhoto(mission) {
	return mission.media.findLast((media) => media.category === "dropOff") ?? null;
}

/**
 * Returns null without a drop-off; "waiting" for the garage; "signed"; "ready" when nothing else
 * blocks Finish; or "closed".
 */
export function getDropOffStage(mission) {
	if (!mission.dropOff) {
		return null;
	}
	if (isClosed(mission)) {
		return "closed";
	}
	if (!findSignature(mission, "garage")) {
		return "waiting";
	}
	return getMissingRequirements(mission).length === 0 ? "ready" : "signed";
}

/** Returns the state of the latest signing link: a SendState, "refused" or "expired". */
export function getSigningLinkState({ delivery, linkExpiresAt }, nowMs) {
	if (delivery.isRefused) {
		return "refused";
	}
	return linkExpiresAt && Date.parse(linkExpiresAt) <= nowMs ? "expired" : delivery.state;
}
