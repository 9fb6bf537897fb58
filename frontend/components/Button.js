import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "../context/ThemeContext.js";
import { RADIUS, SIZES, SPACING } from "../theme/tokens.js";
import { Icon } from "./Icon.js";
import { PressableScale } from "./PressableScale.js";
import { Text } from "./Text.js";

/**
 * `variant` is "primary", "secondary", "danger" or "text". `tone` colours the label of a secondary
 * or text button. `onPress` is called without arguments.
 */
export function Button({
	label,
	onPress,
	variant = "primary",
	tone,
	icon,
	isCompact = false,
	isLoading = false,
	isDisabled = false,
	style,
	...pressableProps
}) {
	const { color, ...frameColors } = getButtonColors(useTheme(), { variant, tone, isDisabled });
	return (
		<PressableScale
			aria-label={label}
			aria-busy={isLoading}
			isDisabled={isDisabled || isLoading}
			onPress={() => onPress()}
			style={[
				styles.button,
				isCompact && styles.compact,
				variant === "text" && styles.text,
				frameColors,
				style,
			]}
			{...pressableProps}
		>
			{isLoading ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
			<Text
				variant={variant === "text" || isCompact ? "bodyStrong" : "heading"}
				color={color}
				style={styles.label}
			>
				{label}
			</Text>
		</PressableScale>
	);
}

function getButtonColors({ colors, tones }, { variant, tone, isDisabled }) {
	if (variant === "text") {
		return { color: isDisabled ? colors.muted : tones[tone ?? "info"].color };
	}
	if (isDisabled) {
		return { color: colors.muted, backgroundColor: colors.track, borderColor: colors.border };
	}
	if (variant === "secondary") {
		const color = tones[tone]?.color ?? colors.text;
		return { color, backgroundColor: colors.surface, borderColor: colors.border };
	}
	const fill = variant === "danger" ? colors.destructive : colors.primary;
	return { color: colors.onPrimary, backgroundColor: fill, borderColor: fill };
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		minHeight: SIZES.button,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.button,
		borderWidth: 1,
	},
	compact: { minHeight: SIZES.touchTarget, borderRadius: RADIUS.input },
	text: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.sm, borderWidth: 0 },
	label: { flexShrink: 1, textAlign: "center" },
});
