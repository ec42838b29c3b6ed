import { defineConfig } from "@playwright/test";

import { launchOptions } from "./e2e/support/chromium";

export default defineConfig({
	testDir: "e2e",
	globalSetup: "./e2e/support/seed.ts",
	fullyParallel: true,
	forbidOnly: !!process.env.CI,
	workers: "50%",
	timeout: 120_000,
	expect: { timeout: 15_000 },
	reporter: "list",
	use: { launchOptions, viewport: { width: 1180, height: 820 }, actionTimeout: 20_000 },
});
