import frontendManifest from "@layby/frontend/package.json";
import axios, { getAdapter } from "axios";
import { del, get, keys, set } from "idb-keyval";
import { createBrowserImages } from "./browser/browserImages.js";
import { createBrowserSqlite } from "./browser/browserSqlite.js";
import { createCamera } from "./browser/camera/createCamera.js";
import { DrawnMap } from "./browser/map/DrawnMap.js";
import { createDevice } from "./shared/device.js";
import { createEmitter } from "./shared/emitter.js";
import { createHardware } from "./shared/hardware.js";
import { createRuntime } from "./shared/runtime.js";

const SWITCHES_KEY = "layby.switches";

/** A browser cannot set handshake headers, so the dev proxy reads the token from the query. */
function connectBrowserSocket(url, token) {
	return new WebSocket(`${url}?${new URLSearchParams({ token })}`);
}

/** Safari has no idle callback. */
function waitForIdle() {
	return new Promise((resolve) =>
		window.requestIdleCallback
			? requestIdleCallback(resolve, { timeout: 500 })
			: setTimeout(resolve),
	);
}

/** Returns `{adapters, device}` for the preview. Storage and switches persist across reloads. */
export function createBrowserAdapters({ apiUrl, initialUrl }) {
	if (!apiUrl) {
		throw new Error("The preview needs the ?api= query parameter or EXPO_PUBLIC_API_URL");
	}
	const switchChanges = createEmitter();
	const hardware = createHardware({
		storage: { del, get, keys, set },
		switches: JSON.parse(localStorage.getItem(SWITCHES_KEY) ?? "{}"),
		onSwitchChange(switches) {
			localStorage.setItem(SWITCHES_KEY, JSON.stringify(switches));
			switchChanges.emit(switches);
		},
	});
	const runtime = createRuntime({
		hardware,
		initialUrl,
		clock: {
			now: () => Date.now() + hardware.switches.clockOffsetMs,
			setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
			clearTimeout: (id) => clearTimeout(id),
		},
		uris: {
			create: (blob) => URL.createObjectURL(blob),
			revoke: (uri) => URL.revokeObjectURL(uri),
		},
		sendRequest: getAdapter("xhr"),
		connectSocket: connectBrowserSocket,
	});
	const { adapters: shared, fileSystem } = runtime;
	const { resize, capturePng } = createBrowserImages(fileSystem);
	const camera = createCamera(fileSystem);
	const { saveDatabases, ...sqlite } = createBrowserSqlite(hardware);

	// Printing is local on a phone, so this request ignores the network switch.
	async function createPdf(html) {
		const response = await axios.post(`${apiUrl}/dev/print`, html, {
			headers: { "Content-Type": "text/html" },
			responseType: "blob",
		});
		hardware.records.printedHtml.push(html);
		const pageCount = Number(response.headers["x-page-count"]);
		return { uri: fileSystem.writeTemporary(response.data), pageCount };
	}

	async function viewPdf(uri) {
		await shared.printing.viewPdf(uri);
		window.open(uri, "_blank");
	}

	return {
		adapters: {
			...shared,
			apiUrl,
			appVersion: frontendManifest.version,
			appState: { ...shared.appState, waitForIdle },
			sqlite,
			images: { resize },
			viewCapture: { capturePng },
			printing: { createPdf, viewPdf },
			camera: { ...shared.camera, View: camera.View },
			map: { isAvailable: hardware.switches.isMapAvailable, View: DrawnMap },
		},
		device: {
			...createDevice(hardware, () => runtime),
			saveDatabases,
			setCameraFile: camera.setFile,
			subscribeToSwitches: switchChanges.subscribe,
			subscribeToNotifications: runtime.events.notification.subscribe,
			subscribeToHandOffs: runtime.events.handOff.subscribe,
		},
	};
}
