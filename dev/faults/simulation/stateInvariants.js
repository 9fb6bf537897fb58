import assert from "node:assert/strict";
import { listShownMissions } from "./phone.js";

// The protocol's table, written out so that it shares no code with either implementation.
const WORK_MOVES = {
	assigned: ["accepted", "refused", "assigned"],
	refused: ["assigned"],
	accepted: ["en_route"],
	en_route: ["on_site"],
	on_site: ["in_progress"],
	loaded: ["delivered"],
	delivered: ["finished"],
};

function listAllowedStatuses(type, previousMove, move) {
	const status = previousMove.toStatus;
	if (status === "finished" || status === "cancelled") {
		return [];
	}
	if (status === "transferring") {
		const suspendedStatus = previousMove.fromStatus;
		const isVehicleMoved = suspendedStatus === "loaded" || suspendedStatus === "delivered";
		const isRestarted = move.transferState === "accepted" && !isVehicleMoved;
		return [isRestarted ? "accepted" : suspendedStatus, "cancelled"];
	}
	const workMoves = WORK_MOVES[status] ?? [type === "repair" ? "finished" : "loaded"];
	return [...workMoves, "cancelled", ...(status === "refused" ? [] : ["transferring"])];
}

export function checkStatusMoves({ missions }) {
	for (const { type, status, events } of missions.values()) {
		const moves = events.filter((event) => event.type === "created" || event.type === "transition");
		for (const [index, move] of moves.slice(1).entries()) {
			assert.equal(move.fromStatus, moves[index].toStatus, "A move starts from another status");
			assert.ok(
				listAllowedStatuses(type, moves[index], move).includes(move.toStatus),
				`The move from ${move.fromStatus} to ${move.toStatus} is not in the transition table`,
			);
		}
		assert.equal(status, moves.at(-1).toStatus, "The status is not that of the last move");
	}
}

export function checkRecordsAreUnique({ missions }) {
	for (const mission of missions.values()) {
		for (const name of ["events", "media", "documents", "payments", "transfers"]) {
			const ids = mission[name].map(({ id }) => id);
			assert.equal(new Set(ids).size, ids.length, `An ID is repeated in ${name}`);
		}
		const kinds = mission.documents.filter(({ isLate }) => !isLate).map(({ kind }) => kind);
		assert.equal(new Set(kinds).size, kinds.length, "A mission has two documents of one kind");
	}
}

export function checkMail({ missions, messages, sends, company, hasOutages }) {
	for (const { status, documents } of missions.values()) {
		assert.equal(
			documents.some(({ kind, isLate }) => kind === "report" && !isLate),
			status === "finished",
			"Exactly the finished missions have a report",
		);
		for (const { id, sendState } of documents) {
			assert.equal(sendState, "sent", `Document ${id} is ${sendState}`);
		}
	}
	const countMessageIds = (items) => new Set(items.map(({ messageId }) => messageId)).size;
	const platformPdfs = messages.filter(
		({ hasPdf, recipient }) => hasPdf && recipient === company.platformEmail,
	);
	assert.equal(countMessageIds(platformPdfs), sends.length, "The platform gets one PDF per send");
	if (!hasOutages) {
		assert.equal(countMessageIds(messages), messages.length, "An e-mail was delivered twice");
	}
}

function isVisibleTo(mission, user) {
	const isOffered = mission.transfers.some(
		({ state, toUserId }) => state === "pending" && toUserId === user.id,
	);
	const isDispatcher = user.role === "dispatcher" && user.module_overrides.dispatch !== false;
	return isDispatcher || isOffered || mission.assigneeId === user.id;
}

function toServerRecord({ creationRejection, documents, ...mission }) {
	return { ...mission, documents: documents.map(({ upload, ...document }) => document) };
}

export async function checkPhonesEqualServer({ phones, missions, users }) {
	for (const { user: phoneUser, services, device } of phones) {
		const user = users.find(({ id }) => id === phoneUser.id);
		const shown = await listShownMissions(services);
		const actual = new Map(shown.map((mission) => [mission.id, toServerRecord(mission)]));
		const expected = new Map([...missions].filter(([, mission]) => isVisibleTo(mission, user)));
		assert.deepEqual(actual, expected);
		assert.equal(services.profile.get().user.availability, user.availability);
		assert.deepEqual(device.crashReports, []);
	}
}
