import { useState } from "react";
import { StyleSheet } from "react-native";
import { EmptyState, ErrorState } from "../../components/EmptyState.js";
import { GroupedList } from "../../components/GroupedList.js";
import { Notice } from "../../components/Notice.js";
import { Screen } from "../../components/Screen.js";
import { ScreenHeader } from "../../components/ScreenHeader.js";
import { SegmentedControl } from "../../components/SegmentedControl.js";
import { SkeletonCards } from "../../components/Skeleton.js";
import { useServices } from "../../context/ServicesContext.js";
import { useIsOnline } from "../../hooks/useSyncStatus.js";
import { useTechnicians } from "../../hooks/useTechnicians.js";
import { groupTechnicians } from "../shared/technicianGroups.js";
import { TechnicianMap } from "./TechnicianMap.js";
import { TechnicianSheet } from "./TechnicianSheet.js";

const VIEW_OPTIONS = [
	{ value: "list", label: "List", icon: "list" },
	{ value: "map", label: "Map", icon: "map-outline" },
];

export function TechniciansScreen({ navigation }) {
	const { map } = useServices().adapters;
	const { data: technicians = [], error, isPending, refetch } = useTechnicians();
	const isOnline = useIsOnline();
	const [view, setView] = useState("list");
	const [selectedId, setSelectedId] = useState(null);
	const selected = technicians.find(({ id }) => id === selectedId);
	const hasTechnicians = technicians.length > 0;
	const selectTechnician = ({ id }) => setSelectedId(id);

	function openMission(missionId) {
		setSelectedId(null);
		navigation.navigate("MissionDetail", { missionId });
	}

	return (
		<Screen
			isScrollable={!hasTechnicians}
			header={
				<ScreenHeader title="Technicians" subtitle={summarizeAvailability(technicians)}>
					{map.isAvailable && hasTechnicians && (
						<SegmentedControl
							label="View"
							isTabList
							options={VIEW_OPTIONS}
							value={view}
							onChange={setView}
						/>
					)}
				</ScreenHeader>
			}
		>
			{isPending && <SkeletonCards />}
			{error && !hasTechnicians && <ErrorState error={error} onRetry={refetch} />}
			{(error || !isOnline) && hasTechnicians && (
				<Notice
					tone="warning"
					icon="cloud-offline-outline"
					message="Not updating, so this may be out of date."
					action={{ label: "Retry", onPress: refetch }}
					style={styles.edgeToEdge}
				/>
			)}
			{!isPending && !error && !hasTechnicians && (
				<EmptyState
					icon="people-outline"
					title="No technicians yet"
					message="An administrator can invite them from Settings."
				/>
			)}
			{hasTechnicians && view === "map" && (
				<TechnicianMap technicians={technicians} onSelect={selectTechnician} />
			)}
			{hasTechnicians && view === "list" && (
				<GroupedList groups={groupTechnicians(technicians, selectTechnician)} />
			)}
			{selected && (
				<TechnicianSheet
					technician={selected}
					onOpenMission={openMission}
					onClose={() => setSelectedId(null)}
				/>
			)}
		</Screen>
	);
}

function summarizeAvailability(technicians) {
	const availableCount = technicians.filter(
		({ availability }) => availability === "available",
	).length;
	return technicians.length > 0
		? `${availableCount} of ${technicians.length} available`
		: undefined;
}

const styles = StyleSheet.create({
	edgeToEdge: { borderRadius: 0 },
});
