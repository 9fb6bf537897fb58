import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import { location } from "./location.js";

jest.mock("expo-file-system", () => ({}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
	Accuracy: {},
	ActivityType: {},
	getCurrentPositionAsync: jest.fn(async () => ({ coords: {}, timestamp: 0 })),
	getForegroundPermissionsAsync: jest.fn(),
	hasServicesEnabledAsync: jest.fn(async () => true),
	hasStartedLocationUpdatesAsync: jest.fn(),
	startLocationUpdatesAsync: jest.fn(),
	stopLocationUpdatesAsync: jest.fn(),
}));

jest.useFakeTimers();

const [taskName, executeTask] = defineTask.mock.lastCall;

async function runTask(body) {
	const result = executeTask(body);
	await jest.runAllTimersAsync();
	return result;
}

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

test("keeps the task running on Android, so that due timers fire in the background", async () => {
	const events = [];
	setTimeout(() => events.push("timer"), 1000);

	executeTask({ data: { locations: [] } }).then(() => events.push("task end"));
	await jest.runAllTimersAsync();

	expect(events[0]).toBe(Platform.select({ android: "timer", ios: "task end" }));
});

test("refuses to track while location services are off", async () => {
	Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
	await expect(location.startTracking()).rejects.toMatchObject({ code: "location_unavailable" });
});

test.each([true, false])("passes canPrompt %s to the settings dialog option", async (canPrompt) => {
	await location.getCurrent({ canPrompt });
	expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(
		canPrompt,
	);
});

test("does not stop a task that was never started", async () => {
	Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
	await location.stopTracking();
	expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
