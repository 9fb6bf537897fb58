import { listMissionSummaries } from "../database/missions.js";
import { insertOperation } from "../database/operations.js";
import { isOccupying } from "../domain/status.js";
import {
	deleteAvailabilityPrediction,
	loadProfile,
	saveAvailabilityPrediction,
} from "./profile.js";

// Missions that only wait for someone else sort last, so the first rows decide.
const OPEN_MISSION_LIMIT = 20;

async function hasOccupyingMission(connection, userId) {
	const filter = {
		tab: "inProgress",
		assigneeId: userId,
		closedAfterMs: 0,
		limit: OPEN_MISSION_LIMIT,
	};
	const missions = await listMissionSummaries(connection, filter);
	return missions.some((mission) => isOccupying(mission, userId));
}

/**
 * Makes the server's automatic change between available and busy on the phone too, so that it shows
 * offline. The next pull replaces it. `previous` is null for a new mission.
 */
export async function predictAvailability(connection, userId, { previous, mission }) {
	const wasOccupying = previous !== null && isOccupying(previous, userId);
	if (wasOccupying === isOccupying(mission, userId)) {
		return;
	}
	const { availability } = (await loadProfile(connection)).user;
	if (!wasOccupying && availability === "available") {
		await saveAvailabilityPrediction(connection, "busy");
	} else if (availability === "busy" && !(await hasOccupyingMission(connection, userId))) {
		await saveAvailabilityPrediction(connection, "available");
	}
}

export function createAvailabilityService({ adapters, store, profile }) {
	return {
		/** @param {"available" | "busy" | "off"} availability */
		set: (availability) =>
			store.write(async (connection) => {
				await deleteAvailabilityPrediction(connection);
				await insertOperation(connection, {
					id: adapters.createUuid(),
					missionId: null,
					entity: "user",
					entityId: profile.get().user.id,
					op: "update",
					version: 1,
					payload: { availability },
					createdAt: new Date(adapters.clock.now()).toISOString(),
				});
			}),
	};
}
