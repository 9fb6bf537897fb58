import { StyleSheet } from "react-native";
import { EmptyState } from "../../components/EmptyState.js";
import { SkeletonCards } from "../../components/Skeleton.js";
import { useSyncStatus } from "../../hooks/useSyncStatus.js";

const EMPTY_TABS = {
	todo: {
		icon: "checkmark-done",
		tone: "success",
		title: "Nothing to answer",
		message: "New missions and transfers appear here as they arrive.",
	},
	inProgress: {
		icon: "car-outline",
		title: "Nothing in progress",
		message: "Accepted missions stay here until they are finished.",
	},
	done: {
		icon: "flag-outline",
		title: "Nothing done lately",
		message: "Finished, refused and cancelled missions stay here for 7 days.",
	},
};

export function EmptyMissions({ tab, technician, counts, onCreate }) {
	const { isOnline, errorCode, syncedAt } = useSyncStatus();
	const action = { label: "Create a mission", icon: "add", onPress: onCreate };

	if (syncedAt === null && isOnline && !errorCode) {
		return <SkeletonCards />;
	}
	if (technician) {
		const message = `${technician.displayName} has no missions in this tab.`;
		return <EmptyState {...EMPTY_TABS[tab]} message={message} />;
	}
	if (Object.values(counts).some((count) => count > 0)) {
		return <EmptyState {...EMPTY_TABS[tab]} action={tab === "done" ? undefined : action} />;
	}
	return (
		<EmptyState
			icon="car-outline"
			title="No missions yet"
			message={
				isOnline
					? "Missions from dispatch appear here. You can also create your own."
					: "Dispatch can’t reach you offline. You can still create your own."
			}
			action={action}
			style={styles.firstMission}
		/>
	);
}

const styles = StyleSheet.create({
	firstMission: { paddingVertical: 0 },
});
