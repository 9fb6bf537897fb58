/** Settles like `promise`, or rejects once `timeoutMs` has passed on `clock`. */
export function withTimeout(clock, timeoutMs, promise) {
	return new Promise((resolve, reject) => {
		const timerId = clock.setTimeout(
			() => reject(new Error(`no result within ${timeoutMs} ms`)),
			timeoutMs,
		);
		promise.then(resolve, reject).finally(() => clock.clearTimeout(timerId));
	});
}
