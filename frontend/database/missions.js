import { getSearchColumns } from "../domain/search.js";
import { deleteMissionEntries } from "./entries.js";
import { parseNullableJson } from "./json.js";

/** Returns the mission as the screens show it, or null. It can have `isRemoved` set. */
export async function getMission(connection, id) {
	const [row] = await connection.all("SELECT record, is_removed FROM missions WHERE id = ?", [id]);
	return row ? { ...JSON.parse(row.record), isRemoved: row.is_removed === 1 } : null;
}

export function buildListFilter({ closedAfterMs, assigneeId }) {
	return {
		clause: `is_removed = 0 AND (closed_at IS NULL OR closed_at >= ?)
			${assigneeId ? "AND assignee_id = ?" : ""}`,
		parameters: assigneeId ? [closedAfterMs, assigneeId] : [closedAfterMs],
	};
}

export async function selectSummaries(connection, clause, parameters) {
	const rows = await connection.all(`SELECT summary FROM missions ${clause}`, parameters);
	return rows.map((row) => JSON.parse(row.summary));
}

export function listMissionSummaries(connection, { tab, limit, ...filter }) {
	const { clause, parameters } = buildListFilter(filter);
	return selectSummaries(
		connection,
		`WHERE tab = ? AND ${clause} ORDER BY sort_rank, sort_time LIMIT ?`,
		[tab, ...parameters, limit],
	);
}

export async function countMissionsByTab(connection, filter) {
	const { clause, parameters } = buildListFilter(filter);
	const rows = await connection.all(
		`SELECT tab, count(*) AS missionCount FROM missions WHERE ${clause} GROUP BY tab`,
		parameters,
	);
	const counts = Object.fromEntries(rows.map((row) => [row.tab, row.missionCount]));
	return { todo: 0, inProgress: 0, done: 0, ...counts };
}

export function listUnseenCancellations(connection) {
	return selectSummaries(connection, "WHERE has_unseen_cancellation = 1", []);
}

export function acknowledgeCancellation(connection, id) {
	return connection.run("UPDATE missions SET has_unseen_cancellation = 0 WHERE id = ?", [id]);
}

export async function getMissionReferences(connection, ids) {
	const rows = await connection.all(
		`SELECT id, summary ->> '$.reference' AS reference, summary ->> '$.vehicle.plate' AS plate
		FROM missions WHERE id IN (SELECT value FROM json_each(?))`,
		[JSON.stringify(ids)],
	);
	return new Map(rows.map(({ id, reference, plate }) => [id, { reference, plate }]));
}

/** Returns the stored server records and their sync state, by mission ID. */
export async function getStoredMissions(connection, ids) {
	const rows = await connection.all(
		`SELECT id, change_sequence, status, assignee_id, is_removed, server_record
		FROM missions WHERE id IN (SELECT value FROM json_each(?))`,
		[JSON.stringify(ids)],
	);
	return new Map(
		rows.map((row) => [
			row.id,
			{
				changeSequence: row.change_sequence,
				status: row.status,
				assigneeId: row.assignee_id,
				isRemoved: row.is_removed === 1,
				serverRecord: parseNullableJson(row.server_record),
			},
		]),
	);
}

export function upsertMission(connection, row) {
	const { mission, summary, position, serverRecord, changeSequence, isRemoved } = row;
	const { searchText, plateKey, garageKey } = getSearchColumns(mission);
	return connection.run(
		`INSERT INTO missions (id, change_sequence, status, assignee_id, tab, sort_rank, sort_time,
			closed_at, is_removed, has_unseen_cancellation, summary, record, server_record,
			created_at, search_text, plate_key, garage_key, repair_mission_id)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
		ON CONFLICT (id) DO UPDATE SET change_sequence = excluded.change_sequence,
			status = excluded.status, assignee_id = excluded.assignee_id, tab = excluded.tab,
			sort_rank = excluded.sort_rank, sort_time = excluded.sort_time,
			closed_at = excluded.closed_at, is_removed = excluded.is_removed,
			has_unseen_cancellation = max(has_unseen_cancellation, excluded.has_unseen_cancellation),
			summary = excluded.summary, record = excluded.record, server_record = excluded.server_record,
			search_text = excluded.search_text, plate_key = excluded.plate_key,
			garage_key = excluded.garage_key, repair_mission_id = excluded.repair_mission_id`,
		[
			mission.id,
			changeSequence,
			mission.status,
			mission.assigneeId,
			position.tab,
			position.sortRank,
			position.sortTime,
			mission.closedAt && Date.parse(mission.closedAt),
			Number(isRemoved),
			Number(row.isNewCancellation),
			JSON.stringify(summary),
			JSON.stringify(mission),
			serverRecord && JSON.stringify(serverRecord),
			Date.parse(mission.createdAt),
			searchText,
			plateKey,
			garageKey,
			mission.repairMissionId ?? null,
		],
	);
}

export function markMissionsRemoved(connection, ids) {
	return connection.run(
		"UPDATE missions SET is_removed = 1 WHERE id IN (SELECT value FROM json_each(?))",
		[JSON.stringify(ids)],
	);
}

/** After this, any pulled record overwrites the stored one, whatever its age. */
export function startCursorReset(connection) {
	return connection.run("UPDATE missions SET change_sequence = NULL", []);
}

export async function listMissionIdsAbsentFromReset(connection) {
	const rows = await connection.all(
		`SELECT id FROM missions INDEXED BY missions_awaiting_pull
		WHERE change_sequence IS NULL AND is_removed = 0 AND server_record IS NOT NULL`,
		[],
	);
	return rows.map((row) => row.id);
}

/**
 * Returns the removed and old missions that have no unsent work. A tow stays as long as its repair,
 * which would otherwise offer a second one.
 */
export async function listExpiredMissionIds(connection, closedBeforeMs) {
	const rows = await connection.all(
		`SELECT id FROM missions WHERE is_removed = 1
		UNION SELECT id FROM missions INDEXED BY missions_by_closing WHERE closed_at < ?
		EXCEPT SELECT mission_id FROM sync_ops
		EXCEPT SELECT mission_id FROM uploads WHERE state != 'uploaded'
		EXCEPT SELECT tow.id FROM missions AS tow INDEXED BY missions_by_repair
			CROSS JOIN missions AS repair ON repair.id = tow.repair_mission_id
			WHERE tow.repair_mission_id IS NOT NULL`,
		[closedBeforeMs],
	);
	return rows.map((row) => row.id);
}

export async function deleteMission(connection, id) {
	await connection.run("DELETE FROM missions WHERE id = ?", [id]);
	await connection.run("DELETE FROM sync_ops WHERE mission_id = ?", [id]);
	await connection.run("DELETE FROM uploads WHERE mission_id = ?", [id]);
	await deleteMissionEntries(connection, id);
}
