export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: "2-digit", minute: "2-digit" });
const dayFormat = new Intl.DateTimeFormat(undefined, { day: "numeric", month: "short" });

export function formatTime(instant) {
	return timeFormat.format(new Date(instant));
}

/** Returns the time, preceded by the day unless that is today. */
export function formatDayAndTime(instant, nowMs) {
	const date = new Date(instant);
	const isToday = date.toDateString() === new Date(nowMs).toDateString();
	return isToday ? formatTime(date) : `${dayFormat.format(date)}, ${formatTime(date)}`;
}

/** Returns "now", "12 min", "2 h" or "3 d". */
export function formatAge(instant, nowMs) {
	const ageMs = nowMs - new Date(instant).getTime();
	if (ageMs < MINUTE_MS) {
		return "now";
	}
	if (ageMs < HOUR_MS) {
		return `${Math.floor(ageMs / MINUTE_MS)} min`;
	}
	return ageMs < DAY_MS ? `${Math.floor(ageMs / HOUR_MS)} h` : `${Math.floor(ageMs / DAY_MS)} d`;
}

/** Returns "just now" or "12 min ago". */
export function formatTimeAgo(instant, nowMs) {
	const age = formatAge(instant, nowMs);
	return age === "now" ? "just now" : `${age} ago`;
}
