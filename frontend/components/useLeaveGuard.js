import { useNavigation, usePreventRemove, useRoute } from "@react-navigation/native";
import { useRef, useState } from "react";
import { popToRoute } from "./popToRoute.js";

/**
 * Holds back every way of leaving the screen while `isDirty`, until DiscardSheet gets an answer.
 * A pop from a screen above stops here. `leave()` goes back without the question, after a save.
 */
export function useLeaveGuard(isDirty) {
	const navigation = useNavigation();
	const route = useRoute();
	const [pendingAction, setPendingAction] = useState(null);
	const isLeavingRef = useRef(false);

	usePreventRemove(isDirty, ({ data }) => {
		if (isLeavingRef.current) {
			navigation.dispatch(data.action);
		} else if (navigation.isFocused()) {
			setPendingAction(data.action);
		} else {
			popToRoute(navigation, route.key);
		}
	});

	return {
		isAsking: pendingAction !== null,
		cancel() {
			setPendingAction(null);
		},
		discard() {
			setPendingAction(null);
			navigation.dispatch(pendingAction);
		},
		leave() {
			isLeavingRef.current = true;
			// A save can finish after the user has left, when going back would close another screen.
			if (navigation.isFocused()) {
				navigation.goBack();
			}
		},
	};
}
