import { AppError } from "../domain/errors.js";
import { getPendingTransfer } from "../domain/status.js";

/** Assignment and transfer. The server decides each of them, so they need a connection. */
export function createDispatchService({ adapters, api, sync }) {
	async function answerTransfer(mission, sendAnswer) {
		const transfer = getPendingTransfer(mission);
		if (!transfer) {
			throw new AppError("transfer_ended", `mission ${mission.id} has no pending transfer`);
		}
		await sync.runOnline(mission.id, () => sendAnswer(mission.id, transfer.id));
	}

	return {
		/** With `{lat, lng}`, each technician that can be routed there has a `roadDistance`. */
		listTechnicians: async (coordinates) => (await api.listTechnicians(coordinates)).technicians,
		assign: (missionId, assigneeId) =>
			sync.runOnline(missionId, () => api.assignMission(missionId, assigneeId)),
		requestTransfer: (missionId, { toUserId, reason }) =>
			sync.runOnline(missionId, () =>
				api.requestTransfer(missionId, { id: adapters.createUuid(), toUserId, reason }),
			),
		acceptTransfer: (mission) => answerTransfer(mission, api.acceptTransfer),
		declineTransfer: (mission) => answerTransfer(mission, api.declineTransfer),
	};
}
