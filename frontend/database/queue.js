/** Counts operations and files. Every one of them is unsent work. */
export async function countQueue(connection) {
	const [counts] = await connection.all(
		`SELECT
			(SELECT count(*) FROM sync_ops WHERE rejection IS NULL)
				+ (SELECT count(*) FROM uploads WHERE state IN ('unconfirmed', 'pending')) AS pendingCount,
			(SELECT count(*) FROM sync_ops WHERE rejection IS NOT NULL)
				+ (SELECT count(*) FROM uploads WHERE state = 'rejected') AS attentionCount`,
		[],
	);
	return counts;
}

/** Counts the operations and files of one mission that need attention. */
export async function countMissionRejections(connection, missionId) {
	const [row] = await connection.all(
		`SELECT
			(SELECT count(*) FROM sync_ops WHERE mission_id = ? AND rejection IS NOT NULL)
				+ (SELECT count(*) FROM uploads WHERE mission_id = ? AND state = 'rejected') AS itemCount`,
		[missionId, missionId],
	);
	return row.itemCount;
}

export async function clearBackoff(connection) {
	await connection.exec(`
		UPDATE sync_ops SET next_attempt_at = NULL WHERE next_attempt_at IS NOT NULL;
		UPDATE uploads SET next_attempt_at = NULL WHERE state != 'uploaded';
	`);
}

/** Returns the earliest future retry time in epoch milliseconds, or null. */
export async function getNextAttemptTime(connection, nowMs) {
	const [row] = await connection.all(
		`SELECT min(next_attempt_at) AS time FROM (
			SELECT next_attempt_at FROM sync_ops
			UNION ALL SELECT next_attempt_at FROM uploads WHERE state IN ('unconfirmed', 'pending')
		) WHERE next_attempt_at > ?`,
		[nowMs],
	);
	return row.time;
}
