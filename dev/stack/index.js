import { randomBytes } from "node:crypto";
import { mkdir, rm } from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { startCardTerminals } from "../servers/cardTerminals.js";
import { startInbox } from "../servers/inbox.js";
import { startNominatim } from "../servers/nominatim.js";
import { startOsrm } from "../servers/osrm.js";
import { startProxy } from "../servers/proxy.js";
import { createDatabase, dropDatabase, getDatabaseUrl } from "./database.js";
import { checkRedis, findFreePort, REDIS_URL } from "./network.js";
import { createOperator } from "./operator.js";
import { LOCAL_DIRECTORY } from "./paths.js";
import { buildServer, startServer } from "./server.js";

/**
 * Builds the server and starts it with a migrated database and every stand-in.
 *
 * @param {object} [options]
 * @param {string} [options.databaseUrl] Kept after `close`. Without it, the database and the
 *   stored files are temporary.
 * @param {object} [options.ports] `api`, `proxy`, `inbox`, `smtp`, `cardTerminals`, `nominatim`
 *   and `osrm`; each defaults to a free port.
 * @param {string} [options.apiHost] The server's listen address; loopback by default.
 * @param {object} [options.environment] Overrides the variables of every server instance.
 * @param {string} [options.logPath] Receives the first instance’s log; by default in `directory`.
 */
export async function startStack(options = {}) {
	const cleanups = [];

	async function close() {
		while (cleanups.length > 0) {
			await cleanups.pop()();
		}
	}

	try {
		return { ...(await startComponents(options, cleanups)), close };
	} catch (error) {
		await close();
		throw error;
	}
}

async function startComponents({ ports = {}, apiHost, ...options }, cleanups) {
	const databaseUrl =
		options.databaseUrl ?? getDatabaseUrl(`layby_stack_${randomBytes(6).toString("hex")}`);
	const directory = path.join(LOCAL_DIRECTORY, new URL(databaseUrl).pathname);
	const storageDirectory = path.join(directory, "storage");

	await checkRedis();
	await createDatabase(databaseUrl);
	if (!options.databaseUrl) {
		cleanups.push(
			() => dropDatabase(databaseUrl),
			() => rm(directory, { recursive: true, force: true }),
		);
	}
	await mkdir(storageDirectory, { recursive: true });
	await buildServer();

	async function startStandIn(start, standInOptions) {
		const standIn = await start(standInOptions);
		cleanups.push(standIn.close);
		return standIn;
	}

	const inbox = await startStandIn(startInbox, { port: ports.inbox, smtpPort: ports.smtp });
	const cardTerminals = await startStandIn(startCardTerminals, { port: ports.cardTerminals });
	const nominatim = await startStandIn(startNominatim, { port: ports.nominatim });
	const osrm = await startStandIn(startOsrm, { port: ports.osrm });

	const apiPort = await findFreePort(ports.api);
	const environment = {
		DATABASE_URL: databaseUrl,
		REDIS_URL,
		JWT_SECRET: randomBytes(32).toString("hex"),
		STORAGE_URL: pathToFileURL(storageDirectory).href,
		SMTP_URL: inbox.smtpUrl,
		MAIL_FROM: "Layby <no-reply@layby.example>",
		PUBLIC_URL: `http://127.0.0.1:${apiPort}`,
		NOMINATIM_URL: nominatim.url,
		OSRM_URL: osrm.url,
		CARD_TERMINAL_URL: cardTerminals.endpointUrl,
		CARD_TERMINAL_API_KEY: cardTerminals.apiKey,
		...options.environment,
	};
	const operator = createOperator(environment);
	await operator.migrate();

	/** Starts another instance on the same database. `close` stops it. */
	async function addServer({ host, port, environment: overrides, logPath } = {}) {
		const listenPort = port ?? (await findFreePort());
		const instance = await startServer({
			environment: { ...environment, ...overrides },
			host,
			port: listenPort,
			logPath: logPath ?? path.join(directory, `server-${listenPort}.log`),
		});
		cleanups.push(instance.stop);
		return instance;
	}

	const server = await addServer({ host: apiHost, port: apiPort, logPath: options.logPath });
	const proxy = await startStandIn(startProxy, { port: ports.proxy, targetUrl: server.url });
	return { directory, environment, operator, server, addServer, proxy, inbox, cardTerminals };
}
