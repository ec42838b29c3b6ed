import { button, chooseAircraft, field, figure, goOffline, setFlight, shown, signIn } from "./support/crew";
import { fillLoadsheet, finalise } from "./support/loadsheet";
import { enter, expectFigures, LANDING, result, TAKEOFF, tile } from "./support/performance";
import { expect, test } from "./support/test";

test("acceptance 2: with the server stopped, a pilot finalises a loadsheet and reads takeoff and landing", async ({
	page,
	server,
	context,
}) => {
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
	await goOffline(page, server);
	await context.setOffline(true);
	await page.reload();
	await setFlight(page, "FC214", "LFPG", "XMID");

	await fillLoadsheet(page);
	await expect(figure(page, "TOW")).toContainText("64,200");
	await finalise(page);

	await button(page, "Send TOW to Takeoff").click();
	await expect(field(page, "Weight")).toHaveValue("64,200");
	await expect(shown(page, "Weight from loadsheet edition 1")).toBeVisible();
	await enter(page, TAKEOFF);
	await button(page, "Calculate").click();
	await expectFigures(page, { V1: "139 kt", VR: "142 kt", V2: "149 kt", Assumed: "60 °C" });
	await expect(result(page)).toContainText("Valid");

	await button(page, "Landing").click();
	await expect(field(page, "Weight")).toHaveValue("61,200");
	await enter(page, LANDING);
	await expectFigures(page, { VREF: "138 kt", VAPP: "143 kt", LDA: "2,500 m" });
	for (const setting of ["Autobrake 1", "Autobrake 2", "Autobrake 3", "Autobrake MAX", "Max manual"]) {
		await expect(tile(page, setting)).toContainText(/\d,\d{3} m/);
	}
});
