import { useEffect, useEffectEvent } from "react";
import { EmptyState } from "../../components/EmptyState.js";
import { useCameraPermission } from "../../hooks/useCameraPermission.js";
import { DarkScreen } from "../shared/DarkScreen.js";
import { MissionLoader } from "../shared/MissionLoader.js";
import { PaperFormCamera } from "./PaperFormCamera.js";
import { VehicleCamera } from "./VehicleCamera.js";

export function CameraScreen({ route }) {
	const { missionId, category } = route.params;
	const { permission, isRefused, request, openSettings } = useCameraPermission();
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
			{({ mission }) =>
				category === "paperForm" ? (
					<PaperFormCamera mission={mission} />
				) : (
					<VehicleCamera mission={mission} initialCategory={category} />
				)
			}
		</MissionLoader>
	);
}
