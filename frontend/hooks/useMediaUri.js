import { useQuery } from "@tanstack/react-query";
import { useUserServices } from "../context/SessionContext.js";
import { useIsOnline } from "./useSyncStatus.js";

/**
 * Returns `{uri, isLoading, error, refetch}` for a media record's file, downloading another
 * phone's. `uri` is null while the file is only on the phone that made it.
 */
export function useMediaUri(media, { isThumbnail = false } = {}) {
	const { getUri, getThumbnailUri } = useUserServices().media;
	const isOnline = useIsOnline();
	const query = useQuery({
		// A failed or impossible download is tried again when the key or the connection changes.
		queryKey: ["mediaUri", media.id, isThumbnail, media.remoteKey, isOnline],
		queryFn: () => (isThumbnail ? getThumbnailUri(media) : getUri(media)),
		placeholderData: (previous, previousQuery) =>
			previousQuery?.queryKey[1] === media.id ? previous : undefined,
		staleTime: Infinity,
	});
	return {
		uri: query.data ?? null,
		isLoading: query.isPending,
		error: query.error,
		refetch: query.refetch,
	};
}
