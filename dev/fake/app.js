import express from "express";
import multer from "multer";
import { authenticate } from "./authentication.js";
import { OPERATIONS } from "./openapi.js";
import { createFieldProblem, Problem, sendProblem } from "./problem.js";
import { HANDLERS } from "./routes/index.js";
import { applySwitches } from "./switches.js";

const parseJson = express.json({ limit: "2mb" });
const parseMultipart = multer({ limits: { fileSize: 16 * 1024 * 1024 } }).single("file");

/**
 * A handler gets the caller's `user` and `company` with the validated request. It returns the JSON
 * result, nothing for a 204, or calls `response` itself.
 */
function createRouteHandler(state, operation) {
	return async (request, response) => {
		const { file } = request;
		const parameters = { ...request.query, ...request.params };
		const body = operation.isMultipart ? { ...request.body, file: file?.fieldname } : request.body;
		operation.checkParameters(parameters);
		operation.checkBody(body);
		// A platform is told of input that would be dropped. A phone's queued work is never refused for it.
		if (operation.securitySchemes.includes("platformKey")) {
			operation.rejectUnknownFields(body);
		}

		const context = { ...response.locals.caller, state, parameters, body, file, response };
		const result = await HANDLERS[operation.operationId](context);
		if (result) {
			checkResult(operation, result);
			response.json(result);
		} else if (!response.headersSent) {
			response.sendStatus(204);
		}
	};
}

function checkResult(operation, result) {
	try {
		operation.checkResult(result);
	} catch (cause) {
		throw new Error(`Result of ${operation.operationId} violates the OpenAPI file`, { cause });
	}
}

function toProblem(error) {
	if (error instanceof Problem) {
		return error;
	}
	if (error.type === "entity.too.large" || error.code === "LIMIT_FILE_SIZE") {
		return new Problem("payload_too_large", "the request body exceeds its limit");
	}
	if (error.status === 400 || error instanceof multer.MulterError) {
		return createFieldProblem("body", "is malformed");
	}
	console.error(error);
	return new Problem("internal_error", "the request failed unexpectedly");
}

/** Serves each operation of the OpenAPI file that has a handler. */
export function createApiApp(state) {
	const app = express();
	// A record's `internal` property holds what the real server keeps in other columns.
	app.set("json replacer", (key, value) => (key === "internal" ? undefined : value));
	app.set("etag", false);
	app.use(applySwitches(state.switches));

	for (const operation of OPERATIONS.filter(({ operationId }) => HANDLERS[operationId])) {
		app[operation.method](
			operation.route,
			(request, response, next) => {
				response.locals.caller = authenticate(state, request, operation.securitySchemes);
				next();
			},
			operation.isMultipart ? parseMultipart : parseJson,
			createRouteHandler(state, operation),
		);
	}
	app.use((request) => {
		throw new Problem("not_found", `the fake server has no ${request.method} ${request.path}`);
	});
	app.use((error, request, response, next) => sendProblem(response, toProblem(error)));
	return app;
}
