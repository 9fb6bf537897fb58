import { StackActions } from "@react-navigation/native";
import { useEffect } from "react";
import { useServices } from "../context/ServicesContext.js";
import { useRejectionToasts } from "../hooks/useSyncStatus.js";
import { CancellationSheet } from "../screens/shared/CancellationSheet.js";
import { DutyPermissionSheet } from "../screens/shared/DutyPermissionSheet.js";

/** Handles what can interrupt any screen of a signed-in user. */
export function SignedInOverlays({ navigationRef }) {
	const { notifications } = useServices().adapters;
	useRejectionToasts();

	useEffect(
		() => notifications.subscribe(({ missionId }) => openMission(navigationRef, missionId)),
		[notifications, navigationRef],
	);

	return (
		<>
			<DutyPermissionSheet />
			<CancellationSheet />
		</>
	);
}

// Pushing keeps the current screen, which may hold an unsaved form or an open sheet, one step back.
function openMission(navigationRef, missionId) {
	const route = navigationRef.getCurrentRoute();
	if (route.name !== "MissionDetail" || route.params.missionId !== missionId) {
		navigationRef.dispatch(StackActions.push("MissionDetail", { missionId }));
	}
}
