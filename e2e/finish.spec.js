import { expect, getButton, openMission, test } from "./support/fixtures.js";
import { createMission } from "./support/forms.js";
import {
	arriveAndSendRecord,
	completeWork,
	finishMission,
	getDocumentCard,
	getSheet,
	waitForPlatformMission,
} from "./support/missionDetail.js";

const REPORT = "Intervention report";
const REPORT_SUBJECT = /report/i;

test.describe("a delivered tow without the garage signature", () => {
	let page;

	test.beforeEach(async ({ company, seedMission, openApp }) => {
		const signers = ["technician", "member"];
		const mission = await seedMission({ status: "delivered", isComplete: true, signers });
		({ page } = await openApp(company.technician));
		await openMission(page, mission);
		await getButton(page, "Finish").click();
	});

	test("acceptance 5: Finish is blocked and lists the garage signature", async () => {
		const sheet = getSheet(page, "1 thing before you finish");
		await expect(sheet.getByRole("button", { name: /^Garage signature/ })).toBeVisible();
		await expect(getButton(page, "Finish mission")).toBeDisabled();
	});

	test("the missing item leads to its screen", async () => {
		await page.getByRole("button", { name: /^Garage signature/ }).click();
		await expect(getButton(page, "Confirm signature")).toBeVisible();
	});
});

test("acceptance 6: Finish creates a report with three recipients, sent once online", async ({
	company,
	seedMission,
	openApp,
	platform,
}) => {
	const mission = await seedMission({ status: "delivered", isComplete: true });
	const { page, device } = await openApp(company.technician);
	await openMission(page, mission);
	await device.setOnline(false);
	await finishMission(page);
	await expect(getDocumentCard(page, REPORT).getByText("Queued")).toHaveCount(3);

	await device.setOnline(true);

	await expect(getDocumentCard(page, REPORT).getByText("Sent", { exact: true })).toHaveCount(3);
	const report = (await platform.getMission(mission.id)).documents.at(-1);
	expect(report).toMatchObject({ kind: "report", sendState: "sent" });
	expect(report.recipients.toSorted()).toEqual(
		[company.platformEmail, mission.member.email, mission.destination.email].toSorted(),
	);
});

const EXPECTED_REPORT_TEXT = {
	repair: "Battery replaced",
	tow: "48,210",
	redelivery: "Joan Price",
};

for (const [type, expectedText] of Object.entries(EXPECTED_REPORT_TEXT)) {
	test(`a ${type} runs from creation to finished with no network`, async ({
		company,
		openApp,
		platform,
		inbox,
	}) => {
		test.slow();
		const email = `amelia@${company.domain}`;
		const garage = type === "repair" ? {} : { garageEmail: `garage@${company.domain}` };
		const { page, device } = await openApp(company.technician);
		await device.setOnline(false);
		const { reference } = await createMission(page, { type, email, ...garage });
		await arriveAndSendRecord(page);
		await completeWork(page, type);
		await finishMission(page);

		await device.setOnline(true);

		for (const address of [company.platformEmail, email, ...Object.values(garage)]) {
			const message = await inbox.waitForMessage(address, REPORT_SUBJECT);
			expect(await inbox.readPdfText(message)).toContain(expectedText);
		}
		const mission = await waitForPlatformMission(platform, reference, ({ media }) =>
			media.every(({ remoteKey }) => remoteKey),
		);
		expect(mission.status).toBe("finished");
		expect(mission.media).toHaveLength(type === "repair" ? 6 : 7);
	});
}

test("Finish takes a missing garage address", async ({ company, seedMission, openApp, inbox }) => {
	const destination = { email: "" };
	const mission = await seedMission({ status: "delivered", isComplete: true, destination });
	const { page } = await openApp(company.technician);
	await openMission(page, mission);
	await getButton(page, "Finish").click();

	await page.getByRole("textbox", { name: "Garage’s e-mail" }).fill(`added@${company.domain}`);
	await getButton(page, "Finish mission").click();

	const message = await inbox.waitForMessage(`added@${company.domain}`, REPORT_SUBJECT);
	expect(message.attachments[0].filename).toContain(mission.reference);
});

test("a finished mission offers no edit", async ({ company, seedMission, openApp }) => {
	const mission = await seedMission({ status: "finished" });
	const { page } = await openApp(company.technician);

	await openMission(page, mission, "Done");

	await expect(getDocumentCard(page, REPORT)).toBeVisible();
	await expect(page.getByRole("button", { name: /^(Edit details|Finish|Payment)/ })).toHaveCount(0);
});

test("Resend on a finished mission sends the same file to a corrected address", async ({
	company,
	seedMission,
	openApp,
	inbox,
}) => {
	const mission = await seedMission({ type: "repair", status: "finished" });
	const firstMessage = await inbox.waitForMessage(mission.member.email, REPORT_SUBJECT);
	const { page } = await openApp(company.technician);
	await openMission(page, mission, "Done");

	await getDocumentCard(page, REPORT).getByRole("button", { name: "Resend" }).click();
	await page.getByRole("textbox", { name: "Member’s e-mail" }).fill(`right@${company.domain}`);
	await getButton(page, "Send again").click();

	const secondMessage = await inbox.waitForMessage(`right@${company.domain}`);
	expect(await inbox.downloadAttachment(secondMessage)).toEqual(
		await inbox.downloadAttachment(firstMessage),
	);
});

test("a report with 60 media is under 8 MB", async ({ company, seedMission, openApp, inbox }) => {
	test.slow();
	const photos = Array(57).fill("damage");
	const mission = await seedMission({ status: "delivered", isComplete: true, photos });
	const { page } = await openApp(company.technician);
	await openMission(page, mission);

	await finishMission(page);

	const message = await inbox.waitForMessage(mission.member.email, REPORT_SUBJECT);
	expect((await inbox.downloadAttachment(message)).length).toBeLessThan(8_000_000);
});
