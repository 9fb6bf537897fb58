import { act, fireEvent, screen } from "@testing-library/react-native";
import { scriptServer } from "../../jest/dispatchSamples.js";
import { renderApp } from "../../jest/renderApp.js";
import { startPhone } from "../../jest/startPhone.js";
import { SettingsScreen } from "./SettingsScreen.js";

test.each([
	["admin", true],
	["dispatcher", false],
	["technician", false],
])("shows administration to the role %s: %s", async (role, expected) => {
	const phone = await startPhone();
	scriptServer(phone, { user: { role } });

	await renderApp(phone, SettingsScreen);

	expect(screen.queryByText("Company settings") !== null).toBe(expected);
});

test("changes availability with no connection", async () => {
	const phone = await startPhone();
	await phone.setOnline(false);
	await renderApp(phone, SettingsScreen);

	fireEvent.press(screen.getByRole("radio", { name: "Off duty" }));
	await act(phone.settle);

	expect(screen.getByRole("radio", { name: "Off duty" })).toBeChecked();
	expect(screen.getByText("Offline · 1 pending")).toBeOnTheScreen();
});

test("stores the chosen theme", async () => {
	const phone = await startPhone();
	await renderApp(phone, SettingsScreen);

	fireEvent.press(screen.getByRole("radio", { name: "Dark" }));
	await act(phone.settle);

	expect(phone.app.preferences.get().theme).toBe("dark");
});

test("says what happens to unsent work before signing out", async () => {
	const phone = await startPhone();
	await phone.setOnline(false);
	await phone.createMission();
	await renderApp(phone, SettingsScreen);

	fireEvent.press(screen.getByRole("button", { name: "Sign out" }));

	expect(screen.getByText("1 item hasn’t been sent")).toBeOnTheScreen();
	expect(phone.app.session.get().status).toBe("signedIn");
});

test("says that a draft stays before signing out", async () => {
	const phone = await startPhone();
	await phone.services.drafts.save("newMission", { values: {} });
	await renderApp(phone, SettingsScreen);

	fireEvent.press(screen.getByRole("button", { name: "Sign out" }));

	expect(await screen.findByText("You have an unfinished draft")).toBeOnTheScreen();
});
