import { startPhone } from "../jest/startPhone.js";

const countPulls = (phone) => phone.server.listRequests("/missions").length;

test("pulls on a server event", async () => {
	const phone = await startPhone();
	const pullCount = countPulls(phone);

	phone.device.receiveSocketMessage({ type: "mission:assigned", data: { missionId: "1" } });
	await new Promise(setImmediate);

	expect(countPulls(phone)).toBe(pullCount + 1);
});

test("reconnects and pulls when the socket silently stops delivering", async () => {
	const phone = await startPhone();
	const pullCount = countPulls(phone);
	phone.device.setSocketSilent(true);

	phone.device.advanceTime(50_000);
	await new Promise(setImmediate);

	expect(countPulls(phone)).toBe(pullCount + 1);
});

test("closes the socket on sign-out", async () => {
	const phone = await startPhone();
	await phone.app.session.signOut();
	expect(phone.device.countOpenSockets()).toBe(0);
});
