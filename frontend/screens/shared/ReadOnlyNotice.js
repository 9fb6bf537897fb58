import { Notice } from "../../components/Notice.js";
import { useSession } from "../../context/SessionContext.js";
import { isClosed } from "../../domain/status.js";

function describeReadOnlyCause(mission, userId) {
	if (isClosed(mission)) {
		return "This mission is closed, so nothing can be changed.";
	}
	return mission.assigneeId === userId && !mission.isRemoved
		? "Accept the mission to add to it."
		: "Only the mission’s technician can make changes.";
}

/** Says why the user cannot record work on the mission. */
export function ReadOnlyNotice({ mission }) {
	const { user } = useSession();
	return (
		<Notice tone="neutral" icon="lock-closed" message={describeReadOnlyCause(mission, user.id)} />
	);
}
