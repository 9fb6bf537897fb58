import { userInfo } from "node:os";
import pg from "pg";

export const DATABASE_URL =
	process.env.DATABASE_URL ??
	`postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/layby_dev?sslmode=disable`;

const DUPLICATE_DATABASE = "42P04";

/** Returns the URL of the database `name` on the server of DATABASE_URL. */
export function getDatabaseUrl(name) {
	return Object.assign(new URL(DATABASE_URL), { pathname: name }).href;
}

function getQuotedName(databaseUrl) {
	return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runMaintenanceStatement(statement) {
	const client = new pg.Client({
		connectionString: getDatabaseUrl("postgres"),
		connectionTimeoutMillis: 5000,
	});
	try {
		await client.connect();
	} catch (cause) {
		const { host } = new URL(DATABASE_URL);
		throw new Error(
			`Cannot reach PostgreSQL at ${host} (${cause.message || cause.code}). Start it, or set DATABASE_URL.`,
			{ cause },
		);
	}
	try {
		await client.query(statement);
	} finally {
		await client.end();
	}
}

/** Does nothing when the database exists. */
export async function createDatabase(databaseUrl) {
	try {
		await runMaintenanceStatement(`CREATE DATABASE ${getQuotedName(databaseUrl)}`);
	} catch (error) {
		if (error.code !== DUPLICATE_DATABASE) {
			throw error;
		}
	}
}

export async function dropDatabase(databaseUrl) {
	await runMaintenanceStatement(`DROP DATABASE ${getQuotedName(databaseUrl)} WITH (FORCE)`);
}

export function createDatabasePool(databaseUrl) {
	return new pg.Pool({ connectionString: databaseUrl, max: 2 });
}
