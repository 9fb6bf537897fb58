import { assertDiskHasSpace } from "./errors.js";

const READ_PATTERN = /^\s*(SELECT|EXPLAIN|WITH|PRAGMA \w+\s*$)/i;
const BEGIN_PATTERN = /^\s*BEGIN\b/i;
const END_PATTERN = /(^|;)\s*(COMMIT|ROLLBACK)\s*;?\s*$/i;

/**
 * Wraps a sql.js database. `persist` runs after each committed write, before the call resolves.
 * `statementCache` is a Map that keeps prepared statements, for a database that is never exported.
 */
export function createSqliteConnection({ database, switches, persist, statementCache }) {
	let isInTransaction = false;
	let hasUnsavedWrites = false;
	let isClosed = false;

	function enableForeignKeys() {
		database.exec("PRAGMA foreign_keys = ON");
	}

	async function execute(sql, runStatement) {
		if (isClosed) {
			throw new Error(`The connection is closed; cannot run: ${sql}`);
		}
		const isBegin = BEGIN_PATTERN.test(sql);
		const isEnd = END_PATTERN.test(sql);
		if (switches.isDatabaseUnreadable && !isEnd) {
			throw new Error("disk I/O error: the isDatabaseUnreadable switch is on");
		}
		if (!isBegin && !isEnd && !READ_PATTERN.test(sql)) {
			assertDiskHasSpace(switches);
			hasUnsavedWrites = true;
		}
		const result = runStatement();
		isInTransaction = (isInTransaction || isBegin) && !isEnd;
		if (persist && hasUnsavedWrites && !isInTransaction) {
			hasUnsavedWrites = false;
			await persist();
			// Exporting a sql.js database reopens it with the default pragmas.
			enableForeignKeys();
		}
		return result;
	}

	function selectRows(sql, params) {
		const statement = statementCache?.get(sql) ?? database.prepare(sql);
		statementCache?.set(sql, statement);
		try {
			statement.bind(params);
			const rows = [];
			while (statement.step()) {
				rows.push(statement.getAsObject());
			}
			return rows;
		} finally {
			if (statementCache) {
				statement.reset();
			} else {
				statement.free();
			}
		}
	}

	enableForeignKeys();

	return {
		exec: (sql) => execute(sql, () => void database.exec(sql)),
		run: (sql, params = []) =>
			execute(sql, () => {
				selectRows(sql, params);
				return { changes: database.getRowsModified() };
			}),
		all: (sql, params = []) => execute(sql, () => selectRows(sql, params)),
		async close() {
			if (isInTransaction && !isClosed) {
				database.exec("ROLLBACK");
			}
			isClosed = true;
		},
	};
}
