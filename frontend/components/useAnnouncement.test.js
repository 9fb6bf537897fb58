import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { FieldMessage } from "./FieldMessage.js";
import { Notice } from "./Notice.js";

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test("announces a field's error once, and not its hint", () => {
	render(<FieldMessage hint="Optional" />);
	screen.rerender(<FieldMessage error="Enter the plate." />);
	screen.rerender(<FieldMessage error="Enter the plate." />);

	expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["Enter the plate."]]);
});

test.each([
	["danger", [["Not saved. The storage is full."]]],
	["info", []],
])("announces a notice of tone %s as %j", (tone, expected) => {
	render(<Notice tone={tone} title="Not saved" message="The storage is full." />);
	expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expected);
});
