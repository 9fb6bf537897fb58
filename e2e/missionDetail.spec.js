import { expect, getButton, openMission, test } from "./support/fixtures.js";

test("Navigate sets off and hands the pickup to the navigation app", async ({
	company,
	seedMission,
	openApp,
	platform,
}) => {
	const mission = await seedMission();
	const { page, device } = await openApp(company.technician);
	await openMission(page, mission);

	await getButton(page, "Navigate").click();

	await expect.poll(() => device.navigationTargets()).toEqual([mission.pickup]);
	await expect.poll(async () => (await platform.getMission(mission.id)).status).toBe("en_route");
});

test("each move writes its event with the position", async ({
	company,
	seedMission,
	openApp,
	platform,
}) => {
	const position = { lat: 53.81, lng: -1.56 };
	const mission = await seedMission({ status: "on_site" });
	const { page } = await openApp(company.technician, { position });
	await openMission(page, mission);

	for (const label of ["Start work", "Load vehicle", "Delivered"]) {
		await getButton(page, label).click();
	}

	await expect
		.poll(async () => (await platform.getMission(mission.id)).events.slice(-3))
		.toMatchObject(
			["in_progress", "loaded", "delivered"].map((toStatus) => ({ toStatus, ...position })),
		);
});

test("a double tap makes one move", async ({ company, seedMission, openApp }) => {
	const mission = await seedMission({ status: "on_site" });
	const { page } = await openApp(company.technician);
	await openMission(page, mission);

	await getButton(page, "Start work").dblclick({ delay: 60 });

	await expect(getButton(page, "Load vehicle")).toBeEnabled();
});

test("hides the ETA offline and keeps the straight-line distance", async ({
	company,
	seedMission,
	openApp,
}) => {
	const mission = await seedMission();
	const { page, device } = await openApp(company.technician);
	await openMission(page, mission);
	await expect(page.getByText(/ min · arrive \d/)).toBeVisible();

	await device.setOnline(false);

	await expect(page.getByText(/^[\d.]+ (km|mi) in a straight line$/)).toBeVisible();
});

test("calls the member", async ({ company, seedMission, openApp }) => {
	const mission = await seedMission({ member: { phone: "+44 (0)7700 900 412" } });
	const { page, device } = await openApp(company.technician);
	await openMission(page, mission);

	await getButton(page, `Call ${mission.member.name}`).click();

	await expect.poll(() => device.openedUrls()).toEqual(["tel:+447700900412"]);
});

test("Refuse tells the platform the reason", async ({
	company,
	seedMission,
	openApp,
	platform,
}) => {
	const mission = await seedMission({ status: "assigned" });
	const { page } = await openApp(company.technician);
	await openMission(page, mission, "To do");

	await getButton(page, "Refuse").click();
	await getButton(page, "Wrong equipment").click();
	await getButton(page, "Refuse mission").click();

	await expect
		.poll(async () => (await platform.getMission(mission.id)).events.at(-1))
		.toMatchObject({ toStatus: "refused", reason: "Wrong equipment" });
});

test("Report a problem e-mails the platform", async ({ company, seedMission, openApp, inbox }) => {
	const mission = await seedMission({ status: "en_route" });
	const { page } = await openApp(company.technician);
	await openMission(page, mission);

	await page.getByRole("button", { name: /^Report a problem/ }).click();
	await getButton(page, "Vehicle gone").click();
	await getButton(page, "Send to the platform").click();

	await expect(page.getByText("Cancellation requested")).toBeVisible();
	expect((await inbox.waitForMessage(company.platformEmail)).text).toMatch(/vehicle gone/i);
});
