import { isRefusal } from "@/contract/refusal";
import type { TakeoffInput } from "@/contract/takeoff";
import type { MassUnit } from "@/contract/units";
import { calculateTakeoff, type Database } from "@/engine";
import { formatQuantity } from "@/formats/figures";
import { text } from "@/i18n";

import { withoutPenalty } from "../form/read-conditions";
import { celsius, joined } from "../words/figures";

const words = text.takeoff.cost;

const change = (figure: number | null, without: number | null) =>
	figure === null || without === null ? 0 : figure - without;

/** How a result differs from the same takeoff without one penalty. */
export function takeoffPenaltyCost(database: Database, input: TakeoffInput, code: string, unit: MassUnit) {
	const result = calculateTakeoff(database, input);
	if (isRefusal(result)) return undefined;
	// Auto might take another flap without it, whose limit would say nothing of the penalty.
	const without = calculateTakeoff(database, { ...withoutPenalty(input, code), flap: result.flap });
	if (isRefusal(without)) return text.results.noComparison;
	if (result.limitWeightKg === null && without.limitWeightKg !== null) return words.noLimit;

	const limitKg = change(result.limitWeightKg, without.limitWeightKg);
	const assumedC = change(result.assumedTempC, without.assumedTempC);
	const v1Kt = change(result.v1Default, without.v1Default);
	return joined([
		limitKg === 0 ? words.sameLimit : words.limit(formatQuantity(Math.abs(limitKg), unit, "up"), limitKg < 0),
		assumedC !== 0 && words.assumed(celsius(Math.abs(assumedC)), assumedC < 0),
		result.valid && result.assumedTempC === null && without.assumedTempC !== null && words.noAssumed,
		v1Kt !== 0 && words.v1(`${Math.abs(v1Kt)} kt`, v1Kt < 0),
	]);
}
