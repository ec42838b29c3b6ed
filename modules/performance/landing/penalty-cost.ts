import type { BrakingDistance, LandingInput } from "@/contract/landing";
import { isRefusal } from "@/contract/refusal";
import type { LengthUnit, Units } from "@/contract/units";
import { calculateLanding, type Database } from "@/engine";
import { formatQuantity } from "@/formats/figures";
import { text } from "@/i18n";

import { withoutPenalty } from "../form/read-conditions";
import { joined } from "../words/figures";

import { chosenBraking } from "./braking";

const words = text.landing.cost;
const { noComparison } = text.results;

function distanceCost({ meters, label }: BrakingDistance, withoutM: number, unit: LengthUnit) {
	if (meters === null) return words.noData(label);
	if (meters === withoutM) return words.same(label);
	const length = formatQuantity(Math.abs(meters - withoutM), unit, "up");
	return meters > withoutM ? words.longer(length, label) : words.shorter(length, label);
}

/** How the chosen braking differs from the same landing without one penalty. */
export function landingPenaltyCost(database: Database, input: LandingInput, code: string, units: Units) {
	const result = calculateLanding(database, input);
	if (isRefusal(result)) return undefined;
	const without = calculateLanding(database, withoutPenalty(input, code));
	if (isRefusal(without)) return noComparison;
	const chosen = chosenBraking(result);
	const withoutM = chosenBraking(without)?.meters;
	if (!chosen || !withoutM) return noComparison;

	const lostKg = result.maxWeightKg === null ? 0 : (without.maxWeightKg ?? 0) - result.maxWeightKg;
	return joined([
		distanceCost(chosen, withoutM, units.length),
		lostKg > 0 && words.limit(formatQuantity(lostKg, units.mass, "up")),
	]);
}
