import {
	drawSignature,
	drawWithTool,
	openAnnotationEditor,
	openPhotos,
	openSignaturePad,
	openSignatures,
	openViewer,
	saveAnnotations,
	takeDamagePhoto,
} from "../support/evidence.js";
import { test } from "../support/evidenceFixtures.js";
import { capture, expect, getButton, goBack, openMission } from "../support/fixtures.js";

async function scrollToEnd(page) {
	await page.mouse.move(180, 320);
	await page.mouse.wheel(0, 5000);
}

async function waitUntilToastHidden(page) {
	await expect(page.getByRole("alert")).toBeHidden();
}

test("photos and camera", async ({ openWork }) => {
	const { page, device } = await openWork();
	await openPhotos(page);
	await capture(page, "photos-empty");

	await getButton(page, "Take front photo").click();
	await capture(page, "camera-first");
	await getButton(page, "Take photo").click();
	await expect(getButton(page, "Retake front photo")).toBeEnabled();
	await page.getByRole("switch", { name: "Torch" }).click();
	await capture(page, "camera-walk");
	await device.setOnline(false);
	await getButton(page, "Take photo").click();
	await getButton(page, "Retake left photo").click();
	await capture(page, "camera-retake");
	await getButton(page, "Done").click();

	await openAnnotationEditor(page, "Left photo");
	await drawWithTool(page, "Circle", [0.7, 0.55], [0.8, 0.55]);
	await drawWithTool(page, "Arrow", [0.4, 0.26], [0.62, 0.45]);
	await drawWithTool(page, "Text", [0.35, 0.2]);
	await capture(page, "annotation-label");
	await getButton(page, "Scratch").click();
	await capture(page, "annotation");
	await page.getByRole("button", { name: /^Colour/ }).click();
	await capture(page, "annotation-colours");
	await goBack(page);
	await capture(page, "annotation-discard");
	await getButton(page, "Go back to it").click();
	await saveAnnotations(page);
	await openViewer(page, "Left photo");
	await capture(page, "viewer");
	await getButton(page, "Delete").click();
	await capture(page, "viewer-delete");
	await getButton(page, "Cancel").click();
	await goBack(page);
	await capture(page, "photos-partial");
});

test("sketch and paper form", async ({ openWork }) => {
	const { page, device } = await openWork({ photos: ["front", "left", "rear", "right", "damage"] });
	await openPhotos(page);
	await page.getByRole("button", { name: /^Sketch/ }).click();
	await capture(page, "sketch-template");
	await getButton(page, "Vehicle outline").click();
	await drawWithTool(page, "Circle", [0.19, 0.45]);
	await drawWithTool(page, "Arrow", [0.82, 0.1], [0.62, 0.16]);
	await drawWithTool(page, "Text", [0.85, 0.07]);
	await getButton(page, "Crack").click();
	await capture(page, "sketch");
	await getButton(page, "Save").click();

	await page.getByRole("button", { name: "Send paper form" }).click();
	await waitUntilToastHidden(page);
	await capture(page, "camera-paper-form");
	await getButton(page, "Take photo").click();
	await expect(getButton(page, "Send to platform")).toBeVisible();
	await capture(page, "camera-paper-form-review");
	await getButton(page, "Send to platform").click();
	await expect(getButton(page, "Paper form, Sent to the platform")).toBeVisible();
	await device.setOnline(false);
	await takeDamagePhoto(page);
	await waitUntilToastHidden(page);
	await capture(page, "photos-grid", { prepare: () => scrollToEnd(page) });
});

test("damage photo and failed upload", async ({ openWork }) => {
	const { page } = await openWork({ photos: ["front", "left", "rear"] });
	await page.route("**/media", (route) =>
		route.fulfill({ status: 500, headers: { "Access-Control-Allow-Origin": "*" } }),
	);
	await openPhotos(page);
	await getButton(page, "Take right photo").click();
	await getButton(page, "Take photo").click();
	await expect(getButton(page, "Retake right photo")).toBeEnabled();
	await capture(page, "camera-sides-done");
	await getButton(page, "Take photo").click();
	await expect(getButton(page, "Mark the damage")).toBeVisible();
	await capture(page, "camera-damage");
	await getButton(page, "Done").click();
	await expect(getButton(page, "Right photo, Upload failed")).toBeVisible();
	await capture(page, "photos-upload-failed");
});

test("refused camera", async ({ openWork }) => {
	const { page, device } = await openWork();
	await openPhotos(page);
	await getButton(page, "Take front photo").click();
	await device.setActive(false);
	await device.setPermission("camera", "denied");
	await device.setActive(true);
	await capture(page, "camera-refused");
	await goBack(page);
	await capture(page, "photos-refused");
});

test("media limit", async ({ openWork }) => {
	const photos = ["front", "left", "rear", "right", ...Array(53).fill("damage")];
	const { page } = await openWork({ photos });
	await openPhotos(page);
	await expect(page.getByRole("button", { name: "Right photo," }).locator("img")).toBeVisible();
	await capture(page, "photos-limit");
});

test("read-only evidence", async ({ company, seedMission, openApp }) => {
	const mission = await seedMission({ status: "finished" });
	const { page, device } = await openApp(company.dispatcher);
	await openMission(page, mission, "Done");
	await device.setOnline(false);
	await openPhotos(page);
	await capture(page, "photos-offline");
	await page.getByRole("button", { name: "Front photo," }).click();
	await capture(page, "viewer-offline");
	await device.setOnline(true);
	await goBack(page);
	await expect(page.getByRole("button", { name: "photo, Uploaded" }).locator("img")).toHaveCount(4);
	await capture(page, "photos-read-only");
	await goBack(page);
	await openSignatures(page);
	await capture(page, "signatures-read-only");
});

test("signatures", async ({ openWork }) => {
	const { page } = await openWork({
		photos: ["front", "left", "rear", "right"],
		signers: ["technician"],
		destination: { garageName: "Calder Valley Motors and Commercial Vehicle Body Repairs Ltd" },
	});
	await openSignatures(page);
	await capture(page, "signatures");
	await openSignaturePad(page, "garage");
	await getButton(page, "Confirm signature").click();
	await capture(page, "signature-pad-errors");
	await goBack(page);
	await openSignaturePad(page, "member");
	await drawSignature(page);
	await capture(page, "signature-pad");
});
