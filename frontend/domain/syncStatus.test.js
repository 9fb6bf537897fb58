import { MINUTE_MS } from "../utils/time.js";
import { describeSyncStatus } from "./syncStatus.js";

const NOW_MS = Date.parse("2027-01-10T12:00:00Z");
const SYNCED_STATUS = {
	isOnline: true,
	errorCode: null,
	syncedAt: NOW_MS,
	pendingCount: 0,
	attentionCount: 0,
};

test.each([
	["Synced just now", {}],
	["Synced 5 min ago", { syncedAt: NOW_MS - 5 * MINUTE_MS }],
	["Fetching your missions", { syncedAt: null }],
	["3 pending", { pendingCount: 3 }],
	["Offline", { isOnline: false, errorCode: "network_unreachable" }],
	["Offline · 6 pending", { isOnline: false, pendingCount: 6 }],
	["Can’t sync · 1 pending", { errorCode: "internal_error", pendingCount: 1 }],
	["1 needs attention", { attentionCount: 1 }],
	[
		"Offline · 2 need attention · 1 pending",
		{ isOnline: false, attentionCount: 2, pendingCount: 1 },
	],
])("reads %s", (expected, changes) => {
	expect(describeSyncStatus({ ...SYNCED_STATUS, ...changes }, NOW_MS).label).toBe(expected);
});
