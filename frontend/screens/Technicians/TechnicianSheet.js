import { StatusBadge } from "../../components/Badge.js";
import { ListRow } from "../../components/ListRow.js";
import { RowGroup } from "../../components/RowGroup.js";
import { Sheet } from "../../components/Sheet.js";
import { AVAILABILITY_LABELS, formatAddress, TYPE_LABELS } from "../../domain/labels.js";
import { describePresence } from "../../domain/technicians.js";
import { useServerNow } from "../../hooks/useNow.js";
import { useTechnicianMissions } from "../../hooks/useTechnicians.js";
import { joinDetails } from "../../utils/text.js";

export function TechnicianSheet({ technician, onOpenMission, onClose }) {
	const serverNowMs = useServerNow();
	const missions = useTechnicianMissions(technician.id).data;
	const { label, tone } = AVAILABILITY_LABELS[technician.availability];

	return (
		<Sheet
			isOpen={missions !== undefined}
			icon="person"
			tone={tone}
			title={technician.displayName}
			subtitle={joinDetails(label, describePresence(technician, serverNowMs))}
			onClose={onClose}
		>
			<RowGroup title="Open missions" isInset>
				{missions?.length === 0 && <ListRow icon="cafe-outline" tone="neutral" title="None" />}
				{missions?.map((mission) => (
					<ListRow
						key={mission.id}
						title={joinDetails(TYPE_LABELS[mission.type].label, mission.vehicle.plate)}
						subtitle={formatAddress(mission.pickup)}
						trailing={<StatusBadge mission={mission} />}
						onPress={() => onOpenMission(mission.id)}
					/>
				))}
			</RowGroup>
		</Sheet>
	);
}
