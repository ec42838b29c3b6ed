import type { Tone } from "@/constants/palettes";
import type { TakeoffResult } from "@/contract/takeoff";
import type { LengthUnit } from "@/contract/units";
import { clamp } from "@/engine/numbers";
import { formatQuantity } from "@/formats/figures";
import { text } from "@/i18n";

const words = text.diagram.slider;

/** In whole knots. */
export type V1Range = {
	min: number;
	max: number;
	v1: number;
	balanced: number | null;
	validMin: number;
	validMax: number;
};

/** There is none without a result, or when the aircraft is overweight. */
export function v1RangeOf(result: TakeoffResult | null): V1Range | undefined {
	if (!result) return undefined;
	const { v1Min: min, v1Max: max, v1Sel: v1, v1Bal, v1Default, v1FitMin, v1FitMax } = result;
	if (min === null || max === null || v1 === null) return undefined;
	const hasObstacles = Boolean(result.input.runway.obstacles?.length);
	return {
		min,
		max,
		v1,
		// Without distances there is nothing to balance.
		balanced: result.hasDistances ? v1Bal : null,
		validMin: (hasObstacles ? v1Default : v1FitMin) ?? v1,
		validMax: v1FitMax ?? v1,
	};
}

/** How far along the track a speed lies, from 0 to 1. */
export const shareOf = (speed: number, { min, max }: V1Range) =>
	max > min ? clamp((speed - min) / (max - min), 0, 1) : 0.5;

export const speedAt = (share: number, { min, max }: V1Range) => Math.round(min + share * (max - min));

export type Verdict = { words: string; tone: Tone };

export function verdictOf(
	result: TakeoffResult | null,
	range: V1Range | undefined,
	wasReset: boolean,
	unit: LengthUnit,
): Verdict {
	if (!result || !range) return { words: result ? words.overweight : words.waiting, tone: "muted" };
	const { overrun, invalidReason, hasDistances } = result;
	if (!hasDistances) return { words: words.fixed, tone: "muted" };
	if (overrun) {
		const distance = text.diagram.takeoff.distances[overrun.distance];
		return { words: words.doesNotFit(distance, formatQuantity(overrun.byM, unit, "up")), tone: "danger" };
	}
	if (invalidReason === "v1BelowDefault") return { words: words.belowDefault(range.validMin), tone: "danger" };
	if (wasReset) return { words: words.reset(range.v1), tone: "caution" };
	return { words: words.fits(range.validMin, range.validMax), tone: "muted" };
}
