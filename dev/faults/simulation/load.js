import * as fc from "fast-check";
import { history } from "./history.js";
import { createWorld, runStep } from "./world.js";

const CONCURRENT_HISTORY_COUNT = 8;
const MAX_HISTORY_COUNT = 2000;

/** Runs histories until `stop`, which resolves to their worlds, unverified and with their queues. */
export function startLoad(stack, counters) {
	const worlds = [];
	const pause = { promise: null, resolve: null };
	let isStopped = false;
	let lastSeed = 0;

	async function runHistory() {
		const [generatedHistory] = fc.sample(history, { seed: ++lastSeed, numRuns: 1, unbiased: true });
		const world = await createWorld(stack, generatedHistory, { counters, hasOutages: true }).catch(
			// The company cannot be created while PostgreSQL is down.
			() => counters.add("histories: not started"),
		);
		if (!world) {
			return;
		}
		worlds.push(world);
		for (const step of generatedHistory.steps) {
			await pause.promise;
			await runStep(world, step);
		}
	}

	async function runHistories() {
		while (!isStopped && lastSeed < MAX_HISTORY_COUNT) {
			await pause.promise;
			await runHistory();
		}
	}

	const results = Promise.allSettled(
		Array.from({ length: CONCURRENT_HISTORY_COUNT }, runHistories),
	);
	return {
		/** Holds back new steps during `task`. Failing steps are instant and would use up the histories. */
		async pauseDuring(task) {
			pause.promise = new Promise((resolve) => (pause.resolve = resolve));
			await task().finally(pause.resolve);
		},
		async stop() {
			isStopped = true;
			const failure = (await results).find(({ status }) => status === "rejected");
			if (failure) {
				throw failure.reason;
			}
			return worlds;
		},
	};
}
