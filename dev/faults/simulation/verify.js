import { converge } from "./converge.js";
import * as linkInvariants from "./linkInvariants.js";
import * as paymentInvariants from "./paymentInvariants.js";
import * as stateInvariants from "./stateInvariants.js";
import * as writeInvariants from "./writeInvariants.js";

const INVARIANTS = [
	// The other checks of writes assume that each created mission exists.
	...new Set([writeInvariants.checkCreations, ...Object.values({ ...writeInvariants })]),
	...Object.values({ ...paymentInvariants, ...linkInvariants, ...stateInvariants }),
];

async function readServerState({ stack, company, terminals }) {
	const missions = await company.platform.listMissions();
	const [rows] = await company.selectRows(`SELECT
		(SELECT json_agg(users) FROM users WHERE company_id = $1) AS users,
		ARRAY(SELECT to_json(sends) FROM document_sends AS sends WHERE company_id = $1) AS sends,
		ARRAY(
			SELECT json_build_object('id', id, 'mission_id', mission_id, 'code', result -> 'code')
			FROM sync_operations WHERE company_id = $1 AND result ->> 'outcome' = 'rejected'
		) AS "rejectedOperations"`);
	return {
		...rows,
		missions: new Map(missions.map((mission) => [mission.id, mission])),
		terminalStates: await terminals.listStates(),
		messages: stack.mailSink.listMessages(company.domain),
	};
}

function countOutcomes({ counters, ledger, missions, messages, terminalStates }) {
	for (const mission of missions.values()) {
		counters.add(`final statuses: ${mission.status}`);
		mission.transfers.forEach(({ state }) => counters.add(`transfers: ${state}`));
		mission.payments.forEach(({ state }) => counters.add(`payments: ${state}`));
		counters.add("records: drop-offs", Number(Boolean(mission.dropOff)));
		counters.add("links: drop-offs signed", Number(Boolean(mission.dropOff?.signedAt)));
		counters.add("records: linked tows", Number(Boolean(mission.repairMissionId)));
		for (const name of ["events", "media", "documents", "payments"]) {
			counters.add(`records: ${name}`, mission[name].length);
			counters.add(`late records: ${name}`, mission[name].filter(({ isLate }) => isLate).length);
		}
	}
	for (const { result } of terminalStates.flatMap(({ payments }) => payments)) {
		counters.add(`terminal results: ${result}`);
	}
	for (const { operation, error } of ledger.listRejections()) {
		const subject = operation ? `${operation.entity}.${operation.op}` : "upload";
		counters.add(`rejections: ${subject} ${error.code}`);
	}
	const distinctCount = new Set(messages.map(({ messageId }) => messageId)).size;
	counters.add("e-mails: distinct", distinctCount);
	counters.add("e-mails: duplicate", messages.length - distinctCount);
}

/** Lets the world converge, then checks every invariant and counts the states that it reached. */
export async function verifyWorld(world) {
	await converge(world);
	const state = { ...world, ...(await readServerState(world)) };
	for (const checkInvariant of INVARIANTS) {
		await checkInvariant(state);
	}
	countOutcomes(state);
	await world.company.selectRows("DELETE FROM jobs WHERE payload ->> 'companyId' = $1");
}
