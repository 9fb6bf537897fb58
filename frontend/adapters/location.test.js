import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { location } from "./location.js";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
	Accuracy: {},
	ActivityType: {},
	getForegroundPermissionsAsync: jest.fn(),
	hasStartedLocationUpdatesAsync: jest.fn(),
	startLocationUpdatesAsync: jest.fn(),
	stopLocationUpdatesAsync: jest.fn(),
}));

const [taskName, runTask] = defineTask.mock.lastCall;

test.each([
	["granted", true, "granted"],
	["undetermined", true, "undetermined"],
	["denied", true, "denied"],
	["denied", false, "blocked"],
])("maps status %s with canAskAgain %s to %s", async (status, canAskAgain, expected) => {
	Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
	expect(await location.getPermission()).toBe(expected);
});

test("passes on the latest position of a background batch", async () => {
	const listener = jest.fn();
	const unsubscribe = location.subscribe(listener);
	const locations = [53.7, 53.8].map((latitude) => ({
		coords: { latitude, longitude: -1.5 },
		timestamp: 0,
	}));

	await runTask({ data: { locations } });
	unsubscribe();

	expect(listener.mock.calls).toEqual([[{ lat: 53.8, lng: -1.5, at: "1970-01-01T00:00:00.000Z" }]]);
});

test("ignores a task run that carries only an error", async () => {
	await expect(runTask({ data: null, error: { code: 0 } })).resolves.toBeUndefined();
});

test("tracks as a foreground service that does not pause", async () => {
	await location.startTracking();
	expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
		taskName,
		{ foregroundService: {}, pausesUpdatesAutomatically: false },
	]);
});

test("does not stop a task that was never started", async () => {
	Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
	await location.stopTracking();
	expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
