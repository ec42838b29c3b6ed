import { randomBytes } from "node:crypto";

import { PDFDocument } from "pdf-lib";

import { buildSampleDatabase } from "@/sample/aircraft";

import {
	button,
	chooseAircraft,
	goOffline,
	openTab,
	shown,
	signIn,
	submitSignIn,
	sync,
	syncState,
} from "./support/crew";
import { expectFigures, fillTakeoff } from "./support/performance";
import { publish } from "./support/server";
import { expect, test } from "./support/test";

const DOWNLOADS = "**/package/*";

async function largePdf() {
	const pdf = await PDFDocument.create();
	pdf.addPage();
	await pdf.attach(randomBytes(3.5 * 2 ** 20), "filling");
	return pdf.save();
}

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

test("a large document that is cut off carries on from there after a reload", async ({ page, server }) => {
	await signIn(page);
	const details = { kind: "document", manual: "Operations", title: "Large manual", version: "1" };
	const { id } = await publish(await server.apiAs("admin"), details, await largePdf());
	const starts = [];
	await page.context().route(`**/package/${id}*`, (route) => {
		starts.push(route.request().headers().range.match(/\d+/)[0] / 2 ** 20);
		return starts.length === 3 ? route.abort("connectionreset") : route.continue();
	});
	await syncState(page).click();
	await expect(shown(page, /^A download did not finish/)).toBeVisible();

	await page.reload();
	await expect(syncState(page)).toHaveAccessibleName(/Synced/);
	expect(starts).toEqual([0, 1, 2, 2, 3]);
	await openTab(page, "Documents");
	await expect(shown(page, "Large manual")).toBeVisible();
});

test("a sign-in shows a download that stands still, and need not wait for it", async ({ page }) => {
	await page.context().route(DOWNLOADS, () => {});
	await page.goto("/");
	await submitSignIn(page, "pilot");
	await expect(shown(page, /^Downloading .+ \(1 of 4\)/)).toBeVisible();
	await button(page, "Continue without waiting").click();
	await expect(shown(page, "Not on this device yet")).toBeVisible();
	await expect(page.getByText("Nothing published")).toHaveCount(0);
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
