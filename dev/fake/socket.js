import { isDispatcher } from "../../frontend/domain/modules.js";
import { getPendingTransfer } from "../../frontend/domain/status.js";
import { checkSchema } from "./openapi.js";

/** Tells the phone that its account has changed, so it pulls before it reconnects. */
const POLICY_VIOLATION_CODE = 1008;

export const MAX_MESSAGE_BYTES = 16 * 1024;

function handleMessage(user, socket, { type, data }) {
	user.internal.lastOnlineAt = new Date().toISOString();
	if (type === "ping") {
		socket.send(JSON.stringify({ type: "pong" }));
	} else if (type === "location" || type === "mission:event") {
		checkSchema("Position", data);
		user.lastLocation = { lat: data.lat, lng: data.lng, at: data.at };
	}
}

export function addSocket(user, socket) {
	user.internal.sockets.add(socket);
	user.internal.lastOnlineAt = new Date().toISOString();
	socket.on("close", () => user.internal.sockets.delete(socket));
	socket.on("error", () => socket.terminate());
	socket.on("message", (message) => {
		try {
			handleMessage(user, socket, JSON.parse(message));
		} catch {
			// A malformed message leaves the socket open, so a newer app works with an older server.
		}
	});
}

export function closeSockets(user) {
	user.internal.sockets.forEach((socket) => socket.close(POLICY_VIOLATION_CODE));
}

function listParticipantIds(mission) {
	return mission ? [mission.assigneeId, getPendingTransfer(mission)?.toUserId] : [];
}

function selectEventType(previous, mission, userId) {
	const transferStates = mission.events
		.slice(previous?.events.length)
		.map((event) => event.transferState);
	const isNewAssignment = previous?.assigneeId !== userId || previous.status === "refused";

	if (mission.assigneeId === userId && mission.status === "assigned" && isNewAssignment) {
		return "mission:assigned";
	}
	if (getPendingTransfer(mission)?.toUserId === userId && transferStates.includes("pending")) {
		return "transfer:request";
	}
	return transferStates.includes("expired") ? "transfer:expired" : "mission:updated";
}

/** Tells everyone who saw the mission before the change or sees it now. */
export function announceChange(company, previous, mission) {
	const participantIds = [previous, mission].flatMap(listParticipantIds);
	for (const user of company.internal.users) {
		const isParticipant = participantIds.includes(user.id);
		if (isParticipant || isDispatcher(company, user)) {
			const type = isParticipant ? selectEventType(previous, mission, user.id) : "mission:updated";
			const message = JSON.stringify({ type, data: { missionId: mission.id } });
			user.internal.sockets.forEach((socket) => socket.send(message));
		}
	}
}
