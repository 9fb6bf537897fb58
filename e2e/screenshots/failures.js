import { pushMissionOperation } from "../../dev/seed/operations.js";
import { getSyncBanner, openSettings } from "../support/dashboard.js";
import {
	capture,
	expect,
	expectHeading,
	getButton,
	goBack,
	openMission,
	test,
} from "../support/fixtures.js";
import { fillMissionForm } from "../support/forms.js";

test("start-up failure", async ({ company, openApp }) => {
	const { page, device } = await openApp(company.technician);
	await device.setDatabaseUnreadable(true);
	await page.reload();
	await expectHeading(page, "Layby couldn’t start");
	await capture(page, "startup-failure");
});

test("unreadable database", async ({ company, seedMission, openApp }) => {
	const mission = await seedMission();
	const { page, device } = await openApp(company.technician);
	await expect(page.getByText(mission.reference)).toBeVisible();
	await device.setDatabaseUnreadable(true);

	async function captureFailure(name) {
		await expect(getButton(page, "Try again")).toBeVisible();
		await capture(page, `database-failure-${name}`);
	}

	await page.getByText(mission.reference).click();
	await captureFailure("mission");
	await goBack(page);
	await page.getByRole("tab", { name: "Done" }).click();
	await captureFailure("dashboard");

	await getButton(page, /^Search/).click();
	await page.getByRole("textbox", { name: "Search missions" }).fill("KX21");
	await captureFailure("search");
	await goBack(page);

	await getSyncBanner(page).click();
	await captureFailure("sync-queue");
	await goBack(page);

	await openSettings(page);
	await getButton(page, /My collections/).click();
	await captureFailure("collections");
});

test("superseded edit", async ({ company, seedMission, openApp }) => {
	const mission = await seedMission();
	const { page, device } = await openApp(company.technician);
	await openMission(page, mission);
	await device.setOnline(false);
	await getButton(page, /Edit details/).click();
	await fillMissionForm(page, {
		name: "Maximiliana Featherstonehaugh-Cholmondeley",
		notes: "Locking wheel nut is in the glovebox. The member waits behind the barrier with a dog.",
	});
	await getButton(page, "Save changes").click();
	await pushMissionOperation(company.dispatcher, mission, "update", {
		member: { name: "Max Featherstone" },
		notes: "Ring on arrival",
	});
	await device.setOnline(true);
	await getButton(page, "Review").click();
	await expect(page.getByText("What you entered")).toBeVisible();
	await expect(page.getByText(/change needs attention/)).toBeHidden();
	await capture(page, "sync-queue-entered");
});
