import { expect, expectProblem, test } from "./fixtures.js";
import { buildMissionInput, listIds, offerTransfer } from "./operations.js";

test("creates an unassigned mission", async ({ platform }) => {
	expect(await platform.createMission(buildMissionInput())).toMatchObject({
		source: "platform",
		status: "assigned",
		assigneeId: null,
		createdBy: null,
	});
});

test("stores null as an empty text", async ({ platform }) => {
	const input = buildMissionInput({
		member: { name: "Amelia", phone: null },
		notes: null,
		createdAt: null,
	});
	expect(await platform.createMission(input)).toMatchObject({ member: { phone: "" }, notes: "" });
});

test("refuses an unknown field by name", async ({ platform }) => {
	const input = buildMissionInput({ member: { name: "Amelia", mobile: "07700 900412" } });
	await expect(platform.createMission(input)).rejects.toThrow(
		"member.mobile: is not a known field",
	);
});

test("returns the first mission for a repeated reference", async ({ platform }) => {
	const input = buildMissionInput();
	const expected = await platform.createMission(input);
	expect(await platform.createMission({ ...input, notes: "Again" })).toEqual(expected);
});

test("refuses an assignee of another company", async ({ newCompany, technician }) => {
	const input = buildMissionInput({ assigneeId: technician.id });
	await expectProblem(newCompany.platform.createMission(input), 422, "validation_failed");
});

test("lists a mission that a technician created", async ({ platform, seedMission }) => {
	const { id } = await seedMission({ source: "road" });
	expect(listIds(await platform.listMissions())).toContain(id);
});

test("assigns a refused mission again", async ({ company, platform, seedMission }) => {
	const { id } = await seedMission({ status: "refused" });
	expect(await platform.assignMission(id, company.secondTechnician.id)).toMatchObject({
		status: "assigned",
		assignmentVersion: 2,
		closedAt: null,
	});
});

test("refuses to assign an accepted mission", async ({ company, platform, seedMission }) => {
	const request = platform.assignMission((await seedMission()).id, company.secondTechnician.id);
	await expectProblem(request, 409, "invalid_transition");
});

test("cancels a mission with its pending transfer", async ({ company, platform, seedMission }) => {
	const mission = await seedMission();
	await offerTransfer(company, mission);

	expect(await platform.cancelMission(mission.id, "Fixed")).toMatchObject({
		status: "cancelled",
		closedAt: expect.any(String),
		transfers: [{ state: "expired" }],
	});
});

test("refuses to cancel a finished mission", async ({ platform, seedMission }) => {
	const { id } = await seedMission({ type: "repair", status: "finished" });
	await expectProblem(platform.cancelMission(id, "Fixed"), 409, "mission_closed");
});

test("refuses to edit a cancelled mission", async ({ platform, seedMission }) => {
	const { id } = await seedMission({ status: "cancelled" });
	await expectProblem(platform.updateMission(id, { notes: "Later" }), 409, "mission_closed");
});

test("lists the technicians by name", async ({ platform }) => {
	const { technicians } = await platform.api.get("/platform/technicians");
	expect(technicians.map(({ displayName }) => displayName)).toEqual(["Alex Morgan", "Sam Okafor"]);
});

test("records the dispatcher who assigns", async ({ company, technician, seedMission }) => {
	const { id } = await seedMission({ status: "assigned", assignee: null });

	await company.dispatcher.api.post(`/missions/${id}/assign`, { assigneeId: technician.id });

	expect((await company.platform.getMission(id)).events.at(-1)).toMatchObject({
		userId: company.dispatcher.id,
		targetName: technician.displayName,
	});
});

test("refuses an assignment from a technician", async ({ technician, seedMission }) => {
	const { id } = await seedMission({ status: "refused" });
	const request = technician.api.post(`/missions/${id}/assign`, { assigneeId: technician.id });
	await expectProblem(request, 403, "forbidden");
});
