import { useState } from "react";
import { ListRow } from "../../components/ListRow.js";
import { RowGroup } from "../../components/RowGroup.js";
import { useIsOnline } from "../../hooks/useSyncStatus.js";
import { AssignSheet } from "./AssignSheet.js";
import { ProblemSheet } from "./ProblemSheet.js";
import { TransferSheet } from "./TransferSheet.js";

export function MoreActions({ mission, permissions }) {
	const { canMove, canAssign, canTransfer, canReportProblem } = permissions;
	const isOnline = useIsOnline();
	// A dispatcher's own new mission has Accept and Refuse where Reassign would be pinned.
	const canReassign = canAssign && canMove;

	if (!canReassign && !canTransfer && !canReportProblem) {
		return null;
	}
	return (
		<RowGroup title={canMove ? "Can’t do this mission?" : "Dispatch"}>
			{canReassign && (
				<SheetRow
					mission={mission}
					sheet={AssignSheet}
					icon="person-add-outline"
					title="Reassign"
					subtitle={isOnline ? "Give it to another technician" : "Needs a connection"}
					isDisabled={!isOnline}
				/>
			)}
			{canTransfer && (
				<SheetRow
					mission={mission}
					sheet={TransferSheet}
					icon="swap-horizontal"
					title="Transfer"
					subtitle={isOnline ? "Offer it to another technician" : "Needs a connection"}
					isDisabled={!isOnline}
				/>
			)}
			{canReportProblem && (
				<SheetRow
					mission={mission}
					sheet={ProblemSheet}
					icon="warning-outline"
					tone="warning"
					title="Report a problem"
					subtitle="Vehicle gone, member absent, unsafe"
				/>
			)}
		</RowGroup>
	);
}

/** A row owns its sheet, so the sheet closes when the user loses the permission for it. */
function SheetRow({ mission, sheet: RowSheet, ...rowProps }) {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<ListRow {...rowProps} onPress={() => setIsOpen(true)} />
			<RowSheet mission={mission} isOpen={isOpen} onClose={() => setIsOpen(false)} />
		</>
	);
}
