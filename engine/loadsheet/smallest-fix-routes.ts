import type { LoadingData } from "@/contract/database";
import { type HoldPart, INFANT, type LoadsheetResult } from "@/contract/loadsheet";
import type { LoadChange } from "@/contract/records/loadsheet";

import { exceeds, roundUp, sum } from "../numbers";

import { indexPerKg } from "./balance";
import { grownUps, infants, isGrownUp } from "./laps";
import { holdChange, zoneChange } from "./load-changes";
import { byCategory } from "./payload";

/** Something that can be taken from a hold or a zone. */
type Source = {
	id: string;
	/** For passengers. */
	personKg?: number;
	/** The least that a loader can take, of so many kg or more. */
	take: (kg: number) => LoadChange[];
};

/** A way to change the load. With no `to`, it is an offload. */
export type Route = { source: Source; to?: string; indexPerKg: number; mostKg: number };

/** Passengers' bags are the last to go. */
const ORDER_OF_TAKING: HoldPart[] = ["cargo", "mail", "ballast", "baggage", "bags"];

function holdSource(loading: LoadingData, { id, partsKg }: LoadsheetResult["holds"][number], stepKg: number): Source {
	const aboard = ORDER_OF_TAKING.filter((part) => partsKg[part] > 0);
	const isOneNumber = aboard.every((part) => part === "cargo");
	function take(kg: number) {
		const taken: LoadChange[] = [];
		let wantedKg = kg;
		for (const part of aboard) {
			const pieceKg = part === "bags" ? loading.bagMassKg! : stepKg;
			const massKg = Math.min(partsKg[part], Math.max(1, roundUp(wantedKg / pieceKg)) * pieceKg);
			const amount = part === "bags" ? Math.round(massKg / pieceKg) : massKg;
			taken.push(isOneNumber ? { hold: id, massKg } : holdChange(loading, id, part, amount));
			wantedKg -= massKg;
			if (!exceeds(wantedKg, 0)) break;
		}
		return taken;
	}
	return { id, take };
}

export function holdRoutes(loading: LoadingData, { holds }: LoadsheetResult, stepKg: number) {
	const groups = (loading.holdGroups ?? []).map((group) => ({
		holds: group.holds,
		roomKg: group.maxKg - sum(holds.map(({ id, massKg }) => (group.holds.includes(id) ? massKg : 0))),
	}));
	const places = holds.map((hold, at) => ({
		hold,
		lever: indexPerKg(loading, loading.holds[at]!),
		groups: groups.filter((group) => group.holds.includes(hold.id)),
	}));
	const moves: Route[] = [];
	const offloads: Route[] = [];
	for (const from of places.filter(({ hold }) => hold.massKg > 0)) {
		const source = holdSource(loading, from.hold, stepKg);
		offloads.push({ source, indexPerKg: -from.lever, mostKg: from.hold.massKg });
		for (const to of places) {
			if (to === from) continue;
			let mostKg = Math.min(from.hold.massKg, to.hold.maxKg - to.hold.massKg);
			for (const group of to.groups) if (!from.groups.includes(group)) mostKg = Math.min(mostKg, group.roomKg);
			moves.push({ source, to: to.hold.id, indexPerKg: to.lever - from.lever, mostKg });
		}
	}
	return { moves, offloads };
}

/** Infants stay where they are, and so does an adult for each of them. */
export function seatRoutes(loading: LoadingData, { zones, input }: LoadsheetResult): Route[] {
	const places = zones.map(({ id, seats, seatsTaken }, at) => ({
		id,
		free: seats - seatsTaken,
		lever: indexPerKg(loading, loading.zones[at]!),
	}));
	const vacancies = places.filter(({ free }) => free > 0);
	const routes: Route[] = [];
	places.forEach((from, at) => {
		const seated = input.paxByZone[at]!;
		for (const [category, count] of Object.entries(byCategory(seated))) {
			const personKg = loading.passengerMassKg[category]!;
			const movable = isGrownUp(category) ? Math.min(count, grownUps(seated) - infants(seated)) : count;
			if (movable <= 0 || category === INFANT || personKg === 0) continue;
			const take = (kg: number) => [zoneChange(loading, from.id, category, Math.max(1, roundUp(kg / personKg)))];
			const source = { id: from.id, personKg, take };
			for (const to of vacancies) {
				const mostKg = Math.min(movable, to.free) * personKg;
				if (to !== from) routes.push({ source, to: to.id, indexPerKg: to.lever - from.lever, mostKg });
			}
		}
	});
	return routes;
}
