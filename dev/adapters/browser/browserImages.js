import { fitWithinEdge } from "../../../frontend/utils/imageSize.js";
import { createCodedError } from "../shared/errors.js";

function createWhiteCanvas({ width, height }) {
	const canvas = new OffscreenCanvas(width, height);
	const context = canvas.getContext("2d", { willReadFrequently: true });
	context.fillStyle = "white";
	context.fillRect(0, 0, width, height);
	return { canvas, context };
}

async function decodeUpright(blob, uri) {
	try {
		return await createImageBitmap(blob, { imageOrientation: "from-image" });
	} catch {
		throw createCodedError("unsupported_file_type", `The file at uri ${uri} is not an image`);
	}
}

async function rasterizeSvg(element, { width, height }) {
	const copy = element.cloneNode(true);
	copy.setAttribute("width", width);
	copy.setAttribute("height", height);
	copy.setAttribute("style", `font-family: ${getComputedStyle(element).fontFamily}`);
	const image = new Image();
	image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(copy))}`;
	await image.decode();
	return image;
}

export function createBrowserImages(fileSystem) {
	return {
		async resize(uri, { maxEdge, quality }) {
			const bitmap = await decodeUpright(fileSystem.readBlob(uri), uri);
			const size = fitWithinEdge(bitmap, maxEdge);
			const { canvas, context } = createWhiteCanvas(size);
			context.imageSmoothingQuality = "medium";
			context.drawImage(bitmap, 0, 0, size.width, size.height);
			bitmap.close();
			const blob = await canvas.convertToBlob({ type: "image/jpeg", quality });
			return { uri: fileSystem.writeTemporary(blob), ...size };
		},

		/** Draws the view's full-size SVG layers on white, which is all that the app captures. */
		async capturePng(viewRef, size) {
			const { canvas, context } = createWhiteCanvas(size);
			for (const element of viewRef.current.querySelectorAll("svg:not(svg svg)")) {
				context.drawImage(await rasterizeSvg(element, size), 0, 0, size.width, size.height);
			}
			return fileSystem.writeTemporary(await canvas.convertToBlob({ type: "image/png" }));
		},
	};
}
