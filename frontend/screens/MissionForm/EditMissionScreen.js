import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { Button } from "../../components/Button.js";
import { DiscardSheet } from "../../components/DiscardSheet.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Notice } from "../../components/Notice.js";
import { Screen } from "../../components/Screen.js";
import { useLeaveGuard } from "../../components/useLeaveGuard.js";
import { useSession, useUserServices } from "../../context/SessionContext.js";
import { useToast } from "../../context/ToastContext.js";
import { describeError } from "../../domain/errors.js";
import { TYPE_LABELS } from "../../domain/labels.js";
import { toFormValues, toMissionPatch } from "../../domain/missionForm.js";
import { getPermissions } from "../../domain/permissions.js";
import { describeReadOnlyReason } from "../../domain/readOnlyReason.js";
import { useAction } from "../../hooks/useAction.js";
import { isEqual } from "../../utils/isEqual.js";
import { joinDetails } from "../../utils/text.js";
import { MissionLoader } from "../shared/MissionLoader.js";
import { ReadOnlyNotice } from "../shared/ReadOnlyNotice.js";
import { AssigneeField } from "./AssigneeField.js";
import { MissionSections } from "./MissionSections.js";
import { useMissionForm } from "./useMissionForm.js";

const TITLE = "Edit details";

/** `focusField` is a dotted path such as "member.email". */
export function EditMissionScreen({ route, navigation }) {
	const { missionId, focusField } = route.params;
	return (
		<MissionLoader missionId={missionId} title={TITLE}>
			{({ mission }) => (
				<EditMission mission={mission} focusField={focusField} onBack={navigation.goBack} />
			)}
		</MissionLoader>
	);
}

function EditMission({ mission, focusField, onBack }) {
	const session = useSession();
	const subtitle = joinDetails(TYPE_LABELS[mission.type].label, mission.reference);
	const canEdit =
		Boolean(mission.creationRejection) ||
		(!mission.isRemoved && getPermissions(mission, session).canEdit);
	// Decided on opening, so a mission that closes meanwhile does not take the typed text with it.
	const [hasForm] = useState(canEdit);
	if (!hasForm) {
		return (
			<Screen title={TITLE} subtitle={subtitle}>
				<EmptyState
					icon="lock-closed-outline"
					tone="neutral"
					title="These details are locked"
					message={describeReadOnlyReason(mission, session.user.id)}
					action={{ label: "Back to the mission", onPress: onBack }}
				/>
			</Screen>
		);
	}
	return (
		<EditMissionForm
			mission={mission}
			subtitle={subtitle}
			focusField={focusField}
			canSave={canEdit}
			onBack={onBack}
		/>
	);
}

function EditMissionForm({ mission, subtitle, focusField, canSave, onBack }) {
	const { missions } = useUserServices();
	const { isDispatcher } = useSession();
	const { showToast } = useToast();
	// Changes are measured from the values at opening, so a field that syncs meanwhile is not sent.
	const [storedValues] = useState(() => toFormValues(mission));
	const [rejection] = useState(mission.creationRejection);
	const missionForm = useMissionForm({ defaultValues: storedValues, storedValues });
	const { control, setFocus } = missionForm.form;
	const isChanged = useWatch({ control, compute: (values) => !isEqual(values, storedValues) });
	const guard = useLeaveGuard(isChanged);
	const initialField = focusField ?? rejection?.fieldErrors?.[0]?.field;

	useEffect(() => {
		if (initialField) {
			setFocus(initialField);
		}
	}, [initialField, setFocus]);

	async function saveChanges(values) {
		missionForm.locator.cancel();
		await missions.update(mission.id, toMissionPatch(values, storedValues));
		if (isChanged || rejection) {
			showToast(rejection ? "Mission queued again" : "Details saved");
		}
		guard.leave();
	}

	const saving = useAction(() => missionForm.submit(saveChanges));

	return (
		<Screen
			title={TITLE}
			subtitle={subtitle}
			scrollRef={missionForm.scrollRef}
			footer={
				canSave ? (
					<Button
						label={rejection ? "Save and send again" : "Save changes"}
						isLoading={saving.isRunning}
						onPress={saving.run}
					/>
				) : (
					<>
						<ReadOnlyNotice mission={mission} />
						<Button label="Back to the mission" variant="secondary" onPress={onBack} />
					</>
				)
			}
		>
			{rejection && (
				<Notice
					tone="danger"
					title="This mission is only on your phone"
					message={describeError(rejection)}
				/>
			)}
			{rejection && isDispatcher && mission.status === "assigned" && (
				<AssigneeField control={control} canChooseSelf={false} />
			)}
			<MissionSections missionForm={missionForm} hasVin />
			<DiscardSheet guard={guard} noun="edit" />
		</Screen>
	);
}
