import { chooseAircraft, expectAccessible, field, shown, signIn } from "./support/crew";
import { fillLanding, fillTakeoff, result } from "./support/performance";
import { expect, test } from "./support/test";

test.beforeEach(async ({ page }) => {
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
});

/** Every word in the page, hidden or not, with the labels that a screen reader finds. */
const wordsOn = (page) =>
	page.evaluate(() =>
		[...document.querySelectorAll("#root *")]
			.map((part) =>
				[part.ariaLabel, part.ariaValueText, part.children.length === 0 && part.textContent].filter(Boolean).join(" "),
			)
			.join("\n"),
	);

const SCREENS = [
	["Takeoff", fillTakeoff, /\bV1 \d|TOD \d|ASD \d|STRUCT|Valid\b/i],
	["Landing", fillLanding, /VREF|Margin|Lowest|Valid\b/i],
];

for (const [name, fill, figures] of SCREENS) {
	test(`${name}: an emptied field takes every figure away, and moves nothing`, async ({ page }) => {
		const diagram = page.getByRole("img", { name: /^Diagram of/ });
		const places = () => Promise.all([field(page, "Weight"), diagram].map((part) => part.boundingBox()));
		const words = () => wordsOn(page);
		await fill(page, { Weight: "61200" });
		await expect(result(page)).toContainText("Valid");
		await expect(result(page)).not.toContainText("not checked");
		expect(await words()).toMatch(figures);
		const before = await places();

		await field(page, "Wind °M").fill("");
		expect(await words()).not.toMatch(figures);
		expect(await words()).not.toMatch(/61,200 kg/);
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
