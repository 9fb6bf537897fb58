import { getEntry } from "../../database/entries.js";
import { listMissionOperations } from "../../database/operations.js";
import { clearBackoff, getNextAttemptTime } from "../../database/queue.js";
import { AppError } from "../../domain/errors.js";
import { createMonotonicClock } from "../../utils/monotonicClock.js";
import { createEmitter, createObservable } from "../../utils/observable.js";
import { MINUTE_MS } from "../../utils/time.js";
import { buildDocuments } from "./buildDocuments.js";
import { recordFailure } from "./failures.js";
import { pullMissions } from "./pull.js";
import { pushOperations } from "./push.js";
import { createRunner } from "./runner.js";
import { uploadFiles } from "./upload.js";

const POLL_INTERVAL_MS = MINUTE_MS;

/**
 * Reconciles the phone with the server. Records, files and PDF builds each have their own runner,
 * so a status never waits behind a photo, and a PDF is built with no connection.
 */
export async function createSyncEngine(dependencies) {
	const { adapters, database, store } = dependencies;
	const { clock, network, appState, crashReporter } = adapters;
	const events = {
		missionChanges: createEmitter(),
		rejections: createEmitter(),
		pulls: createEmitter(),
	};
	// Setting the phone's clock back must not lengthen a backoff. `start` clears the stored ones.
	const getRetryTime = createMonotonicClock(clock);
	const context = { ...dependencies, events, getRetryTime };
	const status = createObservable({
		isOnline: await network.isOnline(),
		isSyncing: false,
		errorCode: null,
		syncedAt: null,
		clockOffsetMs: 0,
		...(await database.read((connection) => getEntry(connection, "lastPull"))),
	});
	const updateStatus = (changes) => status.set({ ...status.get(), ...changes });
	let unsubscribers = [];
	let timerId = null;
	let lastCycleTime = getRetryTime();
	let hasLostNetwork = false;

	const createScheduledRunner = (task) =>
		createRunner(() => task().finally(scheduleNextRun), crashReporter.captureError);
	const cycles = createScheduledRunner(runCycle);
	const uploads = createScheduledRunner(async () => {
		if (status.get().isOnline && (await uploadFiles(context)) > 0) {
			cycles.request();
		}
	});
	const builds = createScheduledRunner(async () => {
		await buildDocuments(context);
		uploads.request();
	});

	async function runCycle() {
		const wasOnline = status.get().isOnline;
		lastCycleTime = getRetryTime();
		hasLostNetwork = false;
		updateStatus({ isSyncing: true });
		await pushOperations(context).catch(crashReporter.captureError);
		try {
			const lastPull = await pullMissions(context);
			updateStatus({ ...lastPull, isOnline: !hasLostNetwork, isSyncing: false, errorCode: null });
			events.pulls.emit();
			if (!wasOnline && !hasLostNetwork) {
				resume();
			}
		} catch (error) {
			recordFailure(adapters, "pull", error);
			const errorCode = error.code ?? "internal_error";
			updateStatus({ isOnline: errorCode !== "network_unreachable", isSyncing: false, errorCode });
			if (!error.code) {
				throw error;
			}
		}
		uploads.request();
	}

	async function scheduleNextRun() {
		const nowMs = getRetryTime();
		const retryTime = await database.read((connection) => getNextAttemptTime(connection, nowMs));
		const pollTime = lastCycleTime + POLL_INTERVAL_MS;
		clock.clearTimeout(timerId);
		if (unsubscribers.length > 0) {
			timerId = clock.setTimeout(runAll, Math.min(retryTime ?? pollTime, pollTime) - nowMs);
		}
	}

	async function runAll() {
		// A cycle that outlasts the poll interval must not make the timer fire again at once.
		lastCycleTime = getRetryTime();
		await Promise.all([builds.request(), cycles.request()]);
	}

	async function syncNow() {
		await database.write(clearBackoff);
		await runAll();
	}

	function resume() {
		syncNow().catch(crashReporter.captureError);
	}

	async function handleLocalWrite() {
		// The screen shows the write before a request or a PDF takes the JavaScript thread.
		await appState.waitForIdle();
		builds.request();
		// With no network the operations stay unsent, so that later edits still merge into them.
		if (await network.isOnline()) {
			cycles.request();
		}
	}

	function handleNetworkChange(isOnline) {
		hasLostNetwork = !isOnline;
		updateStatus({ isOnline });
		if (isOnline) {
			resume();
		}
	}

	return {
		/** Observable `{isOnline, isSyncing, errorCode, syncedAt, clockOffsetMs}`. */
		status: { get: status.get, subscribe: status.subscribe },
		/** Calls `listener({mission, previous})` for each record received after the first pull. */
		subscribeToMissionChanges: events.missionChanges.subscribe,
		/** Calls `listener(rejections)` when operations or files move to "Needs attention". */
		subscribeToRejections: events.rejections.subscribe,
		subscribeToPulls: events.pulls.subscribe,
		getServerTime: () => clock.now() + status.get().clockOffsetMs,
		/** Runs one push and pull. It never rejects; `status` has the outcome. */
		requestCycle: cycles.request,
		requestBuilds: builds.request,
		/** Skips every backoff, then runs a cycle. */
		syncNow,
		/** Resolves once the files that are due have been built and tried. */
		async flushFiles() {
			await builds.request();
			await uploads.request();
		},
		/** For an action that needs a connection: sends the mission's operations, acts, then pulls. */
		async runOnline(missionId, action) {
			await database.write(clearBackoff);
			await cycles.request();
			const operations = await database.read((connection) =>
				listMissionOperations(connection, [missionId]),
			);
			if (operations.some((operation) => !operation.rejection)) {
				const code = status.get().errorCode ?? "service_unavailable";
				throw new AppError(code, `mission ${missionId} has operations that could not be sent`);
			}
			try {
				return await action();
			} finally {
				await cycles.request();
			}
		},
		start() {
			unsubscribers = [
				store.subscribe(() => handleLocalWrite().catch(crashReporter.captureError)),
				network.subscribe(handleNetworkChange),
				appState.subscribe((isActive) => isActive && runAll()),
			];
			resume();
		},
		async stop() {
			unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
			clock.clearTimeout(timerId);
			await Promise.all([cycles.stop(), uploads.stop(), builds.stop()]);
		},
	};
}
