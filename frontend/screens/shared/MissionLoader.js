import { MissionFallback } from "../../components/MissionFallback.js";
import { useMission } from "../../hooks/useMission.js";

/** Calls `children({mission, canRecord})` once the mission is loaded, and shows the other states. */
export function MissionLoader({ missionId, title, loadingScreen, children }) {
	const { mission, canRecord, ...loadState } = useMission(missionId);
	if (mission) {
		return children({ mission, canRecord });
	}
	return (loadState.isLoading && loadingScreen) || <MissionFallback title={title} {...loadState} />;
}
