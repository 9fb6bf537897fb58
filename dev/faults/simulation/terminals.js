import { createJsonClient, sendRequest } from "../support/sendRequest.js";

const SELECT_UNRESOLVED_ATTEMPTS = `
	SELECT id, mission_id, payment_id, terminal_id, service_id, state FROM card_attempts
	WHERE company_id = $1 AND state IN ('waiting', 'checking', 'unknown')`;

// The server asks a terminal that has no record for 30 s, before it asks an administrator.
const AGE_CHECKED_ATTEMPTS = `
	UPDATE card_attempts SET created_at = least(created_at, now() - interval '30 seconds')
	WHERE company_id = $1 AND state = 'checking'`;

const START_STATUS_QUERIES = `
	UPDATE jobs SET run_at = now()
	WHERE kind = 'card.capture' AND payload ->> 'companyId' = $1 AND run_at > now()`;

/** A company's card terminals, and the administrator who reads them. */
export function createTerminals(stack, company, counters) {
	const terminalsUrl = `${stack.cardTerminals.url}/terminals`;
	const usedTerminalIds = new Set();

	const getState = (terminalId) => createJsonClient(terminalsUrl)("GET", `/${terminalId}`);

	function sendOutcome(terminalId, command, outcome) {
		return sendRequest({
			url: `${terminalsUrl}/${terminalId}/${command}`,
			method: "POST",
			headers: { "Content-Type": "application/json" },
			body: JSON.stringify({ outcome }),
		});
	}

	async function answerPayments(outcome) {
		for (const terminalId of usedTerminalIds) {
			await sendOutcome(terminalId, "answer", outcome);
		}
	}

	async function recordOutcome(attempt) {
		const { payments } = await getState(attempt.terminal_id);
		const transaction = payments.find(({ serviceId }) => serviceId === attempt.service_id);
		const { token } = await company.createSession(company.administrator);
		await createJsonClient(stack.server.url, token)(
			"POST",
			`/missions/${attempt.mission_id}/payments/${attempt.payment_id}/card-attempts/resolve`,
			{ isCharged: transaction?.result === "Approved", providerRef: transaction?.providerRef },
		);
		counters.add("terminal results: recorded by the administrator");
	}

	return {
		/** `outcome` is a key of the terminal's OUTCOMES. */
		setNextOutcome(user, outcome) {
			usedTerminalIds.add(user.id);
			return sendOutcome(user.id, "default-outcome", outcome);
		},
		answerPayments,
		listStates: () => Promise.all([...usedTerminalIds].map(getState)),
		/** Moves each unresolved attempt one step towards its outcome, without the server's delays. */
		async advanceAttempts() {
			if (usedTerminalIds.size === 0) {
				return;
			}
			const attempts = await company.selectRows(SELECT_UNRESOLVED_ATTEMPTS);
			await answerPayments("approve");
			for (const attempt of attempts.filter(({ state }) => state === "unknown")) {
				await recordOutcome(attempt);
			}
			await company.selectRows(AGE_CHECKED_ATTEMPTS);
			await company.selectRows(START_STATUS_QUERIES);
		},
	};
}
