import { createEmitter } from "./emitter.js";
import { createFileSystem } from "./fileSystem.js";
import { createGps } from "./gps.js";
import { createPermission } from "./permission.js";
import { createTransport } from "./transport.js";

const TOKEN_KEY = "token";

/** Builds the stand-ins that Node and the browser share, for one run of the app's process. */
export function createRuntime({ hardware, clock, uris, initialUrl, sendRequest, connectSocket }) {
	const { records, storage, switches } = hardware;
	const events = {
		network: createEmitter(),
		appState: createEmitter(),
		link: createEmitter(),
		notification: createEmitter(),
		notificationTap: createEmitter(),
		handOff: createEmitter(),
	};
	const networkEvents = events.network;
	const transport = createTransport({ hardware, networkEvents, sendRequest, connectSocket });
	const fileSystem = createFileSystem({ hardware, uris, downloadBlob: transport.downloadBlob });
	const gps = createGps(hardware, clock);

	/** Records a request that a phone would pass to another app. */
	function recordHandOff(recordName, value) {
		records[recordName].push(value);
		events.handOff.emit({ recordName, value });
	}

	const adapters = {
		clock,
		files: fileSystem.files,
		location: gps.location,
		httpAdapter: transport.httpAdapter,
		createSocket: transport.createSocket,
		createUuid: () => crypto.randomUUID(),
		tokenStorage: {
			read: async () => (await storage.get(TOKEN_KEY)) ?? null,
			write: (value) => storage.set(TOKEN_KEY, value),
			clear: () => storage.del(TOKEN_KEY),
		},
		network: { isOnline: async () => switches.isOnline, subscribe: events.network.subscribe },
		appState: {
			isActive: () => switches.isActive,
			waitForIdle: async () => {},
			subscribe: events.appState.subscribe,
		},
		camera: createPermission(hardware, "camera"),
		printing: {
			async viewPdf(uri) {
				fileSystem.readBlob(uri);
				recordHandOff("viewedPdfs", uri);
			},
		},
		sharing: {
			async sharePdf(uri, { title }) {
				fileSystem.readBlob(uri);
				recordHandOff("sharedPdfs", { uri, title });
			},
			shareText: async (text, { title }) => recordHandOff("sharedTexts", { text, title }),
		},
		linking: {
			openUrl: async (url) => recordHandOff("openedUrls", url),
			openSettings: async () => recordHandOff("openedUrls", "app-settings:"),
			openNavigation: async (target) => recordHandOff("navigationTargets", target),
			getInitialUrl: async () => initialUrl ?? null,
			subscribe: events.link.subscribe,
		},
		notifications: {
			...createPermission(hardware, "notifications"),
			async show(notification) {
				if (switches.permissions.notifications === "granted") {
					records.notifications.push(notification);
					events.notification.emit(notification);
				}
			},
			dismissAll: async () => void records.notifications.splice(0),
			subscribe: events.notificationTap.subscribe,
		},
		crashReporter: {
			captureError: (error) => void records.crashReports.push(error),
			addBreadcrumb: (breadcrumb) => void records.breadcrumbs.push(breadcrumb),
		},
		haptics: {
			notifySuccess: () => void records.haptics.push("success"),
			notifyError: () => void records.haptics.push("error"),
			notifySelection: () => void records.haptics.push("selection"),
		},
	};

	return { adapters, events, fileSystem, gps, transport };
}
