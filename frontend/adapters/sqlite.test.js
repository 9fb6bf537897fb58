import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { sqlite } from "./sqlite.js";

jest.mock("expo-file-system", () => ({ Paths: { availableDiskSpace: 1e9 } }));
jest.mock("expo-sqlite", () => ({ deleteDatabaseAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

const database = { execAsync: jest.fn(), runAsync: jest.fn() };

beforeEach(() => openDatabaseAsync.mockResolvedValue(database));

test("turns on WAL and foreign keys when it opens a database", async () => {
	await sqlite.open("user.db");
	expect(database.execAsync).toHaveBeenCalledWith(
		"PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON",
	);
});

test("reports a full disk", async () => {
	database.runAsync.mockRejectedValue(new Error("Error code 13: database or disk is full"));
	const connection = await sqlite.open("user.db");
	await expect(connection.run("DELETE FROM drafts")).rejects.toMatchObject({
		code: "storage_full",
	});
});

test("ignores the removal of a database that does not exist", async () => {
	deleteDatabaseAsync.mockRejectedValue(new Error("Database 'user.db' not found"));
	await expect(sqlite.remove("user.db")).resolves.toBeUndefined();
});

test("reports the removal of a database that is still open", async () => {
	deleteDatabaseAsync.mockRejectedValue(new Error("Database 'user.db' is currently open"));
	await expect(sqlite.remove("user.db")).rejects.toThrow("currently open");
});
