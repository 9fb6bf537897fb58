import { randomUUID } from "node:crypto";
import { seedMission as seedCompanyMission } from "../seed/mission.js";
import { setAvailability } from "../seed/operations.js";
import { expect, expectRejection, test } from "./fixtures.js";
import { buildTransition, buildUpdate, pullMissions, pushOne } from "./operations.js";

const SHARED_STATUSES = ["assigned", "accepted", "en_route", "on_site", "in_progress"];

for (const [type, expected] of [
	["repair", [...SHARED_STATUSES, "finished"]],
	["tow", [...SHARED_STATUSES, "loaded", "delivered", "finished"]],
	["redelivery", [...SHARED_STATUSES, "loaded", "delivered", "finished"]],
]) {
	test(`takes a ${type} through each of its statuses`, async ({ seedMission }) => {
		const { events } = await seedMission({ type, status: "finished" });
		expect(events.map(({ toStatus }) => toStatus)).toEqual(expected);
	});
}

test("stores a move's event under the operation's ID", async ({ technician, seedMission }) => {
	const observation = { at: "2026-03-01T09:30:00Z", lat: 53.8, lng: -1.5 };
	const operation = buildTransition(await seedMission(), "en_route", observation);

	const { mission } = await pushOne(technician, operation);

	expect(mission.events.at(-1)).toMatchObject({ id: operation.id, ...observation });
});

for (const [description, options, toStatus] of [
	["a backward move", { status: "en_route" }, "accepted"],
	["a move that skips a step", { status: "accepted" }, "on_site"],
	["loading on a repair", { type: "repair", status: "in_progress" }, "loaded"],
	["a cancellation by the technician", { status: "accepted" }, "cancelled"],
]) {
	test(`rejects ${description} with the current record`, async ({ technician, seedMission }) => {
		const mission = await seedMission(options);
		expect(await pushOne(technician, buildTransition(mission, toStatus))).toMatchObject({
			outcome: "rejected",
			code: "invalid_transition",
			mission: { status: options.status },
		});
	});
}

test("rejects a move queued under an earlier assignment", async ({ company, seedMission }) => {
	const { technician, secondTechnician, platform } = company;
	const mission = await seedMission({ status: "assigned" });
	await platform.assignMission(mission.id, secondTechnician.id);
	await platform.assignMission(mission.id, technician.id);

	const result = await pushOne(technician, buildTransition(mission, "accepted"));

	expectRejection(result, "stale_assignment");
});

test("keeps a move on a cancelled mission as a late event", async ({ company, seedMission }) => {
	const mission = await seedMission();
	await company.platform.cancelMission(mission.id, "Fixed");

	const result = await pushOne(company.technician, buildTransition(mission, "en_route"));

	expectRejection(result, "mission_closed");
	expect(result.mission.events.at(-1)).toMatchObject({ type: "rejectedTransition", isLate: true });
});

test("queues the pickup record on arrival", async ({ company, technician, seedMission }) => {
	const document = { id: randomUUID(), recipients: ["Amelia@example.com"] };
	const mission = await seedMission({ status: "en_route" });

	const result = await pushOne(technician, buildTransition(mission, "on_site", { document }));

	const recipients = [company.platformEmail, "amelia@example.com"];
	expect(result.mission.documents).toMatchObject([
		{ id: document.id, kind: "pickup", sendState: "queued", recipients },
	]);
});

test.describe("finish requirements", () => {
	for (const [expected, options] of [
		[["vehiclePhotos"], { photos: ["front", "rear", "left", "other"] }],
		[["garageSignature"], { signers: ["technician", "member"] }],
		[["fuelLevel", "loadingChecklist"], { typeData: { pickupOdometer: 0 } }],
	]) {
		test(`names the missing ${expected.join(" and ")}`, async ({ technician, seedMission }) => {
			const mission = await seedMission({ status: "delivered", isComplete: true, ...options });

			const result = await pushOne(technician, buildTransition(mission, "finished"));

			expectRejection(result, "finish_requirements_missing");
			expect(result.errors.map(({ field }) => field)).toEqual(expected);
		});
	}

	test("rejects an edit after Finish", async ({ technician, seedMission }) => {
		const mission = await seedMission({ type: "repair", status: "finished" });
		const result = await pushOne(technician, buildUpdate(mission, { notes: "Later" }));
		expectRejection(result, "mission_closed");
	});
});

test.describe("availability", () => {
	for (const [initialValue, status, expected] of [
		["available", "assigned", "available"],
		["available", "accepted", "busy"],
		["available", "cancelled", "available"],
		["off", "accepted", "off"],
	]) {
		test(`is ${expected} when ${initialValue} and a mission is ${status}`, async ({
			newCompany,
		}) => {
			await setAvailability(newCompany.technician, initialValue);
			await seedCompanyMission(newCompany, { status });
			expect((await pullMissions(newCompany.technician)).user.availability).toBe(expected);
		});
	}
});
