import { buildListFilter, selectSummaries } from "./missions.js";

// The index holds this order and search_text, so a search reads only the rows that it returns.
const SEARCH_ORDER = "ORDER BY closed_at IS NOT NULL, created_at DESC LIMIT ?";

/** Returns the summaries that contain every search key of `terms`: open ones first, then newest. */
export function searchMissions(connection, { terms, limit, closedAfterMs }) {
	const { clause, parameters } = buildListFilter({ closedAfterMs });
	const matches = terms.map(() => "AND instr(search_text, ?) > 0").join(" ");
	return selectSummaries(
		connection,
		`INDEXED BY missions_by_search WHERE ${clause} ${matches} ${SEARCH_ORDER}`,
		[...parameters, ...terms, limit],
	);
}

/** Returns the first summary, in the order of `searchMissions`, whose plate has the key, or null. */
export async function findMissionByPlate(connection, { plateKey, closedAfterMs }) {
	const { clause, parameters } = buildListFilter({ closedAfterMs });
	const [summary] = await selectSummaries(
		connection,
		`INDEXED BY missions_by_plate WHERE plate_key = ? AND ${clause} ${SEARCH_ORDER}`,
		[plateKey, ...parameters, 1],
	);
	return summary ?? null;
}
