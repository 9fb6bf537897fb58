import { createProblem } from "../../jest/scriptedServer.js";
import { startPhone } from "../../jest/startPhone.js";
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
