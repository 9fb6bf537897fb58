import { StyleSheet, View } from "react-native";
import { useTheme } from "../context/ThemeContext.js";
import { SPACING } from "../theme/tokens.js";

export function ProgressSegments({ stepNumber, stepCount, tone }) {
	const { colors, tones } = useTheme();
	const fill = tones[tone]?.color ?? colors.primary;
	return (
		<View
			accessible
			role="progressbar"
			aria-label={`Step ${stepNumber} of ${stepCount}`}
			style={styles.row}
		>
			{Array.from({ length: stepCount }, (_, index) => (
				<View
					key={index}
					style={[styles.segment, { backgroundColor: index < stepNumber ? fill : colors.border }]}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.xs },
	segment: { flex: 1, height: 5, borderRadius: 3 },
});
