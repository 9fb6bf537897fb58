import { useState } from "react";
import { ConfirmSheet } from "../../components/ConfirmSheet.js";
import { EmptyState, ErrorState } from "../../components/EmptyState.js";
import { getGroupedListProps } from "../../components/GroupedList.js";
import { RowGroup } from "../../components/RowGroup.js";
import { Sheet } from "../../components/Sheet.js";
import { SkeletonCards } from "../../components/Skeleton.js";
import { useToast } from "../../context/ToastContext.js";
import { describeError } from "../../domain/errors.js";
import { getNextStop } from "../../domain/status.js";
import { useAction } from "../../hooks/useAction.js";
import { useTechnicians } from "../../hooks/useTechnicians.js";
import { joinDetails } from "../../utils/text.js";
import { groupTechnicians } from "../shared/technicianGroups.js";
import { TechnicianRow } from "../shared/TechnicianRow.js";

/**
 * Lists the technicians that pass `isCandidate`, nearest first, then confirms the choice with the
 * ConfirmSheet props of `getConfirmation(technician)` and awaits `onConfirm(technician, reason)`.
 */
export function TechnicianChoiceSheet({
	mission,
	icon,
	title,
	isCandidate,
	emptyState,
	getConfirmation,
	onConfirm,
	onClose,
}) {
	const { showToast } = useToast();
	const [choice, setChoice] = useState(null);
	const query = useTechnicians({ stop: getNextStop(mission) });
	const candidates = query.isSuccess ? query.data.filter(isCandidate) : [];
	const subtitle = joinDetails(mission.reference, mission.vehicle.plate);
	const confirm = useAction((reason) => onConfirm(choice, reason).then(onClose), {
		onError(error) {
			showToast(describeError(error), "danger");
			if (error.code === "target_unavailable") {
				setChoice(null);
				query.refetch();
			} else if (["transfer_pending", "mission_closed"].includes(error.code)) {
				onClose();
			}
		},
	});

	return (
		<>
			<Sheet
				isOpen={!choice}
				icon={icon}
				title={title}
				subtitle={subtitle}
				listProps={getGroupedListProps(groupTechnicians(candidates, setChoice), { isInset: true })}
				onClose={onClose}
			>
				{query.isPending && <SkeletonCards count={2} />}
				{query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
				{query.isSuccess && candidates.length === 0 && (
					<EmptyState icon="people-outline" {...emptyState} />
				)}
			</Sheet>
			{choice && (
				<ConfirmSheet
					isOpen
					icon={icon}
					subtitle={subtitle}
					cancelLabel="Choose someone else"
					isLoading={confirm.isRunning}
					onConfirm={confirm.run}
					onClose={() => setChoice(null)}
					{...getConfirmation(choice)}
				>
					<RowGroup isInset>
						<TechnicianRow technician={choice} />
					</RowGroup>
				</ConfirmSheet>
			)}
		</>
	);
}
