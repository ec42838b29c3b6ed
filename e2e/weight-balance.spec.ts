import { lightPalette } from "@/constants/palettes";
import { hasSharedData, NO_SHARED_DATA, readSharedJson } from "@/testing/shared-data";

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
import { addAircraft, CARGO_AFT, fillLoadsheet, finalise, pageCount, printedPage } from "./support/loadsheet";
import { expect, test } from "./support/test";

const expectPoint = (page, phase, colour) => expect(page.getByTestId(`point-${phase}`)).toHaveAttribute("fill", colour);

/** Whether the takeoff point lies within the outline that the chart library drew, as the browser has laid them out. */
const takeoffIsDrawnInside = (page) =>
	page.evaluate((stroke) => {
		const outline = document.querySelector(`[data-testid="envelope-outlines"] path[stroke="${stroke}"]`);
		const point = document.querySelector('[data-testid="point-takeoff"]');
		const [x, y] = point
			.getAttribute("d")
			.match(/[\d.]+/g)
			.map(Number);
		const centre = new DOMPoint(x, y).matrixTransform(point.getScreenCTM());
		return outline?.isPointInFill(centre.matrixTransform(outline.getScreenCTM().inverse()));
	}, lightPalette.accent);

test("acceptance 6: a CG outside the envelope blocks finalising, and its point is red", async ({ page, server }) => {
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
	await fillLoadsheet(page, CARGO_AFT);
	await goOffline(page, server);
	await expect(field(page, "Hold 4")).toHaveValue("1500");

	await button(page, "Finalise").click();
	await expect(shown(page, "Cannot finalise")).toBeVisible();
	await expect(shown(page, "Zero-fuel CG is 4.7 %MAC aft of its limit of 31.8.")).toBeVisible();
	await expect(page.getByRole("dialog")).toHaveCount(0);
	await expectPoint(page, "zeroFuel", lightPalette.danger);
	await expect(page.getByRole("img", { name: /ZFW outside/ })).toBeVisible();
	await expectAccessible(page);

	await expect(shown(page, "Move 600 kg from hold 4 to hold 1.")).toBeVisible();
	await button(page, "Apply").click();
	await expectPoint(page, "zeroFuel", lightPalette.zeroFuel);
	await finalise(page);
});

test("the chart agrees with the figures on each side of an edge", async ({ page }) => {
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
	await fillLoadsheet(page);
	const [index, , aft] = (await figure(page, "TOW").innerText())
		.split("Index")[1]
		.match(/[\d.]+/g)
		.map(Number);
	const atAftLimit = 41.5 + aft - index;
	const nearEdges = [
		[{ DOI: (atAftLimit - 0.03).toFixed(2) }, true],
		[{ DOI: (atAftLimit + 0.03).toFixed(2) }, false],
		[{ DOI: 48, DOW: 45_000, "Block fuel": 18_099 }, true],
		[{ "Block fuel": 18_101 }, false],
	];
	for (const [entries, inside] of nearEdges) {
		await fillIn(page, entries);
		await expectPoint(page, "takeoff", lightPalette[inside ? "accent" : "danger"]);
		await expect.poll(() => takeoffIsDrawnInside(page), JSON.stringify(entries)).toBe(inside);
	}
});

test("a sheet is changed at the last minute, printed, superseded and duplicated", async ({ page, context }) => {
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
	await setFlight(page, "FC214", "LFPG", "EGLL");
	await fillLoadsheet(page);
	await button(page, "Finalise").click();
	await field(page, "Commander").fill("Test commander");
	await button(page, "Confirm and finalise").dblclick();

	await button(page, "Last-minute change").click();
	await picker(page, "Zone or hold").selectOption({ label: "Zone A" });
	await field(page, "Number").fill("2");
	await expectAccessible(page);
	await button(page, "Record change").dblclick();
	await expect(shown(page, /^168 kg of change in all.*include/)).toBeVisible();
	await page.reload();
	await expect(figure(page, "TOW")).toContainText("64,368");
	await expectAccessible(page);
	const printed = await printedPage(page);
	expect(printed).toContain("Zone A: 2 adults on");
	expect(await pageCount(context, printed)).toBe(1);

	await button(page, "New edition").click();
	await fillIn(page, { "Block fuel": 7500 });
	await finalise(page);
	await button(page, "History").click();
	await expect(page.getByRole("button", { name: /^Loadsheet/ })).toHaveCount(3);
	await page.getByRole("button", { name: /^Loadsheet.*last-minute change 1.*Superseded/ }).click();
	await expect(figure(page, "TOW")).toContainText("64,368");
	expect(await printedPage(page)).toContain("SUPERSEDED");
	await expectAccessible(page);

	await button(page, "Duplicate").click();
	await page.getByRole("dialog").getByRole("button", { name: "Duplicate" }).click();
	await expect(field(page, "Zone A")).toHaveValue("47");
	await expect(shown(page, /^Draft · edition 3/)).toBeVisible();
});

test("a published sheet of a jet with 28 seat rows comes out through the screen", async ({ page, server, context }) => {
	test.skip(!hasSharedData, NO_SHARED_DATA);
	const database = readSharedJson("cases/regional-112/database.json");
	const { input, expect: published } = database.checks[0];
	await addAircraft(server, database, { registration: "HB-JET", dow: input.dow, doi: input.doi });
	await signIn(page);
	await chooseAircraft(page, "HB-JET");
	await openTab(page, "Weight");
	await page.getByRole("radio", { name: "By category" }).click();

	const columns = { male: "Male", female: "Female", child: "Children" };
	const seats = database.loading.zones.flatMap(({ id }, at) =>
		Object.entries(input.paxByZone[at]).map(([category, count]) => [`Zone ${id} ${columns[category]}`, count]),
	);
	const [forward, aft] = input.cargoByHoldKg;
	const fuel = { "Block fuel": input.blockFuelKg, "Taxi fuel": input.taxiFuelKg, "Trip fuel": input.tripFuelKg };
	await fillIn(page, { ...Object.fromEntries(seats), "Hold 1": forward, "Hold 2": aft, ...fuel });

	const kg = (mass) => mass.toLocaleString("en");
	const expected = {
		ZFW: [kg(published.zfw), `${published.cgZfw.toFixed(1)} %MAC`, `Index ${published.indexZfw.toFixed(2)}`],
		TOW: [kg(published.tow), `${published.cgTow.toFixed(1)} %MAC`, `Index ${published.indexTow.toFixed(2)}`],
		LW: [kg(published.lw)],
		Underload: [kg(published.underloadKg), `limited by ${published.limiting}`],
	};
	for (const [name, parts] of Object.entries(expected)) {
		for (const part of parts) await expect(figure(page, name)).toContainText(part);
	}

	await expectAccessible(page);

	// The longest page: every row in use, and every kind of reason.
	await fillIn(page, { "Total to spread Male": 42, "Total to spread Female": 42, "Total to spread Children": 28 });
	await fillIn(page, { DOW: 38_000, "Hold 1": 1900, "Hold 2": 1900, "Block fuel": 13_000 });
	expect(await pageCount(context, await printedPage(page))).toBe(1);
});
