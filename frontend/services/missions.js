import {
	acknowledgeCancellation,
	countMissionsByTab,
	getMission,
	listMissionSummaries,
	listUnseenCancellations,
} from "../database/missions.js";
import { AppError } from "../domain/errors.js";
import { getChangedFields, isEmptyPatch } from "../domain/missionPatch.js";
import { createReference } from "../domain/reference.js";
import { CLOSED_RETENTION_MS } from "../domain/status.js";
import { deleteDraft } from "./drafts.js";
import { requeueRejectedCreation } from "./queue.js";

/** Queues a new mission. `input` gets its `reference` and `createdAt` here. */
export function enqueueMissionCreation(writer, adapters, input) {
	const payload = {
		...input,
		reference: createReference(adapters.createUuid()),
		createdAt: new Date(adapters.clock.now()).toISOString(),
	};
	return writer.enqueue({ entity: "mission", op: "create", payload });
}

/** Queues the part of `patch` that differs from the mission, if any. */
export async function enqueueMissionUpdate(writer, patch) {
	const payload = getChangedFields(await writer.requireMission(), patch);
	if (!isEmptyPatch(payload)) {
		await writer.enqueue({ entity: "mission", op: "update", payload });
	}
}

export function createMissionService({ adapters, database, store, sync }) {
	const getClosedAfterMs = () => sync.getServerTime() - CLOSED_RETENTION_MS;

	return {
		get: (id) => database.read((connection) => getMission(connection, id)),
		/** Returns the first `limit` summaries of `tab`, optionally of one `assigneeId`. */
		list: (filter) =>
			database.read((connection) =>
				listMissionSummaries(connection, { ...filter, closedAfterMs: getClosedAfterMs() }),
			),
		countByTab: (filter) =>
			database.read((connection) =>
				countMissionsByTab(connection, { ...filter, closedAfterMs: getClosedAfterMs() }),
			),
		listUnseenCancellations: () => database.read(listUnseenCancellations),
		acknowledgeCancellation: (id) =>
			database.write((connection) => acknowledgeCancellation(connection, id)),

		/**
		 * Stores a new mission and returns its ID. `input` is a MissionInput with `source` and without
		 * `reference` or `createdAt`. The draft under `draftKey` is deleted in the same transaction.
		 */
		async create(input, { draftKey } = {}) {
			const id = adapters.createUuid();
			await store.writeMission(id, async (writer) => {
				await enqueueMissionCreation(writer, adapters, input);
				if (draftKey) {
					await deleteDraft(writer.connection, draftKey);
				}
			});
			return id;
		},

		/** Applies a MissionPatch. On a rejected creation it also queues the mission again. */
		update: (id, patch) =>
			store.writeMission(id, async (writer) => {
				const mission = await writer.requireMission();
				if (mission.creationRejection) {
					await requeueRejectedCreation(writer, adapters, patch);
				} else if (mission.status === "finished") {
					throw new AppError("mission_closed", `mission ${id} is finished`);
				}
				await enqueueMissionUpdate(writer, patch);
			}),
	};
}
