import { Agent, request } from "node:http";

const TIMEOUT_MS = 60_000;
const agent = new Agent({ keepAlive: true });

/** Resolves to `{status, headers, data}`, where `data` is a Buffer. */
export function sendRequest(message) {
	const { url, method, headers, body } = message;
	return new Promise((resolve, reject) => {
		const outgoing = request(url, { method, headers, agent, timeout: TIMEOUT_MS }, (response) => {
			const chunks = [];
			response.on("data", (chunk) => chunks.push(chunk)).on("error", reject);
			response.on("end", () => {
				const data = Buffer.concat(chunks);
				resolve({ status: response.statusCode, headers: response.headers, data });
			});
		});
		outgoing.on("timeout", () => outgoing.destroy(new Error(`No response in ${TIMEOUT_MS} ms`)));
		outgoing.on("error", (error) => {
			// The server can close an idle connection just as it is reused.
			const isStaleConnection = outgoing.reusedSocket && error.code === "ECONNRESET";
			return isStaleConnection ? resolve(sendRequest(message)) : reject(error);
		});
		outgoing.end(body);
	});
}

/**
 * Returns `sendJson(method, path, body)`, which rejects with `status` and `code`. It avoids `fetch`,
 * which costs more CPU and gives up connecting after 10 s, as can happen on a busy machine.
 */
export function createJsonClient(apiUrl, token) {
	const headers = { Authorization: `Bearer ${token}`, "Content-Type": "application/json" };
	return async function sendJson(method, path, body) {
		const message = { url: apiUrl + path, method, headers, body: JSON.stringify(body) };
		const { status, data } = await sendRequest(message);
		const content = status === 204 ? null : JSON.parse(data);
		if (status >= 400) {
			const error = new Error(`${method} ${path} returned ${status}: ${data}`);
			throw Object.assign(error, { status, code: content.code });
		}
		return content;
	};
}
