import { formatVehicle } from "./labels.js";

const WORK_NOUNS = { repair: "on-site repair", tow: "towing", redelivery: "redelivery" };

/** Returns the sentence that `signer` agrees to by signing. */
export function getSignatureStatement({ type, vehicle }, signer) {
	const unbrokenPlate = vehicle.plate.replaceAll(" ", "\u00a0");
	const vehicleName = `the ${formatVehicle(vehicle) || "vehicle"} ${unbrokenPlate}`;
	const work = `the ${WORK_NOUNS[type]} of ${vehicleName}`;
	return {
		technician: `I carried out ${work}, and the details and photos I recorded are accurate.`,
		member: `I agree to ${work}. The photos show its condition.`,
		garage: `I have received ${vehicleName} in the condition that the photos show.`,
	}[signer];
}

/** Returns the name of the person or business whose signature is expected. */
export function getExpectedSignerName(mission, signer) {
	return {
		technician: mission.assigneeName,
		member: mission.member.name,
		garage: mission.destination?.garageName,
	}[signer];
}
