import { randomUUID } from "node:crypto";
import { readSampleFile } from "../seed/evidence.js";
import { setAvailability } from "../seed/operations.js";
import { getDefaultDetails } from "../seed/samples.js";

export function buildOperation(entity, op, entityId, payload, version = 1) {
	return { id: randomUUID(), entity, entityId, op, payload, version };
}

export function buildMissionInput(changes) {
	return {
		reference: randomUUID().slice(0, 8),
		type: "tow",
		...getDefaultDetails("example.com"),
		...changes,
	};
}

export function buildCreate(changes) {
	const payload = buildMissionInput({ source: "phone", ...changes });
	return buildOperation("mission", "create", randomUUID(), payload);
}

export function buildUpdate(mission, patch, version = mission.version + 1) {
	return buildOperation("mission", "update", mission.id, patch, version);
}

export function buildTransition(mission, toStatus, changes) {
	const { status: fromStatus, assignmentVersion } = mission;
	const at = new Date().toISOString();
	const payload = { fromStatus, toStatus, assignmentVersion, at, ...changes };
	return buildOperation("mission", "transition", mission.id, payload, mission.version + 1);
}

export function buildProblemReport(mission) {
	return buildOperation("missionEvent", "create", randomUUID(), {
		missionId: mission.id,
		type: "problemReported",
		problem: "vehicleGone",
		at: new Date().toISOString(),
	});
}

export function buildMediaCreate(mission, changes) {
	return buildOperation("media", "create", randomUUID(), {
		missionId: mission.id,
		kind: "photo",
		category: "front",
		width: 1600,
		height: 1200,
		annotations: [],
		signer: null,
		signerName: null,
		createdAt: new Date().toISOString(),
		...changes,
	});
}

/** `op` is "update" or "delete". */
export function buildMediaChange(op, media, fields) {
	return buildOperation("media", op, media.id, { missionId: media.missionId, ...fields });
}

export function pushAll(user, ops) {
	return user.api.post("/sync", { ops });
}

function flattenPushResult({ results: [result], missions: [mission] }) {
	return { ...result, mission };
}

/** Returns the operation's result with `mission`, the record that came back with it. */
export async function pushOne(user, operation) {
	return flattenPushResult(await pushAll(user, [operation]));
}

/** Answers like `pushOne`. */
export async function postPayment(user, payment, operationId = randomUUID()) {
	return flattenPushResult(await user.api.post("/payments", { operationId, payment }));
}

/** Uploads the sample PDF as a new send of `document`. */
export async function sendDocument(user, document, changes) {
	const { missionId, id: documentId, kind } = document;
	const fields = { missionId, documentId, kind, sendId: randomUUID(), ...changes };
	return user.api.upload("/documents", fields, await readSampleFile("document.pdf"));
}

/** Offers the mission to the second technician, and returns the transfer's path. */
export async function offerTransfer(company, mission, id = randomUUID()) {
	const { technician, secondTechnician } = company;
	const path = `/missions/${mission.id}/transfers`;
	await setAvailability(secondTechnician, "available");
	await technician.api.post(path, { id, toUserId: secondTechnician.id, reason: "Closer" });
	return `${path}/${id}`;
}

export async function completeTransfer(company, mission) {
	await company.secondTechnician.api.post(`${await offerTransfer(company, mission)}/accept`);
}

export function pullMissions(user, query) {
	return user.api.get(`/missions?${new URLSearchParams(query)}`);
}

export function listIds(records) {
	return records.map(({ id }) => id);
}
