import { ORDINARY_LOAD } from "@/e2e/support/loadsheet";
import { LANDING, TAKEOFF } from "@/e2e/support/performance";
import { publish } from "@/e2e/support/server";
import { buildSampleAirports } from "@/sample/airports";

import { chooseAircraft, signIn } from "./support/steps";
import { expect, test } from "./support/test";

const MOST_VIEWS = 80;
const REPEATS = 20;
/** Side tables and the suggested fix follow a keystroke within this time. */
const FOLLOW_MS = 300;

const median = (values: number[]) => values.sort((a, b) => a - b)[values.length >> 1];

/** What an event costs at once, and with all that follows it. `send` is given the number of the repeat. */
async function measure(tablet, send: (repeat: number) => void) {
	const samples = [];
	for (let repeat = 0; repeat < REPEATS; repeat++) {
		tablet.screen.touched.clear();
		tablet.scriptMs = 0;
		await tablet.act(() => send(repeat), 0);
		const atOnce = [tablet.screen.touched.size, tablet.scriptMs];
		await tablet.wait(FOLLOW_MS);
		samples.push([...atOnce, tablet.screen.touched.size, tablet.scriptMs]);
	}
	const [views, ms, allViews, allMs] = samples[0].map((_, column) => median(samples.map((sample) => sample[column])));
	return { views, "script ms": +ms.toFixed(1), "views in all": allViews, "script ms in all": +allMs.toFixed(1) };
}

/** Fills each calculation in, and measures a change to it. */
async function measureScreens(pilot) {
	const { tablet } = pilot;
	function retype(label: string, texts: string[]) {
		const field = pilot.find("textbox", label);
		return measure(tablet, (repeat) => pilot.keystroke(field, texts[repeat % 2]));
	}
	function slide() {
		const slider = pilot.find("adjustable", "V1");
		return measure(tablet, (repeat) =>
			tablet.screen.send(slider, "topAccessibilityAction", { actionName: repeat % 2 ? "increment" : "decrement" }),
		);
	}

	const costs = {};
	await pilot.openTab("Weight");
	await pilot.enter(ORDINARY_LOAD);
	costs["Weight: a hold"] = await retype("Hold 2", ["900", "800"]);
	await pilot.openTab("Takeoff");
	await pilot.enter({ ...TAKEOFF, Weight: 64200 });
	costs["Takeoff: the weight"] = await retype("Weight", ["66200", "64200"]);
	costs["Takeoff: the V1 slider"] = await slide();
	await pilot.openTab("Landing");
	await pilot.enter({ ...LANDING, Weight: 61200 });
	costs["Landing: the weight"] = await retype("Weight", ["59200", "61200"]);
	return costs;
}

function withMoreAirports(count: number) {
	const file = buildSampleAirports();
	const copies = Array.from({ length: count }, (_, index) => ({ ...file.airports.at(-1), icao: `Z${100 + index}` }));
	return { ...file, airports: [...file.airports, ...copies] };
}

test("a keystroke or a slider step changes few native views, however many airports there are", async ({
	pilot,
	server,
}) => {
	await signIn(pilot);
	await chooseAircraft(pilot, "F-DEMA");
	const costs = await measureScreens(pilot);
	console.table(costs);

	await publish(await server.apiAs("admin"), { kind: "airports", version: "large" }, withMoreAirports(800));
	await pilot.tap(/^Sync state/);
	await pilot.openTab("Home");
	expect(pilot.window.text).toContain("Version large");
	const costsWhenLarge = await measureScreens(pilot);

	for (const [name, { views }] of Object.entries(costs)) {
		expect(views, name).toBeGreaterThan(1);
		expect(views, name).toBeLessThanOrEqual(MOST_VIEWS);
		expect(costsWhenLarge[name].views, name).toBe(views);
	}
});
