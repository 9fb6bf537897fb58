import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../../jest/renderApp.js";
import { startPhone } from "../../jest/startPhone.js";
import { SyncQueueScreen } from "./SyncQueueScreen.js";

const PLATE_REJECTION = {
	outcome: "rejected",
	code: "validation_failed",
	errors: [{ field: "vehicle.plate" }],
};

async function renderRejectedCreation() {
	const phone = await startPhone();
	phone.server.decide = () => PLATE_REJECTION;
	const missionId = await phone.createMission();
	return { phone, missionId, ...(await renderApp(phone, SyncQueueScreen)) };
}

function pressLastButton(name) {
	fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
}

test("words pending operations and files", async () => {
	const phone = await startPhone();
	await phone.setOnline(false);
	await phone.addPhoto(await phone.createMission());

	await renderApp(phone, SyncQueueScreen);

	for (const title of ["New mission", "Front photo", "Front photo file"]) {
		expect(screen.getByText(title)).toBeOnTheScreen();
	}
});

test("says why Sync now failed", async () => {
	const phone = await startPhone();
	await phone.setOnline(false);
	await renderApp(phone, SyncQueueScreen);

	pressLastButton("Sync now");
	await act(phone.settle);

	expect(screen.getByText(/No connection to the server/)).toBeOnTheScreen();
});

test("opens a rejected creation at the refused field", async () => {
	const { missionId, openedRoutes } = await renderRejectedCreation();
	expect(screen.getByText(/Check the plate/)).toBeOnTheScreen();

	pressLastButton("Correct");

	expect(openedRoutes).toMatchObject([
		{ name: "EditMission", params: { missionId, focusField: "vehicle.plate" } },
	]);
});

test("discards a rejected mission only after a confirmation", async () => {
	const { phone, missionId } = await renderRejectedCreation();

	pressLastButton("Discard");
	await act(phone.settle);
	expect(await phone.getMission(missionId)).not.toBeNull();

	pressLastButton("Discard");
	await act(phone.settle);
	expect(await phone.getMission(missionId)).toBeNull();
});

test("sends a rejected edit again on request", async () => {
	const phone = await startPhone();
	const missionId = await phone.createMission();
	phone.server.decide = () => PLATE_REJECTION;
	await phone.services.missions.update(missionId, { notes: "Blue van" });
	await phone.settle();
	await renderApp(phone, SyncQueueScreen);
	phone.server.decide = () => ({ outcome: "applied" });

	pressLastButton("Try again");
	await act(phone.settle);

	expect(phone.server.missions.get(missionId).notes).toBe("Blue van");
	expect(screen.getByText("Everything has been sent")).toBeOnTheScreen();
});
