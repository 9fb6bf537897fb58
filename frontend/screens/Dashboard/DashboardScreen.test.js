import { act, fireEvent, screen } from "@testing-library/react-native";
import {
	ALEX,
	createMissionRecord,
	createTransferringRecord,
	receiveMission,
	SAM,
	scriptServer,
} from "../../jest/dispatchSamples.js";
import { queryButton } from "../../jest/formActions.js";
import { renderApp } from "../../jest/renderApp.js";
import { startPhone } from "../../jest/startPhone.js";
import { DashboardScreen } from "./DashboardScreen.js";

async function renderDashboard({ record, user } = {}) {
	const phone = await startPhone();
	scriptServer(phone, { user });
	if (record) {
		await receiveMission(phone, record);
	}
	return { phone, ...(await renderApp(phone, DashboardScreen)) };
}

test("offers to create the first mission", async () => {
	const { openedRoutes } = await renderDashboard();
	expect(screen.getByText("No missions yet")).toBeOnTheScreen();

	await act(async () => fireEvent.press(queryButton("Create a mission")));

	expect(openedRoutes).toMatchObject([{ name: "NewMission" }]);
});

test("shows a mission created offline under In progress, as pending", async () => {
	const { phone } = await renderDashboard();

	await act(() => phone.setOnline(false));
	await act(() => phone.createMission());

	expect(screen.getByRole("tab", { name: "In progress, 1" })).toBeSelected();
	expect(await screen.findByText("KX21 RPL")).toBeOnTheScreen();
	expect(screen.getByText("Offline · 1 pending")).toBeOnTheScreen();
});

test("makes one move for a double tap on Accept", async () => {
	const { phone } = await renderDashboard({ record: createMissionRecord({ status: "assigned" }) });
	await act(() => phone.setOnline(false));
	const acceptButton = await screen.findByRole("button", { name: "Accept" });

	fireEvent.press(acceptButton);
	fireEvent.press(acceptButton);
	await act(phone.settle);

	expect(await phone.services.queue.count()).toMatchObject({ pendingCount: 1 });
	expect(screen.getByRole("tab", { name: "In progress, 1" })).toBeSelected();
});

test("asks for an answer to an incoming transfer", async () => {
	await renderDashboard({ record: createTransferringRecord({ from: SAM, to: ALEX }) });

	expect(await screen.findByText("From Sam Okafor · expires in 10:00")).toBeOnTheScreen();
	expect(queryButton("Decline")).toBeOnTheScreen();
});

test("offers no answer to the sender of a transfer", async () => {
	await renderDashboard({ record: createTransferringRecord({ from: ALEX, to: SAM }) });

	expect(await screen.findByText(/To Sam Okafor/)).toBeOnTheScreen();
	expect(queryButton("Accept")).toBeNull();
});

test("lets no dispatcher answer for a technician", async () => {
	const record = createMissionRecord({
		status: "assigned",
		assigneeId: SAM.id,
		assigneeName: SAM.displayName,
	});
	await renderDashboard({ record, user: { role: "dispatcher" } });

	expect(await screen.findByText(/Sam Okafor · no answer/)).toBeOnTheScreen();
	expect(queryButton("Accept")).toBeNull();
});

test("hides the dispatcher's controls when the module is off", async () => {
	await renderDashboard({ user: { role: "dispatcher", moduleOverrides: { dispatch: false } } });

	expect(queryButton("Technicians")).toBeNull();
	expect(queryButton(/Filter by technician/)).toBeNull();
});

test("explains a list that cannot be read, and loads it on a retry", async () => {
	const phone = await startPhone();
	const list = jest.spyOn(phone.services.missions, "list");
	list.mockRejectedValue(new Error("disk I/O error"));
	await renderApp(phone, DashboardScreen);
	expect(await screen.findByText("Couldn’t load your missions")).toBeOnTheScreen();

	list.mockRestore();
	await act(async () => fireEvent.press(queryButton("Try again")));

	expect(await screen.findByText("No missions yet")).toBeOnTheScreen();
});
