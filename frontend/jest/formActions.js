import { act, fireEvent, screen } from "@testing-library/react-native";

/** Presses the last control with the role and name, which is a sheet's when one is open. */
export async function pressControl(phone, name, role = "button") {
	await act(async () => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));
	await act(phone.settle);
}

export function typeText(label, text) {
	fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
}

export function queryButton(name) {
	return screen.queryByRole("button", { name });
}
