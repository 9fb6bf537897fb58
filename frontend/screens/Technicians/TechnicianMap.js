import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Badge } from "../../components/Badge.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Text } from "../../components/Text.js";
import { useServices } from "../../context/ServicesContext.js";
import { useTheme } from "../../context/ThemeContext.js";
import { AVAILABILITY_LABELS } from "../../domain/labels.js";
import { getCurrentPosition } from "../../domain/technicians.js";
import { useServerNow } from "../../hooks/useNow.js";
import { LIGHT_THEME } from "../../theme/colors.js";
import { SPACING } from "../../theme/tokens.js";
import { getInitials } from "../../utils/initials.js";
import { formatTimeAgo, MINUTE_MS } from "../../utils/time.js";

const OLD_POSITION_MINUTES = 15;

const LEGEND = [
	AVAILABILITY_LABELS.available,
	AVAILABILITY_LABELS.busy,
	{ label: `Over ${OLD_POSITION_MINUTES} min old`, tone: "neutral" },
];

function createMarker(technician, serverNowMs) {
	const { id, displayName, availability } = technician;
	const { lat, lng, at } = getCurrentPosition(technician);
	const { label, tone } = AVAILABILITY_LABELS[availability];
	const isOld = serverNowMs - Date.parse(at) > OLD_POSITION_MINUTES * MINUTE_MS;
	return {
		id,
		lat,
		lng,
		kind: "technician",
		initials: getInitials(displayName),
		label: `${displayName}, ${label}, position ${formatTimeAgo(at, serverNowMs)}`,
		// The initials are white, which needs the light theme's darker tones in both themes.
		color: LIGHT_THEME.tones[isOld ? "neutral" : tone].color,
	};
}

export function TechnicianMap({ technicians, onSelect }) {
	const { map } = useServices().adapters;
	const { colors, isDark } = useTheme();
	const insets = useSafeAreaInsets();
	const serverNowMs = useServerNow();
	const markers = technicians
		.filter(getCurrentPosition)
		.map((technician) => createMarker(technician, serverNowMs));
	const hiddenCount = technicians.length - markers.length;

	if (markers.length === 0) {
		return (
			<EmptyState
				icon="location-outline"
				title="No positions yet"
				message="Technicians appear here while they are on duty and sharing their location."
			/>
		);
	}
	return (
		<>
			<map.View
				style={styles.map}
				markers={markers}
				isDark={isDark}
				isInteractive
				onMarkerPress={onSelect}
			/>
			<View
				style={[
					styles.legend,
					{ backgroundColor: colors.card, borderColor: colors.border },
					{ paddingBottom: insets.bottom + SPACING.md },
				]}
			>
				<View style={styles.badges}>
					{LEGEND.map((entry) => (
						<Badge key={entry.label} icon="ellipse" {...entry} />
					))}
				</View>
				{hiddenCount > 0 && (
					<Text variant="secondary">{hiddenCount} not shown: off duty or with no position</Text>
				)}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	map: { flex: 1 },
	legend: {
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingTop: SPACING.md,
		borderTopWidth: 1,
	},
	badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
