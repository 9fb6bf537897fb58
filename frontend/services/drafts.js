import { deleteEntry, getEntry, setEntry } from "../database/entries.js";

/** Deletes a draft inside the transaction that stores its result. */
export function deleteDraft(connection, key) {
	return deleteEntry(connection, `draft:${key}`);
}

/** Form values that survive a restart. A key that ends in `:<missionId>` goes with its mission. */
export function createDraftService({ database }) {
	return {
		get: (key) => database.read((connection) => getEntry(connection, `draft:${key}`)),
		save: (key, value) =>
			database.write((connection) => setEntry(connection, `draft:${key}`, value)),
		remove: (key) => database.write((connection) => deleteDraft(connection, key)),
	};
}
