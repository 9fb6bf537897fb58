import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";
import { isResponding, waitUntil } from "../stack/waitUntil.js";
import { startLoad } from "./simulation/load.js";
import { verifyWorld } from "./simulation/verify.js";
import { closeWorld } from "./simulation/world.js";
import { createCounters, formatCounters } from "./support/counters.js";
import { startIsolatedStack } from "./support/faultStack.js";

const SERVER_KILL_COUNT = 50;
const OUTAGE_COUNT = 5;
const WRITES_BETWEEN_FAULTS = 20;
const LOAD_TIMEOUT_MS = 120_000;
const VERIFIED_WORLDS_PER_BATCH = 25;

let stack;

beforeEach(async () => {
	stack = await startIsolatedStack();
});

afterEach(() => stack?.close());

function waitForCount(counters, name, increase) {
	const targetCount = counters.get(name) + increase;
	const description = `"${name}" reaches ${targetCount}`;
	return waitUntil(description, () => counters.get(name) >= targetCount, LOAD_TIMEOUT_MS);
}

function waitForWrites(counters) {
	return waitForCount(counters, "requests: acknowledged writes", WRITES_BETWEEN_FAULTS);
}

/** Injects a fault `faultCount` times under load, then checks every history's invariants. */
async function verifyUnderFaults(context, faultCount, injectFault) {
	const counters = createCounters();
	const load = startLoad(stack, counters);
	let worlds;
	try {
		for (let index = 0; index < faultCount; index += 1) {
			await waitForWrites(counters);
			await injectFault({ load, counters });
		}
	} finally {
		worlds = await load.stop();
	}

	counters.add("histories: verified", worlds.length);
	try {
		for (let index = 0; index < worlds.length; index += VERIFIED_WORLDS_PER_BATCH) {
			await Promise.all(worlds.slice(index, index + VERIFIED_WORLDS_PER_BATCH).map(verifyWorld));
		}
	} finally {
		worlds.forEach(closeWorld);
	}
	formatCounters(counters)
		.filter((line) => /^(histories|requests|records|e-mails|terminal results):/.test(line))
		.forEach((line) => context.diagnostic(line));
	assert.ok(counters.get("records: documents") > 0, "The load produced no document");
}

test(`loses nothing when the server is killed ${SERVER_KILL_COUNT} times`, (context) =>
	verifyUnderFaults(context, SERVER_KILL_COUNT, async ({ load }) => {
		// The signal goes first, so that it meets requests in flight.
		const exit = stack.server.kill();
		await load.pauseDuring(() => exit.then(() => stack.server.start()));
	}));

test("loses nothing when PostgreSQL crashes", (context) =>
	verifyUnderFaults(context, OUTAGE_COUNT, async ({ load, counters }) => {
		await stack.postgres.crash();
		await waitForCount(counters, "requests: total", 10);
		await load.pauseDuring(async () => {
			await stack.postgres.start();
			await waitUntil("the server is ready", () => isResponding(`${stack.server.url}/readyz`));
		});
	}));

test("accepts writes while Redis is down, and runs their jobs after it lost its data", (context) =>
	verifyUnderFaults(context, OUTAGE_COUNT, async ({ counters }) => {
		await stack.redis.crash();
		await waitForWrites(counters).finally(stack.redis.start);
	}));

test("sends every document that was queued while SMTP was down", (context) =>
	verifyUnderFaults(context, OUTAGE_COUNT, async () => {
		await stack.mailSink.stop();
		const failedJobs = `SELECT FROM jobs WHERE kind = 'mail.document' AND attempts = 1
			AND lease_expires_at IS NULL AND created_at > $1 OFFSET 2`;
		const stoppedAt = new Date();
		await waitUntil(
			"three deliveries have failed",
			async () => (await stack.pool.query(failedJobs, [stoppedAt])).rowCount > 0,
			LOAD_TIMEOUT_MS,
		).finally(stack.mailSink.start);
	}));
