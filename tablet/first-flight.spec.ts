import { chooseAircraft, goOffline, ORDINARY_LOAD, signIn } from "./support/steps";
import { expect, test } from "./support/test";

const fields = (pilot) => pilot.findAll(["textbox", "combobox"]);

test("the README's first flight, with the server stopped", async ({ pilot, server, tablet }) => {
	await signIn(pilot);
	await chooseAircraft(pilot, "F-DEMA");
	await pilot.tap("Enter flight");
	await pilot.enter({ "Flight number": "FC214", Departure: "LFPG", Destination: "EGLL" });
	await pilot.inspect("home-flight-dialog");
	await pilot.tap("Set flight");
	await goOffline(pilot, server);

	await pilot.openTab("Weight");
	await pilot.enter(ORDINARY_LOAD);
	expect(pilot.find("group", "TOW").text).toContain("64,200");
	await pilot.inspect("weight", { landscape: () => fields(pilot) });
	await pilot.tap("Finalise");
	await pilot.enter({ Commander: "A. Martin" });
	await pilot.inspect("weight-finalise-dialog");
	await pilot.tap("Confirm and finalise");
	await pilot.inspect("weight-final");
	await pilot.tap("Print");
	const [{ html, margins }] = tablet.system.printed;
	expect(html).toContain("64,200");
	expect(Math.min(margins.top, margins.right, margins.bottom, margins.left)).toBeGreaterThan(18);

	await pilot.tap("Send TOW to Takeoff");
	await pilot.inspect("takeoff-empty");
	await pilot.enter({ Runway: "09R", "Runway condition": "Dry" });
	await pilot.tap(/^Fill from METAR/);
	pilot.expectFigures({ V1: "139 kt", VR: "142 kt", V2: "149 kt" });
	await pilot.inspect("takeoff", { landscape: () => fields(pilot) });
	await pilot.tap("Save");

	await pilot.tap(pilot.find("button", "Landing"));
	await pilot.tap(/^Destination EGLL/);
	await pilot.enter({ Runway: "27L", "Runway condition": "Dry", Flaps: "30" });
	await pilot.tap(/^Fill from METAR/);
	pilot.expectFigures({ VREF: "138 kt" });
	await pilot.inspect("landing", { landscape: () => fields(pilot) });
	await pilot.tap("Save");

	await pilot.openTab("Tools");
	await pilot.inspect("tools");
	await pilot.openTab("Home");
	await pilot.inspect("home");
	await pilot.tap("History");
	await pilot.inspect("history");
	for (const kind of ["Loadsheet", "Takeoff", "Landing"]) {
		await pilot.tap(pilot.find("button", new RegExp(kind)));
		await pilot.inspect(`saved-${kind.toLowerCase()}`);
		await pilot.tap("Back");
	}
});
