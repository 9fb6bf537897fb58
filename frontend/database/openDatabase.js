import { createEmitter } from "../utils/observable.js";
import { createSerialQueue } from "../utils/serialQueue.js";

/**
 * Opens and migrates a database. All access shares one connection and one queue, because SQLite
 * would otherwise run a concurrent statement inside another caller's transaction.
 */
export async function openDatabase(sqlite, name, migrations) {
	const connection = await sqlite.open(name);
	const runInOrder = createSerialQueue();
	const commits = createEmitter();
	let isClosing = false;

	async function runTransaction(task) {
		await connection.exec("BEGIN IMMEDIATE");
		try {
			const result = await task(connection);
			await connection.exec("COMMIT");
			return result;
		} catch (error) {
			// SQLite has already rolled back after a full disk, and then refuses ROLLBACK.
			await connection.exec("ROLLBACK").catch(() => {});
			throw error;
		}
	}

	const [{ user_version: version }] = await connection.all("PRAGMA user_version", []);
	for (let index = version; index < migrations.length; index += 1) {
		await runTransaction(async () => {
			await migrations[index](connection);
			await connection.exec(`PRAGMA user_version = ${index + 1}`);
		});
	}

	return {
		/** Runs `task(connection)` with no write in between its statements. */
		read: (task) => runInOrder(() => task(connection)),
		/** Runs `task(connection)` in one transaction, then notifies the subscribers. */
		async write(task) {
			const result = await runInOrder(() => runTransaction(task));
			// A subscriber's read would be queued behind the close.
			if (!isClosing) {
				commits.emit();
			}
			return result;
		},
		subscribe: commits.subscribe,
		/** Resolves to the result of `lastRead(connection)`, which no write can follow. */
		close(lastRead = async () => {}) {
			isClosing = true;
			return runInOrder(() => lastRead(connection).finally(() => connection.close()));
		},
	};
}
