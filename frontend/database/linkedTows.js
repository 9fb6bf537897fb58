async function selectLinkedMission(connection, clause, id) {
	const [row] = await connection.all(`SELECT summary, is_removed FROM missions ${clause}`, [id]);
	return row ? { ...JSON.parse(row.summary), isRemoved: row.is_removed === 1 } : null;
}

/** Returns the summary of a repair's tow with `isRemoved`, or null. A cancelled one comes last. */
export function getLinkedTow(connection, repairId) {
	return selectLinkedMission(
		connection,
		"WHERE repair_mission_id = ? ORDER BY status = 'cancelled', created_at DESC LIMIT 1",
		repairId,
	);
}

/** Returns the summary of a tow's repair with `isRemoved`, or null. */
export function getLinkedRepair(connection, repairId) {
	return selectLinkedMission(connection, "WHERE id = ?", repairId);
}
