export class PlatformApiError extends Error {
	constructor(problem) {
		super(problem.detail);
		this.problem = problem;
	}
}

/** A client of the platform API that keeps a copy of the company's missions. */
export function createPlatformClient(apiUrl, getCredentials) {
	const missionsById = new Map();
	let cursor = null;
	let runningPull = null;

	async function sendRequest(method, path, body) {
		const { platformApiKey } = await getCredentials();
		const response = await fetch(apiUrl + path, {
			method,
			headers: { Authorization: `Bearer ${platformApiKey}`, "Content-Type": "application/json" },
			body: JSON.stringify(body),
		}).catch(() => {
			throw new PlatformApiError({ status: 502, detail: `No answer from Layby at ${apiUrl}.` });
		});
		if (!response.ok) {
			throw new PlatformApiError(await response.json());
		}
		return response;
	}

	async function requestJson(method, path, body) {
		return (await sendRequest(method, path, body)).json();
	}

	async function pullMissions() {
		let page;
		do {
			const query = cursor ? `?since=${encodeURIComponent(cursor)}` : "";
			page = await requestJson("GET", `/platform/missions${query}`);
			if (page.isCursorReset) {
				missionsById.clear();
			}
			page.missions.forEach((mission) => missionsById.set(mission.id, mission));
			cursor = page.cursor;
		} while (page.hasMore);
	}

	return {
		/** Returns open missions before closed ones, each newest first. */
		async listMissions() {
			runningPull ??= pullMissions().finally(() => {
				runningPull = null;
			});
			await runningPull;
			return [...missionsById.values()].sort(
				(first, second) =>
					Boolean(first.closedAt) - Boolean(second.closedAt) ||
					Date.parse(second.createdAt) - Date.parse(first.createdAt),
			);
		},

		async listTechnicians() {
			return (await requestJson("GET", "/platform/technicians")).technicians;
		},

		createMission(input) {
			return requestJson("POST", "/platform/missions", input);
		},

		assignMission(missionId, assigneeId) {
			const path = `/platform/missions/${encodeURIComponent(missionId)}/assign`;
			return requestJson("POST", path, { assigneeId });
		},

		cancelMission(missionId, reason) {
			const path = `/platform/missions/${encodeURIComponent(missionId)}/cancel`;
			return requestJson("POST", path, { reason });
		},

		async downloadFile(remoteKey) {
			return (await sendRequest("GET", `/files/${encodeURIComponent(remoteKey)}`)).blob();
		},
	};
}
