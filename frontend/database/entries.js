import { parseNullableJson } from "./json.js";

/** Returns the JSON value stored under `key`, or null. */
export async function getEntry(connection, key) {
	const [row] = await connection.all("SELECT value FROM entries WHERE key = ?", [key]);
	return parseNullableJson(row?.value);
}

export function setEntry(connection, key, value) {
	return connection.run("INSERT OR REPLACE INTO entries (key, value) VALUES (?, ?)", [
		key,
		JSON.stringify(value),
	]);
}

export async function hasEntryWithPrefix(connection, prefix) {
	const rows = await connection.all("SELECT 1 FROM entries WHERE key LIKE ? || '%' LIMIT 1", [
		prefix,
	]);
	return rows.length > 0;
}

export function deleteEntry(connection, key) {
	return connection.run("DELETE FROM entries WHERE key = ?", [key]);
}

/** Deletes the entries whose key ends in `:<missionId>`. */
export function deleteMissionEntries(connection, missionId) {
	return connection.run("DELETE FROM entries WHERE key LIKE '%:' || ?", [missionId]);
}
