import { screen } from "@testing-library/react-native";
import { pressControl } from "../../jest/formActions.js";
import { renderApp } from "../../jest/renderApp.js";
import { startPhone } from "../../jest/startPhone.js";
import { DutyPermissionNotice } from "./DutyPermissionNotice.js";
import { DutyPermissionSheet } from "./DutyPermissionSheet.js";

const UNASKED = { permissions: { location: "undetermined", notifications: "undetermined" } };

test("asks for both permissions after giving the reasons, then tracks", async () => {
	const phone = await startPhone(UNASKED);
	await renderApp(phone, DutyPermissionSheet);

	await pressControl(phone, "Continue");

	expect(phone.device.permissionRequests).toEqual(["location", "notifications"]);
	expect(phone.device.isTracking()).toBe(true);
});

test("does not ask again after Not now and a restart", async () => {
	const phone = await startPhone(UNASKED);
	await renderApp(phone, DutyPermissionSheet);
	await pressControl(phone, "Not now");
	screen.unmount();

	await phone.restart();
	await renderApp(phone, DutyPermissionSheet);

	expect(screen.queryByText("You’re on duty")).toBeNull();
});

test("points to Settings once the system will show no prompt", async () => {
	const phone = await startPhone({ permissions: { location: "blocked" } });
	await renderApp(phone, DutyPermissionNotice);

	await pressControl(phone, "Open Settings");

	expect(phone.device.openedUrls).toEqual(["app-settings:"]);
});
