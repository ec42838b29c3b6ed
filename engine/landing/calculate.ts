import type { WindComponents } from "@/contract/conditions";
import type { LandingTables } from "@/contract/database";
import { type BrakingDistance, type LandingInput, landingInputSchema, type LandingResult } from "@/contract/landing";
import { isRefusal, type OutsideDataRefusal, type Refusal } from "@/contract/refusal";

import type { Database } from "../database/database";
import { badInput, noData, readInput } from "../input";
import { clamp, exceeds, orNull, roundDown, roundUp } from "../numbers";
import { checkConditions, checkMinWeight, checkPenalties, checkWind, setConditions } from "../runway/conditions";
import { landingRun } from "../runway/declared";
import type { Lookup } from "../tables/lookup";

import { type BrakingSetup, landingSetup } from "./setup";

function vappAdditiveKt({ vapp }: LandingTables, { windKt, gustKt }: LandingInput, { headwindKt }: WindComponents) {
	const gustAddKt = vapp.addGust ? (gustKt ?? windKt) - windKt : 0;
	return clamp(roundUp(vapp.headwindShare * headwindKt + gustAddKt), vapp.minAddKt, vapp.maxAddKt);
}

function lowestLimit(structuralKg: number, limits: Lookup[]): { code: string; kg: number } | OutsideDataRefusal {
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

export function calculateLanding(database: Database, typed: LandingInput): LandingResult | Refusal {
	const input = readInput(landingInputSchema, typed);
	if (isRefusal(input)) return input;
	const run = checkConditions(input) ?? landingRun(input.runway, input.shortening);
	if (isRefusal(run)) return run;
	const { file, tables } = database;
	const section = file.tables?.landing;
	if (!section) return noData("landing", "section");
	if (!section.flaps.includes(input.flap)) return badInput("flap", "unknown", { value: input.flap });
	const braking = input.braking ?? section.brakings.find(({ manual }) => manual)?.id ?? "";
	const chosenAt = section.brakings.findIndex(({ id }) => id === braking);
	if (chosenAt < 0) return badInput("braking", "unknown", { value: braking });
	const barred = checkPenalties(file, input);
	if (barred) return barred;

	const phase = input.phase ?? "inFlight";
	const setup = landingSetup(database, section, input, { braking, phase });
	const { wind, pressureAltFt, weightKg } = setConditions(tables, section, input);
	const vappAddKt = vappAdditiveKt(section, input, wind);
	tables.vappAddKt.set(vappAddKt);
	const limit =
		checkWind(setup.windLimits, wind) ??
		checkMinWeight(file, input.weightKg) ??
		(setup.coversPhase ? lowestLimit(file.limits.maxLandingKg, setup.weightLimits) : noData("factor", "configuration"));
	if (isRefusal(limit)) return limit;
	const vrefKt = setup.vref.read();
	if (Number.isNaN(vrefKt)) return setup.vref.explain();

	const distances = setup.brakings.map((each) => distanceWith(each, run.ldaM));
	if (distances.every(({ meters }) => meters === null)) {
		// Manual braking has the widest data, so its gap is the one to name.
		const { distance, factor } = setup.brakings.find(({ manual }) => manual)!;
		return (Number.isNaN(distance.read()) ? distance : factor).explain();
	}
	const chosen = distances[chosenAt]!;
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
		phase,
		braking,
		factor: chosen.factor,
		wind,
		pressureAltFt,
		perfDbVersion: file.version,
		forFlight: file.forFlight,
		input,
	};
}
