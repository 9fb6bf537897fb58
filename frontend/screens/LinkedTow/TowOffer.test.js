import { act, screen } from "@testing-library/react-native";
import { pressControl, typeText } from "../../jest/formActions.js";
import { renderMissionScreen } from "../../jest/renderMissionScreen.js";
import { SECOND_MS } from "../../utils/time.js";
import { StepCaptureScreen } from "../StepCapture/StepCaptureScreen.js";

async function openTowSheet() {
	const { phone } = await renderMissionScreen(StepCaptureScreen);
	for (const [name, role] of [["No", "radio"], ["Tow this vehicle"]]) {
		await pressControl(phone, name, role);
		await act(async () => phone.device.advanceTime(SECOND_MS));
	}
	return phone;
}

test("offers no tow for a fixed vehicle", async () => {
	const { press } = await renderMissionScreen(StepCaptureScreen);

	await press("Yes", "radio");

	expect(screen.queryByRole("button", { name: "Tow this vehicle" })).toBeNull();
});

test("asks for the garage's name", async () => {
	const phone = await openTowSheet();

	await pressControl(phone, "Create towing mission");

	expect(screen.getByText("Enter the garage’s name.")).toBeOnTheScreen();
});

test("replaces the offer with the link to the new tow", async () => {
	const phone = await openTowSheet();
	typeText("Garage’s name", " Calder  Motors ");

	await pressControl(phone, "Create towing mission");

	expect(screen.getByText(/^LB-.* · Calder Motors$/)).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Tow this vehicle" })).toBeNull();
});
