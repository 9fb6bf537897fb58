import { Checkbox } from "expo-checkbox";
import { StyleSheet, View } from "react-native";
import { PressableScale } from "../../components/PressableScale.js";
import { Text } from "../../components/Text.js";
import { useTheme } from "../../context/ThemeContext.js";
import { SIZES, SPACING } from "../../theme/tokens.js";

/** The whole row is the checkbox, for touch and for screen readers; the box only shows the state. */
export function CheckboxRow({
	label,
	isChecked,
	onChange,
	isMuted = false,
	isCompact = false,
	style,
	...pressableProps
}) {
	const { colors } = useTheme();
	const boxStyle = isCompact ? styles.compactBox : styles.box;
	const uncheckedColor = isMuted ? colors.border : colors.inputBorder;
	return (
		<PressableScale
			role="checkbox"
			aria-checked={isChecked}
			aria-label={label}
			pressedScale={0.99}
			onPress={() => onChange(!isChecked)}
			style={[styles.row, isCompact && styles.compactRow, style]}
			{...pressableProps}
		>
			<View
				aria-hidden
				style={[
					styles.frame,
					boxStyle,
					isChecked
						? { borderColor: colors.primary, backgroundColor: colors.primary }
						: { borderColor: uncheckedColor },
				]}
			>
				<Checkbox
					value={isChecked}
					color={colors.primary}
					style={[styles.checkbox, !isChecked && styles.hidden]}
				/>
			</View>
			<Text
				variant={isCompact ? "secondary" : "body"}
				tone={isMuted ? "neutral" : undefined}
				style={styles.label}
			>
				{label}
			</Text>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		minHeight: SIZES.touchTarget,
	},
	compactRow: { gap: SPACING.sm },
	frame: { padding: 2, borderWidth: 2, overflow: "hidden", pointerEvents: "none" },
	box: { width: 28, height: 28, borderRadius: 8 },
	compactBox: { width: 22, height: 22, borderRadius: 6 },
	checkbox: { width: "100%", height: "100%", borderWidth: 0 },
	hidden: { opacity: 0 },
	label: { flexShrink: 1 },
});
