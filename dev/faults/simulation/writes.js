import assert from "node:assert/strict";
import { sendRequest } from "../support/sendRequest.js";

/** Returns the acknowledged writes of a kind, each with its `mission` as the server holds it. */
export function listAcknowledged({ ledger, missions }, writes) {
	return writes
		.filter((write) => write.isAcknowledged && !ledger.discardedMissionIds.has(write.missionId))
		.map((write) => ({ ...write, mission: missions.get(write.missionId) }));
}

/** Keeps each phone's last write per key, since a later one may merge with or replace the others. */
export function keepLast({ phones }, writes, getKey) {
	const entries = writes.map((write) => [`${phones.indexOf(write.phone)} ${getKey(write)}`, write]);
	return [...new Map(entries).values()];
}

export function findById(items, id) {
	return items.find((item) => item.id === id);
}

export function findRejection({ ledger }, op, entityId) {
	return ledger
		.listRejections()
		.find(({ operation }) => operation?.op === op && operation.entityId === entityId);
}

/** Evidence may be refused only after the same user finished the mission on their other phone. */
export function checkEvidenceRefusal(state, { id, mission, phone }, label) {
	const isFinishedByAuthor = mission.status === "finished" && mission.assigneeId === phone.user.id;
	const hasSecondPhone = state.phones.filter(({ user }) => user === phone.user).length > 1;
	assert.ok(findRejection(state, "create", id), `${label} ${id} is neither stored nor rejected`);
	assert.ok(isFinishedByAuthor && hasSecondPhone, `${label} ${id} was refused as evidence`);
}

export async function downloadFile({ stack, company }, { remoteKey }) {
	const headers = { Authorization: `Bearer ${company.platformKey}` };
	return (await sendRequest({ url: `${stack.server.url}/files/${remoteKey}`, headers })).data;
}
