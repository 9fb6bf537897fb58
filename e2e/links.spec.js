import { dragThrough, drawSignature, getCanvas, openSignatures } from "./support/evidence.js";
import { expect, expectHeading, getButton, goBack, openMission } from "./support/fixtures.js";
import { extractPdfText } from "./support/inbox.js";
import {
	getDropOffCard,
	getDropOffRow,
	recordDropOff,
	shareLivePage,
	test,
	waitForLink,
} from "./support/links.js";
import { arriveAndSendRecord, finishMission } from "./support/missionDetail.js";

const ENDED_LINK_HEADING = "This link doesn’t work";

async function fillSignature(page) {
	await page.getByLabel("Full name").fill("Pat Calder");
	await drawSignature(page);
}

test("night drop-off: recorded offline, signed by the garage in its browser, then finished", async ({
	company,
	delivery: { page, device, mission },
	inbox,
	openLink,
}) => {
	await device.setOnline(false);
	await recordDropOff(page);
	await expect(getDropOffCard(page).getByText("Queued")).toBeVisible();
	await device.setOnline(true);
	await expect(getDropOffCard(page).getByText("Sent", { exact: true })).toBeVisible();
	await goBack(page);
	await expect(page.getByText(/^Available/)).toBeVisible();

	const url = await waitForLink(inbox, mission.destination.email);
	const garagePage = await openLink(url);
	await expect(garagePage.getByText("Key drop box")).toBeVisible();
	await expect(garagePage.getByRole("button", { name: /^Enlarge/ })).toHaveCount(5);
	await fillSignature(garagePage);
	await getButton(garagePage, "Confirm signature").click();
	await expectHeading(garagePage, "Signed, thank you");
	await expectHeading(await openLink(url), ENDED_LINK_HEADING);

	await expect(page.getByText("Garage signed · ready to finish")).toBeVisible();
	expect(await device.notifications()).toMatchObject([{ body: "You can finish the mission now." }]);
	await openMission(page, mission);
	await finishMission(page);
	const report = await inbox.readPdfText(
		await inbox.waitForMessage(company.platformEmail, /report/),
	);
	expect(report).toMatch(/Night drop-off.*Bay 3, by the fence.*Garage signed online.*Pat Calder/i);
});

test("night drop-off: Finish stays blocked until the garage signs", async ({
	delivery: { page },
}) => {
	await recordDropOff(page);

	await getButton(page, "Finish").click();

	await expect(page.getByRole("button", { name: /^Garage signature Waiting for/ })).toBeVisible();
	await expect(getButton(page, "Finish mission")).toBeDisabled();
});

test("night drop-off: the Signatures screen offers it", async ({ delivery: { page } }) => {
	await openSignatures(page);

	await getDropOffRow(page).click();

	await expect(getButton(page, "Save drop-off")).toBeVisible();
});

test("night drop-off: a refused address is shown and can be corrected", async ({
	company,
	delivery: { page, mission },
	inbox,
	openLink,
}) => {
	const correctedAddress = `workshop@${company.domain}`;
	await inbox.refuseAddress(mission.destination.email, "permanent");
	await recordDropOff(page);
	await expect(getDropOffCard(page).getByText("Not delivered")).toBeVisible();

	await getButton(page, "Send the link again").click();
	await page.getByRole("textbox", { name: "Garage’s e-mail" }).fill(correctedAddress);
	await getButton(page, "Send link").click();

	await expect(getDropOffCard(page).getByText("Sent", { exact: true })).toBeVisible();
	await expectHeading(
		await openLink(await waitForLink(inbox, correctedAddress)),
		"We left a vehicle with you",
	);
});

test("night drop-off: a tap or a lost connection does not use up the link", async ({
	delivery: { page, mission },
	inbox,
	openLink,
}) => {
	await recordDropOff(page);
	const garagePage = await openLink(await waitForLink(inbox, mission.destination.email));
	const confirmButton = getButton(garagePage, "Confirm signature");
	await garagePage.getByLabel("Full name").fill("Pat Calder");
	await dragThrough(getCanvas(garagePage), [[0.5, 0.5]]);
	await confirmButton.click();
	await expect(garagePage.getByText(/too small for a signature/)).toBeVisible();

	await drawSignature(garagePage);
	await garagePage.context().setOffline(true);
	await confirmButton.click();
	await expect(garagePage.getByText(/Check your connection/)).toBeVisible();
	await garagePage.context().setOffline(false);
	await confirmButton.click();

	await expectHeading(garagePage, "Signed, thank you");
});

test("member page: a shared link follows the mission without a reload", async ({
	company,
	seedMission,
	openApp,
	openLink,
}) => {
	const mission = await seedMission();
	const phone = await openApp(company.technician);
	await openMission(phone.page, mission);
	const memberPage = await openLink(await shareLivePage(phone));
	await expectHeading(memberPage, "Alex is your technician");
	await expect(memberPage.getByText(mission.destination.garageName)).toBeVisible();

	await getButton(phone.page, "Navigate").click();
	await expectHeading(memberPage, "Alex is on the way");
	await expect(memberPage.getByText(/^\d+ min$/)).toBeVisible();

	await arriveAndSendRecord(phone.page);
	await expectHeading(memberPage, "Alex has arrived");
	await expect(memberPage.getByRole("link", { name: /^Vehicle pickup record/ })).toBeVisible();
});

test("member page: the pickup e-mail links to it and its PDF opens", async ({
	company,
	seedMission,
	openApp,
	inbox,
	openLink,
}) => {
	const mission = await seedMission({ status: "en_route" });
	const { page } = await openApp(company.technician);
	await openMission(page, mission);
	await arriveAndSendRecord(page);

	const memberPage = await openLink(await waitForLink(inbox, mission.member.email, /pickup/));
	const pdfUrl = await memberPage
		.getByRole("link", { name: /^Vehicle pickup record/ })
		.evaluate(({ href }) => href);

	const response = await memberPage.request.get(pdfUrl);
	expect(await extractPdfText(await response.body())).toContain(mission.reference);
});

test("member page: an open page shows nothing once its link expires", async ({
	company,
	seedMission,
	database,
	openLink,
}) => {
	const mission = await seedMission();
	const { url } = await company.technician.api.post(`/missions/${mission.id}/tracking-links`);
	const memberPage = await openLink(url);

	await database.query("UPDATE links SET expires_at = now() WHERE mission_id = $1", [mission.id]);

	await expectHeading(memberPage, ENDED_LINK_HEADING);
	await expect(memberPage.getByText("Alex")).toHaveCount(0);
});
