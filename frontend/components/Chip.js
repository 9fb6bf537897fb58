import { StyleSheet, View } from "react-native";
import { useTheme } from "../context/ThemeContext.js";
import { RADIUS, SIZES, SPACING } from "../theme/tokens.js";
import { Icon } from "./Icon.js";
import { PressableScale } from "./PressableScale.js";
import { Text } from "./Text.js";

export function Chip({ label, icon, isSelected, onPress, style, ...pressableProps }) {
	const { colors, tones } = useTheme();
	const tone = isSelected ? "info" : undefined;
	const frameColors = isSelected
		? { backgroundColor: tones.info.tint, borderColor: tones.info.color }
		: { backgroundColor: colors.surface, borderColor: colors.border };
	return (
		<PressableScale
			aria-selected={isSelected}
			onPress={() => onPress()}
			style={[styles.chip, frameColors, style]}
			{...pressableProps}
		>
			{icon && <Icon name={icon} tone={tone} size={16} />}
			<Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
				{label}
			</Text>
		</PressableScale>
	);
}

/** Lays chips out in as many lines as they need. */
export function ChipGroup({ children, style }) {
	return <View style={[styles.group, style]}>{children}</View>;
}

const styles = StyleSheet.create({
	chip: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		maxWidth: "100%",
		minWidth: SIZES.touchTarget,
		minHeight: SIZES.touchTarget,
		paddingHorizontal: 14,
		borderRadius: RADIUS.input,
		borderWidth: 1,
	},
	label: { flexShrink: 1 },
	group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
