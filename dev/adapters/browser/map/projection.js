/** Returns `({lat, lng}) => {x, y}` for a view that shows the whole of `region`. */
export function createProjection(region, { width, height }) {
	const longitudeScale = Math.cos((region.latitude * Math.PI) / 180);
	const pixelsPerDegree = Math.min(
		width / (region.longitudeDelta * longitudeScale),
		height / region.latitudeDelta,
	);
	return ({ lat, lng }) => ({
		x: width / 2 + (lng - region.longitude) * longitudeScale * pixelsPerDegree,
		y: height / 2 - (lat - region.latitude) * pixelsPerDegree,
	});
}
