import { defineConfig } from "@playwright/test";

/** No test opens a browser. Each worker starts its own server. */
export default defineConfig({
	forbidOnly: Boolean(process.env.CI),
	workers: 2,
	reporter: "dot",
	outputDir: "../../test-results/contract",
	timeout: 60_000,
	expect: { timeout: 15_000 },
	projects: [
		{ name: "fake", use: { serverKind: "fake" }, workers: 1 },
		{ name: "go", use: { serverKind: "go" }, workers: 1, testIgnore: "fakeServer.spec.js" },
	],
});
