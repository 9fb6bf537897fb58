import { StyleSheet } from "react-native";
import { useTheme } from "../context/ThemeContext.js";
import { OVERLAY_COLORS } from "../theme/colors.js";
import { RADIUS, SIZES } from "../theme/tokens.js";
import { Icon } from "./Icon.js";
import { PressableScale } from "./PressableScale.js";

/** `label` is for screen readers. `variant` is "framed", "plain", or "overlay" over an image. */
export function IconButton({
	icon,
	label,
	onPress,
	variant = "framed",
	tone,
	isDisabled = false,
	style,
	...pressableProps
}) {
	const { color, ...frameColors } = getIconButtonColors(useTheme(), variant, tone);
	return (
		<PressableScale
			aria-label={label}
			pressedScale={0.92}
			isDisabled={isDisabled}
			onPress={() => onPress()}
			style={[styles.button, frameColors, style]}
			{...pressableProps}
		>
			<Icon name={icon} size={22} color={color} style={isDisabled && styles.disabled} />
		</PressableScale>
	);
}

function getIconButtonColors({ colors, tones }, variant, tone) {
	if (variant === "overlay") {
		return { color: OVERLAY_COLORS.text, backgroundColor: OVERLAY_COLORS.control };
	}
	if (variant === "plain") {
		return { color: tones[tone ?? "neutral"].color };
	}
	if (tone) {
		return { color: tones[tone].color, backgroundColor: tones[tone].tint };
	}
	return {
		color: colors.text,
		backgroundColor: colors.surface,
		borderColor: colors.border,
		borderWidth: 1,
	};
}

const styles = StyleSheet.create({
	button: {
		width: SIZES.touchTarget,
		height: SIZES.touchTarget,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.input,
	},
	disabled: { opacity: 0.35 },
});
