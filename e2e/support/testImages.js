/** An APP1 segment whose only EXIF tag is Orientation = 6: rotate 90° clockwise to display. */
const ORIENTATION_SEGMENT = Buffer.from(
	"ffe10022457869660000" + "4d4d002a00000008" + "0001" + "011200030000000100060000" + "00000000",
	"hex",
);
const JPEG_SIGNATURE_LENGTH = 2;

/**
 * Returns a camera file of 4000×3000 white pixels with EXIF orientation 6. Shown upright, it has a
 * black square at 75% of its width and 25% of its height.
 */
export async function createRotatedJpeg(page) {
	const dataUrl = await page.evaluate(() => {
		const canvas = Object.assign(document.createElement("canvas"), { width: 4000, height: 3000 });
		const context = canvas.getContext("2d");
		context.fillStyle = "white";
		context.fillRect(0, 0, 4000, 3000);
		context.fillStyle = "black";
		context.fillRect(900, 650, 200, 200);
		return canvas.toDataURL("image/jpeg");
	});
	const jpeg = Buffer.from(dataUrl.split(",")[1], "base64");
	const file = Buffer.concat([
		jpeg.subarray(0, JPEG_SIGNATURE_LENGTH),
		ORIENTATION_SEGMENT,
		jpeg.subarray(JPEG_SIGNATURE_LENGTH),
	]);
	return { base64: file.toString("base64"), type: "image/jpeg" };
}

/** Decodes an image and returns `{width, height, isDark}`, where `isDark` describes one pixel. */
export function inspectImage(page, bytes, { x, y }) {
	return page.evaluate(
		async ([base64, left, top]) => {
			const blob = new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]);
			const bitmap = await createImageBitmap(blob);
			const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext("2d");
			context.drawImage(bitmap, 0, 0);
			const [, green] = context.getImageData(left, top, 1, 1).data;
			return { width: bitmap.width, height: bitmap.height, isDark: green < 128 };
		},
		[Buffer.from(bytes).toString("base64"), x, y],
	);
}
