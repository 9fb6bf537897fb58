const MODULUS = 2 ** 31 - 1;

/** Returns `(min, max) => number` from a fixed sequence, so a drawing is the same on every run. */
export function createSeededRandom(seed) {
	let state = seed;
	return (min, max) => {
		state = (state * 48_271) % MODULUS;
		return min + (state / MODULUS) * (max - min);
	};
}
