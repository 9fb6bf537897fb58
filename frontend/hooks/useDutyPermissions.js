import { useObservable, useServices } from "../context/ServicesContext.js";
import { useSession, useUserServices } from "../context/SessionContext.js";
import { useAction } from "./useAction.js";

const PERMISSION_NAMES = ["location", "notifications"];

/**
 * Returns the permission `states`, the `missingNames` that an on-duty technician still lacks, and
 * the `request` action, which opens Settings when the system will show no prompt.
 */
export function useDutyPermissions() {
	const { linking } = useServices().adapters;
	const { duty } = useUserServices();
	const { user } = useSession();
	const states = useObservable(duty.permissions);
	const isNeeded = states !== null && user.role === "technician" && user.availability !== "off";
	const missingNames = PERMISSION_NAMES.filter((name) => isNeeded && states[name] !== "granted");
	const requestableNames = missingNames.filter((name) => states[name] !== "blocked");
	const request = useAction(() =>
		requestableNames.length > 0
			? duty.requestPermissions(requestableNames)
			: linking.openSettings(),
	);
	return { states, missingNames, isBlocked: requestableNames.length === 0, request };
}
