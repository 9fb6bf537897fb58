import { createTransport } from "nodemailer";

const SENDER = "Layby <no-reply@layby.example>";

/** Returns `sendMail(message)`, which resolves to "sent", "refused" (permanent) or "failed". */
export function createMailer(smtpUrl) {
	const { hostname, port } = new URL(smtpUrl);
	const transport = createTransport({ host: hostname, port }, { from: SENDER });
	return (message) =>
		transport.sendMail(message).then(
			() => "sent",
			(error) => (error.responseCode >= 500 ? "refused" : "failed"),
		);
}

/** Returns the fields of a Delivery for a result of `sendMail`. */
export function describeOutcome(outcome) {
	return outcome === "sent"
		? { state: "sent", isRefused: false, sentAt: new Date().toISOString() }
		: { state: "failed", isRefused: outcome === "refused", sentAt: null };
}

/** `file` is a stored file to attach, and `url` a link to include. */
export function createMissionMessage(mission, { to, heading, isLate, file, url = "" }) {
	const { reference, vehicle, member } = mission;
	return {
		to,
		subject: `${isLate ? "Late: " : ""}${heading} · ${reference} · ${vehicle.plate}`,
		text: `${heading}\n\nReference: ${reference}\nMember: ${member.name}\nVehicle: ${vehicle.plate}\n\n${url}`,
		attachments: file && [{ filename: `${reference}.${file.extension}`, content: file.content }],
	};
}
