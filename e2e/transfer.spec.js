import { HOUR_MS, MINUTE_MS } from "../frontend/utils/time.js";
import { expireTransfer, requestTransfer } from "./support/dispatch.js";
import { expect, getButton, openMission, test } from "./support/fixtures.js";

test("acceptance 11: an unanswered transfer expires and the mission returns to its assignee", async ({
	company,
	database,
	openApp,
	platform,
	seedMission,
}) => {
	const mission = await seedMission({ status: "en_route" });
	const target = await openApp(company.secondTechnician);
	const { page } = await openApp(company.dispatcher);

	await requestTransfer(page, mission, company.secondTechnician);
	await target.page.getByRole("tab", { name: "To do" }).click();
	await expect(target.page.getByText(/From Alex Morgan · expires in 9:/)).toBeVisible();
	const [transfer] = (await platform.getMission(mission.id)).transfers;
	const { rows } = await database.query(
		"SELECT run_at FROM jobs WHERE kind = 'transfer.expire' AND payload->>'missionId' = $1",
		[mission.id],
	);
	expect(rows[0].run_at - new Date(transfer.createdAt)).toBe(10 * MINUTE_MS);

	await expireTransfer(database, mission);

	await expect(page.getByText("Transfer expired")).toBeAttached();
	await expect(target.page.getByText(mission.reference)).toBeHidden();
	expect(await platform.getMission(mission.id)).toMatchObject({
		status: "en_route",
		assigneeId: company.technician.id,
		transfers: [{ state: "expired" }],
	});
});

test("an accepted transfer moves the mission to the target, who becomes busy", async ({
	company,
	openApp,
	platform,
	seedMission,
}) => {
	const mission = await seedMission();
	const target = await openApp(company.secondTechnician);
	const sender = await openApp(company.technician);
	await requestTransfer(sender.page, mission, company.secondTechnician);

	await openMission(target.page, mission, "To do");
	await expect(target.page.getByText("“Flat tyre on the truck”")).toBeVisible();
	await getButton(target.page, "Accept").click();

	await expect(getButton(target.page, "Navigate")).toBeVisible();
	await expect(sender.page.getByText("No longer your mission")).toBeVisible();
	expect((await platform.getMission(mission.id)).assigneeId).toBe(company.secondTechnician.id);
	const { technicians } = await company.dispatcher.api.get("/technicians");
	expect(technicians).toContainEqual(
		expect.objectContaining({ id: company.secondTechnician.id, availability: "busy" }),
	);
});

test("a declined transfer returns the mission and tells the sender", async ({
	company,
	openApp,
	platform,
	seedMission,
}) => {
	const mission = await seedMission({ status: "transferring" });
	const sender = await openApp(company.technician);
	await expect(sender.page.getByText(/^Synced/)).toBeVisible();
	const { page } = await openApp(company.secondTechnician);

	await openMission(page, mission, "To do");
	await getButton(page, "Decline").click();

	await expect(page.getByText("Transfer declined")).toBeVisible();
	await expect
		.poll(sender.device.notifications)
		.toMatchObject([{ title: "Sam Okafor didn’t take your mission" }]);
	expect(await platform.getMission(mission.id)).toMatchObject({
		status: "accepted",
		assigneeId: company.technician.id,
	});
});

test("a phone whose clock is 2 hours fast gets new work and the right countdown", async ({
	company,
	openApp,
	seedMission,
}) => {
	const { page } = await openApp(company.secondTechnician, { clockOffsetMs: 2 * HOUR_MS });
	await page.getByRole("tab", { name: "To do" }).click();

	const assigned = await seedMission({ status: "assigned", assignee: company.secondTechnician });
	await seedMission({ status: "transferring" });

	await expect(page.getByText(assigned.reference)).toBeVisible();
	await expect(page.getByText(/From Alex Morgan · expires in 9:[2-5]/)).toBeVisible();
});
