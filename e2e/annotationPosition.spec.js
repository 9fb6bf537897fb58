import { INK_COLORS } from "../frontend/theme/drawing.js";
import {
	drawWithTool,
	getShapePaths,
	openAnnotationEditor,
	openPhotos,
	openViewer,
	saveAnnotations,
	takeDamagePhoto,
	waitForUpload,
} from "./support/evidence.js";
import { test } from "./support/evidenceFixtures.js";
import { expect, goBack } from "./support/fixtures.js";
import { finishMission } from "./support/missionDetail.js";
import { getRelativeBox, listPdfShapes } from "./support/pdfGeometry.js";
import { createRotatedJpeg, inspectImage } from "./support/testImages.js";

/** The arrow ends on the photo's black square. Edges are fractions of the photo's size. */
const ARROW_BOX = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };

/** Within 0.5% of the photo's width or height. */
const EXPECTED_ARROW_BOX = Object.fromEntries(
	Object.entries(ARROW_BOX).map(([edge, fraction]) => [edge, expect.closeTo(fraction, 2)]),
);

async function annotateRotatedPhoto(openWork) {
	const { mission, page, device } = await openWork({ status: "delivered", isComplete: true });
	await device.setCameraFile(await createRotatedJpeg(page));
	await openPhotos(page);
	await takeDamagePhoto(page);
	await openAnnotationEditor(page, "Damage photo");
	const { left, top, right, bottom } = ARROW_BOX;
	await drawWithTool(page, "Arrow", [left, bottom], [right, top]);
	await saveAnnotations(page);
	await openViewer(page, "Damage photo");
	return { mission, page };
}

/** Measures the viewer's arrow against the only portrait photo, which `object-fit` letterboxes. */
async function measureArrowOnScreen(page) {
	const { arrowBox, photoBox } = await getShapePaths(page)
		.filter({ visible: true })
		.evaluate((path) => {
			const photo = [...document.images].find(
				(image) => image.checkVisibility() && image.naturalHeight > image.naturalWidth,
			);
			const frame = photo.getBoundingClientRect();
			const scale = Math.min(frame.width / photo.naturalWidth, frame.height / photo.naturalHeight);
			const [width, height] = [photo.naturalWidth * scale, photo.naturalHeight * scale];
			const left = frame.left + (frame.width - width) / 2;
			const top = frame.top + (frame.height - height) / 2;
			return {
				arrowBox: path.getBoundingClientRect().toJSON(),
				photoBox: new DOMRect(left, top, width, height).toJSON(),
			};
		});
	return getRelativeBox(arrowBox, photoBox);
}

test.describe("a 4000×3000 photo with EXIF orientation 6", () => {
	test("is stored upright at 1200×1600", async ({ openWork, platform }) => {
		const { mission, page } = await annotateRotatedPhoto(openWork);

		const photo = await waitForUpload(platform, mission, ({ category }) => category === "damage");

		const file = await platform.downloadFile(photo.remoteKey);
		const actual = await inspectImage(page, file, { x: 900, y: 400 });
		expect(actual).toEqual({ width: 1200, height: 1600, isDark: true });
	});

	test("has its arrow in the same spot on screen and in the PDF", async ({ openWork, inbox }) => {
		const { mission, page } = await annotateRotatedPhoto(openWork);
		await expect(async () => {
			expect(await measureArrowOnScreen(page)).toEqual(EXPECTED_ARROW_BOX);
		}).toPass({ timeout: 15_000 });

		await goBack(page);
		await goBack(page);
		await finishMission(page);

		const message = await inbox.waitForMessage(mission.member.email, /report/i);
		const shapes = await listPdfShapes(page, await inbox.downloadAttachment(message));
		const photo = shapes.find(({ width, height }) => height > width);
		const arrow = shapes.find(({ strokeColor }) => strokeColor === INK_COLORS.red);
		expect(arrow.pageNumber).toBe(photo.pageNumber);
		expect(getRelativeBox(arrow.box, photo.box)).toEqual(EXPECTED_ARROW_BOX);
	});
});
