import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Text } from "../../components/Text.js";
import { useTheme } from "../../context/ThemeContext.js";
import { LIMITS } from "../../domain/limits.js";
import { formatFuelLevel } from "../../domain/stepFields.js";
import { COMPACT_FONT_SCALE, SIZES, SPACING } from "../../theme/tokens.js";

const LEVELS = Array.from({ length: LIMITS.fuelLevel + 1 }, (_, level) => level);
const LEVEL_MARKS = { 0: "E", 2: "¼", 4: "½", 6: "¾", 8: "F" };
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
// A drag starts only on sideways movement, so that the page still scrolls from the gauge.
const DRAG_OFFSETS = [-6, 6];
const SCROLL_OFFSETS = [-14, 14];

/** One slider, tapped or dragged. `level` is null when unanswered; without `onChange` it is inert. */
export function FuelGauge({ label, level, onChange }) {
	const { colors } = useTheme();
	const [width, setWidth] = useState(0);
	const isEnabled = Boolean(onChange);

	function selectLevel(candidate) {
		const newLevel = Math.min(LIMITS.fuelLevel, Math.max(0, candidate));
		if (newLevel !== level) {
			onChange?.(newLevel);
		}
	}

	function handleTouch({ x }) {
		selectLevel(Math.floor((x / width) * LEVELS.length));
	}

	function handleAccessibilityAction({ nativeEvent }) {
		const step = nativeEvent.actionName === "increment" ? 1 : -1;
		selectLevel(level === null ? 0 : level + step);
	}

	const drag = Gesture.Pan()
		.withTestId("fuelDrag")
		.runOnJS(true)
		.enabled(isEnabled && width > 0)
		.activeOffsetX(DRAG_OFFSETS)
		.failOffsetY(SCROLL_OFFSETS)
		.onStart(handleTouch)
		.onUpdate(handleTouch);
	const tap = Gesture.Tap()
		.runOnJS(true)
		.enabled(isEnabled && width > 0)
		.maxDuration(5000)
		.maxDistance(SCROLL_OFFSETS[1])
		.onStart(handleTouch);

	return (
		<GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
			<View
				accessible
				// role="slider" does not give the view iOS's adjustable trait.
				accessibilityRole="adjustable"
				aria-label={label}
				aria-disabled={!isEnabled}
				aria-valuemin={0}
				aria-valuemax={LIMITS.fuelLevel}
				aria-valuenow={level ?? 0}
				aria-valuetext={level === null ? "Not set" : formatFuelLevel(level)}
				accessibilityActions={ACCESSIBILITY_ACTIONS}
				onAccessibilityAction={handleAccessibilityAction}
				onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
				style={styles.gauge}
			>
				{LEVELS.map((segmentLevel) => {
					const isFilled = level !== null && segmentLevel <= level;
					const segmentColors = isFilled
						? { backgroundColor: colors.primary, borderColor: colors.primary }
						: { backgroundColor: colors.surface, borderColor: colors.inputBorder };
					return (
						<View key={segmentLevel} style={[styles.segment, segmentColors]}>
							<Text
								variant="bodyStrong"
								color={isFilled ? colors.onPrimary : colors.muted}
								maxFontSizeMultiplier={COMPACT_FONT_SCALE}
							>
								{LEVEL_MARKS[segmentLevel]}
							</Text>
						</View>
					);
				})}
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	gauge: { flexDirection: "row", gap: SPACING.xs, height: SIZES.input },
	segment: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 8,
		borderWidth: 1,
		pointerEvents: "none",
	},
});
