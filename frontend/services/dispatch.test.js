import { ALEX, createTransferringRecord, SAM, scriptServer } from "../jest/dispatchSamples.js";
import { createProblem } from "../jest/scriptedServer.js";
import { startPhone } from "../jest/startPhone.js";

const REQUEST = { toUserId: SAM.id, reason: "End of shift" };

async function startPhoneWithUnsentMission(createResponses) {
	const phone = await startPhone();
	phone.server.intercept = ({ url }) =>
		url === "/sync" ? createProblem(503, "service_unavailable") : null;
	const missionId = await phone.createMission();
	const transferUrl = `/missions/${missionId}/transfers`;
	scriptServer(phone, { responses: createResponses(transferUrl) });
	phone.server.requests.length = 0;
	return { phone, missionId, transferUrl };
}

test("sends the mission's operations before a transfer request, and pulls after it", async () => {
	const { phone, missionId, transferUrl } = await startPhoneWithUnsentMission((url) => ({
		[url]: { status: 204 },
	}));

	await phone.services.dispatch.requestTransfer(missionId, REQUEST);

	const urls = phone.server.requests.map(({ url }) => url);
	expect(urls[0]).toBe("/sync");
	expect(urls.slice(urls.indexOf(transferUrl))).toContain("/missions");
});

test("requests no transfer while the mission's operations cannot be sent", async () => {
	const { phone, missionId, transferUrl } = await startPhoneWithUnsentMission(() => ({
		"/sync": createProblem(503, "service_unavailable"),
	}));

	await expect(phone.services.dispatch.requestTransfer(missionId, REQUEST)).rejects.toMatchObject({
		code: "service_unavailable",
	});
	expect(phone.server.listRequests(transferUrl)).toEqual([]);
});

test("passes on the refusal of an answer that came too late", async () => {
	const phone = await startPhone();
	const acceptUrl = "/missions/mission-1/transfers/transfer-1/accept";
	scriptServer(phone, { responses: { [acceptUrl]: createProblem(409, "transfer_ended") } });

	const mission = createTransferringRecord({ from: SAM, to: ALEX });

	await expect(phone.services.dispatch.acceptTransfer(mission)).rejects.toMatchObject({
		code: "transfer_ended",
	});
});
