import { setTimeout } from "node:timers/promises";
import { Problem } from "./problem.js";

const RETRY_AFTER_SECONDS = 30;

export const FAILURE_CODES = [
	"unauthenticated",
	"forbidden",
	"not_found",
	"payload_too_large",
	"validation_failed",
	"rate_limited",
	"internal_error",
	"service_unavailable",
];

/** The delay and the failure apply to requests whose path starts with `pathPrefix`. */
export const DEFAULT_SWITCHES = {
	isOffline: false,
	delayMs: 0,
	failureCode: "",
	pathPrefix: "/",
	cardOutcome: "approved",
};

export function updateSwitches(state, changes) {
	Object.assign(state.switches, changes);
	if (state.switches.isOffline) {
		state.users.forEach((user) => user.internal.sockets.forEach((socket) => socket.terminate()));
	}
}

export function applySwitches(switches) {
	return async (request, response, next) => {
		if (switches.isOffline) {
			request.socket.destroy();
			return;
		}
		if (request.path.startsWith(switches.pathPrefix)) {
			await setTimeout(switches.delayMs);
			if (switches.failureCode === "rate_limited") {
				response.set("Retry-After", RETRY_AFTER_SECONDS);
			}
			if (switches.failureCode) {
				throw new Problem(switches.failureCode, "the failureCode switch is set");
			}
		}
		next();
	};
}
