import type { CgLimits } from "@/contract/database";
import {
	type BlockReason,
	type LoadPhase,
	type LoadsheetInput,
	loadsheetInputSchema,
	type LoadsheetResult,
} from "@/contract/loadsheet";
import { type InputRefusal, isRefusal, type OutsideDataRefusal } from "@/contract/refusal";

import { type Database, lookupCache } from "../database/database";
import { badInput, noData, readInput } from "../input";
import { maximaOf } from "../maxima";
import { exceeds, orNull, roundDown, roundUp } from "../numbers";
import type { Lookup } from "../tables/lookup";

import { type Balance, breachOf, type CgBreach, limitsAt, macPctOf, type Moment, withFuel } from "./balance";
import { burnBreach } from "./burn";
import { type FuelTable, fuelTable } from "./fuel";
import { capacityReasons, weighPayload } from "./payload";

type MaximumCode = "ZFW_MAX" | "RAMP_MAX" | "TOW_MAX" | "LW_MAX" | "FUEL_MAX";

const overMaximum = (code: MaximumCode, kg: number, maxKg: number): BlockReason[] =>
	exceeds(kg, maxKg) ? [{ code, maxKg, overKg: kg - maxKg }] : [];

function fuelReasons({ capacityKg }: FuelTable, blockFuelKg: number, landingFuelKg: number): BlockReason[] {
	const reasons = overMaximum("FUEL_MAX", blockFuelKg, capacityKg);
	if (!exceeds(landingFuelKg, 0)) reasons.push({ code: "FUEL_PLAN", shortKg: Math.max(0, -landingFuelKg) });
	return reasons;
}

/** A phase's figures, and its breach if it has one. A moment whose index is NaN gets no verdict. */
function judge(balance: Balance, cgLimits: CgLimits, code: CgBreach["code"], moment: Moment, maxKg: number) {
	const { weightKg } = moment;
	const index = orNull(moment.index);
	const breach = index === null ? undefined : breachOf(balance, cgLimits, code, moment);
	const phase: LoadPhase = {
		weightKg,
		maxKg,
		index,
		macPct: orNull(macPctOf(balance.loading, weightKg, moment.index)),
		limits: limitsAt(balance, cgLimits, weightKg),
		inside: index === null ? null : !breach,
	};
	return { phase, breach };
}

const trimLookups = lookupCache<Lookup>();

function trimFor(database: Database, { weightKg, macPct }: LoadPhase): { trim: number | null; reason?: BlockReason } {
	const { file, tables } = database;
	const formula = file.loading?.trim;
	if (formula === undefined || macPct === null) return { trim: null };
	tables.weightKg.set(weightKg);
	tables.macPct.set(macPct);
	const trim = orNull(trimLookups(database, "", () => tables.select("trim", formula, {})).read());
	return trim === null ? { trim, reason: { code: "TRIM", macPct } } : { trim };
}

/** The least of some margins, and its name. Of equals, the first. */
function leastMargin<Name extends string>(margins: Record<Name, number>) {
	const names = Object.keys(margins) as Name[];
	const name = names.reduce((least, next) => (exceeds(margins[least], margins[next]) ? next : least));
	return { name, kg: roundDown(margins[name]) };
}

type Answer = LoadsheetResult | InputRefusal | OutsideDataRefusal;

export function calculateLoadsheet(database: Database, typed: LoadsheetInput): Answer {
	const input = readInput(loadsheetInputSchema, typed);
	return isRefusal(input) ? input : weighAndBalance(database, input);
}

/** For an input that is known to fit its schema, such as one made from a result's. */
export function weighAndBalance(database: Database, input: LoadsheetInput): Answer {
	const { loading, envelope, version, forFlight } = database.file;
	if (!loading || !envelope) return noData("loading", "section");
	const weighed = weighPayload(loading, input);
	if (isRefusal(weighed)) return weighed;
	const { payload } = weighed;
	const dowChangeKg = payload.crewChangeKg + payload.optionsKg;
	if (input.dow + dowChangeKg <= 0) return badInput("dow", "range", { value: input.dow, min: -dowChangeKg });
	const fuel = fuelTable(loading, input.fuelDensity);
	if (isRefusal(fuel)) return fuel;

	const balance = { loading, envelope };
	const trafficLoadKg = payload.passengerKg + payload.cargoKg;
	const dry = { weightKg: input.dow + dowChangeKg + trafficLoadKg, index: input.doi + weighed.index, fuelKg: 0 };
	const rampKg = dry.weightKg + input.blockFuelKg;
	const takeoffFuelKg = input.blockFuelKg - input.taxiFuelKg;
	const landingFuelKg = takeoffFuelKg - input.tripFuelKg;
	const fuelFaults = fuelReasons(fuel, input.blockFuelKg, landingFuelKg);
	const isFuelSound = fuelFaults.length === 0;
	const fuelled = (kg: number) => withFuel(fuel.index, isFuelSound ? dry : { ...dry, index: NaN }, kg);

	const limits = maximaOf(database.file.limits, input.limits);
	const maxTakeoffKg = Math.min(limits.maxTakeoffKg, input.maxTakeoffKg ?? Infinity);
	const maxLandingKg = Math.min(limits.maxLandingKg, input.maxLandingKg ?? Infinity);
	const zeroFuel = judge(balance, envelope.zeroFuel, "ZFW_CG", dry, limits.maxZeroFuelKg);
	const takeoff = judge(balance, envelope.takeoff, "TOW_CG", fuelled(takeoffFuelKg), maxTakeoffKg);
	const landing = judge(balance, envelope.landing ?? envelope.takeoff, "LW_CG", fuelled(landingFuelKg), maxLandingKg);
	const phases = { zeroFuel: zeroFuel.phase, takeoff: takeoff.phase, landing: landing.phase };
	const burn =
		isFuelSound && envelope.inFlight
			? burnBreach(balance, envelope.inFlight, fuel.index, dry, takeoffFuelKg)
			: undefined;
	const { trim, reason: noTrim } = trimFor(database, phases.takeoff);
	const TOW = maxTakeoffKg - phases.takeoff.weightKg;
	const LW = maxLandingKg - phases.landing.weightKg;
	const RAMP = limits.maxRampKg - rampKg;
	const underload = leastMargin({ ZFW: limits.maxZeroFuelKg - dry.weightKg, TOW, LW, RAMP });
	const extraFuel = leastMargin({ TOW, LW, RAMP, TANKS: fuel.capacityKg - input.blockFuelKg });

	const reasons = [
		...overMaximum("ZFW_MAX", dry.weightKg, limits.maxZeroFuelKg),
		...overMaximum("RAMP_MAX", rampKg, limits.maxRampKg),
		...overMaximum("TOW_MAX", phases.takeoff.weightKg, maxTakeoffKg),
		...overMaximum("LW_MAX", phases.landing.weightKg, maxLandingKg),
		zeroFuel.breach,
		takeoff.breach,
		landing.breach,
		burn,
		...capacityReasons(loading, payload),
		...fuelFaults,
		noTrim,
	].filter((reason) => reason !== undefined);

	return {
		zfw: roundUp(dry.weightKg),
		rampKg: roundUp(rampKg),
		tow: roundUp(phases.takeoff.weightKg),
		lw: roundUp(phases.landing.weightKg),
		indexZfw: dry.index,
		indexTow: phases.takeoff.index,
		indexLw: phases.landing.index,
		cgZfw: macPctOf(loading, dry.weightKg, dry.index),
		cgTow: phases.takeoff.macPct,
		cgLw: phases.landing.macPct,
		trim,
		underloadKg: underload.kg,
		limiting: underload.name,
		extraFuelKg: extraFuel.kg,
		extraFuelLimiting: extraFuel.name,
		blocks: [...new Set(reasons.map(({ code }) => code))],
		reasons,
		phases,
		maxRampKg: limits.maxRampKg,
		takeoffFuelKg,
		landingFuelKg,
		crew: payload.crew,
		options: payload.options,
		zones: payload.zones,
		holds: payload.holds,
		crewChangeKg: payload.crewChangeKg,
		optionsKg: payload.optionsKg,
		passengerKg: payload.passengerKg,
		cargoKg: payload.cargoKg,
		trafficLoadKg,
		perfDbVersion: version,
		forFlight,
		input,
	};
}
