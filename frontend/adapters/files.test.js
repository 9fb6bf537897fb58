import { File, Paths } from "expo-file-system";
import { files } from "./files.js";

const mockUris = new Set();

jest.mock("expo-crypto", () => ({ randomUUID: () => "uuid" }));
jest.mock("expo-file-system", () => ({
	Paths: {
		cache: "file:///cache",
		join: (...parts) => parts.join("/"),
		info: (uri) => ({ exists: mockUris.has(uri), isDirectory: false }),
	},
	File: class {
		static downloadFileAsync = jest.fn();
		parentDirectory = { create: jest.fn() };
		constructor(uri) {
			this.uri = uri;
		}
		delete() {
			mockUris.delete(this.uri);
		}
		async move(destination) {
			if (!mockUris.delete(this.uri)) {
				throw new Error(`${this.uri} does not exist`);
			}
			mockUris.add(destination.uri);
		}
	},
}));

function failDownloadHalfway(message) {
	File.downloadFileAsync.mockImplementation(async (_url, destination) => {
		mockUris.add(destination.uri);
		throw new Error(message);
	});
}

beforeEach(() => {
	mockUris.clear();
	Object.assign(Paths, { document: "file:///documents", availableDiskSpace: 1e9 });
});

test("moves a capture given as a bare path into the documents directory", async () => {
	mockUris.add("file:///tmp/capture.png");
	await files.store("/tmp/capture.png", "user/sketch.png");
	expect([...mockUris]).toEqual(["file:///documents/user/sketch.png"]);
});

test("resolves a path against the current documents directory", async () => {
	Paths.document = "file:///moved";
	const part = await files.getUploadPart("front.jpg", { name: "front.jpg", type: "image/jpeg" });
	expect(part).toEqual({ uri: "file:///moved/front.jpg", name: "front.jpg", type: "image/jpeg" });
});

test("hands the abort signal to the native download", async () => {
	failDownloadHalfway("Cancelled");
	const { signal } = new AbortController();
	await files.download("https://api.example/files/1", {}, "front.jpg", signal).catch(() => {});
	expect(File.downloadFileAsync.mock.lastCall[2].signal).toBe(signal);
});

test("leaves no partial file after a failed download", async () => {
	failDownloadHalfway("Connection reset");
	await expect(files.download("https://api.example/files/1", {}, "front.jpg")).rejects.toThrow(
		"Connection reset",
	);
	expect([...mockUris]).toEqual([]);
});

test.each([
	["the error names it", "write failed: ENOSPC (No space left on device)", 1e9],
	["the message is localised", "Espace insuffisant sur le volume", 4096],
])("reports a full disk when %s", async (_description, message, availableDiskSpace) => {
	Paths.availableDiskSpace = availableDiskSpace;
	failDownloadHalfway(message);
	await expect(
		files.download("https://api.example/files/1", {}, "front.jpg"),
	).rejects.toMatchObject({ code: "storage_full" });
});
