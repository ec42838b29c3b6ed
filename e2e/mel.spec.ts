import { utcDay } from "@/formats/utc";
import { buildSampleMel } from "@/sample/library/mel";

import {
	button,
	chooseAircraft,
	expectAccessible,
	figure,
	goOffline,
	openTab,
	shown,
	signIn,
	sync,
} from "./support/crew";
import { clearItem, deferItem, expiryField, melSearch, openDeferrals, openItem, startDeferring } from "./support/mel";
import { expectFigures, fillTakeoff, result } from "./support/performance";
import { publish } from "./support/server";
import { expect, test } from "./support/test";

const DAY_MS = 86_400_000;
const inDays = (days) => utcDay(Date.now() + days * DAY_MS);

async function board(page, username = "pilot") {
	await signIn(page, username);
	await chooseAircraft(page, "F-DEMA");
}

const deferralsOn = async (server) => (await (await server.apiAs("admin"))("GET", "/package")).deferrals;

async function publishMel(server, items) {
	const mel = { ...buildSampleMel(), items };
	await publish(await server.apiAs("admin"), { kind: "mel", typeCode: mel.typeCode, version: "next" }, mel);
}

test("acceptance 7: an item deferred offline is listed and applied in Takeoff, and is sent once", async ({
	page,
	secondTablet: other,
	server,
}) => {
	await board(other, "dispatcher");
	await board(page);
	await goOffline(page, server);
	await fillTakeoff(page, { Weight: "64200" });
	await expectFigures(page, { V1: "139 kt" });
	const asd = await figure(page, "ASD").innerText();

	await deferItem(page, "32-41-01");
	await expect(openDeferrals(page)).toContainText("Not yet sent");
	await openTab(page, "Takeoff");
	await expect(shown(page, "MEL / CDL applied")).toBeVisible();
	await expect(shown(page, "32-41-01 Wheel brake")).toBeVisible();
	await expect(figure(page, "ASD")).toContainText(" m");
	await expect(figure(page, "ASD")).not.toHaveText(asd, { useInnerText: true });

	await page.reload();
	await openTab(page, "MEL");
	await expect(openDeferrals(page)).toContainText("Not yet sent");
	const sent = [];
	page.on("response", (response) => response.url().endsWith("/deferrals") && sent.push(response.status()));
	await server.start();
	await sync(page);
	await sync(page);
	await expect(openDeferrals(page)).not.toContainText("Not yet sent");
	expect(sent).toEqual([200]);
	expect(await deferralsOn(server)).toMatchObject([{ melItemNumber: "32-41-01", expiresAt: inDays(10) }]);

	await sync(other);
	await openTab(other, "MEL");
	await expect(button(other, "Clear 32-41-01")).toHaveCount(1);
	await expect(openDeferrals(other)).toContainText("Entered by pilot");
});

test("acceptance 7: an item deferred on two tablets is one deferral, which either can clear", async ({
	page,
	secondTablet: other,
	server,
}) => {
	await board(other, "dispatcher");
	await board(page);
	await server.stop();
	await deferItem(page, "CDL 57-01", inDays(8));
	await deferItem(other, "CDL 57-01", inDays(4));
	await server.start();
	for (const tablet of [page, other, page]) await sync(tablet);

	expect(await deferralsOn(server)).toMatchObject([{ melItemNumber: "CDL 57-01", expiresAt: inDays(4) }]);
	await expect(button(page, "Clear CDL 57-01")).toHaveCount(1);
	await expect(openDeferrals(other)).toHaveText(await openDeferrals(page).textContent());

	await clearItem(other, "CDL 57-01");
	for (const tablet of [other, page]) await sync(tablet);
	await expect(openDeferrals(page)).toContainText("No open deferrals");
});

for (const timezoneId of ["Etc/GMT+8", "Pacific/Tongatapu"]) {
	test.describe(`with the device in ${timezoneId}`, () => {
		test.use({ timezoneId });

		test("acceptance 7: a deferral expires with its UTC day, and Home then shows the banner", async ({ page }) => {
			// Each zone is on another day than UTC at one of these times.
			await page.clock.install({ time: `${inDays(1)}T00:30:00Z` });
			await board(page);
			await deferItem(page, "24-21-01");
			await expect(openDeferrals(page)).toContainText(/Entered by pilot, .* 00:3\d UTC/);
			await page.clock.setSystemTime(`${inDays(1)}T23:30:00Z`);
			await openItem(page, "32-42-01");
			await startDeferring(page);
			await expect(expiryField(page)).toHaveValue(inDays(4));
			await button(page, "Cancel").click();
			await button(page, "Back").click();
			await button(page, "Clear search").click();

			await page.clock.setSystemTime(`${inDays(4)}T23:55:00Z`);
			await page.clock.fastForward("01:00");
			await expect(openDeferrals(page)).toContainText("Expires");
			await page.clock.fastForward("05:00");
			await expect(openDeferrals(page)).toContainText("It applies until it is cleared");
			await openTab(page, "Home");
			await expect(shown(page, "Expired deferral on F-DEMA")).toBeVisible();

			await button(page, "Open MEL / CDL").click();
			await clearItem(page, "24-21-01");
			await openTab(page, "Home");
			await expect(shown(page, "Expired deferral")).toBeHidden();
		});
	});
}

test("it opens with no aircraft, finds items by number or words, and shows each in full", async ({ page }) => {
	await signIn(page);
	await openTab(page, "MEL");
	await expect(shown(page, "No aircraft chosen")).toBeVisible();
	await chooseAircraft(page, "F-DEMA");

	await melSearch(page).fill("REVERSER right");
	await expect(page.getByRole("button", { name: /thrust reverser/ })).toHaveText([/78-31-02/]);
	await melSearch(page).fill("99-99");
	await expect(shown(page, "Nothing matches your search")).toBeVisible();
	await melSearch(page).fill("3242");
	await expectAccessible(page);
	await page.getByRole("button", { name: "Anti-skid system" }).click();

	await expect(figure(page, "Repair interval")).toContainText("3 days");
	await expect(shown(page, "inspect the main tyres")).toBeVisible();
	await expect(shown(page, "The runway must be dry.")).toBeVisible();
	await expectAccessible(page);
});

test("a new search starts at the top of the list", async ({ page }) => {
	await board(page);
	await openTab(page, "MEL");
	const first = page.getByRole("button", { name: "21-31-01" });
	await first.hover();
	await expect(async () => {
		await page.mouse.wheel(0, 400);
		await expect(first).not.toBeInViewport({ timeout: 200 });
	}).toPass();
	await melSearch(page).fill("01");
	await expect(first).toBeInViewport();
});

test("after a narrow search, a wide one lists each item once and in order", async ({ page }) => {
	await board(page);
	await openTab(page, "MEL");
	const rows = page.getByRole("button", { name: /^\d\d-\d\d-\d\d/ });
	await melSearch(page).fill("78-31-02");
	await expect(rows).toHaveCount(1);
	await expect(page.getByText("21-31-01")).toBeHidden();

	await melSearch(page).fill("0");
	await expect.poll(() => rows.count()).toBeGreaterThan(12);
	const listed = (await rows.allInnerTexts()).map((words) => words.slice(0, 8));
	const numbers = buildSampleMel().items.map(({ number }) => number);
	expect(listed).toEqual(numbers.slice(0, listed.length));
});

test("two items with one penalty get a warning, and Takeoff refuses them", async ({ page }) => {
	await board(page);
	await deferItem(page, "78-31-01");
	await deferItem(page, "78-31-02");
	await expect(openDeferrals(page)).toContainText("78-31-01 and 78-31-02 carry the same penalty");
	await expectAccessible(page);
	await fillTakeoff(page, { Weight: "64200" });
	await expect(result(page)).toContainText("Two items carry the penalty");
});

test("an item deferred offline that the next MEL drops stops the figures until it is cleared", async ({
	page,
	context,
	server,
}) => {
	await board(page);
	await context.setOffline(true);
	await deferItem(page, "32-41-01");
	await publishMel(server, buildSampleMel().items.slice(0, 3));
	await context.setOffline(false);
	await sync(page);
	await openTab(page, "Takeoff");
	await expect(shown(page, "The effect of deferred item 32-41-01 is unknown")).toBeVisible();

	await openTab(page, "MEL");
	await clearItem(page, "32-41-01");
	await sync(page);
	expect(await deferralsOn(server)).toEqual([]);
});

test("an item opens whatever signs its number holds, after a restart too", async ({ page, server }) => {
	const numbers = ["25/10 (a)", "25-20#2?", "50%", "25.30"];
	await publishMel(
		server,
		numbers.map((number) => ({ number, title: "Galley", category: "D" })),
	);
	await board(page);
	for (const number of numbers) {
		await openItem(page, number);
		await expect(page.getByRole("heading", { name: `${number} Galley` })).toBeVisible();
		await page.reload();
		await expect(page.getByRole("heading", { name: `${number} Galley` })).toBeVisible();
		await button(page, "Back").click();
	}
});
