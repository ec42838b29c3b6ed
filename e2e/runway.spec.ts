import { button, chooseAircraft, expectAccessible, field, goOffline, picker, signIn } from "./support/crew";
import { enter, fillLanding, fillTakeoff, result } from "./support/performance";
import { expect, test } from "./support/test";

const SEAHOLM = { Airport: "XSEA", Runway: "13", "Wind °M": "147/14G24", OAT: "9", QNH: "1004", Weight: "48.0" };

const caution = (page, words) => page.getByRole("alert").filter({ hasText: words });

test.beforeEach(async ({ page }) => {
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
});

test("a closure, a shortening and a SNOWTAM change a takeoff and a landing, offline after one fetch", async ({
	page,
	server,
}) => {
	await fillTakeoff(page, { Weight: "64.2" });
	await expect(result(page)).not.toContainText("not checked");
	await fillLanding(page, { ...SEAHOLM, Flaps: "40" });
	await expect(button(page, "Apply SNOWTAM")).toBeVisible();
	await goOffline(page, server);

	await test.step("a closed runway is marked, and cannot be saved unacknowledged", async () => {
		await fillTakeoff(page, { Runway: "08R closed" });
		await expect(caution(page, /A0103\/00 closes 08R \(.* UTC\)/)).toBeVisible();
		await expect(result(page)).not.toContainText("Valid");
		await button(page, "Save").click();
		await expect(button(page, "Saved")).toBeHidden();
		await page.getByRole("button", { name: /^A0103\/00: closed/ }).click();
		await expect(page.getByRole("dialog")).toContainText("RWY 08R/26L CLSD DUE TO RESURFACING");
		await button(page, "Done").click();
		await button(page, "Acknowledge").click();
		await expect(result(page)).toContainText("Acknowledged: A0103/00 closes 08R");
	});

	await test.step("one tap shortens the takeoff", async () => {
		await enter(page, { Runway: "08L" });
		await expect(caution(page, "TORA is 3,615 m, not 4,215 m")).toBeVisible();
		await expectAccessible(page);
		await button(page, "Apply A0104/00").click();
		await expect(result(page)).toContainText(/TORA 3,615 m.*Valid/);
	});

	await test.step("one tap enters the SNOWTAM's worst third", async () => {
		await fillTakeoff(page, SEAHOLM);
		await expect(caution(page, "gives 13 as 5/5/2, standing water 6 mm, but you have dry")).toBeVisible();
		await button(page, "Apply SNOWTAM").click();
		await expect(field(page, "RWYCC")).toHaveValue("5/5/2");
		await expect(result(page)).toContainText("standing water 6 mm");
		await expect(caution(page, "SNOWTAM")).toBeHidden();
	});

	await test.step("the landing takes all three", async () => {
		await fillLanding(page, { ...SEAHOLM, Runway: "31", "Wind °M": "calm", Flaps: "40" });
		await button(page, "Apply SNOWTAM").click();
		await expect(field(page, "RWYCC")).toHaveValue("2/5/5");
		await expect(result(page)).toContainText("standing water 6 mm");

		await fillLanding(page, {
			Airport: "LFPG",
			Runway: "08L",
			"Wind °M": "090/8",
			OAT: "15",
			QNH: "1015",
			Weight: "61.2",
		});
		await button(caution(page, "LDA is 3,615 m, not 4,215 m"), "Apply").click();
		await expect(result(page)).toContainText(/LDA 3,615 m.*Valid/);
		await picker(page, "Runway").selectOption({ label: "08R closed" });
		await expect(caution(page, "A0103/00 closes 08R")).toBeVisible();
	});
});
