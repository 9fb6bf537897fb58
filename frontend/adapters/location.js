import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { createPermission } from "./permission.js";

const TASK_NAME = "on-duty-location";

const TRACKING_OPTIONS = {
	accuracy: Location.Accuracy.Balanced,
	// Android stops JavaScript timers in the background, so these updates are what keeps the socket
	// from going silent. They must also arrive while the vehicle is parked.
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
	async getCurrent() {
		return toPosition(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
	},
	/** Rejects on Android while the app is in the background. */
	startTracking: () => Location.startLocationUpdatesAsync(TASK_NAME, TRACKING_OPTIONS),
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
