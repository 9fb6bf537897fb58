const EARTH_RADIUS_METERS = 6_371_000;
const METERS_PER_UNIT = { km: 1000, mi: 1609.344 };

const shortFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const longFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });

export function hasCoordinates(point) {
	return point?.lat != null && point?.lng != null;
}

/** Returns the great-circle distance between two `{lat, lng}` points. */
export function getDistanceMeters(from, to) {
	const toRadians = (degrees) => (degrees * Math.PI) / 180;
	const haversine =
		Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
		Math.cos(toRadians(from.lat)) *
			Math.cos(toRadians(to.lat)) *
			Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
	return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns "6.4 km" or "120 mi". */
export function formatDistance(meters, unit) {
	const distance = meters / METERS_PER_UNIT[unit];
	return `${(distance < 100 ? shortFormat : longFormat).format(distance)} ${unit}`;
}

/** Returns "11 min" or "1 h 05 min". */
export function formatDuration(seconds) {
	const minutes = Math.max(1, Math.round(seconds / 60));
	return minutes < 60
		? `${minutes} min`
		: `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, "0")} min`;
}
