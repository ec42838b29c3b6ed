import { ORDINARY_LOAD } from "@/e2e/support/loadsheet";

import { chooseAircraft, goOffline, signIn } from "./support/steps";
import { expect, test } from "./support/test";

/** In landscape every field shows too. In portrait the drawing may be cut, but not the label at its point or line. */
function withoutScrolling(pilot, verdict, drawing, label) {
	return {
		landscape: () => [pilot.findText(verdict), pilot.find("img", drawing), ...pilot.findAll(["textbox", "combobox"])],
		portrait: () => [pilot.findText(verdict), pilot.findText(label, pilot.find("img", drawing))],
	};
}

async function inspectSideTables(pilot, screen) {
	for (const { name } of pilot.findAll("radio", /./, pilot.find("radiogroup", "Details")).slice(1)) {
		await pilot.enter({ Details: name });
		await pilot.inspect(`${screen} ${name}`, { landscape: () => [pilot.find("region", "Result")] });
	}
}

test("the README's first flight, with the server stopped", async ({ pilot, server, tablet }) => {
	await signIn(pilot);
	await chooseAircraft(pilot, "F-DEMA");
	await pilot.tap("Enter flight");
	await pilot.enter({ "Flight number": "FC214", Departure: "LFPG", Destination: "EGLL" });
	await pilot.inspect("home flight dialog");
	await pilot.tap("Set flight");
	await goOffline(pilot, server);

	await test.step("the loadsheet", async () => {
		await pilot.openTab("Weight");
		await pilot.enter(ORDINARY_LOAD);
		expect(pilot.find("group", "TOW").text).toContain("64,200");
		await pilot.inspect("weight", withoutScrolling(pilot, "Within all limits", /TOW/, "TOW"));
		await pilot.tap("Finalise");
		await pilot.enter({ Commander: "Test commander" });
		await pilot.inspect("weight finalise dialog");
		await pilot.tap("Confirm and finalise");
		await pilot.inspect("weight final");

		await pilot.tap("Print");
		const [{ html, margins }] = tablet.system.printed;
		expect(html).toContain("64,200");
		expect(Math.min(margins.top, margins.right, margins.bottom, margins.left)).toBeGreaterThan(18);
	});

	await test.step("the takeoff", async () => {
		await pilot.tap("Send TOW to Takeoff");
		await pilot.inspect("takeoff empty");
		await pilot.tap("Runway 09R");
		await pilot.enter({ "Runway condition": "Dry" });
		await pilot.tap(/^Fill from METAR/);
		pilot.expectFigures({ V1: "139 kt", VR: "142 kt", V2: "149 kt" });
		const { landscape, portrait } = withoutScrolling(pilot, "Valid", /09R/, /^ASD/);
		await pilot.inspect("takeoff", {
			landscape: () => [...landscape(), pilot.findText(/from \d+ to \d+ kt/)],
			portrait,
		});
		await inspectSideTables(pilot, "takeoff");
		await pilot.tap("Save");
	});

	await test.step("the landing", async () => {
		await pilot.tap(pilot.find("button", "Landing"));
		await pilot.tap("Runway 27L");
		await pilot.enter({ "Runway condition": "Dry", Flaps: "30" });
		await pilot.tap(/^Fill from METAR/);
		pilot.expectFigures({ VREF: "138 kt", VAPP: "143 kt" });
		await pilot.inspect("landing", withoutScrolling(pilot, "Valid", /27L/, /^Max manual/));
		await inspectSideTables(pilot, "landing");
		await pilot.tap("Save");
	});

	await test.step("the weather, and what was saved, after a restart", async () => {
		await tablet.launch();
		await pilot.inspect("home");
		await pilot.openTab("Tools");
		await pilot.inspect("tools");
		await pilot.tap("History");
		await pilot.inspect("history");
		for (const [kind, figure] of Object.entries({ Loadsheet: "64,200", Takeoff: "139 kt", Landing: "138 kt" })) {
			await pilot.tap(pilot.find("button", new RegExp(`^${kind}`)));
			expect(pilot.window.text).toContain(figure);
			await pilot.inspect(`saved ${kind}`);
			await pilot.tap("Back");
		}
	});
});
