import { StyleSheet, View } from "react-native";
import { IconTile } from "../../components/IconTile.js";
import { Text } from "../../components/Text.js";
import { SPACING } from "../../theme/tokens.js";

export function FormIntroduction({ icon, tone, title, message }) {
	return (
		<View style={styles.row}>
			<IconTile icon={icon} tone={tone} size={48} />
			<View style={styles.texts}>
				<Text variant="heading" role="heading">
					{title}
				</Text>
				<Text variant="secondary">{message}</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.md, marginBottom: SPACING.xs },
	texts: { flex: 1, gap: 2 },
});
