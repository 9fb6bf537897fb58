import { StyleSheet, View } from "react-native";
import { useTheme } from "../context/ThemeContext.js";
import { getStatusLabel } from "../domain/labels.js";
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from "../theme/tokens.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";

export function Badge({ label, icon, tone = "neutral", style }) {
	const { tones } = useTheme();
	return (
		<View style={[styles.badge, { backgroundColor: tones[tone].tint }, style]}>
			{icon && <Icon name={icon} tone={tone} size={14} />}
			<Text variant="caption" tone={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
				{label}
			</Text>
		</View>
	);
}

export function StatusBadge({ mission }) {
	return <Badge {...getStatusLabel(mission)} />;
}

const styles = StyleSheet.create({
	badge: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
		paddingHorizontal: 10,
		paddingVertical: 5,
		borderRadius: RADIUS.badge,
	},
});
