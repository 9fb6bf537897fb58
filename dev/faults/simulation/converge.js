import assert from "node:assert/strict";
import { waitUntil } from "../../stack/waitUntil.js";
import { findUnconfirmedPickup } from "../../../frontend/domain/documents.js";
import { MINUTE_MS } from "../../../frontend/utils/time.js";
import { confirmPickup, discardItem } from "./missionActions.js";
import { listShownMissions } from "./phone.js";
import { JOB_TIMEOUT_MS } from "./platformActions.js";

const MAX_BACKOFF_MS = 10 * MINUTE_MS;
const MAX_ROUND_COUNT = 6;

/** Lets the phones' own timers run. Nobody taps "Sync now". */
async function advanceClocks({ phones, activity }, durationMs) {
	phones.forEach((phone) => phone.device.advanceTime(durationMs));
	await activity.waitUntilIdle();
}

/** Does what a user must: signs in, answers the pickup question and reads "Needs attention". */
async function attendPhone(world, phone) {
	if (!phone.services) {
		await phone.signIn();
		await world.activity.waitUntilIdle();
	}
	const { services } = phone;
	for (const mission of (await listShownMissions(services)).filter(findUnconfirmedPickup)) {
		await confirmPickup({ ...world, phone, services, mission }, mission.member.email);
	}
	for (const item of await world.ledger.recordRejections(services)) {
		await discardItem(world.ledger, services, item);
	}
	await world.activity.waitUntilIdle();
}

async function listQueuedItems({ phones }) {
	const queues = phones.map(({ services }) => services?.queue.list() ?? [{ title: "Signed out" }]);
	return (await Promise.all(queues)).flat();
}

async function drainQueues(world) {
	let items;
	for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
		await advanceClocks(world, MAX_BACKOFF_MS);
		for (const phone of world.phones) {
			await attendPhone(world, phone);
		}
		items = await listQueuedItems(world);
		if (items.length === 0) {
			return;
		}
	}
	assert.fail(`Work is still queued an hour after the last fault: ${JSON.stringify(items)}`);
}

/** Ends the faults, and returns once no work is queued on any phone or on the server. */
export async function converge(world) {
	const { phones, company, terminals, activity } = world;
	for (const { device, network, scheduleKill } of phones) {
		scheduleKill(Infinity);
		network.clearFaults();
		if (!device.switches.isOnline) {
			device.setOnline(true);
		}
	}
	// A response that is still in flight can be held yet.
	await activity.waitUntilIdle();
	phones.forEach((phone) => phone.network.releaseResponses());
	await activity.waitUntilIdle();
	// A revoked session ends on its next request.
	await drainQueues(world);
	for (const phone of phones) {
		await phone.network.deliverDelayedRequests();
	}
	await waitUntil(
		"the company's jobs have run",
		() => terminals.advanceAttempts().then(() => company.hasRunDueJobs()),
		JOB_TIMEOUT_MS,
	);
	await drainQueues(world);
}
