import { cp, mkdtemp, rm, symlink } from "node:fs/promises";
import path from "node:path";
import { runExpo } from "../stack/expo.js";
import { buildNativeBundles, PLATFORMS, RELEASE_ENVIRONMENT } from "../stack/nativeBundles.js";
import { FRONTEND_DIRECTORY, LOCAL_DIRECTORY } from "../stack/paths.js";

const FORBIDDEN_SOURCE =
	/^\/(dev|e2e)\/|node_modules\/(@layby\/dev|react-native-web|react-dom|sql\.js)\//;

function checkBundle({ platform, sources, byteCount }) {
	const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
	if (forbiddenSources.length > 0) {
		throw new Error(`${platform} bundle has dev or web modules:\n${forbiddenSources.join("\n")}`);
	}
	console.log(
		`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`,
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

(await buildNativeBundles()).forEach(checkBundle);

// The directory is inside the repository, so that the copy resolves the hoisted packages.
const temporaryDirectory = await mkdtemp(path.join(LOCAL_DIRECTORY, "native-"));
try {
	await checkPrebuild(path.join(temporaryDirectory, "project"));
} finally {
	await rm(temporaryDirectory, { recursive: true, force: true });
}
