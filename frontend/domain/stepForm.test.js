import { STEP_FIELDS, UNREADABLE } from "./stepFields.js";
import {
	applyOdometerEdit,
	formatOdometerText,
	parseStepFormValue,
	toStepFormValue,
} from "./stepForm.js";
import { getStepSuggestions, toggleLine } from "./stepSuggestions.js";

const [diagnosis, actionTaken, parts, isFixed] = STEP_FIELDS.repair;
const [odometer, fuelLevel] = STEP_FIELDS.tow;

test.each([
	[odometer, 0],
	[odometer, 1_048_210],
	[odometer, UNREADABLE],
	[odometer, null],
	[fuelLevel, 0],
	[isFixed, false],
	[diagnosis, "Flat battery\nNo crank"],
	[parts, [{ name: "Fuse", quantity: 2 }]],
])("restores a stored answer of $name unchanged", (field, value) => {
	expect(parseStepFormValue(field, toStepFormValue(field, value))).toEqual({ value });
});

test("stores no reading for an invalid odometer", () => {
	expect(parseStepFormValue(odometer, "48,21")).toEqual({
		value: null,
		message: expect.any(String),
	});
});

test("drops a nameless part and counts a blank quantity as one", () => {
	const rows = [
		{ name: " ", quantity: "3" },
		{ name: "Bulb ", quantity: "" },
	];
	expect(parseStepFormValue(parts, rows).value).toEqual([{ name: "Bulb", quantity: 1 }]);
});

describe("editing a formatted odometer reading", () => {
	const text = formatOdometerText(48210);

	test("drops the separator when a digit is deleted", () => {
		expect(applyOdometerEdit(text, text.slice(0, -1))).toBe("4821");
	});

	test("keeps a typed decimal point, so that tenths are never read as units", () => {
		expect(applyOdometerEdit(text, `${text}.`)).toBe(`${text}.`);
	});

	test("keeps a pasted replacement as it is", () => {
		expect(applyOdometerEdit(text, "48210.5")).toBe("48210.5");
	});
});

describe("suggestions", () => {
	test("begin with the actions that suit the diagnosis", () => {
		const actual = getStepSuggestions(actionTaken, {}, { diagnosis: "rear puncture" });
		expect(actual[0]).toBe("Spare wheel fitted");
	});

	test("go below typed text", () => {
		expect(toggleLine("No crank ", "Flat battery")).toBe("No crank\nFlat battery");
	});

	test("are removed without touching a sentence that contains them", () => {
		expect(toggleLine("Puncture\nPuncture on the rear", "Puncture")).toBe("Puncture on the rear");
	});
});
