import { isChargeable, isUnresolved } from "../../../frontend/domain/payments.js";
import { SECOND_MS } from "../../../frontend/utils/time.js";
import { getMission, requireEvidenceRight } from "../access.js";
import { requireAdmin, requireModule } from "../authentication.js";
import { changeMission, getTimestamp } from "../missions.js";
import { Problem, requireFound } from "../problem.js";
import { findPayment, requireResolvedAttempts } from "./payments.js";

/** Long enough to see the waiting screen and to cancel. */
const TERMINAL_DELAY_MS = 2 * SECOND_MS;
const TERMINAL_ID = "FAKE-1";
const FAILURE_REASONS = { declined: "Refusal", cancelled: "Aborted" };

function getPayment(mission, { parameters }) {
	return requireFound(findPayment(mission, parameters.paymentId), "payment");
}

function recordOutcome({ company }, mission, payment, state, providerRef) {
	changeMission(company, mission, () => {
		Object.assign(payment.cardAttempt, { state, failureReason: FAILURE_REASONS[state] ?? null });
		if (state === "approved") {
			Object.assign(payment, { state: "captured", providerRef: providerRef || null });
		} else if (state !== "unknown") {
			payment.state = "failed";
		}
	});
}

export const cardHandlers = {
	startCardAttempt(context) {
		const { state, company, user, body } = context;
		const mission = getMission(context);
		const payment = getPayment(mission, context);
		if (company.internal.cardAttemptIds.has(body.id)) {
			return;
		}
		requireEvidenceRight(mission, user);
		requireModule(context, "payments");
		if (!user.hasCardTerminal) {
			throw new Problem("card_terminal_missing", "the user has no card terminal");
		}
		requireResolvedAttempts(mission);
		if (!isChargeable(payment)) {
			throw new Problem("payment_read_only", `a ${payment.state} payment cannot be captured`);
		}

		const attempt = {
			id: body.id,
			state: "waiting",
			failureReason: null,
			createdAt: getTimestamp(),
		};
		company.internal.cardAttemptIds.add(attempt.id);
		changeMission(company, mission, () => {
			Object.assign(payment, { state: "validated", cardAttempt: attempt });
		});
		setTimeout(() => {
			if (attempt.state === "waiting") {
				const providerRef = `${TERMINAL_ID}.${attempt.id.slice(0, 8)}`;
				recordOutcome(context, mission, payment, state.switches.cardOutcome, providerRef);
			}
		}, TERMINAL_DELAY_MS).unref();
	},

	cancelCardAttempt(context) {
		const mission = getMission(context);
		const payment = getPayment(mission, context);
		if (payment.cardAttempt?.state === "waiting") {
			requireEvidenceRight(mission, context.user);
			recordOutcome(context, mission, payment, "cancelled");
		}
	},

	resolveCardAttempt(context) {
		requireAdmin(context);
		const { company, parameters, body } = context;
		const mission = requireFound(company.internal.missions.get(parameters.missionId), "mission");
		const payment = getPayment(mission, context);
		const { state } = requireFound(payment.cardAttempt, "card attempt");
		if (state === "unknown") {
			const outcome = body.isCharged ? "approved" : "declined";
			recordOutcome(context, mission, payment, outcome, body.providerRef);
		} else if (isUnresolved(payment)) {
			throw new Problem("card_attempt_unresolved", "the terminal may still answer this attempt");
		} else if (body.isCharged !== (state === "approved")) {
			throw new Problem("payment_read_only", `the attempt is already ${state}`);
		}
	},

	listUnknownCardAttempts(context) {
		requireAdmin(context);
		const attempts = [...context.company.internal.missions.values()].flatMap(
			({ reference, payments }) =>
				payments
					.filter((payment) => payment.cardAttempt?.state === "unknown")
					.map((payment) => ({ reference, terminalId: TERMINAL_ID, payment })),
		);
		return { attempts };
	},
};
