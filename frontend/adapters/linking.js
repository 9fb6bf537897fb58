import { addEventListener, getInitialURL, openSettings, openURL } from "expo-linking";
import { Platform } from "react-native";
import { createCodedError } from "./errors.js";

// canOpenURL needs each scheme declared in the manifests, so the failure is handled instead.
async function openUrl(url) {
	try {
		await openURL(url);
	} catch (error) {
		// iOS asks before it dials, and reports the answer "Cancel" as a failure.
		if (Platform.OS !== "ios" || !url.startsWith("tel:")) {
			throw createCodedError("link_failed", error);
		}
	}
}

/** A geo: URL lets an Android user choose any installed navigation app. */
function createNavigationUrl({ lat, lng, address }) {
	const hasCoordinates = lat != null && lng != null;
	const destination = hasCoordinates ? `${lat},${lng}` : encodeURIComponent(address);
	return Platform.OS === "ios"
		? `https://maps.apple.com/?daddr=${destination}&dirflg=d`
		: `geo:0,0?q=${destination}`;
}

export const linking = {
	openUrl,
	openSettings,
	openNavigation: (target) => openUrl(createNavigationUrl(target)),
	getInitialUrl: getInitialURL,
	subscribe(listener) {
		const subscription = addEventListener("url", ({ url }) => listener(url));
		return () => subscription.remove();
	},
};
