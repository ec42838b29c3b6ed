import type { OutsideDataRefusal } from "@/contract/refusal";
import type { TakeoffResult } from "@/contract/takeoff";

import { outOfRange } from "../input";
import { clamp, exceeds, NOISE, orNull, roundDown, roundUp } from "../numbers";
import { findEdge } from "./find-edge";
import { USUAL_GAP_M_PER_KT, type V1Range } from "./v1-range";

export const NO_SPEEDS = {
	vr: null,
	v2: null,
	v1Min: null,
	v1Max: null,
	v1Bal: null,
	v1Default: null,
	v1Sel: null,
	v1FitMin: null,
	v1FitMax: null,
	todM: null,
	torM: null,
	asdM: null,
	balancedTodM: null,
	balancedAsdM: null,
	stopMarginM: null,
	overrun: null,
};

export type Speeds = Pick<TakeoffResult, keyof typeof NO_SPEEDS>;

/** The V1 with the least gap between TOD and ASD; of equals, the lowest. */
function balancedV1(range: V1Range, v1Min: number, v1Max: number): number {
	const gapAt = (v1: number) => (range.measureFrom(v1, 1) > 0 ? range.todM - range.asdM : NaN);
	const below = findEdge(v1Min, v1Max, range.guess, USUAL_GAP_M_PER_KT, gapAt);
	if (below < v1Min) return v1Min;
	const gapM = Math.abs(gapAt(below));
	if (exceeds(gapM, -gapAt(below + 1))) return range.measureFrom(below + 1, 1);
	let lowest = below;
	while (lowest > v1Min && !exceeds(gapAt(lowest - 1), gapM)) lowest--;
	return range.measureFrom(lowest, 1);
}

/** From the first V1 at which the aircraft can go, to the last at which it can stop. */
function fittingBand(range: V1Range, v1Min: number, v1Max: number, guess: number) {
	const fallM = USUAL_GAP_M_PER_KT / 2;
	// A V1 exactly on the limit fits, so it must not count as falling short.
	const shortAt = (v1: number) => (range.measureFrom(v1, 1) > 0 ? -range.goM - 2 * NOISE : NaN);
	const stopAt = (v1: number) => (range.measureFrom(v1, 1) > 0 ? range.stopM : NaN);
	const max = findEdge(v1Min, v1Max, guess, fallM, stopAt);
	return { min: range.measureFrom(findEdge(v1Min, v1Max, guess, fallM, shortAt) + 1, 1), max };
}

function overrunOf({ run, todM, goM, stopM }: V1Range): Speeds["overrun"] {
	if (Math.min(goM, stopM) >= -NOISE) return null;
	if (stopM < goM) return { distance: "asd", byM: roundUp(-stopM) };
	return { distance: goM < run.todaM - todM ? "tor" : "tod", byM: roundUp(-goM) };
}

/** The speeds and distances of a range in which some V1 fits. */
export function describeSpeeds(
	range: V1Range,
	chosenV1: number | null | undefined,
	hasTor: boolean,
): Speeds | OutsideDataRefusal {
	const v1Min = range.measureFrom(range.first, 1);
	const v1Max = range.measureFrom(range.last, -1);
	const v1Bal = balancedV1(range, v1Min, v1Max);
	range.measure(v1Bal);
	const balancedTodM = orNull(roundUp(range.todM));
	const balancedAsdM = orNull(roundUp(range.asdM));
	const band = fittingBand(range, v1Min, v1Max, v1Bal);
	const v1Default = clamp(v1Bal, band.min, band.max);

	const v1Sel = chosenV1 ?? v1Default;
	if (v1Sel < v1Min || v1Sel > v1Max)
		return outOfRange("v1", { variable: "v1Sel", value: v1Sel, min: v1Min, max: v1Max });
	if (!range.measure(v1Sel) && range.gap) return range.gap.explain();
	const asdM = orNull(roundUp(range.asdM));
	return {
		vr: roundUp(range.vrKt),
		v2: roundUp(range.v2Kt),
		v1Min,
		v1Max,
		v1Bal,
		v1Default,
		v1Sel,
		v1FitMin: orNull(band.min),
		v1FitMax: band.max,
		todM: orNull(roundUp(range.todM)),
		torM: hasTor ? roundUp(range.torM) : null,
		asdM,
		balancedTodM,
		balancedAsdM,
		stopMarginM: asdM === null ? null : roundDown(range.stopM),
		overrun: overrunOf(range),
	};
}
