import { useState } from "react";
import { ListRow } from "../../components/ListRow.js";
import { RowGroup } from "../../components/RowGroup.js";
import { useIsOnline } from "../../hooks/useSyncStatus.js";
import { ProblemSheet } from "./ProblemSheet.js";
import { TransferSheet } from "./TransferSheet.js";

export function MoreActions({ mission, permissions: { canTransfer, canReportProblem } }) {
	const isOnline = useIsOnline();
	const [openSheet, setOpenSheet] = useState(null);
	const closeSheet = () => setOpenSheet(null);

	return (
		<>
			{(canTransfer || canReportProblem) && (
				<RowGroup title="Can’t do this mission?">
					{canTransfer && (
						<ListRow
							icon="swap-horizontal"
							title="Transfer"
							subtitle={isOnline ? "Offer it to another technician" : "Needs a connection"}
							isDisabled={!isOnline}
							onPress={() => setOpenSheet("transfer")}
						/>
					)}
					{canReportProblem && (
						<ListRow
							icon="warning-outline"
							tone="warning"
							title="Report a problem"
							subtitle="Vehicle gone, member absent, unsafe"
							onPress={() => setOpenSheet("problem")}
						/>
					)}
				</RowGroup>
			)}
			<TransferSheet mission={mission} isOpen={openSheet === "transfer"} onClose={closeSheet} />
			<ProblemSheet mission={mission} isOpen={openSheet === "problem"} onClose={closeSheet} />
		</>
	);
}
