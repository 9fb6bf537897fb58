import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card.js";
import { ListRow } from "../../components/ListRow.js";
import { RowList } from "../../components/RowGroup.js";
import { Text } from "../../components/Text.js";
import { SPACING } from "../../theme/tokens.js";
import { formatDayAndTime } from "../../utils/time.js";
import { describeItemOwner, getItemKey } from "./queueRows.js";

/** The pending items of one mission. */
export function PendingGroup({ items, nowMs, isOnline }) {
	const navigation = useNavigation();

	function getStateProps({ state, createdAt, missionId }) {
		if (state === "unconfirmed") {
			return {
				tone: "warning",
				subtitleTone: "warning",
				subtitle: "Confirm the member’s e-mail to send it",
				onPress: () => navigation.navigate("MissionDetail", { missionId }),
			};
		}
		const time = formatDayAndTime(createdAt, nowMs);
		return state === "retrying" && isOnline
			? { tone: "warning", subtitle: `Saved ${time} · trying again shortly` }
			: { subtitle: `Saved ${time}` };
	}

	return (
		<Card style={styles.card}>
			<Text variant="label" tone="neutral" numberOfLines={1}>
				{describeItemOwner(items[0])}
			</Text>
			<RowList>
				{items.map((item) => (
					<ListRow
						key={getItemKey(item)}
						icon={item.icon}
						title={item.title}
						{...getStateProps(item)}
					/>
				))}
			</RowList>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 0, paddingBottom: SPACING.xs },
});
