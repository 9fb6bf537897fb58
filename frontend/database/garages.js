// A garage is read from its missions while they are stored, so a corrected name replaces the
// mistyped one. The garages table takes over when they are deleted.

const MAX_GARAGE_COUNT = 50;

/** Returns the destinations that were used last, newest first. */
export async function listRecentGarages(connection) {
	// With one max() in a query, SQLite takes the other columns from the row that has the maximum.
	const rows = await connection.all(
		`WITH latest AS (
			SELECT rowid AS mission_rowid, garage_key, max(created_at) AS used_at
			FROM missions INDEXED BY missions_by_garage WHERE garage_key IS NOT NULL
			GROUP BY garage_key ORDER BY used_at DESC LIMIT ${MAX_GARAGE_COUNT}
		)
		SELECT destination, max(used_at) AS last_used_at FROM (
			SELECT latest.garage_key, used_at, summary -> '$.destination' AS destination
			FROM latest JOIN missions ON missions.rowid = mission_rowid
			UNION ALL SELECT garage_key, used_at, destination FROM garages
		) GROUP BY garage_key ORDER BY last_used_at DESC LIMIT ${MAX_GARAGE_COUNT}`,
		[],
	);
	return rows.map((row) => JSON.parse(row.destination));
}

/** Keeps the garages of missions that are about to be deleted. */
export async function archiveGarages(connection, missionIds) {
	if (missionIds.length === 0) {
		return;
	}
	await connection.run(
		`INSERT INTO garages (garage_key, used_at, destination)
		SELECT garage_key, created_at, summary -> '$.destination' FROM missions
		WHERE id IN (SELECT value FROM json_each(?)) AND garage_key IS NOT NULL
		ON CONFLICT DO UPDATE SET used_at = excluded.used_at, destination = excluded.destination
		WHERE excluded.used_at >= used_at`,
		[JSON.stringify(missionIds)],
	);
	await connection.run(
		`DELETE FROM garages WHERE garage_key NOT IN (
			SELECT garage_key FROM garages ORDER BY used_at DESC LIMIT ${MAX_GARAGE_COUNT}
		)`,
		[],
	);
}
