import { getDropOffStage } from "../../../frontend/domain/dropOff.js";
import { waitUntil } from "../../stack/waitUntil.js";
import { createJsonClient } from "../support/sendRequest.js";
import { addPhoto } from "./evidenceActions.js";
import { createEmail } from "./fields.js";
import { JOB_TIMEOUT_MS } from "./platformActions.js";

const STROKES = [[100, 400, 400, 200, 700, 600, 1000, 300]];

/** A link that no longer works gets a 404, or a 429 once this address has opened many of them. */
export const LINK_REFUSAL_STATUSES = [404, 429];

export async function recordDropOff(context) {
	const { ledger, phone, services, mission } = context;
	await addPhoto(context, "dropOff");
	const keyLocation = `Key box ${ledger.createUniqueNumber()}`;
	const details = { vehicleLocation: "Forecourt", keyLocation, email: createEmail(context) };
	await ledger.recordWrite({ kind: "dropOff", phone, missionId: mission.id, ...details }, () =>
		services.links.recordDropOff(mission.id, details),
	);
}

export function listLinkMessages({ stack, company }, pathPrefix) {
	return stack.mailSink
		.listMessages(company.domain)
		.filter(({ linkPath }) => linkPath?.startsWith(pathPrefix));
}

async function waitForSigningLinks({ ledger, company, hasOutages }) {
	if (ledger.listWrites("dropOff").length > 0 && !hasOutages) {
		await waitUntil(
			"the signing links are sent",
			() => company.hasRunDueJobs("mail."),
			JOB_TIMEOUT_MS,
		);
	}
}

async function submitSignature({ stack, ledger }, { recipient, linkPath }) {
	const signerName = `Mechanic ${ledger.createUniqueNumber()}`;
	const requests = ["dropOff", "signingLink"].flatMap(ledger.listWrites);
	const { missionId } = requests.find(({ email }) => email === recipient);
	try {
		await ledger.recordWrite({ kind: "garageSignature", missionId, recipient, signerName }, () =>
			createJsonClient(stack.server.url)("POST", linkPath, { signerName, strokes: STROKES }),
		);
	} catch (error) {
		if (!LINK_REFUSAL_STATUSES.includes(error.status)) {
			throw error;
		}
	}
}

export const DROP_OFF_ACTIONS = {
	resendSigningLink: {
		weight: 10,
		isOffered: (mission, permissions) =>
			permissions.canResend && getDropOffStage(mission) === "waiting",
		async run(context) {
			const { ledger, phone, services, mission, pick } = context;
			await waitForSigningLinks(context);
			const email = pick([
				createEmail(context),
				createEmail(context),
				mission.dropOff.delivery.recipient,
			]);
			return ledger.recordWrite({ kind: "signingLink", phone, missionId: mission.id, email }, () =>
				services.links.resendSigningLink(mission.id, email),
			);
		},
	},
};

export const GARAGE_ACTIONS = {
	signThroughLink: {
		weight: 6,
		async run(context) {
			const { pick } = context;
			await waitForSigningLinks(context);
			const message = pick(listLinkMessages(context, "/sign/"));
			if (message) {
				// The garage may tap twice.
				const messages = pick([[message], [message, message]]);
				await Promise.all(messages.map((item) => submitSignature(context, item)));
			}
		},
	},
};
