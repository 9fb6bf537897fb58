import { ActionRow } from "../../components/ActionRow.js";
import { Text } from "../../components/Text.js";
import { useServices } from "../../context/ServicesContext.js";
import { useUserServices } from "../../context/SessionContext.js";
import { useToast } from "../../context/ToastContext.js";
import { useAction } from "../../hooks/useAction.js";
import { useIsOnline } from "../../hooks/useSyncStatus.js";

/** The target's answers to the mission's pending transfer. */
export function TransferAnswers({ mission, isCompact = false, onAccepted, onDeclined }) {
	const { haptics } = useServices().adapters;
	const { dispatch } = useUserServices();
	const { showToast } = useToast();
	const isOnline = useIsOnline();
	const accept = useAction(async () => {
		await dispatch.acceptTransfer(mission);
		haptics.notifySuccess();
		showToast("The mission is yours");
		onAccepted?.();
	});
	const decline = useAction(async () => {
		await dispatch.declineTransfer(mission);
		showToast("Transfer declined", "info");
		onDeclined?.();
	});

	return (
		<>
			<ActionRow
				isCompact={isCompact}
				secondary={{
					label: "Decline",
					isLoading: decline.isRunning,
					isDisabled: !isOnline || accept.isRunning,
					onPress: decline.run,
				}}
				primary={{
					label: "Accept",
					icon: isCompact ? undefined : "checkmark",
					isLoading: accept.isRunning,
					isDisabled: !isOnline || decline.isRunning,
					onPress: accept.run,
				}}
			/>
			{!isOnline && <Text variant="secondary">Answering needs a connection.</Text>}
		</>
	);
}
