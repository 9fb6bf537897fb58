import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../../jest/renderApp.js";
import { startPhone } from "../../jest/startPhone.js";
import { DutyPermissionNotice } from "./DutyPermissionNotice.js";
import { DutyPermissionSheet } from "./DutyPermissionSheet.js";

const UNASKED = { permissions: { location: "undetermined", notifications: "undetermined" } };

async function pressButton(phone, name) {
	fireEvent.press(screen.getByRole("button", { name }));
	await act(phone.settle);
}

test("asks for both permissions after giving the reasons, then tracks", async () => {
	const phone = await startPhone(UNASKED);
	await renderApp(phone, DutyPermissionSheet);

	await pressButton(phone, "Continue");

	expect(phone.device.permissionRequests).toEqual(["location", "notifications"]);
	expect(phone.device.isTracking()).toBe(true);
});

test("does not ask again after Not now and a restart", async () => {
	const phone = await startPhone(UNASKED);
	await renderApp(phone, DutyPermissionSheet);
	await pressButton(phone, "Not now");
	screen.unmount();

	await phone.restart();
	await renderApp(phone, DutyPermissionSheet);

	expect(screen.queryByText("You’re on duty")).toBeNull();
});

test("points to Settings once the system will show no prompt", async () => {
	const phone = await startPhone({ permissions: { location: "blocked" } });
	await renderApp(phone, DutyPermissionNotice);

	await pressButton(phone, "Open settings");

	expect(phone.device.openedUrls).toEqual(["app-settings:"]);
});
