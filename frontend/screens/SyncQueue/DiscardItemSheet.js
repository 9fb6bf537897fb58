import { ConfirmSheet } from "../../components/ConfirmSheet.js";
import { useUserServices } from "../../context/SessionContext.js";
import { useAction } from "../../hooks/useAction.js";
import { joinDetails } from "../../utils/text.js";
import { describeItemOwner } from "./queueRows.js";

export function DiscardItemSheet({ item, onClose }) {
	const { queue } = useUserServices();
	const discard = useAction(async () => {
		await queue.discard(item);
		onClose();
	});
	// Only a rejected creation can be corrected, and discarding it takes the whole mission.
	const isWholeMission = item.canCorrect;

	return (
		<ConfirmSheet
			isOpen
			isDestructive
			icon="trash-outline"
			title={isWholeMission ? "Discard this mission?" : "Discard this item?"}
			subtitle={joinDetails(item.title, describeItemOwner(item))}
			message={
				isWholeMission
					? "It exists only on this phone. Its steps, photos and signatures are deleted with it, for good."
					: "It leaves the queue and won’t be sent again."
			}
			confirmLabel="Discard"
			cancelLabel="Keep it"
			isLoading={discard.isRunning}
			onConfirm={discard.run}
			onClose={onClose}
		/>
	);
}
