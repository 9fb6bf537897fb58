import { applySyncOp } from "./applySyncOp.js";
import { getDropOffStage } from "./dropOff.js";
import { getPendingTransfer, getTab } from "./status.js";

export function isMissionCreation(operation) {
	return operation.entity === "mission" && operation.op === "create";
}

/**
 * Returns what the screens show: the server record with the pending operations and the state of
 * the phone's uploads. A rejected creation still shows, so that the user can correct it.
 */
export function buildMissionView({ serverRecord, operations, uploads }, actor) {
	const mission = operations
		.filter((operation) => !operation.rejection || isMissionCreation(operation))
		.reduce((record, operation) => applySyncOp(record, operation, actor), serverRecord);
	if (!mission) {
		return null;
	}
	const findUpload = (id) => uploads.find((upload) => upload.id === id);
	return {
		...mission,
		creationRejection: operations.find(isMissionCreation)?.rejection ?? null,
		media: mission.media.map((media) => applyMediaUpload(media, findUpload(media.id))),
		documents: mission.documents.map((document) =>
			applyDocumentUpload(document, findUpload(document.id), actor.company),
		),
	};
}

function hasFailed(upload) {
	return upload.state === "rejected" || upload.attempts > 0;
}

function applyMediaUpload(media, upload) {
	if (!upload) {
		return media;
	}
	if (upload.state === "uploaded") {
		return { ...media, uploadState: "uploaded" };
	}
	return { ...media, uploadState: hasFailed(upload) ? "failed" : "pending" };
}

/** Adds `upload`, which is null unless this phone still has to build, confirm or send the PDF. */
function applyDocumentUpload(document, upload, company) {
	if (!upload || upload.state === "uploaded") {
		return { ...document, upload: null };
	}
	return {
		...document,
		recipients: [...new Set([company.platformEmail, ...upload.recipients])],
		deliveries: [],
		sendState: hasFailed(upload) ? "failed" : "queued",
		sentAt: null,
		upload: {
			isBuilt: upload.path !== null,
			isConfirmed: upload.state !== "unconfirmed",
			isRejected: upload.state === "rejected",
			pageCount: upload.pageCount,
			error: upload.error,
		},
	};
}

/** Returns what a list needs: the mission without its step data, events and evidence. */
export function summarizeMission(mission) {
	const { typeData, notes, events, media, documents, payments, ...summary } = mission;
	const pendingTransfer = getPendingTransfer(mission);
	const lastMove = events.findLast((event) => event.toStatus && !event.isLate);
	return {
		...summary,
		transfers: pendingTransfer ? [pendingTransfer] : [],
		statusChangedAt: lastMove?.receivedAt ?? mission.createdAt,
		dropOffStage: getDropOffStage(mission),
		statusReason: lastMove?.reason ?? "",
	};
}

/** Returns the tab of a mission and its ascending sort keys within that tab. */
export function getListPosition(mission, userId) {
	const tab = getTab(mission, userId);
	const createdAtMs = Date.parse(mission.createdAt);
	if (tab === "todo") {
		return { tab, sortRank: mission.assigneeId ? 1 : 0, sortTime: createdAtMs };
	}
	if (tab === "inProgress") {
		const isWaiting = mission.problemReportedAt || getDropOffStage(mission) === "waiting";
		return { tab, sortRank: isWaiting ? 1 : 0, sortTime: -createdAtMs };
	}
	const needsReassignment = mission.status === "refused" && mission.assigneeId !== userId;
	return { tab, sortRank: needsReassignment ? 0 : 1, sortTime: -Date.parse(mission.closedAt) };
}
