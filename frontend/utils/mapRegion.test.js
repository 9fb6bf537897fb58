import { getMapRegion } from "./mapRegion.js";

const LEEDS = { lat: 53.8, lng: -1.55 };
const HAREWOOD = { lat: 53.9, lng: -1.51 };
const LONDON = { lat: 51.5, lng: -0.12 };

function isInside({ lat, lng }, region) {
	return (
		Math.abs(lat - region.latitude) < region.latitudeDelta / 2 &&
		Math.abs(lng - region.longitude) < region.longitudeDelta / 2
	);
}

test.each([[[LEEDS]], [[LEEDS, HAREWOOD, LONDON]]])("frames every marker of %j", (markers) => {
	const region = getMapRegion({ markers, path: [] });
	expect(markers.filter((marker) => !isInside(marker, region))).toEqual([]);
});

test("frames the route and not a distant drop-off", () => {
	const markers = [LEEDS, HAREWOOD, LONDON];
	const region = getMapRegion({ markers, path: [LEEDS, HAREWOOD] });
	expect(markers.filter((marker) => isInside(marker, region))).toEqual([LEEDS, HAREWOOD]);
});
