import { createMemoryAdapters } from "../../adapters/createMemoryAdapters.js";
import { createServices } from "../../../frontend/services/createServices.js";
import { createNetwork } from "./network.js";

const IMAGE_HEADERS = {
	"image/jpeg": Buffer.from([0xff, 0xd8, 0xff, 0xe0]),
	"image/png": Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]),
};
const IMAGE_SIZE = { width: 1600, height: 1200 };

function createUnansweredSocket() {
	return { send() {}, close() {} };
}

function wrapMethods(object, wrap) {
	return Object.fromEntries(Object.entries(object).map(([name, method]) => [name, wrap(method)]));
}

/** The app's real services on memory adapters. Without `hasSocket`, its socket never connects. */
export function createPhone({ apiUrl, company, user, hasSocket, activity, counters }) {
	const network = createNetwork({ activity, counters, killApp });
	const { adapters: firstAdapters, device } = createMemoryAdapters({
		apiUrl,
		httpAdapter: network.httpAdapter,
		createSocket: hasSocket ? undefined : createUnansweredSocket,
		permissions: { location: hasSocket ? "granted" : "denied" },
	});
	const killListeners = new Set();
	let callsUntilKill = Infinity;
	let app = launchApp(firstAdapters);

	function addKillPoint(method) {
		return (...args) => {
			callsUntilKill -= 1;
			if (callsUntilKill <= 0) {
				counters.add("device faults: kill between storage calls");
				killApp();
			}
			return method(...args);
		};
	}

	function launchApp(adapters) {
		const { files, sqlite } = adapters;
		const readFile = (uri) => device.readFile(uri);
		return createServices({
			...adapters,
			files: {
				...wrapMethods(files, addKillPoint),
				readBase64: async (uri) =>
					Buffer.from(await activity.track(readFile(uri).arrayBuffer())).toString("base64"),
			},
			sqlite: {
				...sqlite,
				open: async (name) => wrapMethods(await sqlite.open(name), addKillPoint),
			},
			// A copy keeps the bytes, so the server's file can be compared with the capture.
			images: {
				resize: async (uri) => ({ uri: device.writeTemporaryFile(readFile(uri)), ...IMAGE_SIZE }),
			},
		});
	}

	function killApp() {
		callsUntilKill = Infinity;
		app = launchApp(device.restart());
		[...killListeners].forEach((listener) => listener());
	}

	/** Resolves to the result of `task`, or to undefined if the app is killed first. */
	function runUntilKilled(task) {
		return new Promise((resolve, reject) => {
			killListeners.add(resolve);
			task()
				.then(resolve, reject)
				.finally(() => killListeners.delete(resolve));
		});
	}

	return {
		user,
		device,
		network,
		killApp,
		runUntilKilled,
		/** Undefined while nobody is signed in. */
		get services() {
			return app.session.get().userServices;
		},
		/** Kills the app just before its `callCount`-th next SQLite statement or file operation. */
		scheduleKill(callCount) {
			callsUntilKill = callCount;
		},
		async signIn() {
			const session = await company.createSession(user);
			await runUntilKilled(() => app.session.begin(session));
		},
		signOut: () => runUntilKilled(() => app.session.signOut()),
		/** Returns a temporary file whose `bytes` end with `label`. */
		captureImage(type, label) {
			const bytes = Buffer.concat([IMAGE_HEADERS[type], Buffer.from(label)]);
			return { uri: device.writeTemporaryFile(new Blob([bytes], { type })), bytes, ...IMAGE_SIZE };
		},
	};
}

/** Returns every mission that the phone shows. */
export async function listShownMissions({ database }) {
	const rows = await database.read((connection) =>
		connection.all("SELECT record FROM missions WHERE is_removed = 0 ORDER BY rowid", []),
	);
	return rows.map((row) => JSON.parse(row.record));
}
