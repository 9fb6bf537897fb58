import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createMissionRecord, createTechnician, scriptServer } from "../../jest/dispatchSamples.js";
import { renderApp } from "../../jest/renderApp.js";
import { createProblem } from "../../jest/scriptedServer.js";
import { startPhone } from "../../jest/startPhone.js";
import { TransferSheet } from "./TransferSheet.js";

const TRANSFER_URL = "/missions/mission-1/transfers";
const MISSION = createMissionRecord();
const TECHNICIANS = [
	createTechnician("Alex Morgan"),
	createTechnician("Sam Okafor"),
	createTechnician("Kim Doyle", { availability: "busy" }),
];

async function renderSheet({ technicians = TECHNICIANS, transferResponse = { status: 204 } } = {}) {
	const phone = await startPhone();
	const onClose = jest.fn();
	const responses = {
		"/technicians": { status: 200, data: { technicians } },
		[TRANSFER_URL]: transferResponse,
	};
	scriptServer(phone, { responses });
	await renderApp(phone, () => <TransferSheet mission={MISSION} isOpen onClose={onClose} />);
	return { server: phone.server, onClose };
}

function offerToSam(reason) {
	fireEvent.press(screen.getByText("Sam Okafor"));
	fireEvent.changeText(screen.getByLabelText("Reason"), reason);
	fireEvent.press(screen.getByRole("button", { name: "Send request" }));
}

test("lists only the other available technicians", async () => {
	await renderSheet();
	expect(screen.getByText("Sam Okafor")).toBeOnTheScreen();
	expect(screen.queryByText(/Alex Morgan|Kim Doyle/)).toBeNull();
});

test("says when nobody is available", async () => {
	await renderSheet({ technicians: [] });
	expect(screen.getByText("Nobody is available")).toBeOnTheScreen();
});

test("sends the request with its reason, then closes", async () => {
	const { server, onClose } = await renderSheet();

	offerToSam(" Flat tyre ");

	await waitFor(() => expect(onClose).toHaveBeenCalled());
	expect(server.listRequests(TRANSFER_URL)).toMatchObject([
		{ body: { toUserId: "user-sam", reason: "Flat tyre" } },
	]);
});

test("returns to the list when the target has become unavailable", async () => {
	await renderSheet({ transferResponse: createProblem(409, "target_unavailable") });

	offerToSam("Flat tyre");

	expect(await screen.findByText("That technician isn’t available.")).toBeOnTheScreen();
	expect(await screen.findByText("Transfer mission")).toBeOnTheScreen();
});
