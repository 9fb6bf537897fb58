import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { SIGNATURE_SIZE } from "../../frontend/domain/drawing/signature.js";
import { pushOperation, pushPayment } from "./operations.js";

const PHOTO_SIZE = { width: 1600, height: 1200 };
const SIGNATURE_STROKE = {
	tool: "pen",
	color: "#1B1916",
	size: 9,
	path: "M156 545 C228 376 300 220 330 246 C360 285 324 519 360 545 M216 454 L420 408 C468 376 456 519 492 499 C528 480 528 395 564 415 C588 441 576 519 624 486 C708 415 768 233 732 252 C684 298 696 545 732 525 C768 480 804 389 828 428 C840 532 912 480 1044 395",
};

export async function readSampleFile(name) {
	return new File([await readFile(new URL(`files/${name}`, import.meta.url))], name);
}

/** Creates a media record, uploads its file and returns the media ID. */
async function addMedia(user, mission, record, fileName) {
	const mediaId = randomUUID();
	await pushOperation(user, {
		entity: "media",
		entityId: mediaId,
		op: "create",
		payload: {
			missionId: mission.id,
			annotations: [],
			signer: null,
			signerName: null,
			createdAt: new Date().toISOString(),
			...record,
		},
	});
	await user.api.upload("/media", { mediaId }, await readSampleFile(fileName));
	return mediaId;
}

/** `category` is a vehicle side, "damage" or "other". */
export function addPhoto(user, mission, { category, annotations = [] }) {
	const fileName = `${category === "other" ? "damage" : category}.jpg`;
	return addMedia(user, mission, { kind: "photo", category, annotations, ...PHOTO_SIZE }, fileName);
}

export function addSignature(user, mission, { signer, category = "mission" }) {
	const signerName = {
		technician: user.displayName,
		member: mission.member.name,
		garage: "Neil Calder",
	}[signer];
	const record = { kind: "signature", category, signer, signerName, ...SIGNATURE_SIZE };
	return addMedia(user, mission, { ...record, annotations: [SIGNATURE_STROKE] }, "signature.png");
}

/** Records a signed payment, voids it if `voidReason` is set, and returns the payment ID. */
export async function addPayment(user, mission, { voidReason, ...fields }) {
	const signatureOptions = { signer: "member", category: "payment" };
	const payment = {
		id: randomUUID(),
		missionId: mission.id,
		amountMinor: 4500,
		currency: "GBP",
		method: "cash",
		reason: "Call-out fee",
		memberSignatureId: await addSignature(user, mission, signatureOptions),
		state: "validated",
		createdAt: new Date().toISOString(),
		...fields,
	};
	await pushPayment(user, payment);
	if (voidReason) {
		await pushPayment(user, { ...payment, state: "voided", voidReason });
	}
	return payment.id;
}
