import { ConfirmSheet } from "./ConfirmSheet.js";

/** The question of a `useLeaveGuard`. `noun` names what would be lost, such as "signature". */
export function DiscardSheet({ guard, noun }) {
	return (
		<ConfirmSheet
			isOpen={guard.isAsking}
			icon="trash-outline"
			title={`Discard this ${noun}?`}
			subtitle="It hasn’t been saved."
			confirmLabel="Discard"
			cancelLabel="Go back to it"
			isDestructive
			onConfirm={guard.discard}
			onClose={guard.cancel}
		/>
	);
}
