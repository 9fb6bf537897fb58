import { useState } from "react";
import { Button } from "../../components/Button.js";
import { Chip, ChipGroup } from "../../components/Chip.js";
import { FieldMessage } from "../../components/FieldMessage.js";
import { Sheet } from "../../components/Sheet.js";
import { TextField } from "../../components/TextField.js";
import { useUserServices } from "../../context/SessionContext.js";
import { useToast } from "../../context/ToastContext.js";
import { normalizeLine } from "../../domain/input.js";
import { PROBLEM_LABELS } from "../../domain/labels.js";
import { useAction } from "../../hooks/useAction.js";

export function ProblemSheet({ mission, isOpen, onClose }) {
	return (
		<Sheet
			isOpen={isOpen}
			onClose={onClose}
			icon="warning"
			tone="warning"
			title="Report a problem"
			subtitle="Asks the platform to cancel this mission"
		>
			<ProblemForm missionId={mission.id} onClose={onClose} />
		</Sheet>
	);
}

function ProblemForm({ missionId, onClose }) {
	const { steps } = useUserServices();
	const { showToast } = useToast();
	const [problem, setProblem] = useState(null);
	const [reason, setReason] = useState("");
	const [isSubmitted, setIsSubmitted] = useState(false);
	const report = useAction(async () => {
		setIsSubmitted(true);
		if (problem) {
			await steps.reportProblem(missionId, { problem, reason: normalizeLine(reason) });
			showToast("Problem reported");
			onClose();
		}
	});

	return (
		<>
			<ChipGroup>
				{Object.entries(PROBLEM_LABELS).map(([value, label]) => (
					<Chip
						key={value}
						label={label}
						isSelected={value === problem}
						onPress={() => setProblem(value)}
					/>
				))}
			</ChipGroup>
			<FieldMessage error={isSubmitted && !problem ? "Choose what happened." : undefined} />
			<TextField
				label="Note (optional)"
				value={reason}
				onChangeText={setReason}
				returnKeyType="done"
			/>
			<Button label="Send to the platform" isLoading={report.isRunning} onPress={report.run} />
			<Button label="Cancel" variant="secondary" onPress={onClose} />
		</>
	);
}
