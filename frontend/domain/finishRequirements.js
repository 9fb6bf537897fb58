import { countMissingPhotos, getMissingSigners } from "./media.js";
import { getMissingStepFields } from "./stepFields.js";

/** Returns the IDs of what blocks Finish: photos, then signatures, then step fields by name. */
export function getMissingRequirements(mission) {
	return [
		...(countMissingPhotos(mission) > 0 ? ["vehiclePhotos"] : []),
		...getMissingSigners(mission).map((signer) => `${signer}Signature`),
		...getMissingStepFields(mission).map((field) => field.name),
	];
}
