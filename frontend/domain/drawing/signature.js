import { getBounds, getPathSegments, getSegmentLength } from "./polyline.js";

export const SIGNATURE_SIZE = { width: 1200, height: 800 };

const MIN_INK_LENGTH = 240;
const MIN_SHORT_EDGE = 24;
const MIN_LONG_EDGE = 90;

/** Whether `shapes` are more than the dots or the thin line that an accidental touch leaves. */
export function hasRealStrokes(shapes) {
	const segments = shapes.flatMap((shape) => getPathSegments(shape.path));
	const inkLength = segments.reduce((sum, segment) => sum + getSegmentLength(segment), 0);
	const { left, top, right, bottom } = getBounds(segments);
	const edges = [right - left, bottom - top];
	return (
		inkLength >= MIN_INK_LENGTH &&
		Math.min(...edges) >= MIN_SHORT_EDGE &&
		Math.max(...edges) >= MIN_LONG_EDGE
	);
}
