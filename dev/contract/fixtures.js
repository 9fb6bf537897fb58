import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { expect, test as baseTest } from "@playwright/test";
import { WebSocket } from "ws";
import { createInboxClient } from "../../e2e/support/inbox.js";
import { startFakeStack } from "../fake/index.js";
import { createCompany } from "../seed/company.js";
import { seedMission } from "../seed/mission.js";
import { createApiClient } from "../stack/apiClient.js";
import { startStack } from "../stack/index.js";

export { expect };

/** The first Go build takes minutes. */
const STACK_TIMEOUT_MS = 600_000;

function createTestCompany({ server, operator }) {
	const domain = `${randomBytes(3).toString("hex")}.example`;
	return createCompany({ apiUrl: server.url, operator, domain });
}

export const test = baseTest.extend({
	serverKind: ["fake", { option: true, scope: "worker" }],

	stack: [
		async ({ serverKind }, provide) => {
			const stack = await (serverKind === "go" ? startStack() : startFakeStack());
			await provide(stack);
			await stack.close();
		},
		{ scope: "worker", timeout: STACK_TIMEOUT_MS },
	],

	/** Shared by the worker's tests, so its missions and its users' availability vary. */
	company: [
		async ({ stack }, provide) => provide(await createTestCompany(stack)),
		{ scope: "worker", timeout: STACK_TIMEOUT_MS },
	],

	/** A company of the test's own, for a test that changes users or settings, or lists missions. */
	newCompany: async ({ stack }, provide) => provide(await createTestCompany(stack)),

	technician: ({ company }, provide) => provide(company.technician),
	platform: ({ company }, provide) => provide(company.platform),
	seedMission: ({ company }, provide) => provide((options) => seedMission(company, options)),
	anonymousApi: ({ stack }, provide) => provide(createApiClient(stack.server.url)),
	inbox: ({ stack }, provide) => provide(createInboxClient(stack.inbox.url)),

	/** `openSocket(user)` returns `{socket, messages, send}` once the server has registered it. */
	async openSocket({ stack }, provide) {
		const sockets = [];
		await provide(async ({ token }) => {
			const headers = { Authorization: `Bearer ${token}` };
			const socket = new WebSocket(`${stack.server.url}/ws`, { headers });
			const send = (message) => socket.send(JSON.stringify(message));
			sockets.push(socket);
			await once(socket, "open");
			send({ type: "ping" });
			await once(socket, "message");

			const messages = [];
			socket.on("message", (message) => messages.push(JSON.parse(message)));
			return { socket, messages, send };
		});
		sockets.forEach((socket) => socket.terminate());
	},
});

export function expectProblem(request, status, code) {
	return expect(request).rejects.toMatchObject({ status, code });
}

export function expectRejection(result, code) {
	expect(result).toMatchObject({ outcome: "rejected", code });
}
