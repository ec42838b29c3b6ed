import { lightPalette } from "@/constants/palettes";

import { button, chooseAircraft, expectAccessible, field, goOffline, signIn } from "./support/crew";
import { enter, expectFigures, fillLanding, fillTakeoff, result, tile } from "./support/performance";
import { expect, test } from "./support/test";

test.beforeEach(async ({ page }) => {
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
});

async function expectMarks(page, unit, lda) {
	const exceeding = [];
	for (const setting of ["1", "2", "3", "MAX", "MANUAL"]) {
		const label = page.getByTestId(`label-${setting}`);
		await expect(label).toContainText(new RegExp(`\\d ${unit}`));
		const [, figure] = new RegExp(`(\\d,\\d{3}) ${unit}`).exec(await label.innerText());
		const exceeds = Number(figure.replace(",", "")) > lda;
		const colour = exceeds ? lightPalette.danger : lightPalette.landingLine;
		await expect(page.getByTestId(`mark-${setting}`)).toHaveAttribute("stroke", colour);
		if (exceeds) exceeding.push(setting);
	}
	expect(exceeding).toEqual(["1"]);
}

test("acceptance 5: each braking distance is orange, or red past an LDA of 2,500 m", async ({ page, server }) => {
	await goOffline(page, server);
	await fillLanding(page, { Weight: "61200" });
	await expectFigures(page, { VREF: "138 kt", VAPP: "143 kt", LDA: "2,500 m" });
	await expectMarks(page, "m", 2500);
	await expectAccessible(page);

	await button(page, "Settings").click();
	await page.getByRole("radio", { name: "ft", exact: true }).click();
	await button(page, "Done").click();
	await expectFigures(page, { LDA: "8,202 ft" });
	await expectMarks(page, "ft", 8202);
});

test("an overweight return is saved as invalid, and opens as it was", async ({ page }) => {
	await fillTakeoff(page, { Weight: "72000" });
	await button(page, "Landing").click();
	await enter(page, { Landing: "Return" });
	await expect(field(page, "Weight")).toHaveValue(/^72,?000$/);
	await enter(page, { Flaps: "30" });
	await tile(page, "Autobrake 3").click();
	await expect(result(page)).toContainText(/LFPG 09R.*Overweight by 6,000 kg.*Autobrake 3/);
	const figures = await result(page).textContent();

	await button(page, "Save").click();
	await button(page, "Save as invalid").click();
	await expect(button(page, "Saved")).toBeDisabled();
	await button(page, "History").click();
	await page.getByRole("button", { name: /^Return.* LFPG 09R/ }).click();
	await expect(result(page)).toHaveText(figures);
	await expectAccessible(page);
});
