import { parseNullableJson, stringifyNullable } from "./json.js";

const CREATION = "entity = 'mission' AND op = 'create'";
const REJECTED_CREATION = `rejection IS NOT NULL AND ${CREATION}`;
// The server refuses a link to a repair that it does not hold yet.
const CREATION_BEFORE_REPAIR = `${CREATION}
	AND payload ->> '$.repairMissionId' IN (SELECT mission_id FROM sync_ops WHERE ${CREATION})`;

async function selectOperations(connection, clause, parameters) {
	const rows = await connection.all(`SELECT * FROM sync_ops ${clause}`, parameters);
	return rows.map((row) => ({
		id: row.id,
		missionId: row.mission_id,
		entity: row.entity,
		entityId: row.entity_id,
		op: row.op,
		version: row.version,
		payload: JSON.parse(row.payload),
		createdAt: row.created_at,
		isSent: row.is_sent === 1,
		attempts: row.attempts,
		lastError: row.last_error,
		rejection: parseNullableJson(row.rejection),
	}));
}

export function listOperations(connection) {
	return selectOperations(connection, "ORDER BY sequence", []);
}

export async function getOperation(connection, id) {
	const [operation] = await selectOperations(connection, "WHERE id = ?", [id]);
	return operation ?? null;
}

export function listMissionOperations(connection, missionIds) {
	return selectOperations(
		connection,
		"WHERE mission_id IN (SELECT value FROM json_each(?)) ORDER BY sequence",
		[JSON.stringify(missionIds)],
	);
}

/** Returns the last pending operation that decides the user's availability, or null. */
export async function getLastAvailabilityOperation(connection) {
	const [operation] = await selectOperations(
		connection,
		"WHERE mission_id IS NULL AND rejection IS NULL ORDER BY sequence DESC LIMIT 1",
		[],
	);
	return operation ?? null;
}

/** Skips each mission that is backing off, or whose creation was rejected or waits for its repair. */
export function listSendableOperations(connection, nowMs, limit) {
	return selectOperations(
		connection,
		`WHERE rejection IS NULL AND coalesce(mission_id, '') NOT IN (
			SELECT coalesce(mission_id, '') FROM sync_ops
			WHERE next_attempt_at > ? OR (${REJECTED_CREATION}) OR (${CREATION_BEFORE_REPAIR})
		) ORDER BY sequence LIMIT ?`,
		[nowMs, limit],
	);
}

export function insertOperation(connection, operation) {
	const { id, missionId, entity, entityId, op, version, payload, createdAt } = operation;
	return connection.run(
		`INSERT INTO sync_ops (id, mission_id, entity, entity_id, op, version, payload, created_at)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
		[id, missionId, entity, entityId, op, version, JSON.stringify(payload), createdAt],
	);
}

export function deleteOperations(connection, ids) {
	return connection.run("DELETE FROM sync_ops WHERE id IN (SELECT value FROM json_each(?))", [
		JSON.stringify(ids),
	]);
}

export function markOperationsSent(connection, ids) {
	return connection.run(
		"UPDATE sync_ops SET is_sent = 1 WHERE id IN (SELECT value FROM json_each(?))",
		[JSON.stringify(ids)],
	);
}

export function postponeOperation(connection, id, { nextAttemptAt, code }) {
	return connection.run(
		"UPDATE sync_ops SET attempts = attempts + 1, next_attempt_at = ?, last_error = ? WHERE id = ?",
		[nextAttemptAt, code, id],
	);
}

export function rejectOperation(connection, id, rejection) {
	return connection.run("UPDATE sync_ops SET rejection = ?, next_attempt_at = NULL WHERE id = ?", [
		stringifyNullable(rejection),
		id,
	]);
}
