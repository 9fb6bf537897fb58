import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { OPERATIONS } from "../fake/openapi.js";
import { HANDLERS } from "../fake/routes/index.js";
import { expect, expectProblem, test } from "./fixtures.js";

const UNHANDLED_IDS = [
	// The invitation e-mail links straight to the app.
	"getInvitationPage",
	// The server's upgrade listener serves it.
	"openSocket",
	// The link pages show no files.
	"downloadTrackingDocument",
	"downloadSigningPhoto",
];

/** Submits the control page's form. Each switch that `fields` omits returns to its default. */
function setSwitches({ control }, fields) {
	return fetch(control.url, { method: "POST", body: new URLSearchParams(fields) });
}

test.afterEach(({ stack }) => setSwitches(stack));

test("has a handler for each operation of the OpenAPI file", () => {
	const unhandledIds = OPERATIONS.map(({ operationId }) => operationId).filter(
		(id) => !HANDLERS[id],
	);
	expect(new Set(unhandledIds)).toEqual(new Set(UNHANDLED_IDS));
});

test("drops a request while offline", async ({ stack, technician }) => {
	await setSwitches(stack, { isOffline: true });
	await expect(technician.api.get("/missions")).rejects.toThrow("fetch failed");
});

test("drops an open socket on going offline", async ({ stack, technician, openSocket }) => {
	const closed = once((await openSocket(technician)).socket, "close");
	await setSwitches(stack, { isOffline: true });
	expect((await closed)[0]).toBe(1006);
});

test("answers a slow route after a later request", async ({ stack, technician }) => {
	await setSwitches(stack, { delayMs: 3000, pathPrefix: "/missions" });
	const answeredPaths = [];

	await Promise.all(
		["/missions", "/technicians"].map(async (path) => {
			await technician.api.get(path);
			answeredPaths.push(path);
		}),
	);

	expect(answeredPaths).toEqual(["/technicians", "/missions"]);
});

for (const [failureCode, status] of [
	["unauthenticated", 401],
	["rate_limited", 429],
	["internal_error", 500],
]) {
	test(`answers ${status} with failureCode ${failureCode}`, async ({ stack, technician }) => {
		await setSwitches(stack, { failureCode });
		await expectProblem(technician.api.get("/missions"), status, failureCode);
	});
}

test("fails no route outside pathPrefix", async ({ stack, technician }) => {
	await setSwitches(stack, { failureCode: "internal_error", pathPrefix: "/media" });
	expect((await technician.api.get("/missions")).user.id).toBe(technician.id);
});

test("lets an administrator settle an unknown card attempt", async ({
	stack,
	company,
	seedMission,
}) => {
	const { technician, admin, platform } = company;
	const mission = await seedMission({ payments: [{ method: "card" }] });
	const path = `/missions/${mission.id}/payments/${mission.payments[0].id}/card-attempts`;
	await setSwitches(stack, { cardOutcome: "unknown" });
	await technician.api.post(path, { id: randomUUID() });
	await expect
		.poll(async () => (await admin.api.get("/card-attempts/unknown")).attempts)
		.toHaveLength(1);

	await admin.api.post(`${path}/resolve`, { isCharged: true });

	expect((await platform.getMission(mission.id)).payments).toMatchObject([{ state: "captured" }]);
});
