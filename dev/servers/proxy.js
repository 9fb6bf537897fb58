import { createServer } from "node:http";
import express from "express";
import { createProxyMiddleware } from "http-proxy-middleware";
import { listenOnLoopback } from "./listen.js";
import { createPrinter } from "./printer.js";

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

function allowLoopbackOrigins(request, response, next) {
	const { origin } = request.headers;
	if (origin && !LOOPBACK_ORIGIN.test(origin)) {
		response.status(403).type("text").send("Origin is not a loopback address");
		return;
	}
	response.set({
		"Access-Control-Allow-Origin": origin ?? "*",
		"Access-Control-Allow-Headers": request.headers["access-control-request-headers"] ?? "",
		"Access-Control-Allow-Methods": "GET, POST, PATCH, DELETE",
		"Access-Control-Expose-Headers": "Date, Retry-After, X-Page-Count",
		"Access-Control-Max-Age": "600",
		Vary: "Origin",
	});
	if (request.method === "OPTIONS") {
		response.sendStatus(204);
		return;
	}
	next();
}

/** A browser cannot set headers on a WebSocket, so the preview sends its token in the query. */
function moveTokenToHeader(request) {
	const url = new URL(request.url, "http://localhost");
	if (url.searchParams.has("token")) {
		request.headers.authorization = `Bearer ${url.searchParams.get("token")}`;
	}
	request.url = url.pathname;
	delete request.headers.origin;
}

/** Stands between the preview and the server at `targetUrl`, which has no browser code. */
export async function startProxy({ port, targetUrl }) {
	const printer = createPrinter();
	const forward = createProxyMiddleware({
		target: targetUrl,
		on: {
			// A dropped connection is what a phone sees when the server is down.
			error: (error, request, responseOrSocket) => responseOrSocket.destroy(),
		},
	});

	const app = express();
	app.use(allowLoopbackOrigins);
	app.post(
		"/dev/print",
		express.text({ type: "text/html", limit: "64mb" }),
		async (request, response) => {
			const { pdf, pageCount } = await printer.printPdf(request.body);
			response.set("X-Page-Count", pageCount).type("pdf").send(pdf);
		},
	);
	app.use(forward);

	const server = createServer(app).on("upgrade", (request, socket, head) => {
		moveTokenToHeader(request);
		forward.upgrade(request, socket, head);
	});
	const { url, close } = await listenOnLoopback(server, port);
	return { url, close: () => Promise.all([close(), printer.close()]) };
}
