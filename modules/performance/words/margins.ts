import type { LengthUnit, MassUnit } from "@/contract/units";
import { formatNumber, wholeIn } from "@/formats/figures";

type Unit = MassUnit | LengthUnit;

/** Whole figures in the unit on screen. The margin is negative past the limit. */
export type Comparison = { needed: number; limit: number; margin: number };

/**
 * Takes the margin from the rounded figures, so that the crew's own subtraction agrees with it.
 * Rounding never carries a figure across its limit: `fits` is the engine's verdict on the unrounded ones.
 */
export function compareWithLimit(needed: number, limit: number, unit: Unit, fits: boolean): Comparison {
	const most = wholeIn(limit, unit, "down");
	const whole = wholeIn(needed, unit, "up");
	const shown = fits ? Math.min(whole, most) : Math.max(whole, most + 1);
	return { needed: shown, limit: most, margin: most - shown };
}

/** A figure that is already in `unit`. */
export const quantity = (figure: number, unit: Unit) => `${formatNumber(figure)} ${unit}`;
