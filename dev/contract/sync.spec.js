import { randomUUID } from "node:crypto";
import { checkSchema } from "../fake/openapi.js";
import { expect, expectRejection, test } from "./fixtures.js";
import {
	buildCreate,
	buildProblemReport,
	buildTransition,
	buildUpdate,
	pushAll,
	pushOne,
} from "./operations.js";

test.describe("outcomes", () => {
	test("creates an accepted mission for its author", async ({ technician }) => {
		const operation = buildCreate();
		const { outcome, mission } = await pushOne(technician, operation);

		expect(outcome).toBe("applied");
		checkSchema("Mission", mission);
		expect(mission).toMatchObject({
			id: operation.entityId,
			status: "accepted",
			assigneeId: technician.id,
			version: 1,
			assignmentVersion: 1,
			events: [{ id: operation.id, type: "created", userId: technician.id }],
		});
	});

	test("normalises typed details", async ({ technician }) => {
		const member = { name: " Amelia  Hart ", email: " Amelia@Example.com " };
		const operation = buildCreate({ member, vehicle: { plate: "kx21  rpl" } });
		expect((await pushOne(technician, operation)).mission).toMatchObject({
			member: { name: "Amelia Hart", phone: "", email: "amelia@example.com" },
			vehicle: { plate: "KX21 RPL", make: "", model: "", vin: null },
		});
	});

	for (const [field, changes] of [
		["member.name", { member: { name: " " } }],
		["member.email", { member: { name: "Amelia", email: "amelia@" } }],
		["destination.garageName", { destination: null }],
		["pickup.address", { pickup: {} }],
		["notes", { notes: "x".repeat(5001) }],
		["source", { source: "platform" }],
	]) {
		test(`rejects a new mission with an invalid ${field}`, async ({ technician }) => {
			expect(await pushOne(technician, buildCreate(changes))).toMatchObject({
				outcome: "rejected",
				code: "validation_failed",
				errors: [{ field }],
			});
		});
	}

	test("applies the operations around a malformed one", async ({ technician }) => {
		const { results } = await pushAll(technician, [
			buildCreate(),
			{ id: randomUUID(), entity: 7 },
			buildCreate(),
		]);
		expect(results.map(({ outcome }) => outcome)).toEqual(["applied", "rejected", "applied"]);
	});

	test("rejects an edit of another technician's mission", async ({ company, seedMission }) => {
		const operation = buildUpdate(await seedMission(), { notes: "Mine" });
		expectRejection(await pushOne(company.secondTechnician, operation), "not_found");
	});

	test("rejects a patch of the status", async ({ technician, seedMission }) => {
		const operation = buildUpdate(await seedMission(), { status: "finished" });
		expectRejection(await pushOne(technician, operation), "validation_failed");
	});

	test("rejects a step field of another mission type", async ({ technician, seedMission }) => {
		const mission = await seedMission({ type: "repair" });
		const operation = buildUpdate(mission, { typeData: { fuelLevel: 3 } });
		expectRejection(await pushOne(technician, operation), "validation_failed");
	});

	test("lets a dispatcher create a mission for a technician", async ({ company, technician }) => {
		const operation = buildCreate({ assigneeId: technician.id });
		expect((await pushOne(company.dispatcher, operation)).mission).toMatchObject({
			status: "assigned",
			assigneeName: technician.displayName,
		});
	});

	test("rejects an assignment by a technician", async ({ company, technician }) => {
		const operation = buildCreate({ assigneeId: company.secondTechnician.id });
		expectRejection(await pushOne(technician, operation), "forbidden");
	});

	test("links a tow to its repair", async ({ technician, seedMission }) => {
		const { id } = await seedMission({ type: "repair" });
		const { mission } = await pushOne(technician, buildCreate({ repairMissionId: id }));
		expect(mission.repairMissionId).toBe(id);
	});

	test("rejects a link to a mission that is no repair", async ({ technician, seedMission }) => {
		const operation = buildCreate({ repairMissionId: (await seedMission()).id });
		expectRejection(await pushOne(technician, operation), "validation_failed");
	});

	test("e-mails a reported problem to the platform", async ({ company, seedMission, inbox }) => {
		const mission = await seedMission();
		await pushOne(company.technician, buildProblemReport(mission));

		const pattern = new RegExp(mission.reference);
		const { subject } = await inbox.waitForMessage(company.platformEmail, pattern);
		expect(subject).toBe(`Problem reported · ${mission.reference} · KX21 RPL`);
	});
});

test.describe("replay", () => {
	test("returns the first result and changes nothing", async ({ technician, seedMission }) => {
		const operation = buildTransition(await seedMission(), "en_route");
		const expected = await pushOne(technician, operation);
		expect(await pushOne(technician, operation)).toEqual(expected);
	});

	test("keeps a rejection after the move has become valid", async ({ technician, seedMission }) => {
		const mission = await seedMission();
		const arrival = buildTransition(mission, "on_site", { fromStatus: "en_route" });
		await pushAll(technician, [arrival, buildTransition(mission, "en_route")]);

		expectRejection(await pushOne(technician, arrival), "invalid_transition");
	});
});

test.describe("conflicts", () => {
	test("keeps two edits of different fields", async ({ technician, platform, seedMission }) => {
		const mission = await seedMission();
		await platform.updateMission(mission.id, { member: { phone: "07700 900001" } });

		const result = await pushOne(technician, buildUpdate(mission, { member: { name: "A. Hart" } }));

		expect(result.mission.member).toMatchObject({ name: "A. Hart", phone: "07700 900001" });
	});

	test("keeps the server's value on a tie", async ({ technician, platform, seedMission }) => {
		const mission = await seedMission();
		await platform.updateMission(mission.id, { notes: "Platform" });

		expect(await pushOne(technician, buildUpdate(mission, { notes: "Phone" }))).toMatchObject({
			outcome: "applied",
			supersededFields: ["notes"],
			mission: { notes: "Platform" },
		});
	});

	test("takes the value of the higher version", async ({ technician, platform, seedMission }) => {
		const mission = await seedMission();
		await platform.updateMission(mission.id, { notes: "Platform" });

		const result = await pushOne(technician, buildUpdate(mission, { notes: "Phone" }, 50));

		expect(result.mission).toMatchObject({ notes: "Phone", version: 50 });
	});

	test("replaces the pickup whole", async ({ technician, seedMission }) => {
		const operation = buildUpdate(await seedMission(), { pickup: { address: "Otley Road" } });
		const { mission } = await pushOne(technician, operation);
		expect(mission.pickup).toEqual({ address: "Otley Road", lat: null, lng: null });
	});

	test("keeps an edit of a cancelled mission as a late event", async ({ company, seedMission }) => {
		const changes = { typeData: { fuelLevel: 3 } };
		const operation = buildUpdate(await seedMission({ status: "cancelled" }), changes);

		const result = await pushOne(company.technician, operation);

		expectRejection(result, "mission_closed");
		const expected = { type: "rejectedUpdate", isLate: true, changes };
		expect(result.mission.events.at(-1)).toMatchObject(expected);
	});
});
