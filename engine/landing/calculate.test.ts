import { CALM_DAY, runwayOf, smallDatabase, table } from "@/testing/small-database";

import { calculateLanding } from "..";

const database = smallDatabase();
const land = (changes = {}, on = database) => calculateLanding(on, { ...CALM_DAY, flap: "30", ...changes });

test("each setting gets its factored distance and margin", () => {
	expect(land()).toMatchObject({
		valid: true,
		vref: 130,
		vapp: 135,
		braking: "MAN",
		phase: "inFlight",
		factor: 1.15,
		distances: [
			{ label: "Low", meters: 2300, marginM: 200, exceedsLda: false },
			{ label: "Manual", meters: 1150, marginM: 1350, exceedsLda: false },
		],
	});
});

test("the chosen setting must have data and fit", () => {
	expect(land({ braking: "LO", runway: runwayOf(2300) }).valid).toBe(true);
	expect(land({ braking: "LO", shortening: { startM: 0, endM: 201 } })).toMatchObject({ valid: false, ldaM: 2299 });
	expect(land({ braking: "LO", condition: "wet" })).toMatchObject({
		valid: false,
		distances: [{ meters: null }, { meters: 1150 }],
	});
});

test.each([
	[{ windKt: 13 }, 7],
	[{ windKt: 12, gustKt: 18 }, 12],
	[{ windKt: 20, gustKt: 40 }, 15],
	[{ windDir: 270, windKt: 2, gustKt: 9 }, 7],
])("%j adds %d kt", (wind, vappAddKt) => expect(land(wind)).toMatchObject({ vappAddKt, vapp: 130 + vappAddKt }));

test("an overweight landing is flagged and still gets its distances", () => {
	const overweight = { valid: false, overweight: true, distances: [{ exceedsLda: true }, { meters: 1380 }] };
	expect(land({ weightKg: 72_000 })).toMatchObject({ ...overweight, limitCode: "STRUCTURAL", weightMarginKg: -6000 });
	expect(land({ oatC: 40 })).toMatchObject({ limitWeightKg: 65_000, limitCode: "CLIMB" });
});

test.each([
	[{ braking: "HI" }, { refused: "INPUT", field: "braking" }],
	[{ flap: undefined }, { refused: "INPUT", field: "flap" }],
	[{ phase: "dispatch" }, { refused: "OUTSIDE_DATA", table: "factor" }],
	[
		{ condition: "contaminated", contaminant: "ice" },
		{ table: "distanceM", reason: "configuration" },
	],
	[{ oatC: 51 }, { table: "CLIMB", variable: "oatC", max: 50 }],
	[{ weightKg: 80_001 }, { table: "vrefKt", variable: "weightKg", max: 80_000 }],
])("%j is refused", (changes, cause) => expect(land(changes)).toMatchObject(cause));

test("a setting that shares its base, but not its depth term, has no data on slush", () => {
	const shared = smallDatabase(({ tables: { landing } }) => {
		const byDepth = table({ depthMm: [3, 13] }, () => 1.5, {
			op: "times",
			when: { surface: ["slush"], braking: ["MAN"] },
		});
		landing.distanceM = [{ when: { surface: ["dry", "slush"] }, values: 1000 }, byDepth];
	});
	const metres = (changes) => land(changes, shared).distances.map(({ meters }) => meters);
	expect(metres()).toEqual([1150, 1150]);
	expect(metres({ condition: "contaminated", contaminant: "slush", depthMm: 12 })).toEqual([null, 1725]);
});

test("a database without the section says so", () => {
	expect(
		land(
			{},
			smallDatabase((file) => delete file.tables.landing),
		),
	).toMatchObject({ reason: "section" });
});
