import type { LoadingData } from "@/contract/database";
import type { HoldLoad, HoldPart, LoadsheetInput } from "@/contract/loadsheet";
import type { LoadChange } from "@/contract/records/loadsheet";

import { NOISE } from "../numbers";

import { byCategory, byPart } from "./payload";

/** `amount` is a count of bags, or kg of any other part. */
export const holdChange = ({ bagMassKg = 0 }: LoadingData, hold: string, part: HoldPart, amount: number): LoadChange =>
	part === "bags" ? { hold, part, count: amount, massKg: amount * bagMassKg } : { hold, part, massKg: amount };

export const zoneChange = (loading: LoadingData, zone: string, category: string, count: number): LoadChange => ({
	zone,
	category,
	count,
	massKg: count * (loading.passengerMassKg[category] ?? 0),
});

function addToHold(load: HoldLoad, part: HoldPart, amount: number): HoldLoad {
	const parts = byPart(load);
	const total = (parts[part] ?? 0) + amount;
	const left = Math.abs(total) < NOISE ? 0 : total;
	return typeof load === "number" && part === "cargo" ? left : { ...parts, [part]: left };
}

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
			cargoByHoldKg[at] = addToHold(cargoByHoldKg[at] ?? 0, change.part ?? "cargo", change.count ?? change.massKg);
		} else {
			const at = zones.findIndex(({ id }) => id === change.zone);
			const counts = byCategory(paxByZone[at] ?? 0);
			paxByZone[at] = { ...counts, [change.category]: (counts[change.category] ?? 0) + change.count };
		}
	}
	return { ...input, paxByZone, cargoByHoldKg };
}
