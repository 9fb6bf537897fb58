import { insertOperation } from "../database/operations.js";

export function createAvailabilityService({ adapters, store, profile }) {
	return {
		/** @param {"available" | "busy" | "off"} availability */
		set: (availability) =>
			store.write((connection) =>
				insertOperation(connection, {
					id: adapters.createUuid(),
					missionId: null,
					entity: "user",
					entityId: profile.get().user.id,
					op: "update",
					version: 1,
					payload: { availability },
					createdAt: new Date(adapters.clock.now()).toISOString(),
				}),
			),
	};
}
