import { StyleSheet, View } from "react-native";
import { Avatar } from "../../components/Avatar.js";
import { Text } from "../../components/Text.js";
import { AVAILABILITY_LABELS, ROLE_LABELS } from "../../domain/labels.js";
import { SPACING } from "../../theme/tokens.js";

export function UserSummary({ user }) {
	const tone = user.isActive ? "info" : "neutral";
	return (
		<View style={styles.summary}>
			<Avatar
				name={user.displayName}
				size={64}
				tone={tone}
				statusTone={user.isActive && AVAILABILITY_LABELS[user.availability].tone}
			/>
			<View style={styles.details}>
				<Text variant="title" numberOfLines={2}>
					{user.displayName}
				</Text>
				<Text variant="label" tone={tone}>
					{ROLE_LABELS[user.role]}
				</Text>
				<Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
					{user.email}
				</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	summary: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
	details: { flex: 1 },
});
