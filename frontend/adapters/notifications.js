import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createPermission } from "./permission.js";

const CHANNEL_ID = "missions";

// Without a handler, a notification raised while the app is in front is not shown.
Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: true,
		shouldSetBadge: false,
	}),
});

async function createChannel() {
	if (Platform.OS === "android") {
		await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
			name: "Missions",
			description: "New missions, transfers and cancellations",
			importance: Notifications.AndroidImportance.HIGH,
		});
	}
}

export const notifications = {
	...createPermission(Notifications.getPermissionsAsync, async () => {
		// Android 13 shows the permission prompt only once a channel exists.
		await createChannel();
		return Notifications.requestPermissionsAsync();
	}),

	/** A mission's later notification replaces its earlier one. */
	async show({ title, body, missionId }) {
		await createChannel();
		await Notifications.scheduleNotificationAsync({
			identifier: missionId,
			content: { title, body, sound: true, data: { missionId } },
			trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
		});
	},

	dismissAll: () => Notifications.dismissAllNotificationsAsync(),

	subscribe(listener) {
		function handleResponse(response) {
			const missionId = response?.notification.request.content.data?.missionId;
			if (missionId) {
				Notifications.clearLastNotificationResponse();
				listener({ missionId });
			}
		}
		const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
		// The tap that launched the app happened before any listener existed.
		handleResponse(Notifications.getLastNotificationResponse());
		return () => subscription.remove();
	},
};
