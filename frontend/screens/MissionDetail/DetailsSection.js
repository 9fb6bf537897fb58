import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../../components/ListRow.js";
import { RowGroup } from "../../components/RowGroup.js";
import { useSession } from "../../context/SessionContext.js";
import { formatAddress } from "../../domain/labels.js";

function joinLines(...lines) {
	return lines.filter(Boolean).join("\n");
}

export function DetailsSection({ mission, canEdit }) {
	const navigation = useNavigation();
	const { user } = useSession();
	const { member, vehicle, pickup, destination } = mission;

	return (
		<RowGroup title="Details">
			{mission.assigneeName && mission.assigneeId !== user.id ? (
				<ListRow
					icon="build-outline"
					tone="neutral"
					title={mission.assigneeName}
					subtitle="Technician"
				/>
			) : null}
			<ListRow
				icon="person-outline"
				tone="neutral"
				title="Member"
				subtitle={joinLines(member.phone, member.email || "No e-mail address")}
			/>
			{vehicle.vin ? (
				<ListRow icon="barcode-outline" tone="neutral" title="VIN" subtitle={vehicle.vin} />
			) : null}
			<ListRow
				icon="location-outline"
				tone="neutral"
				title="Pickup"
				subtitle={formatAddress(pickup)}
			/>
			{destination && (
				<ListRow
					icon="business-outline"
					tone="neutral"
					title={destination.garageName}
					subtitle={joinLines(formatAddress(destination), destination.email || "No e-mail address")}
				/>
			)}
			{canEdit && (
				<ListRow
					icon="pencil"
					title="Edit details"
					titleTone="info"
					onPress={() => navigation.navigate("EditMission", { missionId: mission.id })}
				/>
			)}
		</RowGroup>
	);
}
