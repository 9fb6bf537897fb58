import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { useTheme } from "../context/ThemeContext.js";

/** A decorative Ionicon, hidden from screen readers. `color` overrides `tone`. */
export const Icon = memo(function Icon({ name, size = 20, tone, color, style }) {
	const { colors, tones } = useTheme();
	return (
		<Ionicons
			aria-hidden
			name={name}
			size={size}
			color={color ?? tones[tone]?.color ?? colors.text}
			style={style}
		/>
	);
});
