// Runs the backup and restore procedure of docs/reliability.md.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { cp, rm } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { after, before, test } from "node:test";
import { createCompany } from "../seed/company.js";
import { readSampleFile } from "../seed/evidence.js";
import { seedMission } from "../seed/mission.js";
import { createApiClient } from "../stack/apiClient.js";
import { waitUntil } from "../stack/waitUntil.js";
import { createActivity } from "./simulation/activity.js";
import { createPhone } from "./simulation/phone.js";
import { createCounters } from "./support/counters.js";
import { startIsolatedStack } from "./support/faultStack.js";

const activity = createActivity();
let stack, company, phone, terminals;
// At the backup, the first has an uncharged card payment and the second an attempt not yet sent.
let unchargedMission, attemptedMission, lostMission;
let photoWithoutFileId;

function getBackupPaths() {
	return {
		storage: fileURLToPath(stack.environment.STORAGE_URL),
		storageCopy: path.join(stack.directory, "backup-storage"),
		dump: path.join(stack.directory, "layby.dump"),
	};
}

async function createBackup() {
	const { storage, storageCopy, dump } = getBackupPaths();
	await stack.postgres.runClient("pg_dump", ["--format=custom", `--file=${dump}`, "layby"]);
	await cp(storage, storageCopy, { recursive: true });
}

async function destroyData() {
	await stack.server.kill();
	await stack.postgres.runClient("dropdb", ["--force", "layby"]);
	await rm(getBackupPaths().storage, { recursive: true });
}

async function restoreBackup() {
	const { storage, storageCopy, dump } = getBackupPaths();
	await stack.postgres.runClient("createdb", ["layby"]);
	const flags = ["--single-transaction", "--no-owner", "--dbname=layby"];
	await stack.postgres.runClient("pg_restore", [...flags, dump]);
	await cp(storageCopy, storage, { recursive: true });
	await stack.operator.migrate();
	await stack.operator.finalizeRestore();
	await stack.server.start();
}

function startCardAttempt({ id, payments }) {
	const url = `/missions/${id}/payments/${payments[0].id}/card-attempts`;
	return company.technician.api.post(url, { id: randomUUID() });
}

async function getPayment({ id }) {
	return (await company.platform.getMission(id)).payments[0];
}

async function getMedia({ id }, mediaId) {
	return (await company.platform.getMission(id)).media.find((media) => media.id === mediaId);
}

function waitForCapture(mission) {
	return waitUntil(
		"the card is charged",
		async () => (await getPayment(mission)).state === "captured",
	);
}

async function syncPhone() {
	await phone.services.sync.syncNow();
	await activity.waitUntilIdle();
}

async function startPhone() {
	const { technician: user } = company;
	const createSession = () => user.api.post("/auth/refresh", {});
	const options = { user, company: { createSession }, activity, counters: createCounters() };
	phone = createPhone({ apiUrl: stack.server.url, ...options });
	await phone.signIn();
}

/** Leaves the server with the photo's record and without its file. */
async function addPhotoWithFailedUpload() {
	await activity.waitUntilIdle();
	const { uri } = phone.captureImage("image/jpeg", "late file");
	phone.network.planFaults([null, null, "loseRequest"]);
	const id = await phone.services.media.addPhoto(unchargedMission.id, { uri, category: "rear" });
	await activity.waitUntilIdle();
	assert.equal((await getMedia(unchargedMission, id)).uploadState, "pending");
	return id;
}

async function workAfterBackup() {
	await waitForCapture(attemptedMission);
	await startCardAttempt(unchargedMission);
	await waitForCapture(unchargedMission);
	await company.platform.updateMission(unchargedMission.id, { notes: "After the backup" });
	lostMission = await seedMission(company, {});
	await syncPhone();

	phone.device.setOnline(false);
	const { missions, media } = phone.services;
	await missions.update(attemptedMission.id, { notes: "Written during the outage" });
	for (const { id } of [attemptedMission, lostMission]) {
		const { uri } = phone.captureImage("image/jpeg", id);
		await media.addPhoto(id, { uri, category: "damage" });
	}
}

before(async () => {
	stack = await startIsolatedStack();
	const { server, operator } = stack;
	company = await createCompany({ apiUrl: server.url, operator, domain: "restore.example" });
	terminals = createApiClient(`${stack.cardTerminals.url}/terminals/${company.terminalId}`);
	await terminals.post("/default-outcome", { outcome: "approve" });
	const details = { notes: "Before the backup", payments: [{ method: "card", amountMinor: 4500 }] };
	unchargedMission = await seedMission(company, { ...details, photos: ["front"] });
	attemptedMission = await seedMission(company, details);
	await startPhone();
	photoWithoutFileId = await addPhotoWithFailedUpload();

	// Without Redis no job starts, so the backup holds an attempt that has not been sent.
	await stack.redis.crash();
	await startCardAttempt(attemptedMission);
	await createBackup();
	await stack.redis.start();
	await workAfterBackup();

	await destroyData();
	await restoreBackup();
	// Once the counter has passed the phone's cursor, only the epoch reveals the restore.
	const { id } = await seedMission(company, { assignee: company.secondTechnician });
	for (let index = 0; index < 20; index += 1) {
		await company.platform.updateMission(id, { notes: `Edit ${index}` });
	}
	phone.device.setOnline(true);
	await syncPhone();
});

after(async () => {
	phone?.device.shutDown();
	await stack?.close();
});

test("restores a stored photo byte for byte", async () => {
	const photo = unchargedMission.media.find(({ kind }) => kind === "photo");

	const actual = await company.platform.downloadFile(photo.remoteKey);

	assert.deepEqual(actual, Buffer.from(await (await readSampleFile("front.jpg")).arrayBuffer()));
});

test("returns a phone that was ahead of the backup to the server's record", async () => {
	const actual = await phone.services.missions.get(unchargedMission.id);

	assert.equal(actual.notes, "Before the backup");
});

test("hides a mission that was created after the backup", async () => {
	assert.equal((await phone.services.missions.get(lostMission.id)).isRemoved, true);
});

test("stores the work that a phone had not sent before the restore", async () => {
	const { notes, media } = await company.platform.getMission(attemptedMission.id);

	assert.equal(notes, "Written during the outage");
	assert.equal(media.find(({ category }) => category === "damage").uploadState, "uploaded");
});

test("uploads a photo again whose file arrived after the backup", async () => {
	assert.equal((await getMedia(unchargedMission, photoWithoutFileId)).uploadState, "uploaded");
});

test("lists unsent work on a lost mission under Needs attention", async () => {
	const items = await phone.services.queue.list();

	const rejected = items.filter(({ state }) => state === "rejected");
	assert.deepEqual(
		rejected.map(({ missionId, title }) => [missionId, title]),
		[[lostMission.id, "Damage photo"]],
	);
});

test("refuses to charge a card that was charged after the backup", async () => {
	await assert.rejects(startCardAttempt(unchargedMission), { code: "card_attempt_unresolved" });
});

test("does not send the attempt that the backup holds as unsent", async () => {
	const cardJobs = "SELECT FROM jobs WHERE kind = 'card.capture'";
	await waitUntil("no card job remains", async () => !(await stack.pool.query(cardJobs)).rowCount);

	assert.equal((await getPayment(attemptedMission)).cardAttempt.state, "unknown");
	assert.equal((await terminals.get("")).payments.length, 2);
});

test("gives an administrator both payments to check on the terminal", async () => {
	const { attempts } = await company.admin.api.get("/card-attempts/unknown");

	assert.equal(attempts.length, 2);
});
