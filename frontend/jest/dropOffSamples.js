import { getServerInstant } from "./dispatchSamples.js";

export const DROP_OFF_DETAILS = {
	vehicleLocation: "Bay 3",
	keyLocation: "Key drop box",
	email: "service@example.com",
};

/** Returns the ID of a delivered redelivery that lacks only the garage's signature. */
export async function createDeliveredMission(phone) {
	const { steps, missions } = phone.services;
	const missionId = await phone.createMission({
		type: "redelivery",
		destination: { garageName: "Calder Motors", address: "", lat: null, lng: null, email: "" },
	});
	await steps.arrive(missionId);
	await steps.startWork(missionId);
	await steps.loadVehicle(missionId);
	await steps.deliverVehicle(missionId);
	const typeData = { deliveryAddress: "2 Park Row", recipientName: "Pat", deliveryOdometer: 48230 };
	await missions.update(missionId, { typeData });
	for (const side of ["front", "rear", "left", "right"]) {
		await phone.addPhoto(missionId, side);
	}
	await phone.addSignature(missionId, "technician");
	await phone.addSignature(missionId, "member");
	await phone.settle();
	return missionId;
}

export async function recordDropOff(phone, missionId) {
	await phone.addPhoto(missionId, "dropOff");
	await phone.services.links.recordDropOff(missionId, DROP_OFF_DETAILS);
	await phone.settle();
}

/** Merges `changes` into the server's drop-off and lets the phone pull it. */
export async function updateDropOff(phone, missionId, changes, newMedia = []) {
	const { dropOff, media } = phone.server.missions.get(missionId);
	phone.server.updateMission(missionId, {
		dropOff: { ...dropOff, ...changes },
		media: [...media, ...newMedia],
	});
	await phone.settle();
}

export function signThroughLink(phone, missionId) {
	const signedAt = getServerInstant(600);
	const signature = {
		...phone.server.missions.get(missionId).media.find(({ kind }) => kind === "signature"),
		id: "signature-garage",
		signer: "garage",
		signerName: "Pat Calder",
		createdAt: signedAt,
		createdBy: null,
	};
	return updateDropOff(phone, missionId, { signedAt }, [signature]);
}
