import { findSignature, getRequiredSigners } from "../../../frontend/domain/media.js";
import { recordEdit } from "./fields.js";

export const SIGNATURE = {
	signerName: "Amelia Hart",
	annotations: [{ tool: "pen", color: "#1B1916", size: 8, path: "M100 400L900 300" }],
};

export function captureImage({ phone, ledger }, type) {
	return phone.captureImage(type, String(ledger.createUniqueNumber()));
}

/** `save(image)` resolves to the media ID. `replacedId` is deleted in the same write. */
function recordMedia(context, { type, replacedId }, save) {
	const { ledger, phone, mission } = context;
	const { bytes, ...image } = captureImage(context, type);
	const write = { kind: "media", phone, missionId: mission.id, bytes, replacedId };
	return ledger.recordWrite(write, async () => ({ id: await save(image) }));
}

export function addPhoto(context, category, replacedId) {
	return recordMedia(context, { type: "image/jpeg", replacedId }, ({ uri }) =>
		context.services.media.addPhoto(
			context.mission.id,
			{ uri, category },
			{ replacesId: replacedId },
		),
	);
}

export function addSignature(context, signer) {
	const { services, mission } = context;
	const replacedId = findSignature(mission, signer)?.id;
	return recordMedia(context, { type: "image/png", replacedId }, (image) =>
		services.media.addSignature(mission.id, { ...image, ...SIGNATURE, signer }),
	);
}

function listPhotos(mission) {
	return mission.media.filter((media) => media.kind === "photo");
}

const canRecord = (mission, permissions) => permissions.canRecord;
const canEditPhoto = (mission, permissions) =>
	permissions.canRecord && listPhotos(mission).length > 0;

export const EVIDENCE_ACTIONS = {
	takePhoto: {
		weight: 5,
		isOffered: canRecord,
		run: (context) => addPhoto(context, context.pick(["front", "damage", "other", "paperForm"])),
	},
	retakePhoto: {
		weight: 2,
		isOffered: canEditPhoto,
		run: (context) => addPhoto(context, "rear", context.pick(listPhotos(context.mission)).id),
	},
	sign: {
		weight: 3,
		isOffered: canRecord,
		run: (context) => addSignature(context, context.pick(getRequiredSigners(context.mission.type))),
	},
	annotate: {
		weight: 3,
		isOffered: canEditPhoto,
		run(context) {
			const photo = context.pick(listPhotos(context.mission));
			return recordEdit(context, `annotations.${photo.id}`, (patch, text) =>
				context.services.media.saveAnnotations(photo, [
					{ tool: "text", color: "#FF0000", size: 40, text, x: 10, y: 10 },
				]),
			);
		},
	},
	deletePhoto: {
		weight: 3,
		isOffered: canEditPhoto,
		run({ ledger, phone, services, mission, pick }) {
			const photo = pick(listPhotos(mission));
			const write = { kind: "deletion", phone, missionId: mission.id, id: photo.id };
			return ledger.recordWrite(write, () => services.media.remove(photo));
		},
	},
};
