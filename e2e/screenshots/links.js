import { savePdf, scrollTo } from "../support/capture.js";
import {
	drawSignature,
	drawWithTool,
	openAnnotationEditor,
	openPhotos,
	openSignatures,
	saveAnnotations,
} from "../support/evidence.js";
import {
	capture,
	expect,
	expectHeading,
	getButton,
	goBack,
	openMission,
} from "../support/fixtures.js";
import {
	fillDropOffForm,
	getDropOffCard,
	getDropOffRow,
	recordDropOff,
	shareLivePage,
	SIGNING_SUBJECT,
	test,
	waitForLink,
} from "../support/links.js";
import { finishMission } from "../support/missionDetail.js";

async function captureGaragePage(page) {
	await capture(page, "garage-page");
	await capture(
		page,
		"garage-page-photos",
		scrollTo(page.getByRole("heading", { name: /^Condition/ })),
	);
	await getButton(page, "Enlarge the Left photo").click();
	await capture(page, "garage-page-viewer");
	await getButton(page, "Close").click();
	const atEnd = scrollTo(page.getByText(/^Not as the photos show/), "end");
	await getButton(page, "Confirm signature").click();
	await capture(page, "garage-page-invalid", atEnd);
	await page.getByLabel("Full name").fill("Pat Calder");
	await drawSignature(page);
	await capture(page, "garage-page-signature", atEnd);
	await getButton(page, "Confirm signature").click();
	await expectHeading(page, "Signed, thank you");
	await capture(page, "garage-page-signed");
	await page.reload();
	await capture(page, "link-ended");
}

test("night drop-off", async ({
	delivery: { page, device, mission },
	inbox,
	openLink,
	context,
}) => {
	await openPhotos(page);
	await openAnnotationEditor(page, "Left photo");
	await drawWithTool(page, "Circle", [0.3, 0.55]);
	await saveAnnotations(page);
	await goBack(page);
	await openSignatures(page);
	await capture(page, "drop-off-offer-signatures", scrollTo(getDropOffRow(page), "center"));
	await goBack(page);
	await getButton(page, "Finish").click();
	await capture(page, "drop-off-offer-finish");

	await getDropOffRow(page).click();
	await capture(page, "drop-off-form-empty");
	await getButton(page, "Save drop-off").click();
	await capture(page, "drop-off-form-invalid");
	await fillDropOffForm(page);
	await capture(
		page,
		"drop-off-form-filled",
		scrollTo(page.getByText(/^The garage signs from/), "end"),
	);

	await inbox.refuseAddress(mission.destination.email, "permanent");
	await device.setOnline(false);
	await getButton(page, "Save drop-off").click();
	await expect(getDropOffCard(page)).toBeVisible();
	await expect(page.getByRole("alert")).toBeHidden();
	await capture(page, "drop-off-queued");
	await device.setOnline(true);
	await expect(getDropOffCard(page).getByText("Not delivered")).toBeVisible();
	await capture(page, "drop-off-refused");
	await inbox.acceptAddress(mission.destination.email);
	await getButton(page, "Send the link again").click();
	await capture(page, "drop-off-resend-sheet");
	await getButton(page, "Send link").click();
	await expect(getDropOffCard(page).getByText("Sent", { exact: true })).toBeVisible();
	await goBack(page);
	await expect(page.getByRole("alert")).toBeHidden();
	await capture(page, "drop-off-card-waiting");

	const mailPage = await context.newPage();
	await mailPage.setContent(
		(await inbox.waitForMessage(mission.destination.email, SIGNING_SUBJECT)).html,
	);
	await capture(mailPage, "garage-email");
	await captureGaragePage(await openLink(await waitForLink(inbox, mission.destination.email)));

	await expect(page.getByText("Garage signed · ready to finish")).toBeVisible();
	await capture(page, "drop-off-card-signed");
	await openMission(page, mission);
	await capture(page, "drop-off-signed");
	await capture(
		page,
		"drop-off-timeline",
		scrollTo(page.getByText("Garage signed online"), "center"),
	);
});

test("report of a drop-off", async ({ company, delivery: { page, mission }, inbox, openLink }) => {
	await recordDropOff(page);
	const garagePage = await openLink(await waitForLink(inbox, mission.destination.email));
	await garagePage.getByLabel("Full name").fill("Pat Calder");
	await drawSignature(garagePage);
	await getButton(garagePage, "Confirm signature").click();
	await expect(page.getByText("Garage signed online")).toBeVisible();
	await finishMission(page);
	const message = await inbox.waitForMessage(company.platformEmail, /report/);
	await savePdf("drop-off-report", await inbox.downloadAttachment(message));
});

test("member page", async ({ company, seedMission, openApp, openLink }) => {
	const mission = await seedMission({ status: "en_route" });
	const phone = await openApp(company.technician);
	await openMission(phone.page, mission);
	await capture(
		phone.page,
		"live-page-row",
		scrollTo(phone.page.getByText("Share live page"), "center"),
	);
	const page = await openLink(await shareLivePage(phone));
	await expect(page.getByText("Arrives in about")).toBeVisible();
	await capture(page, "member-page-en-route");
	await page.context().setOffline(true);
	await expect(page.getByText("Reconnecting")).toBeVisible();
	await capture(page, "member-page-offline");
	await page.context().setOffline(false);

	const longGarage = {
		garageName: "Featherstonehaugh-Cholmondeley Commercial Vehicle Repairs Limited",
	};
	for (const options of [
		{ status: "assigned", type: "repair" },
		{ status: "loaded", destination: longGarage },
		{ status: "finished" },
		{ status: "cancelled" },
	]) {
		const { id } = await seedMission(options);
		const { url } = await company.dispatcher.api.post(`/missions/${id}/tracking-links`);
		await capture(await openLink(url), `member-page-${options.status}`);
	}
});
