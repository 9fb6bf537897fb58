import { useUserServices } from "../../context/SessionContext.js";
import { useToast } from "../../context/ToastContext.js";
import { getFirstName } from "../../utils/text.js";
import { TechnicianChoiceSheet } from "./TechnicianChoiceSheet.js";

const MESSAGES = {
	available: "They will be asked to accept or refuse it.",
	busy: "They are busy, so it may wait for an answer.",
	off: "They are off duty, so their phone won’t alert them.",
};

const EMPTY_STATE = {
	title: "No other technicians",
	message: "An administrator can invite more from Settings.",
};

function getConfirmation({ displayName, availability }) {
	return {
		title: `Assign it to ${getFirstName(displayName)}?`,
		message: MESSAGES[availability],
		confirmLabel: "Assign mission",
	};
}

export function AssignSheet({ mission, isOpen, onClose }) {
	const { dispatch } = useUserServices();
	const { showToast } = useToast();

	async function assignMission(technician) {
		await dispatch.assign(mission.id, technician.id);
		showToast(`Assigned to ${technician.displayName}`);
	}

	return (
		isOpen && (
			<TechnicianChoiceSheet
				mission={mission}
				icon="person-add"
				title="Choose a technician"
				isCandidate={({ id }) => id !== mission.assigneeId || mission.status === "refused"}
				emptyState={EMPTY_STATE}
				getConfirmation={getConfirmation}
				onConfirm={assignMission}
				onClose={onClose}
			/>
		)
	);
}
