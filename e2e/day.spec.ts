import { toUnit } from "@/formats/units";

import {
	button,
	chooseAircraft,
	expectAccessible,
	field,
	figure,
	fillIn,
	goOffline,
	openTab,
	picker,
	setFlight,
	shown,
	signIn,
} from "./support/crew";
import { CARGO_AFT, fillLoadsheet, finalise, ORDINARY_LOAD } from "./support/loadsheet";
import { addAirports, deferItem } from "./support/mel";
import { enter, result } from "./support/performance";
import { expect, test } from "./support/test";

const LANDSCAPE = { width: 1180, height: 820 };
const PORTRAIT = { width: 820, height: 1180 };

const DAYS = [
	{ name: "landscape, light, kg", viewport: LANDSCAPE, colorScheme: "light", mass: "kg" },
	{ name: "portrait, dark, lb", viewport: PORTRAIT, colorScheme: "dark", mass: "lb" },
	{ name: "landscape, dark, lb", viewport: LANDSCAPE, colorScheme: "dark", mass: "lb" },
	{ name: "portrait, light, kg", viewport: PORTRAIT, colorScheme: "light", mass: "kg" },
];

const inUnit = (load, mass) =>
	Object.fromEntries(
		Object.entries(load).map(([name, value]) => [name, /^Zone/.test(name) ? value : Math.floor(toUnit(value, mass))]),
	);

async function withMetar(page, entries) {
	await enter(page, { "Runway condition": "Dry", ...entries });
	await page.getByRole("button", { name: /^Fill from METAR/ }).click();
	await expect(result(page)).toContainText("Valid");
}

async function save(page) {
	await button(page, "Save").click();
	await expect(button(page, "Saved")).toBeVisible();
}

async function takeOff(page, entries) {
	await button(page, "Send TOW to Takeoff").click();
	await withMetar(page, entries);
}

async function land(page, entries) {
	await save(page);
	await button(page, "Landing").click();
	await withMetar(page, { Flaps: "30", ...entries });
	await save(page);
}

for (const { name, viewport, colorScheme, mass } of DAYS) {
	test.describe(() => {
		test.use({ viewport, colorScheme });

		test(`four legs on one sync: ${name}`, async ({ page, server }, info) => {
			test.slow();
			const load = (overrides = {}) => fillLoadsheet(page, inUnit({ ...ORDINARY_LOAD, ...overrides }, mass));
			/** Leaves a picture in test-results/ for whoever wants to look. */
			async function look(moment) {
				await expectAccessible(page);
				await page.screenshot({ path: info.outputPath(`${moment}.png`) });
			}

			await signIn(page);
			await button(page, "Settings").click();
			for (const unit of mass === "lb" ? ["lb", "ft", "inHg"] : [])
				await page.getByRole("radio", { name: unit }).click();
			await button(page, "Done").click();
			await addAirports(page, "lfpg, egll xmid");
			await expect(shown(page, /^(METAR )?XMID \d{6}Z/)).toBeVisible();
			await goOffline(page, server);
			await look("weather");

			await test.step("a load out of trim, and its fix", async () => {
				await chooseAircraft(page, "F-DEMA");
				await setFlight(page, "FC214", "LFPG", "EGLL");
				await load(CARGO_AFT);
				await expect(button(page, "Apply")).toBeVisible();
				await look("blocked");
				await button(page, "Apply").click();
				await finalise(page);
				await takeOff(page, { Runway: "09R" });
				await look("takeoff");
				await land(page, { Runway: "27L" });
			});

			await test.step("a last-minute passenger, and a runway change", async () => {
				await setFlight(page, "FC215", "EGLL", "LFPG");
				await openTab(page, "Takeoff");
				await expect(field(page, "Weight")).toHaveValue("");
				await load();
				await finalise(page);
				await takeOff(page, { Runway: "27L" });

				await openTab(page, "Weight");
				await button(page, "Last-minute change").click();
				await picker(page, "Zone or hold").selectOption({ label: "Zone B" });
				await fillIn(page, { Number: 1 });
				await look("last-minute-change");
				await button(page, "Record change").click();
				await look("final");

				await openTab(page, "Takeoff");
				await expect(shown(page, /^The loadsheet has changed from/)).toBeVisible();
				await look("sheet-changed");
				await button(page, "Acknowledge").click();
				await enter(page, { Runway: "27R" });
				await expect(result(page)).toContainText("EGLL 27R");
				await land(page, { Runway: "09L" });
			});

			await test.step("an aircraft swap, and a deferral", async () => {
				await setFlight(page, "FC310", "LFPG", "XMID");
				await load({ "Zone A": 30 });
				await chooseAircraft(page, "F-DEMB");
				await expect(field(page, "Zone A")).toHaveValue("");
				await deferItem(page, "32-41-01");
				await look("deferral");
				await load();
				await finalise(page);
				await takeOff(page, { Runway: "09R", From: "K3" });
				await expect(result(page)).toContainText(/from K3.*32-41-01/);
				await look("penalty");
				await land(page, { Runway: "06" });
			});

			await test.step("a restart, and slush at the destination", async () => {
				await page.reload();
				await setFlight(page, "FC311", "XMID", "LFPG");
				await load({ "Zone C": 35 });
				await finalise(page);
				await takeOff(page, { Runway: "06" });
				await land(page, { Runway: "09R" });
				const dry = await figure(page, "Required").textContent();
				await enter(page, { "Runway condition": "Contaminated", Contaminant: "Slush", Depth: 6 });
				await expect(result(page)).toContainText(/slush/i);
				await expect(figure(page, "Required")).not.toHaveText(dry);
				await save(page);
				await look("slush");
			});

			await button(page, "History").click();
			for (const [kind, count] of Object.entries({ Loadsheets: 5, Takeoffs: 4, Landings: 5 })) {
				await page.getByRole("radio", { name: kind }).click();
				await expect(page.getByRole("button", { name: /^Delete / })).toHaveCount(count);
			}
			await page.getByRole("radio", { name: "All" }).click();
			await look("history");
		});
	});
}
