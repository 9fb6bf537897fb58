import { RowGroup } from "../../components/RowGroup.js";
import { AVAILABILITY_LABELS } from "../../domain/labels.js";
import { joinDetails } from "../../utils/text.js";
import { TechnicianRow } from "./TechnicianRow.js";

/** One titled group for each availability that has technicians. */
export function TechnicianGroups({ technicians, isInset, onSelect }) {
	return Object.entries(AVAILABILITY_LABELS).map(([availability, { label }]) => {
		const members = technicians.filter((technician) => technician.availability === availability);
		return (
			members.length > 0 && (
				<RowGroup key={availability} title={joinDetails(label, members.length)} isInset={isInset}>
					{members.map((technician) => (
						<TechnicianRow
							key={technician.id}
							technician={technician}
							onPress={() => onSelect(technician)}
						/>
					))}
				</RowGroup>
			)
		);
	});
}
