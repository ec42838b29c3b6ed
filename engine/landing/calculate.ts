import type { LandingTables } from "@/contract/database";
import { type BrakingDistance, type LandingInput, landingInputSchema, type LandingResult } from "@/contract/landing";
import { isRefusal, type OutsideDataRefusal, type Refusal } from "@/contract/refusal";

import type { Database } from "../database/database";
import { badInput, noData, readInput } from "../input";
import { maximaOf } from "../maxima";
import { clamp, exceeds, orNull, roundDown, roundUp } from "../numbers";
import { windComponents } from "../runway/air";
import { checkConditions, checkDepth, checkMinWeight, checkWind, setConditions } from "../runway/conditions";
import { withTrueRange } from "../runway/coverage";
import { landingRun } from "../runway/declared";
import { readOutputs } from "../runway/outputs";
import type { Lookup } from "../tables/lookup";

import { maxLandingWeight, type WeightLimit } from "./max-weight";
import { type Approach, type BrakingSetup, landingRoutes, type LandingSetup, landingSetup } from "./setup";

/** An input that can be true, with the tables that it asks about. */
type Question = {
	section: LandingTables;
	input: LandingInput;
	run: { ldaM: number; thresholdM: number };
	approach: Approach;
	vappAddKt: number;
	setup: LandingSetup;
};

function usualAdditiveKt({ vapp }: LandingTables, input: LandingInput) {
	const { windKt, gustKt } = input;
	const { headwindKt } = windComponents(input, input.runway.headingDeg);
	const gustAddKt = vapp.addGust ? (gustKt ?? windKt) - windKt : 0;
	return clamp(roundUp(vapp.headwindShare * headwindKt + gustAddKt), vapp.minAddKt, vapp.maxAddKt);
}

function lowestLimit(structuralKg: number, limits: Lookup[]): WeightLimit | OutsideDataRefusal {
	let lowest = { code: "STRUCTURAL", kg: structuralKg };
	for (const limit of limits) {
		const kg = limit.read();
		if (Number.isNaN(kg)) return limit.explain();
		if (exceeds(lowest.kg, kg)) lowest = { code: limit.name, kg };
	}
	return lowest;
}

function distanceWith(setup: BrakingSetup, ldaM: number): BrakingDistance {
	const factor = setup.factor.read();
	const metres = setup.distance.read() * factor;
	return {
		setting: setup.id,
		label: setup.label,
		manual: setup.manual,
		meters: orNull(roundUp(metres)),
		factor: Number.isNaN(metres) ? null : factor,
		marginM: orNull(roundDown(ldaM - metres)),
		exceedsLda: exceeds(metres, ldaM),
	};
}

function solve({ file, tables }: Database, { section, input, run, approach, vappAddKt, setup }: Question) {
	const { wind, pressureAltFt, weightKg } = setConditions(tables, section, input);
	tables.vappAddKt.set(vappAddKt);
	const windLimits = checkWind(setup.windLimits, wind);
	if (isRefusal(windLimits)) return windLimits;
	const { maxLandingKg } = maximaOf(file.limits, input.limits);
	const limit =
		checkMinWeight(file, input.weightKg) ??
		(setup.coversPhase ? lowestLimit(maxLandingKg, setup.weightLimits) : noData("factor", "configuration"));
	if (isRefusal(limit)) return limit;
	const vrefKt = setup.vref.read();
	if (Number.isNaN(vrefKt)) return setup.vref.explain();

	const distances = setup.brakings.map((each) => distanceWith(each, run.ldaM));
	if (distances.every(({ meters }) => meters === null)) {
		// Manual braking has the widest data, so its gap is the one to name.
		const { distance, factor } = setup.brakings.find(({ manual }) => manual)!;
		return (Number.isNaN(distance.read()) ? distance : factor).explain();
	}
	const read = readOutputs(setup.outputs);
	if (isRefusal(read)) return read;

	const { braking, phase } = approach;
	const chosenAt = setup.brakings.findIndex(({ id }) => id === braking);
	const chosen = distances[chosenAt]!;
	const bounds = { ldaM: run.ldaM, minKg: file.limits.minKg, limit };
	const most = maxLandingWeight(tables.weightKg, setup.brakings[chosenAt]!, bounds);
	const overweight = exceeds(weightKg, limit.kg);
	return {
		valid: !overweight && chosen.meters !== null && !chosen.exceedsLda,
		vref: roundUp(vrefKt),
		vappAddKt,
		vapp: roundUp(vrefKt + vappAddKt),
		distances,
		ldaM: run.ldaM,
		thresholdM: run.thresholdM,
		limitWeightKg: roundDown(limit.kg),
		limitCode: limit.code,
		weightMarginKg: roundDown(limit.kg) - weightKg,
		overweight,
		maxWeightKg: most.kg,
		maxWeightCode: most.code,
		maxWeightMarginKg: most.kg === null ? null : most.kg - weightKg,
		phase,
		braking,
		factor: chosen.factor,
		outputs: read.outputs,
		outputLabels: setup.outputLabels,
		options: setup.configuration.options,
		runwayCode: setup.configuration.choices.rwycc,
		wind,
		windLimits,
		pressureAltFt,
		perfDbVersion: file.version,
		forFlight: file.forFlight,
		input,
	};
}

export function calculateLanding(database: Database, typed: LandingInput): LandingResult | Refusal {
	const input = readInput(landingInputSchema, typed);
	if (isRefusal(input)) return input;
	const run = checkConditions(input) ?? landingRun(input.runway, input.shortening);
	if (isRefusal(run)) return run;
	const section = database.file.tables?.landing;
	if (!section) return checkDepth(input) ?? noData("landing", "section");
	const { flap } = input;
	if (!section.flaps.includes(flap)) return badInput("flap", "unknown", { value: flap });
	const braking = input.braking ?? section.brakings.find(({ manual }) => manual)?.id ?? "";
	if (!section.brakings.some(({ id }) => id === braking)) return badInput("braking", "unknown", { value: braking });
	const usualKt = usualAdditiveKt(section, input);
	const vappAddKt = input.vappAddKt ?? usualKt;
	const { minAddKt } = section.vapp;
	if (vappAddKt < minAddKt) return badInput("vappAddKt", "range", { value: vappAddKt, min: minAddKt });
	const approach = { flap, braking, phase: input.phase ?? "inFlight", isFaster: vappAddKt > usualKt };
	const setup = landingSetup(database, section, input, approach);
	if (isRefusal(setup)) return setup;

	const answer =
		checkDepth(input) ??
		setup.configuration.bar ??
		solve(database, { section, input, run, approach, vappAddKt, setup });
	return isRefusal(answer) ? withTrueRange(answer, database, input, landingRoutes(setup)) : answer;
}
