import { scrollTo } from "../support/capture.js";
import { capture, expect, getButton, goBack, openMission, test } from "../support/fixtures.js";
import {
	answerStepFields,
	createMission,
	fillMissionForm,
	getMissionField,
	openNewMission,
	openStepCapture,
} from "../support/forms.js";

const LONG_NAME = "Maximiliana Featherstonehaugh-Cholmondeley de la Fontaine";
const LONG_ADDRESS =
	"Hard shoulder of the M62 westbound, 400 yards after junction 27, just before the Gildersome overbridge";

function scrollToTop(page) {
	return scrollTo(page.getByRole("radio", { name: "Phone call" }), "end");
}

test("new mission from a phone call", async ({ company, openApp }) => {
	const { page, device } = await openApp(company.technician);
	await openNewMission(page);
	await capture(page, "new-mission-empty");
	await fillMissionForm(page, { email: "amelia.hart" });
	await getButton(page, "Create mission").click();
	await capture(page, "new-mission-errors");
	await fillMissionForm(page, {
		type: "tow",
		name: "Amelia Hart",
		phone: "07700 900412",
		email: "amelia.hart@example.com",
		plate: "kx21 rpl",
		make: "Volkswagen",
		model: "Golf",
		address: LONG_ADDRESS,
		garageName: "Calder Motors",
		notes: "Locking wheel nut is in the glovebox.",
	});
	await capture(page, "new-mission-filled", scrollToTop(page));
	await capture(page, "new-mission-vehicle", scrollTo(getMissionField(page, "model"), "center"));
	await capture(page, "new-mission-garage", scrollTo(getMissionField(page, "notes"), "start"));
	await goBack(page);
	await openNewMission(page);
	await capture(page, "new-mission-draft");
	await getButton(page, "Discard").click();
	await capture(page, "new-mission-discard");
	await getButton(page, "Keep it").click();
	await device.setDiskFull(true);
	await fillMissionForm(page, { name: LONG_NAME });
	await expect(page.getByText("Draft not saved")).toBeVisible();
	await capture(page, "new-mission-storage-full");
});

test("new mission on the road", async ({ company, openApp }) => {
	const { page, device } = await openApp(company.technician);
	await openNewMission(page);
	await page.getByRole("radio", { name: "On the road" }).click();
	await expect(page.getByText("Pinned at")).toBeVisible();
	await capture(page, "new-mission-gps");
	await device.setOnline(false);
	await getButton(page, "Update to my position").click();
	await expect(page.getByText("You’re offline, so")).toBeVisible();
	await capture(page, "new-mission-offline");
	await fillMissionForm(page, { address: "" });
	await device.setPermission("location", "blocked");
	await getButton(page, "Use my position").click();
	await capture(page, "new-mission-location-refused");
	await device.setPermission("location", "granted");
	await device.setGpsSilent(true);
	await getButton(page, "Use my position").click();
	await capture(page, "new-mission-locating");
});

test("new mission by a dispatcher", async ({ company, openApp }) => {
	const { page } = await openApp(company.dispatcher);
	await openNewMission(page);
	await fillMissionForm(page, { type: "repair", assignee: "Sam Okafor · Available" });
	await capture(page, "new-mission-dispatcher");
});

test("edit details", async ({ company, openApp, platform, seedMission }) => {
	const mission = await seedMission();
	const { page } = await openApp(company.technician);
	await openMission(page, mission);
	await page.getByRole("button", { name: "Edit" }).click();
	await capture(page, "edit-mission");
	await fillMissionForm(page, { name: LONG_NAME });
	await goBack(page);
	await capture(page, "edit-mission-discard");
	await getButton(page, "Go back to it").click();
	await platform.cancelMission(mission.id, "The member drove away");
	await expect(getButton(page, "Understood")).toBeVisible();
	await capture(page, "edit-mission-cancelled");
	await getButton(page, "Understood").click();
	await capture(page, "edit-mission-after-cancellation");
});

test("locked edit details", async ({ company, openApp, platform, seedMission }) => {
	const mission = await seedMission();
	const { page } = await openApp(company.technician);
	await openMission(page, mission);
	// The row outlasts the status by one render, and only a tap in that render reaches this state.
	await getButton(page, /Edit details/).evaluate((row) => {
		const observer = new MutationObserver(() => {
			if (document.body.textContent.includes("Cancelled by the platform")) {
				observer.disconnect();
				row.click();
			}
		});
		observer.observe(document.body, { subtree: true, childList: true });
	});
	await platform.cancelMission(mission.id, "The member drove away");
	await getButton(page, "Understood").click();
	await expect(page.getByText("These details are locked")).toBeVisible();
	await capture(page, "edit-mission-locked");
});

test("edit details of a rejected creation", async ({ company, openApp }) => {
	const { page } = await openApp(company.technician);
	await page.route("**/sync", (route) => {
		const body = route.request().postDataJSON();
		body.ops[0].payload.member.email = "amelia@";
		return route.continue({ postData: JSON.stringify(body) });
	});
	await createMission(page, { email: `amelia@${company.domain}` });
	await page.getByRole("button", { name: /^Correct/ }).click();
	await capture(page, "edit-mission-rejected");
});

for (const type of ["repair", "tow", "redelivery"]) {
	test(`step capture of a ${type}`, async ({ company, openApp, seedMission }) => {
		const mission = await seedMission({ type, status: "en_route" });
		const finishedMission = await seedMission({ type, status: "finished", isComplete: true });
		const { page } = await openApp(company.technician);
		await openMission(page, mission);
		await openStepCapture(page, type);
		await capture(page, `steps-${type}-empty`);
		await answerStepFields(page, type);
		await expect(page.getByText("Saved", { exact: true })).toBeVisible();
		const headings = page.getByRole("heading");
		await capture(page, `steps-${type}-filled`, scrollTo(headings.nth(1), "end"));
		if (type !== "redelivery") {
			await capture(page, `steps-${type}-end`, scrollTo(headings.last(), "start"));
		}
		await getButton(page, "Done").click();
		await expect(getButton(page, "Done")).toBeHidden();
		await goBack(page);
		await openMission(page, finishedMission, "Done");
		await openStepCapture(page, type);
		await capture(page, `steps-${type}-read-only`);
	});
}

test("step capture faults", async ({ company, openApp, seedMission }) => {
	const mission = await seedMission({ type: "tow", status: "en_route" });
	const { page, device } = await openApp(company.technician);
	await openMission(page, mission);
	await openStepCapture(page, "tow");
	await page.getByRole("textbox", { name: "Odometer" }).fill("48210.5");
	await expect(page.getByText("Not saved")).toBeVisible();
	await page.getByRole("checkbox", { name: "Fuel level unreadable" }).click();
	await page.getByRole("switch", { name: "Scene made safe" }).click();
	await capture(page, "steps-invalid-reading");
	await device.setDiskFull(true);
	await page.getByRole("checkbox", { name: "Odometer unreadable" }).click();
	await expect(getButton(page, "Try again")).toBeVisible();
	await capture(page, "steps-storage-full");
});
