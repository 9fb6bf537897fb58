import { COMPLETE_TYPE_DATA } from "../../seed/samples.js";
import { getUpload } from "../../../frontend/database/uploads.js";
import { findUnconfirmedPickup } from "../../../frontend/domain/documents.js";
import { canRecordDropOff, getDropOffStage } from "../../../frontend/domain/dropOff.js";
import { canCreateTow } from "../../../frontend/domain/linkedTow.js";
import { countMissingPhotos, getMissingSigners } from "../../../frontend/domain/media.js";
import { getAllowedStatuses, getWorkStatus } from "../../../frontend/domain/status.js";
import { recordDropOff } from "./dropOffActions.js";
import { addPhoto, addSignature } from "./evidenceActions.js";
import {
	createEmail,
	createGarage,
	createMissionInput,
	DETAIL_PATHS,
	getStepPath,
	recordEdit,
} from "./fields.js";

const MOVES = {
	accepted: (steps, { id }) => steps.accept(id),
	en_route: (steps, mission) => steps.navigate(mission),
	on_site: (steps, { id }) => steps.arrive(id),
	in_progress: (steps, { id }) => steps.startWork(id),
	loaded: (steps, { id }) => steps.loadVehicle(id),
	delivered: (steps, { id }) => steps.deliverVehicle(id),
	finished: (steps, { id }) => steps.finish(id),
};

function listAdded(before, after) {
	return after.filter((item) => !before.some(({ id }) => id === item.id));
}

async function readSend({ database }, documentId) {
	const upload = await database.read((connection) => getUpload(connection, documentId));
	const isConfirmed = upload?.state !== "unconfirmed";
	return { documentId, sendId: upload?.sendId, recipients: isConfirmed ? upload?.recipients : [] };
}

/** Records the events that `task` adds to what the phone shows, and the send that it queues. */
function recordEvents({ ledger, phone, services, mission }, details, task) {
	const write = { kind: "events", phone, missionId: mission.id, ...details };
	return ledger.recordWrite(write, async () => {
		await task();
		const { events, documents } = await services.missions.get(mission.id);
		const document = listAdded(mission.documents, documents).find(({ upload }) => upload);
		return {
			eventIds: listAdded(mission.events, events).map(({ id }) => id),
			...(document && (await readSend(services, document.id))),
		};
	});
}

/** `isNewSend` is false for a confirmation, which releases the send that the arrival queued. */
function recordSend({ ledger, phone, services, mission }, document, isNewSend, task) {
	const write = { kind: "send", phone, missionId: mission.id, documentId: document.id, isNewSend };
	return ledger.recordWrite(write, () => task().then(() => readSend(services, document.id)));
}

function editField(context, path) {
	const { services, mission } = context;
	return recordEdit(context, path, (patch) => services.missions.update(mission.id, patch));
}

async function completeRequirements(context) {
	const { services, mission } = context;
	const trackedName = getStepPath(mission).split(".")[1];
	const { [trackedName]: trackedValue, ...typeData } = COMPLETE_TYPE_DATA[mission.type];
	await services.missions.update(mission.id, { typeData });
	await editField(context, getStepPath(mission));
	for (let count = countMissingPhotos(mission); count > 0; count -= 1) {
		await addPhoto(context, "damage");
	}
	for (const signer of getMissingSigners(mission)) {
		await addSignature(context, signer);
	}
}

function hasNextStatus(mission) {
	return mission && getAllowedStatuses(mission.type, getWorkStatus(mission)).length > 0;
}

async function moveForward(context) {
	const { services, mission } = context;
	const [toStatus] = getAllowedStatuses(mission.type, getWorkStatus(mission));
	if (toStatus === "finished") {
		await completeRequirements(context);
	}
	const isNewSend = toStatus === "on_site" || toStatus === "finished";
	await recordEvents(context, { isNewSend }, () => MOVES[toStatus](services.steps, mission));
}

function listResendable(mission) {
	return mission.documents.filter(({ isLate, upload }) => !isLate && upload?.isConfirmed !== false);
}

export function confirmPickup(context, email) {
	const document = findUnconfirmedPickup(context.mission);
	return recordSend(context, document, false, () =>
		context.services.documents.confirmPickup(document, email),
	);
}

export const MISSION_ACTIONS = {
	create: {
		weight: 3,
		run(context) {
			const { ledger, phone, services, company, pick } = context;
			const input = { ...createMissionInput(context), source: "phone" };
			if (phone.user === company.dispatcher) {
				input.assigneeId = pick([...company.technicians.map(({ id }) => id), null, undefined]);
			}
			return ledger.recordWrite({ kind: "creation", phone }, async () => ({
				missionId: await services.missions.create(input),
			}));
		},
	},
	createTow: {
		weight: 1,
		isOffered: (mission, permissions, user) => canCreateTow(mission, user.id),
		run(context) {
			const { ledger, phone, services, mission } = context;
			return ledger.recordWrite({ kind: "creation", phone }, async () => ({
				missionId: await services.linkedTows.create(mission.id, createGarage(context)),
			}));
		},
	},
	moveForward: {
		weight: 24,
		isOffered: (mission, permissions) => permissions.canMove,
		async run(context) {
			let { mission } = context;
			// The technician mostly waits for the garage, and seldom goes back for a signature.
			if (getDropOffStage(mission) === "waiting" && context.pick([false, true, true, true])) {
				return;
			}
			for (
				let count = context.pick([1, 1, 2, 3]);
				count > 0 && hasNextStatus(mission);
				count -= 1
			) {
				await moveForward({ ...context, mission });
				mission = await context.services.missions.get(mission.id);
				if (canRecordDropOff(mission) && context.pick([false, true, true])) {
					return recordDropOff({ ...context, mission });
				}
			}
		},
	},
	refuse: {
		weight: 2,
		isOffered: (mission, permissions) => permissions.canMove && mission.status === "assigned",
		run: (context) =>
			recordEvents(context, {}, () => context.services.steps.refuse(context.mission.id, "Too far")),
	},
	reportProblem: {
		weight: 2,
		isOffered: (mission, permissions) => permissions.canReportProblem,
		run: (context) =>
			recordEvents(context, { isProblem: true }, () =>
				context.services.steps.reportProblem(context.mission.id, { problem: "memberAbsent" }),
			),
	},
	editDetails: {
		weight: 7,
		isOffered: (mission, permissions) => permissions.canEdit,
		run: (context) => editField(context, context.pick(DETAIL_PATHS)),
	},
	editStepData: {
		weight: 3,
		isOffered: (mission, permissions) => permissions.canRecord,
		run: (context) => editField(context, getStepPath(context.mission)),
	},
	confirmPickup: {
		weight: 8,
		isOffered: findUnconfirmedPickup,
		run: (context) =>
			confirmPickup(
				context,
				context.pick([context.mission.member.email, createEmail(context), null]),
			),
	},
	resend: {
		weight: 4,
		needsResponses: true,
		isOffered: (mission, permissions) =>
			permissions.canResend && listResendable(mission).length > 0,
		run(context) {
			const document = context.pick(listResendable(context.mission));
			const email = createEmail(context);
			const send = { recipients: [email], patch: { member: { email } } };
			return recordSend(context, document, true, () =>
				context.services.documents.resend(document, send),
			);
		},
	},
	setAvailability: {
		weight: 2,
		run({ ledger, phone, services, pick }) {
			const availability = pick(["available", "available", "busy", "off"]);
			return ledger.recordWrite({ kind: "availability", phone, availability }, () =>
				services.availability.set(availability),
			);
		},
	},
	resolveRejection: {
		weight: 4,
		async run({ ledger, services, counters, pick }) {
			const item = pick(await ledger.recordRejections(services));
			if (item?.canRetry && pick([true, true, false])) {
				await services.queue.retry(item);
				counters.add("rejected items: retried");
			} else if (item) {
				await discardItem(ledger, services, item);
				counters.add("rejected items: discarded");
			}
		},
	},
};

export function discardItem(ledger, services, item) {
	if (item.canCorrect) {
		ledger.discardedMissionIds.add(item.missionId);
	}
	return services.queue.discard(item);
}
