import { getGenericPassword, setGenericPassword } from "react-native-keychain";
import { tokenStorage } from "./tokenStorage.js";

jest.mock("react-native-keychain", () => ({
	ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "AccessibleAfterFirstUnlockThisDeviceOnly" },
	getGenericPassword: jest.fn(),
	setGenericPassword: jest.fn(),
}));

test("reads null from an empty keychain", async () => {
	getGenericPassword.mockResolvedValue(false);
	expect(await tokenStorage.read()).toBeNull();
});

test("does not mistake a locked keychain for an empty one", async () => {
	getGenericPassword.mockRejectedValue(new Error("E_AUTH_INTERACTION_NOT_ALLOWED"));
	await expect(tokenStorage.read()).rejects.toThrow("E_AUTH_INTERACTION_NOT_ALLOWED");
});

test("stores the token for this device only, readable while the screen is locked", async () => {
	setGenericPassword.mockResolvedValue({ service: "layby.session" });
	await tokenStorage.write("token");
	expect(setGenericPassword).toHaveBeenCalledWith("session", "token", {
		service: "layby.session",
		accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
	});
});
