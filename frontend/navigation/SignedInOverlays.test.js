import { act, render, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { App } from "../App.js";
import { createMissionRecord, receiveMission } from "../jest/dispatchSamples.js";
import { pressControl, queryButton, typeText } from "../jest/formActions.js";
// Makes React Query notify inside act().
import "../jest/renderApp.js";
import { startPhone } from "../jest/startPhone.js";
import { SECOND_MS } from "../utils/time.js";

const NOTE = "Gate is locked";

let phone;

async function tapNotification(missionId) {
	act(() => phone.device.tapNotification({ missionId }));
	await act(phone.settle);
	// Releases the tap guard of the mission's buttons.
	act(() => phone.device.advanceTime(SECOND_MS));
}

async function openProblemSheet() {
	await pressControl(phone, /^Report a problem/);
	typeText("Note (optional)", NOTE);
}

async function refuseMission() {
	await pressControl(phone, "Refuse");
	await pressControl(phone, "Too far away");
	await pressControl(phone, "Refuse mission");
}

beforeEach(async () => {
	phone = await startPhone();
	const currentId = await phone.createMission();
	await receiveMission(phone, createMissionRecord({ id: "new-mission", status: "assigned" }));
	render(<App services={phone.app} />);
	await act(phone.settle);
	await tapNotification(currentId);
});

test("shows a notification's mission in place of an open sheet", async () => {
	await openProblemSheet();

	await tapNotification("new-mission");

	expect(queryButton("Accept")).toBeOnTheScreen();
	expect(queryButton("Send to the platform")).toBeNull();
});

test("returns to the sheet and its text on Back", async () => {
	await openProblemSheet();
	await tapNotification("new-mission");

	await pressControl(phone, "Back");

	expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
});

test("takes the back button from a hidden sheet", async () => {
	const remove = jest.fn();
	jest.spyOn(BackHandler, "addEventListener").mockReturnValueOnce({ remove });
	await openProblemSheet();

	await tapNotification("new-mission");

	expect(remove).toHaveBeenCalledTimes(1);
});

test("keeps the address typed in the arrival sheet", async () => {
	await pressControl(phone, "Arrived");
	typeText("Member’s e-mail", "hart@example.com");
	await tapNotification("new-mission");

	await pressControl(phone, "Back");

	expect(screen.getByDisplayValue("hart@example.com")).toBeOnTheScreen();
});

test("returns to the sheet after the notification's mission is refused", async () => {
	await openProblemSheet();
	await tapNotification("new-mission");

	await refuseMission();

	expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
});

test("returns to an unsaved form after the notification's mission is refused", async () => {
	await pressControl(phone, /^Edit/);
	await act(async () => typeText("Notes", NOTE));
	await tapNotification("new-mission");

	await refuseMission();

	expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
});
