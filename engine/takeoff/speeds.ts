import type { OutsideDataRefusal } from "@/contract/refusal";
import type { TakeoffResult } from "@/contract/takeoff";

import { findEdge } from "../find-edge";
import { noData, outOfRange } from "../input";
import { clamp, exceeds, NOISE, roundDown, roundUp } from "../numbers";

import { type Distances, USUAL_GAP_M_PER_KT, type V1Range } from "./v1-range";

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

/** The distances at the first V1 that has data, from `v1` upwards or downwards. */
type Measure = (v1: number, step: 1 | -1) => Distances | undefined;

/** The searches below cross the same few knots, so each is measured once. */
function measureOnce(range: V1Range): Measure {
	const { first, last } = range;
	const known = new Array<Distances | undefined>(last - first + 1);
	return (v1, step) => {
		// The ends of the range are where every distance has data, the TOR included.
		const askTor = v1 === first || v1 === last ? "always" : "withClearway";
		for (let at = v1; at >= first && at <= last; at += step) {
			const distances = (known[at - first] ??= range.measure(at, askTor));
			if (distances) return distances;
		}
		return undefined;
	};
}

const gapM = (at: Distances | undefined) => (at ? at.todM - at.asdM : NaN);

/** The V1 with the least gap between TOD and ASD; of equals, the lowest. */
function balanced(measure: Measure, lowest: Distances, v1Max: number, guess: number): Distances {
	const edge = findEdge(lowest.v1, v1Max, guess, USUAL_GAP_M_PER_KT, (v1) => gapM(measure(v1, 1)));
	let below = measure(edge, -1) ?? lowest;
	const above = measure(edge + 1, 1);
	if (above && exceeds(gapM(below), -gapM(above)) && edge >= lowest.v1) return above;
	for (
		let next = measure(below.v1 - 1, -1);
		next && !exceeds(gapM(next), gapM(below));
		next = measure(next.v1 - 1, -1)
	) {
		below = next;
	}
	return below;
}

/** From the first V1 at which the aircraft can go, to the last at which it can stop. */
function fittingBand(measure: Measure, v1Min: number, v1Max: number, guess: number) {
	const fallM = USUAL_GAP_M_PER_KT / 2;
	// A V1 exactly on the limit fits, so it must not count as falling short.
	const lastShort = findEdge(v1Min, v1Max, guess, fallM, (v1) => -(measure(v1, 1)?.goM ?? NaN) - 2 * NOISE);
	return {
		min: measure(lastShort + 1, 1)?.v1 ?? v1Max,
		max: Math.max(
			v1Min,
			findEdge(v1Min, v1Max, guess, fallM, (v1) => measure(v1, 1)?.stopM ?? NaN),
		),
	};
}

function overrunOf({ todM, goM, stopM }: Distances, todaM: number): Speeds["overrun"] {
	if (goM >= -NOISE && stopM >= -NOISE) return null;
	if (stopM < goM) return { distance: "asd", byM: roundUp(-stopM) };
	return { distance: goM < todaM - todM ? "tor" : "tod", byM: roundUp(-goM) };
}

const metres = (distanceM: number) => (distanceM > 0 ? roundUp(distanceM) : null);

/** The speeds and distances of a range in which some V1 fits. */
export function describeSpeeds(range: V1Range, chosenV1: number | null | undefined): Speeds | OutsideDataRefusal {
	const measure = measureOnce(range);
	const lowest = measure(range.first, 1)!;
	const v1Min = lowest.v1;
	const v1Max = measure(range.last, -1)!.v1;
	const balance = balanced(measure, lowest, v1Max, range.guess);
	const band = fittingBand(measure, v1Min, v1Max, balance.v1);
	const v1Default = clamp(balance.v1, band.min, band.max);

	const v1Sel = chosenV1 ?? v1Default;
	if (v1Sel < v1Min || v1Sel > v1Max)
		return outOfRange("v1", { variable: "v1Sel", value: v1Sel, min: v1Min, max: v1Max });
	const chosen = range.measure(v1Sel, "always");
	if (!chosen) return noData("v1", "blank");
	return {
		vr: roundUp(range.vrKt),
		v2: roundUp(range.v2Kt),
		v1Min,
		v1Max,
		v1Bal: balance.v1,
		v1Default,
		v1Sel,
		v1FitMin: band.min,
		v1FitMax: band.max,
		todM: metres(chosen.todM),
		torM: metres(chosen.torM),
		asdM: metres(chosen.asdM),
		balancedTodM: metres(balance.todM),
		balancedAsdM: metres(balance.asdM),
		stopMarginM: chosen.asdM > 0 ? roundDown(chosen.stopM) : null,
		overrun: overrunOf(chosen, range.run.todaM),
	};
}
