import { useNavigation } from "@react-navigation/native";
import { useFormState, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { RowGroup } from "../../components/RowGroup.js";
import { Text } from "../../components/Text.js";
import { formatVehicle, getStatusLabel, TYPE_LABELS } from "../../domain/labels.js";
import { listKnownPlateChanges } from "../../domain/search.js";
import { isClosed } from "../../domain/status.js";
import { usePlateMission } from "../../hooks/useSearch.js";
import { joinDetails } from "../../utils/text.js";

/** Warns of an open mission on the typed plate, and offers the member and vehicle of its last one. */
export function KnownPlate({ form }) {
	const [member, vehicle] = useWatch({ control: form.control, name: ["member", "vehicle"] });
	const { isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
	// The form would otherwise warn of the mission that it has just created, while it slides away.
	const mission = usePlateMission(vehicle.plate, { enabled: !isSubmitting && !isSubmitSuccessful });
	if (!mission) {
		return null;
	}
	const changes = listKnownPlateChanges(mission, { member, vehicle });

	function fillDetails() {
		for (const [name, value] of [...changes, ["vehicle.plate", mission.vehicle.plate]]) {
			form.setValue(name, value);
			form.clearErrors(name);
		}
		Keyboard.dismiss();
	}

	return (
		<>
			{!isClosed(mission) && <OpenMissionNotice mission={mission} />}
			{changes.length > 0 && (
				<RowGroup isInset>
					<ListRow
						icon="time-outline"
						title={mission.member.name}
						subtitle={formatVehicle(mission.vehicle) || "Last member on this plate"}
						aria-label={`Use the details of ${mission.member.name}`}
						hasChevron={false}
						trailing={
							<Text variant="bodyStrong" tone="info">
								Fill in
							</Text>
						}
						onPress={fillDetails}
					/>
				</RowGroup>
			)}
		</>
	);
}

function OpenMissionNotice({ mission }) {
	const navigation = useNavigation();
	return (
		<Notice
			tone="warning"
			title="Already on a mission"
			message={joinDetails(TYPE_LABELS[mission.type].label, getStatusLabel(mission).label)}
			action={{
				label: "Open",
				"aria-label": `Open mission ${mission.reference}`,
				onPress: () => navigation.navigate("MissionDetail", { missionId: mission.id }),
			}}
		/>
	);
}
