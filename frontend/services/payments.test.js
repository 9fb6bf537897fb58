import { createProblem } from "../jest/scriptedServer.js";
import { startPhone } from "../jest/startPhone.js";

const TERMS = { amountMinor: 4500, currency: "GBP", currencyDigits: 2, reason: "Call-out fee" };
const DRAFT = { amount: "45", method: "cash", reason: "Call-out fee" };

let phone;
let missionId;

beforeEach(async () => {
	phone = await startPhone();
	missionId = await phone.createMission();
});

async function validatePayment(method) {
	const size = { width: 600, height: 300 };
	const uri = await phone.app.adapters.viewCapture.capturePng(null, size);
	const signature = { uri, ...size, signerName: "Amelia Hart" };
	const id = await phone.services.payments.validate(missionId, { ...TERMS, method }, signature);
	return (await phone.getMission(missionId)).payments.find((payment) => payment.id === id);
}

/** Returns a card payment that the server holds. */
async function validateCardPayment() {
	const payment = await validatePayment("card");
	phone.server.updateMission(missionId, { payments: [payment] });
	await phone.settle();
	return payment;
}

describe("validate", () => {
	test("stores the payment with the member's signature while offline", async () => {
		await phone.setOnline(false);
		await validatePayment("cash");

		const { payments, media } = await phone.getMission(missionId);
		expect(payments).toMatchObject([{ amountMinor: 4500, state: "validated" }]);
		expect(media).toMatchObject([
			{ id: payments[0].memberSignatureId, category: "payment", signer: "member" },
		]);
	});

	test("sends the signature's record before the payment", async () => {
		await phone.setOnline(false);
		await validatePayment("cash");
		phone.server.requests.length = 0;
		await phone.setOnline(true);

		const urls = phone.server.requests.map(({ url }) => url);
		expect(urls.filter((url) => url === "/sync" || url === "/payments")).toEqual([
			"/sync",
			"/payments",
		]);
	});

	test("deletes the draft", async () => {
		await phone.services.payments.saveDraft(missionId, DRAFT);
		await validatePayment("cash");
		expect(await phone.services.payments.getDraft(missionId)).toBeNull();
	});

	test("keeps the draft and stores no signature while a card is unresolved", async () => {
		const cardPayment = await validateCardPayment();
		phone.server.updateMission(missionId, {
			payments: [{ ...cardPayment, cardAttempt: { state: "waiting" } }],
		});
		await phone.settle();
		await phone.services.payments.saveDraft(missionId, DRAFT);

		await expect(validatePayment("cash")).rejects.toMatchObject({
			code: "card_attempt_unresolved",
		});
		expect((await phone.getMission(missionId)).media).toHaveLength(1);
		expect(await phone.services.payments.getDraft(missionId)).toEqual(DRAFT);
	});
});

describe("saveDraft", () => {
	test("survives a restart", async () => {
		await phone.services.payments.saveDraft(missionId, DRAFT);
		await phone.restart();
		expect(await phone.services.payments.getDraft(missionId)).toEqual(DRAFT);
	});

	test("removes a draft whose text was cleared", async () => {
		await phone.services.payments.saveDraft(missionId, DRAFT);
		await phone.services.payments.saveDraft(missionId, { ...DRAFT, amount: " ", reason: "" });
		expect(await phone.services.payments.getDraft(missionId)).toBeNull();
	});
});

describe("void", () => {
	test("queues the whole payment with its reason", async () => {
		await phone.setOnline(false);
		const payment = await validatePayment("cash");
		await phone.services.payments.void(payment, "Wrong amount");
		await phone.setOnline(true);

		expect(phone.server.listRequests("/payments").map(({ body }) => body.payment)).toMatchObject([
			{ id: payment.id, state: "validated" },
			{ id: payment.id, state: "voided", voidReason: "Wrong amount", amountMinor: 4500 },
		]);
	});

	test("refuses a captured payment", async () => {
		const payment = await validateCardPayment();
		phone.server.updateMission(missionId, { payments: [{ ...payment, state: "captured" }] });
		await phone.settle();

		await expect(phone.services.payments.void(payment, "Wrong amount")).rejects.toMatchObject({
			code: "payment_read_only",
		});
	});
});

describe("chargeCard", () => {
	async function chargeWithLostAnswer(payment) {
		phone.server.intercept = ({ url }) => {
			if (url.endsWith("/card-attempts")) {
				phone.device.setOnline(false);
				return createProblem(503, "service_unavailable");
			}
			return null;
		};
		await expect(phone.services.payments.chargeCard(payment)).rejects.toThrow();
	}

	test("refuses a void after a lost answer, even after a restart", async () => {
		const payment = await validateCardPayment();
		await chargeWithLostAnswer(payment);
		await phone.restart();

		await expect(phone.services.payments.void(payment, "Paid another way")).rejects.toMatchObject({
			code: "card_attempt_unresolved",
		});
	});

	test("never sends the request again by itself", async () => {
		const payment = await validateCardPayment();
		await chargeWithLostAnswer(payment);
		await phone.restart();
		await phone.setOnline(true);

		const url = `/missions/${missionId}/payments/${payment.id}/card-attempts`;
		expect(phone.server.listRequests(url)).toHaveLength(1);
	});

	test("releases the payment once a pull shows no attempt", async () => {
		await chargeWithLostAnswer(await validateCardPayment());
		await phone.setOnline(true);
		expect(await phone.services.payments.listCardRequests()).toEqual([]);
	});

	test("releases the payment when the server refuses the attempt", async () => {
		const payment = await validateCardPayment();
		phone.server.intercept = ({ url }) =>
			url.endsWith("/card-attempts") ? createProblem(409, "card_terminal_missing") : null;

		await expect(phone.services.payments.chargeCard(payment)).rejects.toMatchObject({
			code: "card_terminal_missing",
		});
		expect(await phone.services.payments.listCardRequests()).toEqual([]);
	});
});
