import type { LoadsheetResult } from "@/contract/loadsheet";
import type { SheetState } from "@/store/useHandoff";

type Edition = { sheetId: string; edition: number };

/** The weights are not rounded, so that the other screens show the same figure in either unit. */
export function sheetState({ sheetId, edition }: Edition, result: LoadsheetResult, isFinal: boolean): SheetState {
	const { phases, reasons, trim } = result;
	const standing = isFinal ? "final" : reasons.length > 0 ? "blocked" : "preliminary";
	return { sheetId, edition, standing, towKg: phases.takeoff.weightKg, lwKg: phases.landing.weightKg, trim };
}
