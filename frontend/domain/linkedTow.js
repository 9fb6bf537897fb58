import { LIMITS } from "./limits.js";
import { canRecordWork } from "./status.js";

/** Whether the user is working on the repair or has finished it, and so may have it towed. */
export function canCreateTow(mission, userId) {
	const hasFinished = mission.status === "finished" && mission.assigneeId === userId;
	return (
		mission.type === "repair" &&
		!mission.isRemoved &&
		(hasFinished || canRecordWork(mission, userId))
	);
}

/** A cancelled tow leaves the vehicle where it is, so another may follow. */
export function isReplaceableTow(tow) {
	return tow.status === "cancelled";
}

/** Returns the MissionInput of the tow that takes the vehicle of `repair` to `destination`. */
export function toTowInput(repair, destination) {
	const { diagnosis } = repair.typeData;
	const notes = diagnosis ? `Not fixed on site. Diagnosis: ${diagnosis}` : "";
	return {
		source: "road",
		type: "tow",
		repairMissionId: repair.id,
		member: repair.member,
		vehicle: repair.vehicle,
		pickup: repair.pickup,
		destination,
		notes: notes.length > LIMITS.paragraphLength ? diagnosis : notes,
	};
}
