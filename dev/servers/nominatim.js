import { createServer } from "node:http";

import express from "express";

import { getDistanceMeters } from "../../frontend/domain/distance.js";
import { LEEDS_STREETS } from "./leedsStreets.js";
import { listenOnLoopback } from "./listen.js";

const MAX_REVERSE_DISTANCE_METERS = 50_000;
const METERS_PER_HOUSE_NUMBER = 12;
const MAX_HOUSE_NUMBER = 240;

function toSearchText(text) {
	return ` ${text.toLowerCase().replace(/[^a-z0-9]+/g, " ")} `;
}

/** Ranks a street by the parts of it that the query names; 0 is no match. */
function getMatchScore(street, query) {
	const weightedTerms = [
		[street.road, 4],
		[street.postcode.split(" ")[0], 2],
		[street.suburb, 2],
		["Leeds", 1],
	];
	return weightedTerms
		.filter(([term]) => toSearchText(query).includes(toSearchText(term)))
		.reduce((score, [, weight]) => score + weight, 0);
}

function toResult(street, houseNumber) {
	const address = {
		house_number: houseNumber,
		road: street.road,
		suburb: street.suburb,
		city: "Leeds",
		county: "West Yorkshire",
		postcode: street.postcode,
		country: "United Kingdom",
	};
	return {
		place_id: LEEDS_STREETS.indexOf(street) + 1,
		lat: street.lat.toFixed(7),
		lon: street.lng.toFixed(7),
		name: houseNumber ? "" : street.road,
		display_name: Object.values(address).filter(Boolean).join(", "),
		address: { ...address, country_code: "gb" },
	};
}

function sendBadRequest(response, message) {
	response.status(400).json({ error: { code: 400, message } });
}

function handleReverse(request, response) {
	const position = { lat: parseFloat(request.query.lat), lng: parseFloat(request.query.lon) };
	if (!Number.isFinite(position.lat) || !Number.isFinite(position.lng)) {
		return sendBadRequest(response, "Parameters 'lat' and 'lon' must be numbers.");
	}
	const [nearest] = LEEDS_STREETS.map((street) => ({
		street,
		distance: getDistanceMeters(position, street),
	})).sort((first, second) => first.distance - second.distance);
	if (nearest.distance > MAX_REVERSE_DISTANCE_METERS) {
		return response.json({ error: "Unable to geocode" });
	}
	const houseNumber =
		(Math.round(nearest.distance / METERS_PER_HOUSE_NUMBER) % MAX_HOUSE_NUMBER) + 1;
	response.json(toResult(nearest.street, String(houseNumber)));
}

function handleSearch(request, response) {
	const query = request.query.q;
	if (typeof query !== "string" || query.trim() === "") {
		return sendBadRequest(response, "Nothing to search for.");
	}
	const houseNumber = query.match(/^\s*(\d+[a-z]?)\b/i)?.[1];
	const results = LEEDS_STREETS.map((street) => ({ street, score: getMatchScore(street, query) }))
		.filter(({ score }) => score > 0)
		.sort((first, second) => second.score - first.score)
		.slice(0, Number(request.query.limit ?? 10))
		.map(({ street }) => toResult(street, houseNumber));
	response.json(results);
}

/** Starts a stand-in for Nominatim's /reverse and /search that knows a few streets of Leeds. */
export function startNominatim({ port = 0 } = {}) {
	const app = express();
	app.use((request, response, next) =>
		request.query.format === "jsonv2"
			? next()
			: sendBadRequest(response, "Parameter 'format' must be jsonv2."),
	);
	app.get("/reverse", handleReverse);
	app.get("/search", handleSearch);
	return listenOnLoopback(createServer(app), port);
}
