import { act, fireEvent, screen } from "@testing-library/react-native";
import { createDeliveredMission } from "../../jest/dropOffSamples.js";
import { renderApp } from "../../jest/renderApp.js";
import { startPhone } from "../../jest/startPhone.js";
import { DropOffScreen } from "./DropOffScreen.js";

async function renderFilledForm({ hasPhoto, email }) {
	const phone = await startPhone();
	const missionId = await createDeliveredMission(phone);
	if (hasPhoto) {
		await phone.addPhoto(missionId, "dropOff");
	}
	await renderApp(phone, DropOffScreen, { missionId });
	fireEvent.changeText(screen.getByLabelText("Where is the vehicle?"), "  Bay   3 ");
	fireEvent.changeText(screen.getByLabelText("Garage’s e-mail"), email);
	for (const name of ["Letterbox", "Save drop-off"]) {
		fireEvent.press(screen.getByRole("button", { name }));
		await act(phone.settle);
	}
	return (await phone.getMission(missionId)).dropOff;
}

test("stores the details as clean text", async () => {
	const actual = await renderFilledForm({ hasPhoto: true, email: " Pat@Example.com " });

	expect(actual).toMatchObject({
		vehicleLocation: "Bay 3",
		keyLocation: "Letterbox",
		delivery: { recipient: "pat@example.com" },
	});
});

test("asks for the photo before it saves", async () => {
	const actual = await renderFilledForm({ hasPhoto: false, email: "pat@example.com" });

	expect(screen.getByText("Take a photo of where it’s parked.")).toBeOnTheScreen();
	expect(actual).toBeUndefined();
});

test("refuses an incomplete e-mail address", async () => {
	expect(await renderFilledForm({ hasPhoto: true, email: "pat@" })).toBeUndefined();
});
