/**
 * Runs `task` one at a time. Requests that arrive during a run share one further run.
 * `request()` resolves once a run that began after the call has ended, and never rejects.
 */
export function createRunner(task, onError) {
	let lastRun = Promise.resolve();
	let queuedRun = null;
	let isStopped = false;

	async function run() {
		queuedRun = null;
		if (!isStopped) {
			await task().catch(onError);
		}
	}

	return {
		request() {
			queuedRun ??= lastRun.then(run);
			lastRun = queuedRun;
			return queuedRun;
		},
		stop() {
			isStopped = true;
			return lastRun;
		},
	};
}
