import { applySyncOp } from "../domain/applySyncOp.js";
import { MINUTE_MS } from "../utils/time.js";
import { COMPANY, START_TIME_MS } from "./scriptedServer.js";
import { MISSION_INPUT } from "./startPhone.js";

export const ALEX = { id: "user-alex", displayName: "Alex Morgan" };
export const SAM = { id: "user-sam", displayName: "Sam Okafor" };

let changeSequence = 1000;

export function getServerInstant(minutesFromStart = 0) {
	return new Date(START_TIME_MS + minutesFromStart * MINUTE_MS).toISOString();
}

/** Returns the server's record of a repair that Alex, the signed-in user, has accepted. */
export function createMissionRecord(overrides) {
	const payload = { ...MISSION_INPUT, reference: "PF-204518", createdAt: getServerInstant(-12) };
	const creation = {
		id: "event-1",
		entity: "mission",
		entityId: "mission-1",
		op: "create",
		version: 1,
		payload,
	};
	return { ...applySyncOp(null, creation, { user: ALEX, company: COMPANY }), ...overrides };
}

/** Returns a mission whose transfer was requested at the server's start time. */
export function createTransferringRecord({ from, to }) {
	const transfer = {
		id: "transfer-1",
		fromUserId: from.id,
		fromUserName: from.displayName,
		toUserId: to.id,
		toUserName: to.displayName,
		reason: "You are closer",
		state: "pending",
		previousStatus: "accepted",
		expiresAt: getServerInstant(10),
	};
	return createMissionRecord({
		status: "transferring",
		assigneeId: from.id,
		transfers: [transfer],
	});
}

export function createTechnician(displayName, overrides) {
	return {
		id: `user-${displayName.split(" ")[0].toLowerCase()}`,
		displayName,
		availability: "available",
		lastLocation: { lat: 53.8, lng: -1.5, at: getServerInstant(-3) },
		lastOnlineAt: getServerInstant(),
		roadDistance: null,
		...overrides,
	};
}

/** Delivers a record in the phone's next pull. */
export async function receiveMission(phone, record) {
	changeSequence += 1;
	phone.server.nextPage = { missions: [{ ...record, changeSequence }] };
	await phone.settle();
}

/** Answers each URL of `responses` with its value, and merges `user` into every pull. */
export function scriptServer({ server }, { responses = {}, user }) {
	server.intercept = (request, respond) => {
		const response = responses[request.url] ?? respond(request);
		if (request.url === "/missions") {
			Object.assign(response.data.user, user);
		}
		return response;
	};
}
