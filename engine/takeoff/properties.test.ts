import fc from "fast-check";

import { CONTAMINANTS, isLoose } from "@/contract/conditions";
import { buildSampleDatabase } from "@/sample/aircraft";
import { literalTakeoff } from "@/testing/literal-takeoff";
import { describeShared, readSharedJson } from "@/testing/shared-data";
import { open, runwayOf, smallDatabase } from "@/testing/small-database";

import { calculateTakeoff } from "..";

const RUNS = { numRuns: 60 };

/** fast-check leans towards the ends of a range, where most inputs would be refused. */
const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const sometimes = (value, otherwise) =>
	fc.oneof({ arbitrary: value, weight: 1 }, { arbitrary: fc.constant(otherwise), weight: 3 });

const runways = fc
	.record({
		lengthM: between(1100, 4200),
		clearwayM: sometimes(between(0, 900), 0),
		stopwayM: sometimes(between(-100, 300), 0),
		slope: between(-15, 15),
		obstacles: sometimes(
			fc.array(fc.record({ distanceM: between(900, 4500), heightFt: between(0, 150) }), { maxLength: 3 }),
		),
	})
	.map(({ lengthM, clearwayM, stopwayM, slope, obstacles }) =>
		runwayOf(lengthM, {
			todaM: lengthM + clearwayM,
			asdaM: lengthM + stopwayM,
			slopePct: slope / 10,
			obstacles,
			intersections: [{ name: "B", offsetM: 300 }],
		}),
	);

const contaminated = fc.tuple(fc.constantFrom(...CONTAMINANTS), between(3, 14)).map(([contaminant, depthMm]) => ({
	condition: "contaminated",
	contaminant,
	depthMm: isLoose(contaminant) ? depthMm : undefined,
}));

const anyOptions = ({ options = {} }) =>
	fc.record(
		Object.fromEntries(
			Object.entries(options).map(([id, { values }]) => [id, fc.constantFrom(...values.map(({ id }) => id))]),
		),
	);

const inputsFor = ({ tables, penalties }) =>
	fc
		.tuple(
			fc.record({
				elevationFt: fc.oneof(between(0, 1000), between(0, 8000)),
				runway: runways,
				intersection: sometimes(fc.constant("B")),
				windDir: fc.oneof(between(10, 170), between(0, 360), sometimes(fc.constant(null), 90)),
				windKt: between(0, 12),
				gustKt: sometimes(between(12, 20)),
				oatC: between(-25, 48),
				qnhHpa: between(985, 1035),
				melPenalties: sometimes(fc.subarray(Object.keys(penalties)), []),
				weightKg: between(40_000, 80_500),
				flap: sometimes(fc.constantFrom(...tables.takeoff.flaps), "auto"),
				options: anyOptions(tables.takeoff),
				fullThrust: sometimes(fc.boolean()),
				maxAssumedTempC: sometimes(between(20, 60)),
			}),
			fc.oneof(fc.constant({ condition: "dry" }), sometimes(contaminated, { condition: "wet" })),
		)
		.map(([day, surface]) => ({ ...day, ...surface }));

/** Holds one flap's answer against the literal rules. Whole knots leave gaps, so any top edge is a right limit. */
function checkFlap(rules, input, result) {
	const { flap, limitWeightKg } = result;
	const works = !rules.failure(flap, input.weightKg);
	expect(result.valid).toBe(works);
	expect(limitWeightKg >= input.weightKg).toBe(works);
	if (limitWeightKg === null) {
		for (let kg = 41_000; kg < input.weightKg; kg += 1000) expect(rules.failure(flap, kg)).not.toBeNull();
	} else expect(rules.failure(flap, limitWeightKg)).toBeNull();
	expect(result.limitCode).toBe(rules.failure(flap, limitWeightKg === null ? input.weightKg : limitWeightKg + 1));
	if (!works) return;
	const assumedTempC = rules.assumedC(flap, input.maxAssumedTempC);
	const speeds = rules.speeds(flap, assumedTempC ?? input.oatC);
	expect(result).toMatchObject({ assumedTempC, highestAssumedTempC: rules.assumedC(flap), ...speeds });
}

function bestOf(results) {
	const reduced = results.filter(({ highestAssumedTempC }) => highestAssumedTempC !== null);
	if (reduced.length === 0) return results.sort((a, b) => b.limitWeightKg - a.limitWeightKg)[0];
	return reduced.sort((a, b) => b.highestAssumedTempC - a.highestAssumedTempC || a.limitWeightKg - b.limitWeightKg)[0];
}

function takeoffProperties(title, database) {
	const { file } = database;
	const inputs = inputsFor(file);

	test(`${title}: every answer agrees with a literal reading of the rules`, () => {
		let valid = 0;
		const agrees = (input) => {
			const rules = literalTakeoff(file, input);
			const result = calculateTakeoff(database, input);
			expect(result.refused).toBe(rules.refusal());
			if (result.refused) return;
			valid += result.valid;
			const flaps = input.flap === "auto" ? file.tables.takeoff.flaps : [input.flap];
			const each = flaps
				.filter((flap) => !rules.skip(flap))
				.map((flap) => calculateTakeoff(database, { ...input, flap }));
			for (const one of each) checkFlap(rules, input, one);
			expect(result).toEqual({ ...bestOf(each), input: result.input });
		};
		fc.assert(fc.property(inputs, agrees), { ...RUNS, endOnFailure: true });
		expect(valid).toBeGreaterThan(RUNS.numRuns / 8);
	});

	const [flap] = file.tables.takeoff.flaps;
	const shorter = ({ runway }) => ({ shortening: { startM: 100, endM: runway.toraM / 20 } });
	test.each([
		["hotter", ({ oatC }) => ({ oatC: oatC + 4 })],
		["shorter", shorter],
	])(`${title}: %s never raises the limit weight`, (_, worsen) => {
		const holds = (day) => {
			// On a cold day a light aircraft is held back by its control speed, which heat eases.
			const input = { ...day, flap, oatC: Math.max(day.oatC, 30) };
			const [before, after] = [input, { ...input, ...worsen(input) }].map((each) => calculateTakeoff(database, each));
			fc.pre(before.limitWeightKg > 55_000 && !after.refused);
			expect(after.limitWeightKg ?? 0).toBeLessThanOrEqual(before.limitWeightKg);
		};
		fc.assert(fc.property(inputs, holds), RUNS);
	});

	test(`${title}: heavier never raises the assumed temperature`, () => {
		const holds = (day) => {
			const [before, after] = [0, 1500].map((kg) =>
				calculateTakeoff(database, { ...day, flap, weightKg: day.weightKg + kg }),
			);
			fc.pre(before.valid && after.valid);
			expect(after.assumedTempC ?? -Infinity).toBeLessThanOrEqual(before.assumedTempC ?? -Infinity);
		};
		fc.assert(fc.property(inputs, holds), RUNS);
	});

	test(`${title}: a V1 is valid only when its distances fit`, () => {
		const holds = (input, step) => {
			const { valid, v1Min, v1Max, v1FitMin, v1FitMax } = calculateTakeoff(database, input);
			fc.pre(valid === true);
			const v1Sel = v1Min + (step % (v1Max - v1Min + 1));
			const { declared, todM, torM, asdM, overrun, invalidReason } = calculateTakeoff(database, { ...input, v1Sel });
			const fits = todM <= Math.ceil(declared.todaM) && torM <= declared.toraM && asdM <= declared.asdaM;
			expect([!overrun, invalidReason !== "v1DoesNotFit", v1Sel >= v1FitMin && v1Sel <= v1FitMax]).toEqual([
				fits,
				fits,
				fits,
			]);
		};
		fc.assert(fc.property(inputs, between(0, 60), holds), RUNS);
	});
}

takeoffProperties("small", smallDatabase());
takeoffProperties("sample", open(buildSampleDatabase()));
takeoffProperties(
	"blank at a low V1, with no TOR",
	smallDatabase(({ tables: { takeoff } }) => {
		delete takeoff.torM;
		for (const rows of takeoff.todM[0].values.slice(1).flat(2)) rows[0] = null;
	}),
);

describeShared("the reference databases", () => {
	for (const name of ["twin", "b737-800"]) takeoffProperties(name, open(readSharedJson(`cases/${name}/database.json`)));
});
