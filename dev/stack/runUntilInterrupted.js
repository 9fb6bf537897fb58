import { once } from "node:events";

/**
 * Runs `start(addCleanup)`, waits for Ctrl-C or for the `exited` promise that it returns, and then
 * runs the cleanups in reverse order. A failure is printed as its message alone.
 */
export async function runUntilInterrupted(start) {
	const cleanups = [];
	const interrupted = Promise.race(
		["SIGINT", "SIGTERM", "SIGHUP"].map((name) => once(process, name)),
	);
	try {
		await Promise.race([
			interrupted,
			start((cleanup) => cleanups.push(cleanup)).then(({ exited }) => exited),
		]);
	} catch (error) {
		console.error(`\n${error.message}`);
		process.exitCode = 1;
	}
	for (const cleanup of cleanups.reverse()) {
		await cleanup();
	}
	// A start that was interrupted may still hold handles; the exit hooks end its child processes.
	process.exit();
}
