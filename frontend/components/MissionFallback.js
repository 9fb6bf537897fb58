import { useNavigation } from "@react-navigation/native";
import { EmptyState, ErrorState } from "./EmptyState.js";
import { Screen } from "./Screen.js";
import { SkeletonCards } from "./Skeleton.js";

/** The screen while `useMission` has no mission: loading, failed, or no longer on the phone. */
export function MissionFallback({ title, isLoading, error, refetch }) {
	const navigation = useNavigation();
	return (
		<Screen title={title}>
			{isLoading && <SkeletonCards />}
			{error && <ErrorState error={error} onRetry={refetch} />}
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
