import { cp, mkdir, mkdtemp, readdir, readFile, rm, stat, symlink } from "node:fs/promises";
import path from "node:path";
import { runExpo } from "../stack/expo.js";
import { FRONTEND_DIRECTORY, LOCAL_DIRECTORY } from "../stack/paths.js";

const PLATFORMS = ["ios", "android"];
// Metro caches in TMPDIR with the address inlined, so a real release build must not share it.
const CACHE_DIRECTORY = path.join(LOCAL_DIRECTORY, "native-cache");
const RELEASE_ENVIRONMENT = {
	EXPO_PUBLIC_API_URL: "https://api.layby.example",
	TMPDIR: CACHE_DIRECTORY,
};
const FORBIDDEN_SOURCE =
	/^\/(dev|e2e)\/|node_modules\/(@layby\/dev|react-native-web|react-dom|sql\.js)\//;

async function checkBundle(exportDirectory, platform) {
	const bundleDirectory = path.join(exportDirectory, "_expo/static/js", platform);
	const bundleName = (await readdir(bundleDirectory)).find((name) => name.endsWith(".hbc"));
	const bundlePath = path.join(bundleDirectory, bundleName);

	const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, "utf8"));
	const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
	if (forbiddenSources.length > 0) {
		throw new Error(`${platform} bundle has dev or web modules:\n${forbiddenSources.join("\n")}`);
	}
	const { size } = await stat(bundlePath);
	console.log(
		`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`,
	);
}

/** Prebuild rewrites package.json and adds native projects, so it runs on a copy. */
async function checkPrebuild(projectDirectory) {
	const excludedNames = ["node_modules", ".expo", ...PLATFORMS];
	await cp(FRONTEND_DIRECTORY, projectDirectory, {
		recursive: true,
		filter: (source) => !excludedNames.includes(path.relative(FRONTEND_DIRECTORY, source)),
	});
	await symlink(
		path.join(FRONTEND_DIRECTORY, "node_modules"),
		path.join(projectDirectory, "node_modules"),
	);
	await runExpo(["prebuild", "--no-install"], {
		cwd: projectDirectory,
		env: { ...RELEASE_ENVIRONMENT, CI: "1", EXPO_NO_GIT_STATUS: "1" },
		stdio: "inherit",
	});
}

// The directory is inside the repository, so that the copy resolves the hoisted packages.
await mkdir(CACHE_DIRECTORY, { recursive: true });
const temporaryDirectory = await mkdtemp(path.join(LOCAL_DIRECTORY, "native-"));
try {
	const exportDirectory = path.join(temporaryDirectory, "export");
	const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
	await runExpo(
		["export", ...platformArguments, "--source-maps", "--output-dir", exportDirectory],
		{ cwd: FRONTEND_DIRECTORY, env: RELEASE_ENVIRONMENT, stderr: "inherit" },
	);
	for (const platform of PLATFORMS) {
		await checkBundle(exportDirectory, platform);
	}
	await checkPrebuild(path.join(temporaryDirectory, "project"));
} finally {
	await rm(temporaryDirectory, { recursive: true, force: true });
}
