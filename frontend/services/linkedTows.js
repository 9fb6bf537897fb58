import { getLinkedRepair, getLinkedTow } from "../database/linkedTows.js";
import { getMission } from "../database/missions.js";
import { AppError } from "../domain/errors.js";
import { canCreateTow, isReplaceableTow, toTowInput } from "../domain/linkedTow.js";
import { enqueueMissionCreation } from "./missions.js";

export function createLinkedTowService({ adapters, database, store, profile }) {
	return {
		getTow: (repairId) => database.read((connection) => getLinkedTow(connection, repairId)),
		getRepair: (repairId) => database.read((connection) => getLinkedRepair(connection, repairId)),

		/**
		 * Returns the ID of the repair's tow, which it creates unless there is one. The check and the
		 * write share a transaction, so repeated calls create one tow.
		 */
		create(repairId, destination) {
			const towId = adapters.createUuid();
			return store.writeMission(towId, async (writer) => {
				const existingTow = await getLinkedTow(writer.connection, repairId);
				if (existingTow && !isReplaceableTow(existingTow)) {
					return existingTow.id;
				}
				const repair = await getMission(writer.connection, repairId);
				if (!repair || !canCreateTow(repair, profile.get().user.id)) {
					throw new AppError("not_found", `mission ${repairId} is not a repair of this user`);
				}
				await enqueueMissionCreation(writer, adapters, toTowInput(repair, destination));
				return towId;
			});
		},
	};
}
