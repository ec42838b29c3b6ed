import { useState } from "react";

import type { LoadsheetResult } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import type { Database, Fix } from "@/engine";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

import { fixFor } from "../sheet/fix";

/** `fix` is absent where no single change clears the sheet. One that is not current is that of the keystroke before. */
export type Offer = { fix: Fix | undefined; isCurrent: boolean };

/** The smallest fix of a blocked sheet. It follows the result by a moment. */
export function useFix(database: Database, result: LoadsheetResult | null, unit: MassUnit): Offer | undefined {
	const blocked = result?.reasons.length ? result : null;
	const isSettled = useDebouncedValue(blocked) === blocked;
	const [found, setFound] = useState<{ blocked: LoadsheetResult; unit: MassUnit; fix: Fix | undefined }>();
	const isCurrent = found?.blocked === blocked && found.unit === unit;

	if (!blocked && found) setFound(undefined);
	if (blocked && isSettled && !isCurrent) setFound({ blocked, unit, fix: fixFor(database, blocked, unit) });
	return blocked && found ? { fix: found.fix, isCurrent } : undefined;
}
