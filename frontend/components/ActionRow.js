import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/tokens.js";
import { Button } from "./Button.js";

/** Two buttons, each given as Button props. They stack when their labels do not fit in one row. */
export function ActionRow({ primary, secondary, isCompact }) {
	return (
		<View style={styles.row}>
			{secondary && (
				<Button variant="secondary" isCompact={isCompact} style={styles.secondary} {...secondary} />
			)}
			{primary && <Button isCompact={isCompact} style={styles.primary} {...primary} />}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
	secondary: { flexGrow: 1, flexShrink: 1, minWidth: 108, paddingHorizontal: SPACING.md },
	primary: { flexGrow: 4, flexShrink: 1, paddingHorizontal: SPACING.md },
});
