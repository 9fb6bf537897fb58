import { AxiosError } from "axios";
import { createProblem } from "../../jest/scriptedServer.js";
import { startPhone } from "../../jest/startPhone.js";
import { takePayment } from "../../jest/takePayment.js";

const rejectWith = (code) => ({ outcome: "rejected", code });
const APPLIED = { outcome: "applied" };

function listApplied(server) {
	return server.appliedOperations.map(({ op, payload }) => payload.toStatus ?? op);
}

test("sends work done offline in order on reconnection", async () => {
	const phone = await startPhone();
	await phone.setOnline(false);
	await phone.services.steps.arrive(await phone.createMission());

	await phone.setOnline(true);

	expect(listApplied(phone.server)).toEqual(["create", "en_route", "on_site"]);
});

test("sends the queue after the app is killed", async () => {
	const phone = await startPhone();
	await phone.setOnline(false);
	const id = await phone.createMission();

	await phone.restart();
	await phone.setOnline(true);

	expect(phone.server.missions.get(id).member.name).toBe("Amelia Hart");
});

test("merges consecutive edits that were never sent", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	phone.device.setOnline(false);
	await phone.services.missions.update(id, { typeData: { diagnosis: "Flat" } });
	await phone.services.missions.update(id, { typeData: { isFixed: false } });

	await phone.setOnline(true);

	expect(phone.server.appliedOperations.slice(1).map(({ payload }) => payload)).toEqual([
		{ typeData: { diagnosis: "Flat", isFixed: false } },
	]);
});

test("keeps an edit apart from one that the server may already have", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	phone.server.intercept = () => Promise.reject(new Error("timeout"));
	await phone.services.missions.update(id, { notes: "first" });
	await phone.settle();

	await phone.services.missions.update(id, { notes: "second" });

	expect((await phone.services.queue.count()).pendingCount).toBe(2);
});

test("gives an operation a version above the record's and the pending ones'", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	phone.server.updateMission(id, { version: 7 });
	await phone.settle();
	await phone.setOnline(false);
	await phone.services.steps.arrive(id);

	await phone.setOnline(true);

	expect(phone.server.appliedOperations.slice(1).map(({ version }) => version)).toEqual([8, 9]);
});

test("shows one event when the response is lost after the server commits", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	phone.server.intercept = (request, respond) =>
		request.url === "/sync" ? { ...respond(request), status: 502, data: "Bad gateway" } : null;

	await phone.services.steps.navigate(await phone.getMission(id));
	await phone.settle();

	const { events } = await phone.getMission(id);
	expect(events.map((event) => event.toStatus)).toEqual(["accepted", "en_route"]);
});

test.each([200, 401, 403])(
	"keeps work pending behind a captive portal's %i page",
	async (status) => {
		const phone = await startPhone();
		phone.server.intercept = () => ({ status, data: "<html>Accept the terms</html>" });

		await phone.createMission();

		expect(await phone.services.queue.count()).toEqual({ pendingCount: 1, attentionCount: 0 });
	},
);

describe("when requests time out on a connected network", () => {
	async function createDuringTimeouts() {
		const phone = await startPhone();
		phone.server.intercept = () => Promise.reject(new AxiosError("timeout", AxiosError.ETIMEDOUT));
		await phone.createMission();
		return phone;
	}

	test("keeps the work pending", async () => {
		const phone = await createDuringTimeouts();
		expect(await phone.services.queue.count()).toEqual({ pendingCount: 1, attentionCount: 0 });
	});

	test("sends it once the server answers", async () => {
		const phone = await createDuringTimeouts();

		phone.server.intercept = () => null;
		phone.device.advanceTime(10_000);
		await phone.settle();

		expect(listApplied(phone.server)).toEqual(["create"]);
	});
});

test("sends pending work once a captive portal lets requests through", async () => {
	const phone = await startPhone();
	phone.server.intercept = () => ({ status: 200, data: "<html>Accept the terms</html>" });
	await phone.createMission();

	phone.server.intercept = () => null;
	await phone.settle();

	expect(listApplied(phone.server)).toEqual(["create"]);
});

test.each([
	{ failure: createProblem(500, "internal_error"), delayMs: 10_000 },
	{ failure: createProblem(429, "rate_limited", { "retry-after": "42" }), delayMs: 42_000 },
])("retries a $failure.status after $delayMs ms", async ({ failure, delayMs }) => {
	const phone = await startPhone();
	phone.server.intercept = ({ url }) => (url === "/sync" ? failure : null);
	await phone.createMission();

	phone.device.advanceTime(delayMs - 1);
	await phone.settle();
	const countBeforeDelay = phone.server.listRequests("/sync").length;
	phone.device.advanceTime(1);
	await new Promise(setImmediate);

	expect([countBeforeDelay, phone.server.listRequests("/sync").length]).toEqual([1, 2]);
});

test("backs off only the mission that was told to retry", async () => {
	const phone = await startPhone();
	phone.server.decide = ({ payload }) =>
		payload.notes === "slow" ? { outcome: "retry" } : APPLIED;
	await phone.createMission({ notes: "slow" });

	const otherId = await phone.createMission();

	expect([...phone.server.missions.keys()]).toEqual([otherId]);
});

test("shows the server's state after a rejected move", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	phone.server.decide = () => rejectWith("invalid_transition");

	await phone.services.steps.navigate(await phone.getMission(id));
	await phone.settle();

	expect((await phone.getMission(id)).status).toBe("accepted");
});

test("sends the operations behind a rejected one", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	phone.server.decide = ({ op }) => (op === "update" ? rejectWith("validation_failed") : APPLIED);
	await phone.services.missions.update(id, { notes: "refused" });
	await phone.settle();

	await phone.services.steps.arrive(id);
	await phone.settle();

	expect(phone.server.missions.get(id).status).toBe("on_site");
});

test("isolates the operation that gets a whole request refused", async () => {
	const phone = await startPhone();
	await phone.setOnline(false);
	await phone.createMission({ notes: "oversized" });
	await phone.createMission();
	phone.server.intercept = ({ body }) =>
		body?.ops?.some(({ payload }) => payload.notes === "oversized")
			? createProblem(413, "payload_too_large")
			: null;

	await phone.setOnline(true);

	expect(await phone.services.queue.count()).toEqual({ pendingCount: 0, attentionCount: 1 });
});

test("lists an edit that lost to another writer", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	phone.server.decide = () => ({ outcome: "applied", supersededFields: ["notes"] });

	await phone.services.missions.update(id, { notes: "mine" });
	await phone.settle();

	expect(await phone.services.queue.list()).toMatchObject([
		{ state: "rejected", error: { code: "superseded" } },
	]);
});

test("lists a lost edit of a mission that the user no longer sees", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	await phone.setOnline(false);
	await phone.services.missions.update(id, { notes: "mine" });
	phone.server.decide = () => ({ outcome: "applied", supersededFields: ["notes"] });
	phone.server.missions.delete(id);

	await phone.setOnline(true);

	expect(await phone.services.queue.count()).toEqual({ pendingCount: 0, attentionCount: 1 });
});

test("does not show another user's mission that a push returns to a technician", async () => {
	const phone = await startPhone();

	await phone.createMission({ assigneeId: "user-sam" });

	expect(await phone.services.missions.list({ tab: "todo", limit: 10 })).toEqual([]);
});

test("sends a payment in its queue position, on its own route", async () => {
	const phone = await startPhone();
	await phone.setOnline(false);
	const id = await phone.createMission();
	await takePayment(phone, id);
	await phone.services.missions.update(id, { notes: "paid" });

	await phone.setOnline(true);

	const urls = phone.server.requests.map(({ url }) => url);
	expect(urls.filter((url) => ["/sync", "/payments"].includes(url))).toEqual([
		"/sync",
		"/payments",
		"/sync",
	]);
});

test("keeps each batch within 1 MiB", async () => {
	const phone = await startPhone();
	phone.device.setOnline(false);
	for (let index = 0; index < 100; index += 1) {
		await phone.createMission({ notes: "語".repeat(5000) });
	}

	await phone.setOnline(true);

	const sizes = phone.server
		.listRequests("/sync")
		.map(({ body }) => Buffer.byteLength(JSON.stringify(body)));
	expect(Math.max(...sizes)).toBeLessThanOrEqual(1024 * 1024);
});

describe("a rejected creation", () => {
	async function createRejectedMission() {
		const phone = await startPhone();
		await phone.setOnline(false);
		const id = await phone.createMission({ notes: "refused" });
		await phone.services.steps.arrive(id);
		await phone.addPhoto(id);
		phone.server.decide = () => rejectWith("validation_failed");
		await phone.setOnline(true);
		phone.server.decide = () => APPLIED;
		return { phone, id };
	}

	test("leaves the mission and its work on the phone", async () => {
		const { phone, id } = await createRejectedMission();
		expect(await phone.getMission(id)).toMatchObject({
			status: "on_site",
			media: [{ category: "front" }],
			creationRejection: { code: "validation_failed" },
		});
	});

	test("is sent with its later work once corrected", async () => {
		const { phone, id } = await createRejectedMission();

		await phone.services.missions.update(id, { notes: "corrected" });
		await phone.settle();

		expect(phone.server.missions.get(id)).toMatchObject({
			notes: "corrected",
			status: "on_site",
			media: [{ category: "front" }],
		});
	});

	test("is sent again under new operation IDs", async () => {
		const { phone, id } = await createRejectedMission();
		const rejectedIds = phone.server.listRequests("/sync")[0].body.ops.map((op) => op.id);

		await phone.services.missions.update(id, { notes: "corrected" });
		await phone.settle();

		expect(phone.server.appliedOperations.filter((op) => rejectedIds.includes(op.id))).toEqual([]);
	});

	test("leaves nothing queued once discarded", async () => {
		const { phone } = await createRejectedMission();
		const [creation] = await phone.services.queue.list();

		await phone.services.queue.discard(creation);

		expect(await phone.services.queue.list()).toEqual([]);
	});
});
