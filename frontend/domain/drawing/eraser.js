import { getLabelBounds } from "./label.js";
import { getBounds, getDistanceToSegment, getPathSegments, samplePoints } from "./polyline.js";

function isNearBounds(point, bounds, distance) {
	return (
		point.x >= bounds.left - distance &&
		point.x <= bounds.right + distance &&
		point.y >= bounds.top - distance &&
		point.y <= bounds.bottom + distance
	);
}

function isShapeHit(shape, points, radius) {
	if (shape.tool === "text") {
		const labelBounds = getLabelBounds(shape);
		return points.some((point) => isNearBounds(point, labelBounds, radius));
	}
	const segments = getPathSegments(shape.path);
	const bounds = getBounds(segments);
	const maxDistance = radius + shape.size / 2;
	return points.some(
		(point) =>
			isNearBounds(point, bounds, maxDistance) &&
			segments.some((segment) => getDistanceToSegment(point, segment) <= maxDistance),
	);
}

/** Returns the shapes that an eraser of diameter `size`, moved along `path`, does not touch. */
export function eraseShapes(shapes, { path, size }) {
	const radius = size / 2;
	const points = samplePoints(getPathSegments(path), radius / 2);
	return shapes.filter((shape) => !isShapeHit(shape, points, radius));
}
