import { getBackoffMs } from "../../domain/backoff.js";

/** Returns when to try an operation or upload again, and the code to show meanwhile. */
export function planRetry({ getRetryTime }, item, error) {
	const code = error.code ?? "internal_error";
	const attempts = item.attempts + 1;
	return {
		code,
		nextAttemptAt: getRetryTime() + (error.retryAfterMs ?? getBackoffMs(attempts)),
	};
}

/** Records a failed step for the crash reporter, with no text that a user or member entered. */
export function recordFailure(adapters, step, error) {
	adapters.crashReporter.addBreadcrumb({
		category: "sync",
		message: `${step} failed`,
		data: { code: error.code, status: error.status },
	});
}
