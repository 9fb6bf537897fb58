import { getSearchColumns } from "../domain/search.js";

// Records are read a page at a time, so that the migration's memory does not grow with their number.
const PAGE_SIZE = 100;

/** The second migration of a user's database. */
export async function addSearchAndCollections(connection) {
	await connection.exec(`
		ALTER TABLE missions ADD COLUMN created_at INTEGER NOT NULL DEFAULT 0;
		ALTER TABLE missions ADD COLUMN search_text TEXT NOT NULL DEFAULT '';
		ALTER TABLE missions ADD COLUMN plate_key TEXT NOT NULL DEFAULT '';
		ALTER TABLE missions ADD COLUMN garage_key TEXT;
		ALTER TABLE missions ADD COLUMN repair_mission_id TEXT;

		CREATE TABLE garages (
			garage_key TEXT PRIMARY KEY,
			used_at INTEGER NOT NULL,
			destination TEXT NOT NULL
		);

		CREATE TABLE own_payments (
			id TEXT PRIMARY KEY,
			reference TEXT NOT NULL,
			method TEXT NOT NULL,
			state TEXT NOT NULL,
			amount_minor INTEGER NOT NULL,
			currency TEXT NOT NULL,
			currency_digits INTEGER NOT NULL,
			created_at INTEGER NOT NULL
		);
		INSERT OR IGNORE INTO own_payments
		SELECT value ->> 'id', server_record ->> 'reference', value ->> 'method', value ->> 'state',
			value ->> 'amountMinor', value ->> 'currency', value ->> 'currencyDigits',
			round(unixepoch(value ->> 'createdAt', 'subsec') * 1000)
		FROM missions, json_each(server_record, '$.payments')
		WHERE value ->> 'createdBy' = (
			SELECT entries.value ->> '$.user.id' FROM entries WHERE entries.key = 'profile'
		);
	`);
	await backfillSearchColumns(connection);
	await connection.exec(`
		CREATE INDEX missions_by_search
			ON missions (closed_at IS NOT NULL, created_at DESC, is_removed, closed_at, search_text);
		CREATE INDEX missions_by_plate ON missions (plate_key);
		CREATE INDEX missions_by_garage ON missions (garage_key, created_at) WHERE garage_key IS NOT NULL;
		CREATE INDEX missions_by_repair ON missions (repair_mission_id) WHERE repair_mission_id IS NOT NULL;
	`);
}

async function backfillSearchColumns(connection) {
	let lastId = "";
	for (;;) {
		const rows = await connection.all(
			"SELECT id, record FROM missions WHERE id > ? ORDER BY id LIMIT ?",
			[lastId, PAGE_SIZE],
		);
		if (rows.length === 0) {
			return;
		}
		const updates = rows.map(({ id, record }) => {
			const mission = JSON.parse(record);
			const { createdAt, repairMissionId } = mission;
			return {
				id,
				repairMissionId,
				createdAt: Date.parse(createdAt),
				...getSearchColumns(mission),
			};
		});
		await connection.run(
			`UPDATE missions SET created_at = value ->> 'createdAt', search_text = value ->> 'searchText',
				plate_key = value ->> 'plateKey', garage_key = value ->> 'garageKey',
				repair_mission_id = value ->> 'repairMissionId'
			FROM json_each(?) WHERE missions.id = value ->> 'id'`,
			[JSON.stringify(updates)],
		);
		lastId = rows.at(-1).id;
	}
}
