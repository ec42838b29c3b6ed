import { PDFDocument } from "pdf-lib";

import { button, chooseAircraft, expectAccessible, figure, goOffline, openTab, signIn } from "./support/crew";
import { printedPage, toPdf } from "./support/loadsheet";
import { enter, expectFigures, fillTakeoff, result } from "./support/performance";
import { expect, test } from "./support/test";

const numberIn = async (page, name) =>
	Number(/[\d,]+/.exec(await figure(page, name).locator("> *").nth(1).innerText())[0].replace(",", ""));

async function save(page) {
	await button(page, "Save").click();
	await expect(button(page, "Saved")).toBeDisabled();
}

async function printFromHistory(page, row) {
	await button(page, "History").click();
	await page.getByRole("button", { name: row }).click();
	await expect(result(page)).toContainText("Valid");
	const html = await printedPage(page);
	expect((await PDFDocument.load(await toPdf(page.context(), html))).getPageCount()).toBe(1);
	await page.goto("/");
	return html;
}

test("a winter leg runs offline: a derate on slush, a crane, and a flap failure into a typed runway", async ({
	page,
	server,
}) => {
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
	await goOffline(page, server);

	await fillTakeoff(page, {
		...{ Airport: "XMID", Runway: "24", "Runway condition": "Contaminated", Contaminant: "Slush", Depth: "6" },
		...{ RWYCC: "2/2/2", "Wind °M": "240/8", OAT: "0", QNH: "1013", Weight: "58.0", CG: "24" },
		...{ Thrust: "TO-1", "Anti-ice": "Engine" },
	});
	await expect(result(page)).toContainText(/slush 6 mm · RWYCC 2\/2\/2 · 58,000 kg.*Valid/);
	await expect(result(page)).toContainText(/Anti-ice: Engine.*Acceleration altitude 1,240 ft · Straight ahead/);
	await expect(result(page)).toContainText("Notices and weather not checked");
	await expectFigures(page, { Thrust: "TO-1", Assumed: "Not permitted" });
	const clearKg = await numberIn(page, "Limit weight");

	await button(page, "Obstacles").click();
	await enter(page, { "Top, above sea level": "400", "From the runway's end": "1500" });
	await button(page, "Add obstacle").click();
	await button(page, "Done").click();
	await expect(result(page)).toContainText(
		/Valid.*1 temporary obstacle added: \d+ ft above the runway at 1,500 m.*OBSTACLE/,
	);
	expect(await numberIn(page, "Limit weight")).toBeLessThan(clearKg);
	await expectAccessible(page);
	await save(page);

	await openTab(page, "Landing");
	await enter(page, { Landing: "Alternate", Airport: "ENXX" });
	await button(page, "Type a runway").click();
	await enter(page, { Runway: "27", "Heading °M": "270", LDA: "2900", Slope: "0", Elevation: "300" });
	await enter(page, { "Runway condition": "Contaminated", Contaminant: "Wet snow", Depth: "5", RWYCC: "3/3/2" });
	await enter(page, { "Wind °M": "280/12", OAT: "-2", QNH: "1005", Weight: "56.0", Flaps: "30" });
	const [vref, required] = [await numberIn(page, "VREF"), await numberIn(page, "Required")];
	await button(page, "More").click();
	await enter(page, { Failure: "Flaps stuck at 15" });
	await expect(result(page)).toContainText(/ENXX 27 · LDA 2,900 m · wet snow 5 mm · RWYCC 3\/3\/2 · 56,000 kg.*Valid/);
	await expect(result(page)).toContainText(
		/Failure: Flaps stuck at 15.*Runway typed by hand: heading 270°M, slope 0.00 %, elevation 300 ft/,
	);
	expect(await numberIn(page, "VREF")).toBeGreaterThan(vref);
	expect(await numberIn(page, "Required")).toBeGreaterThan(required);
	expect(await numberIn(page, "Worst code")).toBeLessThanOrEqual(2);
	await expectAccessible(page);
	await save(page);

	expect(await printFromHistory(page, /^Takeoff XMID 24/)).toMatch(
		/TO-1[^]*FULL THRUST[^]*4 DME MID[^]*temporary obstacle/,
	);
	expect(await printFromHistory(page, /^Alternate landing ENXX 27/)).toMatch(
		/ALTERNATE LANDING[^]*Flaps stuck[^]*Runway typed by hand/,
	);
});
