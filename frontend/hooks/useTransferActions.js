import { useServices } from "../context/ServicesContext.js";
import { useUserServices } from "../context/SessionContext.js";
import { useToast } from "../context/ToastContext.js";
import { useAction } from "./useAction.js";

/** Returns `{accept, decline}`, the target's answers to the mission's pending transfer. */
export function useTransferActions(mission) {
	const { haptics } = useServices().adapters;
	const { dispatch } = useUserServices();
	const { showToast } = useToast();
	const accept = useAction(async () => {
		await dispatch.acceptTransfer(mission);
		haptics.notifySuccess();
		showToast("The mission is yours");
	});
	const decline = useAction(async () => {
		await dispatch.declineTransfer(mission);
		showToast("Transfer declined", "info");
	});
	return { accept, decline };
}
