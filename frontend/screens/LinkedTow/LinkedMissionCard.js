import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { StatusBadge } from "../../components/Badge.js";
import { Card } from "../../components/Card.js";
import { ListRow } from "../../components/ListRow.js";
import { TYPE_LABELS } from "../../domain/labels.js";
import { SPACING } from "../../theme/tokens.js";
import { joinDetails } from "../../utils/text.js";

function describeMission(mission) {
	if (!mission) {
		return "Not on this phone";
	}
	const detail = mission.isRemoved ? "Now with someone else" : mission.destination?.garageName;
	return joinDetails(mission.reference, detail);
}

/** The other mission of a repair and its tow. `mission` is null when the phone does not hold it. */
export function LinkedMissionCard({ title, type, mission }) {
	const navigation = useNavigation();
	const isAvailable = mission !== null && !mission.isRemoved;
	return (
		<Card title={title} trailing={isAvailable && <StatusBadge mission={mission} />}>
			<ListRow
				icon={TYPE_LABELS[type].icon}
				tone={isAvailable ? "info" : "neutral"}
				title={TYPE_LABELS[type].label}
				subtitle={describeMission(mission)}
				onPress={
					isAvailable
						? () => navigation.push("MissionDetail", { missionId: mission.id })
						: undefined
				}
				style={styles.row}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: 0, marginVertical: -SPACING.xs },
});
