// These functions run on the UI thread while the user draws. A worklet captures its dependencies
// where it is defined and is not hoisted, so each one stands below the functions that it calls.

const ARROW_HEAD_ANGLE = Math.PI / 6;
const ARROW_HEAD_RATIO = 4.5;
const MIN_ARROW_RATIO = 2;
const MIN_RADIUS_RATIO = 2;
const DEFAULT_RADIUS_RATIO = 9;
/** The distance of a cubic curve's control points, per unit of radius, that gives a quarter circle. */
const QUARTER_CIRCLE_RATIO = 0.5523;

function formatPoint(x, y) {
	"worklet";
	return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Starts a stroke of a `{tool, color, size}` brush. Points are in the image's pixels. */
export function startStroke(brush, point) {
	"worklet";
	const start = { x: Math.round(point.x), y: Math.round(point.y) };
	return { brush, start, end: start, curves: "" };
}

/**
 * Adds `point` in constant time, or returns `stroke` itself when the point is within `minDistance`
 * of the last one. Each curve ends midway between two points, which makes the joins smooth.
 */
export function extendStroke(stroke, point, minDistance) {
	"worklet";
	const { brush, start, end: previous } = stroke;
	if (Math.hypot(point.x - previous.x, point.y - previous.y) < minDistance) {
		return stroke;
	}
	const end = { x: Math.round(point.x), y: Math.round(point.y) };
	const midpoint = formatPoint((previous.x + end.x) / 2, (previous.y + end.y) / 2);
	const curves = `${stroke.curves}Q${formatPoint(previous.x, previous.y)} ${midpoint}`;
	return { brush, start, end, curves };
}

function createFreehandPath({ start, end, curves }) {
	"worklet";
	// Some renderers omit a line of zero length, so a dot is a line of 0.1 pixels.
	const endX = curves === "" ? end.x + 0.1 : end.x;
	return `M${formatPoint(start.x, start.y)}${curves}L${formatPoint(endX, end.y)}`;
}

function createArrowPath({ brush, start, end }) {
	"worklet";
	const length = Math.hypot(end.x - start.x, end.y - start.y);
	if (length < brush.size * MIN_ARROW_RATIO) {
		return null;
	}
	const headLength = Math.min(brush.size * ARROW_HEAD_RATIO, length / 2);
	const shaftAngle = Math.atan2(end.y - start.y, end.x - start.x);
	const corners = [shaftAngle - ARROW_HEAD_ANGLE, shaftAngle + ARROW_HEAD_ANGLE].map((angle) =>
		formatPoint(end.x - headLength * Math.cos(angle), end.y - headLength * Math.sin(angle)),
	);
	const tip = formatPoint(end.x, end.y);
	return `M${formatPoint(start.x, start.y)}L${tip}M${corners[0]}L${tip}L${corners[1]}`;
}

/** The circle grows from the point first touched; a tap gives one of the default radius. */
function createCirclePath({ brush, start, end, curves }) {
	"worklet";
	const radius =
		curves === ""
			? brush.size * DEFAULT_RADIUS_RATIO
			: Math.max(Math.hypot(end.x - start.x, end.y - start.y), brush.size * MIN_RADIUS_RATIO);
	const control = radius * QUARTER_CIRCLE_RATIO;
	const formatOffset = (dx, dy) => formatPoint(start.x + dx, start.y + dy);
	return (
		`M${formatOffset(radius, 0)}` +
		`C${formatOffset(radius, control)} ${formatOffset(control, radius)} ${formatOffset(0, radius)}` +
		`C${formatOffset(-control, radius)} ${formatOffset(-radius, control)} ${formatOffset(-radius, 0)}` +
		`C${formatOffset(-radius, -control)} ${formatOffset(-control, -radius)} ${formatOffset(0, -radius)}` +
		`C${formatOffset(control, -radius)} ${formatOffset(radius, -control)} ${formatOffset(radius, 0)}Z`
	);
}

/** Returns SVG path data, or null when the stroke draws nothing. */
export function getStrokePath(stroke) {
	"worklet";
	switch (stroke.brush.tool) {
		case "arrow":
			return createArrowPath(stroke);
		case "circle":
			return createCirclePath(stroke);
		case "text":
			return null;
		default:
			return createFreehandPath(stroke);
	}
}
