import { getEntry, setEntry } from "../../database/entries.js";
import { archiveGarages } from "../../database/garages.js";
import {
	deleteMission,
	listExpiredMissionIds,
	listMissionIdsAbsentFromReset,
	markMissionsRemoved,
	startCursorReset,
} from "../../database/missions.js";
import { deleteOldOwnPayments } from "../../database/ownPayments.js";
import { refreshMissions } from "../../database/refreshMissions.js";
import { requeueLostUploads } from "../../database/uploads.js";
import { CLOSED_RETENTION_MS } from "../../domain/status.js";
import { saveProfile } from "../profile.js";

// Taps wait behind the transaction that saves a page, so pages stay small.
const PAGE_SIZE = 100;

/** Pulls every page of changes, and returns `{syncedAt, clockOffsetMs}`. */
export async function pullMissions(context) {
	const { adapters, api, database, events } = context;
	let cursor = await database.read((connection) => getEntry(connection, "cursor"));
	const isFirstPull = cursor === null;
	for (;;) {
		const page = await api.pullMissions({ since: cursor ?? undefined, limit: PAGE_SIZE });
		const syncedAt = adapters.clock.now();
		const lastPull = { syncedAt, clockOffsetMs: Date.parse(page.serverTime) - syncedAt };
		const changes = await database.write(async (connection) => {
			await setEntry(connection, "lastPull", lastPull);
			return savePage(connection, context, page);
		});
		if (!isFirstPull) {
			changes.forEach(events.missionChanges.emit);
		}
		if (!page.hasMore) {
			return lastPull;
		}
		cursor = page.cursor;
	}
}

async function savePage(connection, context, page) {
	await saveProfile(connection, page);
	await setEntry(connection, "cursor", page.cursor);
	if (page.isCursorReset) {
		await startCursorReset(connection);
	}
	await requeueLostUploads(connection, listIdsWithoutFile(page.missions));
	const changes = await refreshMissions(connection, page, { serverRecords: page.missions });
	const absentIds = page.hasMore ? [] : await listMissionIdsAbsentFromReset(connection);
	const removedIds = [...page.removedIds, ...absentIds];
	await markMissionsRemoved(connection, removedIds);
	await refreshMissions(connection, page, { missionIds: removedIds });
	if (!page.hasMore) {
		await deleteExpiredMissions(connection, context, Date.parse(page.serverTime));
		await deleteOldOwnPayments(connection, Date.parse(page.serverTime));
	}
	return changes;
}

function listIdsWithoutFile(missions) {
	return missions
		.flatMap(({ media, documents }) => [...media, ...documents])
		.filter(({ remoteKey }) => !remoteKey)
		.map(({ id }) => id);
}

async function deleteExpiredMissions(connection, { adapters, filePaths, store }, serverTimeMs) {
	const ids = await listExpiredMissionIds(connection, serverTimeMs - CLOSED_RETENTION_MS);
	await archiveGarages(connection, ids);
	for (const id of ids) {
		if (!store.isRetained(id)) {
			await adapters.files.remove(filePaths.getMissionDirectory(id));
			await deleteMission(connection, id);
		}
	}
}
