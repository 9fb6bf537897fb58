import { StyleSheet, View } from "react-native";
import { useTheme } from "../context/ThemeContext.js";
import { RADIUS, SPACING } from "../theme/tokens.js";
import { SectionLabel } from "./SectionLabel.js";

/** `title` and `trailing` make a section label. `isInset` is for a card on a sheet or a card. */
export function Card({ title, trailing, isInset = false, style, children, ...viewProps }) {
	const { colors, shadows } = useTheme();
	const fill = isInset
		? { backgroundColor: colors.surface }
		: { backgroundColor: colors.card, boxShadow: shadows.card };
	return (
		<View style={[styles.card, fill, { borderColor: colors.border }, style]} {...viewProps}>
			{title && <SectionLabel trailing={trailing}>{title}</SectionLabel>}
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 1 },
});
