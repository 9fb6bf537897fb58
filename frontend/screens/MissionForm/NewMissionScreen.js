import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { Button } from "../../components/Button.js";
import { Notice } from "../../components/Notice.js";
import { Screen } from "../../components/Screen.js";
import { SkeletonCards } from "../../components/Skeleton.js";
import { useServices } from "../../context/ServicesContext.js";
import { useSession, useUserServices } from "../../context/SessionContext.js";
import { describeError } from "../../domain/errors.js";
import { ASSIGNEE_SELF, EMPTY_MISSION_FORM, toCreatePayload } from "../../domain/missionForm.js";
import { useAction } from "../../hooks/useAction.js";
import { AssigneeField } from "./AssigneeField.js";
import { SourceField, TypeField } from "./ChoiceFields.js";
import { DraftNotice } from "./DraftNotice.js";
import { MissionSections } from "./MissionSections.js";
import { DRAFT_KEY, useDraftAutosave, useStoredDraft } from "./useMissionDraft.js";
import { useMissionForm } from "./useMissionForm.js";

const TITLES = { title: "New mission", subtitle: "Saved on this phone, even offline" };

export function NewMissionScreen() {
	// An unreadable draft must not stop a mission from being taken down, so an error means none.
	const { data: draft, isFetched } = useStoredDraft();
	return !isFetched ? (
		<Screen {...TITLES}>
			<SkeletonCards count={3} />
		</Screen>
	) : (
		<NewMissionForm initialDraft={draft} />
	);
}

function NewMissionForm({ initialDraft }) {
	const navigation = useNavigation();
	const { haptics } = useServices().adapters;
	const { missions } = useUserServices();
	const { isDispatcher } = useSession();
	const [restoredDraft, setRestoredDraft] = useState(initialDraft);
	const missionForm = useMissionForm({
		defaultValues: { ...EMPTY_MISSION_FORM, ...restoredDraft?.values },
	});
	const { form, locator } = missionForm;
	const { control, setFocus } = form;
	const autosave = useDraftAutosave(form);
	const isCreated = useRef(false);

	useEffect(() => {
		if (!restoredDraft) {
			setFocus("member.name");
		}
	}, [restoredDraft, setFocus]);

	async function createMission(values) {
		// The screen can still be tapped while it slides away.
		if (isCreated.current) {
			return;
		}
		locator.cancel();
		await autosave.flush();
		const payload = toCreatePayload(isDispatcher ? values : { ...values, assignee: ASSIGNEE_SELF });
		const missionId = await missions.create(payload, { draftKey: DRAFT_KEY });
		isCreated.current = true;
		autosave.stop();
		haptics.notifySuccess();
		navigation.replace("MissionDetail", { missionId });
	}

	const creation = useAction(() => missionForm.submit(createMission));

	function discardDraft() {
		locator.cancel();
		form.reset(EMPTY_MISSION_FORM);
		autosave.flush();
		setRestoredDraft(null);
	}

	return (
		<Screen
			{...TITLES}
			scrollRef={missionForm.scrollRef}
			footer={
				<>
					{autosave.error && (
						<Notice tone="warning" message={`Draft not saved. ${describeError(autosave.error)}`} />
					)}
					<Button label="Create mission" isLoading={creation.isRunning} onPress={creation.run} />
				</>
			}
		>
			{restoredDraft && <DraftNotice savedAt={restoredDraft.savedAt} onDiscard={discardDraft} />}
			<SourceField missionForm={missionForm} />
			<TypeField control={control} />
			{isDispatcher && <AssigneeField control={control} />}
			<MissionSections missionForm={missionForm} hasPlateLookup />
		</Screen>
	);
}
