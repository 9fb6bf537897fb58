import { createProblem } from "../../jest/scriptedServer.js";
import { MISSION_INPUT, startPhone } from "../../jest/startPhone.js";
import { HOUR_MS, MINUTE_MS } from "../../utils/time.js";

test.each(["/sync", "/media"])("retries %s on time after the clock is set back", async (path) => {
	const phone = await startPhone();
	phone.server.intercept = ({ url }) =>
		url === path ? createProblem(500, "internal_error") : null;
	await phone.addPhoto(await phone.createMission());
	await phone.settle();
	phone.server.intercept = () => null;

	phone.device.setClockOffset(-2 * HOUR_MS);
	await phone.settle();
	phone.device.advanceTime(MINUTE_MS);
	await phone.settle();

	expect((await phone.services.queue.count()).pendingCount).toBe(0);
});

test("sends a local write once the JavaScript thread is idle", async () => {
	const phone = await startPhone();
	let reportIdle;
	phone.app.adapters.appState.waitForIdle = () => new Promise((resolve) => (reportIdle = resolve));
	const countPending = async () => (await phone.services.queue.count()).pendingCount;

	await phone.services.missions.create(MISSION_INPUT);
	await new Promise(setImmediate);
	expect(await countPending()).toBe(1);

	reportIdle();
	await new Promise(setImmediate);
	expect(await countPending()).toBe(0);
});
