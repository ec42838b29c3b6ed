import { type Conditions, DRY_CODE, isLoose, type Surface, WET_CODE } from "@/contract/conditions";
import type { ReportedSurface, RunwayEffect } from "@/contract/weather";
import { matrixCode } from "@/engine";
import { writeRunwayCodes } from "@/formats/fields";

import type { ConditionsForm } from "../form/conditions-form";

export type RunwaySurface = Pick<Conditions, "condition" | "contaminant" | "depthMm">;

/** Up to this cover, a report's codes may leave a contaminant out of account. */
const PATCH_PERCENT = 25;

/** For ranking only: compacted snow counts as the warmer, worse kind, and a loose layer of unknown depth as deep. */
const RANKED_AT = { oatC: 0, depthMm: 100 };

function surfaceOf(surface: Surface, depthMm: number | undefined): RunwaySurface {
	if (surface === "dry" || surface === "wet") return { condition: surface };
	return { condition: "contaminated", contaminant: surface, depthMm: isLoose(surface) ? depthMm : undefined };
}

const depthOf = ({ contaminant, depthMm }: RunwaySurface) =>
	contaminant && isLoose(contaminant) ? (depthMm ?? RANKED_AT.depthMm) : 0;

const rankOf = (surface: RunwaySurface) => matrixCode({ ...surface, depthMm: depthOf(surface), oatC: RANKED_AT.oatC });

/** Whether the report's own codes take account of it. */
function counts({ surface, third, percent = 100, depthMm }: ReportedSurface, rwycc: number[] | undefined) {
	if (!rwycc) return true;
	if (third && rwycc[third - 1] === DRY_CODE) return false;
	if (!surface) return true;
	return surface !== "dry" && (percent > PATCH_PERCENT || rankOf(surfaceOf(surface, depthMm)) >= Math.min(...rwycc));
}

/** The worst third's surface, or `null` where the report has none that the tables name. */
export function reportedSurface({ rwycc, contaminants = [] }: RunwayEffect): RunwaySurface | null {
	if (rwycc?.every((code) => code === DRY_CODE)) return { condition: "dry" };
	const counted = contaminants.filter((each) => counts(each, rwycc));
	const named = counted.flatMap(({ surface, depthMm }) => (surface ? [surfaceOf(surface, depthMm)] : []));
	if (named.length < counted.length) return null;
	return named.sort((a, b) => rankOf(a) - rankOf(b) || depthOf(b) - depthOf(a))[0] ?? null;
}

/** The form's fields as the report fills them. A surface that could not be read is emptied, for the crew to choose. */
export function reportedFields(effect: RunwayEffect) {
	const surface = reportedSurface(effect);
	return {
		condition: surface?.condition ?? null,
		contaminant: surface?.contaminant ?? null,
		depth: String(surface?.depthMm ?? ""),
		codes: effect.rwycc && surface?.condition !== "dry" ? writeRunwayCodes(effect.rwycc) : "",
	} satisfies Partial<ConditionsForm>;
}

/** Whether the form already has all that could be read of the report. */
export function isReportEntered(form: ConditionsForm, effect: RunwayEffect) {
	const reported = reportedFields(effect);
	return (["condition", "contaminant", "depth", "codes"] as const).every(
		(field) => !reported[field] || reported[field] === form[field],
	);
}

/** Whether what was entered may be better than the report. Against a surface that no table names, anything may. */
export function isBetterThanReport(entered: Conditions, effect: RunwayEffect) {
	const code = entered.rwycc ? Math.min(...entered.rwycc) : matrixCode(entered);
	if (effect.rwycc && code > Math.min(...effect.rwycc)) return true;
	const reported = reportedSurface(effect);
	if (!reported) return !effect.rwycc || !!effect.contaminants?.length;
	const least = reported.depthMm ? reported : { ...reported, depthMm: entered.depthMm };
	if (rankOf(entered) > rankOf(least)) return true;
	// A layer too deep to count as wet also drags, which no code says.
	return rankOf(least) < WET_CODE && depthOf(entered) < depthOf(least);
}
