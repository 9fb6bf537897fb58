import { execa } from "execa";

/** Runs the workspace's Expo CLI without its calls to Expo's servers, which a build never needs. */
export function runExpo(commandArguments, { env, ...options }) {
	return execa("expo", commandArguments, {
		preferLocal: true,
		env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
		...options,
	});
}
