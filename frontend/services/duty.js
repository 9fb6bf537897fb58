import { getMissionAlert } from "../domain/missionAlerts.js";
import { createObservable } from "../utils/observable.js";
import { createSerialQueue } from "../utils/serialQueue.js";
import { createPositionReporter } from "./positionReporter.js";

/** Tracks the position and raises notifications for as long as the user is not off duty. */
export function createDutyService({ adapters, profile, sync, socket, position }) {
	const { appState, crashReporter, location, notifications } = adapters;
	const permissions = createObservable(null);
	const reporter = createPositionReporter({ adapters, socket, sync });
	const runInOrder = createSerialQueue();
	let unsubscribers = [];
	// Null until the first update: tracking that an earlier process started outlives it.
	let isTracking = null;

	function isOnDuty() {
		return unsubscribers.length > 0 && profile.get().user.availability !== "off";
	}

	async function updateTracking() {
		permissions.set({
			location: await location.getPermission(),
			notifications: await notifications.getPermission(),
		});
		const shouldTrack = isOnDuty() && permissions.get().location === "granted";
		if (shouldTrack) {
			reporter.start();
		} else {
			reporter.stop();
		}
		if (shouldTrack !== isTracking) {
			await (shouldTrack ? location.startTracking() : location.stopTracking());
			isTracking = shouldTrack;
		}
	}

	// Starting fails in the background on Android, and while location services are off. The next
	// return to the foreground tries again.
	function requestUpdate() {
		return runInOrder(updateTracking).catch((error) =>
			crashReporter.addBreadcrumb({
				category: "duty",
				message: "tracking update failed",
				data: { code: error.code },
			}),
		);
	}

	function showAlert(change) {
		const alert = isOnDuty() && getMissionAlert(change, profile.get().user.id);
		if (alert) {
			notifications.show(alert).catch(crashReporter.captureError);
		}
	}

	return {
		/** Observable `{location, notifications}` permission states, null until they are read. */
		permissions: { get: permissions.get, subscribe: permissions.subscribe },
		/** Shows the system's prompt for each of `names` in turn. */
		async requestPermissions(names) {
			for (const name of names) {
				await adapters[name].requestPermission();
			}
			await requestUpdate();
		},
		start() {
			unsubscribers = [
				profile.subscribe(requestUpdate),
				appState.subscribe((isActive) => isActive && requestUpdate()),
				// A reading means that another screen has obtained the permission.
				position.subscribe((reading) => reading && !isTracking && requestUpdate()),
				sync.subscribeToMissionChanges(showAlert),
			];
			requestUpdate();
		},
		stop() {
			unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
			return requestUpdate();
		},
	};
}

/** A session that expired while the app was closed starts no duty service to end its tracking. */
export function stopTrackingWhenSignedOut(session, { location, crashReporter }) {
	const unsubscribe = session.subscribe(({ status }) => {
		if (status === "signedOut") {
			location.stopTracking().catch(crashReporter.captureError);
		}
		if (status !== "failed") {
			unsubscribe();
		}
	});
}

/** A notification names a member's address, which the phone's next user must not see. */
export function dismissNotificationsWhenSignedOut(session, { notifications, crashReporter }) {
	session.subscribe(({ status }) => {
		if (status === "signedOut") {
			notifications.dismissAll().catch(crashReporter.captureError);
		}
	});
}
