import type { Cg, LoadPhase } from "@/contract/loadsheet";
import { formatNumber } from "@/formats/figures";

const USUAL_DECIMALS: Cg = { macPct: 1, index: 2 };
const MOST_DECIMALS = 8;

const rounded = (value: number, decimals: number) => Math.round(value * 10 ** decimals);

/** Enough digits to tell a figure from the limit that it breaks. */
export function decimalsApart(value: number, limit: number, measure: keyof Cg) {
	let decimals = USUAL_DECIMALS[measure];
	const looksEqual = () =>
		rounded(value, decimals) === rounded(limit, decimals) || rounded(Math.abs(value - limit), decimals) === 0;
	while (decimals < MOST_DECIMALS && looksEqual()) decimals += 1;
	return decimals;
}

/** The gap between two figures as they are shown, so that a reader's subtraction agrees. */
export const shownGap = (value: number, limit: number, decimals: number) =>
	formatNumber(Math.abs(rounded(value, decimals) - rounded(limit, decimals)) / 10 ** decimals, decimals);

export function brokenSide({ inside, index, limits }: LoadPhase) {
	if (inside !== false || index === null || !limits) return null;
	return index < limits.forward.index ? "forward" : "aft";
}

/** A phase's CG and its limits, in index or %MAC. `null` where it has no CG. */
export function cgFigures(phase: LoadPhase, measure: keyof Cg) {
	const { limits, [measure]: value } = phase;
	if (value === null) return null;
	const side = brokenSide(phase);
	const decimals = limits && side ? decimalsApart(value, limits[side][measure], measure) : USUAL_DECIMALS[measure];
	const write = (figure: number) => formatNumber(figure, decimals);
	return {
		value: write(value),
		limits: limits && { forward: write(limits.forward[measure]), aft: write(limits.aft[measure]) },
	};
}
