import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

/**
 * Holds back every way of leaving the screen while `isDirty`, until DiscardSheet gets an answer.
 * `leave()` goes back without the question, for use after a save.
 */
export function useLeaveGuard(isDirty) {
	const navigation = useNavigation();
	const [pendingAction, setPendingAction] = useState(null);
	const isLeavingRef = useRef(false);

	usePreventRemove(isDirty, ({ data }) => {
		if (isLeavingRef.current) {
			navigation.dispatch(data.action);
		} else {
			setPendingAction(data.action);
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
