import type { Conditions } from "@/contract/conditions";
import type { Refusal } from "@/contract/refusal";

import type { Database } from "../database/database";
import { exceeds, finiteOrNull, roundDown, roundUp } from "../numbers";
import type { Lookup } from "../tables/lookup";

type Range = { min: number; max: number };

/** The ways to an answer, such as one for each flap. Each lists all the look-ups that it needs. */
export type Routes = Lookup[][];

const FOLLOW_OAT = ["oatC", "tempC", "isaDevC"];

const common = (ranges: Range[]): Range => ({
	min: Math.max(...ranges.map(({ min }) => min)),
	max: Math.min(...ranges.map(({ max }) => max)),
});

/** The values of a variable that the axes of all these look-ups cover. */
export const rangeOf = (lookups: Lookup[], variable: string): Range =>
	common(lookups.flatMap((lookup) => lookup.axes().filter((axis) => axis.variable.name === variable)));

/** `isaC` is the standard temperature at the airport. */
function oatRangeOf(lookups: Lookup[], isaC: number): Range {
	const { min, max } = rangeOf(lookups, "isaDevC");
	const byDeviation = { min: roundUp(isaC + min), max: roundDown(isaC + max) };
	return common([rangeOf(lookups, "oatC"), rangeOf(lookups, "tempC"), byDeviation]);
}

/** From the least to the most that any of the routes covers. */
function widest(routes: Routes, rangeOfRoute: (lookups: Lookup[]) => Range): Range | undefined {
	const ranges = routes
		.filter((lookups) => lookups.every(({ hasBase }) => hasBase))
		.map(rangeOfRoute)
		.filter(({ min, max }) => min <= max);
	if (ranges.length === 0) return undefined;
	return { min: Math.min(...ranges.map(({ min }) => min)), max: Math.max(...ranges.map(({ max }) => max)) };
}

/**
 * The first table to fail may cover more than the others do, and a crew that kept within its range would be refused
 * again. So a refusal names the range that all of them cover, and names the OAT for any temperature that follows it.
 */
export function withTrueRange(
	refusal: Refusal,
	{ file, tables }: Database,
	input: Conditions,
	routes: Routes,
): Refusal {
	if (refusal.refused === "INPUT" && refusal.field === "depthMm") {
		const depths = widest(routes, (lookups) => rangeOf(lookups, "depthMm"));
		return depths && Number.isFinite(depths.max)
			? { ...refusal, min: Math.max(0, depths.min), max: depths.max }
			: refusal;
	}
	if (refusal.refused !== "OUTSIDE_DATA" || refusal.reason !== "range") return refusal;

	const isOat = FOLLOW_OAT.includes(refusal.variable);
	const { variable, value } = isOat ? { variable: "oatC", value: input.oatC } : refusal;
	const range = widest(routes, (lookups) => {
		if (isOat) return oatRangeOf(lookups, input.oatC - tables.isaDevC.value);
		const floor = { min: variable === "weightKg" ? file.limits.minKg : -Infinity, max: Infinity };
		return common([rangeOf(lookups, variable), floor]);
	});
	// Otherwise the cause lies elsewhere, as with an assumed temperature, and the table's own range says more.
	if (!range || !(exceeds(value, range.max) || exceeds(range.min, value))) return refusal;
	return { ...refusal, variable, value, min: finiteOrNull(range.min), max: finiteOrNull(range.max) };
}
