// A worker thread that runs its share of the histories against its own server and database.
// It posts `{failure}` after each history and `{counts}` at the end. Any message to it ends the run.
import { parentPort, workerData } from "node:worker_threads";
import * as fc from "fast-check";
import { createCounters } from "../support/counters.js";
import { startFaultStack } from "../support/faultStack.js";
import { history } from "./history.js";
import { verifyWorld } from "./verify.js";
import { closeWorld, createWorld, runStep } from "./world.js";

// A history mostly waits for the server's jobs, so several are in flight.
const CONCURRENT_HISTORY_COUNT = 10;
const HISTORY_TIMEOUT_MS = 300_000;
const MAX_FAILURE_COUNT = 10;

const { seeds, shouldShrink } = workerData;
const stack = await startFaultStack();
const counters = createCounters();
let failureCount = 0;
parentPort.once("message", () => seeds.splice(0));

const property = fc.asyncProperty(history, async (generatedHistory) => {
	const world = await createWorld(stack, generatedHistory, { counters });
	try {
		for (const step of generatedHistory.steps) {
			await runStep(world, step);
		}
		await verifyWorld(world);
	} finally {
		closeWorld(world);
	}
});

function describeFailure(seed, { errorInstance, counterexample }) {
	const steps = shouldShrink ? `\n${fc.stringify(counterexample[0])}` : "";
	const cause = errorInstance.cause ? `\nCaused by ${errorInstance.cause}` : "";
	return `SEED=${seed}: ${errorInstance.stack}${cause}${steps}`;
}

async function runHistories() {
	while (seeds.length > 0 && failureCount < MAX_FAILURE_COUNT) {
		const seed = seeds.shift();
		const result = await fc.check(property, {
			seed,
			numRuns: 1,
			unbiased: true,
			endOnFailure: !shouldShrink,
			timeout: HISTORY_TIMEOUT_MS,
		});
		counters.add(`histories: ${result.failed ? "failed" : "passed"}`);
		failureCount += Number(result.failed);
		parentPort.postMessage({ failure: result.failed && describeFailure(seed, result) });
	}
}

try {
	await Promise.all(Array.from({ length: CONCURRENT_HISTORY_COUNT }, runHistories));
} finally {
	await stack.close();
}
parentPort.postMessage({ counts: counters.toObject() });
