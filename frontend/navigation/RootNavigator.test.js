import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "../App.js";
import { createMissionRecord, receiveMission, scriptServer } from "../jest/dispatchSamples.js";
// Makes React Query notify inside act().
import "../jest/renderApp.js";
import { createProblem } from "../jest/scriptedServer.js";
import { startPhone } from "../jest/startPhone.js";
import { createServices } from "../services/createServices.js";

async function renderRoot(phone) {
	render(<App services={phone.app} />);
	await act(phone.settle);
}

test("returns to Sign-in with a notice after a 401", async () => {
	const phone = await startPhone();
	await renderRoot(phone);

	phone.server.intercept = () => createProblem(401, "unauthenticated");
	await act(() => phone.services.sync.requestCycle());

	expect(await screen.findByText("Your session has ended")).toBeOnTheScreen();
});

test("names the missing fields of an empty sign-in", async () => {
	const phone = await startPhone();
	await phone.app.session.signOut();
	await renderRoot(phone);

	await act(async () => fireEvent.press(screen.getByRole("button", { name: "Sign in" })));

	expect(screen.getByText("Enter an e-mail address.")).toBeOnTheScreen();
	expect(screen.getByText("Enter your password.")).toBeOnTheScreen();
});

test("drops an open screen whose module is switched off", async () => {
	const phone = await startPhone();
	const responses = { "/technicians": { status: 200, data: { technicians: [] } } };
	scriptServer(phone, { responses, user: { role: "dispatcher" } });
	await renderRoot(phone);
	fireEvent.press(screen.getByRole("button", { name: "Technicians" }));
	await act(phone.settle);
	expect(screen.getByRole("button", { name: "Back" })).toBeOnTheScreen();

	scriptServer(phone, { user: { role: "dispatcher", moduleOverrides: { dispatch: false } } });
	await act(phone.settle);

	expect(screen.queryByRole("button", { name: "Back" })).toBeNull();
	expect(screen.getByText("No missions yet")).toBeOnTheScreen();
});

test("opens the mission of a tapped notification once", async () => {
	const phone = await startPhone();
	const record = createMissionRecord();
	await receiveMission(phone, record);
	await renderRoot(phone);

	for (let tapCount = 0; tapCount < 2; tapCount += 1) {
		act(() => phone.device.tapNotification({ missionId: record.id }));
		await act(phone.settle);
	}

	expect(screen.getAllByLabelText("Back", { includeHiddenElements: true })).toHaveLength(1);
});

test("explains a failed start, and opens the dashboard on a retry", async () => {
	const phone = await startPhone();
	const adapters = phone.device.restart();
	jest.spyOn(adapters.tokenStorage, "read").mockRejectedValueOnce(new Error("keychain is locked"));
	phone.app = createServices(adapters);
	await renderRoot(phone);
	expect(screen.getByText("Layby couldn’t start")).toBeOnTheScreen();

	fireEvent.press(screen.getByRole("button", { name: "Try again" }));
	await act(phone.settle);

	expect(await screen.findByText("No missions yet")).toBeOnTheScreen();
});
