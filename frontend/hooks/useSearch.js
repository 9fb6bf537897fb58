import { useUserServices } from "../context/SessionContext.js";
import { toSearchKey } from "../domain/search.js";
import { useLocalQuery } from "./useLocalQuery.js";

/** Returns the query of `{text, missions}`, which stays on the last text until the next is read. */
export function useMissionSearch(text, limit) {
	const { search } = useUserServices();
	return useLocalQuery(
		["search", text, limit],
		async () => ({ text, missions: await search.findMissions(text, limit) }),
		{ placeholderData: (previous) => previous },
	);
}

/** Returns the summary of the plate's open mission, or else of its last one, or null. */
export function usePlateMission(plate, options) {
	const { search } = useUserServices();
	return (
		useLocalQuery(["plate", toSearchKey(plate)], () => search.findByPlate(plate), options).data ??
		null
	);
}

/** Returns the destinations that were used last, newest first. */
export function useRecentGarages() {
	return useLocalQuery(["recentGarages"], useUserServices().search.listRecentGarages).data ?? [];
}
