import { hasCoordinates } from "../domain/distance.js";
import { isTemporaryError } from "../domain/errors.js";
import { isClosed } from "../domain/status.js";

const STOP_NAMES = ["pickup", "destination"];
const OWN_MISSION_LIMIT = 50;

export function createGeoService({ adapters, api, store, sync, profile, missions }) {
	const triedLookups = new Set();
	let unsubscribe = null;

	async function geocodeStop(missionId, stopName, address) {
		const lookupKey = `${missionId}/${stopName}/${address}`;
		if (triedLookups.has(lookupKey)) {
			return;
		}
		triedLookups.add(lookupKey);
		const match = await api.forwardGeocode(address).catch((error) => {
			if (isTemporaryError(error) && error.code !== "geo_unavailable") {
				triedLookups.delete(lookupKey);
			}
			return null;
		});
		if (!match) {
			return;
		}
		await store.writeMission(missionId, async (writer) => {
			const mission = await writer.requireMission();
			const stop = mission[stopName];
			if (!isClosed(mission) && stop.address === address && !hasCoordinates(stop)) {
				const payload = { [stopName]: { ...stop, lat: match.lat, lng: match.lng } };
				await writer.enqueue({ entity: "mission", op: "update", payload });
			}
		});
	}

	/** Gives coordinates to each typed address of an open mission. Each address is tried once. */
	async function geocodeMission(mission) {
		for (const stopName of isClosed(mission) ? [] : STOP_NAMES) {
			const stop = mission[stopName];
			if (stop?.address && !hasCoordinates(stop)) {
				await geocodeStop(mission.id, stopName, stop.address);
			}
		}
	}

	async function geocodeOwnMissions() {
		const filter = { assigneeId: profile.get().user.id, limit: OWN_MISSION_LIMIT };
		for (const tab of ["inProgress", "todo"]) {
			for (const mission of await missions.list({ tab, ...filter })) {
				await geocodeMission(mission);
			}
		}
	}

	return {
		/** Returns the address at a position, or null when offline, unconfigured or unknown. */
		findAddress: (position) =>
			api.reverseGeocode(position).then(
				({ address }) => address,
				() => null,
			),
		/** Returns `{distanceMeters, durationSeconds, path}`, or null when there is no route to show. */
		findRoute: (from, to) => api.getEta(from, to).catch(() => null),
		geocodeMission,
		start() {
			unsubscribe = sync.subscribeToPulls(() =>
				geocodeOwnMissions().catch(adapters.crashReporter.captureError),
			);
		},
		stop: () => unsubscribe?.(),
	};
}
