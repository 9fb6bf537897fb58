import { useQuery } from "@tanstack/react-query";
import { useIsOnline } from "./useSyncStatus.js";

/**
 * Returns `{data, updatedAtMs, error, refetch}` for a read from the server. Offline it keeps its
 * last data and reports the missing connection, and it loads again when that returns.
 */
export function useOnlineQuery(queryKey, queryFn, options) {
	const isOnline = useIsOnline();
	const query = useQuery({ queryKey, queryFn, enabled: isOnline, ...options });
	const error = isOnline ? query.error : { code: "network_unreachable" };
	return { data: query.data, updatedAtMs: query.dataUpdatedAt, error, refetch: query.refetch };
}
