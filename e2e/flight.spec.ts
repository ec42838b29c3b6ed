import {
	button,
	chooseAircraft,
	expectAccessible,
	field,
	fillIn,
	openTab,
	picker,
	setFlight,
	shown,
	signIn,
	sync,
} from "./support/crew";
import { fillLoadsheet, finalise, ORDINARY_LOAD, printedPage } from "./support/loadsheet";
import { enter, expectFigures, result } from "./support/performance";
import { expect, test } from "./support/test";

/** Counts from now on. A picker takes two taps, and moving on to the next field from the keyboard none. */
async function countTaps(page) {
	await page.evaluate(() => {
		window.taps = 0;
		addEventListener("pointerdown", () => window.taps++, true);
		addEventListener("change", ({ target }) => (window.taps += target.tagName === "SELECT" ? 2 : 0), true);
	});
	return () => page.evaluate(() => window.taps);
}

/** Starts in the field that has the focus, and reaches each of the others with the keyboard. */
async function typeThrough(page, entries) {
	for (const [name, typed] of Object.entries(entries)) {
		const hasFocus = () => field(page, name).evaluate((input) => input === document.activeElement);
		for (let presses = 0; presses < 12 && !(await hasFocus()); presses++) await page.keyboard.press("Tab");
		await page.keyboard.type(String(typed));
	}
}

const starting = (page, words) => page.getByRole("button", { name: new RegExp(`^${words}`) });
const inDialog = (page, name) => button(page.getByRole("dialog"), name);
const homeTile = (page, title) => starting(page, `${title} `);

async function save(page) {
	await button(page, "Save").click();
	await expect(button(page, "Saved")).toBeVisible();
}

async function onDryRunway(page, runway, entries = {}) {
	await starting(page, `Runway ${runway}`).click();
	await enter(page, { "Runway condition": "Dry", ...entries });
	await starting(page, "Fill from METAR").click();
	await expect(result(page)).toContainText("Valid");
	await save(page);
}

async function accept(page) {
	await button(page, "Accept as commander").click();
	await inDialog(page, "Accept").click();
}

/** Each tablet in turn, twice, so that whatever one has to say reaches all. */
async function syncAll(...pages) {
	for (const page of [...pages, ...pages]) await sync(page);
}

test("a leg with one's own loadsheet takes at most 22 taps, and Home then shows it", async ({ page }) => {
	await signIn(page);
	const taps = await countTaps(page);
	await page.getByRole("radio", { name: "F-DEMA" }).click();
	await button(page, "Enter flight").click();
	await expect(field(page, "Flight number")).toBeFocused();
	await page.keyboard.type("FC214\nLFPG\nEGLL");
	await button(page, "Set flight").click();

	await homeTile(page, "Weight & Balance").click();
	await field(page, "Zone A").click();
	await typeThrough(page, ORDINARY_LOAD);
	await button(page, "Finalise").click();
	await expect(field(page, "Commander")).toBeFocused();
	await page.keyboard.type("Amos");
	await button(page, "Confirm and finalise").click();
	await expect(shown(page, "Final: edition 1")).toBeVisible();

	await button(page, "Send TOW to Takeoff").click();
	await onDryRunway(page, "09R");
	await button(page, "Landing").click();
	await onDryRunway(page, "27L", { Flaps: "30" });
	test.info().annotations.push({ type: "taps", description: String(await taps()) });
	expect(await taps()).toBeLessThanOrEqual(22);

	await openTab(page, "Home");
	await expect(homeTile(page, "Weight & Balance")).toContainText(/edition 1.*TOW 64,200 kg.*Final/);
	await expect(homeTile(page, "Takeoff")).toContainText(/LFPG 09R[^]*139 · 142 · 149 kt.*Valid/);
	await expect(homeTile(page, "Landing")).toContainText(/EGLL 27L[^]*138 · 143 kt.*Valid/);

	await openTab(page, "Takeoff");
	await page.reload();
	await expect(button(page, "Saved")).toBeVisible();
	await openTab(page, "Home");
	await button(page, "Next flight").click();
	await expect(field(page, "Departure")).toHaveValue("EGLL");
});

test("a dispatcher's flight goes with two pilots through an edition, a last-minute change, a runway change and a swap", async ({
	page: office,
	secondTablet: captain,
	thirdTablet: copilot,
}, info) => {
	test.slow();
	/** Leaves a picture in test-results/ for whoever wants to look. */
	async function look(page, moment) {
		await expectAccessible(page);
		await page.screenshot({ path: info.outputPath(`${moment}.png`) });
	}
	const sendAgain = async () => {
		await button(office, "Send to copilot, pilot").click();
		await expect(button(office, "Send to copilot, pilot")).toHaveCount(0);
	};
	await Promise.all([signIn(office, "dispatcher"), signIn(captain, "pilot"), signIn(copilot, "copilot")]);

	await test.step("dispatch's sheet reaches the cockpit", async () => {
		await chooseAircraft(office, "F-DEMA");
		await setFlight(office, "AF300", "LFPG", "EGLL");
		await fillLoadsheet(office);
		await finalise(office, "Amos");
		await button(office, "Share to crew").click();
		for (const name of ["pilot", "copilot"]) await office.getByRole("switch", { name, exact: true }).click();
		await look(office, "share");
		await inDialog(office, "Send").click();
		await expect(shown(office, "copilot: nothing received yet")).toBeVisible();
		await syncAll(captain, copilot);
		await expect(starting(captain, "AF300")).toContainText(/F-DEMA · edition 1 · TOW 64,200 kg.*New/);
		await look(captain, "home-new");

		const taps = await countTaps(captain);
		await starting(captain, "AF300").click();
		await accept(captain);
		await button(captain, "Send TOW to Takeoff").click();
		await onDryRunway(captain, "09R");
		info.annotations.push({ type: "taps", description: String(await taps()) });
		expect(await taps()).toBeLessThanOrEqual(10);
		await expectFigures(captain, { V1: "139 kt", VR: "142 kt" });

		await starting(copilot, "AF300").click();
		await button(copilot, "Send TOW to Takeoff").click();
		await onDryRunway(copilot, "09R");
		await fillIn(copilot, { Weight: 54_200 });
		await expect(shown(copilot, "Weight is 54,200 kg, but the loadsheet has 64,200 kg")).toBeVisible();

		await syncAll(captain, office);
		await expect(shown(office, /^pilot: accepted edition 1$/)).toBeVisible();
		await expect(shown(office, "copilot: received edition 1")).toBeVisible();
		expect(await printedPage(office)).toMatch(/Accepted[^]*Amos/);
	});

	await test.step("a heavier edition outdates the saved takeoff", async () => {
		await button(office, "New edition").click();
		await fillIn(office, { "Block fuel": 9000 });
		await finalise(office, "Amos");
		await look(office, "not-sent");
		await sendAgain();
		await syncAll(captain, copilot);
		await expect(shown(captain, "Loadsheet edition 2 by dispatcher is in force.")).toBeVisible();
		await look(captain, "news");
		await openTab(captain, "Home");
		await expect(homeTile(captain, "Takeoff")).toContainText(/edition 2: 2,000 kg heavier.*Out of date/);
		await look(captain, "home-outdated");
		await starting(captain, "AF300").click();
		await look(captain, "to-accept");
		await accept(captain);
	});

	await test.step("a last-minute change in the cockpit reaches dispatch and the other pilot", async () => {
		await button(captain, "Last-minute change").click();
		await picker(captain, "Zone or hold").selectOption({ label: "Zone B" });
		await fillIn(captain, { Number: 1 });
		await button(captain, "Record change").click();
		await syncAll(captain, copilot, office);
		await openTab(copilot, "Weight");
		for (const page of [office, copilot])
			await expect(shown(page, "Final: edition 2, last-minute change 1")).toBeVisible();
	});

	await test.step("both work out the new runway, and their codes agree", async () => {
		const codes = [];
		await openTab(captain, "Takeoff");
		await expect(shown(captain, /^The loadsheet has changed from 64,200 kg to 66,284 kg/)).toBeVisible();
		await expect(result(captain)).not.toContainText("Valid");
		await button(captain, "Acknowledge").click();
		await button(copilot, "Send TOW to Takeoff").click();
		for (const page of [captain, copilot]) {
			await enter(page, { Runway: "08L" });
			await button(page, "Apply").click();
			await expect(result(page)).toContainText(/LFPG 08L/);
			await save(page);
			codes.push(await page.getByRole("group", { name: "Comparison codes" }).textContent());
		}
		expect(codes[0]).toBe(codes[1]);
	});

	await test.step("an aircraft swap supersedes it all", async () => {
		await openTab(office, "Home");
		await office.getByRole("radio", { name: "F-DEMB" }).click();
		await look(office, "swap");
		await button(office, "Swap aircraft").click();
		await syncAll(office, captain, copilot);
		await expect(shown(captain, /AF300 is now flown by F-DEMB/)).toBeVisible();
		await expect(field(captain, "Weight")).toHaveValue("");
		await button(captain, "History").click();
		await expect(starting(captain, "Takeoff LFPG 08L · shortened 600 m")).toContainText("Superseded");
		await look(captain, "history");
		await button(captain, "Back").click();
	});

	await test.step("sheets for the new aircraft, made apart, are a conflict until one is picked", async () => {
		await copilot.context().setOffline(true);
		for (const page of [office, copilot]) {
			await openTab(page, "Weight");
			await button(page, "Use its load").click();
			await finalise(page, "Amos");
			await expect(shown(page, "Final: edition 3")).toBeVisible();
		}
		await sendAgain();
		await copilot.context().setOffline(false);
		await syncAll(copilot, captain);
		await openTab(captain, "Weight");
		await look(captain, "conflict");
		await button(captain.getByRole("group", { name: /^By dispatcher/ }), "Pick this one").click();
		await inDialog(captain, "Pick").click();
		await syncAll(captain, copilot, office);
		for (const page of [office, captain, copilot]) await expect(shown(page, /^By dispatcher/)).toBeVisible();

		await accept(captain);
		await button(captain, "Send TOW to Takeoff").click();
		await onDryRunway(captain, "09R");
		await openTab(captain, "Home");
		await expect(homeTile(captain, "Takeoff")).toContainText(/LFPG 09R[^]*Valid/);
		await look(captain, "home-ready");
	});
});
