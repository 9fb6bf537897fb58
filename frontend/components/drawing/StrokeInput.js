import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedProps, useSharedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";
import { extendStroke, getStrokePath, startStroke } from "../../domain/drawing/stroke.js";
import { toImagePoint } from "../../domain/drawing/viewport.js";
import { PAPER_COLORS } from "../../theme/drawing.js";
import { STROKE_PROPS } from "./ShapeLayer.js";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const EMPTY_PATH = "M0 0";
/** In points on the screen. Closer touch samples are finger tremor. */
const MIN_POINT_DISTANCE = 1.5;

/**
 * Turns touches into strokes, and draws the stroke in progress on the UI thread. It has its own
 * Svg, because a change to one element repaints every element of that Svg.
 */
export function StrokeInput({ brush, imageSize, scale, isEnabled, onStroke }) {
	const liveStroke = useSharedValue(null);
	const isDrawing = useSharedValue(false);
	const startedCount = useSharedValue(0);
	const renderedCount = useSharedValue(0);
	const [finishedCount, setFinishedCount] = useState(0);

	// The live stroke stays visible until React has drawn its shape, so the line never flickers.
	useEffect(() => {
		renderedCount.set(finishedCount);
	}, [finishedCount, renderedCount]);

	function finishStroke(stroke, strokeCount) {
		onStroke(stroke);
		setFinishedCount(strokeCount);
	}

	function addPoint(event) {
		"worklet";
		if (isDrawing.get()) {
			const point = toImagePoint(event, scale, imageSize);
			liveStroke.set(extendStroke(liveStroke.get(), point, MIN_POINT_DISTANCE / scale));
		}
	}

	// onFinalize also follows a tap, which never activates a pan, and a pan ended by a second finger.
	const gesture = Gesture.Pan()
		.withTestId("stroke")
		.enabled(isEnabled)
		.minDistance(0)
		.maxPointers(1)
		.onBegin((event) => {
			"worklet";
			liveStroke.set(startStroke(brush, toImagePoint(event, scale, imageSize)));
			startedCount.set(startedCount.get() + 1);
			isDrawing.set(true);
		})
		.onStart(addPoint)
		.onUpdate(addPoint)
		.onFinalize(() => {
			"worklet";
			if (isDrawing.get()) {
				isDrawing.set(false);
				scheduleOnRN(finishStroke, liveStroke.get(), startedCount.get());
			}
		});

	const animatedProps = useAnimatedProps(() => {
		const isVisible = startedCount.get() > renderedCount.get();
		return { d: (isVisible ? getStrokePath(liveStroke.get()) : null) ?? EMPTY_PATH };
	});

	return (
		<GestureDetector gesture={gesture}>
			<View collapsable={false} style={StyleSheet.absoluteFill}>
				<Svg
					width="100%"
					height="100%"
					viewBox={`0 0 ${imageSize.width} ${imageSize.height}`}
					style={styles.layer}
				>
					<AnimatedPath
						animatedProps={animatedProps}
						stroke={brush.tool === "eraser" ? PAPER_COLORS.eraserTrail : brush.color}
						strokeWidth={brush.size}
						{...STROKE_PROPS}
					/>
				</Svg>
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	layer: { pointerEvents: "none" },
});
