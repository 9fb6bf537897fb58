import { MINUTE_MS, SECOND_MS } from "../utils/time.js";

// iOS delivers a position about every second.
const MIN_REPORT_INTERVAL_MS = 15 * SECOND_MS;
const FALLBACK_POLL_INTERVAL_MS = MINUTE_MS;

/** Sends the latest tracked position over the socket. `start` and `stop` are idempotent. */
export function createPositionReporter({ adapters: { clock, location }, socket, sync }) {
	let unsubscribers = [];
	let unsentPosition = null;
	let lastReportMs = -Infinity;
	let lastPollMs = clock.now();

	// The absolute value keeps a clock that was set back from suspending the reports.
	function hasElapsed(sinceMs, intervalMs) {
		return Math.abs(clock.now() - sinceMs) >= intervalMs;
	}

	function sendPosition() {
		if (!unsentPosition) {
			return;
		}
		const serverTimeMs = Date.parse(unsentPosition.at) + sync.status.get().clockOffsetMs;
		if (socket.send("location", { ...unsentPosition, at: new Date(serverTimeMs).toISOString() })) {
			unsentPosition = null;
			lastReportMs = clock.now();
		}
	}

	function handlePosition(position) {
		unsentPosition = position;
		if (!hasElapsed(lastReportMs, MIN_REPORT_INTERVAL_MS)) {
			return;
		}
		sendPosition();
		// Android suspends timers in the background, so with the socket down the poll can be late.
		if (unsentPosition && hasElapsed(lastPollMs, FALLBACK_POLL_INTERVAL_MS)) {
			lastPollMs = clock.now();
			sync.requestCycle();
		}
	}

	return {
		start() {
			if (unsubscribers.length === 0) {
				// A socket pulls when it opens, which sends the position that it missed.
				unsubscribers = [location.subscribe(handlePosition), sync.subscribeToPulls(sendPosition)];
			}
		},
		stop() {
			unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
			unsentPosition = null;
		},
	};
}
