import type { CgLimits, DatabaseFile } from "@/contract/database";
import type { ChartPoint, LoadsheetResult } from "@/contract/loadsheet";
import { isRefusal } from "@/contract/refusal";

import { type Balance, edgeAt, macPctOf, withFuel } from "./balance";
import { ENVELOPE_PHASES, heaviestKg, lightestKg, risingWithin } from "./curve";
import { fuelTable } from "./fuel";

export type EnvelopeOutline = { phase: (typeof ENVELOPE_PHASES)[number]; points: ChartPoint[] };

/** A database, or the part of one that a saved sheet keeps. */
type Charted = { file: Pick<DatabaseFile, "loading" | "envelope"> };

/** A small fraction of a pixel on any chart. */
const MAX_SAG_MAC_PCT = 0.002;

/** A line that is straight in index curves in %MAC, so each stretch is halved until a chord follows it. */
function trace(weightsKg: number[], macPctAt: (weightKg: number) => number): ChartPoint[] {
	const pointAt = (weightKg: number) => ({ weightKg, macPct: macPctAt(weightKg) });
	const between = (from: ChartPoint, to: ChartPoint): ChartPoint[] => {
		const middle = pointAt((from.weightKg + to.weightKg) / 2);
		const sags = Math.abs(middle.macPct - (from.macPct + to.macPct) / 2) > MAX_SAG_MAC_PCT;
		return sags && to.weightKg - from.weightKg > 1 ? [...between(from, middle), middle, ...between(middle, to)] : [];
	};
	return weightsKg
		.map(pointAt)
		.flatMap((point, at, all) => (at === 0 ? [point] : [...between(all[at - 1]!, point), point]));
}

function outline(balance: Balance, limits: CgLimits, throughKg: number[]): ChartPoint[] {
	const [min, max] = [lightestKg(limits), heaviestKg(limits)];
	const edge = (curve: CgLimits["aft"]) =>
		trace(
			risingWithin([min, max, ...curve.map(([kg]) => kg), ...throughKg], min, max),
			(kg) => edgeAt(balance, curve, kg).macPct,
		);
	const forward = edge(limits.forward);
	return [...forward, ...edge(limits.aft).reverse(), ...forward.slice(0, 1)];
}

/**
 * Each envelope as a closed line: up its forward edge and down its aft one.
 * The edges are exact at the weights in `throughKg`, so a point at one is drawn inside exactly when it is inside.
 */
export function envelopeOutlines(
	{ file: { loading, envelope } }: Charted,
	throughKg: number[] = [],
): EnvelopeOutline[] {
	if (!loading || !envelope) return [];
	return ENVELOPE_PHASES.flatMap((phase) => {
		const limits = envelope[phase];
		return limits ? { phase, points: outline({ loading, envelope }, limits, throughKg) } : [];
	});
}

/** The CG from takeoff, through the landing, to empty tanks. Empty when the fuel figures are impossible. */
export function burnPath({ file: { loading } }: Charted, sheet: LoadsheetResult): ChartPoint[] {
	if (!loading || sheet.cgTow === null) return [];
	const fuel = fuelTable(loading, sheet.input.fuelDensity);
	if (isRefusal(fuel)) return [];
	const dry = { weightKg: sheet.phases.zeroFuel.weightKg, index: sheet.indexZfw, fuelKg: 0 };
	const bendsKg = [sheet.takeoffFuelKg, sheet.landingFuelKg, ...fuel.index.map(([kg]) => kg)];
	const weightsKg = risingWithin(bendsKg, 0, sheet.takeoffFuelKg).map((kg) => dry.weightKg + kg);
	return trace(weightsKg, (kg) => macPctOf(loading, kg, withFuel(fuel.index, dry, kg - dry.weightKg).index)).reverse();
}
