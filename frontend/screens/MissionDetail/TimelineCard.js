import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { Text } from "../../components/Text.js";
import { useTheme } from "../../context/ThemeContext.js";
import { describeEvent } from "../../domain/timeline.js";
import { useNow } from "../../hooks/useNow.js";
import { SPACING } from "../../theme/tokens.js";
import { formatDayAndTime } from "../../utils/time.js";

const MARKER_SIZE = 28;

export function TimelineCard({ mission }) {
	const nowMs = useNow();
	return (
		<Card title="Timeline">
			<View role="list">
				{mission.events.map((event, index) => (
					<TimelineRow
						key={event.id}
						{...describeEvent(event, mission)}
						time={formatDayAndTime(event.at, nowMs)}
						isLast={index === mission.events.length - 1}
					/>
				))}
			</View>
		</Card>
	);
}

const TimelineRow = memo(function TimelineRow({ title, detail, icon, tone, time, isLast }) {
	const { colors, tones } = useTheme();
	return (
		<View accessible role="listitem" style={styles.row}>
			<View style={styles.rail}>
				<View style={[styles.marker, { backgroundColor: tones[tone].tint }]}>
					<Icon name={icon} tone={tone} size={15} />
				</View>
				{!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
			</View>
			<View style={[styles.texts, !isLast && styles.spacedTexts]}>
				<View style={styles.heading}>
					<Text variant="bodyStrong" style={styles.title}>
						{title}
					</Text>
					<Text variant="secondary">{time}</Text>
				</View>
				{detail ? <Text variant="secondary">{detail}</Text> : null}
			</View>
		</View>
	);
});

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.md },
	rail: { alignItems: "center" },
	marker: {
		width: MARKER_SIZE,
		height: MARKER_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: MARKER_SIZE / 2,
	},
	connector: { flex: 1, width: 2, marginVertical: 2, borderRadius: 1 },
	texts: { flex: 1, paddingTop: 3 },
	spacedTexts: { paddingBottom: SPACING.md },
	heading: { flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
	title: { flex: 1 },
});
