import { readFileSync } from "node:fs";

import { expectSums, wordsOf } from "@/testing/loadsheet-print";
import { LOADING_FILE, MANY_PLACES } from "@/testing/loadsheets";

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
import { addAircraft, fillLoadsheet, finalise, FUEL, pageCount, printedPage } from "./support/loadsheet";
import { fillTakeoff } from "./support/performance";
import { publish } from "./support/server";
import { expect, test } from "./support/test";

const radio = (page, name) => page.getByRole("radio", { name, exact: true });

async function showMassIn(page, unit) {
	await button(page, "Settings").click();
	await radio(page, unit).click();
	await page.goBack();
}

for (const [unit, otherUnit, masses, zeroFuel] of [
	["kg", "lb", { cargo: 450, mail: 150, block: 7000, taxi: 200, trip: 3000 }, "56,721"],
	["lb", "kg", { cargo: 1000, mail: 331, block: 15_400, taxi: 440, trip: 6600 }, "125,057"],
]) {
	test(`an airline's load is finalised, changed and printed offline, in ${unit}`, async ({ page, server, context }) => {
		await signIn(page);
		await chooseAircraft(page, "F-DEMA");
		await setFlight(page, "FC214", "LFPG", "EGLL");
		await showMassIn(page, unit);
		await goOffline(page, server);
		await openTab(page, "Weight");

		await page.getByRole("button", { name: /^Crew and options/ }).click();
		await picker(page, "Pantry").selectOption({ label: "B" });
		await radio(page, "By category").click();
		await fillIn(page, { "Flight deck": 3, "Total to spread Adults": 134, "Total to spread Children": 20 });
		await button(page, "Split hold 2").click();
		await fillIn(page, { "Hold 2 Bags": 40, "Hold 2 Cargo": masses.cargo });
		await button(page, "Split hold 3").click();
		await fillIn(page, { "Hold 3 Bags": 60, "Hold 3 Mail": masses.mail, "Fuel density": 0.77 });
		await fillIn(page, { "Block fuel": masses.block, "Taxi fuel": masses.taxi, "Trip fuel": masses.trip });
		await expect(figure(page, "ZFW")).toContainText(zeroFuel);
		await expectAccessible(page);
		await finalise(page);

		await button(page, "Last-minute change").click();
		await button(page, "No-show with a bag").click();
		await picker(page, "Zone or hold").first().selectOption({ label: "Zone B" });
		await button(page, "Add a line").click();
		await picker(page, "Zone or hold").last().selectOption({ label: "Hold 3" });
		await picker(page, "Load").last().selectOption({ label: "Mail" });
		await field(page, "Mass").fill(String(masses.mail));
		await radio(page, "Off").last().click();
		await button(page, "Record change").click();
		await expect(shown(page, "Final: edition 1, last-minute change 1")).toBeVisible();

		for (const printedIn of [unit, otherUnit]) {
			await showMassIn(page, printedIn);
			const html = await printedPage(page);
			expectSums(html, expect);
			expect(await pageCount(context, html)).toBe(1);
			for (const words of [
				`last-minute change 1 · All weights in ${printedIn}`,
				"153 (133 adults, 20 children) Persons on board 160",
				"Flight deck 3 Cabin crew 4 Pantry B Water Full",
				"Fuel density 0.770 kg/l",
				"(59 bags",
				"Zone B: 1 adult off",
				"Hold 3: 1 bag off",
				"Hold 3: mail off",
			]) {
				expect(wordsOf(html)).toContain(words);
			}
		}
	});
}

/** Puts a first-release tablet's loadsheet and drafts in this browser, as if this user had made them on this server. */
async function plantRelease(page, server) {
	let stored = readFileSync("modules/frame/fixtures/release-0.1.json", "utf8");
	const release = JSON.parse(stored);
	const old = Object.entries(release.keys).find(([key]) => key.endsWith("/package"))[1].data.manifest;
	const sheet = Object.values(release.files).find(({ data }) => data.record.kind === "loadsheet").data.record;

	const database = { ...LOADING_FILE, ...sheet.balance, format: 1, version: "first" };
	const { checksum } = await publish(await server.apiAs("admin"), { kind: "database" }, database);
	const now = await (await server.apiAs("pilot"))("GET", "/package");
	const idOf = ({ registration }) => now.aircraft.find((each) => each.registration === registration).id;
	const swaps = [
		[old.user.id, now.user.id],
		[sheet.database.checksum, checksum],
		...old.aircraft.map((each) => [each.id, idOf(each)]),
	];
	for (const [before, after] of swaps) stored = stored.replaceAll(before, after);

	const { keys, files } = JSON.parse(stored);
	const isWanted = ([key]) => key.includes(sheet.id) || /\/(cockpit|loadsheet-drafts)$/.test(key);
	await page.goto("/");
	await page.evaluate(
		async ([keys, [[path, record]]]) => {
			for (const [key, value] of keys) localStorage.setItem(key, JSON.stringify(value));
			const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
			const opening = indexedDB.open("flight-crew-performance");
			opening.onupgradeneeded = () => opening.result.createObjectStore("files");
			const device = await done(opening);
			const store = device.transaction("files", "readwrite").objectStore("files");
			await done(store.put(JSON.stringify(record), path));
		},
		[keys, files].map((all) => Object.entries(all).filter(isWanted)),
	);
}

test("a first-release sheet and draft open unchanged", async ({ page, server }) => {
	await plantRelease(page, server);
	await signIn(page);
	await openTab(page, "Weight");
	await expect(figure(page, "TOW")).toContainText("64,284");
	await expect(shown(page, "Zone B: 1 adult on")).toBeVisible();
	expectSums(await printedPage(page), expect);

	await chooseAircraft(page, "F-DEMB");
	await expect(field(page, "Zone B")).toHaveValue("55");
	await expect(field(page, "Hold 3")).toHaveValue("1000");
	await expect(field(page, "Trip fuel")).toHaveValue("3000");
	await expect(shown(page, "Within all limits")).toBeVisible();
});

test("40 holds and 28 zones are typed beside the figures, mended and printed whole", async ({ page, server }) => {
	const database = { ...LOADING_FILE, typeCode: "WIDE", loading: MANY_PLACES };
	await addAircraft(server, database, { registration: "F-WIDE", dow: 42_300, doi: 46 });
	await signIn(page);
	await chooseAircraft(page, "F-WIDE");
	await openTab(page, "Weight");
	const aft = MANY_PLACES.holds.slice(20).map(({ id }) => [`Hold ${id}`, 220]);
	await fillIn(page, { "Total to spread": 140, ...FUEL, ...Object.fromEntries(aft) });
	await expect(shown(page, "Cannot finalise")).toBeInViewport();
	await button(page, "Apply").click();
	await finalise(page);

	const html = await printedPage(page);
	expect(expectSums(html, expect).holds).toHaveLength(40);
	expect(wordsOf(html).match(/Zone \d+ 5 adults/g)).toHaveLength(28);
});

test("by category, every field, the verdict and the points show without scrolling", async ({ page }) => {
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
	await fillLoadsheet(page);
	await radio(page, "By category").click();
	const insets = 44;
	for (const [width, height] of [
		[1180, 820],
		[820, 1180],
	]) {
		await page.setViewportSize({ width, height: height - insets });
		const parts = [field(page, "DOW"), field(page, "Zone C Infants"), field(page, "Hold 4"), field(page, "Trip fuel")];
		for (const part of [...parts, shown(page, "Within all limits"), page.getByTestId("point-zeroFuel")]) {
			await expect(part).toBeInViewport({ ratio: 0.99 });
		}
	}
});

test("accepting a runway's limit at the foot of the results brings their verdict back into view", async ({ page }) => {
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
	await setFlight(page, "FC214", "LFPG", "XMID");
	await fillLoadsheet(page);
	await fillTakeoff(page, { Weight: "64200" });
	await button(page, "Save").click();
	await expect(button(page, "Saved")).toBeVisible();
	await openTab(page, "Weight");
	await page.setViewportSize({ width: 1180, height: 640 });

	const verdict = shown(page, "Within all limits");
	await button(page, "Use as TOW maximum").scrollIntoViewIfNeeded();
	await expect(verdict).not.toBeInViewport({ ratio: 0.99 });
	await button(page, "Use as TOW maximum").click();
	await expect(verdict).toBeInViewport({ ratio: 0.99 });
});
