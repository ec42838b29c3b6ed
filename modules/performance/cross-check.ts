import type { Caution, Remarks } from "@/contract/records/remarks";
import type { SheetState } from "@/store/useHandoff";

import type { SheetWeight } from "./form/changes";
import { type ConditionsForm, sourceSheet } from "./form/conditions-form";
import type { ParsedConditions } from "./form/read-conditions";
import type { LatestMetar } from "./latest-metar";

/** From these differences on, a figure is more likely mistyped than newer than its source. */
const GROSS = { weightShare: 0.01, oatC: 5, qnhHpa: 5 };

/** The field holds the sheet's weight rounded up. */
const SAME_WEIGHT_KG = 1;

type WeightCheck = Pick<Remarks, "sheet" | "trim"> & { cautions: Caution[] };

const matchOf = (sheet: SheetState | null, which: SheetWeight, kg: number) =>
	sheet && Math.abs(kg - sheet[which]) < SAME_WEIGHT_KG ? sheet : null;

const standingOf = (sheet: SheetState | null) =>
	sheet ? { edition: sheet.edition, standing: sheet.standing } : undefined;

/** How the weight on screen stands to the flight's loadsheet as it is now. */
export function checkWeight(
	form: ConditionsForm,
	entered: number | undefined,
	sheet: SheetState | null,
	screenWeight: SheetWeight,
): WeightCheck {
	if (entered === undefined) return { cautions: [] };
	// An immediate return is made at the takeoff weight.
	const which = form.weightFrom === "takeoff" ? "towKg" : screenWeight;

	const source = sourceSheet(form);
	const expected = sheet?.[which] ?? null;
	const matching = matchOf(sheet, which, entered);
	const origin = matching ?? source;
	const usesTrim = screenWeight === "towKg";

	const kinds: Caution["kind"][] = [];
	if (source && (!matching || (usesTrim && matching.trim !== source.trim))) kinds.push("sheetChanged");
	else if (expected !== null && Math.abs(entered - expected) >= expected * GROSS.weightShare) kinds.push("weight");
	if (origin?.standing === "blocked") kinds.push("sheetBlocked");

	return {
		sheet: standingOf(origin),
		trim: (usesTrim ? matching?.trim : null) ?? undefined,
		cautions: kinds.map((kind) => ({ kind, entered: origin?.[which] ?? entered, expected })),
	};
}

export function checkWeather({ oatC, qnhHpa }: ParsedConditions, metar: LatestMetar | undefined): Caution[] {
	const compare = (kind: Caution["kind"], gross: number, entered?: number, expected?: number): Caution[] =>
		entered !== undefined && expected !== undefined && Math.abs(entered - expected) >= gross
			? [{ kind, entered, expected }]
			: [];
	return [...compare("oat", GROSS.oatC, oatC, metar?.oatC), ...compare("qnh", GROSS.qnhHpa, qnhHpa, metar?.qnhHpa)];
}

/** An acknowledgement holds for its two figures only. */
export const isAcknowledged = (caution: Caution, acknowledged: Caution[]) =>
	acknowledged.some(
		({ kind, entered, expected }) =>
			kind === caution.kind && entered === caution.entered && expected === caution.expected,
	);
