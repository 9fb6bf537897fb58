import { MINUTE_MS, SECOND_MS } from "../utils/time.js";

/** Returns the wait after the `attempts`-th failure: 5 s × 2^attempts, at most 10 minutes. */
export function getBackoffMs(attempts) {
	return Math.min(5 * SECOND_MS * 2 ** attempts, 10 * MINUTE_MS);
}
