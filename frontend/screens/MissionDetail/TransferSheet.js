import { useUserServices } from "../../context/SessionContext.js";
import { useToast } from "../../context/ToastContext.js";
import { getFirstName } from "../../utils/text.js";
import { TechnicianChoiceSheet } from "./TechnicianChoiceSheet.js";

const REASON_SUGGESTIONS = ["Too far away", "End of shift", "Needs another truck", "Held up"];

const EMPTY_STATE = {
	title: "Nobody is available",
	message: "Technicians appear here as soon as they are free.",
};

function getConfirmation({ displayName }) {
	return {
		title: `Offer it to ${getFirstName(displayName)}?`,
		message: "They have 10 minutes to accept. Otherwise nothing changes.",
		reasonLabel: "Reason",
		reasonSuggestions: REASON_SUGGESTIONS,
		confirmLabel: "Send request",
	};
}

export function TransferSheet({ mission, isOpen, onClose }) {
	const { dispatch } = useUserServices();
	const { showToast } = useToast();

	async function requestTransfer(technician, reason) {
		await dispatch.requestTransfer(mission.id, { toUserId: technician.id, reason });
		showToast(`Offered to ${technician.displayName}`);
	}

	return (
		isOpen && (
			<TechnicianChoiceSheet
				mission={mission}
				icon="swap-horizontal"
				title="Transfer mission"
				isCandidate={({ id, availability }) =>
					availability === "available" && id !== mission.assigneeId
				}
				emptyState={EMPTY_STATE}
				getConfirmation={getConfirmation}
				onConfirm={requestTransfer}
				onClose={onClose}
			/>
		)
	);
}
