import axios, { AxiosError } from "axios";
import { StandInSocket } from "./StandInSocket.js";

/** Puts the network switch in front of an axios adapter and a WebSocket factory, both optional. */
export function createTransport({ hardware, networkEvents, sendRequest, connectSocket }) {
	const sockets = new Set();

	function httpAdapter(config) {
		return new Promise((resolve, reject) => {
			function fail() {
				reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK, config, {}));
			}
			if (!hardware.switches.isOnline || !sendRequest) {
				fail();
				return;
			}
			// Going offline loses the response of a request that the server may already have applied.
			const unsubscribe = networkEvents.subscribe((isOnline) => isOnline || fail());
			Promise.resolve(config).then(sendRequest).then(resolve, reject).finally(unsubscribe);
		});
	}

	networkEvents.subscribe((isOnline) => isOnline || sockets.forEach((socket) => socket.close()));

	return {
		httpAdapter,
		createSocket(url, token) {
			const socket = new StandInSocket(hardware, () => connectSocket?.(url, token));
			sockets.add(socket);
			socket.addEventListener("close", () => sockets.delete(socket));
			return socket;
		},
		async downloadBlob(url, headers, signal) {
			const options = { headers, signal, adapter: httpAdapter, responseType: "arraybuffer" };
			const response = await axios.get(url, options);
			return new Blob([response.data], { type: response.headers["content-type"] });
		},
		receiveSocketMessage(message) {
			sockets.forEach((socket) => socket.receive(JSON.stringify(message)));
		},
		countOpenSockets: () => [...sockets].filter((socket) => socket.isOpen).length,
		destroySockets: () => sockets.forEach((socket) => socket.destroy()),
	};
}
