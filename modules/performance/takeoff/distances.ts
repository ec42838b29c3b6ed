import type { TakeoffResult } from "@/contract/takeoff";
import type { LengthUnit } from "@/contract/units";

import { type Comparison, compareWithLimit } from "../words/margins";

export type TakeoffDistance = "tod" | "tor" | "asd";

/** One distance against what the runway has for it, or `undefined` where the result has no such distance. */
export function takeoffDistance(
	result: TakeoffResult,
	distance: TakeoffDistance,
	unit: LengthUnit,
): Comparison | undefined {
	const { toraM, todaM, asdaM } = result.declared;
	const metres = result[`${distance}M`];
	if (metres === null) return undefined;
	// Without a takeoff run, the database gets no credit for a clearway.
	const availableM = { tod: result.torM === null ? toraM : todaM, tor: toraM, asd: asdaM }[distance];
	// The engine names only the worst overrun.
	const fits = result.overrun?.distance !== distance && metres <= Math.ceil(availableM);
	return compareWithLimit(metres, availableM, unit, fits);
}

/** What a manual without distances gives instead: the field length that the weight needs. */
export const requiredField = ({ requiredM, field }: TakeoffResult, unit: LengthUnit) =>
	requiredM === null || !field ? undefined : compareWithLimit(requiredM, field.lengthM, unit, true);
