import { createHash, createHmac, randomUUID } from "node:crypto";
import { createJsonClient } from "../support/sendRequest.js";

const MODULES = { payments: true, dispatch: true, sketches: true, paperForm: true };
const ROLES = ["technician", "technician", "dispatcher", "admin"];
const TOKEN_LIFETIME_SECONDS = 3600;

const INSERT_COMPANY = `
	WITH company AS (
		INSERT INTO companies (id, name, modules, platform_email, currency, platform_key_hash)
		VALUES ($1, 'Northgate Recovery', $2, $3, 'GBP', $4)
	), counter AS (
		INSERT INTO company_counters (company_id) VALUES ($1)
	)
	INSERT INTO users (id, company_id, display_name, email, password_hash, role, card_terminal_id)
	SELECT id, $1, name, email, '', role, id
	FROM json_to_recordset($5) AS (id uuid, name text, email text, role text)`;

const SELECT_DUE_JOB = `
	SELECT FROM jobs
	WHERE payload ->> 'companyId' = $1 AND starts_with(kind, $2) AND (attempts > 0 OR run_at <= now())
	LIMIT 1`;

function signToken(claims, secret) {
	const content = [{ alg: "HS256", typ: "JWT" }, claims]
		.map((part) => Buffer.from(JSON.stringify(part)).toString("base64url"))
		.join(".");
	return `${content}.${createHmac("sha256", secret).update(content).digest("base64url")}`;
}

function createPlatform(sendJson) {
	return {
		listMissions: async () => (await sendJson("GET", "")).missions,
		createMission: (input) => sendJson("POST", "", input),
		updateMission: (id, patch) => sendJson("PATCH", `/${id}`, patch),
		assignMission: (id, assigneeId) => sendJson("POST", `/${id}/assign`, { assigneeId }),
		cancelMission: (id, reason) => sendJson("POST", `/${id}/cancel`, { reason }),
	};
}

/**
 * Creates a company with two technicians, a dispatcher and an administrator. A user's ID is also the
 * ID of their card terminal. It uses SQL and signed tokens, because the `layby` subcommands and
 * bcrypt would cost ten times as much as the rest of a history.
 */
export async function createCompany({ pool, server, environment }) {
	const id = randomUUID();
	const domain = `${id}.example`;
	const platformEmail = `platform@${domain}`;
	const platformKey = `lbk_${randomUUID()}`;
	const users = ROLES.map((role, index) => ({
		id: randomUUID(),
		name: `User ${index}`,
		email: `user${index}@${domain}`,
		role,
	}));
	const keyHash = createHash("sha256").update(platformKey).digest();
	await pool.query(INSERT_COMPANY, [id, MODULES, platformEmail, keyHash, JSON.stringify(users)]);

	const selectRows = async (sql) => (await pool.query(sql, [id])).rows;
	const updateUser = (user, assignment) =>
		pool.query(`UPDATE users SET ${assignment} WHERE id = $1`, [user.id]);

	return {
		id,
		domain,
		platformEmail,
		platformKey,
		technicians: users.slice(0, 2),
		dispatcher: users[2],
		administrator: users[3],
		platform: createPlatform(createJsonClient(`${server.url}/platform/missions`, platformKey)),
		/** Runs `sql` with the company's ID as `$1`. */
		selectRows,
		/** Returns the Session that a sign-in returns. */
		async createSession(user) {
			const { rows } = await pool.query("SELECT token_version FROM users WHERE id = $1", [user.id]);
			const exp = Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS;
			const claims = { sub: user.id, ver: rows[0].token_version, exp };
			const token = signToken(claims, environment.JWT_SECRET);
			return createJsonClient(server.url, token)("POST", "/auth/refresh", {});
		},
		revokeSessions: (user) => updateUser(user, "token_version = token_version + 1"),
		toggleDispatchModule: (user) =>
			updateUser(
				user,
				`module_overrides = CASE module_overrides WHEN '{}' THEN '{"dispatch": false}' ELSE '{}' END::jsonb`,
			),
		/** Returns whether the jobs whose kind starts with `kindPrefix` have run, or await a deadline. */
		async hasRunDueJobs(kindPrefix = "") {
			const { rowCount } = await pool.query(SELECT_DUE_JOB, [id, kindPrefix]);
			return rowCount === 0;
		},
	};
}
