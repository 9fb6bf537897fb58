import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

/** The test renderer has no layout, and the canvas draws nothing until it has a size. */
export function setCanvasSize(width, height) {
	fireEvent(screen.getByTestId("canvas-container"), "layout", {
		nativeEvent: { layout: { width, height } },
	});
}

/** Drags through two or more `[x, y]` points of the canvas's view. */
export function drawStroke(points) {
	const events = points.map(([x, y]) => ({ x, y }));
	return act(async () => fireGestureHandler(getByGestureTestId("stroke"), events));
}
