import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "../../components/Chip.js";
import { SPACING } from "../../theme/tokens.js";

/** Chips that scroll sideways to the edges of their card, the first ones at the left of each row. */
export function SuggestionStrip({ suggestions, rowCount = 1, isSelected, onPress }) {
	const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
		suggestions.filter((suggestion, index) => index % rowCount === rowIndex),
	);
	return (
		<ScrollView
			horizontal
			keyboardShouldPersistTaps="handled"
			showsHorizontalScrollIndicator={false}
			style={styles.strip}
			contentContainerStyle={styles.content}
		>
			{rows.map((row, rowIndex) => (
				<View key={rowIndex} style={styles.row}>
					{row.map((suggestion) => (
						<Chip
							key={suggestion}
							label={suggestion}
							aria-label={suggestion}
							icon={isSelected(suggestion) ? "checkmark" : "add"}
							isSelected={isSelected(suggestion)}
							onPress={() => onPress(suggestion)}
						/>
					))}
				</View>
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	strip: { marginHorizontal: -SPACING.lg },
	content: { flexDirection: "column", gap: SPACING.sm, paddingHorizontal: SPACING.lg },
	row: { flexDirection: "row", gap: SPACING.sm },
});
