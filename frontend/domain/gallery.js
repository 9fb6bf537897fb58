import { MEDIA_CATEGORY_LABELS } from "./labels.js";
import { getMissingSides, VEHICLE_SIDES } from "./media.js";

/**
 * Returns `{sidePhotos, otherMedia}`: the latest photo of each vehicle side, or null, keyed by side,
 * and every other photo, sketch and paper form.
 */
export function groupGalleryMedia(mission) {
	const sidePhotos = Object.fromEntries(
		VEHICLE_SIDES.map((side) => [
			side,
			mission.media.findLast((media) => media.category === side) ?? null,
		]),
	);
	const otherMedia = mission.media.filter(
		(media) => media.kind !== "signature" && media !== sidePhotos[media.category],
	);
	return { sidePhotos, otherMedia };
}

/** Returns the photos, sketches and paper forms in the order in which the gallery shows them. */
export function listGalleryMedia(mission) {
	const { sidePhotos, otherMedia } = groupGalleryMedia(mission);
	return [...Object.values(sidePhotos).filter(Boolean), ...otherMedia];
}

/** Returns "Front photo", "Vehicle sketch" or "Paper form". */
export function getMediaTitle({ kind, category }) {
	const label = MEDIA_CATEGORY_LABELS[category];
	return kind === "photo" ? `${label} photo` : label;
}

/**
 * Returns the camera's category after a photo of `category`: the next missing side on the walk round
 * the vehicle, then "damage". Other categories stay selected.
 */
export function getNextCategory(mission, category) {
	const sideIndex = VEHICLE_SIDES.indexOf(category);
	if (sideIndex === -1) {
		return category;
	}
	const missingSides = getMissingSides(mission);
	const followingSides = [
		...VEHICLE_SIDES.slice(sideIndex + 1),
		...VEHICLE_SIDES.slice(0, sideIndex),
	];
	return followingSides.find((side) => missingSides.includes(side)) ?? "damage";
}
