import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { MAX_LABEL_LENGTH } from "../../domain/drawing/label.js";
import { createRequiredLineSchema } from "../../domain/input.js";
import { Button } from "../Button.js";
import { Chip, ChipGroup } from "../Chip.js";
import { FormField } from "../FormField.js";
import { Sheet } from "../Sheet.js";

const SUGGESTIONS = ["Scratch", "Dent", "Crack", "Scuff", "Missing", "Old damage"];
const LABEL_SCHEMA = z.object({
	text: createRequiredLineSchema("Type a label, or tap one above."),
});

export function LabelSheet({ isOpen, onAdd, onClose }) {
	return (
		<Sheet
			isOpen={isOpen}
			onClose={onClose}
			title="Add a label"
			subtitle="Tap one or type your own"
		>
			<LabelForm onAdd={onAdd} />
		</Sheet>
	);
}

function LabelForm({ onAdd }) {
	const { control, handleSubmit } = useForm({
		resolver: zodResolver(LABEL_SCHEMA),
		defaultValues: { text: "" },
	});
	const submitLabel = handleSubmit(({ text }) => onAdd(text));
	return (
		<>
			<ChipGroup>
				{SUGGESTIONS.map((suggestion) => (
					<Chip key={suggestion} label={suggestion} onPress={() => onAdd(suggestion)} />
				))}
			</ChipGroup>
			<FormField
				control={control}
				name="text"
				label="Label"
				maxLength={MAX_LABEL_LENGTH}
				returnKeyType="done"
				onSubmitEditing={() => submitLabel()}
			/>
			<Button label="Add label" onPress={submitLabel} />
		</>
	);
}
