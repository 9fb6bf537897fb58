import { assertDiskHasSpace, createCodedError } from "./errors.js";

const KEY_PREFIX = "file:";
const BASE64_CHUNK_LENGTH = 0x8000;

async function encodeBase64(blob) {
	const bytes = new Uint8Array(await blob.arrayBuffer());
	let binary = "";
	for (let offset = 0; offset < bytes.length; offset += BASE64_CHUNK_LENGTH) {
		binary += String.fromCharCode(...bytes.subarray(offset, offset + BASE64_CHUNK_LENGTH));
	}
	return btoa(binary);
}

function toDirectoryKey(path) {
	return `${KEY_PREFIX}${path.replace(/\/$/, "")}/`;
}

/** Documents are Blobs in the hardware's storage. `uris` creates and revokes a Blob's URI. */
export function createFileSystem({ hardware, uris, downloadBlob }) {
	const { storage, switches } = hardware;
	const blobsByUri = new Map();
	const documentUrisByKey = new Map();
	const temporaryUris = new Set();

	function registerBlob(blob, name) {
		const uri = uris.create(blob, name);
		blobsByUri.set(uri, blob);
		return uri;
	}

	function revokeUri(uri) {
		if (blobsByUri.delete(uri)) {
			temporaryUris.delete(uri);
			uris.revoke(uri);
		}
	}

	function revokeDocumentUri(key) {
		revokeUri(documentUrisByKey.get(key));
		documentUrisByKey.delete(key);
	}

	function readBlob(uri) {
		if (!blobsByUri.has(uri)) {
			throw createCodedError("file_missing", `No file exists at uri ${uri}`);
		}
		return blobsByUri.get(uri);
	}

	async function writeDocument(path, blob) {
		assertDiskHasSpace(switches);
		await storage.set(KEY_PREFIX + path, blob);
		revokeDocumentUri(KEY_PREFIX + path);
	}

	async function findKeys(path) {
		const keys = await storage.keys();
		return keys.filter((key) => key === KEY_PREFIX + path || key.startsWith(toDirectoryKey(path)));
	}

	const files = {
		async store(uri, path) {
			await writeDocument(path, readBlob(uri));
			revokeUri(uri);
		},
		async getUri(path) {
			const key = KEY_PREFIX + path;
			const blob = await storage.get(key);
			if (blob && !documentUrisByKey.has(key)) {
				documentUrisByKey.set(key, registerBlob(blob, `documents/${path}`));
			}
			return documentUrisByKey.get(key) ?? `missing:${path}`;
		},
		exists: async (path) => (await findKeys(path)).length > 0,
		async remove(path) {
			for (const key of await findKeys(path)) {
				await storage.del(key);
				revokeDocumentUri(key);
			}
		},
		async list(path) {
			const keys = await findKeys(path);
			const names = keys.map((key) => key.slice(toDirectoryKey(path).length).split("/")[0]);
			return [...new Set(names)].filter(Boolean);
		},
		removeTemporary: async (uri) => revokeUri(uri),
		readBase64: async (uri) => encodeBase64(readBlob(uri)),
		download: async (url, headers, path, signal) =>
			writeDocument(path, await downloadBlob(url, headers, signal)),
		async getUploadPart(path, { name, type }) {
			return new File([readBlob(await files.getUri(path))], name, { type });
		},
	};

	return {
		files,
		readBlob,
		writeTemporary(blob) {
			assertDiskHasSpace(switches);
			const uri = registerBlob(blob, `cache/capture.${blob.type.split("/")[1]}`);
			temporaryUris.add(uri);
			return uri;
		},
		countTemporary: () => temporaryUris.size,
		clearTemporary: () => [...temporaryUris].forEach(revokeUri),
		moveDocuments: () => [...documentUrisByKey.keys()].forEach(revokeDocumentUri),
	};
}
