import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StatusBadge } from "../../components/Badge.js";
import { EmptyState, ErrorState } from "../../components/EmptyState.js";
import { Screen } from "../../components/Screen.js";
import { SkeletonCards } from "../../components/Skeleton.js";
import { useSession } from "../../context/SessionContext.js";
import { findUnconfirmedPickup } from "../../domain/documents.js";
import { SOURCE_LABELS, TYPE_LABELS } from "../../domain/labels.js";
import { getPermissions } from "../../domain/permissions.js";
import { useJourney } from "../../hooks/useJourney.js";
import { useMission } from "../../hooks/useMission.js";
import { joinDetails } from "../../utils/text.js";
import { ArrivalSheet } from "./ArrivalSheet.js";
import { DetailsSection } from "./DetailsSection.js";
import { DocumentsSection } from "./DocumentsSection.js";
import { MissionNotices } from "./MissionNotices.js";
import { MoreActions } from "./MoreActions.js";
import { NextStopCard } from "./NextStopCard.js";
import { StepActions } from "./StepActions.js";
import { TasksCard } from "./TasksCard.js";
import { TimelineCard } from "./TimelineCard.js";

export function MissionDetailScreen({ route, navigation }) {
	const { mission, isLoading, error, refetch } = useMission(route.params.missionId);
	if (mission && !mission.isRemoved) {
		return <MissionDetail mission={mission} />;
	}
	return (
		<Screen title="Mission" subtitle={mission?.reference}>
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

function MissionDetail({ mission }) {
	const permissions = getPermissions(mission, useSession());
	const journey = useJourney(mission);
	const isFocused = useIsFocused();
	const [isArrivalDismissed, setIsArrivalDismissed] = useState(false);
	const unconfirmedPickup = findUnconfirmedPickup(mission);

	return (
		<Screen
			title={TYPE_LABELS[mission.type].label}
			subtitle={joinDetails(mission.reference, SOURCE_LABELS[mission.source])}
			trailing={<StatusBadge mission={mission} />}
			footer={
				(permissions.canMove || permissions.canAssign) && (
					<StepActions mission={mission} permissions={permissions} />
				)
			}
		>
			<MissionNotices mission={mission} onAnswerArrival={() => setIsArrivalDismissed(false)} />
			<NextStopCard mission={mission} journey={journey} />
			<TasksCard mission={mission} canRecord={permissions.canRecord} />
			<DocumentsSection mission={mission} canResend={permissions.canResend} />
			<TimelineCard mission={mission} />
			<DetailsSection mission={mission} canEdit={permissions.canEdit} />
			<MoreActions mission={mission} permissions={permissions} />
			{unconfirmedPickup && isFocused && !isArrivalDismissed && (
				<ArrivalSheet
					mission={mission}
					document={unconfirmedPickup}
					onClose={() => setIsArrivalDismissed(true)}
				/>
			)}
		</Screen>
	);
}
