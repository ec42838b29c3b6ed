import { buildSampleDatabase } from "@/sample/aircraft";

import { button, chooseAircraft, field, fillIn, goOffline, openTab, shown, signIn, sync } from "./support/crew";
import { publish } from "./support/server";
import { expect, test } from "./support/test";

const storedPaths = (page) =>
	page.evaluate(async () => {
		const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
		const database = await resultOf(indexedDB.open("flight-crew-performance"));
		return (await resultOf(database.transaction("files").objectStore("files").getAllKeys())).join();
	});

test("a replaced file leaves the browser's storage", async ({ page, server }) => {
	await signIn(page);
	const admin = await server.apiAs("admin");
	const first = (await admin("GET", "/package")).files.find(({ kind }) => kind === "database");
	expect(await storedPaths(page)).toContain(first.checksum);

	const second = await publish(admin, { kind: "database" }, { ...buildSampleDatabase(), version: "2" });
	await sync(page);
	await expect.poll(() => storedPaths(page)).not.toContain(first.checksum);
	expect(await storedPaths(page)).toContain(second.checksum);
});

test("one tab runs at a time, and the other takes over with what was typed in it", async ({ page, context }) => {
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
	await openTab(page, "Takeoff");
	await fillIn(page, { Airport: "LFPG", OAT: "12" });

	const otherTab = await context.newPage();
	await otherTab.goto("/takeoff");
	await expect(shown(page, "The app is open in another tab")).toBeVisible();
	await expect(field(otherTab, "OAT")).toHaveValue("12");
	await fillIn(otherTab, { OAT: "21" });

	await button(page, "Use it here").click();
	await expect(shown(otherTab, "The app is open in another tab")).toBeVisible();
	await openTab(page, "Takeoff");
	await expect(field(page, "OAT")).toHaveValue("21");
});

test("storage that the first release's History has filled keeps an offline deferral", async ({ page, server }) => {
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
	await page.evaluate(() => {
		try {
			for (let row = 0; ; row++) localStorage.setItem(`users/someone/summaries/${row}`, "row".repeat(130));
		} catch {
			// It is full.
		}
	});
	await goOffline(page, server);
	expect(await page.evaluate(() => localStorage.length)).toBeLessThan(50);

	await page.goto("/mel/32-41-01");
	await button(page, "Defer on F-DEMA").click();
	await button(page, "Defer").click();
	await expect.poll(() => storedPaths(page)).toContain("_deferral_");
	await page.reload();
	await expect(shown(page, /^Not yet sent/)).toBeVisible();
});
