import { useEffect } from "react";
import { useServices } from "../../context/ServicesContext.js";
import { useUserServices } from "../../context/SessionContext.js";
import { hasTypedText } from "../../domain/missionForm.js";
import { useAutosave } from "../../hooks/useAutosave.js";
import { useLocalQuery } from "../../hooks/useLocalQuery.js";

export const DRAFT_KEY = "newMission";

/** Returns the query of the stored `{values, savedAt}`, whose data is null without a draft. */
export function useStoredDraft() {
	const { drafts } = useUserServices();
	return useLocalQuery(["draft", DRAFT_KEY], async () => (await drafts.get(DRAFT_KEY)) ?? null);
}

/** Keeps the stored draft equal to the form, and removes it when the form holds no text. */
export function useDraftAutosave({ subscribe, getValues }) {
	const { clock } = useServices().adapters;
	const { drafts } = useUserServices();
	const autosave = useAutosave();
	const { schedule } = autosave;

	useEffect(() => {
		function saveDraft() {
			const values = getValues();
			return hasTypedText(values)
				? drafts.save(DRAFT_KEY, { values, savedAt: new Date(clock.now()).toISOString() })
				: drafts.remove(DRAFT_KEY);
		}
		return subscribe({ formState: { values: true }, callback: () => schedule(saveDraft) });
	}, [subscribe, getValues, schedule, drafts, clock]);

	return autosave;
}
