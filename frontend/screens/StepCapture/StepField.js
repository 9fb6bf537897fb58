import { useController } from "react-hook-form";
import { Keyboard } from "react-native";
import { useServices } from "../../context/ServicesContext.js";
import { parseStepFormValue } from "../../domain/stepForm.js";
import { ChecklistField } from "./ChecklistField.js";
import { FuelField } from "./FuelField.js";
import { OdometerField } from "./OdometerField.js";
import { PartsField } from "./PartsField.js";
import { LineField, ParagraphField } from "./TextFields.js";
import { YesNoField } from "./YesNoField.js";

const CONTROLS = {
	line: LineField,
	paragraph: ParagraphField,
	odometer: OdometerField,
	fuelGauge: FuelField,
	checklist: ChecklistField,
	parts: PartsField,
	yesNo: YesNoField,
};

const TAP_ONLY_CONTROLS = ["fuelGauge", "checklist", "yesNo"];

/**
 * Binds a row of the field table to its control. A control calls `onChange` for typing, and
 * `onSelect`, which adds haptic feedback, for a tap.
 */
export function StepField({ field, control, onEdit, ...controlProps }) {
	const { haptics } = useServices().adapters;
	const {
		field: { ref, value, onChange, onBlur },
		fieldState,
	} = useController({
		control,
		name: field.name,
		rules: { validate: (formValue) => parseStepFormValue(field, formValue).message },
	});
	const Control = CONTROLS[field.control];

	function handleChange(newValue) {
		onChange(newValue);
		onEdit(field, newValue);
	}

	function handleSelect(newValue) {
		haptics.notifySelection();
		if (TAP_ONLY_CONTROLS.includes(field.control)) {
			Keyboard.dismiss();
		}
		handleChange(newValue);
	}

	return (
		<Control
			ref={ref}
			field={field}
			value={value}
			error={fieldState.error?.message}
			onChange={handleChange}
			onSelect={handleSelect}
			onBlur={onBlur}
			{...controlProps}
		/>
	);
}
