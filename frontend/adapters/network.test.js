import { getNetworkStateAsync } from "expo-network";
import { createSocket, network } from "./network.js";

jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn() }));

test.each([
	[{ isConnected: true, isInternetReachable: false }, true],
	[{ isConnected: false }, false],
	[{}, true],
])("reads the state %j as online: %s", async (state, expected) => {
	getNetworkStateAsync.mockResolvedValue(state);
	expect(await network.isOnline()).toBe(expected);
});

test("sends the token as a handshake header, not in the URL", () => {
	globalThis.WebSocket = jest.fn();
	createSocket("wss://api.example/ws", "token");
	expect(WebSocket).toHaveBeenCalledWith("wss://api.example/ws", null, {
		headers: { Authorization: "Bearer token" },
	});
});
