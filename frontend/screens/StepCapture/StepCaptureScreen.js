import { Badge } from "../../components/Badge.js";
import { MissionFallback } from "../../components/MissionFallback.js";
import { Notice } from "../../components/Notice.js";
import { Screen } from "../../components/Screen.js";
import { useSession } from "../../context/SessionContext.js";
import { formatVehicle, TYPE_LABELS } from "../../domain/labels.js";
import { describeReadOnlyReason } from "../../domain/readOnlyReason.js";
import { useMission } from "../../hooks/useMission.js";
import { joinDetails } from "../../utils/text.js";
import { GarageCard } from "./GarageCard.js";
import { StepForm } from "./StepForm.js";
import { StepSummary } from "./StepSummary.js";

export function StepCaptureScreen({ route }) {
	const { company, user } = useSession();
	const missionQuery = useMission(route.params.missionId);
	const { mission, canRecord } = missionQuery;
	if (!mission) {
		return <MissionFallback title="Mission details" {...missionQuery} />;
	}

	const titles = {
		title: TYPE_LABELS[mission.type].detailsTitle,
		subtitle: joinDetails(mission.vehicle.plate, formatVehicle(mission.vehicle)),
	};
	if (canRecord) {
		return <StepForm mission={mission} distanceUnit={company.distanceUnit} {...titles} />;
	}
	return (
		<Screen {...titles} trailing={<Badge label="Read-only" icon="lock-closed" />}>
			<Notice tone="neutral" message={describeReadOnlyReason(mission, user.id)} />
			<StepSummary mission={mission} distanceUnit={company.distanceUnit} />
			{mission.type === "tow" && <GarageCard mission={mission} />}
		</Screen>
	);
}
