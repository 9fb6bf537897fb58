import { AppError } from "../domain/errors.js";

/** How a JPEG, a PNG and a PDF begin in base64. The server stores no other type. */
const FILE_SIGNATURES = ["/9j/", "iVBORw0KGg", "JVBERi"];

/**
 * Streams a stored file to `path`. A response that is not such a file, such as a captive portal's
 * page, counts as no connection and is not kept, since nothing downloads an existing file again.
 */
export async function downloadFile({ adapters, getToken, signal }, remoteKey, path) {
	const { apiUrl, files, createUuid } = adapters;
	const url = `${apiUrl}/files/${encodeURIComponent(remoteKey)}`;
	const uncheckedPath = `${path}.${createUuid()}`;
	try {
		await files.download(url, { Authorization: `Bearer ${getToken()}` }, uncheckedPath, signal);
		const uri = await files.getUri(uncheckedPath);
		const content = await files.readBase64(uri);
		if (!FILE_SIGNATURES.some((signature) => content.startsWith(signature))) {
			throw new Error("the response is not an image or a PDF");
		}
		await files.store(uri, path);
	} catch (error) {
		const code = error.code === "storage_full" ? error.code : "network_unreachable";
		throw new AppError(code, `download of ${remoteKey} failed`, { cause: error });
	} finally {
		await files.remove(uncheckedPath);
	}
}
