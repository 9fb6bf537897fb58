import initSqlJs from "sql.js";
import wasmUrl from "sql.js/dist/sql-wasm-browser.wasm";
import { createSqliteConnection } from "../shared/sqliteConnection.js";

const KEY_PREFIX = "sqlite:";

export function createBrowserSqlite({ storage, switches }) {
	return {
		async open(name) {
			const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
			const database = new Database(await storage.get(KEY_PREFIX + name));
			const persist = () => storage.set(KEY_PREFIX + name, database.export());
			return createSqliteConnection({ database, switches, persist });
		},
		remove: (name) => storage.del(KEY_PREFIX + name),
	};
}
