import { ImageManipulator } from "expo-image-manipulator";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";
import { images, viewCapture } from "./images.js";

jest.mock("expo-file-system", () => ({ Paths: { availableDiskSpace: 1e9 } }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: "jpeg" },
}));

function mockImage(uprightSize) {
	let size = uprightSize;
	const release = jest.fn();
	const saveAsync = jest.fn(async () => ({ uri: "file:///cache/resized.jpg", ...size }));
	const context = {
		release,
		renderAsync: jest.fn(async () => ({ ...size, release, saveAsync })),
		resize(newSize) {
			size = newSize;
			return context;
		},
	};
	ImageManipulator.manipulate.mockReturnValue(context);
	return { context, release, saveAsync };
}

function resizePhoto() {
	return images.resize("file:///cache/photo.jpg", { maxEdge: 1600, quality: 0.7 });
}

test("saves a portrait photo as a JPEG with a 1600 px long edge", async () => {
	const { saveAsync } = mockImage({ width: 3000, height: 4000 });
	expect(await resizePhoto()).toMatchObject({ width: 1200, height: 1600 });
	expect(saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.7 });
});

test("releases the context and both bitmaps", async () => {
	const { release } = mockImage({ width: 4000, height: 3000 });
	await resizePhoto();
	expect(release).toHaveBeenCalledTimes(3);
});

test("refuses a file that cannot be decoded", async () => {
	mockImage({}).context.renderAsync.mockRejectedValue(new Error("Could not load the image"));
	await expect(resizePhoto()).rejects.toMatchObject({ code: "unsupported_file_type" });
});

test("captures a view at the requested size in pixels", async () => {
	jest.spyOn(PixelRatio, "get").mockReturnValue(3);
	await viewCapture.capturePng({}, { width: 1200, height: 600 });
	const expected = Platform.select({ ios: [400, 200], android: [1200, 600] });
	const [, { width, height }] = captureRef.mock.lastCall;
	expect([width, height]).toEqual(expected);
});
