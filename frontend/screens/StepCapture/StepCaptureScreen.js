import { Screen } from "../../components/Screen.js";
import { useSession } from "../../context/SessionContext.js";
import { formatVehicle, TYPE_LABELS } from "../../domain/labels.js";
import { joinDetails } from "../../utils/text.js";
import { MissionLoader } from "../shared/MissionLoader.js";
import { ReadOnlyNotice } from "../shared/ReadOnlyNotice.js";
import { GarageCard } from "./GarageCard.js";
import { StepForm } from "./StepForm.js";
import { StepSummary } from "./StepSummary.js";

export function StepCaptureScreen({ route }) {
	return (
		<MissionLoader missionId={route.params.missionId} title="Mission details">
			{(state) => <StepCapture {...state} />}
		</MissionLoader>
	);
}

function StepCapture({ mission, canRecord }) {
	const { company } = useSession();
	const titles = {
		title: TYPE_LABELS[mission.type].detailsTitle,
		subtitle: joinDetails(mission.vehicle.plate, formatVehicle(mission.vehicle)),
	};
	if (canRecord) {
		return <StepForm mission={mission} distanceUnit={company.distanceUnit} {...titles} />;
	}
	return (
		<Screen {...titles}>
			<ReadOnlyNotice mission={mission} />
			<StepSummary mission={mission} distanceUnit={company.distanceUnit} />
			{mission.type === "tow" && <GarageCard mission={mission} />}
		</Screen>
	);
}
