import { screen } from "@testing-library/react-native";
import { pressControl, queryButton } from "../../jest/formActions.js";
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

	await pressControl(phone, "Sync now");

	expect(screen.getByText(/No connection to the server/)).toBeOnTheScreen();
});

test("does not claim to be synced when the queue is unreadable", async () => {
	const phone = await startPhone();
	jest.spyOn(phone.services.queue, "list").mockRejectedValue(new Error("disk I/O error"));

	await renderApp(phone, SyncQueueScreen);

	expect(screen.getByText(/can’t read its saved data/)).toBeOnTheScreen();
	expect(screen.queryByText(/^Synced/)).toBeNull();
});

test("opens a rejected creation at the refused field", async () => {
	const { phone, missionId, openedRoutes } = await renderRejectedCreation();
	expect(screen.getByText(/Check the plate/)).toBeOnTheScreen();

	await pressControl(phone, "Correct");

	expect(openedRoutes).toMatchObject([
		{ name: "EditMission", params: { missionId, focusField: "vehicle.plate" } },
	]);
});

test("discards a rejected mission only after a confirmation", async () => {
	const { phone, missionId } = await renderRejectedCreation();

	await pressControl(phone, "Discard");
	expect(await phone.getMission(missionId)).not.toBeNull();

	await pressControl(phone, "Discard");
	expect(await phone.getMission(missionId)).toBeNull();
});

async function renderRejectedEdit(result) {
	const phone = await startPhone();
	const missionId = await phone.createMission();
	phone.server.decide = () => result;
	await phone.services.missions.update(missionId, { notes: "Blue van" });
	await phone.settle();
	await renderApp(phone, SyncQueueScreen);
	return { phone, missionId };
}

test("shows what was typed in a superseded edit, and offers to use it", async () => {
	await renderRejectedEdit({ outcome: "applied", supersededFields: ["notes"] });
	expect(screen.getByText("Blue van")).toBeOnTheScreen();
	expect(queryButton("Use my version")).toBeOnTheScreen();
});

test("offers no retry of an edit to a closed mission", async () => {
	await renderRejectedEdit({ outcome: "rejected", code: "mission_closed" });
	expect(queryButton("Discard")).toBeOnTheScreen();
	expect(queryButton("Try again")).toBeNull();
});

test("sends a rejected edit again on request", async () => {
	const { phone, missionId } = await renderRejectedEdit(PLATE_REJECTION);
	phone.server.decide = () => ({ outcome: "applied" });

	await pressControl(phone, "Try again");

	expect(phone.server.missions.get(missionId).notes).toBe("Blue van");
	expect(screen.getByText("Everything has been sent")).toBeOnTheScreen();
});
