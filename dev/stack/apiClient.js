/** A JSON client for a session token or a platform key. It rejects with `status` and `code`. */
export function createApiClient(apiUrl, token) {
	async function sendRequest(method, path, body) {
		const isJson = body !== undefined && !(body instanceof FormData);
		const response = await fetch(apiUrl + path, {
			method,
			headers: {
				...(token && { Authorization: `Bearer ${token}` }),
				...(isJson && { "Content-Type": "application/json" }),
			},
			body: isJson ? JSON.stringify(body) : body,
		});
		const content = response.headers.get("Content-Type")?.includes("json")
			? await response.json()
			: Buffer.from(await response.arrayBuffer());
		if (!response.ok) {
			const message = `${method} ${path} returned ${response.status}: ${JSON.stringify(content)}`;
			throw Object.assign(new Error(message), { status: response.status, code: content.code });
		}
		return content;
	}

	return {
		get: (path) => sendRequest("GET", path),
		post: (path, body) => sendRequest("POST", path, body),
		patch: (path, body) => sendRequest("PATCH", path, body),
		delete: (path) => sendRequest("DELETE", path),

		/** Posts a multipart form. An array in `fields` becomes one part per element. */
		upload(path, fields, file) {
			const form = new FormData();
			for (const [name, values] of Object.entries(fields)) {
				[values].flat().forEach((value) => form.append(name, value));
			}
			form.append("file", file);
			return sendRequest("POST", path, form);
		},
	};
}

/** Returns the user's record with `password`, `token` and an `api` client of that session. */
export async function signIn(apiUrl, { email, password }) {
	const { token, user } = await createApiClient(apiUrl).post("/auth/login", { email, password });
	return { ...user, password, token, api: createApiClient(apiUrl, token) };
}

export function createPlatformClient(apiUrl, platformApiKey) {
	const api = createApiClient(apiUrl, platformApiKey);
	return {
		api,
		createMission: (input) => api.post("/platform/missions", input),
		getMission: (missionId) => api.get(`/platform/missions/${missionId}`),
		listMissions: async () => (await api.get("/platform/missions")).missions,
		updateMission: (missionId, patch) => api.patch(`/platform/missions/${missionId}`, patch),
		assignMission: (missionId, assigneeId) =>
			api.post(`/platform/missions/${missionId}/assign`, { assigneeId }),
		cancelMission: (missionId, reason) =>
			api.post(`/platform/missions/${missionId}/cancel`, { reason }),
		downloadFile: (remoteKey) => api.get(`/files/${remoteKey}`),
	};
}
