import { Notice } from "../../components/Notice.js";
import { useDutyPermissions } from "../../hooks/useDutyPermissions.js";

const CONSEQUENCES = {
	location: "Without your location, missions reach you only while Layby is open.",
	notifications: "Without notifications, you won’t hear about new missions.",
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
			message={missingNames.map((name) => CONSEQUENCES[name]).join(" ")}
			action={{ label: isBlocked ? "Open settings" : "Allow", onPress: request.run }}
		/>
	);
}
