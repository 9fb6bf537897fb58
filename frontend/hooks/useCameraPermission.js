import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../context/ServicesContext.js";
import { useAction } from "./useAction.js";

/**
 * Returns `{permission, isRefused, request, openSettings}`. `permission` is undefined until known,
 * and is read again when the user returns from Settings.
 */
export function useCameraPermission() {
	const { camera, appState, linking } = useServices().adapters;
	const { data: permission, refetch } = useQuery({
		queryKey: ["cameraPermission"],
		queryFn: () => camera.getPermission(),
		gcTime: 0,
	});
	const requestAction = useAction(async () => {
		await camera.requestPermission();
		await refetch();
	});
	const settingsAction = useAction(() => linking.openSettings());

	useEffect(() => appState.subscribe((isActive) => isActive && refetch()), [appState, refetch]);

	return {
		permission,
		isRefused: permission === "denied" || permission === "blocked",
		request: requestAction.run,
		openSettings: settingsAction.run,
	};
}
