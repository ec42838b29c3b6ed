import fc from "fast-check";

import { buildSampleDatabase } from "@/sample/aircraft";
import { anyDay, anyObstacles, between, sometimes } from "@/testing/any-day";
import { literalTakeoff } from "@/testing/literal-takeoff";
import { describeShared, readSharedJson } from "@/testing/shared-data";
import { open, smallDatabase, withoutDistances } from "@/testing/small-database";

import { calculateTakeoff } from "..";

const RUNS = { numRuns: 60 };

const inputsFor = (file) =>
	anyDay(file, file.tables.takeoff, {
		intersection: sometimes(fc.constant("B")),
		addedObstacles: sometimes(anyObstacles),
		flap: sometimes(fc.constantFrom(...file.tables.takeoff.flaps), "auto"),
		macPct: fc.option(between(10, 40), { nil: undefined }),
		fullThrust: sometimes(fc.boolean()),
		maxAssumedTempC: sometimes(between(20, 60)),
	});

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
	expect(result.runwayCode).toBe(rules.runwayCode);
	if (!works)
		return expect([result.requiredM, ...Object.values(result.outputs)].filter((each) => each !== null)).toEqual([]);
	const assumedTempC = rules.assumedC(flap, input.maxAssumedTempC);
	const tempC = assumedTempC ?? input.oatC;
	const speeds = rules.speeds(flap, tempC);
	expect(result).toMatchObject({ assumedTempC, highestAssumedTempC: rules.assumedC(flap), ...speeds });
	expect(result.outputs).toEqual(rules.outputs(flap, tempC));
	const { hasDistances, requiredM, field } = result;
	if (hasDistances) return expect(requiredM).toBeNull();
	expect([rules.carries(flap, tempC, requiredM - 1), rules.carries(flap, tempC, requiredM)]).toEqual([false, true]);
	expect(field.marginM).toBe(rules.fieldM - requiredM);
}

function bestOf(results) {
	const reduced = results.filter(({ highestAssumedTempC }) => highestAssumedTempC !== null);
	if (reduced.length === 0) return results.sort((a, b) => b.limitWeightKg - a.limitWeightKg)[0];
	return reduced.sort((a, b) => b.highestAssumedTempC - a.highestAssumedTempC || a.limitWeightKg - b.limitWeightKg)[0];
}

/** The solver is held against the rules with no output required, so that a gap in one hides none of its answers. */
function withOptionalOutputs(source) {
	const file = JSON.parse(JSON.stringify(source));
	for (const output of Object.values(file.tables.takeoff.outputs ?? {})) delete output.required;
	return open({ ...file, checks: [] });
}

function takeoffProperties(title, strict) {
	const database = strict.sourceFormat === 1 ? strict : withOptionalOutputs(strict.file);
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
			const outputs = literalTakeoff(strict.file, input).outputs(result.flap, result.assumedTempC ?? input.oatC);
			const lacksOutput = result.valid && !outputs;
			expect(calculateTakeoff(strict, input)).toMatchObject(lacksOutput ? { refused: "OUTSIDE_DATA" } : result);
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
			fc.pre(before.limitWeightKg > 1.4 * file.limits.minKg && !after.refused);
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
takeoffProperties("small, with no distances", smallDatabase(withoutDistances));

describeShared("the reference databases", () => {
	for (const name of ["twin", "b737-800", "twin-2", "b777-300er"])
		takeoffProperties(name, open(readSharedJson(`cases/${name}/database.json`)));
});
