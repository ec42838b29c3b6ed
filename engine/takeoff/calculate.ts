import type { DatabaseFile } from "@/contract/database";
import { isRefusal, type Refusal } from "@/contract/refusal";
import { AUTO_FLAP, type TakeoffInput, takeoffInputSchema, type TakeoffResult } from "@/contract/takeoff";

import type { Database } from "../database/database";
import { badInput, noData, readInput } from "../input";
import { roundDown } from "../numbers";
import { checkConditions, checkMinWeight, checkPenalties, checkWind, setConditions } from "../runway/conditions";
import { takeoffRun } from "../runway/declared";

import { type FlapChoice, hottestFlap, strongestFlap } from "./choose-flap";
import { takeoffSetup } from "./setup";
import { Solver } from "./solver";
import { describeSpeeds, NO_SPEEDS, type Speeds } from "./speeds";

type NoAssumedTempReason = TakeoffResult["noAssumedTempReason"];

/** Why thrust may not be reduced, whatever the weight. */
function fullThrustReason({ penalties }: DatabaseFile, input: TakeoffInput): NoAssumedTempReason {
	if (input.condition === "contaminated") return "contaminated";
	if (input.melPenalties.some((code) => penalties?.[code]?.noAssumedTemp)) return "penalty";
	return input.fullThrust ? "fullThrust" : null;
}

/** The assumed temperature under the crew's cap, or why there is none. */
function assume(
	solver: Solver,
	{ flap, assumedC }: FlapChoice,
	capC: number,
): { tempC: number | null; why: NoAssumedTempReason } {
	if (assumedC !== null && assumedC <= capC) return { tempC: assumedC, why: null };
	const { lowC, highC } = solver.assumable(flap);
	if (assumedC === null) return { tempC: null, why: lowC <= highC ? "tooHeavy" : "noData" };
	const tempC = solver.hottestC(flap, lowC, roundDown(capC));
	return { tempC, why: tempC === null ? "capped" : null };
}

function invalidReason({ v1Sel, v1Default, overrun }: Speeds, hasObstacles: boolean): TakeoffResult["invalidReason"] {
	if (v1Sel === null || v1Default === null) return "overweight";
	if (overrun) return "v1DoesNotFit";
	// After an engine failure at a lower V1 the aircraft lifts off later, nearer the obstacles.
	return hasObstacles && v1Sel < v1Default ? "v1BelowDefault" : null;
}

export function calculateTakeoff(database: Database, typed: TakeoffInput): TakeoffResult | Refusal {
	const input = readInput(takeoffInputSchema, typed);
	if (isRefusal(input)) return input;
	const run = checkConditions(input) ?? takeoffRun(input.runway, input.shortening, input.intersection);
	if (isRefusal(run)) return run;
	const { file, tables } = database;
	const section = file.tables?.takeoff;
	if (!section) return noData("takeoff", "section");
	const isAuto = input.flap === AUTO_FLAP;
	if (!isAuto && !section.flaps.includes(input.flap)) return badInput("flap", "unknown", { value: input.flap });
	const barred = checkPenalties(file, input);
	if (barred) return barred;

	// Only the TOR can show that the aircraft lifts off before the clearway.
	if (section.torM === undefined) run.todaM = Math.min(run.todaM, run.toraM);
	const setup = takeoffSetup(database, section, input);
	const flaps = isAuto ? setup.flaps : setup.flaps.filter(({ flap }) => flap === input.flap);
	const { wind, pressureAltFt, weightKg } = setConditions(tables, section, input);
	const solver = new Solver(database, section, input, run, weightKg, flaps[0]!);
	const hasObstacles = !!input.runway.obstacles?.length;
	const refusal =
		checkWind(setup.windLimits, wind) ??
		checkMinWeight(file, input.weightKg) ??
		(hasObstacles && !setup.readsObstacles ? noData("weightLimits", "obstacles") : undefined);
	if (refusal) {
		// Being too light for every flap outranks a gap in the data.
		const skip = refusal.refused === "OUTSIDE_DATA" ? strongestFlap(solver, flaps) : refusal;
		return isRefusal(skip) && skip.refused === "VMCG" ? skip : refusal;
	}

	const notReduced = fullThrustReason(file, input);
	const choice = (notReduced ? undefined : hottestFlap(solver, flaps)) ?? strongestFlap(solver, flaps);
	if (isRefusal(choice)) return choice;
	const { flap, limitKg } = choice;
	const limitCode = solver.limitCode(flap, limitKg === null ? weightKg : limitKg + 1);
	const assumed = notReduced
		? { tempC: null, why: notReduced }
		: assume(solver, choice, input.maxAssumedTempC ?? Infinity);
	const speeds = choice.works ? describeSpeeds(solver.open(flap, assumed.tempC ?? input.oatC), input.v1Sel) : NO_SPEEDS;
	if (isRefusal(speeds)) return speeds;
	const invalid = invalidReason(speeds, hasObstacles);

	const verdict = {
		valid: !invalid,
		invalidReason: invalid,
		flap: flap.flap,
		limitWeightKg: limitKg,
		limitCode,
		weightMarginKg: limitKg === null ? null : limitKg - weightKg,
		assumedTempC: assumed.tempC,
		highestAssumedTempC: choice.assumedC,
		noAssumedTempReason: assumed.why,
		declared: run,
		obstaclesChecked: input.runway.obstacles !== undefined,
		hasDistances: section.todM !== undefined,
		wind,
		pressureAltFt,
		perfDbVersion: file.version,
		forFlight: file.forFlight,
		input,
	};
	// A spread is slow enough to show in a whole airport's analysis.
	return Object.assign(verdict, speeds);
}
