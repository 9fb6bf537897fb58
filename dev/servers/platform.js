import { createServer } from "node:http";
import { fileURLToPath } from "node:url";

import express from "express";
import { Webhook, WebhookVerificationError } from "standardwebhooks";

import { listenOnLoopback } from "./listen.js";
import { createPlatformClient, PlatformApiError } from "./platform/client.js";
import { renderMissionDetail, renderMissionList } from "./platform/missionViews.js";
import { renderPlatformPage, renderTechnicians, renderWebhooks } from "./platform/pageViews.js";
import { createSampleFields, toMissionInput } from "./platform/missionForm.js";

const PUBLIC_DIRECTORY = fileURLToPath(new URL("platform/public", import.meta.url));
const MAX_STORED_WEBHOOKS = 500;

function createWebhookHandler(webhooks, getCredentials) {
	return async (request, response) => {
		const { webhookSecret } = await getCredentials();
		const message = new Webhook(webhookSecret).verify(request.body ?? "", request.headers);
		const id = request.headers["webhook-id"];
		if (!webhooks.some((webhook) => webhook.id === id)) {
			webhooks.push({ id, ...message });
			webhooks.splice(0, webhooks.length - MAX_STORED_WEBHOOKS);
		}
		response.sendStatus(204);
	};
}

function createPageRouter(client, webhooks) {
	const router = express.Router();
	router.use(express.static(PUBLIC_DIRECTORY), express.json());

	router.get("/", (request, response) => response.send(renderPlatformPage()));

	router.get("/fragments", async (request, response) => {
		const [missions, technicians] = await Promise.all([
			client.listMissions(),
			client.listTechnicians(),
		]);
		const selected = missions.find(({ id }) => id === request.query.missionId) ?? missions[0];
		response.json({
			missions: renderMissionList(missions, selected).text,
			detail: renderMissionDetail(selected, technicians).text,
			technicians: renderTechnicians(technicians).text,
			webhooks: renderWebhooks(webhooks).text,
		});
	});

	router.get("/sample", async (request, response) => {
		response.json({ fields: createSampleFields(), technicians: await client.listTechnicians() });
	});

	router.get("/files/:remoteKey", async (request, response) => {
		const file = await client.downloadFile(request.params.remoteKey);
		response.type(file.type).set("Cache-Control", "private, max-age=3600");
		response.send(Buffer.from(await file.arrayBuffer()));
	});

	router.post("/missions", async (request, response) => {
		response.json(await client.createMission(toMissionInput(request.body)));
	});
	router.post("/missions/:missionId/assign", async (request, response) => {
		response.json(await client.assignMission(request.params.missionId, request.body.assigneeId));
	});
	router.post("/missions/:missionId/cancel", async (request, response) => {
		response.json(await client.cancelMission(request.params.missionId, request.body.reason));
	});
	return router;
}

function handleError(error, request, response, next) {
	if (error instanceof PlatformApiError) {
		response.status(error.problem.status).json(error.problem);
	} else if (error instanceof WebhookVerificationError) {
		response.status(401).json({ detail: error.message });
	} else {
		next(error);
	}
}

/**
 * Starts a dispatch platform that uses only the public platform API. `getCredentials` returns
 * `{platformApiKey, webhookSecret}` and is called per request, because the company can get its
 * secret only after this server has a URL. `webhooks` holds the verified messages, oldest first.
 */
export async function startPlatform({ port = 0, apiUrl, getCredentials }) {
	const webhooks = [];
	const app = express();
	app.post(
		"/webhooks",
		express.text({ type: "*/*", limit: "32mb" }),
		createWebhookHandler(webhooks, getCredentials),
	);
	app.use(createPageRouter(createPlatformClient(apiUrl, getCredentials), webhooks));
	app.use(handleError);

	const server = await listenOnLoopback(createServer(app), port);
	return { ...server, webhookUrl: `${server.url}/webhooks`, webhooks };
}
