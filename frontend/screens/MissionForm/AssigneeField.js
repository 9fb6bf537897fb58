import { useController } from "react-hook-form";
import { PickerField } from "../../components/PickerField.js";
import { useSession } from "../../context/SessionContext.js";
import { AVAILABILITY_LABELS } from "../../domain/labels.js";
import { ASSIGNEE_NONE, ASSIGNEE_SELF } from "../../domain/missionForm.js";
import { useTechnicians } from "../../hooks/useTechnicians.js";
import { joinDetails } from "../../utils/text.js";

const SELF_OPTION = { value: ASSIGNEE_SELF, label: "Me", icon: "person" };
const NONE_OPTION = { value: ASSIGNEE_NONE, label: "Unassigned", icon: "person-add" };

function listTechnicianOptions(technicians, userId) {
	return Object.entries(AVAILABILITY_LABELS).flatMap(([availability, { label }]) =>
		technicians
			.filter((technician) => technician.availability === availability && technician.id !== userId)
			.map(({ id, displayName }) => ({ value: id, label: joinDetails(displayName, label) })),
	);
}

/** Lets a dispatcher choose who gets the mission. Available technicians come first. */
export function AssigneeField({ control, canChooseSelf = true }) {
	const { user } = useSession();
	const { data: technicians, error } = useTechnicians();
	const { value, onChange } = useController({ control, name: "assignee" }).field;
	const options = [
		...(canChooseSelf ? [SELF_OPTION] : []),
		NONE_OPTION,
		...listTechnicianOptions(technicians ?? [], user.id),
	];
	// A draft can name a technician while the list cannot be loaded.
	if (!options.some((option) => option.value === value)) {
		options.push({ value, label: "The technician chosen earlier" });
	}

	return (
		<PickerField
			label="Assign to"
			icon="person"
			options={options}
			value={value}
			onChange={onChange}
			hint={
				error &&
				!technicians &&
				"Technicians are listed once you’re online. You can leave it unassigned until then."
			}
		/>
	);
}
