import { createMemoryAdapters } from "../../dev/adapters/createMemoryAdapters.js";
import { createNativeAdapters } from "./index.js";

jest.mock("@sentry/react-native", () => ({}));
jest.mock("expo-constants", () => ({ expoConfig: { version: "1.0.0" } }));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("expo-sqlite", () => ({}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("react-native-keychain", () => ({}));
jest.mock("react-native-maps", () => ({}));
jest.mock("react-native-view-shot", () => ({}));

function listMembers(adapters) {
	return Object.entries(adapters)
		.flatMap(([name, adapter]) =>
			typeof adapter === "object" ? Object.keys(adapter).map((key) => `${name}.${key}`) : name,
		)
		.sort();
}

beforeEach(() => {
	process.env.EXPO_PUBLIC_API_URL = "https://api.example.com/";
});

test("has the same members as the stand-ins that the app is tested on", () => {
	expect(listMembers(createNativeAdapters())).toEqual(listMembers(createMemoryAdapters().adapters));
});

test("removes a trailing slash from the API address", () => {
	expect(createNativeAdapters().apiUrl).toBe("https://api.example.com");
});

test("names the variable when the API address is missing", () => {
	delete process.env.EXPO_PUBLIC_API_URL;
	expect(createNativeAdapters).toThrow("EXPO_PUBLIC_API_URL");
});
