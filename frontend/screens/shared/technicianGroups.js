import { AVAILABILITY_LABELS } from "../../domain/labels.js";
import { joinDetails } from "../../utils/text.js";
import { TechnicianRow } from "./TechnicianRow.js";

/** Returns one group of a GroupedList for each availability. */
export function groupTechnicians(technicians, onSelect) {
	return Object.entries(AVAILABILITY_LABELS).map(([availability, { label }]) => {
		const items = technicians.filter((technician) => technician.availability === availability);
		return {
			title: joinDetails(label, items.length),
			items,
			renderItem: (technician) => (
				<TechnicianRow technician={technician} onPress={() => onSelect(technician)} />
			),
		};
	});
}
