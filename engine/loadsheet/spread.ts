import type { LoadingData } from "@/contract/database";
import { INFANT } from "@/contract/loadsheet";

import { sum } from "../numbers";

/** Rounding the running total keeps the shares even from nose to tail, which the largest remainders would not. */
function shareOut(total: number, room: number[]): number[] {
	const whole = sum(room);
	let passed = 0;
	const reached = () => Math.round((total * passed) / whole);
	return room.map((places) => {
		const before = reached();
		passed += places;
		return reached() - before;
	});
}

/** Each zone's passengers, in proportion to its seats. `undefined` when the cabin cannot seat them. */
export function spreadPassengers({ zones }: LoadingData, totals: Record<string, number>) {
	const seats = zones.map((zone) => zone.seats);
	const seated: Record<string, number>[] = zones.map(() => ({}));
	let free = seats;
	for (const [category, total] of Object.entries(totals).filter(([, count]) => count > 0)) {
		const onLaps = category === INFANT;
		if (!onLaps && total > sum(free)) return undefined;
		const shares = shareOut(total, onLaps ? seats : free);
		shares.forEach((count, at) => (seated[at]![category] = count));
		if (!onLaps) free = free.map((places, at) => places - shares[at]!);
	}
	return seated;
}
