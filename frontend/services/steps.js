import { AppError } from "../domain/errors.js";
import { getMissingRequirements } from "../domain/finishRequirements.js";
import { normalizeEmail } from "../domain/input.js";
import {
	getAllowedStatuses,
	getNextStop,
	getWorkStatus,
	hasReachedStatus,
} from "../domain/status.js";
import { queueDocument } from "./documents.js";
import { enqueueMissionUpdate } from "./missions.js";

/** The assignee's status moves. Repeating a move that is already made changes nothing. */
export function createStepService({ adapters, store, profile, position, socket }) {
	/** Returns the event, or null when the mission is already at or past `toStatus`. */
	async function writeTransition(writer, toStatus, details = {}) {
		const mission = await writer.requireMission();
		const fromStatus = getWorkStatus(mission);
		if (fromStatus === toStatus || hasReachedStatus(mission, toStatus)) {
			return null;
		}
		if (mission.isRemoved || mission.assigneeId !== profile.get().user.id) {
			throw new AppError("stale_assignment", `mission ${mission.id} has another assignee`);
		}
		if (!getAllowedStatuses(mission.type, fromStatus).includes(toStatus)) {
			throw new AppError("invalid_transition", `cannot move from ${fromStatus} to ${toStatus}`);
		}
		const move = { fromStatus, toStatus, ...position.getEventStamp() };
		const { id } = await writer.enqueue({
			entity: "mission",
			op: "transition",
			payload: { ...move, assignmentVersion: mission.assignmentVersion, ...details },
		});
		return { id, missionId: mission.id, type: "transition", ...move };
	}

	async function writeTransitionWithDocument(writer, toStatus, { kind, addresses, state }) {
		const recipients = [...new Set(addresses.map((text) => normalizeEmail(text ?? "")))].filter(
			Boolean,
		);
		const document = { id: adapters.createUuid(), recipients };
		const event = await writeTransition(writer, toStatus, { document });
		if (event) {
			await queueDocument(writer, adapters, { ...document, kind, state });
		}
		return event;
	}

	async function commitMove(missionId, write) {
		const event = await store.writeMission(missionId, write);
		if (event) {
			adapters.haptics.notifySuccess();
			socket.send("mission:event", event);
		}
	}

	const moveTo = (missionId, toStatus, details) =>
		commitMove(missionId, (writer) => writeTransition(writer, toStatus, details));

	return {
		accept: (missionId) => moveTo(missionId, "accepted"),
		refuse: (missionId, reason) => moveTo(missionId, "refused", { reason }),
		startWork: (missionId) => moveTo(missionId, "in_progress"),
		loadVehicle: (missionId) => moveTo(missionId, "loaded"),
		deliverVehicle: (missionId) => moveTo(missionId, "delivered"),

		/** Sets off if the mission is `accepted`, then hands the next stop to the navigation app. */
		async navigate(mission) {
			if (mission.status === "accepted" && mission.assigneeId === profile.get().user.id) {
				await moveTo(mission.id, "en_route");
			}
			const { name, address, lat, lng } = getNextStop(mission);
			await adapters.linking.openNavigation({ lat, lng, address: address || name });
		},

		/** The first arrival also creates the pickup record, which waits for the user's confirmation. */
		arrive: (missionId) =>
			commitMove(missionId, async (writer) => {
				await writeTransition(writer, "en_route");
				const { documents, member } = await writer.requireMission();
				if (documents.some((document) => document.kind === "pickup" && !document.isLate)) {
					return writeTransition(writer, "on_site");
				}
				const document = { kind: "pickup", addresses: [member.email], state: "unconfirmed" };
				return writeTransitionWithDocument(writer, "on_site", document);
			}),

		/** Applies `patch`, which adds missing e-mail addresses, then finishes and queues the report. */
		finish: (missionId, patch = {}) =>
			commitMove(missionId, async (writer) => {
				const current = await writer.requireMission();
				if (current.status === "finished") {
					return null;
				}
				const missing = getMissingRequirements(current);
				if (missing.length > 0) {
					throw new AppError("finish_requirements_missing", `missing: ${missing.join(", ")}`);
				}
				await enqueueMissionUpdate(writer, patch);
				const { member, destination } = await writer.requireMission();
				const addresses = [member.email, destination?.email];
				const document = { kind: "report", addresses, state: "pending" };
				return writeTransitionWithDocument(writer, "finished", document);
			}),

		/** Asks the platform to cancel. `problem` is a ProblemKind. */
		reportProblem: (missionId, { problem, reason = "" }) =>
			store.writeMission(missionId, (writer) =>
				writer.enqueue({
					entity: "missionEvent",
					entityId: adapters.createUuid(),
					op: "create",
					payload: {
						missionId,
						type: "problemReported",
						problem,
						reason,
						...position.getEventStamp(),
					},
				}),
			),
	};
}
