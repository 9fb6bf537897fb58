import { canRecordWork, getWorkStatus, isClosed } from "./status.js";

/** Returns what the signed-in user may do on a mission. The server enforces the same. */
export function getPermissions(mission, { user, modules, isDispatcher }) {
	const isAssignee = mission.assigneeId === user.id;
	const isOpen = !isClosed(mission);
	const isTransferring = mission.status === "transferring";
	const isUnansweredOffer = isTransferring && getWorkStatus(mission) === "assigned";
	const canAssign = isDispatcher && ["assigned", "refused"].includes(mission.status);
	return {
		canMove: isAssignee && isOpen && !isUnansweredOffer,
		canRecord: canRecordWork(mission, user.id),
		canEdit: isOpen && (isAssignee || isDispatcher),
		canResend: isAssignee || isDispatcher,
		canShareLivePage:
			(isAssignee || isDispatcher) &&
			(isOpen || mission.status === "finished") &&
			!mission.creationRejection,
		canReportProblem: canRecordWork(mission, user.id) && !mission.problemReportedAt,
		canAssign,
		// A dispatcher assigns an unanswered mission again instead of transferring it.
		canTransfer:
			modules.dispatch && isOpen && !isTransferring && !canAssign && (isAssignee || isDispatcher),
	};
}
