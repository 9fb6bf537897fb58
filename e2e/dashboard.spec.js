import { getSyncBanner, getTab } from "./support/dashboard.js";
import { expect, getButton, goBack, test } from "./support/fixtures.js";
import { createMission } from "./support/forms.js";

test("lists each mission under its tab", async ({ company, seedMission, openApp }) => {
	const missionsByTab = {
		"To do, 1": await seedMission({ status: "assigned" }),
		"In progress, 1": await seedMission({ status: "en_route" }),
		"Done, 1": await seedMission({ status: "refused" }),
	};
	const { page } = await openApp(company.technician);

	for (const [tabName, mission] of Object.entries(missionsByTab)) {
		await getTab(page, tabName).click();
		await expect(page.getByText(/^PF-/).filter({ visible: true })).toHaveText([
			new RegExp(mission.reference),
		]);
	}
});

test("sends a refusal with its reason", async ({ company, platform, seedMission, openApp }) => {
	const mission = await seedMission({ status: "assigned" });
	const { page } = await openApp(company.technician);

	await getButton(page, "Refuse").click();
	await getButton(page, "Wrong equipment").click();
	await getButton(page, "Refuse mission").click();

	await expect
		.poll(async () => (await platform.getMission(mission.id)).events.at(-1))
		.toMatchObject({ toStatus: "refused", reason: "Wrong equipment" });
	await expect(page.getByRole("dialog")).toBeHidden();
});

test("keeps a cancellation on screen until it is acknowledged", async ({
	company,
	platform,
	seedMission,
	openApp,
}) => {
	const mission = await seedMission();
	const { page } = await openApp(company.technician);
	const sheet = page.getByRole("dialog", { name: "Mission cancelled" });
	await expect(page.getByText(mission.reference)).toBeVisible();

	await platform.cancelMission(mission.id, "The member got the car started");
	await expect(sheet).toContainText("The member got the car started");
	await page.reload();
	await getButton(sheet, "Understood").click();

	await expect(sheet).toBeHidden();
});

test("lists a rejected move under Needs attention until it is discarded", async ({
	company,
	platform,
	seedMission,
	openApp,
}) => {
	const mission = await seedMission({ status: "assigned" });
	const { page, device } = await openApp(company.technician);
	await expect(page.getByText(mission.reference)).toBeVisible();
	await device.setOnline(false);
	await getButton(page, "Accept").click();
	await platform.cancelMission(mission.id, "Duplicate call");
	await device.setOnline(true);
	await getButton(page, "Understood").click();

	await getSyncBanner(page).filter({ hasText: "1 needs attention" }).click();
	await expect(page.getByText("Status: Accepted")).toBeVisible();
	await getButton(page, "Discard").click();
	await getButton(page.getByRole("dialog"), "Discard").click();

	await expect(page.getByText("Everything has been sent")).toBeVisible();
});

test("filters a dispatcher's missions by technician", async ({ company, seedMission, openApp }) => {
	const hiddenMission = await seedMission();
	const shownMission = await seedMission({ assignee: company.secondTechnician });
	const { page } = await openApp(company.dispatcher);
	await expect(getTab(page, "In progress, 2")).toBeVisible();

	await getButton(page, /Filter by technician/).click();
	await page.getByRole("radio", { name: company.secondTechnician.displayName }).click();

	await expect(getTab(page, "In progress, 1")).toBeVisible();
	await expect(page.getByText(shownMission.reference)).toBeVisible();
	await expect(page.getByText(hiddenMission.reference)).toBeHidden();
});

test("opens a sheet again after its backdrop dismissed it", async ({
	company,
	seedMission,
	openApp,
}) => {
	await seedMission({ status: "assigned" });
	const { page } = await openApp(company.technician);
	await getButton(page, "Refuse").click();
	await getButton(page, "Too far away").click();

	await getButton(page, "Close").click({ position: { x: 20, y: 20 } });
	await expect(page.getByRole("dialog")).toBeHidden();
	await getButton(page, "Refuse").click();

	await expect(page.getByRole("textbox", { name: "Reason" })).toHaveValue("");
});

test("scrolls past the first page of missions", async ({ company, seedMission, openApp }) => {
	const missionCount = 65;
	await Promise.all(
		Array.from({ length: missionCount - 1 }, () => seedMission({ status: "assigned" })),
	);
	const newestMission = await seedMission({ status: "assigned", ageMinutes: 0 });
	const { page } = await openApp(company.technician);
	await expect(getTab(page, `To do, ${missionCount}`)).toBeVisible();
	await page.mouse.move(100, 500);

	await expect(async () => {
		await page.mouse.wheel(0, 5000);
		await expect(page.getByText(newestMission.reference)).toBeInViewport({ timeout: 500 });
	}).toPass();
});

test("returns to In progress after creating a mission", async ({
	company,
	seedMission,
	openApp,
}) => {
	await seedMission({ status: "assigned" });
	const { page } = await openApp(company.technician);
	await expect(getTab(page, "To do, 1")).toHaveAttribute("aria-selected", "true");

	await createMission(page);
	await goBack(page);

	await expect(getTab(page, "In progress, 1")).toHaveAttribute("aria-selected", "true");
});
