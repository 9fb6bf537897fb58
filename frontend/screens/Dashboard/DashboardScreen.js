import { useCallback, useState } from "react";
import { Screen } from "../../components/Screen.js";
import { useSession } from "../../context/SessionContext.js";
import { useTabCounts } from "../../hooks/useMissionList.js";
import { CreateButton } from "./CreateButton.js";
import { DashboardHeader } from "./DashboardHeader.js";
import { MissionList } from "./MissionList.js";
import { OffDutyNotice } from "./OffDutyNotice.js";
import { SyncBanner } from "./SyncBanner.js";
import { TechnicianFilter } from "./TechnicianFilter.js";
import { useSelectedTab } from "./useSelectedTab.js";

export function DashboardScreen({ navigation }) {
	const { isDispatcher } = useSession();
	const [selectedTechnician, setSelectedTechnician] = useState(null);
	const technician = isDispatcher ? selectedTechnician : null;
	const counts = useTabCounts({ assigneeId: technician?.id });
	const [tab, setTab] = useSelectedTab(counts);
	const showInProgress = useCallback(() => setTab("inProgress"), [setTab]);

	function createMission() {
		// A dispatcher's new mission waits for its technician; a technician's is already accepted.
		setTab(isDispatcher ? "todo" : "inProgress");
		setSelectedTechnician(null);
		navigation.navigate("NewMission");
	}

	return (
		<Screen
			isScrollable={false}
			header={<DashboardHeader tab={tab} counts={counts} onTabChange={setTab} />}
		>
			<SyncBanner onPress={() => navigation.navigate("SyncQueue")} />
			<MissionList
				key={`${tab}/${technician?.id}`}
				tab={tab}
				technician={technician}
				counts={counts}
				header={
					isDispatcher ? (
						<TechnicianFilter technician={technician} onChange={setSelectedTechnician} />
					) : (
						<OffDutyNotice />
					)
				}
				onCreate={createMission}
				onAccepted={showInProgress}
			/>
			<CreateButton onPress={createMission} />
		</Screen>
	);
}
