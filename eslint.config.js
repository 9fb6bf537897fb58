import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

/** The directories of frontend/ that each one may import, besides itself and utils. */
const ALLOWED_IMPORTS = {
	utils: [],
	domain: [],
	theme: [],
	adapters: [],
	database: ["domain"],
	pdf: ["domain"],
	services: ["database", "pdf", "domain"],
	context: ["theme", "domain"],
	hooks: ["context", "domain"],
	components: ["context", "theme", "domain"],
	screens: ["components", "hooks", "context", "theme", "domain"],
	navigation: ["screens", "components", "hooks", "context", "theme", "domain"],
};

const SHARED_DIRECTORIES = ["utils", "assets", "node_modules"];

const DEVICE_LIBRARIES = [
	"@sentry/react-native",
	"expo-camera",
	"expo-constants",
	"expo-crypto",
	"expo-file-system",
	"expo-haptics",
	"expo-image-manipulator",
	"expo-linking",
	"expo-location",
	"expo-network",
	"expo-notifications",
	"expo-print",
	"expo-sharing",
	"expo-sqlite",
	"expo-task-manager",
	"react-native-keychain",
	"react-native-maps",
	"react-native-view-shot",
];

const TEST_FILES = ["**/*.test.js", "frontend/jest/**"];

export default defineConfig([
	globalIgnores([
		"**/dist/",
		"**/.expo/",
		"**/*.d.ts",
		".local/",
		"playwright-report/",
		"test-results/",
	]),
	expoConfig,
	{
		linterOptions: { reportUnusedDisableDirectives: "error" },
		rules: {
			eqeqeq: ["error", "always", { null: "ignore" }],
			"import/extensions": ["error", "ignorePackages"],
			"import/named": "error",
			"no-shadow": "error",
			"prefer-const": "error",
		},
	},
	{
		files: ["frontend/*/**/*.js"],
		ignores: TEST_FILES,
		rules: {
			"import/no-restricted-paths": [
				"error",
				{
					basePath: import.meta.dirname,
					zones: Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
						target: `frontend/${directory}`,
						from: "frontend",
						except: [...new Set([directory, ...SHARED_DIRECTORIES, ...allowedDirectories])],
					})),
				},
			],
		},
	},
	{
		files: ["frontend/**/*.js"],
		ignores: [...TEST_FILES, "frontend/adapters/**"],
		rules: {
			"no-restricted-imports": [
				"error",
				{
					paths: [
						{
							name: "react-native",
							importNames: ["Alert", "AppState", "Linking"],
							message: "Use the Sheet component or an adapter.",
						},
					],
					patterns: [
						{
							group: DEVICE_LIBRARIES,
							message: "Only frontend/adapters imports device libraries.",
						},
						{ group: ["@layby/dev"], message: "The app must build without dev/." },
					],
				},
			],
		},
	},
	{
		files: ["*.js", "**/*.cjs", "bench/**", "dev/**", "e2e/**", "scripts/**", ...TEST_FILES],
		languageOptions: { globals: globals.node },
	},
	{ files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
