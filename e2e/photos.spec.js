import {
	dragThrough,
	drawWithTool,
	getCanvas,
	getShapePaths,
	openAnnotationEditor,
	openPhotos,
	openViewer,
	saveAnnotations,
	takeDamagePhoto,
	takeVehiclePhotos,
	waitForUpload,
} from "./support/evidence.js";
import { test } from "./support/evidenceFixtures.js";
import { expect, getButton, openMission } from "./support/fixtures.js";
import { inspectImage } from "./support/testImages.js";

async function restartOnPhotos(page, mission) {
	await page.reload();
	await openMission(page, mission);
	await openPhotos(page);
}

async function listUploadedCategories(platform, mission) {
	const { media } = await platform.getMission(mission.id);
	return media.filter((item) => item.remoteKey).map((item) => item.category);
}

async function expectLoadedImage(tile) {
	await expect(tile.locator("img")).toHaveJSProperty("complete", true);
	await expect(tile.locator("img")).not.toHaveJSProperty("naturalWidth", 0);
}

test("acceptance 7: an arrow on a photo is still shown after reopening the app", async ({
	openWork,
}) => {
	const { mission, page, device } = await openWork();
	await device.setOnline(false);
	await openPhotos(page);
	await takeDamagePhoto(page);
	await openAnnotationEditor(page, "Damage photo");
	await drawWithTool(page, "Arrow", [0.2, 0.2], [0.6, 0.5]);
	const expectedPath = await getShapePaths(getCanvas(page)).getAttribute("d");
	await saveAnnotations(page);

	await restartOnPhotos(page, mission);

	const tile = page.getByRole("button", { name: "Damage photo, Annotated" });
	await expect(getShapePaths(tile)).toHaveAttribute("d", expectedPath);
	await openAnnotationEditor(page, "Damage photo");
	await expect(getShapePaths(getCanvas(page))).toHaveAttribute("d", expectedPath);
	await getButton(page, "Undo").click();
	await expect(getShapePaths(getCanvas(page))).toHaveCount(0);
});

test("acceptance 12: a refused camera shows the settings prompt and disables capture", async ({
	openWork,
}) => {
	const { page, device } = await openWork({}, { permissions: { camera: "blocked" } });
	await openPhotos(page);

	await expect(page.getByText("Camera access is off")).toBeVisible();
	await expect(getButton(page, "No front photo")).toBeDisabled();
	await getButton(page, "Open Settings").click();
	await expect.poll(() => device.openedUrls()).toHaveLength(1);

	await device.setActive(false);
	await device.setPermission("camera", "granted");
	await device.setActive(true);
	await expect(getButton(page, "Take front photo")).toBeEnabled();
});

test("uploads four offline photos after a restart and a cleared cache", async ({
	openWork,
	platform,
}) => {
	const { mission, page, device } = await openWork();
	await device.setOnline(false);
	await takeVehiclePhotos(page);
	await device.clearCacheDirectory();

	await restartOnPhotos(page, mission);
	await expect(page.getByRole("button", { name: "Waiting to upload" })).toHaveCount(4);
	await device.setOnline(true);

	await expect(page.getByRole("button", { name: "photo, Uploaded" })).toHaveCount(4);
	expect(await listUploadedCategories(platform, mission)).toEqual([
		"front",
		"left",
		"rear",
		"right",
	]);
});

for (const { cause, message, applyFault } of [
	{
		cause: "a full disk",
		message: "storage is full",
		applyFault: (device) => device.setDiskFull(true),
	},
	{
		cause: "a file that is not an image",
		message: "isn’t a picture",
		applyFault: (device) =>
			device.setCameraFile({ base64: btoa("plain text"), type: "image/jpeg" }),
	},
]) {
	test(`explains ${cause} and keeps no record`, async ({ openWork }) => {
		const { page, device } = await openWork();
		await openPhotos(page);
		await getButton(page, "Take front photo").click();
		await applyFault(device);

		await getButton(page, "Take photo").click();

		await expect(page.getByRole("alert")).toContainText(message);
		await getButton(page, "Done").click();
		await expect(page.getByText("0 of 60")).toBeVisible();
	});
}

test("returns to a working camera after marking a damage photo", async ({ openWork, platform }) => {
	const { mission, page } = await openWork();
	await openPhotos(page);
	await page.getByRole("button", { name: /^Damage/ }).click();
	await getButton(page, "Take photo").click();

	await getButton(page, "Mark the damage").click();
	await drawWithTool(page, "Circle", [0.5, 0.5]);
	await getButton(page, "Save").click();

	await expect(getButton(page, "Take photo")).toBeEnabled();
	await waitForUpload(platform, mission, ({ annotations }) => annotations[0]?.tool === "circle");
});

test("replaces the last photo on a retake", async ({ openWork, platform }) => {
	const { mission, page } = await openWork();
	await openPhotos(page);
	await getButton(page, "Take front photo").click();
	await getButton(page, "Take photo").click();
	const first = await waitForUpload(platform, mission, () => true);

	await getButton(page, "Retake front photo").click();
	await getButton(page, "Take photo").click();

	await waitForUpload(platform, mission, ({ id }) => id !== first.id);
	expect(await listUploadedCategories(platform, mission)).toEqual(["front"]);
});

test("swipes to the next photo and deletes it after confirmation", async ({
	openWork,
	platform,
}) => {
	const { mission, page } = await openWork({ photos: ["front", "left"] });
	await openPhotos(page);
	await openViewer(page, "Front photo");

	await dragThrough(page.getByRole("img", { name: "Front photo" }), [
		[0.8, 0.5],
		[0.2, 0.5],
	]);
	await expect(page.getByRole("heading", { name: "Left photo" })).toBeVisible();
	await getButton(page, "Delete").click();
	await getButton(page.getByRole("dialog"), "Delete").click();

	await expect(page.getByRole("heading", { name: "Front photo" })).toBeVisible();
	await expect.poll(() => listUploadedCategories(platform, mission)).toEqual(["front"]);
});

test("e-mails a paper form to the platform for regularisation", async ({
	openWork,
	company,
	inbox,
}) => {
	const { page } = await openWork();
	await openPhotos(page);
	await page.getByRole("button", { name: "Send paper form" }).click();
	await getButton(page, "Take photo").click();
	await getButton(page, "Send to platform").click();

	const message = await inbox.waitForMessage(company.platformEmail, /regularisation/i);
	expect(message.attachments).toHaveLength(1);
	await expect(getButton(page, "Paper form, Sent to the platform")).toBeVisible();
});

test("downloads a photo on a second phone and keeps it offline", async ({
	openWork,
	openApp,
	company,
	platform,
}) => {
	const { mission, page } = await openWork();
	await openPhotos(page);
	await takeDamagePhoto(page);
	await waitForUpload(platform, mission, () => true);

	const dispatcherPhone = await openApp(company.dispatcher);
	const tile = getButton(dispatcherPhone.page, "Damage photo, Uploaded");
	await openMission(dispatcherPhone.page, mission);
	await openPhotos(dispatcherPhone.page);
	await expectLoadedImage(tile);

	await dispatcherPhone.device.setOnline(false);
	await restartOnPhotos(dispatcherPhone.page, mission);
	await expectLoadedImage(tile);
});

test("replaces an edited sketch, with its paths and a new PNG", async ({ openWork, platform }) => {
	const { mission, page } = await openWork();
	await openPhotos(page);
	await page.getByRole("button", { name: /^Sketch/ }).click();
	await getButton(page, "Blank page").click();
	await drawWithTool(page, "Pen", [0.25, 0.25], [0.75, 0.25]);
	await getButton(page, "Save").click();
	const original = await waitForUpload(platform, mission, () => true);

	await getButton(page, "Sketch, Uploaded").click();
	await getButton(page, "Edit sketch").click();
	await drawWithTool(page, "Eraser", [0.5, 0.1], [0.5, 0.4]);
	await drawWithTool(page, "Arrow", [0.25, 0.75], [0.75, 0.75]);
	await getButton(page, "Save").click();

	const edited = await waitForUpload(platform, mission, ({ id }) => id !== original.id);
	const png = await platform.downloadFile(edited.remoteKey);
	expect(await listUploadedCategories(platform, mission)).toEqual(["blank"]);
	expect(edited.annotations.map(({ tool }) => tool)).toEqual(["arrow"]);
	expect((await inspectImage(page, png, { x: 600, y: 400 })).isDark).toBe(false);
	expect((await inspectImage(page, png, { x: 600, y: 1200 })).isDark).toBe(true);
});
