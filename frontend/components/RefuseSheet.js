import { TYPE_LABELS } from "../domain/labels.js";
import { joinDetails } from "../utils/text.js";
import { ConfirmSheet } from "./ConfirmSheet.js";

const REASON_SUGGESTIONS = ["Too far away", "On another job", "Wrong equipment", "End of shift"];

/** Takes the ConfirmSheet props `isOpen`, `isLoading`, `onConfirm(reason)` and `onClose`. */
export function RefuseSheet({ mission, ...sheetProps }) {
	return (
		<ConfirmSheet
			isDestructive
			icon="close-circle"
			title="Refuse this mission?"
			subtitle={joinDetails(TYPE_LABELS[mission.type].label, mission.reference)}
			reasonLabel="Reason"
			reasonSuggestions={REASON_SUGGESTIONS}
			confirmLabel="Refuse mission"
			cancelLabel="Keep it"
			{...sheetProps}
		/>
	);
}
