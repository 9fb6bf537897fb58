import { randomUUID } from "node:crypto";
import { getEffectiveModules } from "../../frontend/domain/modules.js";
import { DAY_MS } from "../../frontend/utils/time.js";
import { Problem } from "./problem.js";
import { closeSockets } from "./socket.js";

const SESSION_LIFETIME_MS = 30 * DAY_MS;

/** Returns `{user, company}` for a session token and `{company}` for a platform key. */
export function authenticate(state, request, securitySchemes) {
	if (securitySchemes.length === 0) {
		return {};
	}
	const credential = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
	const caller = state.callersByCredential.get(credential);
	if (!caller || !securitySchemes.includes(caller.user ? "sessionToken" : "platformKey")) {
		throw new Problem("unauthenticated", "the bearer credential is missing or invalid");
	}
	return caller;
}

export function issueSession(state, user) {
	const token = randomUUID();
	const company = state.companies.get(user.companyId);
	state.callersByCredential.set(token, { user, company });
	const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS).toISOString();
	return { token, expiresAt, user, company };
}

export function revokeSessions(state, user) {
	for (const [credential, caller] of state.callersByCredential) {
		if (caller.user === user) {
			state.callersByCredential.delete(credential);
		}
	}
	closeSockets(user);
}

export function requireModule({ company, user }, moduleName) {
	if (!getEffectiveModules(company, user)[moduleName]) {
		throw new Problem("module_disabled", `the ${moduleName} module is off`);
	}
}

export function requireDispatcher(context) {
	if (context.user.role === "technician") {
		throw new Problem("forbidden", "the dispatcher or admin role is required");
	}
	requireModule(context, "dispatch");
}

export function requireAdmin({ user }) {
	if (user.role !== "admin") {
		throw new Problem("forbidden", "the admin role is required");
	}
}
