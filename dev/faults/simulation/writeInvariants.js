import assert from "node:assert/strict";
import { getFieldValue } from "./fields.js";
import {
	checkEvidenceRefusal,
	downloadFile,
	findById,
	findRejection,
	keepLast,
	listAcknowledged,
} from "./writes.js";

export function checkCreations(state) {
	const writes = state.ledger.listWrites("creation");
	for (const { missionId, mission } of listAcknowledged(state, writes)) {
		assert.ok(mission, `Mission ${missionId} is not on the server`);
	}
	assert.ok(state.missions.size <= writes.length, "The server has more missions than were created");
	for (const { mission } of listAcknowledged(state, state.ledger.listWrites("cancellation"))) {
		assert.equal(mission.status, "cancelled", "An acknowledged cancellation is lost");
	}
}

/** An edit may lose to a concurrent or later one, but never to a value that its author replaced. */
export function checkEdits(state) {
	const edits = state.ledger.listWrites("edit");
	const previousValues = new Map(edits.map(({ value, previousValue }) => [value, previousValue]));
	const rejectedPayloads = JSON.stringify(
		state.ledger.listRejections().map(({ operation }) => operation?.payload),
	);
	const isRejected = (value) => previousValues.has(value) && rejectedPayloads.includes(value);
	const lastEdits = keepLast(state, edits, ({ missionId, path }) => missionId + path);

	for (const { mission, path, value } of listAcknowledged(state, lastEdits)) {
		const storedValue = getFieldValue(mission, path);
		// A rejected value can return later, when its author retries it.
		if (isRejected(value) || isRejected(storedValue)) {
			continue;
		}
		for (let older = value; previousValues.has(older); older = previousValues.get(older)) {
			assert.notEqual(storedValue, previousValues.get(older), `The edit of ${path} is lost`);
		}
	}
}

export function checkEvents(state) {
	const writes = state.ledger.listWrites("events");
	for (const { mission, eventIds } of listAcknowledged(state, writes)) {
		for (const id of eventIds) {
			const isRejected = findById(state.ledger.listRejections(), id);
			assert.ok(
				findById(mission.events, id) || isRejected || findRejection(state, "create", id),
				`Event ${id} is neither stored nor rejected`,
			);
		}
	}
	for (const { id, events } of state.missions.values()) {
		const reportCount = writes.filter((write) => write.isProblem && write.missionId === id).length;
		const storedCount = events.filter((event) => event.type === "problemReported").length;
		assert.ok(storedCount <= reportCount, `${reportCount} problem reports became ${storedCount}`);
	}
}

export async function checkMedia(state) {
	const { ledger } = state;
	const [captures, deletions] = [ledger.listWrites("media"), ledger.listWrites("deletion")];
	const replacedIds = captures.map(({ replacedId }) => replacedId);
	const deletedIds = [...deletions.map(({ id }) => id), ...replacedIds];

	for (const capture of listAcknowledged(state, captures)) {
		const media = findById(capture.mission.media, capture.id);
		if (media?.remoteKey) {
			assert.deepEqual(await downloadFile(state, media), capture.bytes, "A file has other bytes");
		} else if (!media && !deletedIds.includes(capture.id)) {
			checkEvidenceRefusal(state, capture, "Media record");
		}
	}
	for (const { mission, id } of listAcknowledged(state, deletions)) {
		const isApplied = !findById(mission.media, id);
		assert.ok(isApplied || findRejection(state, "delete", id), `The deletion of ${id} is lost`);
	}
	for (const { id, media } of state.missions.values()) {
		const writes = ["media", "payment", "garageSignature"].flatMap(ledger.listWrites);
		const captureCount = writes.filter(({ missionId }) => missionId === id).length;
		assert.ok(media.length <= captureCount, `${captureCount} captures became ${media.length}`);
		assert.ok(
			media.every(({ remoteKey }) => remoteKey),
			"A media record has no file",
		);
	}
}

export function checkSends(state) {
	const { ledger, sends, messages } = state;
	const writes = [...ledger.listWrites("events"), ...ledger.listWrites("send")];
	const documentWrites = writes.filter(({ documentId }) => documentId);
	const lastWrites = keepLast(state, documentWrites, ({ documentId }) => documentId);

	for (const write of listAcknowledged(state, lastWrites)) {
		const { mission, phone, documentId, sendId, recipients } = write;
		const send = findById(sends, sendId);
		// A dispatcher who lost the dispatch module can no longer resend another user's document.
		const rejection = findById(ledger.listRejections(), documentId);
		if (!send && phone.user.role === "dispatcher" && rejection?.error.code === "not_found") {
			continue;
		}
		assert.ok(send, `Document ${documentId} was not sent; rejection: ${rejection?.error.code}`);
		for (const address of findById(mission.documents, send.document_id).isLate ? [] : recipients) {
			const isMailed = messages.some(({ recipient, hasPdf }) => hasPdf && recipient === address);
			assert.ok(isMailed, `Document ${documentId} did not reach ${address}`);
		}
	}
	const requestedCount = writes.filter(({ isNewSend }) => isNewSend).length;
	assert.ok(sends.length <= requestedCount, `${requestedCount} sends became ${sends.length}`);
}

/** The server changes `available` and `busy` by itself, and never `off`. */
export function checkAvailability(state) {
	const writes = keepLast(state, state.ledger.listWrites("availability"), () => "");
	for (const { phone, availability } of listAcknowledged(state, writes)) {
		if (writes.filter((write) => write.phone.user === phone.user).length === 1) {
			const isOff = findById(state.users, phone.user.id).availability === "off";
			assert.equal(isOff, availability === "off", `Availability ${availability} is lost`);
		}
	}
}

export function checkRejectionsAreShown({ ledger, rejectedOperations }) {
	for (const { id, mission_id: missionId, code } of rejectedOperations) {
		// The operations behind a rejected creation wait on the phone, which lists only the creation.
		const isShown = ledger
			.listRejections()
			.some((item) => item.id === id || (item.canCorrect && item.missionId === missionId));
		assert.ok(isShown, `The user never saw that operation ${id} was rejected with ${code}`);
	}
}

/**
 * Faults alone never cause a rejection: it takes a second actor on the mission. The exceptions are a
 * dispatcher's module, which can be switched off, and a card request that arrives after its timeout.
 */
export function checkRejectionsHaveConflict({ ledger, company }) {
	for (const { missionId, title, error } of ledger.listRejections()) {
		const [actor, ...otherActors] = ledger.listActors(missionId);
		const hasCardConflict =
			["card_attempt_unresolved", "payment_read_only"].includes(error.code) &&
			ledger.listWrites("charge").some((write) => write.missionId === missionId);
		if (company.technicians.includes(actor?.user) && otherActors.length === 0) {
			assert.ok(hasCardConflict, `"${title}" was rejected with ${error.code} and no conflict`);
		}
	}
}
