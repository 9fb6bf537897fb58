import { fireEvent, screen } from "@testing-library/react-native";
import {
	createMissionRecord,
	createTechnician,
	receiveMission,
	SAM,
	scriptServer,
} from "../../jest/dispatchSamples.js";
import { renderApp } from "../../jest/renderApp.js";
import { startPhone } from "../../jest/startPhone.js";
import { TechniciansScreen } from "./TechniciansScreen.js";

async function startDispatcherPhone() {
	const phone = await startPhone();
	const technicians = [
		createTechnician("Sam Okafor"),
		createTechnician("Kim Doyle", { availability: "off" }),
	];
	const responses = { "/technicians": { status: 200, data: { technicians } } };
	scriptServer(phone, { responses, user: { role: "dispatcher" } });
	return phone;
}

test("shows the age of each position", async () => {
	await renderApp(await startDispatcherPhone(), TechniciansScreen);
	expect(screen.getByText("Online · position 3 min ago")).toBeOnTheScreen();
});

test("leaves an off-duty technician off the map", async () => {
	await renderApp(await startDispatcherPhone(), TechniciansScreen);

	fireEvent.press(screen.getByRole("tab", { name: "Map" }));

	expect(screen.getByTestId("map").props.markers).toMatchObject([{ id: SAM.id }]);
});

test("opens a technician's unanswered mission", async () => {
	const phone = await startDispatcherPhone();
	await receiveMission(phone, createMissionRecord({ status: "assigned", assigneeId: SAM.id }));
	const { openedRoutes } = await renderApp(phone, TechniciansScreen);

	fireEvent.press(screen.getByText("Sam Okafor"));
	fireEvent.press(await screen.findByText(/KX21 RPL/));

	expect(openedRoutes).toMatchObject([
		{ name: "MissionDetail", params: { missionId: "mission-1" } },
	]);
});

test("explains that the list needs a connection", async () => {
	const phone = await startDispatcherPhone();
	await phone.setOnline(false);
	await renderApp(phone, TechniciansScreen);
	expect(screen.getByText("You’re offline")).toBeOnTheScreen();
});
