import { readFileSync } from "node:fs";

import { openAdmin, section } from "./support/admin";
import { button, chooseAircraft, expectAccessible, fillIn, shown, signIn, sync } from "./support/crew";
import { fillTakeoff } from "./support/performance";
import { expect, test } from "./support/test";

test("a pilot's takeoff is found in the log, opened and exported", async ({ page, secondTablet: office }) => {
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
	await fillTakeoff(page, { Weight: "64200" });
	await button(page, "Save").click();
	await sync(page);

	await signIn(office, "admin");
	await openAdmin(office);
	await section(office, "Log");
	await fillIn(office, { Registration: "F-DEMB" });
	await expect(shown(office, "Nothing matches your search")).toBeVisible();
	await fillIn(office, { Registration: "fdema", User: "Pilot" });
	await office.getByRole("button", { name: /^Takeoff · F-DEMA.*Saved/ }).click();
	await expect(office.getByRole("dialog")).toContainText(/Made bypilot.*weightKg64200/);
	await expectAccessible(office);
	await button(office, "Done").click();

	const [download] = await Promise.all([office.waitForEvent("download"), button(office, "Export CSV").click()]);
	expect(download.suggestedFilename()).toMatch(/^calculation-log-.*\.csv$/);
	expect(readFileSync(await download.path(), "utf8")).toMatch(/takeoff,saved,pilot,F-DEMA.*""weightKg"":64200/);
});
