import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { ActionRow } from "../../components/ActionRow.js";
import { Card } from "../../components/Card.js";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { useUserServices } from "../../context/SessionContext.js";
import { describeError } from "../../domain/errors.js";
import { useAction } from "../../hooks/useAction.js";
import { describeItemOwner } from "./queueRows.js";

/** A rejected item, with the cause and what the user can do about it. */
export function AttentionCard({ item, onDiscard }) {
	const navigation = useNavigation();
	const retry = useAction(useUserServices().queue.retry);

	function getRemedy() {
		if (item.canCorrect) {
			const parameters = {
				missionId: item.missionId,
				focusField: item.error.fieldErrors?.[0]?.field,
			};
			return { label: "Correct", onPress: () => navigation.navigate("EditMission", parameters) };
		}
		return item.canRetry && { label: "Try again", onPress: () => retry.run(item) };
	}

	return (
		<Card>
			<ListRow
				icon={item.icon}
				tone="danger"
				title={item.title}
				subtitle={describeItemOwner(item)}
				style={styles.row}
			/>
			<Notice tone="danger" message={describeError(item.error)} />
			<ActionRow
				isCompact
				secondary={{ label: "Discard", onPress: () => onDiscard(item) }}
				primary={getRemedy()}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: 0, paddingVertical: 0 },
});
