import { useNavigation } from "@react-navigation/native";
import { get, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { RowGroup } from "../../components/RowGroup.js";
import { Text } from "../../components/Text.js";
import { formatVehicle, getStatusLabel, TYPE_LABELS } from "../../domain/labels.js";
import { isClosed } from "../../domain/status.js";
import { usePlateMission } from "../../hooks/useSearch.js";
import { joinDetails } from "../../utils/text.js";

/** Returns `[fieldName, value]` for each detail that the mission has. */
function listKnownFields({ member, vehicle }) {
	return Object.entries({
		"member.name": member.name,
		"member.phone": member.phone,
		"member.email": member.email,
		"vehicle.make": vehicle.make,
		"vehicle.model": vehicle.model,
	}).filter(([, value]) => value);
}

/** Warns of an open mission on the typed plate, and offers the member and vehicle of its last one. */
export function KnownPlate({ form }) {
	const [member, vehicle] = useWatch({ control: form.control, name: ["member", "vehicle"] });
	const mission = usePlateMission(vehicle.plate);
	if (!mission) {
		return null;
	}
	const fields = listKnownFields(mission);

	function fillDetails() {
		for (const [name, value] of [...fields, ["vehicle.plate", mission.vehicle.plate]]) {
			form.setValue(name, value);
			form.clearErrors(name);
		}
		Keyboard.dismiss();
	}

	return (
		<>
			{!isClosed(mission) && <OpenMissionNotice mission={mission} />}
			{fields.some(([name, value]) => get({ member, vehicle }, name) !== value) && (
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
			title="This plate has an open mission"
			message={joinDetails(
				TYPE_LABELS[mission.type].label,
				getStatusLabel(mission).label,
				mission.reference,
			)}
			action={{
				label: "Open",
				"aria-label": `Open mission ${mission.reference}`,
				onPress: () => navigation.navigate("MissionDetail", { missionId: mission.id }),
			}}
		/>
	);
}
