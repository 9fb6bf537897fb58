/** A clock whose time and timers move only in `advanceTime`. */
export function createManualClock(startMs, switches) {
	const timers = new Map();
	let elapsedMs = 0;
	let lastTimerId = 0;

	function findNextTimer(limitMs) {
		return [...timers.values()]
			.filter((timer) => timer.dueMs <= limitMs)
			.sort((first, second) => first.dueMs - second.dueMs)[0];
	}

	return {
		clock: {
			now: () => startMs + elapsedMs + switches.clockOffsetMs,
			setTimeout(callback, delayMs = 0) {
				const id = ++lastTimerId;
				timers.set(id, { id, callback, dueMs: elapsedMs + Math.max(0, delayMs) });
				return id;
			},
			clearTimeout: (id) => void timers.delete(id),
		},
		/** Fires the due timers synchronously, in order. */
		advanceTime(durationMs) {
			const limitMs = elapsedMs + durationMs;
			for (let timer = findNextTimer(limitMs); timer; timer = findNextTimer(limitMs)) {
				timers.delete(timer.id);
				elapsedMs = timer.dueMs;
				timer.callback();
			}
			elapsedMs = limitMs;
		},
		countTimers: () => timers.size,
		clearTimers: () => timers.clear(),
	};
}
