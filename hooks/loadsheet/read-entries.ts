import type { Aircraft } from "@/contract/aircraft";
import type { LoadingData } from "@/contract/database";
import type { LoadsheetInput } from "@/contract/loadsheet";
import { type ParsedField, readQuantity } from "@/formats/fields";
import { ok, readDecimal, readWholeNumber } from "@/formats/numbers";
import { text } from "@/i18n";

import { type Entries, FUELS, type MassEntry, NO_MASS } from "./entries";

const words = text.weightBalance;

/** A field that keeps the sheet from being calculated. With no `message`, it is only empty. */
export type FieldFault = { field: string; label: string; message?: string };

export type ParsedSheet = {
	/** A field at fault counts as nothing here, so only a reading with no faults gives the sheet. */
	input: LoadsheetInput;
	faults: FieldFault[];
};

export const zoneField = (zone: string, category?: string) => (category ? `zone/${zone}/${category}` : `zone/${zone}`);
export const holdField = (hold: string) => `hold/${hold}`;
export const seatLabel = (zone: string, category: string) => `${words.zone(zone)} ${words.category(category)}`;

const readMass = (entry: MassEntry) => ("kg" in entry ? ok(entry.kg) : readQuantity(entry));

/** An empty passenger or cargo field means none. Fuel has no default. */
export function readEntries(entries: Entries, aircraft: Aircraft, loading: LoadingData): ParsedSheet {
	const faults: FieldFault[] = [];

	function optional(field: string, label: string, parsed: ParsedField<number>) {
		if (parsed.state === "wrong") faults.push({ field, label, message: text.fields[parsed.problem] });
		return parsed.state === "ok" ? parsed.value : 0;
	}
	function required(field: "dow" | "doi" | "crew" | (typeof FUELS)[number], parsed: ParsedField<number>) {
		const label = words.entry[field];
		const isZero = parsed.state === "ok" && parsed.value === 0;
		if (parsed.state === "empty") faults.push({ field, label });
		if (isZero && (field === "dow" || field === "crew")) faults.push({ field, label, message: words.entry.aboveZero });
		return optional(field, label, parsed);
	}
	function seated(zone: string) {
		const typed = Object.entries(entries.passengers[zone] ?? {});
		const counts = typed
			.filter(([category]) => category in loading.passengerMassKg)
			.map(([category, count]): [string, number] => [
				category,
				optional(zoneField(zone, category), seatLabel(zone, category), readWholeNumber(count)),
			]);
		return Object.fromEntries(counts.filter(([, count]) => count > 0));
	}

	const input = {
		dow: entries.dow ? required("dow", readMass(entries.dow)) : aircraft.dow,
		doi: entries.doi === null ? aircraft.doi : required("doi", readDecimal(entries.doi)),
		crew: Object.fromEntries(loading.crew.map(({ id, inDow }) => [id, inDow])),
		fuelDensity: loading.fuelByDensity?.[Math.floor((loading.fuelByDensity.length - 1) / 2)]?.density,
		paxByZone: loading.zones.map(({ id }) => seated(id)),
		cargoByHoldKg: loading.holds.map(({ id }) =>
			optional(holdField(id), words.hold(id), readMass(entries.cargo[id] ?? NO_MASS)),
		),
		blockFuelKg: required("blockFuelKg", readMass(entries.blockFuelKg)),
		taxiFuelKg: required("taxiFuelKg", readMass(entries.taxiFuelKg)),
		tripFuelKg: required("tripFuelKg", readMass(entries.tripFuelKg)),
		maxTakeoffKg: entries.runwayLimit?.limitWeightKg,
	};
	return { input, faults };
}

export const onlyFuelIsEmpty = (faults: FieldFault[]) =>
	faults.every(({ field, message }) => !message && FUELS.some((fuel) => fuel === field));

const isLoad = (parsed: ParsedField<number>) => parsed.state === "wrong" || (parsed.state === "ok" && parsed.value > 0);

/** Load under a zone, category or hold that a new database has dropped. It must never vanish unseen. */
export function strayLoad({ passengers, cargo }: Entries, loading: LoadingData) {
	const hasSeats = (zone: string, category: string) =>
		category in loading.passengerMassKg && loading.zones.some(({ id }) => id === zone);
	const seats = Object.entries(passengers).flatMap(([zone, counts]) =>
		Object.entries(counts)
			.filter(([category, count]) => !hasSeats(zone, category) && isLoad(readWholeNumber(count)))
			.map(([category, count]) => ({ zone, category, count })),
	);
	const holds = Object.entries(cargo)
		.filter(([hold, mass]) => !loading.holds.some(({ id }) => id === hold) && isLoad(readMass(mass)))
		.map(([hold, mass]) => ({ hold, mass }));
	return [...seats, ...holds];
}

export type StrayLoad = ReturnType<typeof strayLoad>;

export function withoutStrays(entries: Entries, strays: StrayLoad) {
	const [passengers, cargo] = [{ ...entries.passengers }, { ...entries.cargo }];
	for (const stray of strays) {
		if ("zone" in stray) passengers[stray.zone] = { ...passengers[stray.zone], [stray.category]: "" };
		else cargo[stray.hold] = NO_MASS;
	}
	return { passengers, cargo };
}
