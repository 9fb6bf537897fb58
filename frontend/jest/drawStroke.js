import { act, fireEvent, screen } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

/** The test renderer has no layout, and the canvas draws nothing until it has a size. */
export async function setCanvasSize(width, height) {
	fireEvent(await screen.findByTestId("canvas-container"), "layout", {
		nativeEvent: { layout: { width, height } },
	});
	// Gesture Handler installs a render's new callbacks on the next turn of the event loop.
	await act(() => new Promise(setImmediate));
}

/**
 * Drags through `[x, y]` points of the canvas's view. Each event has its own act(), so that React
 * cannot batch renders; `fireGestureHandler` would send them together, and at most 500.
 */
export async function drawStroke(points) {
	const { handlers } = getByGestureTestId("stroke");
	const [start, ...others] = points.map(([x, y]) => ({ x, y }));
	act(() => handlers.onBegin(start));
	others.forEach((point) => act(() => handlers.onUpdate(point)));
	await act(async () => handlers.onFinalize());
}
