import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/tokens.js";
import { Text } from "./Text.js";

/** `trailing` is a string or an element, shown at the end of the line. */
export function SectionLabel({ children, trailing, style }) {
	return (
		<View style={[styles.row, style]}>
			<Text variant="section" role="heading" style={styles.label}>
				{children}
			</Text>
			{typeof trailing === "string" ? <Text variant="secondary">{trailing}</Text> : trailing}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	label: { flex: 1 },
});
