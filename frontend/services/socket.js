import { SECOND_MS } from "../utils/time.js";

const PING_INTERVAL_MS = 25 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;
const OPEN_STATE = 1;
// The server closes with this code when the account or its settings have changed.
const POLICY_VIOLATION_CODE = 1008;

/** Keeps a socket open and pulls on each server event. The sync poll covers any gap. */
export function createSocketService({ adapters, getToken, sync }) {
	const { clock, network, appState } = adapters;
	const url = `${adapters.apiUrl.replace(/^http/, "ws")}/ws`;
	let socket = null;
	let timerId = null;
	let failureCount = 0;
	let isAwaitingAnswer = false;
	let unsubscribers = [];

	function connect() {
		disconnect();
		socket = adapters.createSocket(url, getToken());
		socket.onopen = () => {
			isAwaitingAnswer = false;
			sync.requestCycle();
		};
		socket.onmessage = handleMessage;
		socket.onclose = handleClose;
		socket.onerror = reconnectLater;
		isAwaitingAnswer = true;
		timerId = clock.setTimeout(checkConnection, PING_INTERVAL_MS);
	}

	function disconnect() {
		clock.clearTimeout(timerId);
		if (socket) {
			const ignoreEvent = () => {};
			socket.onopen = socket.onmessage = socket.onclose = socket.onerror = ignoreEvent;
			socket.close();
			socket = null;
		}
	}

	function handleMessage({ data }) {
		isAwaitingAnswer = false;
		failureCount = 0;
		if (JSON.parse(data).type !== "pong") {
			sync.requestCycle();
		}
	}

	function handleClose({ code }) {
		if (code === POLICY_VIOLATION_CODE) {
			failureCount = 0;
			sync.requestCycle();
		}
		reconnectLater();
	}

	function checkConnection() {
		if (isAwaitingAnswer) {
			connect();
			return;
		}
		isAwaitingAnswer = true;
		send("ping");
		timerId = clock.setTimeout(checkConnection, PING_INTERVAL_MS);
	}

	function reconnectLater() {
		disconnect();
		// The jitter spreads the reconnection of every phone after a server restart.
		const maxDelayMs = Math.min(SECOND_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
		failureCount += 1;
		timerId = clock.setTimeout(connect, maxDelayMs * (0.5 + Math.random() / 2));
	}

	/** Sends a message if the socket is open, and returns whether it was. */
	function send(type, data) {
		const isOpen = socket?.readyState === OPEN_STATE;
		if (isOpen) {
			socket.send(JSON.stringify({ type, data }));
		}
		return isOpen;
	}

	return {
		send,
		start() {
			unsubscribers = [
				network.subscribe((isOnline) => isOnline && connect()),
				appState.subscribe((isActive) => isActive && !socket && connect()),
			];
			connect();
		},
		stop() {
			unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
			disconnect();
		},
	};
}
