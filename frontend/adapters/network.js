import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

// isInternetReachable is ignored: it repeats isConnected on iOS, and on Android it is false on a
// private network that does reach the server. Request results decide the rest.
function isConnected(state) {
	return state.isConnected !== false;
}

export const network = {
	isOnline: async () => isConnected(await getNetworkStateAsync()),
	/** Reports a change of connection. Android also emits for each change of signal strength. */
	subscribe(listener) {
		let previousKey = null;
		const subscription = addNetworkStateListener((state) => {
			const key = `${state.type} ${state.isConnected} ${state.isInternetReachable}`;
			if (key !== previousKey) {
				previousKey = key;
				listener(isConnected(state));
			}
		});
		return () => subscription.remove();
	},
};

export function createSocket(url, token) {
	return new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
}
