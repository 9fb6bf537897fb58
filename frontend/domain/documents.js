import { hasDestination } from "./status.js";

/** Returns the pickup record that waits for the user to confirm the member's address, or null. */
export function findUnconfirmedPickup(mission) {
	return mission.documents.find((document) => document.upload?.isConfirmed === false) ?? null;
}

/** Returns the parties besides the platform who receive a document: "member", and maybe "garage". */
export function getDocumentParties(mission, kind) {
	return kind === "report" && hasDestination(mission.type) ? ["member", "garage"] : ["member"];
}

/** Returns `{member, garage}`, the stored e-mail address of each party. */
export function getPartyEmails(mission) {
	return { member: mission.member.email, garage: mission.destination?.email ?? "" };
}

/** Returns the MissionPatch that stores each of the addresses that is defined. */
export function toEmailPatch(mission, { member, garage }) {
	return {
		...(member !== undefined && { member: { email: member } }),
		...(garage !== undefined && { destination: { ...mission.destination, email: garage } }),
	};
}

export const SEND_STATE_LABELS = {
	queued: { label: "Queued", icon: "time", tone: "info" },
	sent: { label: "Sent", icon: "checkmark-circle", tone: "success" },
	failed: { label: "Retrying", icon: "refresh", tone: "warning" },
	refused: { label: "Not delivered", icon: "alert-circle", tone: "danger" },
	unconfirmed: { label: "Not sent", icon: "help-circle", tone: "warning" },
};

function getSendState(document, delivery) {
	if (document.upload?.isConfirmed === false) {
		return "unconfirmed";
	}
	if (delivery?.isRefused || document.upload?.isRejected) {
		return "refused";
	}
	// A PDF that waits for signal has not failed in any way that the user can act on.
	return document.upload?.error?.code === "network_unreachable"
		? "queued"
		: (delivery?.state ?? document.sendState);
}

/** Returns `{address, party, isRefused, badge}` for each recipient of the latest send. */
export function describeRecipients(document, mission, platformEmail) {
	const emails = getPartyEmails(mission);
	const parties = {
		[emails.garage]: "Garage",
		[emails.member]: "Member",
		[platformEmail]: "Platform",
	};
	return document.recipients.map((address) => {
		const delivery = document.deliveries.find(({ recipient }) => recipient === address);
		return {
			address,
			party: parties[address] ?? "Recipient",
			isRefused: delivery?.isRefused ?? false,
			badge: SEND_STATE_LABELS[getSendState(document, delivery)],
		};
	});
}
