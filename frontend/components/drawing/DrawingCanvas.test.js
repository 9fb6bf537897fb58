import { render } from "@testing-library/react-native";
import { Profiler } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SKETCH_SIZE } from "../../domain/drawing/drawing.js";
import { drawStroke, setCanvasSize } from "../../jest/drawStroke.js";
import { DrawingCanvas } from "./DrawingCanvas.js";
import { useDrawing } from "./useDrawing.js";

function Canvas({ savedShapes, onShapes }) {
	const drawing = useDrawing({ imageSize: SKETCH_SIZE, savedShapes, initialTool: "pen" });
	onShapes(drawing.shapes);
	return <DrawingCanvas {...drawing} onStroke={drawing.addStroke} />;
}

async function renderCanvas(savedShapes = []) {
	const onRender = jest.fn();
	const onShapes = jest.fn();
	render(
		<GestureHandlerRootView>
			<Profiler id="canvas" onRender={onRender}>
				<Canvas savedShapes={savedShapes} onShapes={onShapes} />
			</Profiler>
		</GestureHandlerRootView>,
	);
	await setCanvasSize(300, 400);
	onRender.mockClear();
	return { onRender, getShapes: () => onShapes.mock.lastCall[0] };
}

test("renders once for a 2,000-point stroke over 200 others", async () => {
	const shape = { tool: "pen", color: "#FF0000", size: 11, path: "M0 0L10 10" };
	const { onRender, getShapes } = await renderCanvas(
		Array.from({ length: 200 }, () => ({ ...shape })),
	);

	await drawStroke(Array.from({ length: 2000 }, (_, index) => [(index * 7) % 300, index / 5]));

	expect(getShapes().at(-1).path.match(/Q/g)).toHaveLength(1999);
	expect(onRender).toHaveBeenCalledTimes(1);
});

test("stores the same shape whatever the size of the view", async () => {
	const { getShapes } = await renderCanvas();
	await drawStroke([
		[30, 40],
		[150, 100],
	]);

	await setCanvasSize(900, 800);
	await drawStroke([
		[60, 80],
		[300, 200],
	]);

	const expected = "M120 160Q120 160 360 280L600 400";
	expect(getShapes().map(({ path }) => path)).toEqual([expected, expected]);
});
