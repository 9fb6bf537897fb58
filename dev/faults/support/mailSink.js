import { createServer } from "node:net";
import { listenOnLoopback } from "../../servers/listen.js";

const END_OF_DATA = "\r\n.\r\n";
const SOFT_LINE_BREAK = "=\r\n";
const LINK_PATH_PATTERN = /\/(sign|track)\/[A-Z2-7]{26}/;

function serveSession(socket, storeMessage) {
	let input = "";
	let recipient = null;
	let isReadingData = false;

	function handleInput(text) {
		if (isReadingData) {
			isReadingData = false;
			storeMessage({
				recipient,
				messageId: text.match(/^Message-ID: (.+)$/im)[1],
				hasPdf: text.includes("application/pdf"),
				linkPath: text.replaceAll(SOFT_LINE_BREAK, "").match(LINK_PATH_PATTERN)?.[0],
			});
			return "250 Accepted";
		}
		recipient = text.match(/^RCPT TO:<(.+?)>/)?.[1] ?? recipient;
		isReadingData = text === "DATA";
		return { DATA: "354 Continue", QUIT: "221 Closing" }[text] ?? "250 OK";
	}

	socket.setEncoding("latin1").setNoDelay().write("220 sink\r\n");
	// A killed sender resets its connection.
	socket.on("error", () => {});
	socket.on("data", (chunk) => {
		input += chunk;
		const terminator = isReadingData ? END_OF_DATA : "\r\n";
		if (input.endsWith(terminator)) {
			socket.write(`${handleInput(input.slice(0, -terminator.length))}\r\n`);
			input = "";
		}
	});
}

/**
 * Starts an SMTP server that keeps `{recipient, messageId, hasPdf, linkPath}` of each message. The
 * development inbox delays each greeting by 100 ms and parses each body, which is too slow for 30,000
 * messages.
 */
export async function startMailSink() {
	const messagesByDomain = new Map();
	const listMessages = (domain) => messagesByDomain.get(domain) ?? [];

	function storeMessage(message) {
		const domain = message.recipient.split("@")[1];
		messagesByDomain.set(domain, [...listMessages(domain), message]);
	}

	function listen(port) {
		return listenOnLoopback(
			createServer((socket) => serveSession(socket, storeMessage)),
			port,
		);
	}

	let listener = await listen(0);
	const { host, port } = new URL(listener.url);
	return {
		url: `smtp://${host}?tls=none`,
		listMessages,
		/** Drops every connection, also in the middle of a message. */
		stop: () => listener.close(),
		async start() {
			listener = await listen(Number(port));
		},
	};
}
