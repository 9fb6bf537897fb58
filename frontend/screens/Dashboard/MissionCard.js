import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { StatusBadge } from "../../components/Badge.js";
import { Card } from "../../components/Card.js";
import { IconTile } from "../../components/IconTile.js";
import { DetailLine, MissionSummary } from "../../components/MissionSummary.js";
import { PressableScale } from "../../components/PressableScale.js";
import { ProgressSegments } from "../../components/ProgressSegments.js";
import { Text } from "../../components/Text.js";
import { useSession } from "../../context/SessionContext.js";
import { TYPE_LABELS } from "../../domain/labels.js";
import { getNextStop, getProgress, getTab } from "../../domain/status.js";
import { useServerNow } from "../../hooks/useNow.js";
import { SPACING } from "../../theme/tokens.js";
import { formatAge } from "../../utils/time.js";
import { getCardNotes } from "./cardNotes.js";
import { MissionAnswer } from "./MissionAnswer.js";

export const MissionCard = memo(function MissionCard({ mission, onAccepted }) {
	const navigation = useNavigation();
	const session = useSession();
	const nowMs = useServerNow();
	const type = TYPE_LABELS[mission.type];
	const tab = getTab(mission, session.user.id);

	return (
		<Card style={styles.card}>
			<PressableScale
				accessibilityHint="Opens the mission"
				pressedScale={0.99}
				onPress={() => navigation.navigate("MissionDetail", { missionId: mission.id })}
				style={styles.body}
			>
				<View style={styles.header}>
					<IconTile icon={type.icon} tone={tab === "done" ? "neutral" : "info"} size={44} />
					<View style={styles.titles}>
						<View style={styles.titleRow}>
							<Text variant="heading">{type.label}</Text>
							<StatusBadge mission={mission} />
						</View>
						<View style={styles.subtitle}>
							<Text
								variant="secondary"
								numberOfLines={1}
								ellipsizeMode="middle"
								style={styles.reference}
							>
								{mission.reference}
							</Text>
							<Text variant="secondary" numberOfLines={1} style={styles.age}>
								· {formatAge(mission.createdAt, nowMs)}
							</Text>
						</View>
					</View>
				</View>
				<MissionSummary
					mission={mission}
					stop={tab === "done" ? undefined : getNextStop(mission)}
				/>
				{getCardNotes(mission, session, nowMs).map(({ text, ...lineProps }) => (
					<DetailLine key={lineProps.icon} {...lineProps}>
						{text}
					</DetailLine>
				))}
				{tab === "inProgress" && (
					<View style={styles.progress}>
						<ProgressSegments {...getProgress(mission)} />
					</View>
				)}
			</PressableScale>
			{/* The list recycles cards, and the key keeps one mission's state from reaching another. */}
			<MissionAnswer key={mission.id} mission={mission} onAccepted={onAccepted} />
		</Card>
	);
});

const styles = StyleSheet.create({
	card: { gap: 0, padding: 0 },
	body: { gap: 10, padding: SPACING.lg },
	header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
	titles: { flex: 1, gap: 1 },
	titleRow: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: SPACING.xs,
	},
	subtitle: { flexDirection: "row", gap: SPACING.xs },
	reference: { flexShrink: 1 },
	age: { flexShrink: 0 },
	progress: { marginTop: 2 },
});
