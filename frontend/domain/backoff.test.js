import { getBackoffMs } from "./backoff.js";

test.each([
	[1, 10_000],
	[2, 20_000],
	[6, 320_000],
	[7, 600_000],
	[5000, 600_000],
])("waits after %i failures for %i ms", (attempts, expected) => {
	expect(getBackoffMs(attempts)).toBe(expected);
});
