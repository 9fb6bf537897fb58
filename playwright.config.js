import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./dev/servers/chromium.js";

export default defineConfig({
	globalSetup: "./e2e/support/globalSetup.js",
	forbidOnly: Boolean(process.env.CI),
	fullyParallel: true,
	workers: 2,
	reporter: "list",
	timeout: 120_000,
	expect: { timeout: 15_000 },
	use: {
		launchOptions: getChromiumLaunchOptions(),
		actionTimeout: 15_000,
		locale: "en-GB",
		timezoneId: "Europe/London",
		viewport: { width: 390, height: 844 },
		screenshot: "only-on-failure",
	},
	projects: [
		{ name: "e2e", testDir: "e2e", testMatch: "*.spec.js" },
		{
			name: "screenshots",
			testDir: "e2e/screenshots",
			testMatch: "*.js",
			timeout: 300_000,
			use: { reducedMotion: "reduce" },
		},
	],
});
