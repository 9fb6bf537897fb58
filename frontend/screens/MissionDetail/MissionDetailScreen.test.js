import { act, screen } from "@testing-library/react-native";
import {
	ALEX,
	createMissionRecord,
	createTransferringRecord,
	getServerInstant,
	receiveMission,
	SAM,
	scriptServer,
} from "../../jest/dispatchSamples.js";
import { pressControl, queryButton } from "../../jest/formActions.js";
import { renderApp } from "../../jest/renderApp.js";
import { renderMissionScreen } from "../../jest/renderMissionScreen.js";
import { startPhone } from "../../jest/startPhone.js";
import { takePayment } from "../../jest/takePayment.js";
import { MissionDetailScreen } from "./MissionDetailScreen.js";

async function renderDetail(record, user) {
	const phone = await startPhone();
	scriptServer(phone, { user });
	await receiveMission(phone, record);
	await renderApp(phone, MissionDetailScreen, { missionId: record.id });
	return phone;
}

test("leads from a rejected change to the sync queue", async () => {
	const { press, openedRoutes } = await renderMissionScreen(MissionDetailScreen, {
		async prepare(phone, missionId) {
			phone.server.decide = () => ({ outcome: "rejected", code: "validation_failed" });
			await phone.services.missions.update(missionId, { notes: "Blue van" });
		},
	});
	expect(screen.getByText("1 change wasn’t accepted.")).toBeOnTheScreen();

	await press("Review");

	expect(openedRoutes).toMatchObject([{ name: "SyncQueue" }]);
});

test("opens the form for a mission's first payment", async () => {
	const { press, openedRoutes } = await renderMissionScreen(MissionDetailScreen);

	await press(/^Payment/);

	expect(openedRoutes).toMatchObject([{ name: "PaymentForm" }]);
});

test("opens the list once the mission has a payment", async () => {
	const { press, openedRoutes } = await renderMissionScreen(MissionDetailScreen, {
		async prepare(phone, missionId) {
			await phone.setOnline(false);
			await takePayment(phone, missionId);
		},
	});

	await press(/^Payment/);

	expect(openedRoutes).toMatchObject([{ name: "Payments" }]);
});

test("shows a reported problem as the status", async () => {
	await renderDetail(createMissionRecord({ problemReportedAt: getServerInstant() }));
	expect(screen.getByText("Problem")).toBeOnTheScreen();
});

test("lets a dispatcher answer or reassign their own new mission", async () => {
	await renderDetail(createMissionRecord({ status: "assigned" }), { role: "dispatcher" });
	expect(queryButton("Accept")).toBeOnTheScreen();
	expect(queryButton(/^Reassign/)).toBeOnTheScreen();
});

test("offers no work on a mission that was offered on before it was accepted", async () => {
	const record = createTransferringRecord({ from: ALEX, to: SAM });
	record.transfers[0].previousStatus = "assigned";
	await renderDetail(record);
	expect(screen.getByText("Waiting for an answer")).toBeOnTheScreen();
	expect(queryButton(/^Report a problem/)).toBeNull();
});

test("closes the transfer sheet when the dispatch module is switched off", async () => {
	const phone = await renderDetail(createMissionRecord());
	await pressControl(phone, /^Transfer/);
	expect(screen.getByText("Transfer mission")).toBeOnTheScreen();

	scriptServer(phone, { user: { moduleOverrides: { dispatch: false } } });
	await act(phone.settle);

	expect(screen.queryByText("Transfer mission")).toBeNull();
});
