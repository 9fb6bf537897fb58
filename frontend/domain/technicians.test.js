import { createTechnician, getServerInstant } from "../jest/dispatchSamples.js";
import { START_TIME_MS } from "../jest/scriptedServer.js";
import { describeDistance, describePresence, rankTechnicians } from "./technicians.js";

const STOP = { lat: 53.9, lng: -1.5 };

test("ranks by availability, then by distance, with unknown positions last", () => {
	const technicians = [
		createTechnician("Off", { availability: "off" }),
		createTechnician("Busy", { availability: "busy", roadDistance: { distanceMeters: 10 } }),
		createTechnician("Unknown", { lastLocation: null }),
		createTechnician("Far", { roadDistance: { distanceMeters: 20_000 } }),
		createTechnician("Near"),
	];
	const actual = rankTechnicians(technicians, STOP).map(({ displayName }) => displayName);
	expect(actual).toEqual(["Near", "Far", "Unknown", "Busy", "Off"]);
});

test.each([
	[{ distanceMeters: 14_200, durationSeconds: 1080 }, "14.2 km by road · 18 min"],
	[null, "11.1 km in a straight line"],
])("describes the road distance %j as %s", (roadDistance, expected) => {
	const [{ distance }] = rankTechnicians([createTechnician("Sam", { roadDistance })], STOP);
	expect(describeDistance(distance, "km")).toBe(expected);
});

test.each([
	[{}, "Online · position 3 min ago"],
	[{ lastLocation: null }, "Online · no position"],
	[{ lastOnlineAt: getServerInstant(-125), availability: "off" }, "Last online 2 h ago"],
	[{ lastOnlineAt: getServerInstant(-3) }, "Offline · position 3 min ago"],
	[{ lastOnlineAt: getServerInstant(-2) }, "Last online 2 min ago · position 3 min ago"],
	[{ lastOnlineAt: null }, "Not online yet"],
])("describes the presence of %j", (overrides, expected) => {
	expect(describePresence(createTechnician("Sam", overrides), START_TIME_MS)).toBe(expected);
});
