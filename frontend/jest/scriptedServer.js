import { applySyncOp } from "../domain/applySyncOp.js";
import { DAY_MS } from "../utils/time.js";

export const START_TIME_MS = Date.parse("2027-01-10T14:00:00Z");

export const COMPANY = {
	id: "company-1",
	name: "Northgate Recovery",
	modules: { payments: true, dispatch: true, sketches: true, paperForm: true },
	platformEmail: "platform@example.com",
	currency: "GBP",
	currencyDigits: 2,
	distanceUnit: "km",
	contact: { address: "", phone: "", email: "" },
};

function createUser(name) {
	return {
		id: `user-${name}`,
		companyId: COMPANY.id,
		displayName: name,
		email: `${name}@example.com`,
		role: "technician",
		moduleOverrides: {},
		availability: "available",
		lastLocation: null,
		isActive: true,
		hasCardTerminal: false,
	};
}

export function createProblem(status, code, headers = {}) {
	return { status, data: { status, code }, headers };
}

/**
 * A server that accepts everything and records each request. A test scripts the rest: `intercept`
 * replaces a response, `decide` gives an operation's result, and `nextPage` extends one pull.
 */
export function createScriptedServer() {
	const server = {
		missions: new Map(),
		requests: [],
		appliedOperations: [],
		intercept: () => null,
		decide: () => ({ outcome: "applied" }),
		nextPage: null,
		listRequests: (url) => server.requests.filter((request) => request.url === url),
		updateMission,
		httpAdapter,
	};
	let changeSequence = 0;

	function updateMission(id, changes) {
		changeSequence += 1;
		server.missions.set(id, { ...server.missions.get(id), ...changes, changeSequence });
	}

	function push(operations, user) {
		const missionIds = new Set();
		const results = operations.map((operation) => {
			const result = { id: operation.id, ...server.decide(operation) };
			const missionId = operation.payload.missionId ?? operation.entityId;
			missionIds.add(missionId);
			if (result.outcome === "applied") {
				server.appliedOperations.push(operation);
			}
			if (result.outcome === "applied" && operation.entity !== "user" && !result.supersededFields) {
				const mission = server.missions.get(missionId) ?? null;
				updateMission(missionId, applySyncOp(mission, operation, { user, company: COMPANY }));
			}
			return result;
		});
		return { results, missions: [...missionIds].flatMap((id) => server.missions.get(id) ?? []) };
	}

	function pull(since, user) {
		const page = {
			missions: [...server.missions.values()].filter(
				(mission) => mission.assigneeId === user.id && mission.changeSequence > Number(since ?? 0),
			),
			removedIds: [],
			cursor: String(changeSequence),
			hasMore: false,
			isCursorReset: false,
			user,
			company: COMPANY,
			serverTime: new Date(START_TIME_MS).toISOString(),
			...server.nextPage,
		};
		server.nextPage = null;
		return page;
	}

	function createSession(user) {
		const expiresAt = new Date(START_TIME_MS + 30 * DAY_MS).toISOString();
		return { token: user.displayName, expiresAt, user, company: COMPANY };
	}

	function respond({ url, body, params, userName }) {
		const user = createUser(userName ?? body.email.split("@")[0]);
		const handlers = {
			"/auth/login": () => createSession(user),
			"/auth/refresh": () => createSession(user),
			"/sync": () => push(body.ops, user),
			"/payments": () => ({
				results: [{ id: body.operationId, outcome: "applied" }],
				missions: [],
			}),
			"/missions": () => pull(params.since, user),
			"/media": () => ({ remoteKey: body.get("mediaId") }),
			"/documents": () => ({ id: body.get("documentId") }),
		};
		return handlers[url] ? { status: 200, data: handlers[url]() } : createProblem(404, "not_found");
	}

	async function httpAdapter(config) {
		const request = {
			url: config.url,
			params: config.params,
			body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
			userName: config.headers.Authorization?.replace("Bearer ", ""),
		};
		server.requests.push(request);
		const response = (await server.intercept(request, respond)) ?? respond(request);
		return { headers: {}, config, ...response, data: JSON.stringify(response.data) };
	}

	return server;
}
