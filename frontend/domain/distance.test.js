import { formatDistance, formatDuration, getDistanceMeters } from "./distance.js";

test("measures one degree of latitude", () => {
	expect(getDistanceMeters({ lat: 53, lng: -1 }, { lat: 54, lng: -1 })).toBeCloseTo(111_195, 0);
});

test("converts a distance to the company's unit", () => {
	expect(formatDistance(16_093.44, "mi")).toBe("10 mi");
});

test.each([
	[5, "1 min"],
	[660, "11 min"],
	[3900, "1 h 05 min"],
])("formats %i seconds as %s", (seconds, expected) => {
	expect(formatDuration(seconds)).toBe(expected);
});
