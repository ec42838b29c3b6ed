import type { SheetFigures } from "@/contract/flight";

import type { ConditionsForm, SeenSheet } from "./conditions-form";

/** Which of a loadsheet's weights a form works with. */
export type SheetWeight = "towKg" | "lwKg";

/** `sheet` is the one in force or, with none, the draft. */
export type Sheets = { sheet: SheetFigures | null; draft: SheetFigures | null };

/** The loadsheet that gives the form its weight now. A final one does so unasked, and a draft once it is taken. */
export function followedSheet({ weight, seenSheet }: ConditionsForm, { sheet, draft }: Sheets) {
	if (weight) return null;
	if (!seenSheet) return sheet?.standing === "final" ? sheet : null;
	return seenSheet.isDraft ? (draft ?? sheet) : sheet;
}

export const asSeen = (sheet: SheetFigures, which: SheetWeight): SeenSheet => ({
	isDraft: sheet.recordId === null,
	kg: sheet[which],
	trim: sheet.trim,
	macPct: sheet.macPct,
});
