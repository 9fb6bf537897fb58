import { StyleSheet, View } from "react-native";
import { useTheme } from "../context/ThemeContext.js";
import { getInitials } from "../utils/initials.js";
import { Text } from "./Text.js";

/** Shows the initials of `name`. `statusTone` adds a dot, as for availability. */
export function Avatar({ name, size = 40, tone = "info", statusTone }) {
	const { colors, tones } = useTheme();
	const dotSize = Math.max(12, size * 0.28);
	return (
		<View
			aria-hidden
			style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].tint }]}
		>
			<Text
				variant="heading"
				tone={tone}
				allowFontScaling={false}
				style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
			>
				{getInitials(name)}
			</Text>
			{statusTone && (
				<View
					style={[
						styles.dot,
						{ width: dotSize, height: dotSize },
						{ backgroundColor: tones[statusTone].color, borderColor: colors.card },
					]}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	circle: { alignItems: "center", justifyContent: "center", borderRadius: 999 },
	dot: { position: "absolute", right: -1, bottom: -1, borderRadius: 999, borderWidth: 2 },
});
