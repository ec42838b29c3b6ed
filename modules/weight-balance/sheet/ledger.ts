import type { LoadsheetResult } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import { formatNumber, wholeIn } from "@/formats/figures";

export const PHASES = ["zeroFuel", "takeoff", "landing"] as const;
export type Phase = (typeof PHASES)[number];

export const LIMITING_PHASE = { ZFW: "zeroFuel", TOW: "takeoff", LW: "landing" } as const;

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

/**
 * A sheet's masses as whole figures that add up. The running total is rounded, and each line is the step
 * that it makes, so a figure that is whole in `unit` is shown as it was typed.
 */
export function ledgerOf(result: LoadsheetResult, unit: MassUnit) {
	const { input, phases } = result;
	const whole = (kg: number) => wholeIn(kg, unit, "up");
	const dow = whole(input.dow);
	let runningKg = input.dow;
	function step(kg: number) {
		const before = whole(runningKg);
		runningKg += kg;
		return whole(runningKg) - before;
	}

	const crewChange = step(result.crewChangeKg);
	const holds = result.holds.map(({ id, massKg }) => ({ id, mass: step(massKg) }));
	const cargo = holds.reduce((sum, { mass }) => sum + mass, 0);
	const [zeroFuel, takeoff, landing] = [phases.zeroFuel, phases.takeoff, phases.landing];
	const weights = {
		zeroFuel: againstMaximum(zeroFuel.weightKg, zeroFuel.maxKg, unit),
		ramp: againstMaximum(zeroFuel.weightKg + input.blockFuelKg, result.maxRampKg, unit),
		takeoff: againstMaximum(takeoff.weightKg, takeoff.maxKg, unit),
		landing: againstMaximum(landing.weightKg, landing.maxKg, unit),
	};
	const traffic = weights.zeroFuel.weight - dow - crewChange;
	return {
		...weights,
		dow,
		crewChange,
		holds,
		cargo,
		passengerMass: traffic - cargo,
		traffic,
		blockFuel: weights.ramp.weight - weights.zeroFuel.weight,
		taxiFuel: weights.ramp.weight - weights.takeoff.weight,
		takeoffFuel: weights.takeoff.weight - weights.zeroFuel.weight,
		tripFuel: weights.takeoff.weight - weights.landing.weight,
		underload: Math.min(...PHASES.map((phase) => weights[phase].margin)),
	};
}
