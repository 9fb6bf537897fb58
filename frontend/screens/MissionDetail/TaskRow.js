import { ListRow } from "../../components/ListRow.js";

const TASK_ROUTES = { photos: "Photos", stepDetails: "StepCapture", signatures: "Signatures" };

/** Returns the arguments of `navigation.navigate` that open a task of `domain/tasks`. */
export function getTaskRoute(task, missionId) {
	return task.signer
		? ["SignaturePad", { missionId, signer: task.signer }]
		: [TASK_ROUTES[task.id], { missionId }];
}

export function TaskRow({ task, openTone = "info", ...rowProps }) {
	return (
		<ListRow
			icon={task.isComplete ? "checkmark" : task.icon}
			tone={task.isComplete ? "success" : openTone}
			title={task.title}
			subtitle={task.detail}
			{...rowProps}
		/>
	);
}
