import { takeVehiclePhotos } from "./support/evidence.js";
import { expect, getButton, goBack, openMission, test } from "./support/fixtures.js";
import { createMission, fillStepDetails } from "./support/forms.js";
import {
	arriveAndSendRecord,
	getDocumentCard,
	getSheet,
	waitForPlatformMission,
} from "./support/missionDetail.js";

const PICKUP_RECORD = "Vehicle pickup record";

async function runCoreFlow(page, email) {
	const { reference } = await createMission(page, { type: "tow", email });
	await getButton(page, "Navigate").click();
	await expect(page.getByText("Step 2 of 7")).toBeVisible();
	await arriveAndSendRecord(page);
	await fillStepDetails(page, "tow");
	return reference;
}

async function expectStoredAndMailed({ database, inbox }, reference, email) {
	await expect
		.poll(async () => {
			const { rows } = await database.query(
				"SELECT record::jsonb FROM missions WHERE reference = $1",
				[reference],
			);
			return rows[0]?.record;
		})
		.toMatchObject({ status: "on_site", typeData: { pickupOdometer: 48210, fuelLevel: 5 } });
	const text = await inbox.readPdfText(await inbox.waitForMessage(email));
	for (const expected of [reference, "Amelia Hart", "KX21 RPL", "Calder Motors", "Alex Morgan"]) {
		expect(text).toContain(expected);
	}
}

test("core flow: a phone-call tow reaches PostgreSQL and the member's inbox", async ({
	company,
	openApp,
	database,
	inbox,
}) => {
	const email = `amelia@${company.domain}`;
	const { page } = await openApp(company.technician);

	const reference = await runCoreFlow(page, email);

	await expectStoredAndMailed({ database, inbox }, reference, email);
});

test("core flow: the same work done offline syncs on reconnection", async ({
	company,
	openApp,
	database,
	inbox,
}) => {
	const email = `amelia@${company.domain}`;
	const { page, device } = await openApp(company.technician);
	await device.setOnline(false);
	const reference = await runCoreFlow(page, email);
	await page.reload();
	await expect(page.getByRole("button", { name: /^Offline · \d+ pending/ })).toBeVisible();

	await device.setOnline(true);

	await expectStoredAndMailed({ database, inbox }, reference, email);
});

test("acceptance 4: Arrived queues one pickup record to the member, even on a double tap", async ({
	company,
	seedMission,
	openApp,
	platform,
}) => {
	const mission = await seedMission({ status: "en_route" });
	const { page } = await openApp(company.technician);
	await openMission(page, mission);

	await getButton(page, "Arrived").dblclick();

	await expect(getSheet(page, /^Arrived at/)).toBeVisible();
	await expect
		.poll(() => platform.getMission(mission.id))
		.toMatchObject({
			status: "on_site",
			documents: [
				{
					kind: "pickup",
					sendState: "queued",
					recipients: expect.arrayContaining([mission.member.email]),
				},
			],
		});
});

test.describe("the arrival sheet", () => {
	let mission;
	let page;

	test.beforeEach(async ({ company, seedMission, openApp }) => {
		mission = await seedMission({ status: "en_route" });
		({ page } = await openApp(company.technician));
		await openMission(page, mission);
		await getButton(page, "Arrived").click();
	});

	const getEmailField = () => page.getByRole("textbox", { name: "Member’s e-mail" });

	test("sends to a corrected address, typed with capitals and spaces", async ({
		company,
		inbox,
	}) => {
		await getEmailField().fill(`  New.Address@${company.domain} `);
		await getButton(page, "Send record").click();

		const message = await inbox.waitForMessage(`new.address@${company.domain}`);
		expect(await inbox.readPdfText(message)).toContain(`new.address@${company.domain}`);
	});

	test("names the fault of an invalid address and keeps the text", async () => {
		await getEmailField().fill("amelia.example.com");
		await getButton(page, "Send record").click();

		await expect(page.getByText(/needs an @/)).toBeVisible();
		await expect(getEmailField()).toHaveValue("amelia.example.com");
	});

	test("sends to the platform only when skipped", async ({ company, platform }) => {
		await getButton(page, "Skip, send to the platform only").click();

		await expect
			.poll(async () => (await platform.getMission(mission.id)).documents)
			.toMatchObject([{ sendState: "sent", recipients: [company.platformEmail] }]);
	});

	test("asks again after a restart", async () => {
		await expect(getSheet(page, /^Arrived at/)).toBeVisible();
		await page.reload();
		await openMission(page, mission);

		await expect(getSheet(page, /^Arrived at/)).toBeVisible();
	});

	test("names an address that the mail server refuses", async ({ inbox }) => {
		await inbox.refuseAddress(mission.member.email, "permanent");
		await getButton(page, "Send record").click();

		await expect(page.getByText(`${mission.member.email} was refused`)).toBeVisible();
	});

	test("Resend adds the condition photos", async ({ inbox }) => {
		await getButton(page, "Send record").click();
		const firstText = await inbox.readPdfText(await inbox.waitForMessage(mission.member.email));
		await takeVehiclePhotos(page);

		await getDocumentCard(page, PICKUP_RECORD).getByRole("button", { name: "Resend" }).click();
		await getButton(page, "Send again").click();

		await expect.poll(() => inbox.listMessages(mission.member.email)).toHaveLength(2);
		const secondText = await inbox.readPdfText(await inbox.waitForMessage(mission.member.email));
		expect([firstText, secondText].map((text) => text.includes("Rear"))).toEqual([false, true]);
	});
});

test("shares a PDF that another phone made", async ({ company, seedMission, openApp }) => {
	const mission = await seedMission({ status: "on_site" });
	const { page, device } = await openApp(company.dispatcher);
	await openMission(page, mission);

	await getDocumentCard(page, PICKUP_RECORD).getByRole("button", { name: "Share" }).click();

	await expect.poll(() => device.sharedPdfs()).toHaveLength(1);
});

test("acceptance 8: work done in airplane mode is pending, then reaches the platform", async ({
	company,
	openApp,
	platform,
}) => {
	const { page, device } = await openApp(company.technician);
	await device.setOnline(false);
	const { reference } = await createMission(page, { type: "repair" });
	await takeVehiclePhotos(page);
	await getButton(page, "Navigate").click();
	await goBack(page);
	// One creation, one status move, and a record and a file for each photo.
	await expect(page.getByRole("button", { name: "Offline · 10 pending" })).toBeVisible();

	await device.setOnline(true);

	await expect(page.getByRole("button", { name: /^Synced/ })).toBeVisible();
	const mission = await waitForPlatformMission(platform, reference);
	expect(mission.status).toBe("en_route");
	expect(mission.media.map((media) => media.uploadState)).toEqual(Array(4).fill("uploaded"));
});
