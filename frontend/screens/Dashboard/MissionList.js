import { FlashList } from "@shopify/flash-list";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StorageErrorState } from "../../components/EmptyState.js";
import { SkeletonCards } from "../../components/Skeleton.js";
import { useTheme } from "../../context/ThemeContext.js";
import { useMissionList } from "../../hooks/useMissionList.js";
import { useSyncNow } from "../../hooks/useSyncNow.js";
import { SPACING } from "../../theme/tokens.js";
import { CREATE_BUTTON_CLEARANCE } from "./CreateButton.js";
import { EmptyMissions } from "./EmptyMissions.js";
import { MissionCard } from "./MissionCard.js";

export function MissionList({ tab, technician, counts, header, onCreate, onAccepted }) {
	const { colors } = useTheme();
	const insets = useSafeAreaInsets();
	const syncNow = useSyncNow();
	const { missions, loadMore, isLoading, error, refetch } = useMissionList({
		tab,
		assigneeId: technician?.id,
	});
	const padding = {
		paddingTop: SPACING.lg,
		paddingHorizontal: SPACING.lg,
		paddingBottom: insets.bottom + CREATE_BUTTON_CLEARANCE,
	};
	const refreshControl = (
		<RefreshControl
			refreshing={syncNow.isRunning}
			onRefresh={syncNow.run}
			tintColor={colors.muted}
			colors={[colors.primary]}
			progressBackgroundColor={colors.raised}
		/>
	);

	function renderPlaceholder() {
		if (error) {
			return (
				<StorageErrorState error={error} title="Couldn’t load your missions" onRetry={refetch} />
			);
		}
		return isLoading || !counts ? (
			<SkeletonCards />
		) : (
			<EmptyMissions tab={tab} technician={technician} counts={counts} onCreate={onCreate} />
		);
	}

	if (missions.length === 0) {
		return (
			<ScrollView refreshControl={refreshControl} contentContainerStyle={[styles.grow, padding]}>
				{header}
				{renderPlaceholder()}
			</ScrollView>
		);
	}
	return (
		<FlashList
			data={missions}
			keyExtractor={(mission) => mission.id}
			renderItem={({ item }) => (
				<View style={styles.item}>
					<MissionCard mission={item} onAccepted={onAccepted} />
				</View>
			)}
			ListHeaderComponent={header}
			onEndReached={loadMore}
			onEndReachedThreshold={1}
			// Holding the scroll position would hide a mission that arrives at the top.
			maintainVisibleContentPosition={{ disabled: true }}
			refreshControl={refreshControl}
			contentContainerStyle={padding}
		/>
	);
}

const styles = StyleSheet.create({
	grow: { flexGrow: 1 },
	item: { paddingBottom: SPACING.md },
});
