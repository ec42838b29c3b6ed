import { type Conditions, type Contaminant, DRY_CODE, isLoose, type Surface, WET_CODE } from "@/contract/conditions";
import type { ReportedSurface, RunwayEffect } from "@/contract/weather";
import { matrixCode, runwayCodeOf } from "@/engine";
import { writeRunwayCodes } from "@/formats/fields";

import type { ConditionsForm } from "../form/conditions-form";

export type RunwaySurface = Pick<Conditions, "condition" | "contaminant" | "depthMm">;

/** Up to this cover, a report's codes may leave a contaminant out of account. */
const PATCH_PERCENT = 25;

/** For ranking only: compacted snow counts as the warmer, worse kind, and a loose layer of unknown depth as deep. */
const RANKED_AT = { oatC: 0, depthMm: 100 };

/** The usual specific gravities, by which loose layers of different kinds are compared. */
const SPECIFIC_GRAVITY: Partial<Record<Contaminant, number>> = {
	standingWater: 1,
	slush: 0.85,
	wetSnow: 0.5,
	drySnow: 0.2,
};

/** The assessment matrix's codes for a slippery wet runway. */
export const SLIPPERY_WET_CODES: [number, number, number] = [3, 3, 3];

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

/** A layer too deep to count as wet also drags, which no code says. This is its depth as water. */
const dragOf = (surface: RunwaySurface) =>
	surface.contaminant && rankOf(surface) < WET_CODE
		? depthOf(surface) * (SPECIFIC_GRAVITY[surface.contaminant] ?? 0)
		: 0;

/** What counts of a report, the one that drags most first and then the most slippery. It is empty if any has no table. */
function countedSurfaces({ rwycc, contaminants = [] }: RunwayEffect): RunwaySurface[] {
	if (rwycc?.every((code) => code === DRY_CODE)) return [{ condition: "dry" }];
	const counted = contaminants.filter((each) => counts(each, rwycc));
	const named = counted.flatMap(({ surface, depthMm }) => (surface ? [surfaceOf(surface, depthMm)] : []));
	return named.length < counted.length
		? []
		: named.sort((a, b) => dragOf(b) - dragOf(a) || rankOf(a) - rankOf(b) || depthOf(b) - depthOf(a));
}

/** The surface that drags most and, if another is more slippery, that one too. */
export function worstSurfaces(effect: RunwayEffect): RunwaySurface[] {
	const surfaces = countedSurfaces(effect);
	const lowest = Math.min(...surfaces.map(rankOf));
	const slickest = surfaces.find((surface) => rankOf(surface) === lowest);
	return surfaces.filter((surface, at) => at === 0 || surface === slickest);
}

/** The one surface to enter, if there is one. Of two, the codes stand for the more slippery. */
export function reportedSurface(effect: RunwayEffect): RunwaySurface | null {
	const [first = null, slicker] = worstSurfaces(effect);
	return slicker && !effect.rwycc ? null : first;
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

export const isBetterThanSlippery = (entered: Conditions) =>
	matrixCode(entered) === WET_CODE && runwayCodeOf(entered) > Math.min(...SLIPPERY_WET_CODES);

/** Whether what was entered may be better than the report. Against a surface that no table names, anything may. */
export function isBetterThanReport(entered: Conditions, effect: RunwayEffect) {
	if (effect.rwycc && runwayCodeOf(entered) > Math.min(...effect.rwycc)) return true;
	const reported = reportedSurface(effect);
	if (!reported) return !effect.rwycc || !!effect.contaminants?.length;
	const atLeast = (surface: RunwaySurface) => (surface.depthMm ? surface : { ...surface, depthMm: entered.depthMm });
	return (
		rankOf(entered) > rankOf(atLeast(reported)) ||
		countedSurfaces(effect).some((surface) => dragOf(entered) < dragOf(atLeast(surface)))
	);
}
