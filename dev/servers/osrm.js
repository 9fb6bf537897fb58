import { createServer } from "node:http";

import express from "express";

import { getDistanceMeters } from "../../frontend/domain/distance.js";
import { listenOnLoopback } from "./listen.js";

const MAP_CENTER = { lat: 53.8, lng: -1.55 };
const MAP_RADIUS_METERS = 150_000;
const SPEED_METERS_PER_SECOND = 10.5;

/** A route's bends: the fraction of the straight line, and the sideways offset in its lengths. */
const ROUTE_SHAPE = [
	[0, 0],
	[0.04, 0.07],
	[0.19, 0.05],
	[0.27, 0.16],
	[0.42, 0.14],
	[0.55, 0.04],
	[0.63, -0.07],
	[0.78, -0.05],
	[0.86, -0.11],
	[0.98, -0.06],
	[1, 0],
];

/** Returns null unless the text is two or more `lon,lat` pairs without exponent notation. */
function parseCoordinateList(text) {
	const pairs = text.split(";");
	if (pairs.length < 2 || !pairs.every((pair) => /^-?\d+(\.\d+)?,-?\d+(\.\d+)?$/.test(pair))) {
		return null;
	}
	return pairs.map((pair) => pair.split(",").map(Number)).map(([lng, lat]) => ({ lat, lng }));
}

function createRoute(origin, destination) {
	const latDelta = destination.lat - origin.lat;
	const lngDelta = destination.lng - origin.lng;
	const lngScale = Math.cos((origin.lat * Math.PI) / 180);
	const path = ROUTE_SHAPE.map(([fraction, offset]) => ({
		lat: origin.lat + fraction * latDelta + offset * lngDelta * lngScale,
		lng: origin.lng + fraction * lngDelta - (offset * latDelta) / lngScale,
	}));
	const distance = path
		.slice(1)
		.reduce((sum, point, index) => sum + getDistanceMeters(path[index], point), 0);
	return {
		path,
		distance: Number(distance.toFixed(1)),
		duration: Number((distance / SPEED_METERS_PER_SECOND).toFixed(1)),
	};
}

function toLngLat({ lat, lng }) {
	return [Number(lng.toFixed(6)), Number(lat.toFixed(6))];
}

/** Like OSRM, accepts a position outside the map and reports how far it had to snap. */
function toWaypoint(position) {
	const distance = Math.max(0, getDistanceMeters(position, MAP_CENTER) - MAP_RADIUS_METERS);
	return { name: "", location: toLngLat(position), distance };
}

function handleRoute(request, response) {
	const { positions } = response.locals;
	if (request.query.overview !== "false" && request.query.geometries !== "geojson") {
		return response.status(400).json({ code: "NotImplemented", message: "Use geometries=geojson" });
	}
	const { path, distance, duration } = createRoute(positions[0], positions.at(-1));
	const geometry =
		request.query.overview === "false"
			? undefined
			: { type: "LineString", coordinates: path.map(toLngLat) };
	response.json({
		code: "Ok",
		routes: [{ distance, duration, weight: duration, weight_name: "routability", geometry }],
		waypoints: positions.map(toWaypoint),
	});
}

function handleTable(request, response) {
	const { positions } = response.locals;
	const [sources, destinations] = [request.query.sources, request.query.destinations].map(
		(indexes = "all") =>
			indexes === "all"
				? positions
				: String(indexes)
						.split(";")
						.map((index) => positions[Number(index)]),
	);
	if ([...sources, ...destinations].includes(undefined)) {
		return response.status(400).json({ code: "InvalidOptions", message: "Index out of range" });
	}
	const routes = sources.map((source) => destinations.map((target) => createRoute(source, target)));
	const annotations = String(request.query.annotations ?? "duration").split(",");
	const [durations, distances] = ["duration", "distance"].map((name) =>
		annotations.includes(name) ? routes.map((row) => row.map((route) => route[name])) : undefined,
	);
	response.json({
		code: "Ok",
		durations,
		distances,
		sources: sources.map(toWaypoint),
		destinations: destinations.map(toWaypoint),
	});
}

/** Starts a stand-in for OSRM's route and table services, with a map that covers Yorkshire. */
export function startOsrm({ port = 0 } = {}) {
	const app = express();
	app.param("coordinates", (request, response, next, text) => {
		response.locals.positions = parseCoordinateList(text);
		if (!response.locals.positions) {
			return response.status(400).json({ code: "InvalidQuery", message: "Malformed coordinates" });
		}
		next();
	});
	app.get("/route/v1/driving/:coordinates", handleRoute);
	app.get("/table/v1/driving/:coordinates", handleTable);
	return listenOnLoopback(createServer(app), port);
}
