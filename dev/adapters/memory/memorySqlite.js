import initSqlJs from "sql.js";
import { createSqliteConnection } from "../shared/sqliteConnection.js";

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
				databases.set(name, new Database());
			}
			const connection = createSqliteConnection({ database: databases.get(name), switches });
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
