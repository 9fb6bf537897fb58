import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ActionRow } from "../../components/ActionRow.js";
import { RefuseSheet } from "../../components/RefuseSheet.js";
import { useUserServices } from "../../context/SessionContext.js";
import { useToast } from "../../context/ToastContext.js";
import { getWorkStatus, hasDestination } from "../../domain/status.js";
import { useAction } from "../../hooks/useAction.js";
import { useTapGuard } from "../../hooks/useTapGuard.js";
import { AssignSheet } from "./AssignSheet.js";
import { FinishSheet } from "./FinishSheet.js";

/** The pinned buttons: the next step of the assignee, or a dispatcher's assignment. */
export function StepActions({ mission, permissions }) {
	const navigation = useNavigation();
	const { steps } = useUserServices();
	const { showToast } = useToast();
	const [openSheet, setOpenSheet] = useState(null);
	const status = getWorkStatus(mission);
	const isGuarded = useTapGuard(status);
	const step = useAction((write) => write(mission.id));
	const closeSheet = () => setOpenSheet(null);
	const refuse = useAction(async (reason) => {
		await steps.refuse(mission.id, reason);
		showToast("Mission refused", "info");
		navigation.popToTop();
	});

	const createButton = (label, icon, onPress) => ({ label, icon, onPress, disabled: isGuarded });
	const createStepButton = (label, icon, write) => createButton(label, icon, () => step.run(write));
	const navigate = createStepButton("Navigate", "navigate-outline", () => steps.navigate(mission));
	const arrive = createStepButton("Arrived", "location", steps.arrive);
	const finish = createButton("Finish", "checkmark-circle", () => setOpenSheet("finish"));
	const buttonsByStatus = {
		assigned: {
			secondary: createButton("Refuse", undefined, () => setOpenSheet("refuse")),
			primary: createStepButton("Accept", "checkmark", steps.accept),
		},
		accepted: { secondary: arrive, primary: { ...navigate, icon: "navigate" } },
		en_route: { secondary: navigate, primary: arrive },
		on_site: { primary: createStepButton("Start work", "build", steps.startWork) },
		in_progress: {
			primary: hasDestination(mission.type)
				? createStepButton("Load vehicle", "car", steps.loadVehicle)
				: finish,
		},
		loaded: {
			secondary: navigate,
			primary: createStepButton("Delivered", "flag", steps.deliverVehicle),
		},
		delivered: { primary: finish },
	};
	const assign = createButton(mission.assigneeId ? "Reassign" : "Assign", "person-add", () =>
		setOpenSheet("assign"),
	);

	return (
		<>
			<ActionRow {...(permissions.canMove ? buttonsByStatus[status] : { primary: assign })} />
			<RefuseSheet
				mission={mission}
				isOpen={openSheet === "refuse"}
				isLoading={refuse.isRunning}
				onConfirm={refuse.run}
				onClose={closeSheet}
			/>
			<AssignSheet mission={mission} isOpen={openSheet === "assign"} onClose={closeSheet} />
			{openSheet === "finish" && (
				<FinishSheet
					mission={mission}
					onClose={closeSheet}
					onNavigate={(...route) => {
						closeSheet();
						navigation.navigate(...route);
					}}
				/>
			)}
		</>
	);
}
