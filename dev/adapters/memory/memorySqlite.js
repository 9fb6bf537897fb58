import initSqlJs from "sql.js";
import { createSqliteConnection } from "../shared/sqliteConnection.js";

// These keep sql.js away from its emulated file system, which is slower than the queries.
const PRAGMAS = `
	PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY;
	PRAGMA temp_store = MEMORY; PRAGMA synchronous = OFF`;

/** Databases that outlive their connections, as files do. */
export function createMemorySqlite(switches) {
	const databases = new Map();
	const connections = [];

	function removeDatabase(name) {
		databases.get(name)?.close();
		databases.delete(name);
	}

	return {
		async open(name) {
			const { Database } = await initSqlJs();
			if (!databases.has(name)) {
				databases.set(name, new Database().run(PRAGMAS));
			}
			const connection = createSqliteConnection({
				database: databases.get(name),
				switches,
				statementCache: new Map(),
			});
			connections.push(connection);
			return connection;
		},
		remove: async (name) => removeDatabase(name),
		/** Rolls back whatever is uncommitted. */
		closeConnections: () => connections.splice(0).forEach((connection) => connection.close()),
		removeAll: () => [...databases.keys()].forEach(removeDatabase),
		listNames: () => [...databases.keys()],
	};
}
