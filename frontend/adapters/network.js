import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

// isInternetReachable is ignored: it repeats isConnected on iOS, and on Android it is false on a
// private network that does reach the server. Request results decide the rest.
function isConnected(state) {
	return state.isConnected !== false;
}

export const network = {
	isOnline: async () => isConnected(await getNetworkStateAsync()),
	subscribe(listener) {
		const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
		return () => subscription.remove();
	},
};

export function createSocket(url, token) {
	return new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
}
