import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";
import { fitWithinEdge } from "../utils/imageSize.js";
import { createCodedError, withStorageErrors } from "./errors.js";

async function resizeImage(uri, { maxEdge, quality }) {
	// Loading applies the EXIF orientation, so the first render has the upright dimensions.
	const context = ImageManipulator.manipulate(uri);
	let original, resized;
	try {
		original = await context.renderAsync().catch((error) => {
			throw createCodedError("unsupported_file_type", error);
		});
		resized = await context.resize(fitWithinEdge(original, maxEdge)).renderAsync();
		const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
		return { uri: saved.uri, width: saved.width, height: saved.height };
	} finally {
		// A decoded photo holds about 50 MB of native memory until it is released or collected.
		[original, resized, context].forEach((sharedObject) => sharedObject?.release());
	}
}

export const images = { resize: withStorageErrors(resizeImage) };

export const viewCapture = {
	capturePng: withStorageErrors((viewRef, { width, height }) => {
		// The library takes points on iOS and pixels on Android.
		const scale = Platform.OS === "ios" ? PixelRatio.get() : 1;
		return captureRef(viewRef, { format: "png", width: width / scale, height: height / scale });
	}),
};
