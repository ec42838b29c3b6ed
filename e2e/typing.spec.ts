import { chooseAircraft, expectAccessible, field, shown, signIn } from "./support/crew";
import { fillLanding, fillTakeoff, result, tile } from "./support/performance";
import { expect, test } from "./support/test";

test.beforeEach(async ({ page }) => {
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
});

/** The words that are drawn on the page, then those that a screen reader finds. */
async function wordsOn(page) {
	const drawn = await page.evaluate(() => {
		const isClipped = (part) =>
			part && (getComputedStyle(part).clipPath === "inset(50%)" || isClipped(part.parentElement));
		return [...document.querySelectorAll("span")]
			.filter((span) => span.checkVisibility({ visibilityProperty: true }) && !isClipped(span))
			.map((span) => span.textContent);
	});
	return [...drawn, await page.locator("body").ariaSnapshot()].join("\n");
}

const SCREENS = [
	["Takeoff", fillTakeoff, "Flaps 5", /\bV1 \d|TOD \d|ASD \d|STRUCT|Valid\b/i],
	["Landing", fillLanding, "Autobrake 3", /VREF|Margin|Lowest|Valid\b/i],
];

for (const [name, fill, option, figures] of SCREENS) {
	test(`${name}: an emptied field takes every figure away, and moves nothing`, async ({ page }) => {
		const places = () => Promise.all([field(page, "Weight"), tile(page, option)].map((part) => part.boundingBox()));
		const words = () => wordsOn(page);
		await fill(page, { Weight: "61200" });
		await expect(tile(page, option)).toContainText(/\d,\d{3}/);
		expect(await words()).toMatch(figures);
		const before = await places();

		await field(page, "Wind °M").fill("");
		expect(await words()).not.toMatch(figures);
		expect(await words()).not.toMatch(/61,200/);
		expect(await places()).toEqual(before);
		await expectAccessible(page);

		await field(page, "Weight").fill("58000");
		await field(page, "Wind °M").fill("070/5");
		await expect(result(page)).toContainText("58,000 kg");
	});
}

test("Enter in a field keeps the page as it is", async ({ page }) => {
	await fillLanding(page, { Weight: "61200" });
	await page.evaluate(() => (window.isSamePage = true));
	await field(page, "Weight").press("Enter");
	await expect(shown(page, "Valid")).toBeVisible();
	expect(await page.evaluate(() => [window.isSamePage, location.search])).toEqual([true, ""]);
});
