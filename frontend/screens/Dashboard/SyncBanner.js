import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon.js";
import { PressableScale } from "../../components/PressableScale.js";
import { Text } from "../../components/Text.js";
import { useTheme } from "../../context/ThemeContext.js";
import { describeSyncStatus } from "../../domain/syncStatus.js";
import { useNow } from "../../hooks/useNow.js";
import { useSyncStatus } from "../../hooks/useSyncStatus.js";
import { SIZES, SPACING } from "../../theme/tokens.js";

export function SyncBanner({ onPress }) {
	const { tones } = useTheme();
	const { label, icon, tone } = describeSyncStatus(useSyncStatus(), useNow());
	return (
		<PressableScale
			accessibilityHint="Opens the sync queue"
			pressedScale={1}
			onPress={onPress}
			style={[styles.banner, { backgroundColor: tones[tone].tint }]}
		>
			<Icon name={icon} tone={tone} size={18} />
			<Text variant="label" tone={tone} style={styles.label}>
				{label}
			</Text>
			<Icon name="chevron-forward" tone={tone} size={16} />
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		minHeight: SIZES.touchTarget,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.xs,
	},
	label: { flex: 1 },
});
