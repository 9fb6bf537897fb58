import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import { createCodedError } from "./errors.js";
import { createPermission } from "./permission.js";

const TASK_NAME = "on-duty-location";

/**
 * In the background, Android runs JavaScript timers only while a task is running, and destroys a
 * runtime that it started for the task 2 seconds after the task ends.
 */
const ANDROID_TASK_DURATION_MS = 5000;

const TRACKING_OPTIONS = {
	accuracy: Location.Accuracy.Balanced,
	// On Android these updates are what runs the socket's heartbeat and the sync retries in the
	// background, so they must also arrive while the vehicle is parked.
	timeInterval: 20_000,
	distanceInterval: 0,
	pausesUpdatesAutomatically: false,
	showsBackgroundLocationIndicator: true,
	activityType: Location.ActivityType.AutomotiveNavigation,
	foregroundService: {
		notificationTitle: "You’re on duty",
		notificationBody: "Layby is sharing your position and waiting for missions.",
	},
};

const listeners = new Set();

function toPosition({ coords, timestamp }) {
	return { lat: coords.latitude, lng: coords.longitude, at: new Date(timestamp).toISOString() };
}

// The system can start the bundle for this task alone, so it is defined at module scope.
defineTask(TASK_NAME, async ({ data }) => {
	const latest = data?.locations?.at(-1);
	if (latest) {
		listeners.forEach((listener) => listener(toPosition(latest)));
	}
	if (Platform.OS === "android") {
		await new Promise((resolve) => setTimeout(resolve, ANDROID_TASK_DURATION_MS));
	}
});

export const location = {
	// Tracking that starts in the foreground needs no "always" permission on either platform.
	...createPermission(
		Location.getForegroundPermissionsAsync,
		Location.requestForegroundPermissionsAsync,
	),
	async getLastKnown(maxAgeMs) {
		const lastKnown = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
		return lastKnown ? toPosition(lastKnown) : null;
	},
	/** With `canPrompt`, Android may show its dialog that turns location services on. */
	async getCurrent({ canPrompt }) {
		const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: canPrompt };
		return toPosition(await Location.getCurrentPositionAsync(options));
	},
	/** Rejects while location services are off, and on Android while the app is in the background. */
	async startTracking() {
		// Android would register the task, resolve, and never request an update.
		if (!(await Location.hasServicesEnabledAsync())) {
			throw createCodedError("location_unavailable", new Error("location services are off"));
		}
		await Location.startLocationUpdatesAsync(TASK_NAME, TRACKING_OPTIONS);
	},
	async stopTracking() {
		if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
			await Location.stopLocationUpdatesAsync(TASK_NAME);
		}
	},
	subscribe(listener) {
		listeners.add(listener);
		return () => void listeners.delete(listener);
	},
};
