import { extractText } from "unpdf";
import { createApiClient } from "../../dev/stack/apiClient.js";
import { waitUntil } from "../../dev/stack/waitUntil.js";

/** Returns the text of a PDF with each run of white space as one space. */
export async function extractPdfText(pdf) {
	const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
	return text.replace(/\s+/g, " ");
}

/** The inbox serves the whole run, so a test uses addresses of its own `company.domain`. */
export function createInboxClient(inboxUrl) {
	const api = createApiClient(inboxUrl);

	/** Returns `{subject, text, html, attachments}` of each message, oldest first. */
	async function listMessages(address, subjectPattern = /(?:)/) {
		const messages = await api.get(`/api/messages?to=${encodeURIComponent(address)}`);
		return messages.filter((message) => subjectPattern.test(message.subject));
	}

	function downloadAttachment(message) {
		return api.get(message.attachments[0].path);
	}

	return {
		listMessages,
		downloadAttachment,

		/** Returns the latest matching message, once there is one. */
		waitForMessage(address, subjectPattern) {
			return waitUntil(`${address} has a message`, async () =>
				(await listMessages(address, subjectPattern)).at(-1),
			);
		},

		readPdfText: async (message) => extractPdfText(await downloadAttachment(message)),

		/** `kind` is "permanent" or "temporary". */
		refuseAddress: (address, kind) => api.post("/api/refusals", { address, kind }),
		acceptAddress: (address) => api.post("/api/refusals", { address, kind: null }),
	};
}
