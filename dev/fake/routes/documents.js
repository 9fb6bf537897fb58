import { randomUUID } from "node:crypto";
import { isDispatcher } from "../../../frontend/domain/modules.js";
import { SECOND_MS } from "../../../frontend/utils/time.js";
import { getMission, isHolder } from "../access.js";
import { createMissionMessage, describeOutcome } from "../mail.js";
import { changeMission, getTimestamp } from "../missions.js";
import { createFieldProblem, parseOptionalEmail, Problem, requireFound } from "../problem.js";
import { storeFile } from "./files.js";

const PDF_LIMITS = { extensions: ["pdf"], maxMebibytes: 15 };
const MAX_RECIPIENT_COUNT = 3;
const RETRY_DELAY_MS = 5 * SECOND_MS;
const HEADINGS = { pickup: "Vehicle pickup record", report: "Intervention report" };

function findDocument(mission, documentId) {
	return mission.documents.find(({ id }) => id === documentId);
}

function resolveRecipients(company, typedAddresses = []) {
	const addresses = typedAddresses.map((address) => parseOptionalEmail(address, "recipients"));
	const recipients = [...new Set([company.platformEmail, ...addresses.filter(Boolean)])];
	if (recipients.length > MAX_RECIPIENT_COUNT) {
		throw createFieldProblem("recipients", "must have at most 2 addresses besides the platform's");
	}
	return recipients;
}

/** A PDF is late when no applied move created it, or a former holder would replace a stored one. */
function resolveDocument({ company, user, body }, mission) {
	const document = findDocument(mission, body.documentId);
	if (document && document.kind !== body.kind) {
		throw createFieldProblem("kind", `must be ${document.kind} for this documentId`);
	}
	const canResend = mission.assigneeId === user.id || isDispatcher(company, user);
	if (document && (!document.remoteKey || document.isLate || canResend)) {
		return document;
	}
	requireFound(isHolder(mission, user), "document");
	const id = document ? randomUUID() : body.documentId;
	return { id, missionId: mission.id, kind: body.kind, createdAt: getTimestamp(), isLate: true };
}

function updateSendState(document) {
	const states = document.deliveries.map((delivery) => delivery.state);
	document.sendState = ["failed", "queued", "sent"].find((state) => states.includes(state));
	document.sentAt = document.sendState === "sent" ? getTimestamp() : null;
}

async function deliverDocument(context, mission, document, delivery) {
	const { state, company } = context;
	const outcome = await state.sendMail(
		createMissionMessage(mission, {
			to: delivery.recipient,
			heading: HEADINGS[document.kind],
			isLate: document.isLate,
			file: company.internal.filesByKey.get(document.remoteKey),
		}),
	);
	changeMission(company, mission, () => {
		Object.assign(delivery, describeOutcome(outcome));
		updateSendState(document);
	});
	if (outcome === "failed") {
		setTimeout(deliverDocument, RETRY_DELAY_MS, context, mission, document, delivery).unref();
	}
}

export const documentHandlers = {
	sendDocument(context) {
		const { company, user, body } = context;
		const { documentIdsBySendId } = company.internal;
		const mission = getMission(context, body.missionId);
		if (!isHolder(mission, user) && !isDispatcher(company, user)) {
			throw new Problem("forbidden", "accept the transfer before sending the mission's documents");
		}
		if (documentIdsBySendId.has(body.sendId)) {
			return requireFound(findDocument(mission, documentIdsBySendId.get(body.sendId)), "document");
		}

		const document = resolveDocument(context, mission);
		const recipients = resolveRecipients(company, document.isLate ? [] : body.recipients);
		const remoteKey = storeFile(context, mission, PDF_LIMITS);
		changeMission(company, mission, () => {
			// Only the pickup record is ever rebuilt. The report and late evidence are final.
			if (!document.remoteKey || (document.kind === "pickup" && !document.isLate)) {
				document.remoteKey = remoteKey;
			}
			document.sendId = body.sendId;
			document.recipients = recipients;
			document.deliveries = recipients.map((recipient) => ({
				recipient,
				state: "queued",
				isRefused: false,
				sentAt: null,
			}));
			updateSendState(document);
			if (!mission.documents.includes(document)) {
				mission.documents.push(document);
			}
		});
		documentIdsBySendId.set(body.sendId, document.id);
		document.deliveries.forEach((item) => deliverDocument(context, mission, document, item));
		return document;
	},
};
