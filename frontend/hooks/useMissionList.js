import { useState } from "react";
import { useUserServices } from "../context/SessionContext.js";
import { useFocusedLocalQuery, useLocalQuery } from "./useLocalQuery.js";

const PAGE_SIZE = 30;

/** Returns `{missions, loadMore, isLoading, error, refetch}`; `missions` are summaries of one tab. */
export function useMissionList({ tab, assigneeId = null }) {
	const { missions } = useUserServices();
	const listKey = `${tab}/${assigneeId}`;
	const [range, setRange] = useState({ listKey, limit: PAGE_SIZE });
	const limit = range.listKey === listKey ? range.limit : PAGE_SIZE;
	const query = useFocusedLocalQuery(
		["missions", listKey, limit],
		() => missions.list({ tab, assigneeId, limit }),
		{ placeholderData: (previous) => (limit > PAGE_SIZE ? previous : undefined) },
	);

	function loadMore() {
		if (query.data?.length === limit) {
			// Each read starts from the first row, so doubling keeps a scroll to the end linear.
			setRange({ listKey, limit: limit * 2 });
		}
	}

	return {
		missions: query.data ?? [],
		loadMore,
		isLoading: query.isPending,
		error: query.error,
		refetch: query.refetch,
	};
}

/** Returns `{todo, inProgress, done}`, or undefined while loading. */
export function useTabCounts({ assigneeId = null } = {}) {
	const { missions } = useUserServices();
	return useFocusedLocalQuery(
		["tabCounts", assigneeId],
		() => missions.countByTab({ assigneeId }),
		{
			placeholderData: (previous) => previous,
		},
	).data;
}

/** Returns the summaries of the user's missions whose cancellation they have not acknowledged. */
export function useUnseenCancellations() {
	const { missions } = useUserServices();
	return useLocalQuery(["unseenCancellations"], missions.listUnseenCancellations).data ?? [];
}
