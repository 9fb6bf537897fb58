import { StyleSheet, View } from "react-native";
import { useTheme } from "../context/ThemeContext.js";
import { SPACING } from "../theme/tokens.js";
import { Text } from "./Text.js";

export function Plate({ plate, style }) {
	const { colors } = useTheme();
	return (
		<View style={[styles.frame, { borderColor: colors.text }, style]}>
			<Text variant="label" numberOfLines={1} style={styles.text}>
				{plate}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	frame: {
		maxWidth: "60%",
		paddingHorizontal: SPACING.sm,
		paddingVertical: 1,
		borderRadius: 7,
		borderWidth: 1.5,
	},
	text: { fontWeight: "800", letterSpacing: 1 },
});
