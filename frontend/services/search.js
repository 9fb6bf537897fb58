import { listRecentGarages } from "../database/garages.js";
import { findMissionByPlate, searchMissions } from "../database/search.js";
import { removeIncompleteDuplicates, toSearchKey, toSearchTerms } from "../domain/search.js";
import { CLOSED_RETENTION_MS } from "../domain/status.js";

/** Lookups among the missions on the phone. None needs a connection. */
export function createSearchService({ database, sync }) {
	function readMissions(select, filter) {
		const closedAfterMs = sync.getServerTime() - CLOSED_RETENTION_MS;
		return database.read((connection) => select(connection, { ...filter, closedAfterMs }));
	}

	return {
		/**
		 * Returns up to `limit` summaries that contain the whole query. Only when there are none does
		 * it match the words separately, since the parts of a plate occur in many other missions.
		 */
		async findMissions(query, limit) {
			const terms = toSearchTerms(query);
			if (terms.length === 0) {
				return [];
			}
			const matches = await readMissions(searchMissions, { terms: [toSearchKey(query)], limit });
			return matches.length > 0 || terms.length === 1
				? matches
				: readMissions(searchMissions, { terms, limit });
		},
		/** Returns the summary of the plate's open mission, or else of its last one, or null. */
		async findByPlate(plate) {
			const plateKey = toSearchKey(plate);
			return plateKey ? readMissions(findMissionByPlate, { plateKey }) : null;
		},
		listRecentGarages: async () =>
			removeIncompleteDuplicates(await database.read(listRecentGarages)),
	};
}
