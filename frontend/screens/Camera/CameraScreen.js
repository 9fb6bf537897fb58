import { useEffect, useEffectEvent } from "react";
import { EmptyState } from "../../components/EmptyState.js";
import { useSession } from "../../context/SessionContext.js";
import { describeError } from "../../domain/errors.js";
import { useCameraPermission } from "../../hooks/useCameraPermission.js";
import { DarkScreen } from "../shared/DarkScreen.js";
import { MissionLoader } from "../shared/MissionLoader.js";
import { UnavailableScreen } from "../shared/UnavailableScreen.js";
import { DropOffCamera } from "./DropOffCamera.js";
import { PaperFormCamera } from "./PaperFormCamera.js";
import { VehicleCamera } from "./VehicleCamera.js";

const CAMERAS_BY_CATEGORY = { paperForm: PaperFormCamera, dropOff: DropOffCamera };

export function CameraScreen({ route }) {
	const { modules } = useSession();
	return route.params.category === "paperForm" && !modules.paperForm ? (
		<UnavailableScreen
			title="Paper form"
			icon="document-text-outline"
			heading="Paper forms are off"
			message={describeError({ code: "module_disabled" })}
		/>
	) : (
		<PermittedCamera {...route.params} />
	);
}

function PermittedCamera({ missionId, category }) {
	const { permission, isRefused, request, openSettings } = useCameraPermission();
	const Camera = CAMERAS_BY_CATEGORY[category] ?? VehicleCamera;
	const requestPermission = useEffectEvent(request);

	useEffect(() => {
		if (permission === "undetermined") {
			requestPermission();
		}
	}, [permission]);

	if (permission !== "granted") {
		return (
			<DarkScreen title="Camera">
				{isRefused && (
					<EmptyState
						icon="camera-outline"
						tone="warning"
						title="Camera access is off"
						message="Allow the camera for Layby in Settings to take photos."
						action={{ label: "Open Settings", onPress: openSettings }}
					/>
				)}
			</DarkScreen>
		);
	}
	return (
		<MissionLoader
			missionId={missionId}
			title="Camera"
			loadingScreen={<DarkScreen title="Camera" />}
		>
			{({ mission }) => <Camera mission={mission} initialCategory={category} />}
		</MissionLoader>
	);
}
