import type { Tone } from "@/constants/palettes";
import type { TakeoffResult } from "@/contract/takeoff";
import type { LengthUnit } from "@/contract/units";
import { clamp } from "@/engine/numbers";
import { text } from "@/i18n";

import { quantity } from "../../words/margins";
import { takeoffDistance } from "../distances";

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
		balanced: v1Bal,
		validMin: (hasObstacles ? v1Default : v1FitMin) ?? v1,
		validMax: v1FitMax ?? v1,
	};
}

/** How far along the track a speed lies, from 0 to 1. */
export const shareOf = (speed: number, { min, max }: V1Range) =>
	max > min ? clamp((speed - min) / (max - min), 0, 1) : 0.5;

export const speedAt = (share: number, { min, max }: V1Range) => Math.round(min + share * (max - min));

export type SliderMessage = { words: string; tone: Tone };

export function messageOf(
	result: TakeoffResult | null,
	range: V1Range | undefined,
	wasReset: boolean,
	unit: LengthUnit,
): SliderMessage {
	if (!result || !range) return { words: result ? words.overweight : words.waiting, tone: "muted" };
	const { overrun, invalidReason } = result;
	if (overrun) {
		const distance = text.diagram.takeoff.distances[overrun.distance];
		const margin = takeoffDistance(result, overrun.distance, unit)?.margin ?? 0;
		return { words: words.doesNotFit(distance, quantity(-margin, unit)), tone: "danger" };
	}
	if (invalidReason === "v1BelowDefault") return { words: words.belowDefault(range.validMin), tone: "danger" };
	if (wasReset) return { words: words.reset(range.v1), tone: "caution" };
	return { words: words.fits(range.validMin, range.validMax), tone: "muted" };
}
