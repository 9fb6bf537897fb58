/** Returns the largest `{width, height, scale}` of `imageSize` that fits in `containerSize`. */
export function fitImage(imageSize, containerSize) {
	const scale = Math.min(
		containerSize.width / imageSize.width,
		containerSize.height / imageSize.height,
	);
	return { width: imageSize.width * scale, height: imageSize.height * scale, scale };
}

/** Converts a point of a view shown at `scale` to the image's pixels, clamped to the image. */
export function toImagePoint(viewPoint, scale, imageSize) {
	"worklet";
	return {
		x: Math.min(Math.max(viewPoint.x / scale, 0), imageSize.width),
		y: Math.min(Math.max(viewPoint.y / scale, 0), imageSize.height),
	};
}
