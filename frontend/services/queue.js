import { deleteMission, getMissionReferences } from "../database/missions.js";
import {
	deleteOperations,
	getOperation,
	insertOperation,
	listMissionOperations,
	listOperations,
} from "../database/operations.js";
import { countMissionRejections, countQueue } from "../database/queue.js";
import { deleteUpload, getUpload, listUnsentUploads, setUploadState } from "../database/uploads.js";
import { mergePatch } from "../domain/missionPatch.js";
import { isMissionCreation } from "../domain/missionView.js";
import { describeOperation, describeUpload } from "../domain/queueItems.js";

/**
 * Corrects a rejected creation with `patch` and queues it again with its later operations. They
 * take new IDs, because the server answers a known ID with its recorded rejection.
 */
export async function requeueRejectedCreation(writer, adapters, patch) {
	const { id: missionId, creationRejection } = await writer.requireMission();
	const { typeData, ...details } = patch;
	// No form edits the link, and a refused one names a repair that the server does not hold.
	if (creationRejection?.fieldErrors?.some(({ field }) => field === "repairMissionId")) {
		details.repairMissionId = null;
	}
	for (const operation of await listMissionOperations(writer.connection, [missionId])) {
		const payload = isMissionCreation(operation)
			? mergePatch(operation.payload, details)
			: operation.payload;
		await deleteOperations(writer.connection, [operation.id]);
		await insertOperation(writer.connection, { ...operation, id: adapters.createUuid(), payload });
	}
	await writer.refresh();
}

/** The pending queue and its "Needs attention" items, as `describeOperation` words them. */
export function createQueueService({ adapters, database, store, profile, filePaths }) {
	async function listItems(connection) {
		const { company } = profile.get();
		const operations = await listOperations(connection);
		const items = [
			...operations.map((operation) => describeOperation(operation, company)),
			...(await listUnsentUploads(connection)).map(describeUpload),
		];
		const missionIds = [...new Set(items.map((item) => item.missionId))];
		const missions = await getMissionReferences(connection, missionIds);
		return items.map((item) => ({ ...item, mission: missions.get(item.missionId) ?? null }));
	}

	async function retryOperation(writer, id) {
		const operation = await getOperation(writer.connection, id);
		if (!operation?.rejection) {
			return;
		}
		if (isMissionCreation(operation)) {
			await requeueRejectedCreation(writer, adapters, {});
			return;
		}
		await deleteOperations(writer.connection, [id]);
		await writer.enqueue(operation);
	}

	async function retryUpload(writer, id) {
		const upload = await getUpload(writer.connection, id);
		if (upload?.state === "rejected") {
			await setUploadState(writer.connection, upload, "pending");
			await writer.refresh();
		}
	}

	/** Returns the directory whose files the discarded operation leaves without a record. */
	async function discardOperation(writer, id) {
		const operation = await getOperation(writer.connection, id);
		if (!operation?.rejection) {
			return null;
		}
		const { entity, entityId, op, missionId } = operation;
		if (isMissionCreation(operation)) {
			await deleteMission(writer.connection, missionId);
			return filePaths.getMissionDirectory(missionId);
		}
		await deleteOperations(writer.connection, [id]);
		if (entity === "media" && op === "create") {
			await deleteUpload(writer.connection, entityId);
			return filePaths.getMediaDirectory({ missionId, id: entityId });
		}
		return null;
	}

	async function discardUpload(writer, id) {
		await deleteUpload(writer.connection, id);
		await writer.refresh();
		return null;
	}

	return {
		/** Returns `{pendingCount, attentionCount}`. */
		count: () => database.read(countQueue),

		countRejections: (missionId) =>
			database.read((connection) => countMissionRejections(connection, missionId)),
		/** Returns each item with its `mission`, which is `{reference, plate}` or null. */
		list: () => database.read(listItems),
		retry: ({ id, missionId, source }) =>
			store.writeMission(missionId, (writer) =>
				source === "upload" ? retryUpload(writer, id) : retryOperation(writer, id),
			),
		/** Drops a rejected item. Discarding a rejected creation deletes the mission and its files. */
		async discard({ id, missionId, source }) {
			const directory = await store.writeMission(missionId, (writer) =>
				source === "upload" ? discardUpload(writer, id) : discardOperation(writer, id),
			);
			if (directory) {
				await adapters.files.remove(directory);
			}
		},
	};
}
