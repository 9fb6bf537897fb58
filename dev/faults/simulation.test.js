// HISTORY_COUNT histories run with the seeds from SEED upwards. With HISTORY_COUNT=1, a failing
// history is shrunk and printed.
import assert from "node:assert/strict";
import { on } from "node:events";
import { availableParallelism } from "node:os";
import { before, describe, test } from "node:test";
import { Worker } from "node:worker_threads";
import { buildServer } from "../stack/server.js";
import { createCounters, formatCounters } from "./support/counters.js";

const SHORT_RUN_HISTORY_COUNT = 70;
const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? SHORT_RUN_HISTORY_COUNT);
const FIRST_SEED = Number(process.env.SEED ?? 1);
const PROGRESS_INTERVAL = 500;
const MAX_SHARD_COUNT = 3;
const MIN_HISTORIES_PER_SHARD = 300;

/** Each occurs several times in a short run; a zero means that the histories have stopped testing it. */
const REQUIRED_OUTCOMES = [
	"final statuses: finished",
	"final statuses: cancelled",
	"transfers: accepted",
	"payments: validated",
	"payments: captured",
	"records: drop-offs",
	"late records: events",
	"late records: media",
	"rejections: mission.update superseded",
	"device faults: kill between storage calls",
	"device faults: new sign-in",
	"network faults: loseResponse",
];

const counters = createCounters();
let completedCount = 0;

async function runShard(seeds) {
	const workerData = { seeds, shouldShrink: HISTORY_COUNT === 1 };
	const worker = new Worker(new URL("simulation/shard.js", import.meta.url), { workerData });
	// An interrupted run still drops its database and prints its counts.
	process.once("SIGINT", () => worker.postMessage("stop"));
	for await (const [{ failure, counts }] of on(worker, "message")) {
		if (counts) {
			Object.entries(counts).forEach(([name, count]) => counters.add(name, count));
			break;
		}
		if (failure) {
			console.error(failure);
		}
		if (++completedCount % PROGRESS_INTERVAL === 0) {
			console.log(`${completedCount} histories after ${Math.round(process.uptime())} s`);
		}
	}
	await worker.terminate();
}

function runShards() {
	const maxShardCount = Math.min(MAX_SHARD_COUNT, availableParallelism());
	const shardCount = Math.min(maxShardCount, Math.ceil(HISTORY_COUNT / MIN_HISTORIES_PER_SHARD));
	const seeds = Array.from({ length: HISTORY_COUNT }, (_, index) => FIRST_SEED + index);
	return Promise.all(
		Array.from({ length: shardCount }, (_, shardIndex) =>
			runShard(seeds.filter((seed, index) => index % shardCount === shardIndex)),
		),
	);
}

describe(`${HISTORY_COUNT} random histories of three phones and the platform`, () => {
	before(async () => {
		await buildServer();
		await runShards();
		console.log(formatCounters(counters).join("\n"));
	});

	test("keep every invariant", () => {
		assert.equal(counters.get("histories: passed"), HISTORY_COUNT);
	});

	if (HISTORY_COUNT >= SHORT_RUN_HISTORY_COUNT) {
		test("reach the states that the invariants are about", () => {
			const unreachedOutcomes = REQUIRED_OUTCOMES.filter((name) => counters.get(name) === 0);
			assert.deepEqual(unreachedOutcomes, []);
		});
	}
});
