import type { LoadingData } from "@/contract/database";
import {
	ADULT,
	type BlockReason,
	INFANT,
	type LoadsheetInput,
	type LoadsheetResult,
	type ZonePassengers,
} from "@/contract/loadsheet";
import type { InputRefusal } from "@/contract/refusal";

import { badInput } from "../input";
import { exceeds, sum } from "../numbers";

import { indexChange } from "./balance";

type Payload = Pick<LoadsheetResult, "zones" | "holds" | "crewChangeKg" | "passengerKg" | "cargoKg"> & {
	/** What the crew change, the passengers and the cargo add to the dry operating index. */
	index: number;
};

export const byCategory = (passengers: ZonePassengers): Record<string, number> =>
	typeof passengers === "number" ? { [ADULT]: passengers } : passengers;

/** Whether the input describes this aircraft's zones, holds and categories. */
export function checkStations(
	loading: LoadingData,
	{ paxByZone, cargoByHoldKg }: LoadsheetInput,
): InputRefusal | undefined {
	const wrongLength = (field: string, value: number, count: number) =>
		value === count ? undefined : badInput(field, "invalid", { value, min: count, max: count });
	for (const [zone, passengers] of paxByZone.entries()) {
		if (typeof passengers === "number") continue;
		const unknown = Object.keys(passengers).find(
			(key) => passengers[key] && !Object.hasOwn(loading.passengerMassKg, key),
		);
		if (unknown !== undefined) return badInput(`paxByZone.${zone}.${unknown}`, "unknown", { value: unknown });
	}
	return (
		wrongLength("paxByZone", paxByZone.length, loading.zones.length) ??
		wrongLength("cargoByHoldKg", cargoByHoldKg.length, loading.holds.length)
	);
}

export function weighPayload(loading: LoadingData, input: LoadsheetInput): Payload {
	const crewChangeKg = (input.crew - loading.crew.inDow) * loading.crew.massKg;
	let index = indexChange(loading, crewChangeKg, loading.crew.armM);
	const zones = loading.zones.map(({ id, seats, armM }, at) => {
		const counts = byCategory(input.paxByZone[at] ?? 0);
		let massKg = 0;
		let seatsTaken = 0;
		for (const category in counts) {
			const count = counts[category];
			if (!count) continue;
			massKg += count * loading.passengerMassKg[category]!;
			if (category !== INFANT) seatsTaken += count;
		}
		index += indexChange(loading, massKg, armM);
		return { id, seats, seatsTaken, massKg };
	});
	const holds = loading.holds.map(({ id, maxKg, armM }, at) => {
		const massKg = input.cargoByHoldKg[at] ?? 0;
		index += indexChange(loading, massKg, armM);
		return { id, maxKg, massKg };
	});
	const passengerKg = sum(zones.map((zone) => zone.massKg));
	return { zones, holds, crewChangeKg, passengerKg, cargoKg: sum(input.cargoByHoldKg), index };
}

/** Each zone, hold and group of holds that is over its capacity. */
export function capacityReasons(loading: LoadingData, { zones, holds }: Payload): BlockReason[] {
	const reasons: BlockReason[] = [];
	for (const { id, seats, seatsTaken } of zones) {
		if (seatsTaken > seats) reasons.push({ code: "ZONE_SEATS", zone: id, seats, overSeats: seatsTaken - seats });
	}
	const checkHolds = (ids: string[], massKg: number, maxKg: number) => {
		if (exceeds(massKg, maxKg)) reasons.push({ code: "HOLD_MAX", holds: ids, maxKg, overKg: massKg - maxKg });
	};
	for (const { id, massKg, maxKg } of holds) checkHolds([id], massKg, maxKg);
	for (const group of loading.holdGroups ?? []) {
		checkHolds(group.holds, sum(holds.map(({ id, massKg }) => (group.holds.includes(id) ? massKg : 0))), group.maxKg);
	}
	return reasons;
}
