import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { useAnnouncement } from "./useAnnouncement.js";

/** The line under a field: its error, or else its hint. */
export function FieldMessage({ error, hint }) {
	useAnnouncement(error);
	if (!error) {
		return hint ? <Text variant="secondary">{hint}</Text> : null;
	}
	return (
		<View role="alert" style={styles.row}>
			<Icon name="alert-circle" tone="danger" size={18} />
			<Text variant="secondary" tone="danger" style={styles.message}>
				{error}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: 6 },
	message: { flex: 1 },
});
