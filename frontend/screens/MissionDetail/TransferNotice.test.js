import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ALEX, createTransferringRecord, SAM, scriptServer } from "../../jest/dispatchSamples.js";
import { renderApp } from "../../jest/renderApp.js";
import { startPhone } from "../../jest/startPhone.js";
import { HOUR_MS, MINUTE_MS } from "../../utils/time.js";
import { TransferNotice } from "./TransferNotice.js";

const INCOMING = createTransferringRecord({ from: SAM, to: ALEX });

function renderNotice(phone, mission) {
	return renderApp(phone, () => <TransferNotice mission={mission} />);
}

test("counts down on the server's clock when the phone's is 2 hours fast", async () => {
	const phone = await startPhone({ clockOffsetMs: 2 * HOUR_MS });
	await renderNotice(phone, INCOMING);

	act(() => phone.device.advanceTime(8000));

	expect(screen.getByText("From Sam Okafor · expires in 9:52")).toBeOnTheScreen();
});

test("shows no negative time on a phone that has not heard of the expiry", async () => {
	const phone = await startPhone();
	await phone.setOnline(false);
	await renderNotice(phone, INCOMING);

	await act(async () => {
		phone.device.advanceTime(11 * MINUTE_MS);
		await phone.settle();
	});

	expect(screen.getByText("From Sam Okafor · time is up")).toBeOnTheScreen();
});

test("offers the sender no answer", async () => {
	await renderNotice(await startPhone(), createTransferringRecord({ from: ALEX, to: SAM }));
	expect(screen.getByText(/^To Sam Okafor/)).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Accept" })).toBeNull();
});

test("disables the answers while offline", async () => {
	const phone = await startPhone();
	await phone.setOnline(false);
	await renderNotice(phone, INCOMING);
	expect(screen.getByRole("button", { name: "Accept" })).toBeDisabled();
});

test("leaves the mission after declining", async () => {
	const phone = await startPhone();
	const declineUrl = "/missions/mission-1/transfers/transfer-1/decline";
	scriptServer(phone, { responses: { [declineUrl]: { status: 204 } } });
	const { hasGoneBack } = await renderNotice(phone, INCOMING);

	fireEvent.press(screen.getByRole("button", { name: "Decline" }));

	await waitFor(() => expect(hasGoneBack()).toBe(true));
});
