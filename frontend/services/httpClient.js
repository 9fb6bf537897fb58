import { create as createAxiosClient } from "axios";
import { AppError } from "../domain/errors.js";
import { SECOND_MS } from "../utils/time.js";

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

/**
 * Returns `sendRequest(config)`, which resolves to the response body or rejects with an AppError.
 * An answer that is not the API's, such as a captive portal's page, counts as no connection.
 */
export function createHttpClient({ adapters, getToken, onUnauthenticated, signal }) {
	const client = createAxiosClient({
		baseURL: adapters.apiUrl,
		adapter: adapters.httpAdapter,
		timeout: REQUEST_TIMEOUT_MS,
		validateStatus: null,
		signal,
	});

	return async function sendRequest(config) {
		const token = getToken?.();
		const headers = token ? { Authorization: `Bearer ${token}` } : {};
		const response = await client.request({ ...config, headers }).catch((cause) => {
			// The axios error holds the token and the request body, so only its message is kept.
			throw new AppError("network_unreachable", `request failed: ${cause.message}`);
		});
		const isJsonSuccess = response.status < 300 && response.data?.constructor === Object;
		if (response.status === 204 || isJsonSuccess) {
			return response.data;
		}
		const error = createResponseError(response);
		if (error.code === "unauthenticated") {
			onUnauthenticated?.(token);
		}
		throw error;
	};
}

function createResponseError({ status, data, headers }) {
	const retryAfterMs = Number(headers["retry-after"]) * SECOND_MS || undefined;
	if (typeof data?.code === "string") {
		return new AppError(data.code, `server answered ${status} with code ${data.code}`, {
			status,
			fieldErrors: data.errors ?? [],
			retryAfterMs,
		});
	}
	const code = status >= 500 || status === 429 ? "service_unavailable" : "network_unreachable";
	return new AppError(code, `response with status ${status} is not from the API`, { retryAfterMs });
}
