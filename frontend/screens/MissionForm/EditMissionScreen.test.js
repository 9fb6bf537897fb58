import { act, fireEvent, screen } from "@testing-library/react-native";
import { getServerInstant } from "../../jest/dispatchSamples.js";
import { queryButton, typeText } from "../../jest/formActions.js";
import { renderApp } from "../../jest/renderApp.js";
import { startPhone } from "../../jest/startPhone.js";
import { EditMissionScreen } from "./EditMissionScreen.js";

let phone;

beforeEach(async () => {
	phone = await startPhone();
});

async function changePlateAndPress(buttonName) {
	await act(async () => fireEvent.changeText(screen.getByLabelText("Plate"), "yd19 ftn"));
	await act(async () => fireEvent.press(screen.getByRole("button", { name: buttonName })));
	await act(phone.settle);
}

test("sends only the changed field and goes back", async () => {
	const missionId = await phone.createMission();
	const { hasGoneBack } = await renderApp(phone, EditMissionScreen, { missionId });

	await changePlateAndPress("Save changes");

	expect(phone.server.appliedOperations.at(-1).payload).toEqual({ vehicle: { plate: "YD19 FTN" } });
	expect(hasGoneBack()).toBe(true);
});

test("asks before discarding a change", async () => {
	const missionId = await phone.createMission();
	const { hasGoneBack } = await renderApp(phone, EditMissionScreen, { missionId });

	await changePlateAndPress("Back");

	expect(screen.getByText("Discard this edit?")).toBeOnTheScreen();
	expect(hasGoneBack()).toBe(false);
});

test("corrects a rejected creation and sends it again", async () => {
	const errors = [{ field: "vehicle.plate", message: "invalid" }];
	phone.server.decide = ({ payload }) =>
		payload.vehicle?.plate === "KX21 RPL"
			? { outcome: "rejected", code: "validation_failed", errors }
			: { outcome: "applied" };
	const missionId = await phone.createMission();
	await renderApp(phone, EditMissionScreen, { missionId });
	expect(screen.getByText(/Check the plate/)).toBeOnTheScreen();

	await changePlateAndPress("Save and send again");

	expect(phone.server.missions.get(missionId).vehicle.plate).toBe("YD19 FTN");
});

test("keeps the typed text when the mission is cancelled meanwhile", async () => {
	const missionId = await phone.createMission();
	await renderApp(phone, EditMissionScreen, { missionId });
	typeText("Notes", "Blue van");

	phone.server.updateMission(missionId, { status: "cancelled", closedAt: getServerInstant() });
	await act(phone.settle);

	expect(screen.getByDisplayValue("Blue van")).toBeOnTheScreen();
});

test("replaces Save with the reason when the mission is cancelled meanwhile", async () => {
	const missionId = await phone.createMission();
	await renderApp(phone, EditMissionScreen, { missionId });

	phone.server.updateMission(missionId, { status: "cancelled", closedAt: getServerInstant() });
	await act(phone.settle);

	expect(screen.getByText(/This mission was cancelled/)).toBeOnTheScreen();
	expect(queryButton("Save changes")).toBeNull();
});
