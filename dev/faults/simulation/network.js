import { sendRequest } from "../support/sendRequest.js";

function createResponse(status, text) {
	return { status, headers: {}, data: Buffer.from(text) };
}

function failRequest() {
	throw new Error("Network Error");
}

/** Each takes the request and the phone's link, and resolves to what the phone receives. */
export const NETWORK_FAULTS = {
	loseRequest: failRequest,
	loseResponse: (request) => sendRequest(request).then(failRequest),
	duplicate: async (request) => (await Promise.all([request, request].map(sendRequest)))[1],
	replayLater(request, link) {
		link.delayRequest(request);
		return sendRequest(request);
	},
	deliverAfterTimeout(request, link) {
		link.delayRequest(request);
		failRequest();
	},
	async holdResponse(request, link) {
		const response = await sendRequest(request);
		await link.waitForRelease();
		return response;
	},
	killBeforeResponse: (request, link) => sendRequest(request).finally(link.killApp),
	badGateway: (request) => sendRequest(request).then(() => createResponse(502, "Bad Gateway")),
	captivePortal: () => createResponse(200, "<html>Accept the terms to continue</html>"),
};

async function encodeRequest(config) {
	const url = new URL(config.url, config.baseURL);
	for (const [name, value] of Object.entries(config.params ?? {})) {
		if (value !== undefined) {
			url.searchParams.set(name, value);
		}
	}
	const request = { url, method: config.method, headers: config.headers.toJSON() };
	if (!(config.data instanceof FormData)) {
		return { ...request, body: config.data };
	}
	const form = new Response(config.data);
	request.headers["Content-Type"] = form.headers.get("Content-Type");
	return { ...request, body: Buffer.from(await form.arrayBuffer()) };
}

/** One phone's link to the server: an axios adapter that applies the planned faults in order. */
export function createNetwork({ activity, counters, killApp }) {
	const plannedFaults = [];
	const delayedRequests = [];
	const releases = [];
	let canHoldResponses = true;

	const link = {
		killApp,
		delayRequest: (request) => delayedRequests.push(request),
		async waitForRelease() {
			if (canHoldResponses) {
				// A held response is no activity: the history continues while the phone waits for it.
				activity.end();
				await new Promise((resolve) => releases.push(resolve));
			}
		},
	};

	function releaseResponses() {
		for (const release of releases.splice(0)) {
			activity.begin();
			release();
		}
	}

	async function exchange(config) {
		const request = await encodeRequest(config);
		const fault = plannedFaults.shift();
		if (fault) {
			counters.add(`network faults: ${fault}`);
		}
		counters.add("requests: total");
		const response = await (fault ? NETWORK_FAULTS[fault](request, link) : sendRequest(request));
		if (config.method === "post" && response.status === 200) {
			counters.add("requests: acknowledged writes");
		}
		if (config.validateStatus && !config.validateStatus(response.status)) {
			const { status } = response;
			throw Object.assign(new Error(`Response status is ${status}`), { status, response });
		}
		const isBinary = config.responseType === "arraybuffer";
		return { ...response, config, data: isBinary ? response.data : response.data.toString() };
	}

	return {
		httpAdapter: (config) =>
			new Promise((resolve, reject) => {
				const abort = () => reject(new Error("Request aborted"));
				config.signal?.addEventListener("abort", abort);
				activity
					.track(exchange(config))
					.then(resolve, reject)
					.finally(() => config.signal?.removeEventListener("abort", abort));
			}),
		/** `faults` are keys of NETWORK_FAULTS, or null for a request that succeeds. */
		planFaults: (faults) => plannedFaults.push(...faults),
		clearFaults: () => plannedFaults.splice(0),
		releaseResponses,
		/** Runs a task that waits for responses, and would therefore never end if one were held. */
		async runWithoutHolding(task) {
			canHoldResponses = false;
			releaseResponses();
			try {
				return await task();
			} finally {
				canHoldResponses = true;
			}
		},
		/** Delivers the delayed requests, newest first, and returns their number. */
		async deliverDelayedRequests() {
			const requests = delayedRequests.splice(0).reverse();
			for (const request of requests) {
				await sendRequest(request);
			}
			return requests.length;
		},
	};
}
