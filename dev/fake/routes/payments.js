import { getEffectiveModules } from "../../../frontend/domain/modules.js";
import { getAmountLimits } from "../../../frontend/domain/money.js";
import { isUnresolved } from "../../../frontend/domain/payments.js";
import { getMission, isLate, requireEditRight, requireEvidenceRight } from "../access.js";
import { getCurrencyDigits } from "../companies.js";
import { applyToMission, changeMission } from "../missions.js";
import { executeCommands } from "../operations/index.js";
import { findMedia, isPaymentSignature } from "../operations/media.js";
import { createFieldProblem, Problem, requireLine } from "../problem.js";

const SIGNED_FIELDS = ["amountMinor", "currency", "method", "memberSignatureId"];

export function findPayment(mission, paymentId) {
	return mission.payments.find(({ id }) => id === paymentId);
}

export function requireResolvedAttempts(mission) {
	if (mission.payments.some(isUnresolved)) {
		throw new Problem("card_attempt_unresolved", "a card attempt of this mission has no outcome");
	}
}

function normalizePayment(input) {
	const currencyDigits = getCurrencyDigits(input.currency);
	const { minimum, maximum } = getAmountLimits(currencyDigits);
	if (input.amountMinor < minimum || input.amountMinor > maximum) {
		throw createFieldProblem("amountMinor", `must be from ${minimum} to ${maximum}`);
	}
	if (!["validated", "voided"].includes(input.state)) {
		throw createFieldProblem("state", "must be validated or voided");
	}
	const voidReason = input.state === "voided" ? requireLine(input.voidReason, "voidReason") : null;
	return { ...input, currencyDigits, voidReason };
}

function addPayment(context, mission, payload) {
	const { company, user } = context;
	requireResolvedAttempts(mission);
	const signature = findMedia(mission, payload.memberSignatureId);
	const isMemberSignature = signature?.category === "payment" && signature.signer === "member";
	if (!isMemberSignature || isPaymentSignature(mission, signature.id)) {
		throw new Problem("signature_missing", "memberSignatureId is not an unused payment signature");
	}
	applyToMission(context, mission, { entity: "payment", op: "create", payload });
	findPayment(mission, payload.id).isLate =
		isLate(mission, user.id) || !getEffectiveModules(company, user).payments;
}

/** Voiding is the one change that the member's signature survives. */
function updatePayment(context, mission, stored, payload) {
	if (SIGNED_FIELDS.some((name) => payload[name] !== stored[name])) {
		throw new Problem("payment_read_only", `${SIGNED_FIELDS.join(", ")} cannot change`);
	}
	if (payload.state === "validated" || stored.state === "voided") {
		return;
	}
	if (stored.state === "captured") {
		throw new Problem("payment_read_only", "a captured payment cannot be voided");
	}
	requireResolvedAttempts(mission);
	if (!stored.isLate || stored.createdBy !== context.user.id) {
		requireEditRight(mission, context.user);
	}
	applyToMission(context, mission, { entity: "payment", op: "update", payload });
}

function applyPayment(context, input) {
	const mission = getMission(context, input.missionId);
	const payload = normalizePayment(input);
	requireEvidenceRight(mission, context.user);
	const stored = findPayment(mission, payload.id);
	changeMission(context.company, mission, () =>
		stored
			? updatePayment(context, mission, stored, payload)
			: addPayment(context, mission, payload),
	);
}

export const paymentHandlers = {
	recordPayment(context) {
		const { operationId, payment } = context.body;
		const apply = () => applyPayment(context, payment);
		return executeCommands(context, [{ id: operationId, missionId: payment.missionId, apply }]);
	},
};
