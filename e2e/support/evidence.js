import { waitUntil } from "../../dev/stack/waitUntil.js";
import { SIGNER_LABELS } from "../../frontend/domain/labels.js";
import { VEHICLE_SIDES } from "../../frontend/domain/media.js";
import { expect, getButton } from "./fixtures.js";

const SIGNATURE_POINTS = Array.from({ length: 49 }, (_, index) => {
	const angle = index * 0.62;
	const height = 0.24 * Math.exp(-index / 26);
	return [0.16 + index * 0.0135 + 0.045 * Math.cos(angle), 0.48 + height * Math.sin(angle)];
});

export function getCanvas(page) {
	return page.getByRole("img", { name: /^(Drawing area|Signature pad)$/ });
}

/** Drags through `points`, each `[x, y]` as fractions of the element's size. One point is a tap. */
export async function dragThrough(locator, points) {
	const { mouse } = locator.page();
	await locator.hover();
	const { x, y, width, height } = await locator.boundingBox();
	const [start, ...others] = points.map(([left, top]) => [x + left * width, y + top * height]);
	await mouse.move(...start);
	await mouse.down();
	for (const point of others) {
		await mouse.move(...point, { steps: points.length > 10 ? 1 : 4 });
	}
	await mouse.up();
}

/** Draws a straight stroke, or taps when `to` is omitted, with a tool of the open editor. */
export async function drawWithTool(page, tool, from, to) {
	await page.getByRole("radio", { name: tool, exact: true }).click();
	await dragThrough(getCanvas(page), to ? [from, to] : [from]);
}

export function drawSignature(page) {
	return dragThrough(getCanvas(page), SIGNATURE_POINTS);
}

/** Starts and ends on the mission's screen. The mission must have no vehicle photo yet. */
export async function takeVehiclePhotos(page) {
	await openPhotos(page);
	await getButton(page, "Take front photo").click();
	for (const side of VEHICLE_SIDES) {
		await getButton(page, "Take photo").click();
		await expect(getButton(page, `Retake ${side} photo`)).toBeEnabled();
	}
	await getButton(page, "Done").click();
	await expect(page.getByRole("heading", { name: "Around the vehicle" })).toBeVisible();
	await getButton(page, "Back").click();
}

export async function openPhotos(page) {
	await page.getByRole("button", { name: /^(Vehicle photos|Photos)/ }).click();
	await expect(page.getByRole("heading", { name: "Around the vehicle" })).toBeVisible();
}

export async function openSignatures(page) {
	await page.getByRole("button", { name: /^Signatures/ }).click();
}

export async function openSignaturePad(page, signer) {
	await page.getByRole("button", { name: new RegExp(`^${SIGNER_LABELS[signer]}: `) }).click();
}

/** Starts and ends on the mission's screen. Without `name`, the pad's suggested name is kept. */
export async function collectSignature(page, signer, name) {
	await openSignatures(page);
	await openSignaturePad(page, signer);
	if (name) {
		await page.getByRole("textbox", { name: "Full name" }).fill(name);
	}
	await drawSignature(page);
	await getButton(page, "Confirm signature").click();
	await expect(getButton(page, `${SIGNER_LABELS[signer]}: sign again`)).toBeVisible();
	await getButton(page, "Back").click();
}

/** Returns the stored shapes that are drawn inside `locator`. */
export function getShapePaths(locator) {
	return locator.getByTestId("shape-layer").locator("path");
}

/** Takes one photo from the Photos screen and returns to it. */
export async function takeDamagePhoto(page) {
	await page.getByRole("button", { name: /^Damage Photograph/ }).click();
	await getButton(page, "Take photo").click();
	await expect(getButton(page, "Retake damage photo")).toBeEnabled();
	await getButton(page, "Done").click();
}

/** Opens the annotation editor from the Photos screen. `title` is, for example, "Front photo". */
export async function openAnnotationEditor(page, title) {
	await page.getByRole("button", { name: `${title},` }).click();
	await expect(getCanvas(page)).toBeVisible();
}

/** Saves the open annotation editor and ends on the Photos screen. */
export async function saveAnnotations(page) {
	await getButton(page, "Save").click();
	await expect(page.getByRole("heading", { name: "Around the vehicle" })).toBeVisible();
}

/** Opens the viewer from the Photos screen of a mission that the user can add to. */
export async function openViewer(page, title) {
	await openAnnotationEditor(page, title);
	await getButton(page, "Full screen").click();
	await expect(getButton(page, "Annotate")).toBeVisible();
}

/** Returns the platform's first uploaded media record that satisfies `isMatch`, once there is one. */
export function waitForUpload(platform, mission, isMatch) {
	return waitUntil(`mission ${mission.reference} has a matching upload`, async () => {
		const { media } = await platform.getMission(mission.id);
		return media.find((item) => item.remoteKey && isMatch(item));
	});
}
