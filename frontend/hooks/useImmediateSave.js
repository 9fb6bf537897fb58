import { useState } from "react";
import { useAction } from "./useAction.js";

/**
 * For controls that save on the server as they are touched. `pendingChanges` holds the changes
 * while they travel, so the control moves at once and moves back if `saveChanges` fails.
 */
export function useImmediateSave(saveChanges) {
	const [pendingChanges, setPendingChanges] = useState({});
	const { run, isRunning } = useAction(async (changes) => {
		setPendingChanges(changes);
		try {
			await saveChanges(changes);
		} finally {
			setPendingChanges({});
		}
	});
	return { save: run, isSaving: isRunning, pendingChanges };
}
