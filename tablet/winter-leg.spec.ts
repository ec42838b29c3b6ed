import { chooseAircraft, goOffline, signIn } from "./support/steps";
import { expect, test } from "./support/test";

test("a winter leg: a derate on slush, a crane, and a flap failure into a typed runway", async ({ pilot, server }) => {
	const result = () => pilot.find("region", "Result").text;
	const numberIn = (name) => Number(/\d[\d,]*/.exec(pilot.find("group", name).text)[0].replace(",", ""));
	await signIn(pilot);
	await chooseAircraft(pilot, "F-DEMA");
	await goOffline(pilot, server);

	await pilot.openTab("Takeoff");
	await pilot.enter({ Airport: "XMID", Runway: "24", "Runway condition": "Contaminated", Contaminant: "Slush" });
	await pilot.enter({ Depth: 6, RWYCC: "2/2/2", "Wind °M": "240/8", OAT: 0, QNH: 1013, Weight: "58.0", CG: 24 });
	await pilot.enter({ Thrust: "TO-1", "Anti-ice": "Engine" });
	pilot.expectFigures({ Thrust: "TO-1", Assumed: "Not permitted" });
	expect(result()).toMatch(/slush 6 mm · RWYCC 2\/2\/2 · 58,000 kg Valid.*Acceleration altitude 1,240 ft/);
	const clearKg = numberIn("Limit weight");

	await pilot.tap("Obstacles");
	await pilot.enter({ "Top, above sea level": 400, "From the runway's end": 1500 });
	await pilot.tap("Add obstacle");
	await pilot.inspect("takeoff obstacles dialog");
	await pilot.tap("Done");
	expect(result()).toMatch(/Valid.*1 temporary obstacle added.*OBSTACLE/);
	expect(numberIn("Limit weight")).toBeLessThan(clearKg);
	await pilot.inspect("takeoff winter", { landscape: () => [pilot.find("region", "Result")] });
	await pilot.tap("Save");
	expect(pilot.findAll("button", "Saved")).toHaveLength(1);

	await pilot.openTab("Landing");
	await pilot.enter({ Landing: "Alternate", Airport: "ENXX" });
	await pilot.tap("Type a runway");
	await pilot.enter({ Runway: 27, "Heading °M": 270, LDA: 2900, Slope: 0, Elevation: 300 });
	await pilot.enter({ "Runway condition": "Contaminated", Contaminant: "Wet snow", Depth: 5, RWYCC: "3/3/2" });
	await pilot.enter({ "Wind °M": "280/12", OAT: -2, QNH: 1005, Weight: "56.0", Flaps: 30 });
	const [vref, requiredM] = [numberIn("VREF"), numberIn("Required")];
	await pilot.tap("More");
	await pilot.enter({ Failure: "Flaps stuck at 15" });
	expect(result()).toMatch(/ENXX 27 · LDA 2,900 m · wet snow 5 mm · RWYCC 3\/3\/2 · 56,000 kg Valid/);
	expect(result()).toMatch(/Failure: Flaps stuck at 15.*Runway typed by hand/);
	expect(numberIn("VREF")).toBeGreaterThan(vref);
	expect(numberIn("Required")).toBeGreaterThan(requiredM);
	await pilot.inspect("landing winter", { landscape: () => [pilot.find("region", "Result")] });
	await pilot.tap("Save");
	expect(pilot.findAll("button", "Saved")).toHaveLength(1);
});
