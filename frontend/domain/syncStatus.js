import { formatCount, joinDetails } from "../utils/text.js";
import { formatTimeAgo } from "../utils/time.js";

/**
 * Returns `{label, icon, tone}` for the result of `useSyncStatus`. A routine poll does not change
 * the label, so the banner stays still unless there is news.
 */
export function describeSyncStatus(status, nowMs) {
	const { isOnline, errorCode, syncedAt, pendingCount, attentionCount } = status;
	const pending = pendingCount > 0 && `${pendingCount} pending`;
	const offline = !isOnline && "Offline";
	if (attentionCount > 0) {
		const attention = formatCount(attentionCount, "needs attention", "need attention");
		return {
			label: joinDetails(offline, attention, pending),
			icon: "alert-circle",
			tone: "danger",
		};
	}
	if (offline) {
		return { label: joinDetails(offline, pending), icon: "cloud-offline-outline", tone: "warning" };
	}
	if (errorCode) {
		return { label: joinDetails("Can’t sync", pending), icon: "warning-outline", tone: "warning" };
	}
	if (pending) {
		return { label: pending, icon: "cloud-upload-outline", tone: "info" };
	}
	if (syncedAt === null) {
		return { label: "Fetching your missions", icon: "cloud-download-outline", tone: "info" };
	}
	return {
		label: `Synced ${formatTimeAgo(syncedAt, nowMs)}`,
		icon: "cloud-done-outline",
		tone: "success",
	};
}
