import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Has the screen reader speak `message` when it appears or changes. iOS has no live regions, and
 * Android loses one whose view React Native flattens.
 */
export function useAnnouncement(message) {
	useEffect(() => {
		if (message) {
			AccessibilityInfo.announceForAccessibility(message);
		}
	}, [message]);
}
