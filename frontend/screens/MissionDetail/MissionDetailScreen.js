import { useDeferredValue, useEffect, useRef, useState } from "react";
import { StatusBadge } from "../../components/Badge.js";
import { MissionFallback } from "../../components/MissionFallback.js";
import { Screen } from "../../components/Screen.js";
import { useSession } from "../../context/SessionContext.js";
import { findUnconfirmedPickup } from "../../domain/documents.js";
import { SOURCE_LABELS, TYPE_LABELS } from "../../domain/labels.js";
import { getPermissions } from "../../domain/permissions.js";
import { useJourney } from "../../hooks/useJourney.js";
import { useMission } from "../../hooks/useMission.js";
import { joinDetails } from "../../utils/text.js";
import { TowOffer } from "../LinkedTow/TowOffer.js";
import { ArrivalSheet } from "./ArrivalSheet.js";
import { DropOffCard } from "./DropOffCard.js";
import { MissionMap } from "./MissionMap.js";
import { MissionNotices } from "./MissionNotices.js";
import { MissionRecord } from "./MissionRecord.js";
import { NextStopCard } from "./NextStopCard.js";
import { StepActions } from "./StepActions.js";
import { TransferNotice } from "./TransferNotice.js";

export function MissionDetailScreen({ route }) {
	const { mission, ...query } = useMission(route.params.missionId);
	return mission && !mission.isRemoved ? (
		<MissionDetail mission={mission} />
	) : (
		<MissionFallback title="Mission" {...query} />
	);
}

function MissionDetail({ mission }) {
	const permissions = getPermissions(mission, useSession());
	// A new status and its buttons are drawn first, and the rest follows without blocking a tap.
	const deferredMission = useDeferredValue(mission);
	const journey = useJourney(mission);
	const [isArrivalDismissed, setIsArrivalDismissed] = useState(false);
	const unconfirmedPickup = findUnconfirmedPickup(deferredMission);
	const scrollRef = useRef(null);
	const hasProblem = mission.problemReportedAt !== null;

	// The notice that follows a transfer, a problem or a closing is at the top.
	useEffect(() => {
		scrollRef.current?.scrollTo({ y: 0 });
	}, [mission.status, hasProblem]);

	return (
		<Screen
			scrollRef={scrollRef}
			title={TYPE_LABELS[mission.type].label}
			subtitle={joinDetails(mission.reference, SOURCE_LABELS[mission.source])}
			trailing={<StatusBadge mission={mission} />}
			hero={
				!mission.closedAt &&
				!mission.dropOff && <MissionMap mission={mission} path={journey?.path} />
			}
			footer={
				(permissions.canMove || permissions.canAssign) && (
					<StepActions mission={mission} permissions={permissions} />
				)
			}
		>
			<MissionNotices mission={mission} onAnswerArrival={() => setIsArrivalDismissed(false)} />
			<TransferNotice mission={mission} />
			{mission.type === "repair" && (
				<TowOffer repair={mission} isFixed={mission.typeData.isFixed} />
			)}
			<DropOffCard mission={mission} canResend={permissions.canResend} />
			<NextStopCard mission={mission} journey={journey} />
			<MissionRecord mission={deferredMission} />
			{unconfirmedPickup && !isArrivalDismissed && (
				<ArrivalSheet
					mission={mission}
					document={unconfirmedPickup}
					onClose={() => setIsArrivalDismissed(true)}
				/>
			)}
		</Screen>
	);
}
