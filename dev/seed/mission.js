import { randomInt, randomUUID } from "node:crypto";
import { getRequiredSigners, VEHICLE_SIDES } from "../../frontend/domain/media.js";
import { hasDestination, STEPS_BY_TYPE } from "../../frontend/domain/status.js";
import { MINUTE_MS } from "../../frontend/utils/time.js";
import { addPayment, addPhoto, addSignature, readSampleFile } from "./evidence.js";
import { pushMissionOperation, pushOperation } from "./operations.js";
import { COMPLETE_TYPE_DATA, getDefaultDetails } from "./samples.js";

const DOCUMENT_KINDS = { on_site: "pickup", finished: "report" };

/** Returns the statuses that a new mission passes through on its way to `status`. */
function getStatusPath(type, status) {
	const steps = STEPS_BY_TYPE[type];
	const lastStatus = { cancelled: "accepted", transferring: "accepted" }[status] ?? status;
	return status === "refused" ? [status] : steps.slice(0, steps.indexOf(lastStatus) + 1);
}

function createMission(company, assignee, source, input) {
	if (source === "platform") {
		const reference = `PF-${randomInt(100_000, 1_000_000)}`;
		return company.platform.createMission({ reference, assigneeId: assignee?.id, ...input });
	}
	const reference = `LB-${randomUUID().slice(4, 13).toUpperCase()}`;
	const payload = { reference, source, ...input };
	return pushOperation(assignee, {
		entity: "mission",
		entityId: randomUUID(),
		op: "create",
		payload,
	});
}

async function moveMission(user, mission, toStatus, at) {
	const kind = DOCUMENT_KINDS[toStatus];
	const garageEmail = kind === "report" && mission.destination?.email;
	const recipients = [mission.member.email, garageEmail].filter(Boolean);
	const document = kind && { id: randomUUID(), recipients };
	const movedMission = await pushMissionOperation(user, mission, "transition", {
		fromStatus: mission.status,
		toStatus,
		assignmentVersion: mission.assignmentVersion,
		at,
		reason: toStatus === "refused" ? "Too far away" : undefined,
		document,
	});
	if (document) {
		await user.api.upload(
			"/documents",
			{ missionId: mission.id, documentId: document.id, kind, sendId: randomUUID(), recipients },
			await readSampleFile("document.pdf"),
		);
	}
	return movedMission;
}

async function recordWork(user, mission, { photos, signers, typeData, payments }) {
	for (const photo of photos) {
		await addPhoto(user, mission, typeof photo === "string" ? { category: photo } : photo);
	}
	for (const signer of signers) {
		await addSignature(user, mission, { signer });
	}
	for (const payment of payments) {
		await addPayment(user, mission, payment);
	}
	return typeData ? pushMissionOperation(user, mission, "update", { typeData }) : mission;
}

/**
 * Creates a mission through the HTTP API, takes it to `status` and returns the server's record.
 * Passing `on_site` or `finished` sends a sample PDF, as the app sends the real one.
 *
 * @param company The result of `createCompany`.
 * @param {object} [options] Also `reference`, `notes`, and properties of `member`, `vehicle`,
 *   `pickup` and `destination`, which merge with the defaults.
 * @param {object | null} [options.assignee] Null leaves a platform mission unassigned.
 * @param {boolean} [options.isComplete] Makes `photos`, `signers` and `typeData` default to what
 *   Finish requires.
 * @param {Array} [options.photos] Categories, or `{category, annotations}`.
 * @param {object[]} [options.payments] `{amountMinor, method, reason, voidReason}`, all optional.
 * @param {number} [options.ageMinutes] The status moves are spread over this period.
 */
export async function seedMission(company, options = {}) {
	const {
		type = "tow",
		status = "accepted",
		source = "platform",
		assignee = company.technician,
		transferTarget = company.secondTechnician,
		ageMinutes = 12,
		isComplete = status === "finished",
		photos = isComplete ? VEHICLE_SIDES : [],
		signers = isComplete ? getRequiredSigners(type) : [],
		typeData = isComplete ? COMPLETE_TYPE_DATA[type] : null,
		payments = [],
		...details
	} = options;
	const defaults = getDefaultDetails(company.domain);
	const statusPath = getStatusPath(type, status);

	function getStepTime(stepNumber) {
		const remainingShare = 1 - stepNumber / (statusPath.length + 1);
		return new Date(Date.now() - remainingShare * ageMinutes * MINUTE_MS).toISOString();
	}

	let mission = await createMission(company, assignee, source, {
		...details,
		type,
		member: { ...defaults.member, ...details.member },
		vehicle: { ...defaults.vehicle, ...details.vehicle },
		pickup: { ...defaults.pickup, ...details.pickup },
		destination: hasDestination(type) ? { ...defaults.destination, ...details.destination } : null,
		createdAt: getStepTime(0),
	});
	for (const [index, toStatus] of statusPath.entries()) {
		if (toStatus !== mission.status && toStatus !== "finished") {
			mission = await moveMission(assignee, mission, toStatus, getStepTime(index + 1));
		}
	}
	mission = await recordWork(assignee, mission, {
		photos,
		signers,
		typeData,
		payments: payments.map((payment) => ({ currency: company.currency, ...payment })),
	});

	if (status === "finished") {
		await moveMission(assignee, mission, status, getStepTime(statusPath.length));
	} else if (status === "cancelled") {
		await company.platform.cancelMission(mission.id, "The member got the car started");
	} else if (status === "transferring") {
		const transfer = { id: randomUUID(), toUserId: transferTarget.id, reason: "You are closer" };
		await assignee.api.post(`/missions/${mission.id}/transfers`, transfer);
	}
	return company.platform.getMission(mission.id);
}
