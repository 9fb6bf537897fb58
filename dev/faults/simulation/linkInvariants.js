import assert from "node:assert/strict";
import { sendRequest } from "../support/sendRequest.js";
import { LINK_REFUSAL_STATUSES, listLinkMessages } from "./dropOffActions.js";
import { listAcknowledged } from "./writes.js";

async function canOpen({ stack }, path) {
	const { status } = await sendRequest({ url: stack.server.url + path });
	assert.ok([200, ...LINK_REFUSAL_STATUSES].includes(status), `A link returned ${status}`);
	return status === 200;
}

function isRejected({ ledger }, text) {
	return ledger
		.listRejections()
		.some(({ operation }) => Object.values(operation?.payload ?? {}).includes(text));
}

function isAwaitingGarage({ dropOff, status, media }) {
	const isSigned = media.some(({ signer }) => signer === "garage");
	return dropOff && !dropOff.signedAt && !isSigned && status !== "cancelled";
}

export function checkDropOffs(state) {
	for (const write of listAcknowledged(state, state.ledger.listWrites("dropOff"))) {
		const { mission, keyLocation } = write;
		const storedCount = mission.events.filter((event) => event.keyLocation === keyLocation).length;
		assert.ok(storedCount <= 1, "A drop-off is stored twice");
		assert.ok(
			storedCount === 1 || isRejected(state, keyLocation),
			"A drop-off is neither stored nor rejected",
		);
	}
}

export function checkGarageSignatures(state) {
	const writes = listAcknowledged(state, state.ledger.listWrites("garageSignature"));
	for (const { mission, signerName } of writes) {
		const isSigned = (record) => record.signerName === signerName;
		assert.equal(mission.events.filter(isSigned).length, 1, "A signature has not one event");
		const isReplaced = state.ledger
			.listWrites("media")
			.some(({ missionId, replacedId }) => missionId === mission.id && replacedId);
		assert.ok(mission.media.some(isSigned) || isReplaced, "The garage's signature is lost");
	}
	for (const { events } of state.missions.values()) {
		const signedCount = events.filter(({ type }) => type === "dropOffSigned").length;
		assert.ok(signedCount <= 1, `One drop-off was signed ${signedCount} times through its links`);
	}
}

/** The page says where the keys are, so it opens for the awaited address and for no other. */
export async function checkSigningLinks(state) {
	const actualRecipients = new Set();
	for (const { recipient, linkPath } of listLinkMessages(state, "/sign/")) {
		if (await canOpen(state, linkPath)) {
			actualRecipients.add(recipient);
		}
	}
	const awaiting = [...state.missions.values()].filter(isAwaitingGarage);
	const expectedRecipients = new Set(awaiting.map(({ dropOff }) => dropOff.delivery.recipient));
	assert.deepEqual(actualRecipients, expectedRecipients);
}

export async function checkTrackingLinks(state) {
	for (const { recipient, linkPath } of listLinkMessages(state, "/track/")) {
		if (await canOpen(state, `${linkPath}/documents/report`)) {
			const reports = [...state.missions.values()]
				.flatMap(({ documents }) => documents)
				.filter(({ kind, isLate }) => kind === "report" && !isLate);
			const isRecipient = reports.some(({ recipients }) => recipients.includes(recipient));
			assert.ok(isRecipient, "A tracking link opens a report that went to other addresses");
			state.counters.add("links: reports opened");
		}
	}
}
