import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { ROOT_DIRECTORY } from "../../dev/stack/paths.js";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");
const SMALL_VIEWPORT = { width: 360, height: 640 };
const LARGE_VIEWPORT = { width: 430, height: 932 };
const VARIANTS = {
	"light-small": { colorScheme: "light", viewport: SMALL_VIEWPORT },
	"dark-small": { colorScheme: "dark", viewport: SMALL_VIEWPORT },
	"dark-large": { colorScheme: "dark", viewport: LARGE_VIEWPORT },
	"light-large": { colorScheme: "light", viewport: LARGE_VIEWPORT },
};
const STABLE_FRAME_COUNT = 8;
const MAXIMUM_FRAME_COUNT = 120;

function getVariantNames() {
	const names = process.env.SCREENSHOT_VARIANTS?.split(",") ?? Object.keys(VARIANTS);
	if (!names.every((name) => name in VARIANTS)) {
		throw new Error(
			`SCREENSHOT_VARIANTS must be a comma-separated list of ${Object.keys(VARIANTS)}`,
		);
	}
	return names;
}

/** Waits for fonts, images and a DOM that has stopped changing. An endless animation is cut off. */
async function waitUntilRendered(page) {
	await page.evaluate(
		async ([stableFrameCount, maximumFrameCount]) => {
			await document.fonts.ready;
			let unchangedFrameCount = 0;
			const observer = new MutationObserver(() => (unchangedFrameCount = 0));
			observer.observe(document.body, { subtree: true, childList: true, attributes: true });
			for (let index = 0; index < maximumFrameCount; index += 1) {
				await new Promise(requestAnimationFrame);
				unchangedFrameCount += 1;
				const areImagesLoaded = [...document.images].every((image) => image.complete);
				if (areImagesLoaded && unchangedFrameCount >= stableFrameCount) {
					break;
				}
			}
			observer.disconnect();
		},
		[STABLE_FRAME_COUNT, MAXIMUM_FRAME_COUNT],
	);
}

async function applyVariant(page, { colorScheme, viewport }) {
	await page.emulateMedia({ colorScheme });
	await page.setViewportSize(viewport);
	await waitUntilRendered(page);
}

/**
 * Saves the page's current state as screenshots/<name>.<variant>.png for each variant.
 * `prepare` runs after each resize, for example to scroll a section into view.
 */
export async function capture(page, name, { prepare } = {}) {
	const initialVariant = { colorScheme: "light", viewport: page.viewportSize() };
	for (const variantName of getVariantNames()) {
		await applyVariant(page, VARIANTS[variantName]);
		if (prepare) {
			await prepare();
			await waitUntilRendered(page);
		}
		await page.screenshot({
			path: path.join(OUTPUT_DIRECTORY, `${name}.${variantName}.png`),
			animations: "disabled",
		});
	}
	await applyVariant(page, initialVariant);
}

/** Saves the bytes of `pdf` as screenshots/<name>.pdf. */
export async function savePdf(name, pdf) {
	await mkdir(OUTPUT_DIRECTORY, { recursive: true });
	await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.pdf`), pdf);
}

/** Returns the options of a `capture` that first scrolls `locator` to `block` of its container. */
export function scrollTo(locator, block = "start") {
	return {
		prepare: () =>
			locator.evaluate((element, value) => element.scrollIntoView({ block: value }), block),
	};
}
