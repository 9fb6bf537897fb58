import { parseNullableJson, stringifyNullable } from "./json.js";

const COLUMNS = `id, mission_id, entity, kind, category, state, path, send_id, recipients,
	page_count, created_at, attempts, error`;

const IS_DUE = "coalesce(next_attempt_at, 0) <= ?";

// A media file waits for its record, and for the outcome of a deletion. A PDF waits for the
// outcome of its transition: the server keeps it as late evidence when that was rejected.
const WAITS_FOR_OPERATION = `EXISTS (
	SELECT 1 FROM sync_ops WHERE sync_ops.mission_id = uploads.mission_id AND (
		(entity_id = uploads.id AND (op = 'create' OR (op = 'delete' AND rejection IS NULL)))
		OR (sync_ops.entity = 'mission' AND op = 'create')
		OR (op = 'transition' AND rejection IS NULL AND payload ->> '$.document.id' = uploads.id)
	)
)`;

async function selectUploads(connection, clause, parameters) {
	const rows = await connection.all(`SELECT ${COLUMNS} FROM uploads ${clause}`, parameters);
	return rows.map((row) => ({
		id: row.id,
		missionId: row.mission_id,
		entity: row.entity,
		kind: row.kind,
		category: row.category,
		state: row.state,
		path: row.path,
		sendId: row.send_id,
		recipients: JSON.parse(row.recipients),
		pageCount: row.page_count,
		createdAt: row.created_at,
		attempts: row.attempts,
		error: parseNullableJson(row.error),
	}));
}

async function selectUpload(connection, clause, parameters) {
	const [upload] = await selectUploads(connection, `${clause} LIMIT 1`, parameters);
	return upload ?? null;
}

export function getUpload(connection, id) {
	return selectUpload(connection, "WHERE id = ?", [id]);
}

export function listUnsentUploads(connection) {
	return selectUploads(connection, "WHERE state != 'uploaded' ORDER BY rowid", []);
}

export function listMissionUploads(connection, missionIds) {
	return selectUploads(connection, "WHERE mission_id IN (SELECT value FROM json_each(?))", [
		JSON.stringify(missionIds),
	]);
}

/** PDFs go first, since someone is waiting for each. */
export function getNextSendableUpload(connection, nowMs) {
	return selectUpload(
		connection,
		`WHERE state = 'pending' AND path IS NOT NULL AND ${IS_DUE} AND NOT ${WAITS_FOR_OPERATION}
		ORDER BY attempts, entity = 'media', rowid`,
		[nowMs],
	);
}

export function getNextUnbuiltDocument(connection, nowMs) {
	return selectUpload(
		connection,
		`WHERE state IN ('unconfirmed', 'pending') AND path IS NULL AND ${IS_DUE} ORDER BY rowid`,
		[nowMs],
	);
}

export async function getDocumentSnapshot(connection, id) {
	const [row] = await connection.all("SELECT snapshot FROM uploads WHERE id = ?", [id]);
	return parseNullableJson(row?.snapshot);
}

/** Inserts an upload, or replaces the earlier send of the same document. */
export function saveUpload(connection, upload) {
	return connection.run(
		`INSERT OR REPLACE INTO uploads (id, mission_id, entity, kind, category, state, path, send_id,
			recipients, page_count, created_at, snapshot)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
		[
			upload.id,
			upload.missionId,
			upload.entity,
			upload.kind,
			upload.category ?? null,
			upload.state,
			upload.path ?? null,
			upload.sendId,
			JSON.stringify(upload.recipients ?? []),
			upload.pageCount ?? null,
			upload.createdAt,
			stringifyNullable(upload.snapshot),
		],
	);
}

/**
 * Queues the uploaded files among `ids` again, if their mission awaits a cursor reset's record. A
 * restored server has lost the files that arrived after its backup.
 */
export async function requeueLostUploads(connection, ids) {
	if (ids.length > 0) {
		await connection.run(
			`UPDATE uploads SET state = 'pending'
			WHERE id IN (SELECT value FROM json_each(?)) AND state = 'uploaded'
				AND (SELECT change_sequence FROM missions WHERE id = mission_id) IS NULL`,
			[JSON.stringify(ids)],
		);
	}
}

export function deleteUpload(connection, id) {
	return connection.run("DELETE FROM uploads WHERE id = ?", [id]);
}

// Matching on send_id keeps a slow build or upload from changing the Resend that replaced it.
function updateUpload(connection, upload, assignments, parameters) {
	return connection.run(`UPDATE uploads SET ${assignments} WHERE id = ? AND send_id = ?`, [
		...parameters,
		upload.id,
		upload.sendId,
	]);
}

const CLEAR_FAILURE = "attempts = 0, next_attempt_at = NULL, error = NULL";

export function markDocumentBuilt(connection, upload, { path, pageCount }) {
	const assignments = `path = ?, page_count = ?, snapshot = NULL, ${CLEAR_FAILURE}`;
	return updateUpload(connection, upload, assignments, [path, pageCount]);
}

export function confirmUpload(connection, upload, recipients) {
	return updateUpload(connection, upload, "state = 'pending', recipients = ?", [
		JSON.stringify(recipients),
	]);
}

export function setUploadState(connection, upload, state) {
	return updateUpload(connection, upload, `state = ?, ${CLEAR_FAILURE}`, [state]);
}

export function postponeUpload(connection, upload, { nextAttemptAt, code }) {
	const assignments = "attempts = attempts + 1, next_attempt_at = ?, error = ?";
	return updateUpload(connection, upload, assignments, [nextAttemptAt, JSON.stringify({ code })]);
}

export function rejectUpload(connection, upload, rejection) {
	const assignments = "state = 'rejected', next_attempt_at = NULL, error = ?";
	return updateUpload(connection, upload, assignments, [JSON.stringify(rejection)]);
}
