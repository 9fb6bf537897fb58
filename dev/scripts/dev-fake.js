import { startFakeStack } from "../fake/index.js";
import { seedDevCompany } from "../seed/index.js";
import { startPlatform } from "../servers/platform.js";
import { startMetroServers } from "../stack/metro.js";
import { runUntilInterrupted } from "../stack/runUntilInterrupted.js";
import { printSummary } from "./summary.js";

const PORTS = { api: 8080, proxy: 8083, inbox: 8084, platform: 8085, control: 8087 };

await runUntilInterrupted(async (addCleanup) => {
	const stack = await startFakeStack({ ports: PORTS });
	addCleanup(stack.close);
	const apiUrl = stack.server.url;

	const { platformApiKey } = await seedDevCompany({ apiUrl, operator: stack.operator });
	const platform = await startPlatform({
		port: PORTS.platform,
		apiUrl,
		getCredentials: () => ({ platformApiKey }),
	});
	addCleanup(platform.close);

	const metro = await startMetroServers({ phoneApiUrl: apiUrl, previewApiUrl: stack.proxy.url });
	addCleanup(metro.close);

	printSummary([
		["App preview", metro.previewUrl],
		["Development build", metro.phoneUrl],
		["Fake API", apiUrl],
		["Server switches", stack.control.url],
		["Inbox", stack.inbox.url],
		["Dispatch platform", platform.url],
	]);
	return { exited: metro.exited };
});
