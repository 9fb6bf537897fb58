import { StyleSheet, View } from "react-native";
import { Text } from "../../components/Text.js";
import { SPACING } from "../../theme/tokens.js";
import { CheckboxRow } from "./CheckboxRow.js";

/** The label of a dashboard instrument, its `reading`, and the choice to mark it unreadable. */
export function InstrumentHeader({ label, reading, isUnreadable, onUnreadableChange }) {
	return (
		<View style={styles.row}>
			<Text aria-hidden variant="label" tone="neutral" style={styles.label}>
				{label}
				{reading ? <Text variant="label">{`  ${reading}`}</Text> : null}
			</Text>
			<CheckboxRow
				isCompact
				label="Unreadable"
				aria-label={`${label} unreadable`}
				isChecked={isUnreadable}
				onChange={onUnreadableChange}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, marginTop: -SPACING.md },
	label: { flex: 1 },
});
