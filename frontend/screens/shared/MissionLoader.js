import { useNavigation } from "@react-navigation/native";
import { EmptyState, ErrorState } from "../../components/EmptyState.js";
import { Screen } from "../../components/Screen.js";
import { SkeletonCards } from "../../components/Skeleton.js";
import { useMission } from "../../hooks/useMission.js";

/** Calls `children({mission, canRecord})` once the mission is loaded, and shows the other states. */
export function MissionLoader({ missionId, title, loadingScreen, children }) {
	const { mission, canRecord, isLoading, error, refetch } = useMission(missionId);
	if (mission) {
		return children({ mission, canRecord });
	}
	if (isLoading && loadingScreen) {
		return loadingScreen;
	}
	if (!isLoading && !error) {
		return <UnavailableScreen title={title} message="This mission is no longer on this phone." />;
	}
	return (
		<Screen title={title}>
			{error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonCards />}
		</Screen>
	);
}

export function UnavailableScreen({ title, message }) {
	const navigation = useNavigation();
	return (
		<Screen title={title}>
			<EmptyState
				icon="file-tray-outline"
				tone="neutral"
				title="No longer available"
				message={message}
				action={{ label: "Go back", onPress: navigation.goBack }}
			/>
		</Screen>
	);
}
