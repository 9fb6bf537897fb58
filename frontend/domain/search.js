import { normalizeLine } from "./input.js";

// Unicode gives these letters no decomposition into a base letter and an accent.
const LETTER_REPLACEMENTS = {
	æ: "ae",
	ð: "d",
	đ: "d",
	ħ: "h",
	ı: "i",
	ł: "l",
	ø: "o",
	œ: "oe",
	ß: "ss",
	þ: "th",
	ς: "σ",
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[\s\u00ad\u2010-\u2015\u2212'‘’ʼ`.,·/-]/g;

/**
 * Returns `text` without case, accents, spacing, hyphens or punctuation between words. The results
 * are stored, so a change here needs a migration that computes them again.
 */
export function toSearchKey(text) {
	return normalizeLine(text)
		.normalize("NFKD")
		.toLowerCase()
		.replace(COMBINING_MARKS, "")
		.replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
		.replace(SEPARATORS, "");
}

/** Returns the distinct search keys of the words of `query`. */
export function toSearchTerms(query) {
	return [...new Set(query.split(/\s+/).map(toSearchKey).filter(Boolean))];
}

/** Two branches of a chain have the same name, so the address is part of a garage's identity. */
export function getGarageKey({ garageName, address }) {
	return `${toSearchKey(garageName)}\n${toSearchKey(address)}`;
}

/** No key contains a line break, so a match never spans two fields of `searchText`. */
export function getSearchColumns({ reference, member, vehicle, pickup, destination, typeData }) {
	const fields = [
		reference,
		vehicle.plate,
		member.name,
		pickup.address,
		destination?.garageName,
		destination?.address,
		typeData.deliveryAddress,
	];
	return {
		searchText: fields.filter(Boolean).map(toSearchKey).join("\n"),
		plateKey: toSearchKey(vehicle.plate),
		garageKey: destination ? getGarageKey(destination) : null,
	};
}

/** Drops each garage that has no address while another of the same name has one. */
export function removeIncompleteDuplicates(garages) {
	const namesWithAddress = new Set(
		garages.filter(({ address }) => address).map(({ garageName }) => toSearchKey(garageName)),
	);
	return garages.filter(
		({ garageName, address }) => address || !namesWithAddress.has(toSearchKey(garageName)),
	);
}

/** Returns the garages that match the name in the form's `destination`, until one is filled in. */
export function suggestGarages(garages, destination) {
	const typedKey = toSearchKey(destination.garageName);
	const hasDetails = ({ address, email }) => Boolean(address || email);
	const isFilledIn = (garage) =>
		garage.garageName === destination.garageName &&
		(hasDetails(destination) || !hasDetails(garage));
	return garages.some(isFilledIn)
		? []
		: garages.filter(({ garageName }) => toSearchKey(garageName).includes(typedKey));
}

/**
 * Returns `[fieldName, value]` for each form field that the mission of a known plate would change.
 * A typed value outlives a blank one, unless it was typed for a member of another name.
 */
export function listKnownPlateChanges(mission, values) {
	const isSameMember = toSearchKey(mission.member.name).includes(toSearchKey(values.member.name));
	const fieldNames = { member: ["name", "phone", "email"], vehicle: ["make", "model"] };
	return Object.entries(fieldNames).flatMap(([group, names]) =>
		names
			.filter((name) => mission[group][name] !== values[group][name])
			.filter((name) => mission[group][name] || !isSameMember)
			.map((name) => [`${group}.${name}`, mission[group][name]]),
	);
}
