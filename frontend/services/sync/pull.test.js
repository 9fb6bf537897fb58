import { START_TIME_MS } from "../../jest/scriptedServer.js";
import { startPhone } from "../../jest/startPhone.js";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../utils/time.js";

async function pullPage(phone, page) {
	phone.server.nextPage = page;
	await phone.services.sync.requestCycle();
}

const listInProgress = (phone) => phone.services.missions.list({ tab: "inProgress", limit: 10 });

test("keeps a pending edit on top of a newer server record", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	phone.server.decide = () => ({ outcome: "retry" });
	await phone.services.missions.update(id, { notes: "mine" });

	phone.server.updateMission(id, { reference: "PF-1" });
	await phone.settle();

	expect(await phone.getMission(id)).toMatchObject({ notes: "mine", reference: "PF-1" });
});

test("ignores a record older than the one it holds", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	const olderRecord = phone.server.missions.get(id);
	phone.server.updateMission(id, { notes: "newer" });
	await phone.settle();

	await pullPage(phone, { missions: [olderRecord] });

	expect((await phone.getMission(id)).notes).toBe("newer");
});

test("takes an older record after a cursor reset", async () => {
	const phone = await startPhone();
	const id = await phone.createMission({ notes: "restored" });
	const olderRecord = phone.server.missions.get(id);
	phone.server.updateMission(id, { notes: "newer" });
	await phone.settle();

	await pullPage(phone, { missions: [olderRecord], isCursorReset: true });

	expect((await phone.getMission(id)).notes).toBe("restored");
});

test("uploads a file again when a cursor reset shows that the server lost it", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	await phone.addPhoto(id);
	await phone.settle();

	await pullPage(phone, { missions: [phone.server.missions.get(id)], isCursorReset: true });
	await phone.settle();

	expect(phone.server.listRequests("/media")).toHaveLength(2);
});

test("removes a mission that is absent from a completed reset", async () => {
	const phone = await startPhone();
	await phone.createMission();

	await pullPage(phone, { missions: [], isCursorReset: true });

	expect(await listInProgress(phone)).toEqual([]);
});

test("keeps an unsent mission through a cursor reset", async () => {
	const phone = await startPhone();
	phone.server.decide = () => ({ outcome: "retry" });
	await phone.createMission();

	await pullPage(phone, { missions: [], isCursorReset: true });

	expect(await listInProgress(phone)).toHaveLength(1);
});

test("deletes a removed mission that has nothing unsent", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();

	await pullPage(phone, { removedIds: [id] });

	expect(await phone.getMission(id)).toBeNull();
});

test("keeps a removed mission while its photo is unsent", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	phone.server.decide = () => ({ outcome: "retry" });
	await phone.addPhoto(id);

	await pullPage(phone, { removedIds: [id] });
	await phone.settle();

	expect(await phone.getMission(id)).toMatchObject({ media: [{ category: "front" }] });
});

test("keeps a removed mission while a screen retains it", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	phone.services.store.retainMission(id);

	await pullPage(phone, { removedIds: [id] });

	expect((await phone.getMission(id)).isRemoved).toBe(true);
});

test("shows a removed mission again when it returns", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	phone.services.store.retainMission(id);
	await pullPage(phone, { removedIds: [id] });

	phone.server.updateMission(id, {});
	await phone.settle();

	expect(await listInProgress(phone)).toHaveLength(1);
});

test("deletes a mission closed more than 7 days ago", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	const closedAt = new Date(START_TIME_MS - 8 * DAY_MS).toISOString();

	phone.server.updateMission(id, { status: "finished", closedAt });
	await phone.settle();

	expect(await phone.getMission(id)).toBeNull();
});

test("keeps a cancellation unseen across a restart", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	const closedAt = new Date(START_TIME_MS).toISOString();
	phone.server.updateMission(id, { status: "cancelled", closedAt });
	await phone.settle();

	await phone.restart();

	expect(await phone.services.missions.listUnseenCancellations()).toMatchObject([{ id }]);
});

test("knows the server's time when the phone's clock is 2 hours fast", async () => {
	const phone = await startPhone({ clockOffsetMs: 2 * HOUR_MS });
	expect(phone.services.sync.getServerTime()).toBe(START_TIME_MS);
});

test("pulls every 60 seconds", async () => {
	const phone = await startPhone({ isSocketSilent: true });
	phone.services.socket.stop();
	const pullCount = phone.server.listRequests("/missions").length;

	phone.device.advanceTime(MINUTE_MS);
	await new Promise(setImmediate);

	expect(phone.server.listRequests("/missions")).toHaveLength(pullCount + 1);
});

test("stays offline when the network drops while a pull is being saved", async () => {
	const phone = await startPhone();
	const { sync, database } = phone.services;
	const unsubscribe = database.subscribe(() => phone.device.setOnline(false));

	await sync.requestCycle();
	unsubscribe();

	expect(sync.status.get().isOnline).toBe(false);
});
