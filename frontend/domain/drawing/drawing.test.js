import {
	applyStroke,
	areSameShapes,
	canUndo,
	createBrush,
	createHistory,
	isWithinSizeLimit,
	recordChange,
	SKETCH_SIZE,
	undoChange,
} from "./drawing.js";
import { createLabel, getLabelBounds, isLightColor } from "./label.js";
import { getBounds, getPathSegments } from "./polyline.js";
import { hasRealStrokes } from "./signature.js";
import { extendStroke, startStroke } from "./stroke.js";
import { fitImage, toImagePoint } from "./viewport.js";

const COLOR = "#FF0000";
const MIN_DISTANCE = 4;

/** `coordinates` alternate x and y. */
function drawShape(shapes, tool, coordinates) {
	const [x, y] = coordinates;
	let stroke = startStroke(createBrush(tool, COLOR, SKETCH_SIZE), { x, y });
	for (let index = 2; index < coordinates.length; index += 2) {
		const point = { x: coordinates[index], y: coordinates[index + 1] };
		stroke = extendStroke(stroke, point, MIN_DISTANCE);
	}
	return applyStroke(shapes, stroke);
}

function createTestLabel(text, point) {
	const brush = createBrush("text", COLOR, SKETCH_SIZE);
	return createLabel({ text, point, brush, imageSize: SKETCH_SIZE });
}

describe("pen", () => {
	test("curves through the midpoints of rounded points", () => {
		const actual = drawShape([], "pen", [10.2, 10.4, 21.1, 10, 30, 40]);
		const path = "M10 10Q10 10 15.5 10Q21 10 25.5 25L30 40";
		expect(actual).toEqual([{ tool: "pen", color: COLOR, size: 11, path }]);
	});

	test("drops points within the minimum distance", () => {
		const expected = drawShape([], "pen", [10, 10, 30, 10]);
		expect(drawShape([], "pen", [10, 10, 11, 11, 12, 10, 30, 10])).toEqual(expected);
	});

	test("draws a tap as a dot", () => {
		expect(drawShape([], "pen", [10, 10])[0].path).toBe("M10 10L10.1 10");
	});
});

describe("arrow", () => {
	test("points at the end of the drag", () => {
		const [arrow] = drawShape([], "arrow", [100, 100, 150, 300, 500, 100]);
		expect(arrow.path).toBe("M100 100L500 100M445.4 131.5L500 100L445.4 68.5");
	});

	test("ignores a tap", () => {
		expect(drawShape([], "arrow", [100, 100])).toEqual([]);
	});
});

describe("circle", () => {
	test("is centred on the start of the drag", () => {
		const [circle] = drawShape([], "circle", [300, 300, 360, 380]);
		const expected = { left: 200, top: 200, right: 400, bottom: 400 };
		expect(getBounds(getPathSegments(circle.path))).toEqual(expected);
	});

	test("has a default radius after a tap", () => {
		const [circle] = drawShape([], "circle", [300, 300]);
		expect(getBounds(getPathSegments(circle.path)).right).toBe(417);
	});
});

test.each(["pen", "arrow", "circle"])("%s paths match the API's pattern at the origin", (tool) => {
	const [shape] = drawShape([], tool, [0, 0, 0, 333.33333]);
	expect(shape.path).toMatch(/^[MLQCAZmlqcaz0-9 ,.-]*$/);
});

describe("eraser", () => {
	const lines = drawShape(drawShape([], "pen", [100, 500, 900, 500]), "pen", [100, 900, 900, 900]);

	test("removes the whole shape that a fast swipe crosses", () => {
		expect(drawShape(lines, "eraser", [400, 100, 400, 700])).toEqual([lines[1]]);
	});

	test("returns the same array when it touches nothing", () => {
		expect(drawShape(lines, "eraser", [400, 700, 600, 700])).toBe(lines);
	});

	test("keeps a circle when used inside it", () => {
		const shapes = drawShape([], "circle", [500, 500, 800, 500]);
		expect(drawShape(shapes, "eraser", [500, 500])).toBe(shapes);
	});

	test("removes a tapped label", () => {
		const label = createTestLabel("Dent", { x: 500, y: 500 });
		expect(drawShape([label], "eraser", [500, 500])).toEqual([]);
	});
});

describe("label", () => {
	test.each([
		["Dent", { x: 0, y: 0 }],
		["Deep scratch", { x: 1200, y: 1600 }],
		["W".repeat(40), { x: 600, y: 800 }],
	])("keeps %s inside the image", (text, point) => {
		const { left, top, right, bottom } = getLabelBounds(createTestLabel(text, point));
		expect(Math.min(left, top, 1200 - right, 1600 - bottom)).toBeGreaterThanOrEqual(0);
	});

	test("collapses white space", () => {
		expect(createTestLabel("  old \n dent ", { x: 0, y: 0 }).text).toBe("old dent");
	});

	test("classifies yellow as light and red as dark", () => {
		expect(["#FFD60A", "#FF3B30"].map(isLightColor)).toEqual([true, false]);
	});
});

describe("history", () => {
	const savedShapes = drawShape(drawShape([], "pen", [10, 10]), "pen", [500, 500]);

	test("restores erased shapes in one step", () => {
		const history = undoChange(recordChange(createHistory(savedShapes), []));
		expect(areSameShapes(history.shapes, savedShapes)).toBe(true);
	});

	test("undoes saved shapes, last first", () => {
		expect(undoChange(createHistory(savedShapes)).shapes).toEqual([savedShapes[0]]);
	});

	test("records no step for an unchanged drawing", () => {
		const history = createHistory([]);
		expect(canUndo(recordChange(history, history.shapes))).toBe(false);
	});
});

describe("size limit", () => {
	test("accepts a 2,000-point stroke", () => {
		const coordinates = Array.from({ length: 4000 }, (_, index) => (index * 37) % 1200);
		expect(isWithinSizeLimit(drawShape([], "pen", coordinates))).toBe(true);
	});

	test("counts bytes rather than characters", () => {
		expect(isWithinSizeLimit([{ text: "é".repeat(140_000) }])).toBe(false);
	});
});

describe("signature", () => {
	test.each([
		["no strokes", []],
		["two distant dots", drawShape(drawShape([], "pen", [10, 10]), "pen", [900, 600])],
		["a flat line", drawShape([], "pen", [100, 400, 900, 405])],
	])("rejects %s", (_, shapes) => {
		expect(hasRealStrokes(shapes)).toBe(false);
	});

	test("accepts a cross", () => {
		const shapes = drawShape(drawShape([], "pen", [0, 0, 120, 120]), "pen", [120, 0, 0, 120]);
		expect(hasRealStrokes(shapes)).toBe(true);
	});
});

describe("viewport", () => {
	test("fits the image without changing its aspect ratio", () => {
		const expected = { width: 300, height: 400, scale: 0.25 };
		expect(fitImage(SKETCH_SIZE, { width: 360, height: 400 })).toEqual(expected);
	});

	test("clamps a point outside the view to the image", () => {
		expect(toImagePoint({ x: -20, y: 900 }, 0.25, SKETCH_SIZE)).toEqual({ x: 0, y: 1600 });
	});
});
