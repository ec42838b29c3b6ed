import type { LoadingData } from "@/contract/database";
import { INFANT } from "@/contract/loadsheet";

import { sum } from "../numbers";

import { grownUps } from "./laps";

type Counts = Record<string, number>;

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

const seatsTaken = (zone: Counts) => sum(Object.values(zone)) - (zone[INFANT] ?? 0);

/**
 * Each zone's passengers once the categories in `totals` are seated anew, around those of the other categories:
 * in proportion to the free seats, and infants to the laps. No one is left out, so too many overfill the zones.
 */
export function spreadPassengers({ zones }: LoadingData, totals: Counts, others: Counts[] = []): Counts[] {
	const seats = zones.map((zone) => zone.seats);
	const seated = zones.map((_, at) =>
		Object.fromEntries(Object.entries(others[at] ?? {}).filter(([category]) => !(category in totals))),
	);
	const infantsLast = Object.entries(totals).sort(([a], [b]) => Number(a === INFANT) - Number(b === INFANT));
	for (const [category, total] of infantsLast) {
		const room = seated.map((zone, at) =>
			category === INFANT ? grownUps(zone) : Math.max(0, seats[at]! - seatsTaken(zone)),
		);
		shareOut(total, sum(room) > 0 ? room : seats).forEach((count, at) => (seated[at]![category] = count));
	}
	return seated;
}
