import { randomUUID } from "node:crypto";
import { createServer } from "node:http";
import express from "express";
import { listenOnLoopback } from "./listen.js";
import { createRejection } from "./nexoMessages.js";
import { createTerminal, OUTCOMES } from "./terminal.js";
import { renderTerminalPage } from "./terminalPage.js";

function requireOutcome(request, response, next) {
	if (!Object.hasOwn(OUTCOMES, request.body?.outcome)) {
		response.status(400).send(`outcome must be one of ${Object.keys(OUTCOMES).join(", ")}`);
		return;
	}
	next();
}

/** Returns a form to the page, and gives a JSON client `status`. */
function finishCommand(request, response, status) {
	return request.is("json") ? response.sendStatus(status) : response.redirect(303, "/");
}

/**
 * Starts a nexo Sale-to-POI endpoint with one simulated terminal per POIID, and a page to answer
 * payments. `GET /terminals/{id}` returns a terminal's payments and `chargeCount`. `POST` to its
 * `/default-outcome` (later payments) or `/answer` (the waiting one) takes `{outcome}` of OUTCOMES.
 */
export async function startCardTerminals({ port } = {}) {
	const apiKey = randomUUID();
	const terminals = new Map();

	function getTerminal(terminalId) {
		if (!terminals.has(terminalId)) {
			terminals.set(terminalId, createTerminal(terminalId));
		}
		return terminals.get(terminalId);
	}

	const app = express();
	app.use(express.json(), express.urlencoded());

	app.post("/sync", (request, response) => {
		const terminalId = request.body?.SaleToPOIRequest?.MessageHeader?.POIID;
		if (request.get("X-API-Key") !== apiKey) {
			response.sendStatus(401);
		} else if (!terminalId) {
			response.json(createRejection(request.body, "MessageHeader.POIID is missing"));
		} else {
			getTerminal(terminalId).handleMessage(request.body, {
				send: (body) => (body ? response.json(body) : response.end()),
				drop: () => response.destroy(),
			});
		}
	});

	app.get("/", (request, response) => {
		response.send(renderTerminalPage([...terminals.values()].map(({ getState }) => getState())));
	});
	app.get("/terminals/:terminalId", (request, response) => {
		response.json(getTerminal(request.params.terminalId).getState());
	});
	app.post("/terminals/:terminalId/default-outcome", requireOutcome, (request, response) => {
		getTerminal(request.params.terminalId).setDefaultOutcome(request.body.outcome);
		finishCommand(request, response, 204);
	});
	app.post("/terminals/:terminalId/answer", requireOutcome, (request, response) => {
		const isAnswered = getTerminal(request.params.terminalId).answerPayment(request.body.outcome);
		finishCommand(request, response, isAnswered ? 204 : 409);
	});

	const { url, close } = await listenOnLoopback(createServer(app), port);
	return { url, endpointUrl: `${url}/sync`, apiKey, close };
}
