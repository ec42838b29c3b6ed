import { HOLD_PARTS, type LoadsheetResult } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import { sum } from "@/engine/numbers";
import { formatNumber, wholeIn } from "@/formats/figures";

export const PHASES = ["zeroFuel", "takeoff", "landing"] as const;
export type Phase = (typeof PHASES)[number];

export const LIMITING_WEIGHT = { ZFW: "zeroFuel", TOW: "takeoff", LW: "landing", RAMP: "ramp" } as const;

/** A figure that is already whole in `unit`. */
export const withUnit = (figure: number, unit: MassUnit) => `${formatNumber(figure)} ${unit}`;

/** A weight, rounded up, against its maximum, rounded down. */
export function againstMaximum(weightKg: number, maxKg: number, unit: MassUnit) {
	const weight = wholeIn(weightKg, unit, "up");
	const isWithin = wholeIn(weightKg - maxKg, "kg", "up") <= 0;
	// A weight on its limit is inside, and must not be shown one pound above it.
	const maximum = Math.max(wholeIn(maxKg, unit, "down"), isWithin ? weight : 0);
	return { weight, maximum, margin: maximum - weight };
}

/** The four weights that have a maximum, and the margin of the one that limits the load. */
export function weightsOf(
	{ phases: { zeroFuel, takeoff, landing }, input, ...result }: LoadsheetResult,
	unit: MassUnit,
) {
	const weights = {
		zeroFuel: againstMaximum(zeroFuel.weightKg, zeroFuel.maxKg, unit),
		ramp: againstMaximum(zeroFuel.weightKg + input.blockFuelKg, result.maxRampKg, unit),
		takeoff: againstMaximum(takeoff.weightKg, takeoff.maxKg, unit),
		landing: againstMaximum(landing.weightKg, landing.maxKg, unit),
	};
	return { ...weights, underload: weights[LIMITING_WEIGHT[result.limiting]].margin };
}

/** The most fuel that can be added, as a whole figure. A format 1 sheet does not say. */
export function extraFuelOf(result: LoadsheetResult, unit: MassUnit) {
	const { extraFuelKg, extraFuelLimiting: limiting } = result;
	if (extraFuelKg === null || limiting === null) return null;
	const extra =
		limiting === "TANKS"
			? wholeIn(extraFuelKg, unit, "down")
			: weightsOf(result, unit)[LIMITING_WEIGHT[limiting]].margin;
	return { extra, limiting };
}

/**
 * Lists masses as whole figures that add up. The running total is rounded, and each is the step that it makes,
 * so a figure that is whole in `unit` is shown as it was typed.
 */
export function stepsFrom(startKg: number, unit: MassUnit) {
	let runningKg = startKg;
	return (kg: number) => {
		const before = wholeIn(runningKg, unit, "up");
		runningKg += kg;
		return wholeIn(runningKg, unit, "up") - before;
	};
}

/** A sheet's masses as whole figures that add up. */
export function ledgerOf(result: LoadsheetResult, unit: MassUnit) {
	const dow = wholeIn(result.input.dow, unit, "up");
	const step = stepsFrom(result.input.dow, unit);
	const crewChange = step(result.crewChangeKg);
	const options = result.options.map((option) => ({ ...option, mass: step(option.massKg) }));
	const operating = dow + crewChange + sum(options.map(({ mass }) => mass));
	const holds = result.holds.map(({ id, bagCount, partsKg }) => {
		const parts = HOLD_PARTS.filter((part) => partsKg[part] > 0).map((part) => ({ part, mass: step(partsKg[part]) }));
		return { id, bagCount, parts, mass: sum(parts.map(({ mass }) => mass)) };
	});
	const inHolds = sum(holds.map(({ mass }) => mass));
	const weights = weightsOf(result, unit);
	const traffic = weights.zeroFuel.weight - operating;
	return {
		...weights,
		dow,
		crewChange,
		options,
		holds,
		inHolds,
		passengerMass: traffic - inHolds,
		traffic,
		blockFuel: weights.ramp.weight - weights.zeroFuel.weight,
		taxiFuel: weights.ramp.weight - weights.takeoff.weight,
		takeoffFuel: weights.takeoff.weight - weights.zeroFuel.weight,
		tripFuel: weights.takeoff.weight - weights.landing.weight,
	};
}

export type Ledger = ReturnType<typeof ledgerOf>;
