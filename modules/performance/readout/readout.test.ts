import { landingAt, sampleAirport, takeoffAt, withoutDistances } from "@/testing/diagram";

import { landingReadout } from "../landing/landing-readout";
import { takeoffReadout } from "../takeoff/takeoff-readout";

const METRIC = { mass: "kg", length: "m", pressure: "hPa" };
const IMPERIAL = { mass: "lb", length: "ft", pressure: "inHg" };

const paris = sampleAirport("LFPG");
const midvale = sampleAirport("XMID");

const context = (change = {}) => ({ remarks: {}, deferrals: [], databaseChecksum: "a", ...change });
const takeoff = (result, change = {}, units = METRIC) => takeoffReadout(result, context(change), units);
const landing = (result, units = METRIC) => landingReadout({ result }, context(), units);

const labelsOf = (list) => list.map(({ label }) => label);
const figure = ({ settings, details }, name) => [...settings, ...details].find(({ label }) => label === name);
const numberOf = (words) => Number(words.replace("−", "-").replace(/[^\d-]/g, ""));
const valueOf = (readout, name) => numberOf(figure(readout, name).value);

describe("a takeoff", () => {
	test("reads in the order in which the crew sets it", () => {
		const result = takeoffAt(paris, "09R", { options: { thrust: "TO-1" }, macPct: 24 });
		const readout = takeoff(result, { remarks: { trim: 9.9, typedCg: true } });
		expect(labelsOf(readout.reminders)).toContain("CG 24.0 %MAC, typed");
		expect(labelsOf(readout.settings)).toEqual(["Thrust", "Assumed", "N1", "Flaps", "V1", "VR", "V2", "Trim"]);
		expect(figure(readout, "Thrust").value).toBe("TO-1");
		expect(figure(readout, "N1")).toMatchObject({ value: result.outputs.n1.toFixed(1), unit: "%" });
		expect(Number(figure(readout, "Trim").value)).toBe(result.outputs.trim);
	});

	test("says that the trim needs the CG, and takes the loadsheet's only where the database has none", () => {
		const result = takeoffAt(paris, "09R");
		expect(figure(takeoff(result), "Trim")).toMatchObject({ value: "No data", note: "Needs the CG" });
		const withoutOutputs = { ...result, outputLabels: [] };
		expect(figure(takeoff(withoutOutputs, { remarks: { trim: 5.24 } }), "Trim").value).toBe("5.2");
	});

	test("is at full thrust on a slippery wet runway, and says why", () => {
		const readout = takeoff(takeoffAt(paris, "09R", { condition: "wet", rwycc: [5, 3, 3] }));
		expect(readout.heading).toContain("RWYCC 5/3/3");
		expect(figure(readout, "Assumed")).toMatchObject({ value: "FULL THRUST", note: "Not permitted" });
		expect(labelsOf(readout.reminders)).toContain("No assumed temperature at this runway code");
	});

	test("gives the wind components beside their limits", () => {
		const result = takeoffAt(paris, "09R", { windDir: null, windKt: 5 });
		const { tailwindKt, crosswindKt } = result.windLimits;
		expect(takeoff(result).weather.slice(1, 3)).toEqual([
			`tailwind 5 kt (limit ${tailwindKt})`,
			`crosswind 5 kt (limit ${crosswindKt})`,
		]);
	});

	test("gives the engine-out procedure, with its height as an altitude", () => {
		const runway = { ...midvale.runways[0], engineOutProcedure: "Left to MID", accelerationHeightFt: 1000 };
		const { engineOut } = takeoff(takeoffAt({ ...midvale, elevationFt: 240 }, "06", { runway }));
		expect(engineOut).toBe("Acceleration altitude 1,240 ft · Left to MID");
	});

	test("has a field length and its margin where the manual has no distances", () => {
		const readout = takeoff(withoutDistances(takeoffAt(paris, "09R")));
		expect(labelsOf(readout.details).slice(2)).toEqual(["Required", "Field length", "Field margin"]);
		expect(valueOf(readout, "Field margin")).toBe(2175);
	});

	test("is never a plain Valid when in doubt, and doubt never softens Overweight", () => {
		const doubt = { label: "Out of date", signal: "caution" };
		expect(takeoff(takeoffAt(paris, "09R"), { doubt }).verdict).toEqual(doubt);
		expect(takeoff(takeoffAt(paris, "09R", { weightKg: 78_500 }), { doubt }).verdict.label).toBe("Overweight");
	});
});

describe("a landing", () => {
	test("has the weight that the runway allows as its limit", () => {
		const result = landingAt(sampleAirport("XSEA"), "13", {
			condition: "wet",
			phase: "dispatch",
			flap: "40",
			weightKg: 65_635,
		});
		const readout = landing(result);
		expect(result.maxWeightKg ?? 0).toBeLessThan(65_635);
		expect(figure(readout, "Limit weight").unit).toMatch(/FIELD$/);
		expect(figure(readout, "Weight margin")?.value).not.toBe("365");
	});

	test("names an option only among the reminders once it is not at its default", () => {
		const readout = landing(landingAt(midvale, "06", { options: { failure: "flapsStuck" }, vappAddKt: 10 }));
		expect(labelsOf(readout.reminders).slice(0, 2)).toEqual([
			expect.stringMatching(/^Failure: Flaps/),
			"Crew's VAPP additive +10 kt",
		]);
		expect(readout.defaults.join()).not.toMatch(/Failure|VAPP/);
	});

	test("subtracts correctly in feet and pounds, at and past each limit", () => {
		for (const weightKg of [55_010, 58_333, 61_207, 66_000, 66_001]) {
			for (const braking of ["1", "2", "MANUAL"]) {
				const readout = landing(landingAt(midvale, "06", { weightKg, braking }), IMPERIAL);
				expect(valueOf(readout, "LDA") - valueOf(readout, "Required")).toBe(valueOf(readout, "Stop margin"));
				if (!figure(readout, "Weight margin")) continue;
				expect(valueOf(readout, "Limit weight") - numberOf(readout.heading.at(-1))).toBe(
					valueOf(readout, "Weight margin"),
				);
			}
		}
	});
});
