import type { Curve, LoadingData } from "@/contract/database";
import type { InputRefusal, OutsideDataRefusal } from "@/contract/refusal";

import { badInput, outOfRange } from "../input";
import { exceeds } from "../numbers";

import { lastKg } from "./curve";

export type FuelTable = { index: Curve; capacityKg: number };

/** The table nearest to the density, the lighter of two. The tanks hold a volume, so less of a lighter fuel. */
export function fuelTable(
	{ fuelIndex = [], fuelByDensity }: LoadingData,
	density: number | null | undefined,
): FuelTable | InputRefusal | OutsideDataRefusal {
	if (!fuelByDensity) return { index: fuelIndex, capacityKg: lastKg(fuelIndex) };
	if (typeof density !== "number") return badInput("fuelDensity", "missing");
	const min = fuelByDensity[0]!.density;
	const max = fuelByDensity[fuelByDensity.length - 1]!.density;
	if (exceeds(min, density) || exceeds(density, max))
		return outOfRange("fuelByDensity", { variable: "fuelDensity", value: density, min, max });
	const nearest = fuelByDensity.reduce((best, next) =>
		exceeds(Math.abs(best.density - density), Math.abs(next.density - density)) ? next : best,
	);
	return { index: nearest.index, capacityKg: lastKg(nearest.index) * Math.min(1, density / nearest.density) };
}
