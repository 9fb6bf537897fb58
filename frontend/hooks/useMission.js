import { useEffect } from "react";
import { useSession, useUserServices } from "../context/SessionContext.js";
import { canRecordWork } from "../domain/status.js";
import { useLocalQuery } from "./useLocalQuery.js";

/**
 * Returns `{mission, canRecord, isLoading, error, refetch}`. `mission` is null when the phone does
 * not hold it, and has `isRemoved` set once it has gone to someone else. `canRecord` says whether
 * the user may add step data, media and payments.
 */
export function useMission(missionId) {
	const { missions, store } = useUserServices();
	const { user } = useSession();
	const query = useLocalQuery(["mission", missionId], () => missions.get(missionId));
	const mission = query.data ?? null;

	useEffect(() => store.retainMission(missionId), [store, missionId]);

	return {
		mission,
		canRecord: mission !== null && !mission.isRemoved && canRecordWork(mission, user.id),
		isLoading: query.isPending,
		error: query.error,
		refetch: query.refetch,
	};
}
