import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { withStorageErrors } from "./errors.js";

const A4_POINTS = { width: 595, height: 842 };

/** iOS ignores the documents' `@page` margins and Android ignores these, so the two must match. */
const MARGIN_POINTS = { top: 40, right: 40, bottom: 45, left: 40 };

/** Android's WebView otherwise scales the document's text by the system font size. */
const TEXT_ZOOM_PERCENT = 100;

export const printing = {
	/** `pageCount` is null on Android, which derives it from the WebView's height, not from the PDF. */
	createPdf: withStorageErrors(async (html) => {
		const file = await printToFileAsync({
			html,
			...A4_POINTS,
			margins: MARGIN_POINTS,
			textZoom: TEXT_ZOOM_PERCENT,
		});
		return { uri: file.uri, pageCount: Platform.OS === "ios" ? file.numberOfPages : null };
	}),

	/** Opens the system's print preview, which shows every page and needs no other app. */
	async viewPdf(uri) {
		try {
			await printAsync({ uri });
		} catch (error) {
			// iOS rejects when the preview is closed without printing.
			if (error.code !== "ERR_PRINT_INCOMPLETE") {
				throw error;
			}
		}
	},
};

export const sharing = {
	sharePdf: (uri, { title }) =>
		shareAsync(uri, { dialogTitle: title, mimeType: "application/pdf", UTI: "com.adobe.pdf" }),
	/** expo-sharing takes only files. Android ignores `url`, so a link goes in the text. */
	async shareText(text, { title }) {
		await Share.share({ message: text }, { dialogTitle: title });
	},
};
