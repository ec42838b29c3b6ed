import { declaringFile } from "@/testing/format-2-database";
import { CALM_DAY, open, runwayOf, smallDatabase, table, withoutDistances } from "@/testing/small-database";

import {
	calculateLanding,
	calculateLoadsheet,
	calculateTakeoff,
	fillOptions,
	loadDatabase,
	matrixCode,
	readsCg,
	worstRunwayCode,
} from ".";

const edited = (edit) => {
	const file = declaringFile();
	edit({ ...file.tables, loading: file.loading });
	return file;
};
const database = open(declaringFile());
const takeOff = ({ options, ...changes } = {}, on = database) =>
	calculateTakeoff(on, { ...CALM_DAY, flap: "15", options: { bleed: "on", ...options }, ...changes });
const land = (changes = {}, on = database) => calculateLanding(on, { ...CALM_DAY, flap: "30", ...changes });
const on = (contaminant, depthMm) => ({ condition: "contaminated", contaminant, depthMm });
const thirds = (code) => ({ rwycc: [6, code, 6] });
const WET = { condition: "wet" };

describe("options", () => {
	test("a result names each one in words, defaults included, and which is the rating", () => {
		expect(takeOff()).toMatchObject({
			ratingOption: "power",
			options: [
				{ id: "bleed", label: "Bleed", value: "on", valueLabel: "ON", isDefault: false },
				{ id: "power", label: "Power", value: "full", valueLabel: "FULL", isDefault: true },
			],
		});
		const flagged = open(edited(({ takeoff }) => (takeoff.options.bleed.rating = true)));
		expect(takeOff({}, flagged).ratingOption).toBe("bleed");
	});

	test("terms follow them", () => {
		expect([takeOff().v1Min, takeOff({ options: { power: "low" } }).v1Min]).toEqual([114, 110]);
		expect(land({ options: { land: "auto" } }).distances[1].meters).toBe(1495);
		expect(takeOff({ options: { power: "bump" } })).toMatchObject({ valid: true, noAssumedTempReason: "option" });
	});

	test.each([
		[{ bleed: undefined }, "options.bleed", "missing"],
		[{ power: "max" }, "options.power", "unknown"],
		[{ constructor: "on" }, "options.constructor", "unknown"],
	])("%j is refused", (options, field, reason) => {
		expect(takeOff({ options })).toMatchObject({ refused: "INPUT", field, reason });
	});

	test("one with no default is never assumed, by a calculation or for a form", () => {
		expect(calculateTakeoff(database, { ...CALM_DAY, flap: "15" })).toMatchObject({ field: "options.bleed" });
		const { options } = database.file.tables.takeoff;
		expect(fillOptions(options, { power: "gone", other: "on" })).toEqual({ power: "full" });
	});
});

describe("outputs", () => {
	test("each is read at the temperature in use, and rounded its own way", () => {
		expect(takeOff({ fullThrust: true, macPct: 22.5 }).outputs).toEqual({ fan: 97.2, trim: 2.3 });
		expect(takeOff({ maxAssumedTempC: 35, macPct: 22.4 }).outputs).toEqual({ fan: 95, trim: 2.2 });
		expect(land().outputs).toEqual({ heat: 8.5 });
	});

	test("one with no data is empty, and stops the result only if it is required", () => {
		expect(takeOff()).toMatchObject({ valid: true, outputs: { trim: null }, outputLabels: [{}, { needsCg: true }] });
		expect([readsCg(database), readsCg(smallDatabase())]).toEqual([true, false]);
		const strict = open(edited(({ takeoff }) => (takeoff.outputs.trim.required = true)));
		expect(takeOff({}, strict)).toEqual({ refused: "OUTSIDE_DATA", table: "Trim", reason: "cg" });
		expect(takeOff({ weightKg: 79_000 }, strict)).toMatchObject({ valid: false, outputs: { fan: null, trim: null } });
	});
});

describe("runway codes", () => {
	test.each([
		[{ condition: "dry" }, 6],
		[WET, 5],
		[on("slush", 3), 5],
		[on("slush", 3.1), 2],
		[on("wetSnow", 4), 3],
		[{ ...on("compactSnow"), oatC: -15 }, 4],
		[{ ...on("compactSnow"), oatC: -14 }, 3],
		[on("ice"), 1],
	])("%j is code %i", (state, code) => expect(matrixCode(state)).toBe(code));

	test.each([
		[thirds(5), { refused: "INPUT", reason: "dryDowngraded" }],
		[
			{ ...WET, ...thirds(6) },
			{ refused: "INPUT", reason: "aboveSurface", max: 5 },
		],
		[
			{ ...on("slush", 6), ...thirds(3) },
			{ refused: "INPUT", reason: "aboveSurface", max: 2 },
		],
		[{ ...on("ice"), ...thirds(4) }, { runwayCode: 4 }],
		[
			{ ...WET, rwycc: [5, 5] },
			{ refused: "INPUT", field: "rwycc" },
		],
		[{ ...WET, ...thirds(0), windDir: 270, windKt: 30 }, { refused: "NIL_BRAKING" }],
		[
			{ ...WET, ...thirds(3) },
			{ valid: true, runwayCode: 3, noAssumedTempReason: "runwayCode" },
		],
		[
			{ ...WET, ...thirds(2) },
			{ refused: "OUTSIDE_DATA", table: "asdM", reason: "downgrade" },
		],
		[
			{ ...on("ice"), options: { power: "bump" } },
			{ refused: "OPTION", reason: "surface", option: { valueLabel: "Bump" } },
		],
		[
			{ ...WET, ...thirds(0), options: { power: "bump" } },
			{ refused: "OPTION", reason: "runwayCode", leastCode: 5 },
		],
		[{ ...on("ice"), options: { power: "bump" }, melPenalties: ["BRAKE"] }, { refused: "PENALTY" }],
	])("%j", (changes, answer) => expect(takeOff(changes)).toMatchObject(answer));

	test("tables by surface alone never answer for a downgraded runway", () => {
		const slippery = { ...WET, ...thirds(3) };
		const lacks = (table) => ({ refused: "OUTSIDE_DATA", table, reason: "downgrade" });
		expect(land(slippery)).toEqual(lacks("distanceM"));
		const input = { ...CALM_DAY, flap: "15", ...slippery };
		expect(calculateTakeoff(smallDatabase(withoutDistances), input)).toEqual(lacks("FIELD"));
		const bySurface = [{ when: { surface: ["dry", "wet"] }, values: 30 }];
		const windy = open(edited(({ takeoff }) => (takeoff.maxCrosswindKt = bySurface)));
		expect(takeOff(slippery, windy)).toEqual(lacks("maxCrosswindKt"));
	});

	test("the worst code allows for the distance and for the crosswind", () => {
		const byCode = (valueAt) => [6, 5, 4, 3, 2, 1].map((code) => ({ when: { rwycc: [code] }, values: valueAt(code) }));
		const coded = smallDatabase(({ tables: { landing } }) => {
			landing.distanceM = [...byCode((code) => 3000 - 300 * code), table({ depthMm: [0, 13] }, () => 0, { op: "add" })];
			landing.maxCrosswindKt = byCode((code) => 5 * code);
		});
		const worst = (changes) => worstRunwayCode(coded, { ...CALM_DAY, flap: "30", ...changes }).code;
		expect([worst({}), worst(on("ice")), worst({ windDir: 180, windKt: 21 })]).toEqual([3, 3, 5]);
		expect(worst({ runway: runwayOf(1000) })).toBeNull();
	});
});

describe("a refusal names the range that every table covers", () => {
	const narrow = open(
		edited(({ takeoff }) => (takeoff.weightLimits.TYRE = [table({ oatC: [-40, 54] }, () => 90_000)])),
	);

	test.each([-60, -25, 56, 70])("an OAT of %i", (oatC) => {
		const answer = { refused: "OUTSIDE_DATA", variable: "oatC", value: oatC, min: -20, max: 54 };
		expect(takeOff({ oatC, fullThrust: true }, narrow)).toMatchObject(answer);
	});

	test("a table by ISA deviation counts in degrees of OAT", () => {
		const byIsa = open(edited(({ landing }) => (landing.factor = [table({ isaDevC: [-20, 20] }, () => 1)])));
		expect(land({ oatC: 40, elevationFt: 1000 }, byIsa)).toMatchObject({ variable: "oatC", min: -6, max: 33 });
	});

	test("a weight, and a depth of nothing", () => {
		for (const weightKg of [30_000, 90_000]) expect(land({ weightKg })).toMatchObject({ min: 41_000, max: 80_000 });
		expect(takeOff(on("slush", 0))).toEqual({ refused: "INPUT", field: "depthMm", reason: "missing", min: 3, max: 13 });
	});
});

describe("new answers", () => {
	test("a landing's greatest weight is that at which the chosen braking fits", () => {
		expect(land()).toMatchObject({ maxWeightKg: 66_000, maxWeightCode: "STRUCTURAL", maxWeightMarginKg: 6000 });
		const short = { braking: "LO", runway: runwayOf(2070) };
		expect(land(short)).toMatchObject({ maxWeightKg: 54_000, maxWeightCode: "FIELD", maxWeightMarginKg: -6000 });
		expect(land({ runway: runwayOf(700) })).toMatchObject({ maxWeightKg: null, maxWeightCode: "FIELD" });
		expect(land({ braking: "LO", ...WET })).toMatchObject({ maxWeightKg: null, maxWeightCode: "DATA" });
	});

	test("an additive above the usual one needs distances that read it", () => {
		expect(land({ vappAddKt: 4 })).toMatchObject({ refused: "INPUT", field: "vappAddKt", min: 5 });
		expect(land({ vappAddKt: 6 })).toMatchObject({ refused: "OUTSIDE_DATA", reason: "additive" });
		expect(land({ vappAddKt: 6, windKt: 20 })).toMatchObject({ valid: true, vapp: 136 });
		const term = table({ vappAddKt: [0, 30] }, (at) => 10 * at.vappAddKt, { op: "add" });
		const bySpeed = open(edited(({ landing }) => landing.distanceM.push(term)));
		expect(land({ vappAddKt: 20 }, bySpeed)).toMatchObject({ vapp: 150, distances: [{}, { meters: 1380 }] });
	});

	test("a manual with no distances gives the field that the weight needs, on the worse of wet and dry", () => {
		const manual = smallDatabase(withoutDistances);
		const run = (changes) => calculateTakeoff(manual, { ...CALM_DAY, flap: "15", fullThrust: true, ...changes });
		expect(run({})).toMatchObject({ requiredM: 2000, field: { lineUpM: 25, lengthM: 2475, marginM: 475 } });
		expect([run(WET).requiredM, run({ weightKg: 70_000 }).requiredM]).toEqual([2100, null]);
	});

	test("a crane is cleared, and leaves an unsurveyed runway unsurveyed", () => {
		const result = takeOff({ runway: runwayOf(3600), addedObstacles: [{ distanceM: 100, heightFt: 200 }], oatC: 25 });
		const surveyed = takeOff({ runway: runwayOf(3600, { obstacles: [{ distanceM: 100, heightFt: 200 }] }), oatC: 25 });
		expect(result).toMatchObject({ obstaclesChecked: false, assumedTempC: surveyed.assumedTempC });
		expect(takeOff({ addedObstacles: [{ distanceM: 100, heightFt: 201 }] })).toMatchObject({ refused: "OUTSIDE_DATA" });
	});

	test("a registration's maxima lower the database's, and never raise them", () => {
		const limits = { maxTakeoffKg: 61_000, maxLandingKg: 70_000 };
		expect(takeOff({ limits })).toMatchObject({ limitWeightKg: 61_000, limitCode: "STRUCTURAL" });
		expect(land({ limits }).maxWeightKg).toBe(66_000);
		expect(land({ limits: { maxLandingKg: 59_000 } })).toMatchObject({ valid: false, maxWeightCode: "STRUCTURAL" });
	});
});

describe("loading", () => {
	const LOAD = { dow: 42_000, doi: 50, crew: { deck: 2, cabin: 3 }, paxByZone: [50, 50], cargoByHoldKg: [1000, 1000] };
	const FUEL = { blockFuelKg: 12_200, taxiFuelKg: 200, tripFuelKg: 3500, fuelDensity: 0.8 };
	const sheet = (changes = {}, from = database) => calculateLoadsheet(from, { ...LOAD, ...FUEL, ...changes });

	test.each([
		[{ crew: { deck: 3, cabin: 2 } }, { zfw: 52_010, indexZfw: 48.1, crewChangeKg: 10, blocks: [] }],
		[
			{ crew: { deck: 1, cabin: 6 } },
			{
				reasons: [
					{ side: "under", limit: 2 },
					{ side: "over", limit: 5 },
				],
			},
		],
		[{ crew: { deck: 2 } }, { refused: "INPUT", field: "crew.cabin", reason: "missing" }],
		[{ crew: { deck: 2, cabin: 3, cook: 1 } }, { refused: "INPUT", field: "crew.cook" }],
		[{ options: { pantry: "b" } }, { zfw: 52_200, indexZfw: 51.5, optionsKg: 200, trafficLoadKg: 10_000 }],
		[{ cargoByHoldKg: [{ bags: 20, mail: 700 }, 1000] }, { zfw: 52_000, holds: [{ partsKg: { bags: 300 } }, {}] }],
		[{ cargoByHoldKg: [{ bags: 1, ballast: 3400 }, 3000] }, { blocks: ["HOLD_MAX"] }],
		[{ fuelDensity: 0.78 }, { indexTow: 56, extraFuelKg: 3000, extraFuelLimiting: "TANKS" }],
		[{ fuelDensity: 0.79 }, { indexTow: 62, extraFuelKg: 3600 }],
		[
			{ fuelDensity: 0.79, blockFuelKg: 15_900 },
			{ blocks: ["FUEL_MAX"], extraFuelKg: -100 },
		],
		[{ fuelDensity: undefined }, { refused: "INPUT", field: "fuelDensity" }],
		[{ fuelDensity: 0.81 }, { refused: "OUTSIDE_DATA", variable: "fuelDensity", min: 0.76, max: 0.8 }],
		[{ maxLandingKg: 60_000 }, { blocks: ["LW_MAX"], underloadKg: -500, limiting: "LW", extraFuelKg: -500 }],
		[{ limits: { maxRampKg: 64_230 } }, { underloadKg: 30, limiting: "RAMP", extraFuelLimiting: "RAMP" }],
		[{ limits: { maxRampKg: 64_300, maxTakeoffKg: 64_100 } }, { underloadKg: 100, limiting: "TOW" }],
	])("%j", (changes, answer) => expect(sheet(changes)).toMatchObject(answer));

	test("bags cannot be counted where the database gives them no mass", () => {
		const unweighed = open(edited(({ loading }) => delete loading.bagMassKg));
		expect(sheet({ cargoByHoldKg: [0, { bags: 2 }] }, unweighed)).toMatchObject({ field: "cargoByHoldKg.1.bags" });
	});
});

test.each([
	['when.power: unknown power "high"', ({ takeoff }) => (takeoff.v1MinKt[1].when.power = ["high"])],
	["distanceM[2]: reads power, which", ({ landing }) => (landing.distanceM[2].when.power = ["low"])],
	["reads constructor, which", ({ landing }) => (landing.distanceM[2].when.constructor = ["low"])],
	["options.land: no term reads it", ({ landing }) => landing.distanceM.pop()],
	["options.flap: has the name of a built-in", ({ takeoff }) => (takeoff.options.flap = takeoff.options.power)],
	['power.default: "max" is not one of', ({ takeoff }) => (takeoff.options.power.default = "max")],
	['pantry.values: lists "a" twice', ({ loading }) => (loading.options.pantry.values[1].id = "a")],
	["land.rating: only one option", ({ landing }) => (landing.options.land.rating = true)],
	["when.rwycc[0]: ", ({ takeoff }) => (takeoff.asdM.at(-1).when.rwycc = [0])],
	["never applies", ({ takeoff }) => (takeoff.asdM.at(-1).when.surface = ["dry"])],
	['unknown variable "rwycc"', ({ landing }) => (landing.factor = [table({ rwycc: [1, 6] }, () => 1)])],
	[
		"distanceM[1]: covers slush with no depthMm",
		({ landing }) => (landing.distanceM[1].when = { braking: ["MAN"], rwycc: [2] }),
	],
	["outputs.heat.formula[0]: reads macPct", ({ landing, takeoff }) => (landing.outputs.heat = takeoff.outputs.trim)],
	["crew[0]: needs either armM or indexPerKg", ({ loading }) => (loading.crew[0].indexPerKg = 0)],
	["holds[1]: needs either armM or indexPerKg", ({ loading }) => delete loading.holds[1].armM],
	["crew[1].seats: is below", ({ loading }) => (loading.crew[1].seats = 2)],
	["the densities must rise", ({ loading }) => loading.fuelByDensity.reverse()],
	["fuelByDensity[1].index: must start at", ({ loading }) => (loading.fuelByDensity[1].index[0] = [5, 0])],
	["needs either fuelIndex or fuelByDensity", ({ loading }) => delete loading.fuelByDensity],
])("validation rejects: %s", (problem, edit) => {
	expect(loadDatabase(edited(edit)).problems.join("\n")).toContain(problem);
});
