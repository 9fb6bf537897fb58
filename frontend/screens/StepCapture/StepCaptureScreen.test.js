import { act, fireEvent, screen } from "@testing-library/react-native";
import { AUTOSAVE_DELAY_MS } from "../../hooks/useAutosave.js";
import { renderApp } from "../../jest/renderApp.js";
import { startPhone } from "../../jest/startPhone.js";
import { StepCaptureScreen } from "./StepCaptureScreen.js";

const GARAGE = { garageName: "Calder Motors", address: "Dewsbury Road", lat: 53.7, lng: -1.5 };

async function openStepCapture(type) {
	const phone = await startPhone();
	const missionId = await phone.createMission({
		type,
		destination: type === "repair" ? null : GARAGE,
	});
	const app = await renderApp(phone, StepCaptureScreen, { missionId });

	function runAndSettle(action) {
		return act(async () => {
			await action();
			await phone.settle();
		});
	}

	const getTypeData = async () => (await phone.getMission(missionId)).typeData;
	return {
		...app,
		phone,
		runAndSettle,
		getTypeData,
		receiveChanges: (changes) => runAndSettle(() => phone.server.updateMission(missionId, changes)),
		async getAutosavedTypeData() {
			await runAndSettle(() => phone.device.advanceTime(AUTOSAVE_DELAY_MS));
			return getTypeData();
		},
	};
}

function typeText(label, text) {
	return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

function pressWithoutSync(name, role = "button") {
	return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

describe("autosave", () => {
	test("stores one update after a pause in typing", async () => {
		const { phone, getAutosavedTypeData } = await openStepCapture("repair");
		await typeText("Diagnosis", "Star");
		await typeText("Diagnosis", "Starter clicks ");

		expect(await getAutosavedTypeData()).toEqual({ diagnosis: "Starter clicks" });
		expect(phone.server.appliedOperations.filter(({ op }) => op === "update")).toHaveLength(1);
		expect(screen.getByText("Saved")).toBeOnTheScreen();
	});

	test("flushes when the app goes to the background", async () => {
		const { phone, runAndSettle, getTypeData } = await openStepCapture("repair");
		await typeText("Diagnosis", "Starter clicks");

		await runAndSettle(() => phone.device.setActive(false));

		expect(await getTypeData()).toEqual({ diagnosis: "Starter clicks" });
	});

	test("flushes on going back", async () => {
		const { phone, getTypeData } = await openStepCapture("repair");
		await pressWithoutSync("No", "radio");

		await pressWithoutSync("Back");
		await act(phone.settle);

		expect(await getTypeData()).toEqual({ isFixed: false });
	});

	test("keeps typing when a sync arrives, and shows its other fields", async () => {
		const { receiveChanges } = await openStepCapture("repair");
		await typeText("Diagnosis", "Starter cl");

		await receiveChanges({ typeData: { diagnosis: "Remote", actionTaken: "Jump start" } });

		expect(screen.getByLabelText("Diagnosis")).toHaveDisplayValue("Starter cl");
		expect(screen.getByLabelText("Action taken")).toHaveDisplayValue("Jump start");
	});

	test("shows a failed save and stores the text on a retry", async () => {
		const { phone, getAutosavedTypeData, getTypeData } = await openStepCapture("repair");
		phone.device.setDiskFull(true);
		await typeText("Diagnosis", "Starter clicks");
		await getAutosavedTypeData();
		expect(screen.getByText("Not saved")).toBeOnTheScreen();
		phone.device.setDiskFull(false);

		await pressWithoutSync("Try again");
		await act(phone.settle);

		expect(await getTypeData()).toEqual({ diagnosis: "Starter clicks" });
	});
});

describe("towing", () => {
	test("stays open on Done while the odometer is ambiguous", async () => {
		const { hasGoneBack } = await openStepCapture("tow");
		await typeText("Odometer", "48,21");

		await pressWithoutSync("Done");

		expect(await screen.findByText(/looks like a decimal/)).toBeOnTheScreen();
		expect(hasGoneBack()).toBe(false);
	});

	test("does not claim to have saved an ambiguous odometer that is still being typed", async () => {
		const { getAutosavedTypeData } = await openStepCapture("tow");
		await typeText("Odometer", "48");
		await getAutosavedTypeData();

		await typeText("Odometer", "48,21");

		expect(await getAutosavedTypeData()).toEqual({ pickupOdometer: null });
		expect(screen.getByText("Not saved")).toBeOnTheScreen();
	});

	test("restores the reading when the unreadable mark is cleared", async () => {
		const { getAutosavedTypeData } = await openStepCapture("tow");
		await typeText("Odometer", "48.210");
		await pressWithoutSync("Odometer unreadable", "checkbox");
		expect(await getAutosavedTypeData()).toEqual({ pickupOdometer: "unreadable" });

		await pressWithoutSync("Odometer unreadable", "checkbox");

		expect(await getAutosavedTypeData()).toEqual({ pickupOdometer: 48210 });
	});

	test("lets a screen reader set the fuel level from empty upwards", async () => {
		const { getAutosavedTypeData } = await openStepCapture("tow");
		const event = { nativeEvent: { actionName: "increment" } };

		await act(async () => fireEvent(screen.getByRole("adjustable"), "accessibilityAction", event));
		await act(async () => fireEvent(screen.getByRole("adjustable"), "accessibilityAction", event));

		expect(await getAutosavedTypeData()).toEqual({ fuelLevel: 1 });
	});

	test("stores only the answered checklist items", async () => {
		const { getAutosavedTypeData } = await openStepCapture("tow");

		await pressWithoutSync("Scene made safe", "checkbox");
		await pressWithoutSync("Scene made safe", "checkbox");
		await pressWithoutSync("Keys received", "checkbox");
		await pressWithoutSync("Not applicable: Keys received", "switch");

		expect(await getAutosavedTypeData()).toEqual({
			loadingChecklist: { keysReceived: "notApplicable" },
		});
	});
});

test("adds, counts and removes parts", async () => {
	const { getAutosavedTypeData } = await openStepCapture("repair");

	await pressWithoutSync("Battery");
	await pressWithoutSync("Add a part by name");
	await typeText("Part 2", "Clamp");
	await pressWithoutSync("One more Clamp");
	await pressWithoutSync("Remove Battery");

	expect(await getAutosavedTypeData()).toEqual({ parts: [{ name: "Clamp", quantity: 2 }] });
});

test("offers the member as the recipient of a redelivery", async () => {
	const { getAutosavedTypeData } = await openStepCapture("redelivery");

	await pressWithoutSync("Use Amelia Hart");

	expect(await getAutosavedTypeData()).toEqual({ recipientName: "Amelia Hart" });
});

test("shows the answers of a finished mission as text", async () => {
	const { receiveChanges } = await openStepCapture("repair");

	await receiveChanges({
		status: "finished",
		closedAt: "2027-01-10T14:00:00Z",
		typeData: { diagnosis: "Flat battery" },
	});

	expect(await screen.findByText(/mission is finished/)).toBeOnTheScreen();
	expect(screen.getByText("Flat battery")).toBeOnTheScreen();
	expect(screen.queryByLabelText("Diagnosis")).toBeNull();
});
