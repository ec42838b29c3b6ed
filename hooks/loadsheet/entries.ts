import { z } from "zod";

import type { LoadingData } from "@/contract/database";
import { ADULT, type LoadsheetInput, type ZonePassengers } from "@/contract/loadsheet";
import { type LoadsheetRecord, runwayLimitSchema } from "@/contract/records/loadsheet";
import { type MassUnit, unitsSchema } from "@/contract/units";
import { byCategory } from "@/engine";
import { type Typed, writeTyped } from "@/formats/fields";

/** Text as it was typed, or an exact figure that the app put there, which no unit may round. */
const massEntrySchema = z.union([
	z.object({ text: z.string(), unit: unitsSchema.shape.mass }),
	z.object({ kg: z.number() }),
]);

/** What a sheet's fields hold. Load goes by name and not by position, so a new database cannot shift it. */
export const entriesSchema = z.object({
	flightNo: z.string(),
	/** `null` follows the aircraft, or for the crew its database. */
	dow: massEntrySchema.nullable(),
	doi: z.string().nullable(),
	crew: z.string().nullable(),
	/** By zone, then by category. */
	passengers: z.record(z.string(), z.record(z.string(), z.string())),
	cargo: z.record(z.string(), massEntrySchema),
	blockFuelKg: massEntrySchema,
	taxiFuelKg: massEntrySchema,
	tripFuelKg: massEntrySchema,
	runwayLimit: runwayLimitSchema.nullable(),
});

export type MassEntry = z.infer<typeof massEntrySchema>;
export type Entries = z.infer<typeof entriesSchema>;
export type Edit = (change: (entries: Entries) => Partial<Entries>) => void;

export const FUELS = ["blockFuelKg", "taxiFuelKg", "tripFuelKg"] as const;

export const NO_MASS: MassEntry = { text: "", unit: "kg" };

export const BLANK: Entries = {
	flightNo: "",
	dow: null,
	doi: null,
	crew: null,
	passengers: {},
	cargo: {},
	blockFuelKg: NO_MASS,
	taxiFuelKg: NO_MASS,
	tripFuelKg: NO_MASS,
	runwayLimit: null,
};

export const asTyped = (entry: MassEntry, unit: MassUnit): Typed<MassUnit> =>
	"kg" in entry ? writeTyped(entry.kg, unit) : entry;

const countTexts = (zone: ZonePassengers = 0) =>
	Object.fromEntries(Object.entries(byCategory(zone)).map(([name, count]) => [name, count ? String(count) : ""]));

export const passengerEntries = (paxByZone: ZonePassengers[], { zones }: LoadingData): Entries["passengers"] =>
	Object.fromEntries(zones.map(({ id }, at) => [id, countTexts(paxByZone[at])]));

export function loadEntries({ paxByZone, cargoByHoldKg }: LoadsheetInput, loading: LoadingData) {
	const masses = loading.holds.map(
		({ id }, at) => [id, cargoByHoldKg[at] ? { kg: cargoByHoldKg[at] } : NO_MASS] as const,
	);
	return { passengers: passengerEntries(paxByZone, loading), cargo: Object.fromEntries(masses) };
}

/** A saved sheet as a draft. A DOW or DOI that was the aircraft's own follows the aircraft again. */
export function entriesOf(record: LoadsheetRecord, input = record.result.input): Entries {
	return {
		...loadEntries(input, record.balance.loading),
		flightNo: record.flightNo,
		dow: input.dow === record.standard.dow ? null : { kg: input.dow },
		doi: input.doi === record.standard.doi ? null : String(input.doi),
		crew: String(input.crew),
		blockFuelKg: { kg: input.blockFuelKg },
		taxiFuelKg: { kg: input.taxiFuelKg },
		tripFuelKg: { kg: input.tripFuelKg },
		runwayLimit: record.runwayLimit,
	};
}

const hasText = (text: string) => text.trim() !== "";
const hasMass = (entry: MassEntry) => "kg" in entry || hasText(entry.text);

export const isStarted = (entries: Entries) =>
	[entries.dow, entries.doi, entries.crew].some((entry) => entry !== null) ||
	[...Object.values(entries.cargo), ...FUELS.map((fuel) => entries[fuel])].some(hasMass) ||
	Object.values(entries.passengers).flatMap(Object.values).some(hasText);

export const usesCategories = (passengers: Entries["passengers"]) =>
	Object.values(passengers)
		.flatMap(Object.entries)
		.some(([category, count]) => category !== ADULT && hasText(count));
