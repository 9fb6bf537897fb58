import { setAvailability } from "../../dev/seed/operations.js";
import { chooseTechnician, openTransferSheet, setLastPosition } from "../support/dispatch.js";
import { capture, expect, getButton, openMission, test } from "../support/fixtures.js";

const EXTRA_STAFF = [
	[
		"Bartholomew Featherstonehaugh-Cholmondeley",
		"available",
		{ lat: 53.8, lng: -1.68, ageMinutes: 42 },
	],
	["Priya Nair", "available", { lat: 53.79, lng: -1.46, ageMinutes: 4 }],
	["Tom Reilly", "off", { lat: 53.75, lng: -1.6, ageMinutes: 540 }],
];

async function seedStaff(company, database) {
	await setLastPosition(database, company.technician, { lat: 53.76, lng: -1.57, ageMinutes: 1 });
	await setLastPosition(database, company.secondTechnician, { lat: 53.86, lng: -1.56 });
	for (const [index, [displayName, availability, position]] of EXTRA_STAFF.entries()) {
		const user = await company.createUser({ displayName, mailbox: `staff${index}` });
		await setAvailability(user, availability);
		await setLastPosition(database, user, position);
	}
}

/** Holds back the list of technicians until the returned function is called. */
async function holdTechnicians(page) {
	let release;
	const released = new Promise((resolve) => (release = resolve));
	await page.route("**/technicians*", (route) => released.then(() => route.continue()));
	return release;
}

test("transfer", async ({ company, database, openApp, seedMission }) => {
	await seedStaff(company, database);
	const mission = await seedMission({ status: "en_route" });
	const { page } = await openApp(company.technician);

	const release = await holdTechnicians(page);
	await openTransferSheet(page, mission);
	await capture(page, "transfer-loading");
	release();
	await expect(page.getByText("Priya Nair")).toBeVisible();
	await capture(page, "transfer-technicians");

	await chooseTechnician(page, company.secondTechnician);
	await page.getByText("Too far away").click();
	await capture(page, "transfer-confirm");
	await getButton(page, "Send request").click();
	const waitingCard = page.getByText("Waiting for an answer");
	await expect(waitingCard).toBeVisible();
	await capture(page, "transfer-outgoing", { prepare: () => waitingCard.scrollIntoViewIfNeeded() });

	const target = await openApp(company.secondTechnician);
	await openMission(target.page, mission, "To do");
	await capture(target.page, "transfer-incoming");
	await target.device.setOnline(false);
	await capture(target.page, "transfer-incoming-offline");
});

test("transfer with nobody available", async ({ company, openApp, seedMission }) => {
	await setAvailability(company.secondTechnician, "off");
	const mission = await seedMission();
	const { page } = await openApp(company.technician);
	await openTransferSheet(page, mission);
	await expect(page.getByText("Nobody is available")).toBeVisible();
	await capture(page, "transfer-empty");
});

test("assignment", async ({ company, database, openApp, seedMission }) => {
	await seedStaff(company, database);
	await seedMission();
	const mission = await seedMission({ status: "assigned", assignee: null, type: "repair" });
	const { page } = await openApp(company.dispatcher);
	await openMission(page, mission, "To do");

	// A sheet that is taller than the new viewport keeps its old position when the window shrinks.
	await page.setViewportSize({ width: 360, height: 640 });
	await getButton(page, "Assign").click();
	await expect(page.getByText("Priya Nair")).toBeVisible();
	await capture(page, "assign-technicians");
	await chooseTechnician(page, { displayName: "Tom Reilly" });
	await capture(page, "assign-confirm");
});

test("technicians", async ({ company, database, openApp, seedMission }) => {
	await seedStaff(company, database);
	await seedMission({ status: "en_route" });
	await seedMission({ status: "assigned", type: "repair", vehicle: { plate: "LG68 WXE" } });
	const { page } = await openApp(company.dispatcher);

	await getButton(page, "Technicians").click();
	await expect(page.getByText("3 of 5 available")).toBeVisible();
	await capture(page, "technicians-list");
	await page.getByRole("tab", { name: "Map" }).click();
	await capture(page, "technicians-map");
	await page.getByRole("button", { name: /^Alex Morgan, Busy/ }).click();
	await capture(page, "technicians-missions");
});

test("technicians with no position or connection", async ({ company, openApp }) => {
	const { page, device } = await openApp(company.dispatcher);
	await getButton(page, "Technicians").click();
	await page.getByRole("tab", { name: "Map" }).click();
	await capture(page, "technicians-map-empty");

	await device.setOnline(false);
	await page.getByRole("tab", { name: "List" }).click();
	await expect(page.getByText(/^Not updating/)).toBeVisible();
	await capture(page, "technicians-stale");

	await page.reload();
	await getButton(page, "Technicians").click();
	await expect(page.getByText("You’re offline")).toBeVisible();
	await capture(page, "technicians-offline");
});

test("on-duty permissions", async ({ company, openApp }) => {
	const permissions = { location: "undetermined", notifications: "undetermined" };
	const { page } = await openApp(company.technician, { permissions });
	await expect(page.getByText("You’re on duty")).toBeVisible();
	await capture(page, "duty-reasons");

	await getButton(page, "Not now").click();
	await getButton(page, "Settings").click();
	await expect(getButton(page, "Allow")).toBeVisible();
	await capture(page, "duty-permissions-missing");
});
