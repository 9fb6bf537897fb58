import { MINUTE_MS } from "../utils/time.js";
import { downloadFile } from "./downloadFile.js";
import { createHttpClient } from "./httpClient.js";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */
/** @typedef {import("./apiTypes").components["responses"]} Responses */
/** @typedef {Responses["PushResult"]["content"]["application/json"]} PushResult */

// Long enough for a photo or an 8 MB report on a weak signal. A stalled upload holds up the others.
const MEDIA_TIMEOUT_MS = 3 * MINUTE_MS;
const DOCUMENT_TIMEOUT_MS = 10 * MINUTE_MS;

/** One method for each operation of the OpenAPI file that the app calls. */
export function createApiClient(options) {
	const sendRequest = createHttpClient(options);
	const get = (url, params) => sendRequest({ url, params });
	const post = (url, data = {}) => sendRequest({ method: "post", url, data });
	const patch = (url, data) => sendRequest({ method: "patch", url, data });
	const getCardAttemptsUrl = (missionId, paymentId) =>
		`/missions/${missionId}/payments/${paymentId}/card-attempts`;

	function upload(url, fields, file, timeout) {
		const data = new FormData();
		for (const [name, value] of Object.entries(fields)) {
			[value].flat().forEach((item) => data.append(name, item));
		}
		data.append("file", file);
		return sendRequest({ method: "post", url, data, timeout });
	}

	return {
		/** @returns {Promise<Schemas["Session"]>} */
		login: (credentials) => post("/auth/login", credentials),
		/** @returns {Promise<Schemas["Session"]>} */
		refreshSession: () => post("/auth/refresh"),
		/** @returns {Promise<Schemas["Session"]>} */
		changePassword: (passwords) => post("/auth/password", passwords),
		requestPasswordReset: (email) => post("/auth/password-reset", { email }),
		/** @returns {Promise<Schemas["Session"]>} */
		confirmPasswordReset: (redemption) => post("/auth/password-reset/confirm", redemption),
		/** @returns {Promise<Schemas["Session"]>} */
		acceptInvitation: (redemption) => post("/auth/invitation", redemption),

		/** @type {(ops: Schemas["SyncOp"][]) => Promise<PushResult>} */
		pushOperations: (ops) => post("/sync", { ops }),
		/** @type {(operationId: string, payment: Schemas["PaymentInput"]) => Promise<PushResult>} */
		recordPayment: (operationId, payment) => post("/payments", { operationId, payment }),
		/** @returns {Promise<Schemas["MissionPage"] & Pick<Schemas["Session"], "user" | "company">>} */
		pullMissions: (params) => get("/missions", params),

		uploadMedia: (mediaId, file) => upload("/media", { mediaId }, file, MEDIA_TIMEOUT_MS),
		/** @returns {Promise<Schemas["Document"]>} */
		sendDocument: (fields, file) => upload("/documents", fields, file, DOCUMENT_TIMEOUT_MS),
		/** @returns {Promise<{url: string, expiresAt: string}>} */
		createTrackingLink: (missionId) => post(`/missions/${missionId}/tracking-links`),
		downloadFile: (remoteKey, path) => downloadFile(options, remoteKey, path),

		/** @returns {Promise<Schemas["Pickup"]>} */
		reverseGeocode: ({ lat, lng }) => get("/geo/reverse", { lat, lng }),
		/** @returns {Promise<Schemas["Pickup"]>} */
		forwardGeocode: (address) => get("/geo/search", { address }),
		/** @returns {Promise<Schemas["RoadDistance"] & {path: Schemas["Coordinates"][]}>} */
		getEta: (from, to) =>
			get("/geo/eta", { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng }),

		/** @returns {Promise<{technicians: Schemas["Technician"][]}>} */
		listTechnicians: (coordinates) => get("/technicians", coordinates),
		assignMission: (missionId, assigneeId) => post(`/missions/${missionId}/assign`, { assigneeId }),
		requestTransfer: (missionId, transfer) => post(`/missions/${missionId}/transfers`, transfer),
		acceptTransfer: (missionId, id) => post(`/missions/${missionId}/transfers/${id}/accept`),
		declineTransfer: (missionId, id) => post(`/missions/${missionId}/transfers/${id}/decline`),

		startCardAttempt: (missionId, paymentId, id) =>
			post(getCardAttemptsUrl(missionId, paymentId), { id }),
		cancelCardAttempt: (missionId, paymentId) =>
			post(`${getCardAttemptsUrl(missionId, paymentId)}/cancel`),
		resolveCardAttempt: (missionId, paymentId, outcome) =>
			post(`${getCardAttemptsUrl(missionId, paymentId)}/resolve`, outcome),
		listUnknownCardAttempts: () => get("/card-attempts/unknown"),
		/** @returns {Promise<{totals: Schemas["CollectionTotal"][]}>} */
		listCollectionTotals: (period) => get("/collections", period),
		/** @returns {Promise<{payments: Schemas["OwnPayment"][]}>} */
		listOwnPayments: (period) => get("/collections/own", period),

		/** @returns {Promise<Schemas["Company"]>} */
		updateCompany: (changes) => patch("/company", changes),
		/** @returns {Promise<{users: Schemas["User"][], invitations: Schemas["Invitation"][]}>} */
		listUsers: () => get("/users"),
		/** @returns {Promise<Schemas["User"]>} */
		updateUser: (userId, changes) => patch(`/users/${userId}`, changes),
		/** @returns {Promise<Schemas["Invitation"]>} */
		createInvitation: (invitation) => post("/invitations", invitation),
		/** @returns {Promise<Schemas["Invitation"]>} */
		resendInvitation: (id) => post(`/invitations/${id}/resend`),
		revokeInvitation: (id) => sendRequest({ method: "delete", url: `/invitations/${id}` }),
	};
}
