import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { fitImage } from "../../domain/drawing/viewport.js";
import { ShapeLayer } from "./ShapeLayer.js";
import { StrokeInput } from "./StrokeInput.js";

/**
 * A drawing surface of `imageSize` pixels, centred in the available space at its own aspect ratio.
 * `background` lies below the shapes and `overlay` above them. `captureRef` receives the view that
 * holds only the background and the shapes.
 */
export function DrawingCanvas({
	imageSize,
	shapes,
	brush,
	onStroke,
	isEnabled = true,
	background,
	overlay,
	captureRef,
	accessibilityLabel,
	style,
	frameStyle,
}) {
	const [containerSize, setContainerSize] = useState(null);
	const frame = containerSize && fitImage(imageSize, containerSize);

	function updateContainerSize({ nativeEvent: { layout } }) {
		if (layout.width > 0 && layout.height > 0) {
			setContainerSize({ width: layout.width, height: layout.height });
		}
	}

	return (
		<View
			style={[styles.container, style]}
			onLayout={updateContainerSize}
			testID="canvas-container"
		>
			{frame && (
				<View
					accessible
					role="img"
					aria-label={accessibilityLabel}
					style={[styles.frame, { width: frame.width, height: frame.height }, frameStyle]}
				>
					<View ref={captureRef} collapsable={false} style={StyleSheet.absoluteFill}>
						{background}
						<ShapeLayer shapes={shapes} width={imageSize.width} height={imageSize.height} />
					</View>
					{overlay}
					<StrokeInput
						brush={brush}
						imageSize={imageSize}
						scale={frame.scale}
						isEnabled={isEnabled}
						onStroke={onStroke}
					/>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { alignItems: "center", justifyContent: "center" },
	// Out of the flow, so that the frame's size never feeds back into the container's.
	frame: { position: "absolute", overflow: "hidden" },
});
