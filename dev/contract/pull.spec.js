import { seedMission as seedCompanyMission } from "../seed/mission.js";
import { expect, test } from "./fixtures.js";
import { listIds, pullMissions } from "./operations.js";

async function getCursor(user) {
	return (await pullMissions(user)).cursor;
}

test("returns a company's own missions without a cursor", async ({ newCompany, seedMission }) => {
	await seedMission();
	const expected = await seedCompanyMission(newCompany);

	const page = await pullMissions(newCompany.dispatcher);

	expect(page).toMatchObject({ missions: [expected], hasMore: false, isCursorReset: false });
});

test("returns only what changed after the cursor", async ({ newCompany }) => {
	const { id } = await seedCompanyMission(newCompany);
	await seedCompanyMission(newCompany);
	const since = await getCursor(newCompany.technician);

	const expected = await newCompany.platform.updateMission(id, { notes: "Gate code 12" });

	expect((await pullMissions(newCompany.technician, { since })).missions).toEqual([expected]);
});

test("pages in the order of change", async ({ newCompany }) => {
	const { technician } = newCompany;
	const [first, second] = [
		await seedCompanyMission(newCompany),
		await seedCompanyMission(newCompany),
	];

	const firstPage = await pullMissions(technician, { limit: 1 });
	const secondPage = await pullMissions(technician, { limit: 1, since: firstPage.cursor });

	expect([firstPage, secondPage]).toMatchObject([
		{ missions: [{ id: first.id }], hasMore: true },
		{ missions: [{ id: second.id }], hasMore: false },
	]);
});

test("names nothing of another technician's mission", async ({ company, seedMission }) => {
	const { id } = await seedMission();
	const { missions, removedIds } = await pullMissions(company.secondTechnician);
	expect([...listIds(missions), ...removedIds]).not.toContain(id);
});

test("shows a dispatcher an unassigned mission", async ({ company, seedMission }) => {
	const { id } = await seedMission({ status: "assigned", assignee: null });
	expect(listIds((await pullMissions(company.dispatcher)).missions)).toContain(id);
});

test("removes a mission that went to someone else", async ({
	company,
	technician,
	seedMission,
}) => {
	const { id } = await seedMission({ status: "assigned" });
	const since = await getCursor(technician);

	await company.platform.assignMission(id, company.secondTechnician.id);

	expect((await pullMissions(technician, { since })).removedIds).toEqual([id]);
});

test("resets an unreadable cursor", async ({ technician }) => {
	expect((await pullMissions(technician, { since: "unreadable" })).isCursorReset).toBe(true);
});

test("resets the cursor when the user's scope changes", async ({ newCompany }) => {
	const { technician, admin } = newCompany;
	const since = await getCursor(technician);

	await admin.api.patch(`/users/${technician.id}`, { role: "dispatcher" });

	expect((await pullMissions(technician, { since })).isCursorReset).toBe(true);
});
