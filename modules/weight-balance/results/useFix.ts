import type { LoadsheetResult } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import type { Database, Fix } from "@/engine";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

import { fixFor } from "../sheet/fix";

/** `fix` is absent where no single change clears the sheet. */
export type Offer = { fix: Fix | undefined };

/** The smallest fix of a blocked sheet. It is expensive, so there is no offer until the typing has paused. */
export function useFix(database: Database, blocked: LoadsheetResult | null, unit: MassUnit): Offer | undefined {
	const isPaused = useDebouncedValue(blocked) === blocked;
	return blocked && isPaused ? { fix: fixFor(database, blocked, unit) } : undefined;
}
