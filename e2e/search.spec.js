import { expect, expectHeading, getButton, goBack, test } from "./support/fixtures.js";
import { fillMissionForm, getMissionField, openNewMission } from "./support/forms.js";
import { getSearchField, getVisibleText } from "./support/repeatWork.js";

test("search: finds a mission offline by reference, plate, name or address", async ({
	company,
	seedMission,
	openApp,
}) => {
	await seedMission();
	const mission = await seedMission({
		member: { name: "Łucja Sørensen-Weiß" },
		vehicle: { plate: "YD19 FTN" },
		pickup: { address: "3 Rue de l’Église" },
	});
	const { page, device } = await openApp(company.technician);
	await expect(page.getByText(mission.reference)).toBeVisible();
	await device.setOnline(false);
	await getButton(page, "Search").click();
	await expect(getSearchField(page)).toBeFocused();

	const typedReference = mission.reference.toLowerCase().replace("-", " ");
	for (const query of [typedReference, "yd-19ftn", "sorensen weiss lucja", "L'EGLISE"]) {
		await getSearchField(page).fill("%");
		await expectHeading(page, "No mission matches");
		await getSearchField(page).fill(query);
		await expectHeading(page, "1 mission");
	}
	await getVisibleText(page, mission.reference).click();

	await expectHeading(page, "Towing");
});

test("search: a known plate and a recent garage fill in a new mission", async ({
	company,
	platform,
	seedMission,
	openApp,
}) => {
	const { member, vehicle, destination } = await seedMission({ status: "finished" });
	const { page } = await openApp(company.technician);
	await openNewMission(page);

	await fillMissionForm(page, { type: "tow", plate: "kx21rpl", address: "14 Kirkstall Lane" });
	await getButton(page, "Use the details of Amelia Hart").click();
	await getButton(page, /Calder Motors/).click();
	await expect(page.getByText("Already on a mission")).toBeHidden();
	await getButton(page, "Create mission").click();

	await expect
		.poll(async () => (await platform.listMissions()).find(({ source }) => source === "phone"))
		.toMatchObject({ member, vehicle, destination });
});

test("search: a plate with an open mission warns, opens it and keeps the form", async ({
	company,
	seedMission,
	openApp,
}) => {
	const mission = await seedMission({ status: "en_route" });
	const { page } = await openApp(company.technician);
	await openNewMission(page);

	await fillMissionForm(page, { name: "Joan Price", plate: "KX 21 RPL" });
	await expect(page.getByText("Already on a mission")).toBeVisible();
	await getButton(page, `Open mission ${mission.reference}`).click();
	await expectHeading(page, "Towing");
	await goBack(page);

	await expect(getMissionField(page, "name")).toHaveValue("Joan Price");
});
