import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "./renderApp.js";
import { startPhone } from "./startPhone.js";

/**
 * Renders `Screen` for a new repair. `prepare(phone, missionId)` runs first and may return more
 * route parameters. `press(name, role)` taps a control and waits for the work that it starts.
 */
export async function renderMissionScreen(Screen, { params, prepare, phoneOptions } = {}) {
	const phone = await startPhone(phoneOptions);
	const missionId = await phone.createMission();
	const preparedParams = await prepare?.(phone, missionId);
	const navigation = await renderApp(phone, Screen, { missionId, ...params, ...preparedParams });
	return {
		...navigation,
		phone,
		listMedia: async () => (await phone.getMission(missionId)).media,
		async press(name, role = "button") {
			fireEvent.press(screen.getByRole(role, { name }));
			await act(phone.settle);
		},
	};
}
