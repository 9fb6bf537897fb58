import { AppState } from "react-native";

const IDLE_TIMEOUT_MS = 500;

export const appState = {
	isActive: () => AppState.currentState === "active",
	/** Unlike a timer on Android, an idle callback still runs once the app is in the background. */
	waitForIdle: () =>
		new Promise((resolve) => requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS })),
	subscribe(listener) {
		const subscription = AppState.addEventListener("change", (state) =>
			listener(state === "active"),
		);
		return () => subscription.remove();
	},
};
