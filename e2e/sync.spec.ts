import { buildSampleDatabase } from "@/sample/aircraft";

import { button, chooseAircraft, goOffline, openTab, shown, signIn, sync, syncState } from "./support/crew";
import { expectFigures, fillTakeoff } from "./support/performance";
import { publish } from "./support/server";
import { expect, test } from "./support/test";

const DOWNLOADS = "**/package/*";

test("a corrupt or cut download leaves the old database in use, and a whole one is announced", async ({
	page,
	server,
}) => {
	const databaseLine = page.getByText("Performance database · TN18").locator("..");
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
	await fillTakeoff(page, { Weight: "64200" });
	await openTab(page, "Home");
	await publish(await server.apiAs("admin"), { kind: "database" }, { ...buildSampleDatabase(), version: "2" });

	await page.context().route(DOWNLOADS, (route) => route.fulfill({ body: "{}" }));
	await syncState(page).click();
	await expect(shown(page, "A download failed its checksum and was discarded")).toBeVisible();

	await page.context().route(DOWNLOADS, (route) => route.abort("connectionreset"));
	await goOffline(page, server);
	await server.start();
	await Promise.all([page.waitForEvent("requestfailed"), syncState(page).click()]);
	await expect(databaseLine).toContainText("Version 1");
	await openTab(page, "Takeoff");
	await expectFigures(page, { V1: "139 kt" });

	await page.context().unroute(DOWNLOADS);
	await sync(page);
	await expect(shown(page, "Database: version 1 → version 2")).toBeVisible();
	await page.reload();
	await button(page, "Noted").click();
	await expect(page.getByText("Data has changed")).toHaveCount(0);
});

test("the service worker keeps the app, and no answer of the API", async ({ page, server }) => {
	await signIn(page);
	await page.waitForFunction(() => navigator.serviceWorker.controller);
	await sync(page);
	await goOffline(page, server);
	const cached = await page.evaluate(async () => {
		const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
		return requests.flat().map(({ url }) => new URL(url).pathname);
	});
	expect(cached).toContain("/index.html");
	expect(cached.filter((path) => /^\/(auth|package|shared|weather|admin)/.test(path))).toEqual([]);
});
