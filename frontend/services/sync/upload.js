import { refreshMissions } from "../../database/refreshMissions.js";
import {
	getNextSendableUpload,
	postponeUpload,
	rejectUpload,
	setUploadState,
} from "../../database/uploads.js";
import { AppError, isTemporaryError } from "../../domain/errors.js";
import { isDrawing } from "../filePaths.js";
import { planRetry, recordFailure } from "./failures.js";

/** Runs `change(connection)` on an upload's row and rebuilds its mission's view. */
export function changeUpload({ database, profile }, upload, change) {
	return database.write(async (connection) => {
		await change(connection);
		await refreshMissions(connection, profile.get(), { missionIds: [upload.missionId] });
	});
}

/** Sends the files that are due, one at a time, and returns how many were stored. */
export async function uploadFiles(context) {
	const { adapters, database, events } = context;
	let uploadedCount = 0;
	for (;;) {
		const upload = await database.read((connection) =>
			getNextSendableUpload(connection, context.getRetryTime()),
		);
		if (!upload) {
			return uploadedCount;
		}
		const error = await sendFile(context, upload).then(
			() => null,
			(sendError) => sendError,
		);
		if (!error) {
			await changeUpload(context, upload, (connection) =>
				setUploadState(connection, upload, "uploaded"),
			);
			uploadedCount += 1;
			continue;
		}
		recordFailure(adapters, "upload", error);
		if (error.code === "file_missing" || !isTemporaryError(error)) {
			const rejection = { code: error.code, fieldErrors: error.fieldErrors };
			await changeUpload(context, upload, (connection) =>
				rejectUpload(connection, upload, rejection),
			);
			events.rejections.emit([rejection]);
			continue;
		}
		await changeUpload(context, upload, (connection) =>
			postponeUpload(connection, upload, planRetry(context, upload, error)),
		);
		if (error.code === "network_unreachable" || error.code === "unauthenticated") {
			return uploadedCount;
		}
	}
}

async function sendFile({ adapters: { files }, api }, upload) {
	const { id, missionId, kind, sendId, recipients, path } = upload;
	if (!(await files.exists(path))) {
		throw new AppError("file_missing", `the file of upload ${id} does not exist`);
	}
	const getFile = (type) => files.getUploadPart(path, { name: path.split("/").at(-1), type });
	if (upload.entity === "media") {
		return api.uploadMedia(id, await getFile(isDrawing(upload) ? "image/png" : "image/jpeg"));
	}
	const fields = { missionId, documentId: id, kind, sendId, recipients };
	return api.sendDocument(fields, await getFile("application/pdf"));
}
