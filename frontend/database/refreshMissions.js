import { buildMissionView, getListPosition, summarizeMission } from "../domain/missionView.js";
import { isClosed } from "../domain/status.js";
import { groupBy } from "../utils/groupBy.js";
import { getStoredMissions, markMissionsRemoved, upsertMission } from "./missions.js";
import { listMissionOperations } from "./operations.js";
import { saveOwnPayments } from "./ownPayments.js";
import { confirmUpload, listMissionUploads } from "./uploads.js";

/**
 * Rebuilds the rows that the screens read, after a change to a mission's operations or uploads
 * (`missionIds`) or the arrival of server records. A record older than the stored one is ignored.
 *
 * @returns `{mission, previous}` for each new server record; `previous` is the `{status,
 * assigneeId, isDropOffSigned}` that the phone showed before, or null
 */
export async function refreshMissions(connection, actor, { missionIds = [], serverRecords = [] }) {
	const receivedRecords = new Map(serverRecords.map((record) => [record.id, record]));
	const ids = [...new Set([...missionIds, ...receivedRecords.keys()])];
	if (ids.length === 0) {
		return [];
	}
	const storedMissions = await getStoredMissions(connection, ids);
	const operations = groupByMission(await listMissionOperations(connection, ids));
	const uploads = groupByMission(await listMissionUploads(connection, ids));
	const changes = [];

	for (const id of ids) {
		const stored = storedMissions.get(id);
		const row = mergeServerRecord(stored, receivedRecords.get(id));
		const sources = {
			serverRecord: row.serverRecord,
			operations: operations.get(id) ?? [],
			uploads: uploads.get(id) ?? [],
		};
		const mission = await buildSettledView(connection, actor, sources, row.isRemoved);
		if (!mission) {
			await markMissionsRemoved(connection, [id]);
			continue;
		}
		const previous = stored && !stored.isRemoved ? stored : null;
		await upsertMission(connection, {
			...row,
			mission,
			summary: summarizeMission(mission),
			position: getListPosition(mission, actor.user.id),
			isNewCancellation:
				mission.status === "cancelled" &&
				previous?.assigneeId === actor.user.id &&
				!["cancelled", "refused"].includes(previous.status),
		});
		if (row.serverRecord !== stored?.serverRecord && row.serverRecord) {
			await saveOwnPayments(connection, listPaymentsOfUser(row.serverRecord, actor.user.id));
			changes.push({
				mission,
				previous: previous && {
					status: previous.status,
					assigneeId: previous.assigneeId,
					isDropOffSigned: Boolean(previous.serverRecord?.dropOff?.signedAt),
				},
			});
		}
	}
	return changes;
}

function listPaymentsOfUser({ payments, reference }, userId) {
	return payments
		.filter(({ createdBy }) => createdBy === userId)
		.map((payment) => ({ ...payment, reference }));
}

function mergeServerRecord(stored, received) {
	if (received && received.changeSequence >= (stored?.changeSequence ?? 0)) {
		return { serverRecord: received, changeSequence: received.changeSequence, isRemoved: false };
	}
	return {
		serverRecord: stored?.serverRecord ?? null,
		changeSequence: stored?.changeSequence ?? null,
		isRemoved: stored?.isRemoved ?? false,
	};
}

/**
 * Builds the view. An unconfirmed PDF goes to the platform only once no screen can ask about it:
 * its mission closed or left, or its arrival was rejected.
 */
async function buildSettledView(connection, actor, sources, isRemoved) {
	const mission = buildMissionView(sources, actor);
	const isHeld =
		mission && !isRemoved && !isClosed(mission) && mission.assigneeId === actor.user.id;
	const canBeConfirmed = (upload) => isHeld && mission.documents.some(({ id }) => id === upload.id);
	const unconfirmedUploads = sources.uploads.filter(
		(upload) => upload.state === "unconfirmed" && !canBeConfirmed(upload),
	);
	if (unconfirmedUploads.length === 0) {
		return mission;
	}
	for (const upload of unconfirmedUploads) {
		await confirmUpload(connection, upload, []);
	}
	const uploads = await listMissionUploads(connection, [unconfirmedUploads[0].missionId]);
	return buildMissionView({ ...sources, uploads }, actor);
}

function groupByMission(items) {
	return groupBy(items, (item) => item.missionId);
}
