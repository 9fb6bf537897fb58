/** These directories render nothing, so their tests run once, without React Native. */
const NODE_DIRECTORIES = ["database", "domain", "pdf", "services", "utils"];

function createPlatformProject(platform) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ["<rootDir>/**/*.test.js"],
		testPathIgnorePatterns: ["/node_modules/", `<rootDir>/(${NODE_DIRECTORIES.join("|")})/`],
		setupFilesAfterEnv: ["<rootDir>/jest/setupNativeMocks.js"],
	};
}

export default {
	// The first render of a test file loads React Native, which is slow on a cold cache.
	testTimeout: 60_000,
	projects: [
		{
			displayName: "node",
			testEnvironment: "node",
			roots: ["<rootDir>", "<rootDir>/../dev/adapters"],
			testRegex: `/(frontend/(${NODE_DIRECTORIES.join("|")})|dev/adapters)/.*\\.test\\.js$`,
		},
		createPlatformProject("ios"),
		createPlatformProject("android"),
	],
};
