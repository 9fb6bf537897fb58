import { useEffect } from "react";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { MissionSummary } from "../../components/MissionSummary.js";
import { Notice } from "../../components/Notice.js";
import { Sheet } from "../../components/Sheet.js";
import { useServices } from "../../context/ServicesContext.js";
import { useUserServices } from "../../context/SessionContext.js";
import { TYPE_LABELS } from "../../domain/labels.js";
import { useAction } from "../../hooks/useAction.js";
import { useUnseenCancellations } from "../../hooks/useMissionList.js";
import { joinDetails } from "../../utils/text.js";

/** Shows each cancellation of the user's missions until they acknowledge it, across restarts. */
export function CancellationSheet() {
	const { haptics } = useServices().adapters;
	const [mission] = useUnseenCancellations();
	const acknowledge = useAction(useUserServices().missions.acknowledgeCancellation);
	const missionId = mission?.id;

	useEffect(() => {
		if (missionId) {
			haptics.notifyError();
		}
	}, [haptics, missionId]);

	if (!mission) {
		return null;
	}
	return (
		<Sheet
			key={mission.id}
			isOpen
			isDismissible={false}
			icon="close-circle"
			tone="danger"
			title="Mission cancelled"
			subtitle={joinDetails(TYPE_LABELS[mission.type].label, mission.reference)}
		>
			<Card isInset>
				<MissionSummary mission={mission} />
			</Card>
			<Notice tone="danger" title="Cancelled by the platform" message={mission.statusReason} />
			<Button label="Understood" onPress={() => acknowledge.run(mission.id)} />
		</Sheet>
	);
}
