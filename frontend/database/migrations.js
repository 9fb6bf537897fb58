import { addSearchAndCollections } from "./addSearchAndCollections.js";

// A released migration never changes: SQLite's user_version counts the ones that have run.

const CREATE_ENTRIES = "CREATE TABLE entries (key TEXT PRIMARY KEY, value TEXT NOT NULL);";

/** The database of settings that outlive a session. */
export const DEVICE_MIGRATIONS = [(connection) => connection.exec(CREATE_ENTRIES)];

/** The database of one user. */
export const USER_MIGRATIONS = [
	(connection) =>
		connection.exec(`
			${CREATE_ENTRIES}

			CREATE TABLE missions (
				id TEXT PRIMARY KEY,
				-- NULL until the server has the mission, and from a cursor reset until it is pulled again.
				change_sequence INTEGER,
				status TEXT NOT NULL,
				assignee_id TEXT,
				tab TEXT NOT NULL,
				sort_rank INTEGER NOT NULL,
				sort_time INTEGER NOT NULL,
				closed_at INTEGER,
				is_removed INTEGER NOT NULL DEFAULT 0,
				has_unseen_cancellation INTEGER NOT NULL DEFAULT 0,
				summary TEXT NOT NULL,
				record TEXT NOT NULL,
				server_record TEXT
			);
			CREATE INDEX missions_by_tab
				ON missions (is_removed, tab, sort_rank, sort_time, closed_at, assignee_id);
			CREATE INDEX missions_by_assignee ON missions (assignee_id, is_removed, tab, sort_rank, sort_time);
			CREATE INDEX missions_by_closing ON missions (closed_at) WHERE closed_at IS NOT NULL;
			CREATE INDEX missions_awaiting_pull ON missions (is_removed) WHERE change_sequence IS NULL;
			CREATE INDEX missions_with_cancellation ON missions (id) WHERE has_unseen_cancellation = 1;

			CREATE TABLE sync_ops (
				sequence INTEGER PRIMARY KEY AUTOINCREMENT,
				id TEXT NOT NULL UNIQUE,
				mission_id TEXT,
				entity TEXT NOT NULL,
				entity_id TEXT NOT NULL,
				op TEXT NOT NULL,
				version INTEGER NOT NULL,
				created_at TEXT NOT NULL,
				is_sent INTEGER NOT NULL DEFAULT 0,
				attempts INTEGER NOT NULL DEFAULT 0,
				next_attempt_at INTEGER,
				last_error TEXT,
				rejection TEXT,
				payload TEXT NOT NULL
			);
			CREATE INDEX sync_ops_by_mission ON sync_ops (mission_id);

			CREATE TABLE uploads (
				-- The ID of the media record or document.
				id TEXT PRIMARY KEY,
				mission_id TEXT NOT NULL,
				entity TEXT NOT NULL,
				kind TEXT NOT NULL,
				category TEXT,
				state TEXT NOT NULL CHECK (state IN ('unconfirmed', 'pending', 'rejected', 'uploaded')),
				-- NULL until a document's PDF is built from its snapshot.
				path TEXT,
				send_id TEXT NOT NULL,
				recipients TEXT NOT NULL,
				page_count INTEGER,
				created_at TEXT NOT NULL,
				attempts INTEGER NOT NULL DEFAULT 0,
				next_attempt_at INTEGER,
				error TEXT,
				snapshot TEXT
			);
			CREATE INDEX uploads_by_mission ON uploads (mission_id);
			CREATE INDEX uploads_by_state ON uploads (state);
		`),
	addSearchAndCollections,
];
