import { Agent, request } from "node:http";

const TIMEOUT_MS = 60_000;
const agent = new Agent({ keepAlive: true });

/** Resolves to `{status, headers, data}`, where `data` is a Buffer. It can be sent again as it is. */
export function sendRequest({ url, method, headers, body }) {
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
		outgoing.on("error", reject).end(body);
	});
}
