import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { STAFF } from "../seed/company.js";
import { SEED_DOMAIN, seedDevCompany } from "../seed/index.js";
import { startPlatform } from "../servers/platform.js";
import { createDatabasePool, DATABASE_URL } from "../stack/database.js";
import { startStack } from "../stack/index.js";
import { startMetroServers } from "../stack/metro.js";
import { getLanAddress } from "../stack/network.js";
import { LOCAL_DIRECTORY } from "../stack/paths.js";
import { runUntilInterrupted } from "../stack/runUntilInterrupted.js";
import { printSummary } from "./summary.js";

const PORTS = { api: 8080, proxy: 8083, inbox: 8084, platform: 8085, cardTerminals: 8086 };

/** The secret is kept, so that sessions survive a restart of the server. */
async function loadJwtSecret() {
	const secretPath = path.join(LOCAL_DIRECTORY, "jwt-secret");
	if (!existsSync(secretPath)) {
		await mkdir(LOCAL_DIRECTORY, { recursive: true });
		await writeFile(secretPath, randomBytes(32).toString("hex"), { mode: 0o600 });
	}
	return readFile(secretPath, "utf8");
}

async function findSeededCompanyId() {
	const pool = createDatabasePool(DATABASE_URL);
	try {
		const email = `${STAFF.admin.mailbox}@${SEED_DOMAIN}`;
		const { rows } = await pool.query("SELECT company_id FROM users WHERE email = $1", [email]);
		return rows[0]?.company_id;
	} finally {
		await pool.end();
	}
}

/** The API key is stored hashed, so each run issues a new one to the platform page. */
async function startPlatformPage({ operator, server }, companyId) {
	const credentials = { platformApiKey: await operator.rotateApiKey(companyId) };
	const platform = await startPlatform({
		port: PORTS.platform,
		apiUrl: server.url,
		getCredentials: () => credentials,
	});
	credentials.webhookSecret = await operator.setWebhookUrl(companyId, platform.webhookUrl);
	return platform;
}

await runUntilInterrupted(async (addCleanup) => {
	console.log("Building the server. The first build takes several minutes.");
	const stack = await startStack({
		databaseUrl: DATABASE_URL,
		ports: PORTS,
		apiHost: "0.0.0.0",
		environment: { JWT_SECRET: await loadJwtSecret() },
	});
	addCleanup(stack.close);

	const companyId =
		(await findSeededCompanyId()) ??
		(await seedDevCompany({ apiUrl: stack.server.url, operator: stack.operator })).id;
	const platform = await startPlatformPage(stack, companyId);
	addCleanup(platform.close);

	const phoneApiUrl = `http://${getLanAddress()}:${PORTS.api}`;
	const metro = await startMetroServers({ phoneApiUrl, previewApiUrl: stack.proxy.url });
	addCleanup(metro.close);

	printSummary([
		["App preview", metro.previewUrl],
		["Development build", metro.phoneUrl],
		["API", phoneApiUrl],
		["Inbox", stack.inbox.url],
		["Dispatch platform", platform.url],
		["Card terminals", stack.cardTerminals.url],
		["Server log", path.relative(process.cwd(), stack.server.logPath)],
	]);
	return { exited: metro.exited };
});
