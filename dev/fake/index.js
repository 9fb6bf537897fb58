import { createServer } from "node:http";
import { WebSocketServer } from "ws";
import { startInbox } from "../servers/inbox.js";
import { listenOnLoopback } from "../servers/listen.js";
import { startProxy } from "../servers/proxy.js";
import { createApiApp } from "./app.js";
import { authenticate } from "./authentication.js";
import { createOperator } from "./companies.js";
import { createControlApp } from "./controlPage.js";
import { createMailer } from "./mail.js";
import { addSocket, MAX_MESSAGE_BYTES } from "./socket.js";
import { DEFAULT_SWITCHES } from "./switches.js";

function createApiServer(state) {
	const socketServer = new WebSocketServer({
		noServer: true,
		path: "/ws",
		maxPayload: MAX_MESSAGE_BYTES,
	});
	return createServer(createApiApp(state)).on("upgrade", (request, connection, head) => {
		connection.on("error", () => connection.destroy());
		if (state.switches.isOffline) {
			connection.destroy();
			return;
		}
		try {
			const { user } = authenticate(state, request, ["sessionToken"]);
			socketServer.handleUpgrade(request, connection, head, (socket) => addSocket(user, socket));
		} catch {
			connection.end("HTTP/1.1 401 Unauthorized\r\nConnection: close\r\n\r\n");
		}
	});
}

/**
 * Starts the in-memory API with its control page, an inbox and the preview's proxy. `server`,
 * `operator`, `inbox`, `proxy` and `close` are used like those of `startStack`.
 *
 * @param {object} [options.ports] `api`, `control`, `inbox` and `proxy`; each defaults to a free port.
 */
export async function startFakeStack({ ports = {} } = {}) {
	const inbox = await startInbox({ port: ports.inbox });
	const state = {
		companies: new Map(),
		users: [],
		invitations: [],
		callersByCredential: new Map(),
		linksByPath: new Map(),
		switches: { ...DEFAULT_SWITCHES },
		sendMail: createMailer(inbox.smtpUrl),
	};
	const server = await listenOnLoopback(createApiServer(state), ports.api);
	state.url = server.url;
	const control = await listenOnLoopback(createServer(createControlApp(state)), ports.control);
	const proxy = await startProxy({ port: ports.proxy, targetUrl: server.url });
	return {
		server,
		control,
		inbox,
		proxy,
		operator: createOperator(state),
		close: () => Promise.all([proxy, control, server, inbox].map((part) => part.close())),
	};
}
