import { createMissionRecord, getServerInstant, receiveMission } from "../jest/dispatchSamples.js";
import { MISSION_INPUT, startPhone } from "../jest/startPhone.js";

const EIGHT_DAYS_IN_MINUTES = 8 * 24 * 60;
const CALDER = { garageName: "Calder Motors", address: "Dewsbury Road", email: "", lat: 1, lng: 2 };

let phone;

beforeEach(async () => {
	phone = await startPhone();
});

async function findIds(query) {
	return (await phone.services.search.findMissions(query, 10)).map(({ id }) => id);
}

function receiveRecord(id, overrides) {
	return receiveMission(phone, createMissionRecord({ id, ...overrides }));
}

function closeAt(minutesFromStart) {
	return { status: "finished", closedAt: getServerInstant(minutesFromStart) };
}

describe("findMissions", () => {
	test.each([
		"pf 2045",
		"kx21rpl",
		"KX 21-RPL",
		"SOREN weiss",
		"weiß søren",
		"harrogate",
		"calder",
	])("finds a mission by %j offline", async (query) => {
		const member = { ...MISSION_INPUT.member, name: "Søren Weiß" };
		await receiveRecord("match", { member, type: "tow", destination: CALDER });
		await phone.setOnline(false);

		expect(await findIds(query)).toEqual(["match"]);
	});

	test.each(["%", "_", "k_21", "'; --", " - ", "rplamelia"])(
		"finds nothing for %j",
		async (query) => {
			await receiveRecord("other");

			expect(await findIds(query)).toEqual([]);
		},
	);

	test("finds % and _ where they are written", async () => {
		await receiveRecord("other");
		await receiveRecord("match", { reference: "PF_100%" });

		expect(await findIds("_100%")).toEqual(["match"]);
	});

	test("prefers the whole query to its separate words", async () => {
		await receiveRecord("other", { vehicle: { plate: "RPL 21KX" } });
		await receiveRecord("match");

		expect(await findIds("kx21 rpl")).toEqual(["match"]);
	});

	test("lists open missions first, then the newest", async () => {
		await receiveRecord("closed", { ...closeAt(0), createdAt: getServerInstant(-1) });
		await receiveRecord("older", { createdAt: getServerInstant(-30) });
		await receiveRecord("newer", { createdAt: getServerInstant(-20) });

		expect(await findIds("amelia")).toEqual(["newer", "older", "closed"]);
	});

	test("follows an edit that is not sent yet", async () => {
		const id = await phone.createMission();
		await phone.setOnline(false);
		await phone.services.missions.update(id, { member: { name: "Joan Price" } });

		expect([await findIds("amelia"), await findIds("joan")]).toEqual([[], [id]]);
	});

	test("hides a mission that has gone to someone else", async () => {
		await receiveRecord("removed");
		phone.services.store.retainMission("removed");
		phone.server.nextPage = { removedIds: ["removed"] };
		await phone.settle();

		expect(await findIds("amelia")).toEqual([]);
	});
});

describe("findByPlate", () => {
	test("prefers an open mission to a newer closed one", async () => {
		await receiveRecord("open");
		await receiveRecord("closed", { ...closeAt(0), createdAt: getServerInstant(-1) });

		expect(await phone.services.search.findByPlate("kx21-rpl")).toMatchObject({ id: "open" });
	});

	test("does not match a part of a plate", async () => {
		await receiveRecord("open");

		expect(await phone.services.search.findByPlate("KX21")).toBeNull();
	});
});

describe("listRecentGarages", () => {
	test("lists each garage once, as it was last used", async () => {
		const armley = { ...CALDER, garageName: "Armley Autos" };
		const newCalder = { ...CALDER, garageName: "CALDER MOTORS", email: "calder@example.com" };
		for (const [index, destination] of [CALDER, armley, newCalder].entries()) {
			await receiveRecord(`tow-${index}`, { destination, createdAt: getServerInstant(index) });
		}

		expect(await phone.services.search.listRecentGarages()).toEqual([newCalder, armley]);
	});

	test("keeps a garage after its mission is deleted", async () => {
		await receiveRecord("old", { destination: CALDER, ...closeAt(-EIGHT_DAYS_IN_MINUTES) });

		expect(await phone.getMission("old")).toBeNull();
		expect(await phone.services.search.listRecentGarages()).toEqual([CALDER]);
	});

	test("forgets a name that was corrected", async () => {
		const destination = { ...CALDER, garageName: "Clader" };
		const id = await phone.createMission({ type: "tow", destination });
		await phone.services.missions.update(id, { destination: CALDER });

		expect(await phone.services.search.listRecentGarages()).toEqual([CALDER]);
	});
});
