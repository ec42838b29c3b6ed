import type { CgLimits, LoadingData } from "@/contract/database";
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
import { exceeds, orNull, roundDown, roundUp } from "../numbers";
import type { Lookup } from "../tables/lookup";

import { type Balance, breachOf, type CgBreach, limitsAt, macPctOf, type Moment, withFuel } from "./balance";
import { burnBreach } from "./burn";
import { lastKg } from "./curve";
import { capacityReasons, checkStations, weighPayload } from "./payload";

type MaximumCode = "ZFW_MAX" | "RAMP_MAX" | "TOW_MAX" | "LW_MAX" | "FUEL_MAX";

const overMaximum = (code: MaximumCode, kg: number, maxKg: number): BlockReason[] =>
	exceeds(kg, maxKg) ? [{ code, maxKg, overKg: kg - maxKg }] : [];

function fuelReasons(loading: LoadingData, blockFuelKg: number, landingFuelKg: number): BlockReason[] {
	const reasons = overMaximum("FUEL_MAX", blockFuelKg, lastKg(loading.fuelIndex));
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

function underloadOf({ zeroFuel, takeoff, landing }: LoadsheetResult["phases"]) {
	const margin = (limiting: LoadsheetResult["limiting"], phase: LoadPhase) => ({
		limiting,
		kg: phase.maxKg - phase.weightKg,
	});
	return [margin("ZFW", zeroFuel), margin("TOW", takeoff), margin("LW", landing)].reduce((least, next) =>
		exceeds(least.kg, next.kg) ? next : least,
	);
}

export function calculateLoadsheet(
	database: Database,
	typed: LoadsheetInput,
): LoadsheetResult | InputRefusal | OutsideDataRefusal {
	const input = readInput(loadsheetInputSchema, typed);
	if (isRefusal(input)) return input;
	const { loading, envelope, limits, version, forFlight } = database.file;
	if (!loading || !envelope) return noData("loading", "section");
	const mismatch = checkStations(loading, input);
	if (mismatch) return mismatch;

	const balance = { loading, envelope };
	const payload = weighPayload(loading, input);
	if (input.dow + payload.crewChangeKg <= 0)
		return badInput("dow", "range", { value: input.dow, min: -payload.crewChangeKg });
	const trafficLoadKg = payload.passengerKg + payload.cargoKg;
	const dry = {
		weightKg: input.dow + payload.crewChangeKg + trafficLoadKg,
		index: input.doi + payload.index,
		fuelKg: 0,
	};
	const rampKg = dry.weightKg + input.blockFuelKg;
	const takeoffFuelKg = input.blockFuelKg - input.taxiFuelKg;
	const landingFuelKg = takeoffFuelKg - input.tripFuelKg;
	const fuelFaults = fuelReasons(loading, input.blockFuelKg, landingFuelKg);
	const isFuelSound = fuelFaults.length === 0;
	const fuelled = (kg: number) => withFuel(loading, isFuelSound ? dry : { ...dry, index: NaN }, kg);

	const maxTakeoffKg = Math.min(limits.maxTakeoffKg, input.maxTakeoffKg ?? Infinity);
	const zeroFuel = judge(balance, envelope.zeroFuel, "ZFW_CG", dry, limits.maxZeroFuelKg);
	const takeoff = judge(balance, envelope.takeoff, "TOW_CG", fuelled(takeoffFuelKg), maxTakeoffKg);
	const landing = judge(balance, envelope.landing, "LW_CG", fuelled(landingFuelKg), limits.maxLandingKg);
	const phases = { zeroFuel: zeroFuel.phase, takeoff: takeoff.phase, landing: landing.phase };
	const burn =
		isFuelSound && envelope.inFlight ? burnBreach(balance, envelope.inFlight, dry, takeoffFuelKg) : undefined;
	const { trim, reason: noTrim } = trimFor(database, phases.takeoff);
	const underload = underloadOf(phases);

	const reasons = [
		...overMaximum("ZFW_MAX", dry.weightKg, limits.maxZeroFuelKg),
		...overMaximum("RAMP_MAX", rampKg, limits.maxRampKg),
		...overMaximum("TOW_MAX", phases.takeoff.weightKg, maxTakeoffKg),
		...overMaximum("LW_MAX", phases.landing.weightKg, limits.maxLandingKg),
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
		underloadKg: roundDown(underload.kg),
		limiting: underload.limiting,
		blocks: [...new Set(reasons.map(({ code }) => code))],
		reasons,
		phases,
		maxRampKg: limits.maxRampKg,
		takeoffFuelKg,
		landingFuelKg,
		zones: payload.zones,
		holds: payload.holds,
		crewChangeKg: payload.crewChangeKg,
		passengerKg: payload.passengerKg,
		cargoKg: payload.cargoKg,
		trafficLoadKg,
		perfDbVersion: version,
		forFlight,
		input,
	};
}
