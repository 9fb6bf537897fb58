import { useQuery } from "@tanstack/react-query";
import { LOCAL_QUERY_KEY } from "../context/SessionContext.js";

/**
 * Reads the phone's database, again after each commit. An unused result is dropped at once, so a
 * form never starts from outdated values.
 */
export function useLocalQuery(key, read, options) {
	return useQuery({
		queryKey: [LOCAL_QUERY_KEY, ...key],
		queryFn: read,
		staleTime: Infinity,
		gcTime: 0,
		...options,
	});
}
