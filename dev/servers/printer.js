import { chromium } from "@playwright/test";
import { getDocumentProxy } from "unpdf";
import { getChromiumLaunchOptions } from "./chromium.js";

/** Renders HTML to an A4 PDF, as the phone's print service does. Chromium starts on first use. */
export function createPrinter() {
	let browserPromise = null;

	async function launchBrowser() {
		try {
			const browser = await chromium.launch({
				...getChromiumLaunchOptions(),
				handleSIGINT: false,
			});
			browser.on("disconnected", () => (browserPromise = null));
			return browser;
		} catch (error) {
			browserPromise = null;
			throw error;
		}
	}

	return {
		async printPdf(html) {
			browserPromise ??= launchBrowser();
			const browser = await browserPromise;
			// A document must be self-contained: iOS loads no local URL, and a phone may be offline.
			const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
			try {
				await page.setContent(html);
				const pdf = await page.pdf({ format: "A4", printBackground: true });
				const { numPages } = await getDocumentProxy(new Uint8Array(pdf));
				return { pdf, pageCount: numPages };
			} finally {
				await page.close();
			}
		},

		async close() {
			await (await browserPromise)?.close();
		},
	};
}
