import { mkdir } from "node:fs/promises";
import path from "node:path";
import { startStack } from "../../dev/stack/index.js";
import { exportPreview, serveExportedPreview } from "../../dev/stack/preview.js";

/** Starts one stack for the run and describes it to the workers in LAYBY_STACK. */
export default async function startTestStack(config) {
	if (!process.env.SKIP_EXPORT) {
		await exportPreview();
	}
	const { outputDir } = config.projects[0];
	await mkdir(outputDir, { recursive: true });
	const stack = await startStack({ logPath: path.join(outputDir, "server.log") });
	const preview = await serveExportedPreview();

	process.env.LAYBY_STACK = JSON.stringify({
		apiUrl: stack.server.url,
		proxyUrl: stack.proxy.url,
		previewUrl: preview.url,
		inboxUrl: stack.inbox.url,
		cardTerminalsUrl: stack.cardTerminals.url,
		environment: stack.environment,
	});
	return () => Promise.all([preview.close(), stack.close()]);
}
