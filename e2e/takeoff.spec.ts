import {
	button,
	chooseAircraft,
	expectAccessible,
	field,
	figure,
	goOffline,
	openTab,
	shown,
	signIn,
} from "./support/crew";
import { fillLoadsheet, finalise } from "./support/loadsheet";
import { enter, expectFigures, fillTakeoff, result, showDetails, tile, v1Slider } from "./support/performance";
import { expect, test } from "./support/test";

test.beforeEach(async ({ page }) => {
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
});

const metresIn = async (page, name) => Number((await figure(page, name).innerText()).replace(/\D/g, ""));

/** Where the roll line ends, measured against the runway as it is drawn. */
async function rollEndM(page, toraM) {
	const attribute = async (testId, name) => Number(await page.getByTestId(testId).getAttribute(name));
	const along = (await attribute("roll-line", "x2")) - (await attribute("runway-strip", "x"));
	return (along / (await attribute("runway-strip", "width"))) * toraM;
}

test("acceptance 3: a V1 5 kt below balanced moves the TOD, the ASD and the roll line", async ({ page, server }) => {
	await goOffline(page, server);
	await fillTakeoff(page, { Weight: "64200" });
	await expectFigures(page, { V1: "139 kt", "Balanced V1": "139 kt" });
	const balanced = { tod: await metresIn(page, "TOD"), asd: await metresIn(page, "ASD") };

	await v1Slider(page).press("PageDown");
	await expectFigures(page, { V1: "134 kt", "Balanced V1": "139 kt" });
	const tod = await metresIn(page, "TOD");
	expect(tod).toBeGreaterThan(balanced.tod);
	expect(await metresIn(page, "ASD")).toBeLessThan(balanced.asd);
	expect(await rollEndM(page, 4200)).toBeCloseTo(tod, -1);
	await expectAccessible(page);

	await enter(page, { OAT: "16" });
	await expect(shown(page, /V1 .*reset/)).toBeVisible();
	await expectFigures(page, { V1: "139 kt" });
});

test("acceptance 4: on 6 mm of slush the assumed temperature is not permitted", async ({ page, server }) => {
	await goOffline(page, server);
	await fillTakeoff(page, { Weight: "64200", "Runway condition": "Contaminated", Contaminant: "Slush", Depth: "6" });
	await button(page, "Calculate").click();
	await expect(result(page)).toContainText("slush 6 mm");
	await expectFigures(page, { Assumed: "Not permitted" });

	await enter(page, { Depth: "60" });
	await expect(result(page)).toContainText("Outside certified data");
	await expectFigures(page, { Assumed: "Not permitted" });
	await expectAccessible(page);
});

test("a takeoff goes from the loadsheet and the METAR into History, and back", async ({ page }) => {
	await fillLoadsheet(page);
	await button(page, "Send TOW to Takeoff").click();
	await enter(page, { Airport: "lfpg", "Runway condition": "Dry" });
	await page.getByRole("button", { name: /^Fill from METAR/ }).click();
	await expect(field(page, "Wind °M")).toHaveValue("089/08");
	await showDetails(page, "Runways");
	await tile(page, "09R K3").click();
	await showDetails(page, "Diagram");
	await expect(result(page)).toContainText(/LFPG 09R from K3 · TORA 3,300 m · dry · 64,200 kg.*PRELIMINARY/);

	await fillLoadsheet(page, { "Hold 2": 900 });
	await finalise(page);
	await openTab(page, "Takeoff");
	await expect(shown(page, "The loadsheet has changed from 64,200 kg to 64,300 kg")).toBeVisible();
	await expectAccessible(page);
	await button(page, "Acknowledge").click();
	await expect(result(page)).toContainText(/64,300 kg.*Trim[\d.]+ units.*Loadsheet edition 1/);

	await v1Slider(page).press("ArrowLeft");
	const v1 = await figure(page, "V1").textContent();
	const figures = await result(page).textContent();
	await button(page, "Save").click();
	await expect(button(page, "Saved")).toBeDisabled();
	await enter(page, { Airport: "EGLL" });

	await button(page, "History").click();
	await page.getByRole("button", { name: /^Takeoff LFPG 09R/ }).click();
	await expect(result(page)).toHaveText(figures);
	await expect(v1Slider(page)).toBeDisabled();
	await expectAccessible(page);

	await button(page, "Duplicate").click();
	await button(page.getByRole("dialog"), "Duplicate").click();
	await expect(field(page, "Airport")).toHaveValue("LFPG");
	await expect(result(page)).toContainText("LFPG 09R from K3 · TORA 3,300 m · dry · 64,300 kg");
	await expect(figure(page, "V1")).toHaveText(v1);
});

test("on a phone, Calculate points to what is missing and then brings the speeds into view", async ({ page }) => {
	await page.setViewportSize({ width: 390, height: 844 });
	await fillTakeoff(page, { Weight: "64200", QNH: "" });
	await button(page, "Calculate").click();
	await expect(field(page, "QNH")).toHaveAttribute("aria-invalid", "true");

	await enter(page, { QNH: "q1015" });
	await button(page, "Calculate").click();
	for (const name of ["V1", "V2", "Limit weight"]) await expect(figure(page, name)).toBeInViewport({ ratio: 1 });
});
