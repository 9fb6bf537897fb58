import { StyleSheet, View } from "react-native";
import { Avatar } from "../../components/Avatar.js";
import { Card } from "../../components/Card.js";
import { SegmentedControl } from "../../components/SegmentedControl.js";
import { Text } from "../../components/Text.js";
import { useSession, useUserServices } from "../../context/SessionContext.js";
import { AVAILABILITY_LABELS, ROLE_LABELS } from "../../domain/labels.js";
import { useAction } from "../../hooks/useAction.js";
import { SPACING } from "../../theme/tokens.js";

const AVAILABILITY_OPTIONS = Object.entries(AVAILABILITY_LABELS).map(([value, { label }]) => ({
	value,
	label,
}));

const AVAILABILITY_EFFECTS = {
	available: "You’re open to new missions. Dispatch can see your position.",
	busy: "Nobody can transfer a mission to you. Dispatch can see your position.",
	off: "You get no alerts, and your position isn’t tracked.",
};

export function ProfileCard() {
	const { user } = useSession();
	const setAvailability = useAction(useUserServices().availability.set);

	function handleChange(availability) {
		if (availability !== user.availability) {
			setAvailability.run(availability);
		}
	}

	return (
		<Card>
			<View style={styles.profile}>
				<Avatar
					name={user.displayName}
					size={64}
					statusTone={AVAILABILITY_LABELS[user.availability].tone}
				/>
				<View style={styles.details}>
					<Text variant="title" numberOfLines={2}>
						{user.displayName}
					</Text>
					<Text variant="label" tone="info">
						{ROLE_LABELS[user.role]}
					</Text>
					<Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
						{user.email}
					</Text>
				</View>
			</View>
			<SegmentedControl
				label="Availability"
				options={AVAILABILITY_OPTIONS}
				value={user.availability}
				onChange={handleChange}
			/>
			<Text variant="secondary">{AVAILABILITY_EFFECTS[user.availability]}</Text>
		</Card>
	);
}

const styles = StyleSheet.create({
	profile: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
	details: { flex: 1 },
});
