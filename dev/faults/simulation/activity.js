import { setImmediate } from "node:timers/promises";

/**
 * Counts the real I/O of a history's phones. Their storage is in memory and their clocks are
 * manual, so with no I/O for one turn of the event loop they can make no further progress.
 */
export function createActivity() {
	const idleListeners = [];
	let activeCount = 0;

	function begin() {
		activeCount += 1;
	}

	function end() {
		activeCount -= 1;
		if (activeCount === 0) {
			idleListeners.splice(0).forEach((listener) => listener());
		}
	}

	return {
		begin,
		end,
		track(promise) {
			begin();
			return promise.finally(end);
		},
		async waitUntilIdle() {
			await setImmediate();
			while (activeCount > 0) {
				await new Promise((resolve) => idleListeners.push(resolve));
				await setImmediate();
			}
		},
	};
}
