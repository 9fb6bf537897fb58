import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { notifications } from "./notifications.js";

jest.mock("expo-notifications", () => ({
	AndroidImportance: {},
	addNotificationResponseReceivedListener: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	scheduleNotificationAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn(),
}));

test("shows a notification at once, on the missions channel on Android", async () => {
	await notifications.show({ title: "New mission", body: "Towing", missionId: "mission-1" });
	expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
		content: { title: "New mission", data: { missionId: "mission-1" } },
		trigger: Platform.OS === "android" ? { channelId: "missions" } : null,
	});
});

test("delivers the tap that launched the app, and clears it", () => {
	Notifications.getLastNotificationResponse.mockReturnValue({
		notification: { request: { content: { data: { missionId: "mission-1" } } } },
	});
	const listener = jest.fn();

	notifications.subscribe(listener);

	expect(listener).toHaveBeenCalledWith({ missionId: "mission-1" });
	expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
