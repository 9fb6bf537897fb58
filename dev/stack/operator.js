import { execa } from "execa";
import { BINARY_PATH } from "./server.js";

/** Runs the `layby` subcommands, as an operator does, with the server's `environment`. */
export function createOperator(environment) {
	async function runSubcommand(subcommand, flags = {}, input) {
		const flagArguments = Object.entries(flags).map(([name, value]) => `--${name}=${value}`);
		const { stdout } = await execa(BINARY_PATH, [...subcommand.split(" "), ...flagArguments], {
			env: environment,
			input,
		});
		return stdout;
	}

	return {
		migrate: () => runSubcommand("migrate"),
		finalizeRestore: () => runSubcommand("restore finalize"),

		/** Returns `{id, platformApiKey}`. */
		async createCompany({ name, currency, platformEmail }) {
			const flags = { name, currency, "platform-email": platformEmail };
			return JSON.parse(await runSubcommand("company create", flags));
		},

		/** Returns the signing secret. */
		async setWebhookUrl(companyId, webhookUrl) {
			const flags = { id: companyId, "webhook-url": webhookUrl };
			return JSON.parse(await runSubcommand("company update", flags)).webhookSecret;
		},

		async rotateApiKey(companyId) {
			const flags = { id: companyId, "rotate-api-key": true };
			return JSON.parse(await runSubcommand("company update", flags)).platformApiKey;
		},

		/** Returns `{id}`. */
		async createUser({ companyId, email, displayName, role, password }) {
			const flags = { "company-id": companyId, email, name: displayName, role };
			return JSON.parse(await runSubcommand("user create", flags, password));
		},

		async setCardTerminal(userId, terminalId) {
			await runSubcommand("user update", { id: userId, "card-terminal-id": terminalId });
		},
	};
}
