import { useUserServices } from "../../context/SessionContext.js";
import { useLocalQuery } from "../../hooks/useLocalQuery.js";
import { LinkedMissionCard } from "./LinkedMissionCard.js";

/** On a tow, the repair that it follows. */
export function RepairLink({ repairId }) {
	const { linkedTows } = useUserServices();
	const { data } = useLocalQuery(["linkedRepair", repairId], () => linkedTows.getRepair(repairId));
	return data === undefined ? null : (
		<LinkedMissionCard title="Follows" type="repair" mission={data} />
	);
}
