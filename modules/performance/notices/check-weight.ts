import type { SheetFigures } from "@/contract/flight";
import type { Caution } from "@/contract/records/remarks";

import type { SeenSheet } from "../form/conditions-form";
import type { SheetWeight } from "../form/sheet-weight";

/** From these differences on, a figure is more likely mistyped than newer than the loadsheet. */
const GROSS = { weightShare: 0.01, macPct: 1 };

/** A weight copied from a sheet has been rounded up. */
const SAME_WEIGHT_KG = 1;

/** The sheet whose weight this is, and whose trim and CG therefore apply. */
export const matchOf = (sheet: SheetFigures | null, which: SheetWeight, kg: number | undefined) =>
	sheet && kg !== undefined && Math.abs(kg - sheet[which]) < SAME_WEIGHT_KG ? sheet : null;

/** Both figures, if they differ to the tenth in which they are shown. */
function moved(before: number | null, now: number | null): [number, number] | undefined {
	if (before === null || now === null) return undefined;
	return before.toFixed(1) === now.toFixed(1) ? undefined : [before, now];
}

/** What has changed in the followed sheet since the crew saw it. Only a takeoff minds its balance. */
export function checkSheetChange(seen: SeenSheet, sheet: SheetFigures, which: SheetWeight): Caution[] {
	const trim = which === "towKg" ? moved(seen.trim, sheet.trim) : undefined;
	const macPct = which === "towKg" && !trim ? moved(seen.macPct, sheet.macPct) : undefined;
	if (seen.kg === sheet[which] && !trim && !macPct) return [];
	return [{ kind: "sheetChanged", entered: seen.kg, expected: sheet[which], trim, macPct }];
}

type Weighed = {
	weightKg: number;
	typedCg: number | undefined;
	/** The sheet in force or, with none, the draft. */
	sheet: SheetFigures | null;
	matchingSheet: SheetFigures | null;
	sheetWeight: SheetWeight;
};

/** How the weight and the CG on screen stand to the flight's loadsheet. */
export function checkWeight({ weightKg, typedCg, sheet, matchingSheet, sheetWeight }: Weighed): Caution[] {
	const cautions: Caution[] = [];
	const expected = sheet?.[sheetWeight];
	if (expected !== undefined && Math.abs(weightKg - expected) >= expected * GROSS.weightShare)
		cautions.push({ kind: "weight", entered: weightKg, expected });
	if (matchingSheet?.standing === "blocked") cautions.push({ kind: "sheetBlocked", entered: weightKg, expected: null });
	const macPct = (matchingSheet ?? sheet)?.macPct ?? undefined;
	if (typedCg !== undefined && macPct !== undefined && Math.abs(typedCg - macPct) >= GROSS.macPct)
		cautions.push({ kind: "cg", entered: typedCg, expected: macPct });
	return cautions;
}
