import { OUTCOMES } from "../../servers/terminal.js";
import {
	applyCardRequests,
	getPaymentStage,
	isChargeable,
	isUnresolved,
	isVoidable,
} from "../../../frontend/domain/payments.js";
import { captureImage, SIGNATURE } from "./evidenceActions.js";
import { NETWORK_FAULTS } from "./network.js";

function recordPayment(context, method) {
	const { ledger, phone, services, mission } = context;
	const { bytes, ...image } = captureImage(context, "image/png");
	const amountMinor = ledger.createUniqueNumber();
	const terms = { amountMinor, currency: "GBP", method, reason: "Call-out" };
	const signature = { ...image, ...SIGNATURE };
	const write = { kind: "payment", phone, missionId: mission.id, amountMinor, bytes };
	return ledger.recordWrite(write, async () => ({
		id: await services.payments.validate(mission.id, terms, signature),
	}));
}

async function chargeCard({ ledger, phone, services, mission, terminals, activity, pick }, id) {
	await terminals.setNextOutcome(phone.user, pick(Object.keys(OUTCOMES)));
	await activity.waitUntilIdle();
	const payments = applyCardRequests(mission.payments, await services.payments.listCardRequests());
	if (!services.sync.status.get().isOnline || payments.some(isUnresolved)) {
		return;
	}
	// A pull precedes the request that starts the attempt, so the second fault meets that request.
	phone.network.planFaults([null, pick([null, pick(Object.keys(NETWORK_FAULTS))])]);
	await ledger.recordWrite({ kind: "charge", phone, missionId: mission.id, id }, async () => {
		await services.payments.chargeCard({ id, missionId: mission.id });
	});
}

const isWaiting = (payment) => getPaymentStage(payment) === "waiting";
const canRecord = (mission, permissions) => permissions.canRecord;

export const PAYMENT_ACTIONS = {
	takeCash: { weight: 3, isOffered: canRecord, run: (context) => recordPayment(context, "cash") },
	takeCard: {
		weight: 4,
		needsResponses: true,
		isOffered: canRecord,
		run: async (context) => chargeCard(context, (await recordPayment(context, "card")).id),
	},
	retryCard: {
		weight: 6,
		needsResponses: true,
		isOffered: (mission, permissions) =>
			permissions.canRecord && mission.payments.some(isChargeable),
		run: (context) =>
			chargeCard(context, context.pick(context.mission.payments.filter(isChargeable)).id),
	},
	cancelCard: {
		weight: 3,
		needsResponses: true,
		isOffered: (mission) => mission.payments.some(isWaiting),
		run: ({ services, mission }) =>
			services.payments.cancelCharge(mission.payments.find(isWaiting)),
	},
	voidPayment: {
		weight: 3,
		isOffered: (mission, permissions) => permissions.canRecord && mission.payments.some(isVoidable),
		run({ ledger, phone, services, mission, pick }) {
			const payment = pick(mission.payments.filter(isVoidable));
			const write = { kind: "void", phone, missionId: mission.id, id: payment.id };
			return ledger.recordWrite(write, async () => {
				await services.payments.void(payment, "Wrong amount");
			});
		},
	},
};

/** What the member and the administrator do at a terminal. */
export const TERMINAL_ACTIONS = {
	answerTerminal: {
		weight: 3,
		run: ({ terminals, pick }) => terminals.answerPayments(pick(Object.keys(OUTCOMES))),
	},
	advanceCardAttempts: { weight: 2, run: ({ terminals }) => terminals.advanceAttempts() },
};
