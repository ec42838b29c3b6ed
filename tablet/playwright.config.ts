import { defineConfig } from "@playwright/test";

// Playwright is only the test runner here: no browser starts.
export default defineConfig({
	globalSetup: "../e2e/support/seed.ts",
	outputDir: "../test-results/tablet",
	forbidOnly: !!process.env.CI,
	workers: 2,
	timeout: 300_000,
	reporter: "list",
	projects: [
		{ name: "host", testMatch: "checks.spec.ts" },
		...["ios", "android"].map((platform) => ({ name: platform, testIgnore: "checks.spec.ts", use: { platform } })),
	],
});
