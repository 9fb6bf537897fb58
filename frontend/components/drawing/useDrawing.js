import { useState } from "react";
import {
	applyStroke,
	areSameShapes,
	canUndo,
	createBrush,
	createHistory,
	recordChange,
	undoChange,
} from "../../domain/drawing/drawing.js";
import { createLabel } from "../../domain/drawing/label.js";
import { INK_COLORS } from "../../theme/drawing.js";

/** The state of a DrawingEditor. `savedShapes` is read once, so a sync never resets the user's work. */
export function useDrawing({ imageSize, savedShapes, initialTool }) {
	const [initialShapes] = useState(savedShapes);
	const [history, setHistory] = useState(() => createHistory(savedShapes));
	const [tool, setTool] = useState(initialTool);
	const [color, setColor] = useState(INK_COLORS.red);
	const [labelPoint, setLabelPoint] = useState(null);
	const brush = createBrush(tool, color, imageSize);

	function changeShapes(getShapes) {
		setHistory((current) => recordChange(current, getShapes(current.shapes)));
	}

	return {
		imageSize,
		shapes: history.shapes,
		brush,
		isDirty: !areSameShapes(history.shapes, initialShapes),
		canUndo: canUndo(history),
		isAddingLabel: labelPoint !== null,
		setTool,
		setColor,
		addStroke(stroke) {
			if (stroke.brush.tool === "text") {
				setLabelPoint(stroke.end);
			} else {
				changeShapes((shapes) => applyStroke(shapes, stroke));
			}
		},
		addLabel(text) {
			const label = createLabel({ text, point: labelPoint, brush, imageSize });
			changeShapes((shapes) => [...shapes, label]);
			setLabelPoint(null);
		},
		cancelLabel() {
			setLabelPoint(null);
		},
		undo() {
			setHistory(undoChange);
		},
	};
}
