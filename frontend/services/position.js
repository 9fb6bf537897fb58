import { AppError } from "../domain/errors.js";
import { createObservable } from "../utils/observable.js";
import { MINUTE_MS, SECOND_MS } from "../utils/time.js";
import { withTimeout } from "../utils/withTimeout.js";

const RECENT_AGE_MS = 5 * MINUTE_MS;
const FALLBACK_AGE_MS = MINUTE_MS;
const LOCATE_TIMEOUT_MS = 15 * SECOND_MS;

/** The phone's last known position, so that no tap has to wait for GPS. */
export function createPositionService({ adapters: { location, clock } }) {
	const position = createObservable(null);
	let unsubscribe = null;

	async function readPosition(options) {
		const reading = await withTimeout(clock, LOCATE_TIMEOUT_MS, location.getCurrent(options)).catch(
			() => location.getLastKnown(FALLBACK_AGE_MS),
		);
		if (reading) {
			position.set(reading);
		}
		return reading;
	}

	/** Returns `{lat, lng, at}` from the last 5 minutes, or null, without waiting. */
	function getRecent() {
		const reading = position.get();
		return reading && clock.now() - Date.parse(reading.at) <= RECENT_AGE_MS ? reading : null;
	}

	return {
		get: position.get,
		subscribe: position.subscribe,
		getRecent,
		/** Returns the `{at, lat, lng}` of an event that happens now. */
		getEventStamp() {
			const { lat = null, lng = null } = getRecent() ?? {};
			return { at: new Date(clock.now()).toISOString(), lat, lng };
		},
		/** Reads the position if the permission is already granted, and shows no system prompt. */
		async refresh() {
			if ((await location.getPermission()) === "granted") {
				await readPosition({ canPrompt: false });
			} else {
				position.set(null);
			}
		},
		/** Asks for the permission, then for a fix. Rejects with `location_refused` or `location_unavailable`. */
		async locate() {
			const permission = await location.requestPermission();
			if (permission !== "granted") {
				throw new AppError("location_refused", `location permission is ${permission}`);
			}
			const reading = await readPosition({ canPrompt: true });
			if (!reading) {
				throw new AppError("location_unavailable", `no fix within ${LOCATE_TIMEOUT_MS} ms`);
			}
			return reading;
		},
		start() {
			unsubscribe = location.subscribe(position.set);
		},
		stop: () => unsubscribe?.(),
	};
}
