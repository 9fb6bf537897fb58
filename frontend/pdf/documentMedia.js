import { findSignature, getRequiredSigners, VEHICLE_SIDES } from "../domain/media.js";

const PHOTO_ORDER = [...VEHICLE_SIDES, "damage", "dropOff", "other"];

/** Returns the photos in walk-round order. A paper form is for the platform alone. */
export function getPhotos(mission) {
	return PHOTO_ORDER.flatMap((category) =>
		mission.media.filter((media) => media.kind === "photo" && media.category === category),
	);
}

export function getSketches(mission) {
	return mission.media.filter((media) => media.kind === "sketch");
}

export function getReportedPayments(mission) {
	return mission.payments.filter((payment) => payment.state !== "draft");
}

export function findPaymentSignature(mission, payment) {
	return mission.media.find((media) => media.id === payment.memberSignatureId) ?? null;
}

/** Returns the media items that the document of `kind` shows. */
export function getDocumentMedia(kind, mission) {
	const conditionMedia = [...getPhotos(mission), ...getSketches(mission)];
	if (kind === "pickup") {
		return conditionMedia;
	}
	const signatures = [
		...getReportedPayments(mission).map((payment) => findPaymentSignature(mission, payment)),
		...getRequiredSigners(mission.type).map((signer) => findSignature(mission, signer)),
	];
	return [...conditionMedia, ...signatures.filter(Boolean)];
}
