import { expect, getButton, goBack, openMission, test as baseTest } from "./support/fixtures.js";
import { fillStepDetails, getFuelPosition, openStepCapture } from "./support/forms.js";

const test = baseTest.extend({
	/** Opens the detail of a mission of `type` that is under way. */
	openWork: ({ company, openApp, platform, seedMission }, provide) =>
		provide(async (type) => {
			const mission = await seedMission({ type, status: "en_route" });
			const { page, device } = await openApp(company.technician);
			await openMission(page, mission);
			const getTypeData = async () => (await platform.getMission(mission.id)).typeData;
			return { page, device, mission, getTypeData };
		}),
});

test("acceptance 3: a repair's step capture has no fuel level or garage", async ({ openWork }) => {
	const { page } = await openWork("repair");

	await openStepCapture(page, "repair");

	await expect(page.getByRole("textbox", { name: "Diagnosis" })).toBeVisible();
	await expect(page.getByText(/Fuel level|Drop-off garage|Loading checklist/)).toHaveCount(0);
	await expect(page.getByRole("slider")).toHaveCount(0);
});

const EXPECTED_TYPE_DATA = {
	repair: {
		diagnosis: "Flat battery",
		actionTaken: "Battery replaced",
		parts: [{ name: "Battery", quantity: 1 }],
		isFixed: true,
	},
	tow: {
		pickupOdometer: 48210,
		fuelLevel: 5,
		loadingChecklist: { lightsAndHeightChecked: "done" },
	},
	redelivery: {
		deliveryAddress: "14 Kirkstall Lane, Leeds",
		recipientName: "Joan Price",
		deliveryOdometer: 48236,
	},
};

for (const [type, expected] of Object.entries(EXPECTED_TYPE_DATA)) {
	test(`sends the step data of a ${type} to the platform`, async ({ openWork }) => {
		const { page, getTypeData } = await openWork(type);

		await fillStepDetails(page, type);

		await expect.poll(getTypeData).toMatchObject(expected);
	});
}

test("keeps autosaved text across an offline restart", async ({ openWork }) => {
	const { page, device, mission } = await openWork("repair");
	await device.setOnline(false);
	await openStepCapture(page, "repair");
	await page.getByRole("textbox", { name: "Diagnosis" }).fill("Starter clicks");
	await expect(page.getByText("Saved", { exact: true })).toBeVisible();

	await page.reload();
	await openMission(page, mission);
	await openStepCapture(page, "repair");

	await expect(page.getByRole("textbox", { name: "Diagnosis" })).toHaveValue("Starter clicks");
});

test("sets the fuel level by dragging, past the end of the gauge too", async ({ openWork }) => {
	const { page, getTypeData } = await openWork("tow");
	await openStepCapture(page, "tow");
	const gauge = page.getByRole("slider", { name: "Fuel level" });
	await gauge.hover({ position: await getFuelPosition(gauge, 6) });

	await page.mouse.down();
	await page.mouse.move(2, (await gauge.boundingBox()).y + 24, { steps: 20 });
	await page.mouse.up();

	await expect.poll(getTypeData).toEqual({ fuelLevel: 0 });
});

test("asks before leaving with an odometer reading that cannot be saved", async ({ openWork }) => {
	const { page } = await openWork("tow");
	await openStepCapture(page, "tow");
	await page.getByRole("textbox", { name: "Odometer" }).fill("48210.5");

	await goBack(page);
	await getButton(page, "Go back to it").click();

	await expect(page.getByText("That looks like a decimal")).toBeVisible();
	await expect(page.getByRole("textbox", { name: "Odometer" })).toHaveValue("48210.5");
});
