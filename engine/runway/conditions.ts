import { type Conditions, isLoose, type Surface, type WindComponents } from "@/contract/conditions";
import type { DatabaseFile, RunwayTables } from "@/contract/database";
import type { InputRefusal, OutsideDataRefusal, PenaltyRefusal, WindRefusal } from "@/contract/refusal";

import { badInput, outOfRange } from "../input";
import { exceeds, roundUp } from "../numbers";
import type { Lookup } from "../tables/lookup";
import type { TableSet } from "../tables/table-set";
import type { Choices } from "../tables/terms";

import { isaDeviationC, pressureAltitudeFt, windComponents } from "./air";

/** Any deeper is a contaminant. */
const MAX_WET_DEPTH_MM = 3;
const STANDARD_WIND_CREDIT = { head: 0.5, tail: 1.5 };

export type WindLimits = { tailwind: Lookup; crosswind: Lookup };

export const surfaceOf = ({ condition, contaminant }: Conditions): Surface =>
	contaminant ?? (condition === "dry" ? "dry" : "wet");

/** Finds the figures that contradict each other. */
export function checkConditions({
	windKt,
	gustKt,
	condition,
	contaminant,
	depthMm,
}: Conditions): InputRefusal | undefined {
	if (typeof gustKt === "number" && gustKt < windKt)
		return badInput("gustKt", "gustBelowWind", { value: gustKt, min: windKt });
	if (condition === "contaminated") {
		if (!contaminant) return badInput("contaminant", "missing");
		return isLoose(contaminant) && !depthMm ? badInput("depthMm", "missing") : undefined;
	}
	if (contaminant) return badInput("contaminant", "notContaminated", { value: contaminant });
	if (depthMm && depthMm > MAX_WET_DEPTH_MM)
		return badInput("depthMm", "tooDeep", { value: depthMm, max: MAX_WET_DEPTH_MM });
	return undefined;
}

/** Two items with one code are refused, since the tables give the cost of one. */
export function checkPenalties({ penalties }: DatabaseFile, input: Conditions): PenaltyRefusal | undefined {
	const codes = input.melPenalties;
	for (const code of codes) {
		if (!penalties || !Object.hasOwn(penalties, code)) return { refused: "PENALTY", code, reason: "unknown" };
		const allowed = penalties[code]?.surfaces;
		if (allowed && !allowed.includes(surfaceOf(input))) return { refused: "PENALTY", code, reason: "surface", allowed };
		if (codes.indexOf(code) !== codes.lastIndexOf(code)) return { refused: "PENALTY", code, reason: "twice" };
	}
	return undefined;
}

/** Sets the variables that takeoff and landing share. The weight goes up to a whole kg, as every limit is one. */
export function setConditions(
	tables: TableSet,
	{ windCredit = STANDARD_WIND_CREDIT }: RunwayTables,
	input: Conditions,
) {
	const wind = windComponents(input, input.runway.headingDeg);
	const pressureAltFt = pressureAltitudeFt(input.elevationFt, input.qnhHpa);
	const weightKg = roundUp(input.weightKg);
	tables.weightKg.set(weightKg);
	tables.oatC.set(input.oatC);
	tables.isaDevC.set(isaDeviationC(input.oatC, pressureAltFt));
	tables.pressureAltFt.set(pressureAltFt);
	tables.windKt.set(wind.headwindKt * windCredit.head - wind.tailwindKt * windCredit.tail);
	tables.slopePct.set(input.runway.slopePct);
	tables.depthMm.set(input.depthMm ?? 0);
	return { wind, pressureAltFt, weightKg };
}

export function selectWindLimits(tables: TableSet, section: RunwayTables, choices: Choices): WindLimits {
	return {
		tailwind: tables.select("maxTailwindKt", section.maxTailwindKt, choices),
		crosswind: tables.select("maxCrosswindKt", section.maxCrosswindKt, choices),
	};
}

export function checkWind(
	{ tailwind, crosswind }: WindLimits,
	wind: WindComponents,
): WindRefusal | OutsideDataRefusal | undefined {
	const maxTailKt = tailwind.read();
	const maxCrossKt = crosswind.read();
	if (exceeds(wind.tailwindKt, maxTailKt))
		return { refused: "TAILWIND", componentKt: wind.tailwindKt, limitKt: maxTailKt };
	if (exceeds(wind.crosswindKt, maxCrossKt))
		return { refused: "CROSSWIND", componentKt: wind.crosswindKt, limitKt: maxCrossKt };
	if (Number.isNaN(maxTailKt)) return tailwind.explain();
	return Number.isNaN(maxCrossKt) ? crosswind.explain() : undefined;
}

export function checkMinWeight({ limits: { minKg } }: DatabaseFile, weightKg: number): OutsideDataRefusal | undefined {
	if (!exceeds(minKg, weightKg)) return undefined;
	return outOfRange("limits", { variable: "weightKg", value: weightKg, min: minKg, max: null });
}
