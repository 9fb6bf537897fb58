import { act, fireEvent, screen } from "@testing-library/react-native";
import PickerSelect from "react-native-picker-select";
import { EMPTY_MISSION_FORM } from "../../domain/missionForm.js";
import { AUTOSAVE_DELAY_MS } from "../../hooks/useAutosave.js";
import { pressControl } from "../../jest/formActions.js";
import { renderApp } from "../../jest/renderApp.js";
import { startPhone } from "../../jest/startPhone.js";
import { MINUTE_MS } from "../../utils/time.js";
import { NewMissionScreen } from "./NewMissionScreen.js";
import { DRAFT_KEY } from "./useMissionDraft.js";

let phone;

beforeEach(async () => {
	phone = await startPhone({ position: { lat: 53.9, lng: -1.5 } });
});

async function runAndSettle(action) {
	await act(async () => action());
	await act(phone.settle);
}

function typeText(label, text) {
	return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function fillRepair() {
	await runAndSettle(() => screen.UNSAFE_getByType(PickerSelect).props.onValueChange("repair"));
	await typeText("Member’s name", "Amelia Hart");
	await typeText("Plate", "kx21 rpl");
	await typeText("Pickup address", "14 Kirkstall Lane");
}

describe("position", () => {
	beforeEach(() => renderApp(phone, NewMissionScreen));

	test("stands in for the address when there is no geocoder", async () => {
		await pressControl(phone, "On the road", "radio");

		expect(screen.getByLabelText("Pickup address")).toHaveDisplayValue("53.90000, -1.50000");
	});

	test("is cleared when the address is retyped", async () => {
		await pressControl(phone, "On the road", "radio");
		await fillRepair();

		await pressControl(phone, "Create mission");

		const expected = { address: "14 Kirkstall Lane", lat: null, lng: null };
		expect(phone.server.appliedOperations[0].payload.pickup).toEqual(expected);
	});

	test("is dropped when the source goes back to a phone call", async () => {
		await pressControl(phone, "On the road", "radio");

		await pressControl(phone, "Phone call", "radio");

		expect(screen.getByLabelText("Pickup address")).toHaveDisplayValue("");
	});

	test("never replaces an address typed during the lookup", async () => {
		let answerLookup;
		const lookup = new Promise((resolve) => (answerLookup = resolve));
		phone.server.intercept = ({ url }) => (url === "/geo/reverse" ? lookup : null);
		await pressControl(phone, "On the road", "radio");
		await typeText("Pickup address", "M621");

		await runAndSettle(() => answerLookup({ status: 200, data: { address: "Late answer" } }));

		expect(screen.getByLabelText("Pickup address")).toHaveDisplayValue("M621");
	});

	test("gives way to a typed address when GPS never answers", async () => {
		phone.device.setGpsSilent(true);
		await pressControl(phone, "On the road", "radio");

		await runAndSettle(() => phone.device.advanceTime(MINUTE_MS));

		expect(screen.getByText(/position couldn’t be found/)).toBeOnTheScreen();
	});
});

describe("creation", () => {
	test("makes one mission however often the button is tapped", async () => {
		const { openedRoutes } = await renderApp(phone, NewMissionScreen);
		await fillRepair();

		await pressControl(phone, "Create mission");
		await pressControl(phone, "Create mission");

		const [missionId] = phone.server.missions.keys();
		expect(phone.server.missions.size).toBe(1);
		expect(openedRoutes).toEqual([{ name: "MissionDetail", params: { missionId } }]);
	});

	test("leaves no draft behind", async () => {
		await renderApp(phone, NewMissionScreen);
		await fillRepair();
		await pressControl(phone, "Create mission");

		await runAndSettle(() => phone.device.advanceTime(AUTOSAVE_DELAY_MS));

		expect(await phone.services.drafts.get(DRAFT_KEY)).toBeNull();
	});

	test("keeps the form when the storage is full", async () => {
		const { openedRoutes } = await renderApp(phone, NewMissionScreen);
		await fillRepair();
		phone.device.setDiskFull(true);

		await pressControl(phone, "Create mission");

		expect(screen.getByText(/^This phone’s storage is full/)).toBeOnTheScreen();
		expect(screen.getByLabelText("Member’s name")).toHaveDisplayValue("Amelia Hart");
		expect(openedRoutes).toEqual([]);
	});
});

test("discards a restored draft once confirmed", async () => {
	const values = { ...EMPTY_MISSION_FORM, notes: "Gate 4" };
	await phone.services.drafts.save(DRAFT_KEY, { values, savedAt: "2027-01-10T13:00:00Z" });
	await renderApp(phone, NewMissionScreen);
	expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Gate 4");

	await pressControl(phone, "Discard");
	await pressControl(phone, "Discard draft");

	expect(screen.getByLabelText("Notes")).toHaveDisplayValue("");
	expect(await phone.services.drafts.get(DRAFT_KEY)).toBeNull();
});
