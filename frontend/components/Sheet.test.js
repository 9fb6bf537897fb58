import { render, screen } from "@testing-library/react-native";
import { BackHandler, View } from "react-native";
import { Sheet } from "./Sheet.js";
import { SheetHost } from "./SheetHost.js";
import { Text } from "./Text.js";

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

test("keeps the back button on the top sheet when a lower one renders again", () => {
	const onTopClose = jest.fn();
	const createSheets = () => (
		<>
			<Sheet isOpen title="Transfer" onClose={jest.fn()} />
			<Sheet isOpen title="Discard?" onClose={onTopClose} />
		</>
	);
	render(createSheets());
	screen.rerender(createSheets());

	pressBackButton();

	expect(onTopClose).toHaveBeenCalledTimes(1);
});

test("hides the screen from screen readers only while a sheet is open", () => {
	const createScreen = (isOpen) => (
		<SheetHost>
			<View>
				<Text>Missions</Text>
			</View>
			<View>
				<Sheet isOpen={isOpen} title="Transfer" />
			</View>
		</SheetHost>
	);

	render(createScreen(true));
	expect(screen.queryByText("Missions")).toBeNull();

	screen.rerender(createScreen(false));
	expect(screen.getByText("Missions")).toBeOnTheScreen();
});
