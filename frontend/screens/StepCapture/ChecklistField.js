import { StyleSheet, View } from "react-native";
import { Chip } from "../../components/Chip.js";
import { RowList } from "../../components/RowGroup.js";
import { useTheme } from "../../context/ThemeContext.js";
import { CHECKLIST_ITEMS } from "../../domain/stepFields.js";
import { SPACING } from "../../theme/tokens.js";
import { CheckboxRow } from "./CheckboxRow.js";

export function ChecklistField({ value, onSelect }) {
	const { colors } = useTheme();

	// The API has no null answer: an unanswered item is an absent property.
	function setAnswer(name, answer) {
		const entries = Object.entries({ ...value, [name]: answer });
		onSelect(Object.fromEntries(entries.filter(([, itemAnswer]) => itemAnswer !== null)));
	}

	return (
		<RowList style={styles.list}>
			{CHECKLIST_ITEMS.map(({ name, label }) => {
				const isNotApplicable = value[name] === "notApplicable";
				return (
					<View key={name} style={styles.row}>
						<CheckboxRow
							label={label}
							isChecked={value[name] === "done"}
							isMuted={isNotApplicable}
							onChange={(isChecked) => setAnswer(name, isChecked ? "done" : null)}
							style={styles.checkbox}
						/>
						<Chip
							label="N/A"
							role="switch"
							aria-label={`Not applicable: ${label}`}
							aria-checked={isNotApplicable}
							aria-selected={undefined}
							isSelected={isNotApplicable}
							style={!isNotApplicable && { backgroundColor: colors.card }}
							onPress={() => setAnswer(name, isNotApplicable ? null : "notApplicable")}
						/>
					</View>
				);
			})}
		</RowList>
	);
}

const styles = StyleSheet.create({
	list: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingVertical: 6 },
	checkbox: { flex: 1 },
});
