import { useEffect } from "react";

import type { LoadsheetResult } from "@/contract/loadsheet";
import { reportSheet, type SheetState } from "@/store/useHandoff";

/** Takeoff and Landing stay mounted, and need not follow each keystroke. */
const TYPING_PAUSE_MS = 150;

type Edition = { sheetId: string; edition: number };

/** The weights are not rounded, so that the other screens show the same figure in either unit. */
export function sheetState({ sheetId, edition }: Edition, result: LoadsheetResult, isFinal: boolean): SheetState {
	const { phases, reasons, trim } = result;
	const standing = isFinal ? "final" : reasons.length > 0 ? "blocked" : "preliminary";
	return { sheetId, edition, standing, towKg: phases.takeoff.weightKg, lwKg: phases.landing.weightKg, trim };
}

/** Keeps Takeoff and Landing told of how the sheet stands. */
export function useSheetReport(scope: string, sheet: SheetState | null) {
	useEffect(() => {
		const timer = setTimeout(() => reportSheet(scope, sheet), TYPING_PAUSE_MS);
		return () => clearTimeout(timer);
	}, [scope, sheet]);
}
