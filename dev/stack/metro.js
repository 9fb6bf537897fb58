import { runExpo } from "./expo.js";
import { findFreePort, getLanAddress } from "./network.js";
import { DEV_DIRECTORY, FRONTEND_DIRECTORY } from "./paths.js";
import { isResponding, waitUntil } from "./waitUntil.js";

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;
const START_TIMEOUT_MS = 180_000;

/** Starts Metro for a phone's development build, on the LAN, and for the preview, on loopback. */
export async function startMetroServers({ phoneApiUrl, previewApiUrl }) {
	await findFreePort(PHONE_PORT);
	await findFreePort(PREVIEW_PORT);
	const subprocesses = [
		runExpo(["start", "--web", "--localhost", "--port", `${PREVIEW_PORT}`], {
			cwd: DEV_DIRECTORY,
			env: { EXPO_PUBLIC_API_URL: previewApiUrl, BROWSER: "none" },
			stdio: ["ignore", "ignore", "inherit"],
			reject: false,
		}),
		// This one has the terminal, for its QR code and keyboard shortcuts.
		runExpo(["start", "--dev-client", "--port", `${PHONE_PORT}`], {
			cwd: FRONTEND_DIRECTORY,
			env: { EXPO_PUBLIC_API_URL: phoneApiUrl },
			stdio: "inherit",
			reject: false,
		}),
	];

	for (const port of [PHONE_PORT, PREVIEW_PORT]) {
		await waitUntil(
			`Metro answers on port ${port}`,
			() => {
				if (subprocesses.some((subprocess) => subprocess.exitCode !== null)) {
					throw new Error("Metro exited while starting");
				}
				return isResponding(`http://localhost:${port}/status`);
			},
			START_TIMEOUT_MS,
		);
	}

	return {
		previewUrl: `http://localhost:${PREVIEW_PORT}`,
		phoneUrl: `http://${getLanAddress()}:${PHONE_PORT}`,
		exited: Promise.race(subprocesses),
		async close() {
			subprocesses.forEach((subprocess) => subprocess.kill());
			await Promise.all(subprocesses);
		},
	};
}
