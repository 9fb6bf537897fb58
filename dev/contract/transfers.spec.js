import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "../../frontend/utils/time.js";
import { setAvailability } from "../seed/operations.js";
import { expect, expectProblem, expectRejection, test } from "./fixtures.js";
import {
	buildTransition,
	completeTransfer,
	listIds,
	offerTransfer,
	pullMissions,
	pushOne,
} from "./operations.js";

test("suspends the mission for 10 minutes", async ({ company, platform, seedMission }) => {
	const mission = await seedMission();
	await offerTransfer(company, mission);

	const { status, transfers } = await platform.getMission(mission.id);

	expect(status).toBe("transferring");
	expect(Date.parse(transfers[0].expiresAt) - Date.parse(transfers[0].createdAt)).toBe(
		10 * MINUTE_MS,
	);
});

test("shows the offered mission to the target", async ({ company, seedMission }) => {
	const mission = await seedMission();
	await offerTransfer(company, mission);
	expect(listIds((await pullMissions(company.secondTechnician)).missions)).toContain(mission.id);
});

test("stores a repeated offer once", async ({ company, platform, seedMission }) => {
	const [mission, transferId] = [await seedMission(), randomUUID()];
	await offerTransfer(company, mission, transferId);
	await offerTransfer(company, mission, transferId);
	expect(listIds((await platform.getMission(mission.id)).transfers)).toEqual([transferId]);
});

test("refuses a second pending transfer", async ({ company, seedMission }) => {
	const mission = await seedMission();
	await offerTransfer(company, mission);
	await expectProblem(offerTransfer(company, mission), 409, "transfer_pending");
});

test("refuses a target who is off duty", async ({ company, technician, seedMission }) => {
	const { id } = await seedMission();
	await setAvailability(company.secondTechnician, "off");

	const body = { id: randomUUID(), toUserId: company.secondTechnician.id, reason: "Closer" };
	const request = technician.api.post(`/missions/${id}/transfers`, body);

	await expectProblem(request, 409, "target_unavailable");
});

for (const [status, expected] of [
	["in_progress", "accepted"],
	["loaded", "loaded"],
]) {
	test(`resumes at ${expected} when accepted at ${status}`, async ({ company, seedMission }) => {
		const mission = await seedMission({ status });
		await completeTransfer(company, mission);

		expect(await company.platform.getMission(mission.id)).toMatchObject({
			status: expected,
			assigneeId: company.secondTechnician.id,
			assignmentVersion: 2,
			transfers: [{ state: "accepted" }],
		});
	});
}

test("makes the target busy on acceptance", async ({ company, seedMission }) => {
	await completeTransfer(company, await seedMission());
	expect((await pullMissions(company.secondTechnician)).user.availability).toBe("busy");
});

test("restores the assignee's status on a decline", async ({ company, platform, seedMission }) => {
	const mission = await seedMission({ status: "en_route" });
	await company.secondTechnician.api.post(`${await offerTransfer(company, mission)}/decline`);

	expect(await platform.getMission(mission.id)).toMatchObject({
		status: "en_route",
		assigneeId: company.technician.id,
		transfers: [{ state: "declined" }],
	});
});

test("refuses an acceptance after a decline", async ({ company, seedMission }) => {
	const path = await offerTransfer(company, await seedMission());
	await company.secondTechnician.api.post(`${path}/decline`);
	await expectProblem(company.secondTechnician.api.post(`${path}/accept`), 409, "transfer_ended");
});

test("refuses an answer from the sender", async ({ company, technician, seedMission }) => {
	const path = await offerTransfer(company, await seedMission());
	await expectProblem(technician.api.post(`${path}/accept`), 403, "forbidden");
});

test("ends the transfer when the assignee moves on", async ({ company, seedMission }) => {
	const mission = await seedMission();
	await offerTransfer(company, mission);

	const result = await pushOne(company.technician, buildTransition(mission, "en_route"));

	expect(result.mission).toMatchObject({ status: "en_route", transfers: [{ state: "expired" }] });
});

test("rejects the former assignee's move", async ({ company, technician, seedMission }) => {
	const mission = await seedMission();
	await completeTransfer(company, mission);

	const result = await pushOne(technician, buildTransition(mission, "en_route"));

	expectRejection(result, "stale_assignment");
});
