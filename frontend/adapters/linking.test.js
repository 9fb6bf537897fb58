import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { linking } from "./linking.js";

jest.mock("expo-file-system", () => ({}));
jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

function getExpectedUrl(destination) {
	return Platform.select({
		ios: `https://maps.apple.com/?daddr=${destination}&dirflg=d`,
		android: `geo:0,0?q=${destination}`,
	});
}

test("navigates by coordinates, including a longitude of zero", async () => {
	await linking.openNavigation({ lat: 51.48, lng: 0, address: "Greenwich" });
	expect(openURL).toHaveBeenLastCalledWith(getExpectedUrl("51.48,0"));
});

test("navigates by the escaped address when there are no coordinates", async () => {
	await linking.openNavigation({ lat: null, lng: null, address: "B&Q #2" });
	expect(openURL).toHaveBeenLastCalledWith(getExpectedUrl("B%26Q%20%232"));
});

test("reports that no app can open a URL", async () => {
	openURL.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));
	await expect(linking.openUrl("geo:0,0")).rejects.toMatchObject({ code: "link_failed" });
});

test("treats a call that is cancelled at the iOS prompt as success", async () => {
	openURL.mockRejectedValueOnce(new Error("Unable to open URL: tel:123"));
	const errorCode = await linking.openUrl("tel:123").catch((error) => error.code);
	expect(errorCode).toBe(Platform.select({ ios: undefined, android: "link_failed" }));
});
