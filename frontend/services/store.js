import { getMission } from "../database/missions.js";
import {
	deleteOperations,
	insertOperation,
	listMissionOperations,
} from "../database/operations.js";
import { refreshMissions } from "../database/refreshMissions.js";
import { applySyncOp } from "../domain/applySyncOp.js";
import { AppError } from "../domain/errors.js";
import { mergePatch } from "../domain/missionPatch.js";
import { createEmitter } from "../utils/observable.js";
import { predictAvailability } from "./availability.js";

/** The one path of a user's writes to a mission: its SyncOps and its row commit together. */
export function createStore({ adapters, database, profile }) {
	const localWrites = createEmitter();
	const retainers = new Set();

	function createWriter(connection, missionId) {
		const refresh = () => refreshMissions(connection, profile.get(), { missionIds: [missionId] });

		async function requireMission() {
			const mission = await getMission(connection, missionId);
			if (!mission) {
				throw new AppError("not_found", `mission ${missionId} is not stored`);
			}
			return mission;
		}

		async function enqueue({ entity, entityId = missionId, op, payload }) {
			const queuedOperations = await listMissionOperations(connection, [missionId]);
			const previous = await getMission(connection, missionId);
			const serverVersion = previous?.version ?? 0;
			const operation = {
				id: adapters.createUuid(),
				missionId,
				entity,
				entityId,
				op,
				payload,
				version: Math.max(serverVersion, ...queuedOperations.map(({ version }) => version)) + 1,
				createdAt: new Date(adapters.clock.now()).toISOString(),
			};
			const lastOperation = queuedOperations.at(-1);
			if (canMerge(lastOperation, operation)) {
				await deleteOperations(connection, [lastOperation.id]);
				operation.payload = mergePatch(lastOperation.payload, payload);
			}
			await insertOperation(connection, operation);
			await refresh();
			const actor = profile.get();
			const mission = applySyncOp(previous, operation, actor);
			if (mission) {
				await predictAvailability(connection, actor.user.id, { previous, mission });
			}
			return operation;
		}

		return { connection, requireMission, enqueue, refresh };
	}

	return {
		/**
		 * Runs `task(writer)` in one transaction, then starts a sync. `writer.requireMission()`
		 * includes each earlier `writer.enqueue({entity, entityId, op, payload})`. After a direct
		 * change through `writer.connection`, call `writer.refresh()`.
		 */
		async writeMission(missionId, task) {
			const result = await database.write((connection) =>
				task(createWriter(connection, missionId)),
			);
			localWrites.emit();
			return result;
		},
		/** Runs `task(connection)` in one transaction, for a write that belongs to no mission. */
		async write(task) {
			await database.write(task);
			localWrites.emit();
		},
		subscribe: localWrites.subscribe,
		/**
		 * Keeps a removed or old mission stored until the returned function is called, so that a
		 * capture in progress still has a mission to be saved to.
		 */
		retainMission(missionId) {
			const retainer = { missionId };
			retainers.add(retainer);
			return () => retainers.delete(retainer);
		},
		isRetained: (missionId) => [...retainers].some((retainer) => retainer.missionId === missionId),
	};
}

function canMerge(earlier, later) {
	return (
		later.op === "update" &&
		later.entity !== "payment" &&
		earlier?.op === "update" &&
		earlier.entityId === later.entityId &&
		!earlier.isSent
	);
}
