import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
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

/**
 * A local query that rests while another screen covers its own, so that a tap up there does not
 * wait for it. It reads again when its screen returns.
 */
export function useFocusedLocalQuery(key, read, options) {
	const navigation = useNavigation();
	const query = useLocalQuery(key, read, { ...options, enabled: () => navigation.isFocused() });
	const { refetch } = query;
	useFocusEffect(
		useCallback(() => {
			refetch({ cancelRefetch: false });
		}, [refetch]),
	);
	return query;
}
