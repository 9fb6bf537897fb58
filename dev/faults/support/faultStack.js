import pg from "pg";
import { startStack } from "../../stack/index.js";
import { startMailSink } from "./mailSink.js";
import { startPostgres, startRedis } from "./services.js";

/** Starts the stack with a mail sink, and adds a `pool` on the server's database. */
export async function startFaultStack(environment = {}) {
	const mailSink = await startMailSink();
	const stack = await startStack({ environment: { SMTP_URL: mailSink.url, ...environment } }).catch(
		async (error) => {
			await mailSink.stop();
			throw error;
		},
	);
	const pool = new pg.Pool({ connectionString: stack.environment.DATABASE_URL, max: 2 });
	// An idle connection reports an error when PostgreSQL stops; the next query opens another.
	pool.on("error", () => {});

	return {
		...stack,
		mailSink,
		pool,
		async close() {
			await pool.end();
			await stack.close();
			await mailSink.stop();
		},
	};
}

/** Starts the stack on a PostgreSQL cluster and a Redis of its own, which a test may crash. */
export async function startIsolatedStack() {
	const parts = [];

	async function close() {
		for (const part of parts.reverse()) {
			await part.close();
		}
	}

	try {
		parts.push(await startPostgres());
		parts.push(await startRedis());
		const [postgres, redis] = parts;
		parts.push(await startFaultStack({ DATABASE_URL: postgres.url, REDIS_URL: redis.url }));
		return { ...parts.at(-1), postgres, redis, close };
	} catch (error) {
		await close();
		throw error;
	}
}
