import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { appState } from "./appState.js";
import { camera } from "./camera.js";
import { createCrashReporter } from "./crashReporter.js";
import { files } from "./files.js";
import { haptics } from "./haptics.js";
import { images, viewCapture } from "./images.js";
import { linking } from "./linking.js";
import { location } from "./location.js";
import { map } from "./map.js";
import { createSocket, network } from "./network.js";
import { notifications } from "./notifications.js";
import { printing, sharing } from "./printing.js";
import { sqlite } from "./sqlite.js";
import { tokenStorage } from "./tokenStorage.js";

const clock = {
	now: () => Date.now(),
	setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
	clearTimeout: (id) => clearTimeout(id),
};

export function createNativeAdapters() {
	const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "");
	if (!apiUrl) {
		throw new Error("EXPO_PUBLIC_API_URL was not set when the bundle was built");
	}
	return {
		apiUrl,
		appState,
		appVersion: Constants.expoConfig.version,
		camera,
		clock,
		crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
		createSocket,
		createUuid: randomUUID,
		files,
		haptics,
		// The global fetch rejects the {uri, name, type} parts of an upload.
		httpAdapter: "xhr",
		images,
		linking,
		location,
		map,
		network,
		notifications,
		printing,
		sharing,
		sqlite,
		tokenStorage,
		viewCapture,
	};
}
