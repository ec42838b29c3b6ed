import { z } from "zod";

import { WET_CODE } from "@/contract/conditions";
import type { TakeoffTables } from "@/contract/database";
import { isRefusal, type Refusal } from "@/contract/refusal";
import {
	AUTO_FLAP,
	type TakeoffInput,
	takeoffInputSchema,
	type TakeoffResult,
	type TakeoffRun,
} from "@/contract/takeoff";

import type { Database } from "../database/database";
import { badInput, noData, readInput } from "../input";
import { roundDown } from "../numbers";
import { checkConditions, checkDepth, checkMinWeight, checkWind, setConditions } from "../runway/conditions";
import type { Configuration } from "../runway/configuration";
import { withTrueRange } from "../runway/coverage";
import { takeoffRun } from "../runway/declared";
import { noOutputs, readOutputs } from "../runway/outputs";

import { type FlapChoice, hottestFlap, strongestFlap } from "./choose-flap";
import { type FlapSetup, takeoffRoutes, type TakeoffSetup, takeoffSetup } from "./setup";
import { obstaclesOf, Solver } from "./solver";
import { describeSpeeds, NO_SPEEDS, type Speeds } from "./speeds";

type NoAssumedTempReason = TakeoffResult["noAssumedTempReason"];

/** An input that can be true, with the tables and the flaps that it asks about. */
type Question = {
	section: TakeoffTables;
	input: TakeoffInput;
	run: TakeoffRun;
	setup: TakeoffSetup;
	flaps: FlapSetup[];
	hasObstacles: boolean;
};

const NO_FIELD = { requiredM: null, field: null };

/** Why thrust may not be reduced, whatever the weight. */
function fullThrustReason({ choices, barsAssumedTemp }: Configuration, input: TakeoffInput): NoAssumedTempReason {
	if (input.condition === "contaminated") return "contaminated";
	if (choices.rwycc < WET_CODE) return "runwayCode";
	return barsAssumedTemp ?? (input.fullThrust ? "fullThrust" : null);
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

/** Being too light for every flap outranks a gap in the data. */
function orTooLight(refusal: Refusal, solver: Solver, flaps: FlapSetup[]): Refusal {
	const skip = refusal.refused === "OUTSIDE_DATA" ? strongestFlap(solver, flaps) : refusal;
	return isRefusal(skip) && skip.refused === "VMCG" ? skip : refusal;
}

function solve(database: Database, { section, input, run, setup, flaps, hasObstacles }: Question) {
	const { file, tables } = database;
	const { configuration } = setup;
	const { wind, pressureAltFt, weightKg } = setConditions(tables, section, input);
	const solver = new Solver(database, section, input, run, weightKg, flaps[0]!);
	const windLimits = checkWind(setup.windLimits, wind);
	if (isRefusal(windLimits)) return orTooLight(windLimits, solver, flaps);
	const gap =
		checkMinWeight(file, input.weightKg) ??
		(hasObstacles && !setup.readsObstacles ? noData("weightLimits", "obstacles") : undefined);
	if (gap) return orTooLight(gap, solver, flaps);

	const notReduced = fullThrustReason(configuration, input);
	const choice = (notReduced ? undefined : hottestFlap(solver, flaps)) ?? strongestFlap(solver, flaps);
	if (isRefusal(choice)) return choice;
	const { flap, limitKg } = choice;
	const limitCode = solver.limitCode(flap, limitKg === null ? weightKg : limitKg + 1);
	const assumed = notReduced
		? { tempC: null, why: notReduced }
		: assume(solver, choice, input.maxAssumedTempC ?? Infinity);
	const tempC = assumed.tempC ?? input.oatC;
	const hasDistances = section.todM !== undefined;
	const { requiredM, field } = choice.works && !hasDistances ? solver.fieldNeeded(flap, tempC) : NO_FIELD;
	const speeds = choice.works ? describeSpeeds(solver.open(flap, tempC), input.v1Sel) : NO_SPEEDS;
	if (isRefusal(speeds)) return speeds;
	const read = choice.works ? readOutputs(flap.outputs) : noOutputs(flap.outputs);
	if (isRefusal(read)) return read;
	const invalid = invalidReason(speeds, hasObstacles);

	// Each field is named, since a spread is slow enough to show in a whole airport's analysis.
	return {
		valid: !invalid,
		invalidReason: invalid,
		flap: flap.flap,
		limitWeightKg: limitKg,
		limitCode,
		weightMarginKg: limitKg === null ? null : limitKg - weightKg,
		assumedTempC: assumed.tempC,
		highestAssumedTempC: choice.assumedC,
		noAssumedTempReason: assumed.why,
		vr: speeds.vr,
		v2: speeds.v2,
		v1Min: speeds.v1Min,
		v1Max: speeds.v1Max,
		v1Bal: speeds.v1Bal,
		v1Default: speeds.v1Default,
		v1Sel: speeds.v1Sel,
		v1FitMin: speeds.v1FitMin,
		v1FitMax: speeds.v1FitMax,
		todM: speeds.todM,
		torM: speeds.torM,
		asdM: speeds.asdM,
		balancedTodM: speeds.balancedTodM,
		balancedAsdM: speeds.balancedAsdM,
		stopMarginM: speeds.stopMarginM,
		overrun: speeds.overrun,
		requiredM,
		field,
		outputs: read.outputs,
		outputLabels: setup.outputLabels,
		options: configuration.options,
		ratingOption: setup.ratingOption,
		runwayCode: configuration.choices.rwycc,
		declared: run,
		obstaclesChecked: input.runway.obstacles !== undefined,
		hasDistances,
		wind,
		windLimits,
		pressureAltFt,
		perfDbVersion: file.version,
		forFlight: file.forFlight,
		input,
	};
}

let inputSchema: typeof takeoffInputSchema | undefined;

/** Compiling saves a fifth of each takeoff, which adds up over an airport. A web page's security policy forbids it. */
const compileInputSchema = () => (z.config().jitless ? takeoffInputSchema : z.compile(takeoffInputSchema));

export function calculateTakeoff(database: Database, typed: TakeoffInput): TakeoffResult | Refusal {
	const input = readInput((inputSchema ??= compileInputSchema()), typed);
	if (isRefusal(input)) return input;
	const run = checkConditions(input) ?? takeoffRun(input.runway, input.shortening, input.intersection);
	if (isRefusal(run)) return run;
	const section = database.file.tables?.takeoff;
	if (!section) return checkDepth(input) ?? noData("takeoff", "section");
	const isAuto = input.flap === AUTO_FLAP;
	if (!isAuto && !section.flaps.includes(input.flap)) return badInput("flap", "unknown", { value: input.flap });
	const setup = takeoffSetup(database, section, input);
	if (isRefusal(setup)) return setup;

	// Only the TOR can show that the aircraft lifts off before the clearway.
	if (section.torM === undefined) run.todaM = Math.min(run.todaM, run.toraM);
	const flaps = isAuto ? setup.flaps : setup.flaps.filter(({ flap }) => flap === input.flap);
	const hasObstacles = obstaclesOf(input).length > 0;
	const answer =
		checkDepth(input) ??
		setup.configuration.bar ??
		solve(database, { section, input, run, setup, flaps, hasObstacles });
	return isRefusal(answer) ? withTrueRange(answer, database, input, takeoffRoutes(setup, flaps, hasObstacles)) : answer;
}
