import { getEntry, setEntry } from "../database/entries.js";
import { AppError } from "../domain/errors.js";
import { isBlankPaymentForm } from "../domain/paymentForm.js";
import { applyCardRequests, isUnresolved, isVoidable } from "../domain/payments.js";
import { deleteDraft } from "./drafts.js";

/** The IDs of payments whose request to charge the card has not been followed by a pull. */
const CARD_REQUESTS_KEY = "cardRequests";

function getDraftKey(missionId) {
	return `payment:${missionId}`;
}

async function getCardRequests(connection) {
	return (await getEntry(connection, CARD_REQUESTS_KEY)) ?? [];
}

/** Returns the mission's payments, or refuses while a card on it may still be charged. */
async function requireResolvedPayments(writer) {
	const mission = await writer.requireMission();
	const payments = applyCardRequests(mission.payments, await getCardRequests(writer.connection));
	if (payments.some(isUnresolved)) {
		throw new AppError("card_attempt_unresolved", `mission ${mission.id} has an open card attempt`);
	}
	return payments;
}

function enqueuePayment(writer, op, payment) {
	const { id, missionId, amountMinor, currency, method, reason } = payment;
	const { memberSignatureId, state, voidReason, createdAt } = payment;
	return writer.enqueue({
		entity: "payment",
		entityId: id,
		op,
		payload: {
			id,
			missionId,
			amountMinor,
			currency,
			method,
			reason,
			memberSignatureId,
			state,
			voidReason,
			createdAt,
		},
	});
}

export function createPaymentService({ adapters, api, database, store, sync, drafts, media }) {
	const sendingPaymentIds = new Set();
	let unsubscribe = null;

	function updateCardRequests(update) {
		return database.write(async (connection) =>
			setEntry(connection, CARD_REQUESTS_KEY, update(await getCardRequests(connection))),
		);
	}

	/** After a pull, the server's record says what became of each request that has ended. */
	async function clearEndedCardRequests() {
		if ((await database.read(getCardRequests)).length > 0) {
			await updateCardRequests((ids) => ids.filter((id) => sendingPaymentIds.has(id)));
		}
	}

	return {
		getDraft: (missionId) => drafts.get(getDraftKey(missionId)),
		removeDraft: (missionId) => drafts.remove(getDraftKey(missionId)),
		saveDraft: (missionId, values) =>
			isBlankPaymentForm(values)
				? drafts.remove(getDraftKey(missionId))
				: drafts.save(getDraftKey(missionId), values),
		listCardRequests: () => database.read(getCardRequests),

		/** Stores the member's signature and the payment together, and returns the payment ID. */
		async validate(missionId, terms, signature) {
			const id = adapters.createUuid();
			const createdAt = new Date(adapters.clock.now()).toISOString();

			async function writePayment(writer, memberSignatureId) {
				await requireResolvedPayments(writer);
				const payment = { ...terms, id, missionId, memberSignatureId, createdAt };
				await enqueuePayment(writer, "create", { ...payment, state: "validated" });
				await deleteDraft(writer.connection, getDraftKey(missionId));
			}

			const paymentSignature = { ...signature, signer: "member", category: "payment" };
			await media.addSignature(missionId, paymentSignature, { writeAlso: writePayment });
			return id;
		},

		void: ({ id, missionId }, voidReason) =>
			store.writeMission(missionId, async (writer) => {
				const payment = (await requireResolvedPayments(writer)).find((item) => item.id === id);
				if (!payment || !isVoidable(payment)) {
					throw new AppError("payment_read_only", `payment ${id} cannot be voided`);
				}
				await enqueuePayment(writer, "update", { ...payment, state: "voided", voidReason });
			}),

		/**
		 * The request is recorded before it leaves. If its answer is lost, the payment stays
		 * unresolved until a pull, so that nobody takes cash for a card that was charged.
		 */
		async chargeCard({ id, missionId }) {
			sendingPaymentIds.add(id);
			try {
				await sync.runOnline(missionId, async () => {
					await updateCardRequests((ids) => [...ids, id]);
					await api.startCardAttempt(missionId, id, adapters.createUuid());
				});
			} finally {
				sendingPaymentIds.delete(id);
				if (sync.status.get().errorCode === null) {
					await clearEndedCardRequests();
				}
			}
		},

		cancelCharge: ({ id, missionId }) =>
			sync.runOnline(missionId, () => api.cancelCardAttempt(missionId, id)),

		/** `outcome` is `{isCharged, providerRef}`, as an administrator read it on the terminal. */
		resolveCharge: ({ id, missionId }, outcome) =>
			sync.runOnline(missionId, () => api.resolveCardAttempt(missionId, id, outcome)),

		start() {
			unsubscribe = sync.subscribeToPulls(() =>
				clearEndedCardRequests().catch(adapters.crashReporter.captureError),
			);
		},
		stop: () => unsubscribe(),
	};
}
