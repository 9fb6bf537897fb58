import { Avatar } from "../../components/Avatar.js";
import { ListRow } from "../../components/ListRow.js";
import { useSession } from "../../context/SessionContext.js";
import { AVAILABILITY_LABELS } from "../../domain/labels.js";
import { describeDistance, describePresence } from "../../domain/technicians.js";
import { useServerNow } from "../../hooks/useNow.js";

export function TechnicianRow({ technician, onPress }) {
	const { company } = useSession();
	const serverNowMs = useServerNow();
	const { displayName, availability, distance } = technician;
	const lines = [
		distance && describeDistance(distance, company.distanceUnit),
		describePresence(technician, serverNowMs),
	];
	return (
		<ListRow
			leading={
				<Avatar name={displayName} size={44} statusTone={AVAILABILITY_LABELS[availability].tone} />
			}
			title={displayName}
			subtitle={lines.filter(Boolean).join("\n")}
			onPress={onPress}
		/>
	);
}
