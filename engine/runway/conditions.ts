import { type Conditions, isLoose, type WindComponents } from "@/contract/conditions";
import type { DatabaseFile, RunwayTables } from "@/contract/database";
import type { InputRefusal, OutsideDataRefusal, WindRefusal } from "@/contract/refusal";

import { badInput, outOfRange } from "../input";
import { exceeds, roundUp } from "../numbers";
import type { Lookup } from "../tables/lookup";
import type { TableSet } from "../tables/table-set";
import type { Choices } from "../tables/terms";

import { isaDeviationC, pressureAltitudeFt, windComponents } from "./air";
import { checkReport, MAX_WET_DEPTH_MM } from "./codes";
import { windLimitIfDowngraded } from "./downgrade";

const STANDARD_WIND_CREDIT = { head: 0.5, tail: 1.5 };

export type WindLimits = { tailwind: Lookup; crosswind: Lookup };

/** Finds the figures that contradict each other. */
export function checkConditions(input: Conditions): InputRefusal | undefined {
	const { windKt, gustKt, condition, contaminant, depthMm } = input;
	if (typeof gustKt === "number" && gustKt < windKt)
		return badInput("gustKt", "gustBelowWind", { value: gustKt, min: windKt });
	if (condition === "contaminated") return contaminant ? checkReport(input) : badInput("contaminant", "missing");
	if (contaminant) return badInput("contaminant", "notContaminated", { value: contaminant });
	if (depthMm && depthMm > MAX_WET_DEPTH_MM)
		return badInput("depthMm", "tooDeep", { value: depthMm, max: MAX_WET_DEPTH_MM });
	return checkReport(input);
}

/** It waits until the tables are chosen, so that its refusal can name the depths that they cover. */
export const checkDepth = ({ contaminant, depthMm }: Conditions) =>
	contaminant && isLoose(contaminant) && !depthMm ? badInput("depthMm", "missing") : undefined;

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

export function selectWindLimits(
	tables: TableSet,
	section: RunwayTables,
	choices: Choices,
	isDowngraded: boolean,
): WindLimits {
	const select = (name: "maxTailwindKt" | "maxCrosswindKt") => {
		const lookup = tables.select(name, section[name], choices);
		return isDowngraded ? windLimitIfDowngraded(lookup) : lookup;
	};
	return { tailwind: select("maxTailwindKt"), crosswind: select("maxCrosswindKt") };
}

/** The limits, if the wind is within them. */
export function checkWind(
	{ tailwind, crosswind }: WindLimits,
	wind: WindComponents,
): { tailwindKt: number; crosswindKt: number } | WindRefusal | OutsideDataRefusal {
	const tailwindKt = tailwind.read();
	const crosswindKt = crosswind.read();
	if (exceeds(wind.tailwindKt, tailwindKt))
		return { refused: "TAILWIND", componentKt: wind.tailwindKt, limitKt: tailwindKt };
	if (exceeds(wind.crosswindKt, crosswindKt))
		return { refused: "CROSSWIND", componentKt: wind.crosswindKt, limitKt: crosswindKt };
	if (Number.isNaN(tailwindKt)) return tailwind.explain();
	return Number.isNaN(crosswindKt) ? crosswind.explain() : { tailwindKt, crosswindKt };
}

export function checkMinWeight({ limits: { minKg } }: DatabaseFile, weightKg: number): OutsideDataRefusal | undefined {
	if (!exceeds(minKg, weightKg)) return undefined;
	return outOfRange("limits", { variable: "weightKg", value: weightKg, min: minKg, max: null });
}
