import { useController } from "react-hook-form";
import { Keyboard } from "react-native";
import { PickerField } from "../../components/PickerField.js";
import { SegmentedControl } from "../../components/SegmentedControl.js";
import { hasCoordinates } from "../../domain/distance.js";
import { SOURCE_LABELS, TYPE_LABELS } from "../../domain/labels.js";
import { EMPTY_MISSION_FORM } from "../../domain/missionForm.js";

const SOURCE_OPTIONS = [
	{ value: "phone", label: SOURCE_LABELS.phone, icon: "call-outline" },
	{ value: "road", label: SOURCE_LABELS.road, icon: "car-outline" },
];

const TYPE_OPTIONS = Object.entries(TYPE_LABELS).map(([value, { label, icon }]) => ({
	value,
	label,
	icon,
}));

export function SourceField({ missionForm: { form, locator } }) {
	const { value, onChange } = useController({ control: form.control, name: "source" }).field;

	function startRoadMission() {
		Keyboard.dismiss();
		if (form.getValues("pickup.address").trim() === "") {
			locator.locate();
		}
	}

	// The technician's own position is not where a caller is.
	function startPhoneMission() {
		locator.cancel();
		if (hasCoordinates(form.getValues("pickup"))) {
			form.setValue("pickup", EMPTY_MISSION_FORM.pickup);
		}
		if (form.getValues("member.name") === "") {
			form.setFocus("member.name");
		}
	}

	function handleChange(source) {
		if (source === value) {
			return;
		}
		onChange(source);
		if (source === "road") {
			startRoadMission();
		} else {
			startPhoneMission();
		}
	}

	return (
		<SegmentedControl
			label="Source"
			options={SOURCE_OPTIONS}
			value={value}
			onChange={handleChange}
		/>
	);
}

export function TypeField({ control }) {
	const { field, fieldState } = useController({ control, name: "type" });
	return (
		<PickerField
			label="Mission type"
			placeholder="Choose a type"
			icon="clipboard-outline"
			options={TYPE_OPTIONS}
			value={field.value}
			error={fieldState.error?.message}
			onChange={field.onChange}
		/>
	);
}
