import { getPeriod } from "../domain/collections.js";
import { SAM, scriptServer } from "../jest/dispatchSamples.js";
import { START_TIME_MS } from "../jest/scriptedServer.js";
import { startPhone } from "../jest/startPhone.js";
import { takePayment } from "../jest/takePayment.js";

const TODAY = getPeriod("today", START_TIME_MS);

let phone;
let missionId;

beforeEach(async () => {
	phone = await startPhone();
	missionId = await phone.createMission();
});

function listCollected() {
	return phone.services.collections.listOwn(TODAY);
}

async function transferMissionAway() {
	phone.server.missions.delete(missionId);
	phone.server.decide = () => ({ outcome: "applied", supersededFields: [] });
	phone.server.nextPage = { removedIds: [missionId] };
	await phone.setOnline(true);
	await phone.settle();
}

async function refreshWith(payments) {
	scriptServer(phone, { responses: { "/collections/own": { status: 200, data: { payments } } } });
	await phone.services.collections.refreshOwn(TODAY);
}

test("includes a payment that is not sent yet", async () => {
	await phone.setOnline(false);
	await takePayment(phone, missionId);

	const { reference } = await phone.getMission(missionId);
	expect(await listCollected()).toMatchObject([{ amountMinor: 4500, reference, isQueued: true }]);
});

test("excludes a payment that is voided offline", async () => {
	await phone.setOnline(false);
	const id = await takePayment(phone, missionId);
	await phone.services.payments.void({ id, missionId }, "Wrong amount");

	expect(await listCollected()).toEqual([]);
});

test("excludes a payment that the server rejected", async () => {
	phone.server.intercept = ({ url, body }) =>
		url === "/payments"
			? {
					status: 200,
					data: { results: [{ id: body.operationId, outcome: "rejected" }], missions: [] },
				}
			: null;
	await takePayment(phone, missionId);
	await phone.settle();

	expect(await listCollected()).toEqual([]);
});

test("keeps a payment that was sent after its mission went to someone else", async () => {
	await phone.setOnline(false);
	const id = await takePayment(phone, missionId);

	await transferMissionAway();

	expect(await phone.getMission(missionId)).toBeNull();
	expect(await listCollected()).toMatchObject([{ id, amountMinor: 4500 }]);
});

test("counts a pulled card capture, and no payment of another technician", async () => {
	await phone.setOnline(false);
	await takePayment(phone, missionId, { method: "card" });
	const [card] = (await phone.getMission(missionId)).payments;
	await phone.setOnline(true);
	const captured = { ...card, state: "captured" };

	phone.server.updateMission(missionId, {
		payments: [captured, { ...captured, id: "other", createdBy: SAM.id }],
	});
	await phone.settle();

	expect(await listCollected()).toMatchObject([{ id: card.id }]);
});

describe("refreshOwn", () => {
	let payment;

	beforeEach(async () => {
		await takePayment(phone, missionId);
		await phone.settle();
		[payment] = await listCollected();
	});

	test("adds a payment that this phone never held", async () => {
		await refreshWith([payment, { ...payment, id: "earlier-phone" }]);

		expect(await listCollected()).toHaveLength(2);
	});

	test("removes a voided payment, and an outdated answer does not restore it", async () => {
		await refreshWith([{ ...payment, state: "voided" }]);
		await refreshWith([payment]);

		expect(await listCollected()).toEqual([]);
	});
});
