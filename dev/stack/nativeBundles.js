import { mkdir, mkdtemp, readdir, readFile, rm, stat } from "node:fs/promises";
import path from "node:path";
import { runExpo } from "./expo.js";
import { FRONTEND_DIRECTORY, LOCAL_DIRECTORY } from "./paths.js";

export const PLATFORMS = ["ios", "android"];

// Metro caches in TMPDIR with the address inlined, so a real release build must not share it.
const CACHE_DIRECTORY = path.join(LOCAL_DIRECTORY, "native-cache");

export const RELEASE_ENVIRONMENT = {
	EXPO_PUBLIC_API_URL: "https://api.layby.example",
	TMPDIR: CACHE_DIRECTORY,
};

async function inspectBundle(exportDirectory, platform) {
	const bundleDirectory = path.join(exportDirectory, "_expo/static/js", platform);
	const bundleName = (await readdir(bundleDirectory)).find((name) => name.endsWith(".hbc"));
	const bundlePath = path.join(bundleDirectory, bundleName);
	const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, "utf8"));
	return { platform, sources, byteCount: (await stat(bundlePath)).size };
}

/** Builds each platform's Hermes bundle, and returns its `{platform, sources, byteCount}`. */
export async function buildNativeBundles() {
	await mkdir(CACHE_DIRECTORY, { recursive: true });
	const exportDirectory = await mkdtemp(path.join(LOCAL_DIRECTORY, "native-export-"));
	try {
		const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
		await runExpo(
			["export", ...platformArguments, "--source-maps", "--output-dir", exportDirectory],
			{ cwd: FRONTEND_DIRECTORY, env: RELEASE_ENVIRONMENT, stderr: "inherit" },
		);
		return await Promise.all(PLATFORMS.map((platform) => inspectBundle(exportDirectory, platform)));
	} finally {
		await rm(exportDirectory, { recursive: true, force: true });
	}
}
