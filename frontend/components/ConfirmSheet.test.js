import { fireEvent, render, screen } from "@testing-library/react-native";
import { ConfirmSheet } from "./ConfirmSheet.js";

function renderSheet() {
	const onConfirm = jest.fn();
	render(
		<ConfirmSheet
			isOpen
			title="Void this payment?"
			confirmLabel="Void"
			reasonLabel="Reason"
			reasonSuggestions={["Wrong amount"]}
			onConfirm={onConfirm}
		/>,
	);
	return onConfirm;
}

function pressButton(name) {
	fireEvent.press(screen.getByRole("button", { name }));
}

test("refuses a blank reason", () => {
	const onConfirm = renderSheet();

	fireEvent.changeText(screen.getByLabelText("Reason"), "   ");
	pressButton("Void");

	expect(screen.getByText("Give a reason.")).toBeOnTheScreen();
	expect(onConfirm).not.toHaveBeenCalled();
});

test("passes the typed reason without surrounding spaces", () => {
	const onConfirm = renderSheet();

	fireEvent.changeText(screen.getByLabelText("Reason"), " Paid twice ");
	pressButton("Void");

	expect(onConfirm).toHaveBeenCalledWith("Paid twice");
});

test("takes a suggestion as the reason", () => {
	const onConfirm = renderSheet();

	pressButton("Wrong amount");
	pressButton("Void");

	expect(onConfirm).toHaveBeenCalledWith("Wrong amount");
});
