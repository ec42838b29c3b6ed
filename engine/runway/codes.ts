import { type Conditions, DRY_CODE, NIL_CODE, type Surface, WET_CODE } from "@/contract/conditions";
import type { InputRefusal } from "@/contract/refusal";

import { badInput } from "../input";

/** Any deeper is a contaminant. */
export const MAX_WET_DEPTH_MM = 3;
/** Compacted snow grips better at this temperature and below. */
const COLD_SNOW_C = -15;

/** The runway condition assessment matrix: each surface's lowest code, and the best that a report may give it. */
const MATRIX: Record<Surface, { least: number; best: number }> = {
	dry: { least: DRY_CODE, best: DRY_CODE },
	wet: { least: WET_CODE, best: WET_CODE },
	drySnow: { least: 3, best: WET_CODE },
	wetSnow: { least: 3, best: WET_CODE },
	standingWater: { least: 2, best: WET_CODE },
	slush: { least: 2, best: WET_CODE },
	compactSnow: { least: 3, best: 4 },
	ice: { least: 1, best: 4 },
};

type RunwaySurface = Pick<Conditions, "condition" | "contaminant">;
type RunwayState = RunwaySurface & Pick<Conditions, "depthMm" | "oatC">;

export const surfaceOf = ({ condition, contaminant }: RunwaySurface): Surface =>
	contaminant ?? (condition === "dry" ? "dry" : "wet");

/** The code of a runway that has no report. */
export function matrixCode(state: RunwayState): number {
	const surface = surfaceOf(state);
	const { least, best } = MATRIX[surface];
	if (surface === "ice") return least;
	const isAtBest = surface === "compactSnow" ? state.oatC <= COLD_SNOW_C : (state.depthMm ?? 0) <= MAX_WET_DEPTH_MM;
	return isAtBest ? best : least;
}

export const runwayCodeOf = (input: Conditions) => (input.rwycc ? Math.min(...input.rwycc) : matrixCode(input));

export const leastCodeOf = (surfaces: Surface[]) => Math.min(...surfaces.map((surface) => MATRIX[surface].least));

/** Whether tables can ever be asked about this surface at this code. */
export const canHaveCode = (surface: Surface, code: number) =>
	code <= MATRIX[surface].best && code > (surface === "dry" ? WET_CODE : NIL_CODE);

/** Only ice and compacted snow may be reported better than the matrix has them, as when they are sanded. */
export function checkReport(input: Conditions): InputRefusal | undefined {
	if (!input.rwycc) return undefined;
	const surface = surfaceOf(input);
	const value = runwayCodeOf(input);
	if (surface === "dry" && value < DRY_CODE) return badInput("rwycc", "dryDowngraded", { value, min: DRY_CODE });
	const max = surface === "ice" || surface === "compactSnow" ? MATRIX[surface].best : matrixCode(input);
	return value > max ? badInput("rwycc", "aboveSurface", { value, max }) : undefined;
}
