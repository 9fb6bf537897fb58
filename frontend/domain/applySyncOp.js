import { mergePatch } from "./missionPatch.js";
import { getWorkStatus, isClosed } from "./status.js";

const EMPTY_STOP = { address: "", lat: null, lng: null };

/**
 * Returns the mission as it will be once the server has applied the operation. An operation that
 * the record already contains, or that the server will reject as outdated, changes nothing.
 *
 * @param mission the record so far, or null before its creation
 * @param {{user: object, company: object}} actor the author of the operation
 */
export function applySyncOp(mission, operation, actor) {
	if (operation.entity === "mission" && operation.op === "create") {
		return mission ?? createMission(operation, actor);
	}
	const apply = APPLIERS[`${operation.entity}.${operation.op}`];
	return mission && apply(mission, operation, actor);
}

const APPLIERS = {
	"mission.update": (mission, { payload }) =>
		isClosed(mission) ? mission : mergePatch(mission, payload),
	"mission.transition": applyTransition,
	"missionEvent.create": addEvent,
	"media.create": addMedia,
	"media.update": (mission, { entityId, payload }) => ({
		...mission,
		media: updateById(mission.media, entityId, { annotations: payload.annotations }),
	}),
	"media.delete": (mission, { entityId }) => ({
		...mission,
		media: mission.media.filter((media) => media.id !== entityId),
	}),
	"dropOff.create": addDropOff,
	"dropOff.resend": (mission, { payload }) =>
		mission.dropOff
			? { ...mission, dropOff: queueSigningLink(mission.dropOff, payload.email) }
			: mission,
	"payment.create": addPayment,
	"payment.update": voidPayment,
};

function createMission({ id, entityId, payload }, { user, company }) {
	const isOwn = payload.assigneeId === undefined;
	const status = isOwn ? "accepted" : "assigned";
	return {
		id: entityId,
		companyId: company.id,
		reference: payload.reference,
		source: payload.source,
		type: payload.type,
		status,
		assigneeId: isOwn ? user.id : payload.assigneeId,
		assigneeName: isOwn ? user.displayName : null,
		assignmentVersion: 1,
		createdBy: user.id,
		repairMissionId: payload.repairMissionId ?? null,
		member: { name: "", phone: "", email: "", ...payload.member },
		vehicle: { plate: "", make: "", model: "", vin: null, ...payload.vehicle },
		pickup: { ...EMPTY_STOP, ...payload.pickup },
		destination: payload.destination ? { ...EMPTY_STOP, email: "", ...payload.destination } : null,
		notes: payload.notes ?? "",
		typeData: {},
		createdAt: payload.createdAt,
		updatedAt: payload.createdAt,
		closedAt: null,
		problemReportedAt: null,
		version: 0,
		changeSequence: 0,
		events: [
			createEvent(
				{ id, missionId: entityId, type: "created", toStatus: status, at: payload.createdAt },
				user,
			),
		],
		media: [],
		documents: [],
		payments: [],
		transfers: [],
	};
}

function applyTransition(mission, { id, payload }, { user, company }) {
	const { document, assignmentVersion, ...move } = payload;
	const isCurrent =
		getWorkStatus(mission) === move.fromStatus && mission.assignmentVersion === assignmentVersion;
	if (!isCurrent || containsId(mission.events, id)) {
		return mission;
	}
	const event = createEvent({ id, missionId: mission.id, type: "transition", ...move }, user);
	return {
		...mission,
		status: move.toStatus,
		closedAt: isClosed({ status: move.toStatus }) ? move.at : null,
		problemReportedAt: null,
		events: [...mission.events, event],
		documents: document
			? [...mission.documents, createDocument(document, event, company)]
			: mission.documents,
		transfers: mission.transfers.map((transfer) =>
			transfer.state === "pending" ? { ...transfer, state: "expired" } : transfer,
		),
	};
}

function createDocument({ id, recipients }, event, company) {
	return {
		id,
		missionId: event.missionId,
		kind: event.toStatus === "finished" ? "report" : "pickup",
		remoteKey: null,
		sendId: null,
		recipients: [...new Set([company.platformEmail, ...recipients])],
		deliveries: [],
		sendState: "queued",
		sentAt: null,
		createdAt: event.at,
		isLate: false,
	};
}

function createEvent(fields, user) {
	return {
		fromStatus: null,
		toStatus: null,
		receivedAt: fields.at,
		lat: null,
		lng: null,
		userId: user.id,
		userName: user.displayName,
		isLate: false,
		...fields,
	};
}

function addEvent(mission, { entityId, payload }, { user }) {
	if (containsId(mission.events, entityId)) {
		return mission;
	}
	return {
		...mission,
		problemReportedAt: payload.type === "problemReported" ? payload.at : mission.problemReportedAt,
		events: [...mission.events, createEvent({ id: entityId, ...payload }, user)],
	};
}

function addMedia(mission, { entityId, payload }, { user }) {
	if (containsId(mission.media, entityId)) {
		return mission;
	}
	const media = {
		...payload,
		id: entityId,
		remoteKey: null,
		uploadState: "pending",
		createdBy: user.id,
		isLate: false,
	};
	return { ...mission, media: [...mission.media, media] };
}

function addDropOff(mission, { entityId, payload: { email, ...details } }, { user }) {
	if (containsId(mission.events, entityId)) {
		return mission;
	}
	const { vehicleLocation, keyLocation, at } = details;
	const dropOff = {
		vehicleLocation,
		keyLocation,
		at,
		createdBy: user.id,
		sendId: entityId,
		sendCount: 0,
	};
	const isLate = isClosed(mission) || mission.assigneeId !== user.id;
	const event = createEvent({ id: entityId, type: "dropOffRecorded", isLate, ...details }, user);
	return {
		...mission,
		...(!isLate && { dropOff: queueSigningLink(dropOff, email) }),
		events: [...mission.events, event],
	};
}

function queueSigningLink(dropOff, recipient) {
	return {
		...dropOff,
		sendCount: dropOff.sendCount + 1,
		delivery: { recipient, state: "queued", isRefused: false, sentAt: null },
		linkExpiresAt: null,
		signedAt: null,
	};
}

function addPayment(mission, { payload }, { user, company }) {
	if (containsId(mission.payments, payload.id)) {
		return mission;
	}
	const payment = {
		voidReason: null,
		currencyDigits: company.currencyDigits,
		...payload,
		providerRef: null,
		cardAttempt: null,
		createdBy: user.id,
		createdByName: user.displayName,
		isLate: false,
	};
	return { ...mission, payments: [...mission.payments, payment] };
}

function voidPayment(mission, { payload: { id, state, voidReason } }) {
	const isCaptured = mission.payments.find((payment) => payment.id === id)?.state === "captured";
	return isCaptured
		? mission
		: { ...mission, payments: updateById(mission.payments, id, { state, voidReason }) };
}

function containsId(items, id) {
	return items.some((item) => item.id === id);
}

function updateById(items, id, changes) {
	return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}
