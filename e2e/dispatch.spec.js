import { chooseTechnician } from "./support/dispatch.js";
import { expect, getButton, goBack, openMission, test } from "./support/fixtures.js";
import { createMission } from "./support/forms.js";

async function openSyncedApp(openApp, user, switches) {
	const phone = await openApp(user, switches);
	await expect(phone.page.getByText(/^Synced/)).toBeVisible();
	await phone.page.getByRole("tab", { name: "To do" }).click();
	return phone;
}

async function assignMission(page, actionLabel, technician) {
	await getButton(page, actionLabel).click();
	await chooseTechnician(page, technician);
	await getButton(page, "Assign mission").click();
}

test("acceptance 2: an assigned mission appears within 5 s, and the platform sees it accepted", async ({
	company,
	openApp,
	platform,
	seedMission,
}) => {
	const { page } = await openSyncedApp(openApp, company.technician);

	const mission = await seedMission({ status: "assigned" });

	await expect(page.getByText(mission.reference)).toBeVisible({ timeout: 5000 });
	await getButton(page, "Accept").click();
	await expect.poll(async () => (await platform.getMission(mission.id)).status).toBe("accepted");
});

test("a dispatcher creates a mission, assigns it and reassigns it", async ({
	company,
	openApp,
}) => {
	const first = await openSyncedApp(openApp, company.technician);
	const second = await openSyncedApp(openApp, company.secondTechnician);
	const { page } = await openApp(company.dispatcher);

	await createMission(page, { type: "repair", name: "Omar Haddad", assignee: "Unassigned" });
	await assignMission(page, "Assign", company.technician);
	await expect(first.page.getByText("Omar Haddad")).toBeVisible();

	await assignMission(page, "Reassign", company.secondTechnician);

	await expect(second.page.getByText("Omar Haddad")).toBeVisible();
	await expect(first.page.getByText("Omar Haddad")).toBeHidden();
});

test("a dispatcher gives a refused mission to another technician", async ({
	company,
	openApp,
	platform,
	seedMission,
}) => {
	const mission = await seedMission({ status: "refused" });
	const { page } = await openApp(company.dispatcher);

	await openMission(page, mission, "Done");
	await assignMission(page, "Reassign", company.secondTechnician);

	await expect
		.poll(() => platform.getMission(mission.id))
		.toMatchObject({ status: "assigned", assigneeId: company.secondTechnician.id });
});

test("a cancellation notifies a technician in the background, and the tap opens the mission", async ({
	company,
	openApp,
	platform,
	seedMission,
}) => {
	const mission = await seedMission({ status: "en_route" });
	const { page, device } = await openSyncedApp(openApp, company.technician);
	await device.setActive(false);

	await platform.cancelMission(mission.id, "The member got the car started");

	await expect.poll(device.notifications).toMatchObject([{ title: "Mission cancelled" }]);
	await device.setActive(true);
	await device.tapNotification((await device.notifications())[0]);
	await getButton(page, "Understood").click();
	await expect(page.getByText("Cancelled by the platform").first()).toBeVisible();
});

test("a dispatcher sees a technician's position until they go off duty", async ({
	company,
	openApp,
}) => {
	const technician = await openSyncedApp(openApp, company.technician);
	const { page } = await openApp(company.dispatcher);
	const row = page.getByRole("button", { name: "Alex Morgan" });
	await getButton(page, "Technicians").click();
	await expect(row).toContainText("Online · position just now", { timeout: 20_000 });
	await goBack(page);

	await getButton(technician.page, "Settings").click();
	await technician.page.getByRole("radio", { name: "Off duty" }).click();

	await expect.poll(technician.device.isTracking).toBe(false);
	await getButton(page, "Technicians").click();
	await expect(row).not.toContainText("position", { timeout: 20_000 });
});

test("a tapped notification opens its mission over a sheet, which keeps its text", async ({
	company,
	openApp,
	seedMission,
}) => {
	const currentMission = await seedMission({ status: "en_route" });
	const newMission = await seedMission({ status: "assigned" });
	const { page, device } = await openSyncedApp(openApp, company.technician);
	await openMission(page, currentMission);
	await getButton(page, /Report a problem/).click();
	const note = page.getByRole("textbox", { name: "Note (optional)" });
	await note.fill("Gate is locked");

	await device.tapNotification({ missionId: newMission.id });
	await getButton(page, "Refuse").click();
	await getButton(page, "Too far away").click();
	await getButton(page, "Refuse mission").click();

	await expect(note).toHaveValue("Gate is locked");
	await getButton(page, "Cancel").click();
	await expect(page.getByRole("dialog")).toBeHidden();
});
