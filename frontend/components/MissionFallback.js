import { useNavigation } from "@react-navigation/native";
import { EmptyState, StorageErrorState } from "./EmptyState.js";
import { Screen } from "./Screen.js";
import { SkeletonCards } from "./Skeleton.js";

/** The screen while `useMission` has no mission: loading, failed, or no longer on the phone. */
export function MissionFallback({ title, isLoading, error, refetch }) {
	const navigation = useNavigation();
	return (
		<Screen title={title}>
			{isLoading && <SkeletonCards />}
			{error && (
				<StorageErrorState error={error} title="Couldn’t open this mission" onRetry={refetch} />
			)}
			{!isLoading && !error && (
				<EmptyState
					icon="swap-horizontal"
					title="No longer your mission"
					message="It is with someone else now. Anything you recorded is kept and sent."
					action={{ label: "Back to missions", onPress: navigation.popToTop }}
				/>
			)}
		</Screen>
	);
}
