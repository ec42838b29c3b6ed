import type { LoadingData } from "@/contract/database";
import {
	ADULT,
	type BlockReason,
	type HoldLoad,
	type HoldParts,
	INFANT,
	type LoadsheetInput,
	type LoadsheetResult,
	type ZonePassengers,
} from "@/contract/loadsheet";
import { type InputRefusal, isRefusal } from "@/contract/refusal";

import { badInput } from "../input";
import { exceeds, sum } from "../numbers";
import { chooseOptions } from "../options";

import { indexPerKg } from "./balance";

/** All that is put on the dry operating weight, but for fuel. */
type Payload = Pick<
	LoadsheetResult,
	"crew" | "options" | "zones" | "holds" | "crewChangeKg" | "optionsKg" | "passengerKg" | "cargoKg"
>;

export const byCategory = (passengers: ZonePassengers): Record<string, number> =>
	typeof passengers === "number" ? { [ADULT]: passengers } : passengers;

export const byPart = (load: HoldLoad): HoldParts => (typeof load === "number" ? { cargo: load } : load);

function checkCrew({ crew: stations }: LoadingData, { crew }: LoadsheetInput): InputRefusal | undefined {
	const stranger = Object.keys(crew).find((key) => !stations.some(({ id }) => id === key));
	if (stranger !== undefined) return badInput(`crew.${stranger}`, "unknown", { value: stranger });
	const absent = stations.find(({ id }) => !Object.hasOwn(crew, id));
	return absent && badInput(`crew.${absent.id}`, "missing");
}

/** Whether the input describes this aircraft's zones, holds and categories. */
function checkLoad(loading: LoadingData, { paxByZone, cargoByHoldKg }: LoadsheetInput): InputRefusal | undefined {
	const wrongLength = (field: string, value: number, count: number) =>
		value === count ? undefined : badInput(field, "invalid", { value, min: count, max: count });
	for (const [zone, passengers] of paxByZone.entries()) {
		if (typeof passengers === "number") continue;
		const unknown = Object.keys(passengers).find(
			(key) => passengers[key] && !Object.hasOwn(loading.passengerMassKg, key),
		);
		if (unknown !== undefined) return badInput(`paxByZone.${zone}.${unknown}`, "unknown", { value: unknown });
	}
	const unweighed = loading.bagMassKg ? -1 : cargoByHoldKg.findIndex((load) => byPart(load).bags);
	if (unweighed >= 0) return badInput(`cargoByHoldKg.${unweighed}.bags`, "unknown");
	return (
		wrongLength("paxByZone", paxByZone.length, loading.zones.length) ??
		wrongLength("cargoByHoldKg", cargoByHoldKg.length, loading.holds.length)
	);
}

function weighZone({ passengerMassKg }: LoadingData, passengers: ZonePassengers) {
	const counts = byCategory(passengers);
	let massKg = 0;
	let seatsTaken = 0;
	for (const category in counts) {
		const count = counts[category];
		if (!count) continue;
		massKg += count * passengerMassKg[category]!;
		if (category !== INFANT) seatsTaken += count;
	}
	return { massKg, seatsTaken };
}

/** The payload, and what it adds to the dry operating index. */
export function weighPayload(
	loading: LoadingData,
	input: LoadsheetInput,
): { payload: Payload; index: number } | InputRefusal {
	const chosen =
		checkCrew(loading, input) ?? checkLoad(loading, input) ?? chooseOptions(loading.options, input.options);
	if (isRefusal(chosen)) return chosen;
	const options = chosen.map(({ chosen, value: { massKg, index } }) => ({ ...chosen, massKg, index }));
	let index = sum(options.map((option) => option.index));

	const crew = loading.crew.map((station) => {
		const { id, label, inDow } = station;
		const count = input.crew[id]!;
		const changeKg = (count - inDow) * station.massKg;
		index += changeKg * indexPerKg(loading, station);
		return { id, label, count, inDow, changeKg };
	});
	const zones = loading.zones.map((zone, at) => {
		const { massKg, seatsTaken } = weighZone(loading, input.paxByZone[at]!);
		index += massKg * indexPerKg(loading, zone);
		return { id: zone.id, seats: zone.seats, seatsTaken, massKg };
	});
	const holds = loading.holds.map((hold, at) => {
		const { bags: bagCount = 0, baggage = 0, cargo = 0, mail = 0, ballast = 0 } = byPart(input.cargoByHoldKg[at]!);
		const bags = bagCount * (loading.bagMassKg ?? 0);
		const massKg = bags + baggage + cargo + mail + ballast;
		index += massKg * indexPerKg(loading, hold);
		return { id: hold.id, maxKg: hold.maxKg, massKg, bagCount, partsKg: { bags, baggage, cargo, mail, ballast } };
	});

	const totalKg = (loads: { massKg: number }[]) => sum(loads.map(({ massKg }) => massKg));
	const crewChangeKg = sum(crew.map(({ changeKg }) => changeKg));
	const [optionsKg, passengerKg, cargoKg] = [totalKg(options), totalKg(zones), totalKg(holds)];
	return { index, payload: { crew, options, zones, holds, crewChangeKg, optionsKg, passengerKg, cargoKg } };
}

/** Each crew station, zone, hold and group of holds that is outside its capacity. */
export function capacityReasons(loading: LoadingData, { crew, zones, holds }: Payload): BlockReason[] {
	const reasons: BlockReason[] = [];
	loading.crew.forEach(({ id: station, label, seats, least = 0 }, at) => {
		const { count } = crew[at]!;
		const code = "CREW_SEATS";
		if (seats !== null && count > seats) reasons.push({ code, station, label, count, side: "over", limit: seats });
		if (count < least) reasons.push({ code, station, label, count, side: "under", limit: least });
	});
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
