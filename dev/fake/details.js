import { normalizeLine, normalizePlate } from "../../frontend/domain/input.js";
import { mergePatch } from "../../frontend/domain/missionPatch.js";
import { hasDestination } from "../../frontend/domain/status.js";
import { STEP_FIELDS } from "../../frontend/domain/stepFields.js";
import { createFieldProblem, parseOptionalEmail, requireLine } from "./problem.js";

const MERGED_FIELDS = ["member", "vehicle", "typeData"];

function normalizeStop({ address, lat = null, lng = null }, field) {
	if ((lat === null) !== (lng === null)) {
		throw createFieldProblem(`${field}.${lat === null ? "lat" : "lng"}`, "is required");
	}
	return { address: normalizeLine(address ?? ""), lat, lng };
}

function normalizeDestination(destination) {
	return {
		garageName: requireLine(destination?.garageName, "destination.garageName"),
		...normalizeStop(destination, "destination"),
		email: parseOptionalEmail(destination.email, "destination.email"),
	};
}

/** Returns the normal form of the mission's typed details, or throws for the first invalid one. */
export function normalizeDetails({ type, reference, member, vehicle, pickup, destination, notes }) {
	if (pickup.lat == null) {
		requireLine(pickup.address, "pickup.address");
	}
	return {
		reference: requireLine(reference, "reference"),
		member: {
			name: requireLine(member.name, "member.name"),
			phone: normalizeLine(member.phone ?? ""),
			email: parseOptionalEmail(member.email, "member.email"),
		},
		vehicle: {
			plate: normalizePlate(requireLine(vehicle.plate, "vehicle.plate")),
			make: normalizeLine(vehicle.make ?? ""),
			model: normalizeLine(vehicle.model ?? ""),
			vin: normalizePlate(vehicle.vin ?? "") || null,
		},
		pickup: normalizeStop(pickup, "pickup"),
		destination: hasDestination(type) ? normalizeDestination(destination) : null,
		notes: notes ?? "",
	};
}

/** Returns `{path, fieldPatch}` for each field that has a version of its own. */
function splitPatch(patch) {
	return Object.entries(patch).flatMap(([name, value]) =>
		MERGED_FIELDS.includes(name)
			? Object.keys(value).map((key) => ({
					path: `${name}.${key}`,
					fieldPatch: { [name]: { [key]: value[key] } },
				}))
			: { path: name, fieldPatch: { [name]: value } },
	);
}

/** Writes each field whose stored version is below `version`, and returns the others' paths. */
export function applyPatch(mission, patch, version) {
	for (const name of Object.keys(patch.typeData ?? {})) {
		if (!STEP_FIELDS[mission.type].some((field) => field.name === name)) {
			throw createFieldProblem(`typeData.${name}`, `is not a field of a ${mission.type} mission`);
		}
	}
	const { fieldVersions } = mission.internal;
	const fields = splitPatch(patch);
	const newerFields = fields.filter(({ path }) => version > (fieldVersions[path] ?? 1));
	const patched = newerFields.map(({ fieldPatch }) => fieldPatch).reduce(mergePatch, mission);

	Object.assign(mission, patched, normalizeDetails(patched));
	mission.version = Math.max(mission.version + 1, version);
	newerFields.forEach(({ path }) => (fieldVersions[path] = version));
	return fields.filter((field) => !newerFields.includes(field)).map(({ path }) => path);
}
