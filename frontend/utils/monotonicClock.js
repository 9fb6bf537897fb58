/** Returns `getTime()`, which follows `clock.now()` but continues from where it was when that goes back. */
export function createMonotonicClock(clock) {
	let lastReading = clock.now();
	let time = lastReading;
	return function getTime() {
		const reading = clock.now();
		time += Math.max(0, reading - lastReading);
		lastReading = reading;
		return time;
	};
}
