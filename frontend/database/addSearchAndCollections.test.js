import { createMemoryAdapters } from "../../dev/adapters/createMemoryAdapters.js";
import { summarizeMission } from "../domain/missionView.js";
import { ALEX, createMissionRecord, SAM } from "../jest/dispatchSamples.js";
import { setEntry } from "./entries.js";
import { listRecentGarages } from "./garages.js";
import { USER_MIGRATIONS } from "./migrations.js";
import { openDatabase } from "./openDatabase.js";
import { listOwnPayments } from "./ownPayments.js";
import { countQueue } from "./queue.js";
import { findMissionByPlate, searchMissions } from "./search.js";

// More than two of the migration's pages.
const MISSION_COUNT = 230;
const GARAGE = { garageName: "Calder Motors", address: "", email: "", lat: null, lng: null };
const PAYMENT = {
	id: "payment-1",
	method: "cash",
	state: "validated",
	amountMinor: 4550,
	currency: "GBP",
	currencyDigits: 2,
	createdAt: "2027-01-10T13:59:59.123Z",
};

function insertFirstVersionMission(connection, overrides, { isSynced = true } = {}) {
	const { repairMissionId, ...mission } = createMissionRecord(overrides);
	const record = JSON.stringify(mission);
	return connection.run(
		`INSERT INTO missions (id, status, tab, sort_rank, sort_time, summary, record, server_record)
		VALUES (?, 'accepted', 'inProgress', 0, 0, ?, ?, ?)`,
		[mission.id, JSON.stringify(summarizeMission(mission)), record, isSynced ? record : null],
	);
}

async function writeFirstVersionData(connection) {
	await setEntry(connection, "profile", { user: ALEX });
	for (let index = 2; index < MISSION_COUNT; index += 1) {
		await insertFirstVersionMission(connection, { id: `mission-${index}` });
	}
	const payments = [
		{ ...PAYMENT, createdBy: ALEX.id },
		{ ...PAYMENT, id: "payment-2", createdBy: SAM.id },
	];
	await insertFirstVersionMission(connection, { id: "paid", payments });
	const details = { member: { name: "Łucja Weiß" }, vehicle: { plate: "AB-12 CD" } };
	const unsentTow = { id: "unsent", type: "tow", destination: GARAGE, ...details };
	await insertFirstVersionMission(connection, unsentTow, { isSynced: false });
	await connection.exec(`
		INSERT INTO sync_ops (id, mission_id, entity, entity_id, op, version, created_at, payload)
		VALUES ('operation-1', 'unsent', 'mission', 'unsent', 'create', 1, '2027-01-10', '{}');
		INSERT INTO uploads (id, mission_id, entity, kind, state, path, send_id, recipients, created_at)
		VALUES ('photo-1', 'unsent', 'media', 'photo', 'pending', 'photo.jpg', 'send-1', '[]', '2027-01-10');
	`);
}

async function readTables(connection) {
	const tables = {};
	for (const name of ["entries", "missions", "sync_ops", "uploads"]) {
		tables[name] = await connection.all(`SELECT * FROM ${name} ORDER BY rowid`, []);
	}
	return tables;
}

let database;
let firstVersionTables;

beforeAll(async () => {
	const { sqlite } = createMemoryAdapters().adapters;
	const firstVersion = await openDatabase(sqlite, "user.db", USER_MIGRATIONS.slice(0, 1));
	await firstVersion.write(writeFirstVersionData);
	firstVersionTables = await firstVersion.read(readTables);
	await firstVersion.close();
	database = await openDatabase(sqlite, "user.db", USER_MIGRATIONS);
});

function findMatches(term) {
	const filter = { terms: [term], limit: MISSION_COUNT, closedAfterMs: 0 };
	return database.read((connection) => searchMissions(connection, filter));
}

test("keeps every mission, operation and upload", async () => {
	expect(await database.read(readTables)).toMatchObject(firstVersionTables);
	expect(await database.read(countQueue)).toEqual({ pendingCount: 2, attentionCount: 0 });
});

test("makes every stored mission searchable", async () => {
	expect(await findMatches("harrogateroad")).toHaveLength(MISSION_COUNT);
	expect(await findMatches("lucjaweiss")).toMatchObject([{ id: "unsent" }]);
});

test("makes stored plates and garages known", async () => {
	const filter = { plateKey: "ab12cd", closedAfterMs: 0 };
	const mission = await database.read((connection) => findMissionByPlate(connection, filter));
	expect(mission.id).toBe("unsent");
	expect(await database.read(listRecentGarages)).toEqual([GARAGE]);
});

test("copies the user's own payments", async () => {
	expect(await database.read(listOwnPayments)).toEqual([{ ...PAYMENT, reference: "PF-204518" }]);
});
