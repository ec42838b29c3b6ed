import type { SheetFigures } from "@/contract/flight";
import { type SheetProblem, sheetProblem } from "@/engine/flight/sheets";
import { sheetFigures } from "@/engine/flight/summarise";

import { calculateDraft } from "../loadsheet/calculate-draft";
import { sheetDraft } from "../loadsheet/draft";
import type { AircraftData } from "../useDatabase";
import { useFormInView } from "../useFormInView";

import { useLeg } from "./useLeg";
import { useSummaryStanding } from "./useStanding";

export interface LegSheet {
	/** The sheet in force or, while there is none and no conflict, the draft. */
	sheet: SheetFigures | null;
	draft: SheetFigures | null;
	problem: SheetProblem | "outdated" | null;
}

/** What a takeoff or a landing is held against. */
export function useLegSheet(aircraftData: AircraftData): LegSheet {
	const { sheets } = useLeg();
	const entries = useFormInView(sheetDraft);
	const { canChange, changes } = useSummaryStanding(sheets.inForce);
	const result = entries && aircraftData.database.file.loading && calculateDraft(entries, aircraftData).result;
	const draft = result ? sheetFigures(result, { edition: sheets.nextEdition }) : null;

	if (!sheets.inForce)
		return { sheet: sheets.conflict.length > 0 ? null : draft, draft, problem: sheetProblem(sheets) };
	const isOutdated = !canChange || changes.some(({ kind }) => kind === "offCrew");
	return { sheet: sheets.inForce.figures, draft, problem: isOutdated ? "outdated" : null };
}
