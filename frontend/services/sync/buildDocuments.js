import { getMission } from "../../database/missions.js";
import {
	getDocumentSnapshot,
	getNextUnbuiltDocument,
	markDocumentBuilt,
	postponeUpload,
} from "../../database/uploads.js";
import { getDocumentMedia } from "../../pdf/documentMedia.js";
import { renderDocumentHtml } from "../../pdf/renderDocumentHtml.js";
import { MINUTE_MS } from "../../utils/time.js";
import { withTimeout } from "../../utils/withTimeout.js";
import { isDrawing } from "../filePaths.js";
import { planRetry, recordFailure } from "./failures.js";
import { changeUpload } from "./upload.js";

// Printing uses a web view, which the system can end without an answer.
const PRINT_TIMEOUT_MS = 2 * MINUTE_MS;
// Decoding can also fail for lack of memory, so a photo is left out only after several builds.
const MAX_DECODE_ATTEMPT_COUNT = 5;

/** Builds each PDF that is due. A failed build is retried like a failed upload. */
export async function buildDocuments(context) {
	const { adapters, database } = context;
	for (;;) {
		const upload = await database.read((connection) =>
			getNextUnbuiltDocument(connection, context.getRetryTime()),
		);
		if (!upload) {
			return;
		}
		try {
			const file = await buildPdf(context, upload);
			await changeUpload(context, upload, (connection) =>
				markDocumentBuilt(connection, upload, file),
			);
		} catch (error) {
			recordFailure(adapters, "document build", error);
			if (!error.code) {
				adapters.crashReporter.captureError(error);
			}
			await changeUpload(context, upload, (connection) =>
				postponeUpload(connection, upload, planRetry(context, upload, error)),
			);
		}
	}
}

async function buildPdf(context, upload) {
	const { adapters, database, profile, filePaths } = context;
	const [snapshot, currentMission] = await database.read(async (connection) => [
		await getDocumentSnapshot(connection, upload.id),
		await getMission(connection, upload.missionId),
	]);
	// Since the snapshot, another phone may have uploaded or deleted a file, or the mission may have
	// left. The server then serves the file no more, and waiting for it would block the PDF for good.
	const servedMedia = currentMission.isRemoved ? [] : currentMission.media;
	const mediaItems = getDocumentMedia(upload.kind, snapshot).map(
		(media) => servedMedia.find(({ id }) => id === media.id) ?? { ...media, remoteKey: null },
	);
	const html = renderDocumentHtml({
		kind: upload.kind,
		mission: snapshot,
		company: profile.get().company,
		images: await loadImages(context, mediaItems, upload.attempts >= MAX_DECODE_ATTEMPT_COUNT),
		generatedAt: upload.createdAt,
	});
	const { uri, pageCount } = await withTimeout(
		adapters.clock,
		PRINT_TIMEOUT_MS,
		adapters.printing.createPdf(html),
	);
	const path = filePaths.getDocumentPath(snapshot, upload);
	await adapters.files.store(uri, path);
	return { path, pageCount };
}

/** Returns a data URI by media ID. Copies shrink as their number grows, to keep the PDF under 8 MB. */
async function loadImages(
	{ adapters: { files, images }, mediaFiles },
	mediaItems,
	canOmitUndecodable,
) {
	const copySize = { maxEdge: mediaItems.length > 20 ? 720 : 1100, quality: 0.6 };
	const dataUris = {};
	for (const media of mediaItems) {
		const uri = await mediaFiles.getUri(media);
		if (!uri) {
			continue;
		}
		if (isDrawing(media)) {
			dataUris[media.id] = `data:image/png;base64,${await files.readBase64(uri)}`;
			continue;
		}
		try {
			const copy = await images.resize(uri, copySize);
			dataUris[media.id] = `data:image/jpeg;base64,${await files.readBase64(copy.uri)}`;
			await files.removeTemporary(copy.uri);
		} catch (error) {
			if (error.code !== "unsupported_file_type" || !canOmitUndecodable) {
				throw error;
			}
		}
	}
	return dataUris;
}
