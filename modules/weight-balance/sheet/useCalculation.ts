import type { MassUnit } from "@/contract/units";
import type { Fix } from "@/engine";
import { isBlocked } from "@/engine/loadsheet/laps";
import { calculateDraft } from "@/hooks/loadsheet/calculate-draft";
import type { Entries } from "@/hooks/loadsheet/entries";
import type { AircraftData } from "@/hooks/useDatabase";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

import { fixFor } from "./fix";

/** `fix` is absent where no single change clears the sheet. */
export type Offer = { fix: Fix | undefined };

/** The smallest fix of a blocked sheet is expensive, so there is no `offer` until the typing has paused. */
export function useCalculation(entries: Entries, aircraftData: AircraftData, unit: MassUnit) {
	const calculation = calculateDraft(entries, aircraftData);
	const blocked = calculation.result && isBlocked(calculation.result) ? calculation.result : null;
	const isPaused = useDebouncedValue(blocked && entries) === entries;
	const offer: Offer | null = blocked && isPaused ? { fix: fixFor(aircraftData.database, blocked, unit) } : null;
	return { calculation, blocked, offer };
}
