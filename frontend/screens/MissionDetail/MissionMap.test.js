import { screen } from "@testing-library/react-native";
import {
	createMissionRecord,
	createTechnician,
	SAM,
	scriptServer,
} from "../../jest/dispatchSamples.js";
import { renderApp } from "../../jest/renderApp.js";
import { startPhone } from "../../jest/startPhone.js";
import { MissionMap } from "./MissionMap.js";

async function renderMarkers(phone, overrides) {
	const mission = createMissionRecord(overrides);
	await renderApp(phone, () => <MissionMap mission={mission} />);
	return screen.queryByTestId("map")?.props.markers.map(({ label }) => label) ?? null;
}

test("marks the pickup, the drop-off and the user", async () => {
	const destination = { garageName: "Calder Motors", lat: 53.7, lng: -1.5 };
	const actual = await renderMarkers(await startPhone(), { type: "tow", destination });
	expect(actual).toEqual(["Pickup", "Drop-off", "You"]);
});

test("shows a dispatcher the assignee's position instead of their own", async () => {
	const phone = await startPhone();
	const data = { technicians: [createTechnician("Sam Okafor")] };
	const responses = { "/technicians": { status: 200, data } };
	scriptServer(phone, { responses, user: { role: "dispatcher" } });
	await phone.settle();

	expect(await renderMarkers(phone, { assigneeId: SAM.id })).toEqual(["Pickup", "Sam Okafor"]);
});

test("renders nothing without coordinates", async () => {
	const pickup = { address: "A61", lat: null, lng: null };
	expect(await renderMarkers(await startPhone(), { pickup })).toBeNull();
});

test("renders nothing on a phone with no map", async () => {
	expect(await renderMarkers(await startPhone({ isMapAvailable: false }))).toBeNull();
});
