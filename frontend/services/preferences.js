import { getEntry, setEntry } from "../database/entries.js";
import { DEVICE_MIGRATIONS } from "../database/migrations.js";
import { openDatabase } from "../database/openDatabase.js";
import { createObservable } from "../utils/observable.js";

/** Settings of the phone, which outlive a session. */
export function createPreferences({ sqlite, crashReporter }) {
	const preferences = createObservable({ theme: "system" });
	const openingDatabase = openDatabase(sqlite, "device.db", DEVICE_MIGRATIONS);

	async function load() {
		const database = await openingDatabase;
		const stored = await database.read((connection) => getEntry(connection, "preferences"));
		preferences.set({ ...preferences.get(), ...stored });
	}
	load().catch(crashReporter.captureError);

	return {
		get: preferences.get,
		subscribe: preferences.subscribe,
		async update(changes) {
			preferences.set({ ...preferences.get(), ...changes });
			const database = await openingDatabase;
			await database.write((connection) => setEntry(connection, "preferences", preferences.get()));
		},
	};
}
