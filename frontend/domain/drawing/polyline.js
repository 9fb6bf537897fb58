const CURVE_SEGMENT_COUNTS = { Q: 2, C: 6 };

function interpolatePoint(from, to, ratio) {
	return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
}

function getCurvePoint(controlPoints, ratio) {
	if (controlPoints.length === 1) {
		return controlPoints[0];
	}
	const reducedPoints = controlPoints
		.slice(1)
		.map((point, index) => interpolatePoint(controlPoints[index], point, ratio));
	return getCurvePoint(reducedPoints, ratio);
}

function parsePoints(text) {
	const numbers = (text.match(/-?[\d.]+/g) ?? []).map(Number);
	return Array.from({ length: Math.floor(numbers.length / 2) }, (_, index) => ({
		x: numbers[index * 2],
		y: numbers[index * 2 + 1],
	}));
}

/** Approximates path data of absolute M, L, Q and C commands by a list of `[from, to]` segments. */
export function getPathSegments(path) {
	const segments = [];
	let current = { x: 0, y: 0 };
	for (const command of path.match(/[MLQC][^A-Za-z]*/g) ?? []) {
		const controlPoints = [current, ...parsePoints(command)];
		const segmentCount = command[0] === "M" ? 0 : (CURVE_SEGMENT_COUNTS[command[0]] ?? 1);
		for (let index = 1; index <= segmentCount; index += 1) {
			const next = getCurvePoint(controlPoints, index / segmentCount);
			segments.push([current, next]);
			current = next;
		}
		current = controlPoints.at(-1);
	}
	return segments;
}

export function getSegmentLength([from, to]) {
	return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getBounds(segments) {
	const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
	for (const { x, y } of segments.flat()) {
		bounds.left = Math.min(bounds.left, x);
		bounds.top = Math.min(bounds.top, y);
		bounds.right = Math.max(bounds.right, x);
		bounds.bottom = Math.max(bounds.bottom, y);
	}
	return bounds;
}

export function getDistanceToSegment(point, [from, to]) {
	const dx = to.x - from.x;
	const dy = to.y - from.y;
	const projection = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
	const nearest = interpolatePoint(from, to, Math.min(Math.max(projection, 0), 1));
	return getSegmentLength([point, nearest]);
}

/** Returns points along `segments`, about `spacing` apart, however long or short each segment is. */
export function samplePoints(segments, spacing) {
	const points = [];
	for (const segment of segments) {
		const stepCount = Math.max(1, Math.ceil((2 * getSegmentLength(segment)) / spacing));
		for (let index = 0; index <= stepCount; index += 1) {
			const point = interpolatePoint(segment[0], segment[1], index / stepCount);
			if (points.length === 0 || getSegmentLength([points.at(-1), point]) >= spacing) {
				points.push(point);
			}
		}
	}
	return points;
}
