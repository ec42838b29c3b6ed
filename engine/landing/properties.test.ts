import fc from "fast-check";

import { buildSampleDatabase } from "@/sample/aircraft";
import { anyDay, between, sometimes } from "@/testing/any-day";
import { literalLanding } from "@/testing/literal-landing";
import { describeShared, readSharedJson } from "@/testing/shared-data";
import { open, smallDatabase } from "@/testing/small-database";

import { calculateLanding, worstRunwayCode } from "..";

const RUNS = { numRuns: 300 };

function checkMaxWeight({ distanceM, fits }, { minKg }, result) {
	const { maxWeightKg, maxWeightCode, limitWeightKg, limitCode, input } = result;
	if (maxWeightKg !== null) expect([fits(maxWeightKg), maxWeightKg <= limitWeightKg]).toEqual([true, true]);
	const heavierThatFit = [];
	for (let kg = maxWeightKg === null ? minKg : maxWeightKg + 1; kg <= limitWeightKg; kg += Math.round(minKg / 10)) {
		if (fits(kg)) heavierThatFit.push(kg);
	}
	expect(heavierThatFit).toEqual([]);
	const nextM = distanceM(maxWeightKg === null ? input.weightKg : maxWeightKg + 1);
	expect(maxWeightCode).toBe(maxWeightKg === limitWeightKg ? limitCode : Number.isNaN(nextM) ? "DATA" : "FIELD");
	if (result.valid) expect(result.maxWeightMarginKg).toBeGreaterThanOrEqual(0);
}

function landingProperties(title, database) {
	const { file } = database;
	const section = file.tables.landing;
	const inputs = anyDay(file, section, {
		flap: fc.constantFrom(...section.flaps),
		braking: sometimes(fc.constantFrom(...section.brakings.map(({ id }) => id))),
		phase: sometimes(fc.constantFrom("inFlight", "dispatch")),
		vappAddKt: sometimes(between(3, 22)),
	});

	test(`${title}: every answer agrees with a literal reading of the rules`, () => {
		const codes = new Set();
		const agrees = (input) => {
			const rules = literalLanding(file, input);
			const result = calculateLanding(database, input);
			expect(result).toMatchObject(rules.expected);
			if (result.refused) return;
			checkMaxWeight(rules, file.limits, result);
			codes.add(result.maxWeightCode);
		};
		fc.assert(fc.property(inputs, agrees), { ...RUNS, endOnFailure: true });
		expect([...codes]).toEqual(expect.arrayContaining(["STRUCTURAL", "FIELD"]));
	});

	test(`${title}: a valid landing's worst code is no better than its own, and the next one down fails`, () => {
		const holds = (input) => {
			const { valid, runwayCode } = calculateLanding(database, input);
			fc.pre(valid === true);
			const { code, byCode } = worstRunwayCode(database, input);
			expect(code).toBeLessThanOrEqual(runwayCode);
			for (const each of byCode.filter((at) => at.code <= runwayCode && at.code >= code - 1))
				expect(each.answer.valid === true).toBe(each.code >= code);
		};
		fc.assert(fc.property(inputs, holds), { numRuns: 30 });
	});
}

landingProperties("small", smallDatabase());
landingProperties("sample", open(buildSampleDatabase()));

describeShared("the reference databases", () => {
	for (const name of ["twin", "b737-800", "twin-2", "b777-300er"])
		landingProperties(name, open(readSharedJson(`cases/${name}/database.json`)));
});
