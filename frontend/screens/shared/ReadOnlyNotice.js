import { Notice } from "../../components/Notice.js";
import { useSession } from "../../context/SessionContext.js";
import { describeReadOnlyReason } from "../../domain/readOnlyReason.js";

/** Says why the user cannot record work on the mission. */
export function ReadOnlyNotice({ mission }) {
	const { user } = useSession();
	return (
		<Notice tone="neutral" icon="lock-closed" message={describeReadOnlyReason(mission, user.id)} />
	);
}
