import { StyleSheet } from "react-native";
import { useTheme } from "../../context/ThemeContext.js";
import { isWithinSizeLimit } from "../../domain/drawing/drawing.js";
import { describeError } from "../../domain/errors.js";
import { RADIUS, SPACING } from "../../theme/tokens.js";
import { ActionRow } from "../ActionRow.js";
import { Notice } from "../Notice.js";
import { Screen } from "../Screen.js";
import { Text } from "../Text.js";
import { DrawingCanvas } from "./DrawingCanvas.js";
import { DrawingToolbar } from "./DrawingToolbar.js";
import { LabelSheet } from "./LabelSheet.js";
import { TOOLS } from "./tools.js";

/** The whole screen for editing a `useDrawing`. `save` is the Button props of its main action. */
export function DrawingEditor({
	title,
	trailing,
	drawing,
	tools,
	inkColors,
	background,
	captureRef,
	save,
}) {
	const { shadows } = useTheme();
	const isTooLarge = !isWithinSizeLimit(drawing.shapes);
	return (
		<Screen
			title={title}
			trailing={trailing}
			isScrollable={false}
			contentStyle={styles.content}
			footer={
				<>
					<DrawingToolbar drawing={drawing} tools={tools} inkColors={inkColors} />
					<ActionRow
						secondary={{
							label: "Undo",
							icon: "arrow-undo-outline",
							isDisabled: !drawing.canUndo || save.isLoading,
							onPress: drawing.undo,
						}}
						primary={{ ...save, isDisabled: save.isDisabled || isTooLarge }}
					/>
				</>
			}
		>
			<Text variant="secondary" numberOfLines={1} style={styles.hint}>
				{TOOLS[drawing.brush.tool].hint}
			</Text>
			<DrawingCanvas
				imageSize={drawing.imageSize}
				shapes={drawing.shapes}
				brush={drawing.brush}
				onStroke={drawing.addStroke}
				isEnabled={!save.isLoading}
				background={background}
				captureRef={captureRef}
				accessibilityLabel="Drawing area"
				style={styles.canvas}
				frameStyle={[styles.frame, { boxShadow: shadows.card }]}
			/>
			{isTooLarge && (
				<Notice tone="danger" message={describeError({ code: "annotations_too_large" })} />
			)}
			<LabelSheet
				isOpen={drawing.isAddingLabel}
				onAdd={drawing.addLabel}
				onClose={drawing.cancelLabel}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	// The side margin keeps the canvas out of the edge area of Android's back gesture.
	content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
	hint: { textAlign: "center" },
	canvas: { flex: 1 },
	frame: { borderRadius: RADIUS.tile },
});
