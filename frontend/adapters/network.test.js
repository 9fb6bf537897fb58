import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { createSocket, network } from "./network.js";

jest.mock("expo-network", () => ({
	addNetworkStateListener: jest.fn(),
	getNetworkStateAsync: jest.fn(),
}));

test.each([
	[{ isConnected: true, isInternetReachable: false }, true],
	[{ isConnected: false }, false],
	[{}, true],
])("reads the state %j as online: %s", async (state, expected) => {
	getNetworkStateAsync.mockResolvedValue(state);
	expect(await network.isOnline()).toBe(expected);
});

const CELLULAR = { type: "CELLULAR", isConnected: true, isInternetReachable: true };

test.each([
	["ignores a repeated state", CELLULAR, [true]],
	["reports another network type", { ...CELLULAR, type: "WIFI" }, [true, true]],
	["reports a change of reachability", { ...CELLULAR, isInternetReachable: false }, [true, true]],
	["reports a lost connection", { type: "NONE", isConnected: false }, [true, false]],
])("%s", (_, nextState, expected) => {
	const actual = [];
	network.subscribe((isOnline) => actual.push(isOnline));
	const [emitState] = addNetworkStateListener.mock.lastCall;

	emitState(CELLULAR);
	emitState(nextState);

	expect(actual).toEqual(expected);
});

test("sends the token as a handshake header, not in the URL", () => {
	globalThis.WebSocket = jest.fn();
	createSocket("wss://api.example/ws", "token");
	expect(WebSocket).toHaveBeenCalledWith("wss://api.example/ws", null, {
		headers: { Authorization: "Bearer token" },
	});
});
