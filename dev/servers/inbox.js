import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import express from "express";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { renderInboxPage, renderMessagePage } from "./inboxPages.js";
import { listenOnLoopback, LOOPBACK_HOST } from "./listen.js";

const REFUSAL_CODES = { permanent: 550, temporary: 451 };

function createSmtpServer(messages, refusals) {
	const server = new SMTPServer({
		authOptional: true,
		disabledCommands: ["STARTTLS", "AUTH"],
		disableReverseLookup: true,
		closeTimeout: 1,
		onRcptTo({ address }, session, callback) {
			const responseCode = REFUSAL_CODES[refusals.get(address.toLowerCase())];
			callback(responseCode && Object.assign(new Error("Recipient refused"), { responseCode }));
		},
		onData(stream, session, callback) {
			simpleParser(stream).then((mail) => {
				messages.push({
					id: randomUUID(),
					messageId: mail.messageId,
					receivedAt: new Date().toISOString(),
					from: mail.from?.text ?? "",
					to: session.envelope.rcptTo.map(({ address }) => address.toLowerCase()),
					subject: mail.subject ?? "",
					text: mail.text ?? "",
					html: mail.html || "",
					attachments: mail.attachments,
				});
				callback();
			}, callback);
		},
	});
	// A sender that is killed resets its connection, which must not stop the inbox.
	server.on("error", () => {});
	return server;
}

function describeMessage(message) {
	return {
		...message,
		attachments: message.attachments.map(({ filename, contentType, size }, index) => ({
			filename,
			contentType,
			size,
			path: `/messages/${message.id}/attachments/${index}`,
		})),
	};
}

function createInboxApp(messages, refusals) {
	const app = express();
	app.use(express.json(), express.urlencoded());
	app.param("messageId", (request, response, next, messageId) => {
		response.locals.message = messages.find((message) => message.id === messageId);
		next(response.locals.message ? undefined : "route");
	});

	function setRefusal({ address, kind }) {
		if (Object.hasOwn(REFUSAL_CODES, kind)) {
			refusals.set(address.trim().toLowerCase(), kind);
		} else {
			refusals.delete(address.trim().toLowerCase());
		}
	}

	app.get("/", (request, response) => {
		response.send(renderInboxPage(messages.map(describeMessage).reverse(), refusals));
	});
	app.get("/messages/:messageId", (request, response) => {
		response.send(renderMessagePage(describeMessage(response.locals.message)));
	});
	app.get("/messages/:messageId/attachments/:index", (request, response, next) => {
		const attachment = response.locals.message.attachments[Number(request.params.index)];
		return attachment ? response.type(attachment.contentType).send(attachment.content) : next();
	});
	app.post("/refusals", (request, response) => {
		setRefusal(request.body);
		response.redirect(303, "/");
	});

	app.get("/api/messages", (request, response) => {
		const recipient = request.query.to?.toLowerCase();
		response.json(
			messages
				.filter((message) => !recipient || message.to.includes(recipient))
				.map(describeMessage),
		);
	});
	app.post("/api/refusals", (request, response) => {
		setRefusal(request.body);
		response.sendStatus(204);
	});
	return app;
}

/**
 * Starts an SMTP server that keeps mail in memory, and its inbox page.
 * `GET /api/messages?to=` lists mail, oldest first. `POST /api/refusals {address, kind}` refuses
 * an address, where `kind` is "permanent" (550), "temporary" (451) or null to accept it again.
 */
export async function startInbox({ port, smtpPort = 0 } = {}) {
	const messages = [];
	const refusals = new Map();
	let smtpServer = null;

	async function startSmtp(listenPort) {
		smtpServer = createSmtpServer(messages, refusals);
		const listener = smtpServer.listen(listenPort, LOOPBACK_HOST);
		await once(listener, "listening");
		return listener.address().port;
	}

	async function stopSmtp() {
		await new Promise((resolve) => smtpServer.close(resolve));
	}

	const boundSmtpPort = await startSmtp(smtpPort);
	const page = await listenOnLoopback(createServer(createInboxApp(messages, refusals)), port);
	return {
		url: page.url,
		smtpUrl: `smtp://${LOOPBACK_HOST}:${boundSmtpPort}?tls=none`,
		stopSmtp,
		restartSmtp: () => startSmtp(boundSmtpPort),
		close: () => Promise.all([page.close(), stopSmtp()]),
	};
}
