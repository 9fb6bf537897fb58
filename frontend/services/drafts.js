import { deleteEntry, getEntry, hasEntryWithPrefix, setEntry } from "../database/entries.js";

const KEY_PREFIX = "draft:";

export function hasDrafts(connection) {
	return hasEntryWithPrefix(connection, KEY_PREFIX);
}

/** Deletes a draft inside the transaction that stores its result. */
export function deleteDraft(connection, key) {
	return deleteEntry(connection, KEY_PREFIX + key);
}

/** Form values that survive a restart. A key that ends in `:<missionId>` goes with its mission. */
export function createDraftService({ database }) {
	return {
		get: (key) => database.read((connection) => getEntry(connection, KEY_PREFIX + key)),
		hasAny: () => database.read(hasDrafts),
		save: (key, value) =>
			database.write((connection) => setEntry(connection, KEY_PREFIX + key, value)),
		remove: (key) => database.write((connection) => deleteDraft(connection, key)),
	};
}
