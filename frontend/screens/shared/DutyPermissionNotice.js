import { Notice } from "../../components/Notice.js";
import { useDutyPermissions } from "../../hooks/useDutyPermissions.js";

const CONSEQUENCES = {
	location: { title: "Location is off", message: "Missions reach you only while Layby is open." },
	notifications: { title: "Notifications are off", message: "You won’t hear about new missions." },
};

/** Tells an on-duty technician what a refused permission costs. Otherwise it renders nothing. */
export function DutyPermissionNotice() {
	const { missingNames, isBlocked, request } = useDutyPermissions();
	if (missingNames.length === 0) {
		return null;
	}
	return (
		<Notice
			tone="warning"
			{...CONSEQUENCES[missingNames[0]]}
			action={{ label: isBlocked ? "Open Settings" : "Allow", onPress: request.run }}
		/>
	);
}
