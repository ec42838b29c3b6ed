import { z } from "zod";

import type { LoadingData } from "@/contract/database";
import { ADULT, HOLD_PARTS, type HoldLoad, type HoldPart, type ZonePassengers } from "@/contract/loadsheet";
import { loadChangeSchema, type LoadsheetRecord, runwayLimitSchema } from "@/contract/records/loadsheet";
import { type MassUnit, unitsSchema } from "@/contract/units";
import { byCategory, byPart } from "@/engine";
import { type Typed, writeTyped } from "@/formats/fields";

/** Text as it was typed, or an exact figure that the app put there, which no unit may round. */
export const massEntrySchema = z.union([
	z.object({ text: z.string(), unit: unitsSchema.shape.mass }),
	z.object({ kg: z.number() }),
]);

const textsSchema = z.record(z.string(), z.string());

/** By zone, then by category. */
const passengersSchema = z.record(z.string(), textsSchema);

/** A hold that is one number has only `cargo`. */
const holdEntrySchema = z
	.object({
		bags: z.string(),
		baggage: massEntrySchema,
		cargo: massEntrySchema,
		mail: massEntrySchema,
		ballast: massEntrySchema,
	})
	.partial();

const loadSchema = z.object({ passengers: passengersSchema, holds: z.record(z.string(), holdEntrySchema) });

/** What a sheet's fields hold. Load goes by name and not by position, so a new database cannot shift it. */
export const entriesSchema = loadSchema.extend({
	/** `null` follows the aircraft. */
	dow: massEntrySchema.nullable(),
	doi: z.string().nullable(),
	/** By station, and by option. One that is absent follows the database. */
	crew: textsSchema,
	options: textsSchema,
	blockFuelKg: massEntrySchema,
	taxiFuelKg: massEntrySchema,
	tripFuelKg: massEntrySchema,
	/** `null` is the database's standard density. */
	fuelDensity: z.string().nullable(),
	runwayLimit: runwayLimitSchema.nullable(),
	landingLimit: runwayLimitSchema.nullable(),
	/** The totals, by category, that the zones follow, and who was seated before them. */
	spread: z.object({ totals: textsSchema, before: passengersSchema }).nullable(),
	/** Kept for as long as the load stays as the fix left it. */
	appliedFix: z.object({ taken: z.array(loadChangeSchema), to: z.string().optional(), before: loadSchema }).nullable(),
});

export type MassEntry = z.infer<typeof massEntrySchema>;
export type HoldEntry = z.infer<typeof holdEntrySchema>;
export type Entries = z.infer<typeof entriesSchema>;
export type Change = (entries: Entries) => Partial<Entries>;

export const FUELS = ["blockFuelKg", "taxiFuelKg", "tripFuelKg"] as const;

export const NO_MASS: MassEntry = { text: "", unit: "kg" };

export const BLANK: Entries = {
	dow: null,
	doi: null,
	crew: {},
	options: {},
	passengers: {},
	holds: {},
	blockFuelKg: NO_MASS,
	taxiFuelKg: NO_MASS,
	tripFuelKg: NO_MASS,
	fuelDensity: null,
	runwayLimit: null,
	landingLimit: null,
	spread: null,
	appliedFix: null,
};

/** A sheet starts on the middle of the database's fuel tables, or on the lighter of two middles. */
export const standardDensity = ({ fuelByDensity: tables }: LoadingData) =>
	tables?.[Math.floor((tables.length - 1) / 2)]?.density;

export const asTyped = (entry: MassEntry, unit: MassUnit): Typed<MassUnit> =>
	"kg" in entry ? writeTyped(entry.kg, unit) : entry;

export const zoneEntry = (zone: ZonePassengers = 0) =>
	Object.fromEntries(Object.entries(byCategory(zone)).map(([name, count]) => [name, count ? String(count) : ""]));

const passengerEntries = (paxByZone: ZonePassengers[], { zones }: LoadingData): Entries["passengers"] =>
	Object.fromEntries(zones.map(({ id }, at) => [id, zoneEntry(paxByZone[at])]));

export function holdEntry(load: HoldLoad = 0): HoldEntry {
	const { bags, ...masses } = byPart(load);
	const aboard = Object.entries(masses).filter(([, kg]) => kg);
	return { ...Object.fromEntries(aboard.map(([part, kg]) => [part, { kg }])), ...(bags && { bags: String(bags) }) };
}

/** A saved sheet as a draft. What was the aircraft's or the database's own follows them again. */
export function entriesOf(record: LoadsheetRecord, input = record.result.input): Entries {
	const { loading } = record.balance;
	const { crew, options } = record.result;
	const { fuelDensity } = input;
	return {
		...BLANK,
		dow: input.dow === record.standard.dow ? null : { kg: input.dow },
		doi: input.doi === record.standard.doi ? null : String(input.doi),
		crew: Object.fromEntries(
			crew.filter(({ count, inDow }) => count !== inDow).map(({ id, count }) => [id, `${count}`]),
		),
		options: Object.fromEntries(options.filter(({ isDefault }) => !isDefault).map(({ id, value }) => [id, value])),
		passengers: passengerEntries(input.paxByZone, loading),
		holds: Object.fromEntries(loading.holds.map(({ id }, at) => [id, holdEntry(input.cargoByHoldKg[at])])),
		blockFuelKg: { kg: input.blockFuelKg },
		taxiFuelKg: { kg: input.taxiFuelKg },
		tripFuelKg: { kg: input.tripFuelKg },
		fuelDensity: !fuelDensity || fuelDensity === standardDensity(loading) ? null : String(fuelDensity),
		runwayLimit: record.runwayLimit,
		landingLimit: record.landingLimit ?? null,
	};
}

export const isTyped = (entry: string | MassEntry = ""): boolean =>
	typeof entry === "string" ? entry.trim() !== "" : "kg" in entry || isTyped(entry.text);

export const typedParts = (hold: HoldEntry = {}): HoldPart[] => HOLD_PARTS.filter((part) => isTyped(hold[part]));

/** Whether a hold is more than one number. */
export const isSplit = (hold?: HoldEntry) => typedParts(hold).some((part) => part !== "cargo");

const typedCounts = ({ passengers, spread }: Entries) =>
	[...Object.values(passengers), spread?.totals ?? {}].flatMap(Object.entries).filter(([, count]) => isTyped(count));

export const isStarted = (entries: Entries) =>
	[entries.dow, entries.doi, entries.fuelDensity].some((entry) => entry !== null) ||
	[entries.crew, entries.options].some((choices) => Object.keys(choices).length > 0) ||
	FUELS.some((fuel) => isTyped(entries[fuel])) ||
	Object.values(entries.holds).some((hold) => typedParts(hold).length > 0) ||
	typedCounts(entries).length > 0;

export const usesCategories = (entries: Entries) => typedCounts(entries).some(([category]) => category !== ADULT);
