import { createSerialQueue } from "../utils/serialQueue.js";
import { isDrawing } from "./filePaths.js";

const THUMBNAIL_SIZE = { maxEdge: 480, quality: 0.7 };

/** Finds a media record's file on the phone, downloading and caching another phone's. */
export function createMediaFiles({ adapters: { files, images }, api, filePaths }) {
	const downloads = new Map();
	// Decoding a photo takes about 8 MB, so a grid of 60 makes its thumbnails one at a time.
	const resizeInOrder = createSerialQueue();
	// The tiles at the top would otherwise share the connection with every tile below them.
	const downloadInOrder = createSerialQueue();

	function download(remoteKey, path) {
		if (!downloads.has(path)) {
			downloads.set(
				path,
				api.downloadFile(remoteKey, path).finally(() => downloads.delete(path)),
			);
		}
		return downloads.get(path);
	}

	/** Returns null while the file is only on the phone that made it. */
	async function getUri(media) {
		const path = filePaths.getMediaPath(media);
		if (!(await files.exists(path))) {
			if (!media.remoteKey) {
				return null;
			}
			await download(media.remoteKey, path);
		}
		return files.getUri(path);
	}

	async function getThumbnailUri(media) {
		const isStored = await files.exists(filePaths.getMediaPath(media));
		const uri = await (isStored ? getUri(media) : downloadInOrder(() => getUri(media)));
		if (!uri || isDrawing(media)) {
			return uri;
		}
		const path = filePaths.getThumbnailPath(media);
		await resizeInOrder(async () => {
			if (!(await files.exists(path))) {
				await files.store((await images.resize(uri, THUMBNAIL_SIZE)).uri, path);
			}
		});
		return files.getUri(path);
	}

	return { getUri, getThumbnailUri };
}
