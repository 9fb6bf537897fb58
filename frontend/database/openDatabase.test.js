import { createMemoryAdapters } from "../../dev/adapters/createMemoryAdapters.js";
import { getEntry, setEntry } from "./entries.js";
import { DEVICE_MIGRATIONS } from "./migrations.js";
import { openDatabase } from "./openDatabase.js";

function openTestDatabase(sqlite = createMemoryAdapters().adapters.sqlite, extraMigrations = []) {
	return openDatabase(sqlite, "test.db", [...DEVICE_MIGRATIONS, ...extraMigrations]);
}

async function writeAndFail(connection) {
	await setEntry(connection, "failed", 1);
	throw new Error("expected failure");
}

test("rolls back a failed write", async () => {
	const database = await openTestDatabase();
	await expect(database.write(writeAndFail)).rejects.toThrow("expected failure");
	expect(await database.read((connection) => getEntry(connection, "failed"))).toBeNull();
});

test("commits a write that overlaps a failing one", async () => {
	const database = await openTestDatabase();
	await Promise.allSettled([
		database.write(writeAndFail),
		database.write((connection) => setEntry(connection, "kept", 2)),
	]);
	expect(await database.read((connection) => getEntry(connection, "kept"))).toBe(2);
});

test("runs only the new migrations on an existing database", async () => {
	const { sqlite } = createMemoryAdapters().adapters;
	const firstVersion = await openTestDatabase(sqlite);
	await firstVersion.write((connection) => setEntry(connection, "count", 1));
	await firstVersion.close();

	const database = await openTestDatabase(sqlite, [
		(connection) => connection.exec("UPDATE entries SET value = value + 1"),
	]);

	expect(await database.read((connection) => getEntry(connection, "count"))).toBe(2);
});

test("notifies no subscriber of a write that commits while closing", async () => {
	const database = await openTestDatabase();
	const listener = jest.fn();
	database.subscribe(listener);

	await Promise.all([
		database.write((connection) => setEntry(connection, "count", 1)),
		database.close(),
	]);

	expect(listener).not.toHaveBeenCalled();
});

test("refuses a write that would follow the last read", async () => {
	const database = await openTestDatabase();

	const lastValue = database.close((connection) => getEntry(connection, "count"));
	const write = database.write((connection) => setEntry(connection, "count", 1));

	await expect(write).rejects.toThrow("closed");
	expect(await lastValue).toBeNull();
});
