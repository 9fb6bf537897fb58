import { formatTimeAgo, MINUTE_MS } from "../utils/time.js";
import { formatDistance, formatDuration, getDistanceMeters, hasCoordinates } from "./distance.js";
import { AVAILABILITY_LABELS } from "./labels.js";

const AVAILABILITY_ORDER = Object.keys(AVAILABILITY_LABELS);

// A connected phone reports at least once a minute.
const ONLINE_WINDOW_MS = 2 * MINUTE_MS;

/** An off-duty technician is not tracked, so their last position says nothing of where they are. */
export function getCurrentPosition(technician) {
	return technician.availability === "off" ? null : technician.lastLocation;
}

/** Returns `{distanceMeters, durationSeconds}` by road, `{distanceMeters}` in a line, or null. */
function getDistance(technician, stop) {
	const position = getCurrentPosition(technician);
	if (!position || !hasCoordinates(stop)) {
		return null;
	}
	return technician.roadDistance ?? { distanceMeters: getDistanceMeters(position, stop) };
}

/** Adds `distance` to `stop`, and sorts by availability, then nearest first, then by name. */
export function rankTechnicians(technicians, stop) {
	const getRank = ({ availability }) => AVAILABILITY_ORDER.indexOf(availability);
	const getMeters = ({ distance }) => distance?.distanceMeters ?? Number.MAX_SAFE_INTEGER;
	return technicians
		.map((technician) => ({ ...technician, distance: getDistance(technician, stop) }))
		.sort(
			(first, second) =>
				getRank(first) - getRank(second) ||
				getMeters(first) - getMeters(second) ||
				first.displayName.localeCompare(second.displayName),
		);
}

export function describeDistance({ distanceMeters, durationSeconds }, unit) {
	const distance = formatDistance(distanceMeters, unit);
	return durationSeconds === undefined
		? `${distance} in a straight line`
		: `${distance} by road · ${formatDuration(durationSeconds)}`;
}

/** Returns, for example, "Online · position 3 min ago". */
export function describePresence(technician, serverNowMs) {
	const { availability, lastOnlineAt } = technician;
	if (!lastOnlineAt) {
		return "Not online yet";
	}
	const isOnline = serverNowMs - Date.parse(lastOnlineAt) < ONLINE_WINDOW_MS;
	const onlineAge = formatTimeAgo(lastOnlineAt, serverNowMs);
	const connection = isOnline ? "Online" : `Last online ${onlineAge}`;
	const position = getCurrentPosition(technician);
	if (!position) {
		return availability === "off" ? connection : `${connection} · no position`;
	}
	// A phone's last message is usually a position, and one age then says both.
	const positionAge = formatTimeAgo(position.at, serverNowMs);
	const isSameAge = !isOnline && positionAge === onlineAge;
	return `${isSameAge ? "Offline" : connection} · position ${positionAge}`;
}
