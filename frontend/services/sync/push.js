import {
	deleteOperations,
	listSendableOperations,
	markOperationsSent,
	postponeOperation,
	rejectOperation,
} from "../../database/operations.js";
import { getOperationPayments, saveOwnPayments } from "../../database/ownPayments.js";
import { refreshMissions } from "../../database/refreshMissions.js";
import { deleteUpload } from "../../database/uploads.js";
import { isTemporaryError } from "../../domain/errors.js";
import { getChangedFields, isEmptyPatch } from "../../domain/missionPatch.js";
import { isMissionCreation } from "../../domain/missionView.js";
import { isDispatcher } from "../../domain/modules.js";
import { isIncomingTransfer } from "../../domain/status.js";
import { saveAvailability } from "../profile.js";
import { planRetry, recordFailure } from "./failures.js";

const MAX_BATCH_COUNT = 500;
// A UTF-16 code unit takes at most 3 bytes of UTF-8, so a batch stays within 1 MiB.
const MAX_BATCH_LENGTH = Math.floor((1024 * 1024) / 3);

/** Sends the queue in order until nothing is sendable or a request fails. */
export async function pushOperations(context) {
	const { adapters, database } = context;
	let maxCount = MAX_BATCH_COUNT;
	for (;;) {
		const batch = await claimBatch(context, maxCount);
		if (batch.length === 0) {
			return;
		}
		let response;
		try {
			response = await sendBatch(context.api, batch);
		} catch (error) {
			recordFailure(adapters, "push", error);
			if (isTemporaryError(error)) {
				await database.write((connection) => postponeBatch(connection, context, batch, error));
				return;
			}
			if (batch.length > 1) {
				// The whole request was refused. Sending singly finds the operation that caused it.
				maxCount = 1;
				continue;
			}
			const result = { id: batch[0].id, code: error.code, errors: error.fieldErrors };
			response = { results: [{ ...result, outcome: "rejected" }], missions: [] };
		}
		await saveResponse(context, batch, response);
	}
}

/** Marks the next batch as sent before it leaves, so that no later edit merges into it. */
async function claimBatch({ database, getRetryTime }, maxCount) {
	const nowMs = getRetryTime();
	const isEmpty = await database.read(
		async (connection) => (await listSendableOperations(connection, nowMs, 1)).length === 0,
	);
	if (isEmpty) {
		return [];
	}
	return database.write(async (connection) => {
		const batch = takeBatch(await listSendableOperations(connection, nowMs, maxCount));
		await markOperationsSent(
			connection,
			batch.map(({ id }) => id),
		);
		return batch;
	});
}

/** A payment has its own route, so it travels alone. */
function takeBatch(operations) {
	let totalLength = 0;
	const endIndex = operations.findIndex((operation, index) => {
		totalLength += JSON.stringify(operation).length;
		const hasPayment = operation.entity === "payment" || operations[0].entity === "payment";
		return index > 0 && (hasPayment || totalLength > MAX_BATCH_LENGTH);
	});
	return endIndex === -1 ? operations : operations.slice(0, endIndex);
}

function sendBatch(api, batch) {
	if (batch[0].entity === "payment") {
		return api.recordPayment(batch[0].id, batch[0].payload);
	}
	return api.pushOperations(
		batch.map(({ id, entity, entityId, op, payload, version }) => ({
			id,
			entity,
			entityId,
			op,
			payload,
			version,
		})),
	);
}

async function postponeBatch(connection, context, batch, error) {
	for (const operation of batch) {
		await postponeOperation(connection, operation.id, planRetry(context, operation, error));
	}
}

async function saveResponse(context, batch, response) {
	const { adapters, database, profile, filePaths, events } = context;
	const { applied, rejected, postponed } = classifyResults(batch, response);
	const deletedMedia = applied
		.filter(({ op }) => op === "delete")
		.map(({ missionId, entityId }) => ({ missionId, id: entityId }));
	const availability = applied.findLast(({ entity }) => entity === "user")?.payload.availability;

	const changes = await database.write(async (connection) => {
		await deleteOperations(
			connection,
			applied.map(({ id }) => id),
		);
		for (const operation of rejected) {
			await rejectOperation(connection, operation.id, operation.rejection);
		}
		await postponeBatch(connection, context, postponed, { code: "service_unavailable" });
		for (const media of deletedMedia) {
			await deleteUpload(connection, media.id);
		}
		// The answer has no record of a mission that has gone to someone else.
		const payments = await getOperationPayments(connection, applied, profile.get().company);
		await saveOwnPayments(connection, payments);
		if (availability) {
			await saveAvailability(connection, availability);
		}
		return refreshMissions(connection, profile.get(), {
			missionIds: batch.map(({ missionId }) => missionId).filter(Boolean),
			serverRecords: response.missions.filter((mission) => isInPullScope(mission, profile.get())),
		});
	});

	changes.forEach(events.missionChanges.emit);
	if (rejected.length > 0) {
		events.rejections.emit(rejected.map(({ rejection }) => rejection));
	}
	for (const media of deletedMedia) {
		await adapters.files.remove(filePaths.getMediaDirectory(media));
	}
}

/**
 * A push that the server answers while the user is briefly a dispatcher can return any mission. No
 * pull with a technician's cursor would ever update or remove it.
 */
function isInPullScope(mission, { user, company }) {
	return (
		isDispatcher(company, user) ||
		mission.assigneeId === user.id ||
		isIncomingTransfer(mission, user.id)
	);
}

function classifyResults(batch, { results, missions }) {
	const resultsById = new Map(results.map((result) => [result.id, result]));
	const groups = { applied: [], rejected: [], postponed: [] };
	const uncreatedMissionIds = new Set();
	for (const operation of batch) {
		if (uncreatedMissionIds.has(operation.missionId)) {
			// These stay queued behind their rejected creation until the user corrects it.
			continue;
		}
		const result = resultsById.get(operation.id) ?? { outcome: "retry" };
		const rejection = getRejection(operation, result, missions);
		if (rejection) {
			groups.rejected.push({ ...operation, rejection });
			if (isMissionCreation(operation)) {
				uncreatedMissionIds.add(operation.missionId);
			}
		} else {
			groups[result.outcome === "applied" ? "applied" : "postponed"].push(operation);
		}
	}
	return groups;
}

/** An edit that lost a field to another writer is kept too, unless both wrote the same value. */
function getRejection(operation, result, missions) {
	if (result.outcome === "rejected") {
		return { code: result.code, fieldErrors: result.errors ?? [] };
	}
	if (!result.supersededFields?.length) {
		return null;
	}
	// The answer to a replay has no record once the mission has left the user.
	const mission = missions.find(({ id }) => id === operation.missionId);
	if (mission && isEmptyPatch(getChangedFields(mission, operation.payload))) {
		return null;
	}
	return { code: "superseded", fieldErrors: result.supersededFields.map((field) => ({ field })) };
}
