import { memo } from "react";
import { Text as NativeText } from "react-native";
import { useTheme } from "../context/ThemeContext.js";
import { MAX_FONT_SCALE, TYPOGRAPHY } from "../theme/tokens.js";

const MUTED_VARIANTS = ["secondary", "section"];

/** `variant` is a key of TYPOGRAPHY. `tone` is a theme tone, and `color` overrides it. */
export const Text = memo(function Text({ variant = "body", tone, color, style, ...textProps }) {
	const { colors, tones } = useTheme();
	const defaultColor = MUTED_VARIANTS.includes(variant) ? colors.muted : colors.text;
	return (
		<NativeText
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			style={[TYPOGRAPHY[variant], { color: color ?? tones[tone]?.color ?? defaultColor }, style]}
			{...textProps}
		/>
	);
});
