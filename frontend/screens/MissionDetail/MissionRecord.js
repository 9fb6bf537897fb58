import { memo } from "react";
import { useSession } from "../../context/SessionContext.js";
import { getPermissions } from "../../domain/permissions.js";
import { RepairLink } from "../LinkedTow/RepairLink.js";
import { DetailsSection } from "./DetailsSection.js";
import { DocumentsSection } from "./DocumentsSection.js";
import { LivePageRow } from "./LivePageRow.js";
import { MoreActions } from "./MoreActions.js";
import { PaymentsSection } from "./PaymentsSection.js";
import { TasksCard } from "./TasksCard.js";
import { TimelineCard } from "./TimelineCard.js";

/** The sections below the next stop. They are most of the screen's views. */
export const MissionRecord = memo(function MissionRecord({ mission }) {
	const permissions = getPermissions(mission, useSession());
	return (
		<>
			<TasksCard mission={mission} canRecord={permissions.canRecord} />
			{mission.repairMissionId && <RepairLink repairId={mission.repairMissionId} />}
			{permissions.canShareLivePage && <LivePageRow mission={mission} />}
			<PaymentsSection mission={mission} />
			<DocumentsSection mission={mission} canResend={permissions.canResend} />
			<TimelineCard mission={mission} />
			<DetailsSection mission={mission} canEdit={permissions.canEdit} />
			<MoreActions mission={mission} permissions={permissions} />
		</>
	);
});
