import assert from "node:assert/strict";
import { isUnresolved } from "../../../frontend/domain/payments.js";
import {
	checkEvidenceRefusal,
	downloadFile,
	findById,
	findRejection,
	listAcknowledged,
} from "./writes.js";

function listPayments({ missions }) {
	return [...missions.values()].flatMap((mission) => mission.payments);
}

export async function checkPayments(state) {
	const { ledger } = state;
	for (const write of listAcknowledged(state, ledger.listWrites("payment"))) {
		const payment = findById(write.mission.payments, write.id);
		if (!payment) {
			if (findRejection(state, "create", write.id)?.error.code !== "card_attempt_unresolved") {
				checkEvidenceRefusal(state, write, "Payment");
			}
			continue;
		}
		assert.equal(payment.amountMinor, write.amountMinor, "A payment has another amount");
		const signature = findById(write.mission.media, payment.memberSignatureId);
		assert.deepEqual(await downloadFile(state, signature), write.bytes, "A file has other bytes");
	}
	for (const { mission, id } of listAcknowledged(state, ledger.listWrites("void"))) {
		const isVoided = findById(mission.payments, id)?.state === "voided";
		assert.ok(isVoided || findRejection(state, "update", id), `The void of payment ${id} is lost`);
	}
	const amounts = listPayments(state).map(({ amountMinor }) => amountMinor);
	assert.equal(new Set(amounts).size, amounts.length, "A payment is stored twice");
}

/** Each payment's amount is unique, so it identifies the payment in a terminal's own record. */
export function checkCardCharges(state) {
	const transactions = state.terminalStates.flatMap(({ payments }) => payments);
	const charges = transactions.filter(({ result }) => result === "Approved");
	const captured = listPayments(state).filter((payment) => payment.state === "captured");
	assert.deepEqual(
		charges.map(({ amount, providerRef }) => `${amount} ${providerRef}`).sort(),
		captured.map(({ amountMinor, providerRef }) => `${amountMinor / 100} ${providerRef}`).sort(),
		"The terminals' charges are not the captured payments",
	);
	for (const { id, amountMinor } of listPayments(state)) {
		const tapCount = state.ledger.listWrites("charge").filter((write) => write.id === id).length;
		const sentCount = transactions.filter(({ amount }) => amount === amountMinor / 100).length;
		assert.ok(sentCount <= tapCount, `${tapCount} charges of payment ${id} became ${sentCount}`);
	}
	for (const { rejectedServiceIdCount } of state.terminalStates) {
		assert.equal(rejectedServiceIdCount, 0, "A terminal received a request twice");
	}
}

export async function checkCardsAreResolved(state) {
	assert.deepEqual(listPayments(state).filter(isUnresolved), []);
	for (const { services } of state.phones) {
		assert.deepEqual(await services.payments.listCardRequests(), []);
	}
}
