import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];
const APPLICATION_PATHS = [
	"/Applications/Chromium.app/Contents/MacOS/Chromium",
	"/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

/** Returns Playwright's launch options for `CHROMIUM_PATH`, or else the installed Chromium. */
export function getChromiumLaunchOptions() {
	const directories = process.env.PATH.split(path.delimiter);
	const candidates = process.env.CHROMIUM_PATH
		? [process.env.CHROMIUM_PATH]
		: [
				...EXECUTABLE_NAMES.flatMap((name) =>
					directories.map((directory) => path.join(directory, name)),
				),
				...APPLICATION_PATHS,
			];
	const executablePath = candidates.find((candidate) => existsSync(candidate));
	if (!executablePath) {
		throw new Error(
			"Chromium was not found: add it to PATH or set CHROMIUM_PATH to its executable",
		);
	}
	return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
}
