import { render, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { Sheet } from "./Sheet.js";

function pressBackButton() {
	const [, listener] = BackHandler.addEventListener.mock.lastCall;
	return listener();
}

beforeEach(() => jest.spyOn(BackHandler, "addEventListener"));

test("shows its content only while open", () => {
	render(<Sheet isOpen title="Transfer" />);
	expect(screen.getByText("Transfer")).toBeOnTheScreen();

	screen.rerender(<Sheet isOpen={false} title="Transfer" />);
	expect(screen.queryByText("Transfer")).toBeNull();
});

test("closes on the back button instead of leaving the screen", () => {
	const onClose = jest.fn();
	render(<Sheet isOpen title="Transfer" onClose={onClose} />);

	expect(pressBackButton()).toBe(true);
	expect(onClose).toHaveBeenCalledTimes(1);
});

test("ignores the back button when it is not dismissible", () => {
	const onClose = jest.fn();
	render(<Sheet isOpen isDismissible={false} title="Cancelled" onClose={onClose} />);

	expect(pressBackButton()).toBe(true);
	expect(onClose).not.toHaveBeenCalled();
});
