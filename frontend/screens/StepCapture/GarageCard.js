import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card.js";
import { ListRow } from "../../components/ListRow.js";
import { formatAddress } from "../../domain/labels.js";
import { SPACING } from "../../theme/tokens.js";

export function GarageCard({ mission, isEditable = false }) {
	const navigation = useNavigation();
	const { destination } = mission;

	function editGarage() {
		navigation.navigate("EditMission", {
			missionId: mission.id,
			focusField: "destination.garageName",
		});
	}

	return (
		<Card title="Drop-off garage">
			<ListRow
				icon="business-outline"
				title={destination.garageName}
				subtitle={formatAddress(destination) || "No address yet"}
				onPress={isEditable ? editGarage : undefined}
				style={styles.row}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: 0, marginVertical: -SPACING.xs },
});
