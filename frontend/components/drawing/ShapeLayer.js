import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Path, Text } from "react-native-svg";
import { HALO_RATIO, isLightColor } from "../../domain/drawing/label.js";
import { INK_COLORS } from "../../theme/drawing.js";

export const STROKE_PROPS = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" };

const Shape = memo(function Shape({ shape }) {
	const { tool, color, size, path, text, x, y } = shape;
	if (tool !== "text") {
		return <Path d={path} stroke={color} strokeWidth={size} {...STROKE_PROPS} />;
	}
	const textProps = { x, y, fontSize: size, fontWeight: "bold", fontFamily: "sans-serif" };
	const haloColor = isLightColor(color) ? INK_COLORS.black : INK_COLORS.white;
	// react-native-svg has no paint-order, so the halo is a second text below the first.
	return (
		<G>
			<Text {...textProps} {...STROKE_PROPS} stroke={haloColor} strokeWidth={size * HALO_RATIO}>
				{text}
			</Text>
			<Text {...textProps} fill={color}>
				{text}
			</Text>
		</G>
	);
});

/**
 * Draws Annotation shapes over its parent. `width` and `height` are the image's size in pixels;
 * `contentFit` must equal that of the image below.
 */
export const ShapeLayer = memo(function ShapeLayer({
	shapes,
	width,
	height,
	contentFit = "contain",
}) {
	return (
		<Svg
			width="100%"
			height="100%"
			viewBox={`0 0 ${width} ${height}`}
			preserveAspectRatio={contentFit === "cover" ? "xMidYMid slice" : "xMidYMid meet"}
			style={styles.layer}
			testID="shape-layer"
		>
			{shapes.map((shape, index) => (
				<Shape key={index} shape={shape} />
			))}
		</Svg>
	);
});

const styles = StyleSheet.create({
	layer: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
});
