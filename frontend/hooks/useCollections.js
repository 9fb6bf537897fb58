import { useUserServices } from "../context/SessionContext.js";
import { MINUTE_MS } from "../utils/time.js";
import { useLocalQuery } from "./useLocalQuery.js";
import { useOnlineQuery } from "./useOnlineQuery.js";

function usePolledQuery(queryKey, queryFn) {
	return useOnlineQuery(queryKey, queryFn, { refetchInterval: MINUTE_MS });
}

/**
 * Returns `{data, error, refetch, refreshError}`. `data` is the user's collected payments in
 * `period`, read from the phone; `refreshError` says why they were not checked with the server.
 */
export function useOwnCollections(period) {
	const { collections } = useUserServices();
	const refresh = usePolledQuery(["ownPayments", period], () => collections.refreshOwn(period));
	const { data, error, refetch } = useLocalQuery(["collections", period], () =>
		collections.listOwn(period),
	);
	return { data, error, refetch, refreshError: refresh.error };
}

/** Returns `{data, updatedAtMs, error, refetch}`; `data` is the server's totals per user. */
export function useCompanyCollections(period) {
	const { collections } = useUserServices();
	return usePolledQuery(["collectionTotals", period], () => collections.listCompanyTotals(period));
}
