import { takeoffResultSchema } from "@/contract/takeoff";
import { CALM_DAY, runwayOf, smallDatabase, table } from "@/testing/small-database";

import { calculateTakeoff } from "..";

const database = smallDatabase();
const DAY = { ...CALM_DAY, flap: "auto" };
const takeOff = (changes = {}, on = database) => calculateTakeoff(on, { ...DAY, ...changes });
const SLUSH = { condition: "contaminated", contaminant: "slush", depthMm: 6 };
const withObstacle = runwayOf(3600, {
	obstacles: [{ distanceM: 100, heightFt: 190 }],
	intersections: [{ name: "B", offsetM: 400 }],
});

test("a result names its place, its database and what was not checked, and drops the drawing", () => {
	const geometry = [0, 2500].map((east) => [east, 0]);
	const result = takeOff({ icao: "LFPG", runway: runwayOf(2500, { ident: "09R", geometry }) });
	expect(takeoffResultSchema.parse(result)).toEqual(result);
	expect(result).toMatchObject({ valid: true, perfDbVersion: "7", forFlight: false, obstaclesChecked: false });
	expect(result.input).toEqual({ ...DAY, icao: "LFPG", runway: runwayOf(2500, { ident: "09R" }) });
	expect(takeOff({ runway: runwayOf(2500, { obstacles: [] }) }).obstaclesChecked).toBe(true);
});

test.each([
	[{ flap: undefined }, { field: "flap", reason: "missing" }],
	[{ gustKts: 30 }, { field: "gustKts", reason: "unknown" }],
	[{ oatC: NaN }, { field: "oatC", reason: "invalid" }],
	[{ flap: "25" }, { field: "flap", reason: "unknown", value: "25" }],
	[{ intersection: "Z" }, { field: "intersection", reason: "unknown" }],
	[{ qnhHpa: 29.92 }, { field: "qnhHpa", reason: "range", min: 870 }],
	[{ qnhHpa: 2992 }, { field: "qnhHpa", reason: "range", max: 1085 }],
	[{ v1Sel: 120.5 }, { field: "v1Sel", reason: "notWhole" }],
	[
		{ windKt: 10, gustKt: 9 },
		{ field: "gustKt", reason: "gustBelowWind" },
	],
	[{ condition: "contaminated" }, { field: "contaminant", reason: "missing" }],
	[
		{ ...SLUSH, depthMm: 0 },
		{ field: "depthMm", reason: "missing" },
	],
	[
		{ ...SLUSH, condition: "wet" },
		{ field: "contaminant", reason: "notContaminated" },
	],
	[
		{ condition: "wet", depthMm: 4 },
		{ field: "depthMm", reason: "tooDeep", max: 3 },
	],
])("%j cannot be true", (changes, cause) => {
	expect(takeOff(changes)).toMatchObject({ refused: "INPUT", ...cause });
});

test.each([
	[{ melPenalties: ["constructor"] }, { refused: "PENALTY", reason: "unknown" }],
	[{ melPenalties: ["BRAKE", "BRAKE"] }, { refused: "PENALTY", reason: "twice" }],
	[
		{ melPenalties: ["BRAKE"], condition: "wet", windDir: 270, windKt: 40 },
		{ refused: "PENALTY", allowed: ["dry"] },
	],
	[
		{ windDir: 270, windKt: 8, gustKt: 11 },
		{ refused: "TAILWIND", componentKt: 11, limitKt: 10 },
	],
	[
		{ windDir: 180, windKt: 31 },
		{ refused: "CROSSWIND", componentKt: 31, limitKt: 30 },
	],
	[{ weightKg: 40_500 }, { refused: "VMCG", v1MinKt: 113.5 }],
	[{ weightKg: 6000 }, { refused: "OUTSIDE_DATA", variable: "weightKg", value: 6000, min: 41_000 }],
	[{ oatC: -31 }, { refused: "OUTSIDE_DATA", variable: "oatC", value: -31, min: -30, max: 60 }],
	[
		{ ...SLUSH, depthMm: 14 },
		{ refused: "OUTSIDE_DATA", variable: "depthMm", max: 13 },
	],
	[{ v1Sel: 200 }, { refused: "OUTSIDE_DATA", variable: "v1Sel", min: 114 }],
	[
		{ runway: runwayOf(2500, { obstacles: [{ distanceM: 9, heightFt: 201 }] }) },
		{ variable: "obstacleHeightFt", max: 200 },
	],
])("%j is refused with its cause", (changes, cause) => {
	expect(takeOff(changes)).toMatchObject(cause);
});

test("a wind exactly on its limit is allowed", () => {
	expect(takeOff({ windDir: 270, windKt: 10 }).valid).toBe(true);
	expect(takeOff({ windDir: 180, windKt: 30 }).valid).toBe(true);
});

test("obstacles that no limit reads are refused", () => {
	const blind = smallDatabase((file) => delete file.tables.takeoff.weightLimits.OBSTACLE);
	expect(takeOff({ runway: withObstacle }, blind)).toMatchObject({ refused: "OUTSIDE_DATA", reason: "obstacles" });
});

test.each([
	["contaminated", SLUSH],
	["penalty", { melPenalties: ["BRAKE"] }],
	["fullThrust", { fullThrust: true }],
	["tooHeavy", { weightKg: 77_900, runway: runwayOf(5000) }],
	["noData", { oatC: 56 }],
	["capped", { maxAssumedTempC: 24 }],
])("no assumed temperature: %s", (noAssumedTempReason, changes) => {
	expect(takeOff(changes)).toMatchObject({ valid: true, assumedTempC: null, noAssumedTempReason });
});

test("the crew's cap lowers the temperature and keeps the flap", () => {
	const { flap, assumedTempC } = takeOff();
	expect(takeOff({ maxAssumedTempC: 30 })).toMatchObject({ flap, assumedTempC: 30, highestAssumedTempC: assumedTempC });
});

test("an overweight result has its limit and no speeds, even for part of a kg", () => {
	const runway = runwayOf(5000);
	expect(takeOff({ runway, weightKg: 78_000 })).toMatchObject({ valid: true, weightMarginKg: 0 });
	expect(takeOff({ runway, weightKg: 78_000.4 })).toMatchObject({
		invalidReason: "overweight",
		limitCode: "STRUCTURAL",
		weightMarginKg: -1,
		vr: null,
		todM: null,
	});
	expect(takeOff({ runway: runwayOf(300) })).toMatchObject({ valid: false, limitWeightKg: null, limitCode: "FIELD" });
});

test("a V1 that does not fit says by how much", () => {
	const result = takeOff({ v1Sel: 114, flap: "5" });
	expect(result).toMatchObject({
		invalidReason: "v1DoesNotFit",
		overrun: { distance: "tod", byM: result.todM - 2500 },
	});
});

test("with obstacles, a V1 below the default is not valid", () => {
	const day = { runway: withObstacle, fullThrust: true };
	const v1Sel = takeOff(day).v1Default - 1;
	expect(takeOff({ ...day, v1Sel })).toMatchObject({ valid: false, invalidReason: "v1BelowDefault", overrun: null });
	expect(takeOff({ ...day, v1Sel, runway: runwayOf(3000) }).valid).toBe(true);
});

test("an obstacle keeps its place on the ground", () => {
	const limit = (changes) => takeOff({ runway: withObstacle, flap: "5", ...changes });
	expect(limit({}).limitCode).toBe("OBSTACLE");
	expect(limit({ shortening: { startM: 0, endM: 20 } }).limitWeightKg).toBe(limit({}).limitWeightKg);
	expect(limit({ shortening: { startM: 400, endM: 0 } }).limitWeightKg).toBe(
		limit({ intersection: "B" }).limitWeightKg,
	);
	expect(limit({ intersection: "B" }).limitWeightKg).toBeLessThan(limit({}).limitWeightKg);
});

test("a manual without distances gives one V1, lowered to VR", () => {
	const plain = smallDatabase(({ tables: { takeoff } }) => {
		for (const key of ["todM", "torM", "asdM", "assumedMinC", "assumedMaxC"]) delete takeoff[key];
		takeoff.v1Kt = 140;
		takeoff.weightLimits.FIELD = [
			table({ fieldM: [1000, 3000] }, ({ fieldM }) => fieldM * 26, { when: { surface: ["dry"] } }),
		];
	});
	const speeds = { v1Min: 126, v1Sel: 126, v1Max: 126, vr: 127, todM: null, stopMarginM: null, hasDistances: false };
	expect(takeOff({ flap: "15" }, plain)).toMatchObject({
		valid: true,
		limitWeightKg: 2475 * 26,
		limitCode: "FIELD",
		...speeds,
	});
	expect(takeOff({ runway: runwayOf(900) }, plain)).toMatchObject({ variable: "fieldM", value: 875, min: 1000 });
});
