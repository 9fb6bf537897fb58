import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { ActionRow } from "../../components/ActionRow.js";
import { Card } from "../../components/Card.js";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { useUserServices } from "../../context/SessionContext.js";
import { describeError } from "../../domain/errors.js";
import { useAction } from "../../hooks/useAction.js";
import { describeItemOwner } from "./queueRows.js";

/** A rejected item, with the cause and what the user can do about it. */
export function AttentionCard({ item, onDiscard }) {
	const navigation = useNavigation();
	const retry = useAction(useUserServices().queue.retry);
	const isSuperseded = item.error.code === "superseded";
	// The card lists every superseded field, so its message does not single out the first.
	const message = describeError(isSuperseded ? { code: "superseded" } : item.error);

	function getRemedy() {
		if (item.canCorrect) {
			const parameters = {
				missionId: item.missionId,
				focusField: item.error.fieldErrors?.[0]?.field,
			};
			return { label: "Correct", onPress: () => navigation.navigate("EditMission", parameters) };
		}
		const label = isSuperseded ? "Use my version" : "Try again";
		return item.canRetry && { label, onPress: () => retry.run(item) };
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
			<Notice tone="danger" message={message} />
			{item.input.length > 0 && (
				<Card isInset title="What you entered">
					{item.input.map(({ label, text }) => (
						<View key={label} accessible>
							<Text variant="secondary">{label}</Text>
							<Text selectable>{text}</Text>
						</View>
					))}
				</Card>
			)}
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
