import { LIMITS } from "./limits.js";
import { hasDestination } from "./status.js";

export const VEHICLE_SIDES = ["front", "left", "rear", "right"];
export const REQUIRED_PHOTO_COUNT = 4;

const VEHICLE_CATEGORIES = [...VEHICLE_SIDES, "damage"];

/** Returns the photos that count towards Finish. */
export function getVehiclePhotos(mission) {
	return mission.media.filter(
		(media) => media.kind === "photo" && VEHICLE_CATEGORIES.includes(media.category),
	);
}

export function getMissingSides(mission) {
	const photos = getVehiclePhotos(mission);
	return VEHICLE_SIDES.filter((side) => !photos.some((photo) => photo.category === side));
}

export function getRequiredSigners(type) {
	return hasDestination(type) ? ["technician", "member", "garage"] : ["technician", "member"];
}

/** Returns the signer's current signature, or null. A late one never replaces another. */
export function findSignature(mission, signer) {
	const signatures = mission.media.filter(
		(media) =>
			media.kind === "signature" && media.category === "mission" && media.signer === signer,
	);
	return signatures.findLast((signature) => !signature.isLate) ?? signatures.at(-1) ?? null;
}

export function getMissingSigners(mission) {
	return getRequiredSigners(mission.type).filter((signer) => !findSignature(mission, signer));
}

export function countMissingPhotos(mission) {
	return Math.max(0, REQUIRED_PHOTO_COUNT - getVehiclePhotos(mission).length);
}

/** Whether `{kind, category, signer}` fits in the limit with room left for what Finish requires. */
export function hasRoomForMedia(mission, newMedia) {
	const result = { ...mission, media: [...mission.media, newMedia] };
	const reservedCount = countMissingPhotos(result) + getMissingSigners(result).length;
	return result.media.length + reservedCount <= LIMITS.mediaCount;
}
