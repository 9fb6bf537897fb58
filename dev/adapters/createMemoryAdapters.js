// The React Native presets resolve "axios" to its browser build, which has no Node transport.
import nodeAxios from "axios/dist/node/axios.cjs";
import { WebSocket } from "ws";
import { createManualClock } from "./memory/manualClock.js";
import { createMemoryMedia } from "./memory/memoryMedia.js";
import { createMemorySqlite } from "./memory/memorySqlite.js";
import { createMemoryStorage } from "./memory/memoryStorage.js";
import { createCameraView, MapView } from "./memory/memoryViews.js";
import { createProcessGuard } from "./memory/processGuard.js";
import { createDevice } from "./shared/device.js";
import { createHardware } from "./shared/hardware.js";
import { createRuntime } from "./shared/runtime.js";

const UNREACHABLE_API_URL = "https://api.layby.test";

function sendNodeRequest(config) {
	return nodeAxios.getAdapter("http")({ ...config, proxy: false });
}

function connectNodeSocket(url, token) {
	return new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
}

function createFileUris() {
	let uriCount = 0;
	return { create: (_blob, name) => `file:///container-${++uriCount}/${name}`, revoke() {} };
}

/**
 * Returns `{adapters, device}`: in-memory stand-ins for Jest and Node, and their controls.
 *
 * @param {object} [options] Other keys are initial switches, such as `isOnline` or `permissions`.
 * @param {string} [options.apiUrl] A real server, reached over HTTP and WebSocket.
 * @param {Function} [options.httpAdapter] An axios adapter that answers instead of the network.
 * @param {number} [options.now] The clock's first value, in epoch milliseconds.
 */
export function createMemoryAdapters({
	apiUrl,
	httpAdapter = apiUrl && sendNodeRequest,
	createSocket = apiUrl && connectNodeSocket,
	now = Date.now(),
	initialUrl,
	...switches
} = {}) {
	const hardware = createHardware({ storage: createMemoryStorage(), switches });
	const manualClock = createManualClock(now, hardware.switches);
	const sqlite = createMemorySqlite(hardware.switches);
	const uris = createFileUris();

	function launchApp() {
		const guard = createProcessGuard();
		const clock = {
			...manualClock.clock,
			setTimeout: (...args) => guard.isAlive() && manualClock.clock.setTimeout(...args),
		};
		const runtime = createRuntime({
			hardware,
			clock,
			uris,
			initialUrl,
			sendRequest: httpAdapter,
			connectSocket: (url, token) => (guard.isAlive() ? createSocket?.(url, token) : undefined),
		});
		const shared = runtime.adapters;
		const media = createMemoryMedia(runtime.fileSystem, hardware.records);
		const adapters = {
			...shared,
			apiUrl: apiUrl ?? UNREACHABLE_API_URL,
			appVersion: "0.0.0",
			httpAdapter: guard.guardFunction(shared.httpAdapter),
			files: guard.guardMethods(shared.files),
			tokenStorage: guard.guardMethods(shared.tokenStorage),
			sqlite: guard.guardMethods({
				open: async (name) => guard.guardMethods(await sqlite.open(name)),
				remove: sqlite.remove,
			}),
			images: { resize: media.resize },
			viewCapture: { capturePng: media.capturePng },
			printing: { ...shared.printing, createPdf: media.createPdf },
			camera: { ...shared.camera, View: createCameraView(media.takePicture) },
			map: { isAvailable: hardware.switches.isMapAvailable, View: MapView },
		};
		return { adapters, guard, media, runtime };
	}

	let app = launchApp();

	function killApp() {
		app.guard.kill();
		app.runtime.transport.destroySockets();
		manualClock.clearTimers();
		sqlite.closeConnections();
	}

	const device = {
		...createDevice(hardware, () => app.runtime),
		advanceTime: manualClock.advanceTime,
		countTimers: manualClock.countTimers,
		listDatabases: sqlite.listNames,
		/** Resolves to `{uri}`, as the camera view does. `size` is `{width, height}`. */
		takePicture: (size) => app.media.takePicture(size),
		/** Kills the app and returns fresh adapters on the same committed storage. */
		restart() {
			killApp();
			app = launchApp();
			return app.adapters;
		},
		/** Kills the app, and releases its sockets and databases. */
		shutDown() {
			killApp();
			sqlite.removeAll();
		},
	};

	return { adapters: app.adapters, device };
}
