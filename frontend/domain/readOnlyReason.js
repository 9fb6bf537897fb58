const CLOSED_REASONS = {
	finished: "This mission is finished, so its record can’t be changed.",
	cancelled: "This mission was cancelled, so its record can’t be changed.",
	refused: "This mission was refused, so its record can’t be changed.",
};

/** Tells a user who cannot record work on the mission why not. */
export function describeReadOnlyReason(mission, userId) {
	if (mission.isRemoved) {
		return "This mission is with someone else now.";
	}
	if (mission.status in CLOSED_REASONS) {
		return CLOSED_REASONS[mission.status];
	}
	return mission.assigneeId === userId
		? "Accept the mission to add to it."
		: `Only ${mission.assigneeName ?? "the assigned technician"} can add to this mission.`;
}
