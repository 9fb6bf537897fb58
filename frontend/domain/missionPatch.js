import { isEqual } from "../utils/isEqual.js";

const MERGED_FIELDS = ["member", "vehicle", "typeData"];

/** Applies a MissionPatch to a mission or to an earlier patch. */
export function mergePatch(target, patch) {
	const result = { ...target, ...patch };
	for (const name of MERGED_FIELDS) {
		if (patch[name]) {
			result[name] = { ...target[name], ...patch[name] };
		}
	}
	return result;
}

/** Returns the part of a patch that differs from the mission. */
export function getChangedFields(mission, patch) {
	const changes = {};
	for (const [name, value] of Object.entries(patch)) {
		if (MERGED_FIELDS.includes(name)) {
			const entries = Object.entries(value).filter(
				([key, fieldValue]) => !isEqual(mission[name][key] ?? null, fieldValue),
			);
			if (entries.length > 0) {
				changes[name] = Object.fromEntries(entries);
			}
		} else if (!isEqual(mission[name], value)) {
			changes[name] = value;
		}
	}
	return changes;
}

export function isEmptyPatch(patch) {
	return Object.keys(patch).length === 0;
}
