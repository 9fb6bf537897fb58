import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 50;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil(description, getValue, timeoutMs = 30_000) {
	const deadlineMs = Date.now() + timeoutMs;
	while (Date.now() < deadlineMs) {
		const value = await getValue();
		if (value) {
			return value;
		}
		await setTimeout(POLL_INTERVAL_MS);
	}
	throw new Error(`Timeout of ${timeoutMs} ms exceeded while waiting until ${description}`);
}

export async function isResponding(url) {
	try {
		return (await fetch(url, { signal: AbortSignal.timeout(5000) })).ok;
	} catch {
		return false;
	}
}
