import { fireEvent, render, screen } from "@testing-library/react-native";
import PickerSelect from "react-native-picker-select";
import { PickerField } from "./PickerField.js";

const OPTIONS = [
	{ value: "tow", label: "Towing" },
	{ value: "repair", label: "On-site repair" },
];

test("reports the option that the user picks", () => {
	const onChange = jest.fn();
	render(<PickerField label="Type" options={OPTIONS} value="" onChange={onChange} />);

	fireEvent(screen.UNSAFE_getByType(PickerSelect), "valueChange", "repair");

	expect(onChange).toHaveBeenCalledWith("repair");
});

test("does not report a change of its value prop", () => {
	const onChange = jest.fn();
	render(<PickerField label="Type" options={OPTIONS} value="" onChange={onChange} />);

	screen.rerender(
		<PickerField label="Type" options={OPTIONS} value="repair" onChange={onChange} />,
	);

	expect(onChange).not.toHaveBeenCalled();
});
