import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useObservable, useServices } from "../context/ServicesContext.js";
import { useSession, useUserServices } from "../context/SessionContext.js";
import { getDistanceMeters, hasCoordinates } from "../domain/distance.js";
import { getNextStop, getWorkStatus, isIncomingTransfer } from "../domain/status.js";
import { SECOND_MS } from "../utils/time.js";
import { useIsOnline } from "./useSyncStatus.js";

const TRAVELLING_STATUSES = ["assigned", "accepted", "en_route", "loaded"];
const POSITION_INTERVAL_MS = 30 * SECOND_MS;
// Three decimals are about 100 m, so a smaller movement asks for no new route.
const ROUTE_KEY_DECIMALS = 3;

/** Keeps a recent position at hand while the user's own mission is open on screen. */
function useRecentPosition(isEnabled) {
	const { position } = useUserServices();
	useObservable(position);
	useQuery({
		queryKey: ["positionRefresh"],
		queryFn: () => position.refresh().then(() => null),
		refetchInterval: POSITION_INTERVAL_MS,
		enabled: isEnabled,
		gcTime: 0,
	});
	return isEnabled ? position.getRecent() : null;
}

/**
 * Returns the way from the user to the mission's next stop: `{distanceMeters, durationSeconds,
 * path}` by road, `{distanceMeters}` in a straight line, or null when there is none to show.
 */
export function useJourney(mission) {
	const { geo } = useUserServices();
	const { crashReporter } = useServices().adapters;
	const { user } = useSession();
	const isOnline = useIsOnline();
	const isDriver = mission.assigneeId === user.id || isIncomingTransfer(mission, user.id);
	const from = useRecentPosition(isDriver && !mission.closedAt && user.availability !== "off");
	const to = getNextStop(mission);
	const isTravelling =
		from !== null && hasCoordinates(to) && TRAVELLING_STATUSES.includes(getWorkStatus(mission));

	const route = useQuery({
		queryKey: [
			"route",
			to.lat,
			to.lng,
			from?.lat.toFixed(ROUTE_KEY_DECIMALS),
			from?.lng.toFixed(ROUTE_KEY_DECIMALS),
		],
		queryFn: () => geo.findRoute(from, to),
		enabled: isTravelling && isOnline,
		placeholderData: (previous, previousQuery) =>
			previousQuery?.queryKey[1] === to.lat ? previous : undefined,
		gcTime: 0,
	}).data;

	useEffect(() => {
		if (isOnline && !mission.isRemoved) {
			geo.geocodeMission(mission).catch(crashReporter.captureError);
		}
	}, [geo, crashReporter, mission, isOnline]);

	if (!isTravelling) {
		return null;
	}
	return (isOnline && route) || { distanceMeters: getDistanceMeters(from, to) };
}
