import { LIMITS } from "../limits.js";
import { eraseShapes } from "./eraser.js";
import { getStrokePath } from "./stroke.js";

export const SKETCH_SIZE = { width: 1200, height: 1600 };

/** Brush sizes per unit of the image's long edge, so a mark looks the same on any resolution. */
const BRUSH_SIZE_RATIOS = { pen: 0.007, arrow: 0.009, circle: 0.008, eraser: 0.05, text: 0.045 };

export function createBrush(tool, color, imageSize) {
	const longEdge = Math.max(imageSize.width, imageSize.height);
	return { tool, color, size: Math.max(1, Math.round(longEdge * BRUSH_SIZE_RATIOS[tool])) };
}

/** Whether the JSON of `shapes` is within the server's limit for one media item. */
export function isWithinSizeLimit(shapes) {
	return new TextEncoder().encode(JSON.stringify(shapes)).length <= LIMITS.annotationBytes;
}

/** Returns `shapes` after a finished stroke: the same array when the stroke changes nothing. */
export function applyStroke(shapes, stroke) {
	const path = getStrokePath(stroke);
	if (path === null) {
		return shapes;
	}
	if (stroke.brush.tool !== "eraser") {
		return [...shapes, { ...stroke.brush, path }];
	}
	const remainingShapes = eraseShapes(shapes, { path, size: stroke.brush.size });
	return remainingShapes.length === shapes.length ? shapes : remainingShapes;
}

/** Starts an undo history in which the saved shapes can be undone too, last first. */
export function createHistory(savedShapes) {
	return { shapes: savedShapes, undoStack: [] };
}

export function recordChange(history, shapes) {
	return shapes === history.shapes
		? history
		: { shapes, undoStack: [...history.undoStack, history.shapes] };
}

export function canUndo(history) {
	return history.undoStack.length > 0 || history.shapes.length > 0;
}

export function undoChange({ shapes, undoStack }) {
	return { shapes: undoStack.at(-1) ?? shapes.slice(0, -1), undoStack: undoStack.slice(0, -1) };
}

/** Shapes are never mutated, so equal drawings hold the same objects in the same order. */
export function areSameShapes(shapes, otherShapes) {
	return (
		shapes.length === otherShapes.length &&
		shapes.every((shape, index) => shape === otherShapes[index])
	);
}
