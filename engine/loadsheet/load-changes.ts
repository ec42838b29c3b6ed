import type { LoadingData } from "@/contract/database";
import type { LoadsheetInput } from "@/contract/loadsheet";
import type { LoadChange } from "@/contract/records/loadsheet";

import { NOISE } from "../numbers";

import { byCategory, byPart } from "./payload";

/** The input with load put on and taken off. Taking off more than is there leaves a figure that is refused. */
export function changeLoad(
	{ zones, holds }: LoadingData,
	input: LoadsheetInput,
	changes: LoadChange[],
): LoadsheetInput {
	const paxByZone = [...input.paxByZone];
	const cargoByHoldKg = [...input.cargoByHoldKg];
	for (const change of changes) {
		if ("hold" in change) {
			const at = holds.findIndex(({ id }) => id === change.hold);
			const load = cargoByHoldKg[at] ?? 0;
			const massKg = (byPart(load).cargo ?? 0) + change.massKg;
			const cargo = Math.abs(massKg) < NOISE ? 0 : massKg;
			cargoByHoldKg[at] = typeof load === "number" ? cargo : { ...load, cargo };
		} else {
			const at = zones.findIndex(({ id }) => id === change.zone);
			const counts = byCategory(paxByZone[at] ?? 0);
			paxByZone[at] = { ...counts, [change.category]: (counts[change.category] ?? 0) + change.count };
		}
	}
	return { ...input, paxByZone, cargoByHoldKg };
}
