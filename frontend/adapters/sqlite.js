import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { withStorageErrors } from "./errors.js";

export const sqlite = {
	open: withStorageErrors(async (name) => {
		const database = await openDatabaseAsync(name);
		await database.execAsync("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON");
		return {
			exec: withStorageErrors((sql) => database.execAsync(sql)),
			run: withStorageErrors((sql, params = []) => database.runAsync(sql, params)),
			all: withStorageErrors((sql, params = []) => database.getAllAsync(sql, params)),
			close: () => database.closeAsync(),
		};
	}),

	/** The connection must be closed first. */
	async remove(name) {
		try {
			await deleteDatabaseAsync(name);
		} catch (error) {
			// A missing database shares its error code with the other deletion failures.
			if (!/not found/.test(error.message)) {
				throw error;
			}
		}
	},
};
