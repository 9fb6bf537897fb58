import { closeSync, openSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { execa } from "execa";
import { LOOPBACK_HOST } from "../servers/listen.js";
import { BACKEND_DIRECTORY } from "./paths.js";
import { isResponding, waitUntil } from "./waitUntil.js";

export const BINARY_PATH = path.join(BACKEND_DIRECTORY, "bin", "layby");

export async function buildServer() {
	await execa({ cwd: BACKEND_DIRECTORY, stdio: "inherit" })`go build -o ${BINARY_PATH} ./cmd/layby`;
}

/** Starts one `layby serve` process and waits until it is ready. It keeps its port on restart. */
export async function startServer({ environment, host = LOOPBACK_HOST, port, logPath }) {
	const url = `http://${LOOPBACK_HOST}:${port}`;
	let child = null;

	function isRunning() {
		return child.exitCode === null && child.signalCode === null;
	}

	function killChild() {
		child.kill("SIGKILL");
	}

	async function start(environmentOverrides = {}) {
		// The child writes to the file itself, so logging under load costs this process nothing.
		const logDescriptor = openSync(logPath, "a");
		child = spawn(BINARY_PATH, ["serve"], {
			env: {
				...process.env,
				...environment,
				HTTP_ADDRESS: `${host}:${port}`,
				...environmentOverrides,
			},
			stdio: ["ignore", logDescriptor, logDescriptor],
		});
		closeSync(logDescriptor);
		process.once("exit", killChild);
		child.once("exit", () => process.off("exit", killChild));

		await waitUntil(`${url} is ready`, async () => {
			if (!isRunning()) {
				throw new Error(`layby serve exited:\n${(await readFile(logPath, "utf8")).slice(-2000)}`);
			}
			return isResponding(`${url}/readyz`);
		});
	}

	async function sendSignal(signal) {
		if (isRunning()) {
			child.kill(signal);
			await once(child, "exit");
		}
	}

	await start();
	return {
		url,
		logPath,
		getProcessId: () => child.pid,
		start,
		stop: () => sendSignal("SIGTERM"),
		kill: () => sendSignal("SIGKILL"),
	};
}
