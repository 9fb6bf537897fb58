import { useQuery } from "@tanstack/react-query";
import { useSession, useUserServices } from "../context/SessionContext.js";
import { hasCoordinates } from "../domain/distance.js";
import { rankTechnicians } from "../domain/technicians.js";
import { SECOND_MS } from "../utils/time.js";
import { useLocalQuery } from "./useLocalQuery.js";

const POLL_INTERVAL_MS = 15 * SECOND_MS;
const OPEN_MISSION_LIMIT = 20;

/** Polls the company's technicians. With a `stop` that has coordinates, each has a `distance`. */
export function useTechnicians({ stop, isEnabled = true } = {}) {
	const { dispatch } = useUserServices();
	const { modules } = useSession();
	const coordinates = hasCoordinates(stop) ? { lat: stop.lat, lng: stop.lng } : undefined;
	return useQuery({
		queryKey: ["technicians", coordinates],
		queryFn: async () => rankTechnicians(await dispatch.listTechnicians(coordinates), coordinates),
		enabled: isEnabled && modules.dispatch,
		refetchInterval: POLL_INTERVAL_MS,
	});
}

/** Returns the summaries of a technician's open missions, the unanswered ones first. */
export function useTechnicianMissions(assigneeId) {
	const { missions } = useUserServices();
	return useLocalQuery(["technicianMissions", assigneeId], async () => {
		const filter = { assigneeId, limit: OPEN_MISSION_LIMIT };
		const tabs = ["todo", "inProgress"].map((tab) => missions.list({ tab, ...filter }));
		return (await Promise.all(tabs)).flat();
	});
}
