import { expect, expectProblem, test } from "./fixtures.js";

test("names the street nearest to a position", async ({ technician }) => {
	const { address } = await technician.api.get("/geo/reverse?lat=53.8212&lng=-1.5776");
	expect(address).toContain("Otley Road");
});

test("finds the position of a typed address", async ({ technician }) => {
	const actual = await technician.api.get("/geo/search?address=otley+road");
	expect(actual).toMatchObject({ lat: 53.8212, lng: -1.5776 });
});

test("reports an address that it cannot find", async ({ technician }) => {
	await expectProblem(technician.api.get("/geo/search?address=Atlantis"), 404, "geo_no_result");
});

test("routes from the origin to the destination", async ({ technician }) => {
	const query = new URLSearchParams({ fromLat: 53.8, fromLng: -1.55, toLat: 53.85, toLng: -1.5 });
	const { path } = await technician.api.get(`/geo/eta?${query}`);
	expect([path[0], path.at(-1)]).toEqual([
		{ lat: 53.8, lng: -1.55 },
		{ lat: 53.85, lng: -1.5 },
	]);
});
