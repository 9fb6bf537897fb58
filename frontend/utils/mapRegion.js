const MIN_SPAN_DEGREES = 0.01;

/** Leaves room around the outermost positions for their markers. */
const MARGIN_FACTOR = 1.8;

/** A pin stands above its position, so the north edge needs more room than the south. */
const PIN_OFFSET_SHARE = 0.08;

function getRange(values, maxSpan) {
	const [min, max] = [Math.min(...values), Math.max(...values)];
	const span = Math.min(Math.max(max - min, MIN_SPAN_DEGREES) * MARGIN_FACTOR, maxSpan);
	return [(min + max) / 2, span];
}

/** Returns the region that frames the route, or else every marker. One of them must be present. */
export function getMapRegion({ markers, path }) {
	const positions = path.length > 1 ? path : markers;
	const latitudes = positions.map((position) => position.lat);
	const longitudes = positions.map((position) => position.lng);
	const [latitude, latitudeDelta] = getRange(latitudes, 120);
	const [longitude, longitudeDelta] = getRange(longitudes, 300);
	return {
		latitude: latitude + latitudeDelta * PIN_OFFSET_SHARE,
		longitude,
		latitudeDelta,
		longitudeDelta,
	};
}
