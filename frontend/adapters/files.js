import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { withStorageErrors } from "./errors.js";

/** Resolved on each call, because the iOS container's absolute path changes with an update. */
function resolveUri(path) {
	return Paths.join(Paths.document, path);
}

/** iOS returns view captures as bare paths, which File refuses. */
function openFile(uri) {
	return new File(uri.startsWith("/") ? `file://${uri}` : uri);
}

function removeUri(uri) {
	const { exists, isDirectory } = Paths.info(uri);
	if (exists) {
		(isDirectory ? new Directory(uri) : new File(uri)).delete();
	}
}

async function storeFile(uri, path) {
	const destination = new File(resolveUri(path));
	destination.parentDirectory.create({ intermediates: true, idempotent: true });
	await openFile(uri).move(destination, { overwrite: true });
}

export const files = {
	store: withStorageErrors(storeFile),
	getUri: async (path) => resolveUri(path),
	exists: async (path) => Paths.info(resolveUri(path)).exists,
	remove: async (path) => removeUri(resolveUri(path)),
	async list(path) {
		const directory = new Directory(resolveUri(path));
		return directory.exists ? directory.list().map((entry) => entry.name) : [];
	},
	removeTemporary: async (uri) => removeUri(openFile(uri).uri),
	readBase64: async (uri) => openFile(uri).base64(),

	// Android streams straight into the destination, so a failure would leave a partial file there.
	download: withStorageErrors(async (url, headers, path, signal) => {
		const temporaryUri = Paths.join(Paths.cache, randomUUID());
		try {
			await File.downloadFileAsync(url, new File(temporaryUri), { headers, signal });
			await storeFile(temporaryUri, path);
		} finally {
			removeUri(temporaryUri);
		}
	}),

	getUploadPart: async (path, { name, type }) => ({ uri: resolveUri(path), name, type }),
};
