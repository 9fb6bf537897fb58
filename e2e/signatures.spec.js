import { getBounds, getPathSegments } from "../frontend/domain/drawing/polyline.js";
import {
	collectSignature,
	dragThrough,
	drawSignature,
	getCanvas,
	getShapePaths,
	openSignaturePad,
	openSignatures,
	waitForUpload,
} from "./support/evidence.js";
import { test } from "./support/evidenceFixtures.js";
import { expect, getButton, goBack } from "./support/fixtures.js";

async function openMemberPad(page) {
	await openSignatures(page);
	await openSignaturePad(page, "member");
}

test("refuses an empty signature and a single dot", async ({ openWork }) => {
	const { page } = await openWork();
	await openMemberPad(page);

	await getButton(page, "Confirm signature").click();
	await expect(page.getByRole("alert")).toContainText("Sign in the box first.");

	await dragThrough(getCanvas(page), [[0.5, 0.5]]);
	await getButton(page, "Confirm signature").click();
	await expect(page.getByRole("alert")).toContainText("too small for a signature");
});

test("keeps the strokes' shape when the pad changes size", async ({ openWork, platform }) => {
	const { mission, page } = await openWork();
	await openMemberPad(page);
	await drawSignature(page);
	const initialBox = await getCanvas(page).boundingBox();

	await page.setViewportSize({ width: 320, height: 700 });
	await expect
		.poll(async () => (await getCanvas(page).boundingBox()).width)
		.toBeLessThan(initialBox.width);
	await drawSignature(page);
	await getButton(page, "Confirm signature").click();

	const { annotations } = await waitForUpload(platform, mission, () => true);
	const [expected, actual] = annotations.map(({ path }) => getBounds(getPathSegments(path)));
	for (const edge of ["left", "top", "right", "bottom"]) {
		expect(Math.abs(actual[edge] - expected[edge])).toBeLessThan(8);
	}
});

test("keeps the signature on the pad when the disk is full", async ({ openWork }) => {
	const { page, device } = await openWork();
	await openMemberPad(page);
	await drawSignature(page);

	await device.setDiskFull(true);
	await getButton(page, "Confirm signature").click();
	await expect(page.getByRole("alert")).toContainText("storage is full");

	await device.setDiskFull(false);
	await getButton(page, "Confirm signature").click();
	await expect(getButton(page, "Member: sign again")).toBeVisible();
});

test("replaces a confirmed signature with a representative's", async ({ openWork, platform }) => {
	const { mission, page } = await openWork({ signers: ["member"] });

	await collectSignature(page, "member", "  Tom   <b>Hart</b> ");

	await waitForUpload(platform, mission, ({ signerName }) => signerName === "Tom <b>Hart</b>");
	expect((await platform.getMission(mission.id)).media).toHaveLength(1);
});

test("asks before discarding an unsaved signature", async ({ openWork }) => {
	const { page } = await openWork();
	await openMemberPad(page);
	await drawSignature(page);

	await goBack(page);
	await getButton(page, "Go back to it").click();
	await expect(page.getByRole("dialog")).toBeHidden();
	await expect(getShapePaths(getCanvas(page))).toHaveCount(1);

	await goBack(page);
	await getButton(page, "Discard").click();
	await expect(getButton(page, "Member: tap to sign")).toBeVisible();
});
