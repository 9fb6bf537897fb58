import initSqlJs from "sql.js";
import wasmUrl from "sql.js/dist/sql-wasm-browser.wasm";
import { createSqliteConnection } from "../shared/sqliteConnection.js";

const KEY_PREFIX = "sqlite:";

/**
 * sql.js loads and saves a database whole, where a phone reads and writes single pages. To keep
 * that cost out of a timing, switch `isDatabaseAutosaved` off, call `saveDatabases` before a
 * reload, and start from the performance mark "sqlite-loaded".
 */
export function createBrowserSqlite({ storage, switches }) {
	const saveFunctionsByName = new Map();
	return {
		async open(name) {
			const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
			const database = new Database(await storage.get(KEY_PREFIX + name));
			performance.mark("sqlite-loaded", { detail: name });
			const save = () => storage.set(KEY_PREFIX + name, database.export());
			saveFunctionsByName.set(name, save);
			const persist = switches.isDatabaseAutosaved ? save : undefined;
			return createSqliteConnection({ database, switches, persist });
		},
		remove(name) {
			saveFunctionsByName.delete(name);
			return storage.del(KEY_PREFIX + name);
		},
		saveDatabases: () => Promise.all([...saveFunctionsByName.values()].map((save) => save())),
	};
}
