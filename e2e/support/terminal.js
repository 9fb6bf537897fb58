import { createApiClient } from "../../dev/stack/apiClient.js";
import { waitUntil } from "../../dev/stack/waitUntil.js";

/** `outcome` is a key of OUTCOMES in dev/servers/terminal.js. By default a payment waits. */
export function createTerminalClient(cardTerminalsUrl, terminalId) {
	const api = createApiClient(`${cardTerminalsUrl}/terminals/${terminalId}`);

	function getState() {
		return api.get("/");
	}

	async function waitForPayment() {
		await waitUntil(`${terminalId} has a payment`, async () => (await getState()).isWaiting);
	}

	return {
		getState,
		waitForPayment,
		setDefaultOutcome: (outcome) => api.post("/default-outcome", { outcome }),

		async answerPayment(outcome) {
			await waitForPayment();
			await api.post("/answer", { outcome });
		},
	};
}
