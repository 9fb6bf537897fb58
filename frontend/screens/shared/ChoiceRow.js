import { StyleSheet, View } from "react-native";
import { ListRow } from "../../components/ListRow.js";
import { SegmentedControl } from "../../components/SegmentedControl.js";
import { SPACING } from "../../theme/tokens.js";

/** A ListRow with a SegmentedControl under it. */
export function ChoiceRow({ options, value, onChange, ...rowProps }) {
	return (
		<View style={styles.container}>
			<ListRow {...rowProps} />
			<SegmentedControl
				label={rowProps.title}
				options={options}
				value={value}
				isDisabled={rowProps.isDisabled}
				onChange={(newValue) => newValue !== value && onChange(newValue)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { paddingBottom: SPACING.md },
});
