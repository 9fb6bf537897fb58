import { randomUUID } from "node:crypto";
import { createTerminalClient } from "../../e2e/support/terminal.js";
import { HOUR_MS } from "../../frontend/utils/time.js";
import { addSignature } from "../seed/evidence.js";
import { seedMission as seedCompanyMission } from "../seed/mission.js";
import { expect, expectProblem, expectRejection, test as baseTest } from "./fixtures.js";
import { buildMediaChange, postPayment, pushOne } from "./operations.js";

const test = baseTest.extend({
	/** A signed cash payment that is not recorded yet. */
	async payment({ technician, seedMission }, provide) {
		const mission = await seedMission();
		const signature = { signer: "member", category: "payment" };
		await provide({
			id: randomUUID(),
			missionId: mission.id,
			amountMinor: 4500,
			currency: "GBP",
			method: "cash",
			reason: "Call-out fee",
			memberSignatureId: await addSignature(technician, mission, signature),
			state: "validated",
			createdAt: "2026-03-01T09:30:00Z",
		});
	},

	/** `chargeCard(payment, isApproved)` records a card payment and starts its attempt. */
	chargeCard: ({ stack, company, technician }, provide) =>
		provide(async (payment, isApproved) => {
			await setTerminalOutcome(stack, company, isApproved);
			await postPayment(technician, { ...payment, method: "card" });
			await startAttempt(technician, payment);
		}),
});

function setTerminalOutcome({ control, cardTerminals }, { terminalId }, isApproved) {
	if (control) {
		const body = new URLSearchParams({ cardOutcome: isApproved ? "approved" : "declined" });
		return fetch(control.url, { method: "POST", body });
	}
	return createTerminalClient(cardTerminals.url, terminalId).setDefaultOutcome(
		isApproved ? "approve" : "decline",
	);
}

function startAttempt(user, { missionId, id }) {
	return user.api.post(`/missions/${missionId}/payments/${id}/card-attempts`, { id: randomUUID() });
}

function pollPayments(platform, { missionId }) {
	return expect.poll(async () => (await platform.getMission(missionId)).payments);
}

test("records a signed cash payment", async ({ technician, payment }) => {
	expect((await postPayment(technician, payment)).mission.payments).toMatchObject([
		{ ...payment, currencyDigits: 2, createdBy: technician.id, isLate: false },
	]);
});

test("records a replayed payment once", async ({ technician, payment }) => {
	const operationId = randomUUID();
	const expected = await postPayment(technician, payment, operationId);
	expect(await postPayment(technician, payment, operationId)).toEqual(expected);
});

for (const [description, changes, code] of [
	["no signature", { memberSignatureId: randomUUID() }, "signature_missing"],
	["an amount of zero", { amountMinor: 0 }, "validation_failed"],
	["an amount over 10,000.00", { amountMinor: 1_000_001 }, "validation_failed"],
	["the state captured", { state: "captured" }, "validation_failed"],
]) {
	test(`rejects a payment with ${description}`, async ({ technician, payment }) => {
		expectRejection(await postPayment(technician, { ...payment, ...changes }), code);
	});
}

for (const [description, changes, code] of [
	["a second payment on one signature", { id: randomUUID() }, "signature_missing"],
	["a changed amount", { amountMinor: 9000 }, "payment_read_only"],
	["a void without a reason", { state: "voided" }, "validation_failed"],
]) {
	test(`rejects ${description}`, async ({ technician, payment }) => {
		await postPayment(technician, payment);
		expectRejection(await postPayment(technician, { ...payment, ...changes }), code);
	});
}

test("voids a payment with its reason", async ({ technician, payment }) => {
	const changes = { state: "voided", voidReason: "Wrong amount" };
	await postPayment(technician, payment);

	const { mission } = await postPayment(technician, { ...payment, ...changes });

	expect(mission.payments).toMatchObject([changes]);
});

test("keeps the signature of a payment", async ({ technician, payment }) => {
	const [signature] = (await postPayment(technician, payment)).mission.media;
	const result = await pushOne(technician, buildMediaChange("delete", signature));
	expectRejection(result, "payment_read_only");
});

test("captures an approved card", async ({ platform, payment, chargeCard }) => {
	await chargeCard(payment, true);
	await pollPayments(platform, payment).toMatchObject([
		{ state: "captured", providerRef: expect.any(String), cardAttempt: { state: "approved" } },
	]);
});

test("fails the payment of a declined card", async ({ platform, payment, chargeCard }) => {
	await chargeCard(payment, false);
	await pollPayments(platform, payment).toMatchObject([
		{ state: "failed", cardAttempt: { state: "declined", failureReason: "Refusal" } },
	]);
});

test("refuses a card attempt on a cash payment", async ({ technician, payment }) => {
	await postPayment(technician, payment);
	await expectProblem(startAttempt(technician, payment), 409, "payment_read_only");
});

test("refuses a card attempt without a terminal", async ({ company, seedMission }) => {
	const assignee = company.secondTechnician;
	const [payment] = (await seedMission({ assignee, payments: [{ method: "card" }] })).payments;
	await expectProblem(startAttempt(assignee, payment), 409, "card_terminal_missing");
});

test.describe("collections", () => {
	const PAYMENTS = [{ amountMinor: 4500 }, { amountMinor: 500 }, { voidReason: "Duplicate" }];

	function getPeriodQuery() {
		const [from, to] = [-HOUR_MS, HOUR_MS].map((offsetMs) => new Date(Date.now() + offsetMs));
		return new URLSearchParams({ from: from.toISOString(), to: to.toISOString() });
	}

	test("totals what each user collected", async ({ newCompany }) => {
		await seedCompanyMission(newCompany, { payments: PAYMENTS });
		const { totals } = await newCompany.admin.api.get(`/collections?${getPeriodQuery()}`);
		expect(totals).toMatchObject([
			{ userId: newCompany.technician.id, method: "cash", amountMinor: 5000, paymentCount: 2 },
		]);
	});

	test("lists the caller's payments in every state", async ({ newCompany }) => {
		const { reference } = await seedCompanyMission(newCompany, { payments: PAYMENTS });
		const { payments } = await newCompany.technician.api.get(
			`/collections/own?${getPeriodQuery()}`,
		);
		expect(payments).toMatchObject(
			["validated", "validated", "voided"].map((state) => ({ reference, state })),
		);
	});
});
