const MIN_SPAN_DEGREES = 0.01;

/** Leaves room around the outermost positions for their markers. */
const MARGIN_FACTOR = 1.8;

function getRange(values, maxSpan) {
	const [min, max] = [Math.min(...values), Math.max(...values)];
	const span = Math.min(Math.max(max - min, MIN_SPAN_DEGREES) * MARGIN_FACTOR, maxSpan);
	return [(min + max) / 2, span];
}

/** Returns the map region that shows every one of `positions`, which must not be empty. */
export function getMapRegion(positions) {
	const latitudes = positions.map((position) => position.lat);
	const longitudes = positions.map((position) => position.lng);
	const [latitude, latitudeDelta] = getRange(latitudes, 120);
	const [longitude, longitudeDelta] = getRange(longitudes, 300);
	return { latitude, longitude, latitudeDelta, longitudeDelta };
}
