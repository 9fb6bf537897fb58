import { randomUUID } from "node:crypto";
import { DAY_MS } from "../../frontend/utils/time.js";
import { requireFound } from "./problem.js";

const LINK_LIFETIME_MS = 7 * DAY_MS;

/** `purpose` is the first segment of the link's path: "track" or "sign". */
export function issueLink({ state, company }, mission, purpose, recipient) {
	const path = `/${purpose}/${randomUUID()}`;
	state.linksByPath.set(path, { company, mission, recipient });
	return {
		url: state.url + path,
		expiresAt: new Date(Date.now() + LINK_LIFETIME_MS).toISOString(),
	};
}

export function getLink({ state, parameters }, purpose) {
	return requireFound(state.linksByPath.get(`/${purpose}/${parameters.token}`), "link");
}
