import { printAsync, printToFileAsync } from "expo-print";
import { Platform, Share } from "react-native";
import { printing, sharing } from "./printing.js";

jest.mock("expo-file-system", () => ({ Paths: { availableDiskSpace: 1e9 } }));
jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({}));

beforeEach(() => {
	printToFileAsync.mockResolvedValue({ uri: "file:///cache/report.pdf", numberOfPages: 3 });
});

test("prints on A4, whatever the system font size", async () => {
	await printing.createPdf("<p>Report</p>");
	expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
		width: 595,
		height: 842,
		textZoom: 100,
	});
});

test("returns the page count only where the library reads it from the PDF", async () => {
	expect(await printing.createPdf("<p>Report</p>")).toEqual({
		uri: "file:///cache/report.pdf",
		pageCount: Platform.select({ ios: 3, android: null }),
	});
});

test("hands a text to the system's share sheet", async () => {
	const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });
	await sharing.shareText("https://layby.example/track/TOKEN", { title: "Share" });
	expect(share).toHaveBeenCalledWith(
		{ message: "https://layby.example/track/TOKEN" },
		{ dialogTitle: "Share" },
	);
});

test("treats a closed preview as success", async () => {
	printAsync.mockRejectedValue({ code: "ERR_PRINT_INCOMPLETE" });
	await expect(printing.viewPdf("file:///documents/report.pdf")).resolves.toBeUndefined();
});
