import type { Aircraft } from "@/contract/aircraft";
import type { LoadingData } from "@/contract/database";
import type { HoldLoad, LoadsheetInput } from "@/contract/loadsheet";
import { fillOptions } from "@/engine";
import { sum } from "@/engine/numbers";
import { type ParsedField, readQuantity } from "@/formats/fields";
import { ok, readDecimal, readWholeNumber } from "@/formats/numbers";
import { text } from "@/i18n";

import { type Entries, FUELS, type HoldEntry, isSplit, type MassEntry, standardDensity, typedParts } from "./entries";
import {
	crewField,
	holdField,
	optionField,
	partLabel,
	seatLabel,
	totalField,
	totalLabel,
	zoneField,
} from "./field-names";

const words = text.weightBalance;

/** A field that keeps the sheet from being calculated. With no `message`, it is only empty. */
export type FieldFault = { field: string; label: string; message?: string };

/** A count, or a mass in kg. */
export function readAmount(entry: string | MassEntry = ""): ParsedField<number> {
	if (typeof entry === "string") return readWholeNumber(entry);
	return "kg" in entry ? ok(entry.kg) : readQuantity(entry);
}

/** Reads fields and notes their faults. A field at fault counts as nothing. */
function createReader() {
	const faults: FieldFault[] = [];
	function optional(field: string, label: string, parsed: ParsedField<number>) {
		if (parsed.state === "wrong") faults.push({ field, label, message: text.fields[parsed.problem] });
		return parsed.state === "ok" ? parsed.value : 0;
	}
	function required(field: string, label: string, parsed: ParsedField<number>, check?: Check) {
		const message = parsed.state === "ok" && check?.(parsed.value);
		if (message) faults.push({ field, label, message });
		if (parsed.state === "empty") faults.push({ field, label });
		return optional(field, label, parsed);
	}
	return { faults, optional, required };
}

type Check = (value: number) => string | false;
type Reader = ReturnType<typeof createReader>;

const aboveZero: Check = (value) => value === 0 && words.entry.aboveZero;

function readCrew({ required }: Reader, typed: Entries["crew"], { crew }: LoadingData) {
	const parsed = crew.map(({ id, inDow }) => (typed[id] === undefined ? ok(inDow) : readWholeNumber(typed[id])));
	const isNobody = sum(parsed.map((count) => (count.state === "ok" ? count.value : 1))) === 0;
	return Object.fromEntries(
		crew.map(({ id, label }, at) => [
			id,
			required(crewField(id), label, parsed[at]!, isNobody && at === 0 ? aboveZero : undefined),
		]),
	);
}

function readOptions({ faults }: Reader, chosen: Entries["options"], { options }: LoadingData) {
	const choices = fillOptions(options, chosen);
	for (const [id, { label }] of Object.entries(options ?? {})) {
		if (choices[id] === undefined) faults.push({ field: optionField(id), label });
	}
	return choices;
}

function readPassengers({ optional }: Reader, { passengers, spread }: Entries, loading: LoadingData) {
	const known = (counts: Record<string, string> = {}) =>
		Object.entries(counts).filter(([category, count]) => count !== "" && category in loading.passengerMassKg);
	// A total that can be read is in the zones already.
	for (const [category, total] of known(spread?.totals)) {
		optional(totalField(category), totalLabel(category), readWholeNumber(total));
	}
	return loading.zones.map(({ id }) => {
		const counts = known(passengers[id]).map(([category, count]): [string, number] => [
			category,
			optional(zoneField(id, category), seatLabel(id, category), readWholeNumber(count)),
		]);
		return Object.fromEntries(counts.filter(([, count]) => count > 0));
	});
}

function readHold({ optional }: Reader, id: string, entry: HoldEntry = {}): HoldLoad {
	if (!isSplit(entry)) return optional(holdField(id, "cargo"), words.hold(id), readAmount(entry.cargo));
	return Object.fromEntries(
		typedParts(entry).map((part) => [
			part,
			optional(holdField(id, part), partLabel(id, part), readAmount(entry[part])),
		]),
	);
}

function readDensity({ required }: Reader, typed: string | null, loading: LoadingData) {
	const { fuelByDensity } = loading;
	if (!fuelByDensity) return undefined;
	const [least, most] = [fuelByDensity[0]!.density, fuelByDensity.at(-1)!.density];
	const covered: Check = (density) => (density < least || density > most) && words.entry.densityRange(least, most);
	const parsed = readDecimal(typed ?? String(standardDensity(loading)));
	// The zero-fuel figures show before there is a density, and any table serves for them.
	return required("fuelDensity", words.entry.fuelDensity, parsed, covered) || least;
}

/** An empty passenger or hold field means none, and fuel has no default. Only with no faults is `input` the sheet's. */
export function readEntries(entries: Entries, aircraft: Aircraft, loading: LoadingData) {
	const reader = createReader();
	const { required, faults } = reader;
	const fuel = (field: (typeof FUELS)[number]) => required(field, words.entry[field], readAmount(entries[field]));
	const input: LoadsheetInput = {
		dow: entries.dow ? required("dow", words.entry.dow, readAmount(entries.dow), aboveZero) : aircraft.dow,
		doi: entries.doi === null ? aircraft.doi : required("doi", words.entry.doi, readDecimal(entries.doi)),
		crew: readCrew(reader, entries.crew, loading),
		options: readOptions(reader, entries.options, loading),
		paxByZone: readPassengers(reader, entries, loading),
		cargoByHoldKg: loading.holds.map(({ id }) => readHold(reader, id, entries.holds[id])),
		blockFuelKg: fuel("blockFuelKg"),
		taxiFuelKg: fuel("taxiFuelKg"),
		tripFuelKg: fuel("tripFuelKg"),
		fuelDensity: readDensity(reader, entries.fuelDensity, loading),
		maxTakeoffKg: entries.runwayLimit?.limitWeightKg,
		maxLandingKg: entries.landingLimit?.limitWeightKg,
		limits: aircraft.limits,
	};
	return { input, faults };
}

const FUEL_FIELDS: string[] = [...FUELS, "fuelDensity"];

export const onlyFuelIsEmpty = (faults: FieldFault[]) =>
	faults.every(({ field, message }) => !message && FUEL_FIELDS.includes(field));
