function toPermissionState({ status, canAskAgain }) {
	return status === "denied" && !canAskAgain ? "blocked" : status;
}

/** Both arguments resolve to an Expo PermissionResponse. */
export function createPermission(getResponse, requestResponse) {
	return {
		getPermission: async () => toPermissionState(await getResponse()),
		requestPermission: async () => toPermissionState(await requestResponse()),
	};
}
