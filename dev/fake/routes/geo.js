import { getDistanceMeters } from "../../../frontend/domain/distance.js";
import { LEEDS_STREETS } from "../../servers/leedsStreets.js";
import { Problem } from "../problem.js";

const MAX_STREET_DISTANCE_METERS = 50_000;
const SPEED_METERS_PER_SECOND = 10;

function describeStreet(street) {
	if (!street) {
		throw new Problem("geo_no_result", "no known street matches");
	}
	return { address: `${street.road}, Leeds ${street.postcode}`, lat: street.lat, lng: street.lng };
}

export const geoHandlers = {
	reverseGeocode({ parameters }) {
		const getDistance = (street) => getDistanceMeters(parameters, street);
		const [nearest] = LEEDS_STREETS.filter(
			(street) => getDistance(street) <= MAX_STREET_DISTANCE_METERS,
		).sort((first, second) => getDistance(first) - getDistance(second));
		return describeStreet(nearest);
	},

	forwardGeocode({ parameters }) {
		const address = parameters.address.toLowerCase();
		return describeStreet(LEEDS_STREETS.find(({ road }) => address.includes(road.toLowerCase())));
	},

	/** The route is a straight line. */
	getEta({ parameters: { fromLat, fromLng, toLat, toLng } }) {
		const path = [
			{ lat: fromLat, lng: fromLng },
			{ lat: toLat, lng: toLng },
		];
		const distanceMeters = getDistanceMeters(...path);
		return { distanceMeters, durationSeconds: distanceMeters / SPEED_METERS_PER_SECOND, path };
	},
};
