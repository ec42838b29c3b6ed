import { test as base, expect } from "@playwright/test";

import { TestServer } from "./server";

/** Chromium itself logs each request that fails, as they do with no network or a wrong password. */
const FAILED_REQUEST = /^Failed to load resource/;

async function withCleanConsole(page, provide) {
	const complaints = [];
	page.on("pageerror", (error) => complaints.push(String(error)));
	page.on("console", (message) => {
		const serious = ["error", "warning"].includes(message.type());
		if (serious && !FAILED_REQUEST.test(message.text())) complaints.push(message.text());
	});
	await provide(page);
	expect(complaints).toEqual([]);
}

/** A browser that shares no storage with any other. */
async function anotherTablet({ browser, baseURL }, provide) {
	const context = await browser.newContext({ baseURL });
	await withCleanConsole(await context.newPage(), provide);
	await context.close();
}

/** Every test gets a server of its own, and fails if the browser's console is not clean. */
export const test = base.extend({
	// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
	server: async ({}, provide) => {
		const server = new TestServer("demo", process.env.SEEDED_DATA_DIR);
		await server.start();
		await provide(server);
		await server.remove();
	},
	baseURL: ({ server }, provide) => provide(server.url),
	page: ({ page }, provide) => withCleanConsole(page, provide),
	secondTablet: anotherTablet,
	thirdTablet: anotherTablet,
});

export { expect };
