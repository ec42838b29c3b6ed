import fc from "fast-check";

import { CONTAMINANTS, isLoose } from "@/contract/conditions";
import { calculateLanding, calculateLoadsheet, calculateTakeoff, loadDatabase } from "@/engine";
import { describeShared, readSharedJson } from "@/testing/shared-data";

import { buildSampleAirports } from "../airports";

import { buildSampleDatabase } from ".";

const { database, problems } = loadDatabase(buildSampleDatabase());
const { airports } = buildSampleAirports();

function at(icao, ident) {
	const { elevationFt, runways } = airports.find((airport) => airport.icao === icao);
	const runway = runways.find((candidate) => candidate.ident === ident);
	const day = { windDir: runway.headingDeg, windKt: 8, oatC: 15, qnhHpa: 1015, condition: "dry", melPenalties: [] };
	return { elevationFt, runway, ...day };
}

const surface = (contaminant) => ({ condition: "contaminated", contaminant, depthMm: isLoose(contaminant) ? 6 : null });

const takeoff = (change = {}, from = database) =>
	calculateTakeoff(from, {
		...at("LFPG", "09R"),
		weightKg: 64_200,
		flap: "auto",
		...change,
	});

const landing = (change = {}) =>
	calculateLanding(database, { ...at("XMID", "06"), weightKg: 61_200, flap: "30", ...change });

const loadsheet = (change = {}) =>
	calculateLoadsheet(database, {
		dow: 42_300,
		doi: 41.5,
		crew: { deck: 2, cabin: 4 },
		fuelDensity: 0.8,
		paxByZone: [45, 55, 50],
		cargoByHoldKg: [400, 800, 1000, 300],
		blockFuelKg: 7000,
		taxiFuelKg: 200,
		tripFuelKg: 3000,
		...change,
	});

test("the database is valid, and its tables give the model's own answers", () => {
	expect(problems).toBeUndefined();
	expect(database.file.checks).not.toHaveLength(0);
});

describe("loading", () => {
	test("an ordinary load can be finalised", () => {
		expect(loadsheet()).toMatchObject({ zfw: 57_400, tow: 64_200, lw: 61_200, blocks: [] });
	});

	test("full aft holds alone put it outside the envelope, and break no other limit", () => {
		const { blocks } = loadsheet({ cargoByHoldKg: [0, 0, 3000, 1500] });
		expect(blocks).toContain("ZFW_CG");
		expect(blocks.filter((code) => !code.endsWith("_CG"))).toEqual([]);
	});
});

describe("takeoff", () => {
	test("an ordinary takeoff has an assumed temperature, and room to move V1", () => {
		const result = takeoff();
		expect(result).toMatchObject({ valid: true, obstaclesChecked: true });
		expect(result.assumedTempC).toBeGreaterThan(40);
		expect(takeoff({ v1Sel: result.v1Bal - 5 }).valid).toBe(true);
	});

	test.each(CONTAMINANTS)("%s at LFPG gives a valid takeoff at full thrust", (contaminant) => {
		expect(takeoff({ ...surface(contaminant), oatC: 0 })).toMatchObject({ valid: true, assumedTempC: null });
	});

	test.each([
		["LFPG", "09R", 15, "STRUCTURAL"],
		["XSEA", "13", 15, "FIELD"],
		["XALT", "17", 28, "CLIMB"],
		["XALT", "35", 28, "OBSTACLE"],
	])("%s %s at %i °C is limited by %s", (icao, ident, oatC, limitCode) => {
		expect(takeoff({ ...at(icao, ident), oatC, weightKg: 55_000, flap: "5" })).toMatchObject({
			valid: true,
			limitCode,
		});
	});

	test("each derate lowers N1, the lowest V1 and the limit weight", () => {
		const day = { ...at("XSEA", "13"), weightKg: 55_000, flap: "5", fullThrust: true };
		const results = ["TO", "TO-1", "TO-2"].map((thrust) => takeoff({ ...day, options: { thrust } }));
		for (const figure of [({ outputs }) => outputs.n1, ({ v1Min }) => v1Min, ({ limitWeightKg }) => limitWeightKg]) {
			const [full, first, second] = results.map(figure);
			expect([first < full, second < first]).toEqual([true, true]);
		}
	});

	test("the trim is the loadsheet's at the first flap, and less at the others", () => {
		const sheet = loadsheet();
		const trims = ["1", "5", "15"].map((flap) => takeoff({ flap, macPct: sheet.cgTow }).outputs.trim);
		expect(trims[0]).toBeCloseTo(sheet.trim, 1);
		expect([trims[1] < trims[0], trims[2] < trims[1]]).toEqual([true, true]);
	});

	test("a derate on slush at 2/2/2 is valid, and a slippery wet runway costs weight", () => {
		const slush = { ...surface("slush"), oatC: 0, rwycc: [2, 2, 2], options: { thrust: "TO-1", antiIce: "on" } };
		expect(takeoff(slush)).toMatchObject({ valid: true, runwayCode: 2 });
		const wet = { ...at("XSEA", "13"), condition: "wet", weightKg: 55_000 };
		expect(takeoff({ ...wet, rwycc: [5, 3, 3] }).limitWeightKg).toBeLessThan(takeoff(wet).limitWeightKg);
	});

	test("anti-skid bars an assumed temperature and a wet runway", () => {
		const melPenalties = ["ANTI_SKID"];
		expect(takeoff({ melPenalties })).toMatchObject({ valid: true, noAssumedTempReason: "penalty" });
		expect(takeoff({ melPenalties, condition: "wet" })).toMatchObject({ refused: "PENALTY" });
	});

	test.each([
		["BRAKE", at("XSEA", "13")],
		["REVERSER", { ...at("XSEA", "13"), condition: "wet" }],
		["FAIRING", at("XALT", "17")],
	])("%s lowers the limit weight", (code, place) => {
		expect(takeoff({ ...place, melPenalties: [code] }).limitWeightKg).toBeLessThan(takeoff(place).limitWeightKg);
	});

	// The engine's search relies on this, and validation sees only the base tables, not their corrections.
	test("on every surface, weight lengthens both distances, and V1 trades TOD for ASD", () => {
		const conditions = fc.record({
			runwayState: fc.constantFrom(
				{},
				{ condition: "wet" },
				{ condition: "wet", rwycc: [2, 2, 2] },
				...CONTAMINANTS.map(surface),
			),
			weightKg: fc.integer({ min: 45_000, max: 66_000 }),
			flap: fc.constantFrom("1", "5", "15"),
			oatC: fc.integer({ min: -20, max: 35 }),
			v1Sel: fc.integer({ min: 104, max: 140 }),
		});
		fc.assert(
			fc.property(conditions, ({ runwayState, ...rest }) => {
				const run = (change) => takeoff({ ...runwayState, ...rest, fullThrust: true, ...change });
				const [result, faster, heavier] = [{}, { v1Sel: rest.v1Sel + 1 }, { weightKg: rest.weightKg + 1000 }].map(run);
				fc.pre([result, faster, heavier].every(({ todM }) => todM));
				expect(result.torM).toBeLessThanOrEqual(result.todM);
				expect(faster.todM).toBeLessThanOrEqual(result.todM);
				expect(faster.asdM).toBeGreaterThan(result.asdM);
				expect(heavier.todM).toBeGreaterThan(result.todM);
				expect(heavier.asdM).toBeGreaterThanOrEqual(result.asdM);
			}),
			{ numRuns: 500 },
		);
	});
});

describe("landing", () => {
	test.each([55_000, 61_200, 66_000])("at %i kg only the lowest autobrake overruns 2,500 m", (weightKg) => {
		const { ldaM, distances } = landing({ weightKg });
		expect(ldaM).toBe(2500);
		expect(distances.filter(({ exceedsLda }) => exceedsLda).map(({ setting }) => setting)).toEqual(["1"]);
	});

	test.each(CONTAMINANTS)("%s needs more runway than a wet one", (contaminant) => {
		const manualM = (change) => landing(change).distances.at(-1).meters;
		expect(manualM(surface(contaminant))).toBeGreaterThan(manualM({ condition: "wet" }));
	});

	test("a deactivated brake lengthens every dry distance", () => {
		const { distances } = landing();
		landing({ melPenalties: ["BRAKE"] }).distances.forEach(({ meters }, index) => {
			expect(meters).toBeGreaterThan(distances[index].meters);
		});
	});

	const anyLanding = fc.record({
		weightKg: fc.integer({ min: 41_000, max: 78_000 }),
		flap: fc.constantFrom("30", "40"),
		elevationFt: fc.integer({ min: 0, max: 8000 }),
		oatC: fc.integer({ min: -30, max: 40 }),
		windKt: fc.nat(30),
		runway: fc.integer({ min: -2, max: 2 }).map((slopePct) => ({ ...at("XMID", "06").runway, slopePct })),
		melPenalties: fc.subarray(["BRAKE", "REVERSER", "FAIRING"]),
		options: fc.record({
			reversers: fc.constantFrom("used", "idle", "none"),
			failure: fc.constantFrom("none", "flapsStuck"),
		}),
	});
	const BEST_FIRST = [{}, { condition: "wet" }, ...["compactSnow", "drySnow", "standingWater", "ice"].map(surface)];
	const metres = (change) => landing(change).distances.map(({ meters }) => meters);
	const expectNoLonger = (shorter, longer) => expect(shorter.filter((each, at) => !(each <= longer[at]))).toEqual([]);

	test("no braking beats a harder one, and no surface beats a better one", () => {
		fc.assert(
			fc.property(anyLanding, (day) => {
				const rows = BEST_FIRST.map((state) => metres({ ...day, ...state }));
				for (const row of rows) expectNoLonger(row.slice(1), row);
				rows.slice(1).forEach((row, at) => expectNoLonger(rows[at], row));
			}),
		);
	});

	test("a dead reverser costs something only where reverse is used, and never more than using none", () => {
		fc.assert(
			fc.property(anyLanding, fc.constantFrom(...BEST_FIRST), (day, state) => {
				const run = (reversers, ...melPenalties) => metres({ ...day, ...state, melPenalties, options: { reversers } });
				expect(run("none", "REVERSER")).toEqual(run("none"));
				expect(run("used", "REVERSER").at(-1)).toBeGreaterThan(run("used").at(-1));
				expectNoLonger(run("used", "REVERSER"), run("none"));
			}),
		);
	});

	test("stuck flaps raise the speed, the distance and the cooling, and a hydraulic failure leaves manual braking", () => {
		const [normal, stuck] = [landing(), landing({ options: { failure: "flapsStuck" } })];
		expect(stuck.vref).toBeGreaterThan(normal.vref + 5);
		expect(stuck.distances.at(-1).meters).toBeGreaterThan(normal.distances.at(-1).meters);
		expect(stuck.outputs.cooling).toBeGreaterThan(normal.outputs.cooling);
		expect(metres({ options: { failure: "hydraulics" } })).toEqual([null, null, null, null, expect.any(Number)]);
	});

	test("a landing that overruns shows the weight that would fit", () => {
		const day = { ...at("XSEA", "13"), condition: "wet", phase: "dispatch", flap: "40" };
		const { maxWeightKg, ...result } = landing({ ...day, weightKg: 65_635 });
		expect(result).toMatchObject({ valid: false, maxWeightCode: "FIELD", maxWeightMarginKg: maxWeightKg - 65_635 });
		expect([0, 1].map((overKg) => landing({ ...day, weightKg: maxWeightKg + overKg }).valid)).toEqual([true, false]);
	});

	test("dispatch asks for more margin than a check in flight", () => {
		expect([landing().factor, landing({ phase: "dispatch" }).factor]).toEqual([1.15, 1.67]);
	});
});

describeShared("beside the 737-800's tables", () => {
	const boeing = loadDatabase(readSharedJson("cases/b737-800/database.json")).database;
	const days = [15, 30].flatMap((oatC) => [2000, 2250, 2500, 2750, 3000].map((lengthM) => [oatC, lengthM]));

	test.each(days)("the limit weight at %i °C on %i m is within 10 %", (oatC, lengthM) => {
		const runway = { headingDeg: 90, toraM: lengthM, todaM: lengthM, asdaM: lengthM, ldaM: lengthM, slopePct: 0 };
		const day = { runway, options: {}, elevationFt: 0, qnhHpa: 1013.25, windKt: 0, oatC, flap: "5" };
		expect(Math.abs(takeoff(day).limitWeightKg / takeoff(day, boeing).limitWeightKg - 1)).toBeLessThan(0.1);
	});
});
