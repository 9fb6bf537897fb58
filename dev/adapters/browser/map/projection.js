const PADDING = { top: 50, side: 44, bottom: 26 };
const MIN_SPAN_DEGREES = 0.01;

function getRange(values) {
	const [min, max] = [Math.min(...values), Math.max(...values)];
	return { center: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_DEGREES) };
}

/** Returns `({lat, lng}) => {x, y}`, fitting `positions` in a view with room for the markers. */
export function createProjection(positions, { width, height }) {
	const latitude = getRange(positions.map((position) => position.lat));
	const longitude = getRange(positions.map((position) => position.lng));
	const longitudeScale = Math.cos((latitude.center * Math.PI) / 180);
	const innerHeight = height - PADDING.top - PADDING.bottom;
	const pixelsPerDegree = Math.min(
		(width - 2 * PADDING.side) / (longitude.span * longitudeScale),
		innerHeight / latitude.span,
	);
	return ({ lat, lng }) => ({
		x: width / 2 + (lng - longitude.center) * longitudeScale * pixelsPerDegree,
		y: PADDING.top + innerHeight / 2 - (lat - latitude.center) * pixelsPerDegree,
	});
}
