import { useEffect, useSyncExternalStore } from "react";
import { useObservable } from "../context/ServicesContext.js";
import { useUserServices } from "../context/SessionContext.js";
import { useToast } from "../context/ToastContext.js";
import { describeError } from "../domain/errors.js";
import { formatCount } from "../utils/text.js";
import { useLocalQuery } from "./useLocalQuery.js";

/**
 * Returns `{isOnline, isSyncing, errorCode, syncedAt, pendingCount, attentionCount}`. `syncedAt` is
 * on the phone's clock, and null before the first pull.
 */
export function useSyncStatus() {
	const { sync, queue } = useUserServices();
	const status = useObservable(sync.status);
	const counts = useLocalQuery(["queueCounts"], queue.count).data;
	return { pendingCount: 0, attentionCount: 0, ...status, ...counts };
}

export function useIsOnline() {
	const { status } = useUserServices().sync;
	return useSyncExternalStore(status.subscribe, () => status.get().isOnline);
}

/** Returns the query of the queue's items, as `queue.list` describes them. */
export function useQueueItems() {
	return useLocalQuery(["queueItems"], useUserServices().queue.list);
}

/** Returns how many of the mission's items are under "Needs attention". */
export function useRejectionCount(missionId) {
	const { queue } = useUserServices();
	return (
		useLocalQuery(["rejectionCount", missionId], () => queue.countRejections(missionId)).data ?? 0
	);
}

/** Tells the user, once, that the server refused a change. */
export function useRejectionToasts() {
	const { sync } = useUserServices();
	const { showToast } = useToast();
	useEffect(
		() =>
			sync.subscribeToRejections((rejections) => {
				const summary = formatCount(rejections.length, "change needs", "changes need");
				showToast(`${summary} attention. ${describeError(rejections[0])}`, "warning");
			}),
		[sync, showToast],
	);
}
