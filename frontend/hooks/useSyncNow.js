import { useUserServices } from "../context/SessionContext.js";
import { AppError } from "../domain/errors.js";
import { useAction } from "./useAction.js";

/** A sync that the user asked for. Unlike a background one, it reports its failure in a toast. */
export function useSyncNow() {
	const { sync } = useUserServices();
	return useAction(async () => {
		await sync.syncNow();
		const { errorCode } = sync.status.get();
		if (errorCode) {
			throw new AppError(errorCode, `sync cycle failed with ${errorCode}`);
		}
	});
}
