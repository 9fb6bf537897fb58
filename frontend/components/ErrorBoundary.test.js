import { fireEvent, render, screen } from "@testing-library/react-native";
import { ErrorBoundary } from "./ErrorBoundary.js";
import { Text } from "./Text.js";

const renderError = new Error("render failed");

function renderBoundary() {
	const source = { isFailing: true };
	const onError = jest.fn();
	function Content() {
		if (source.isFailing) {
			throw renderError;
		}
		return <Text>Missions</Text>;
	}
	render(
		<ErrorBoundary onError={onError}>
			<Content />
		</ErrorBoundary>,
	);
	return { source, onError };
}

beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test("reports a render error without showing its message", () => {
	const { onError } = renderBoundary();

	expect(onError).toHaveBeenCalledWith(renderError);
	expect(screen.getByText("Layby hit a problem")).toBeOnTheScreen();
	expect(screen.queryByText(/render failed/)).toBeNull();
});

test("mounts its children again on request", () => {
	const { source } = renderBoundary();
	source.isFailing = false;

	fireEvent.press(screen.getByRole("button", { name: "Start again" }));

	expect(screen.getByText("Missions")).toBeOnTheScreen();
});
