import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

// A device without a vibration motor rejects, and no action depends on the feedback.
function ignoreFailure(promise) {
	promise.catch(() => {});
}

export const haptics = {
	notifySuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
	notifyError: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Error)),
	notifySelection: () => ignoreFailure(selectionAsync()),
};
