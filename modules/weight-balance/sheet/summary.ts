import type { LoadingData } from "@/contract/database";
import {
	HOLD_PARTS,
	type HoldLoad,
	type HoldPart,
	INFANT,
	type LoadsheetResult,
	type ZonePassengers,
} from "@/contract/loadsheet";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { byCategory, byPart } from "@/engine";
import { sum } from "@/engine/numbers";
import { formatNumber, formatQuantity } from "@/formats/figures";
import { text } from "@/i18n";

import { extraFuelOf, type Ledger, ledgerOf, LIMITING_WEIGHT, type Phase } from "./ledger";

// What the screen and the print-out both say of a sheet.

const words = text.weightBalance;

export const headCount = (zones: ZonePassengers[]) => sum(zones.flatMap((zone) => Object.values(byCategory(zone))));

export const seatsTaken = (zone: ZonePassengers = 0) => headCount([zone]) - (byCategory(zone)[INFANT] ?? 0);

/** `50 adults, 2 infants` */
export function describePeople(zones: ZonePassengers[]) {
	const counts = zones.map(byCategory);
	return [...new Set(counts.flatMap(Object.keys))]
		.map((category) => ({ category, count: sum(counts.map((zone) => zone[category] ?? 0)) }))
		.filter(({ count }) => count > 0)
		.map(({ category, count }) => words.people(count, category))
		.join(", ");
}

export function holdMassKg({ bagMassKg = 0 }: LoadingData, load: HoldLoad = 0) {
	const { bags = 0, ...masses } = byPart(load);
	return bags * bagMassKg + sum(Object.values(masses));
}

/** `40 bags, 300 kg cargo`, as it was entered. */
export function describeParts(load: HoldLoad, unit: MassUnit) {
	const parts = byPart(load);
	const describe = (part: HoldPart, amount: number) =>
		part === "bags" ? words.bags(amount) : `${formatQuantity(amount, unit, "nearest")} ${part}`;
	return HOLD_PARTS.flatMap((part) => (parts[part] ? describe(part, parts[part]) : [])).join(", ") || "0";
}

/** `820 (40 bags 520, cargo 300)`. A hold of cargo alone is one figure. */
export function describeHold({ mass, parts, bagCount }: Ledger["holds"][number]) {
	const split = parts.map(
		(each) => `${each.part === "bags" ? words.bags(bagCount) : each.part} ${formatNumber(each.mass)}`,
	);
	return formatNumber(mass) + (parts.some(({ part }) => part !== "cargo") ? ` (${split.join(", ")})` : "");
}

/** Each crew station and option, with what was chosen. */
export const choiceLines = ({ crew, options }: LoadsheetResult): [string, string][] => [
	...crew.map(({ label, count }): [string, string] => [label, String(count)]),
	...options.map(({ label, valueLabel }): [string, string] => [label, valueLabel]),
];

export const crewCount = ({ crew }: LoadsheetResult) => sum(crew.map(({ count }) => count));

/** The parts that any of these versions of a sheet carries. Cargo is always listed. */
export const partsAboard = (versions: LoadsheetResult[]) =>
	HOLD_PARTS.filter(
		(part) => part === "cargo" || versions.some(({ holds }) => holds.some(({ partsKg }) => partsKg[part] > 0)),
	);

type WeightLine = { label: string; mass: number; maximum?: number; isLimiting?: boolean };

/** From the load to the landing weight, in the order in which it is added up, and then the ramp weight. */
export function weightLines(result: LoadsheetResult, unit: MassUnit, parts = partsAboard([result])): WeightLine[] {
	const ledger = ledgerOf(result, unit);
	const labels = words.ledger;
	const weight = (phase: Phase | "ramp") => ({
		label: labels[phase],
		mass: ledger[phase].weight,
		maximum: ledger[phase].maximum,
		isLimiting: LIMITING_WEIGHT[result.limiting] === phase,
	});
	const inHolds = ledger.holds.flatMap((hold) => hold.parts);
	return [
		...parts.map((part) => ({
			label: words.parts[part],
			mass: sum(inHolds.map((each) => (each.part === part ? each.mass : 0))),
		})),
		{ label: words.entry.passengers, mass: ledger.passengerMass },
		{ label: labels.traffic, mass: ledger.traffic },
		{ label: labels.dow, mass: ledger.dow },
		...(result.crewChangeKg === 0 ? [] : [{ label: labels.crewChange, mass: ledger.crewChange }]),
		...ledger.options
			.filter(({ massKg }) => massKg !== 0)
			.map(({ label, valueLabel, mass }) => ({ label: `${label}: ${valueLabel}`, mass })),
		weight("zeroFuel"),
		{ label: labels.takeoffFuel, mass: ledger.takeoffFuel },
		weight("takeoff"),
		{ label: labels.tripFuel, mass: ledger.tripFuel },
		weight("landing"),
		weight("ramp"),
	];
}

export const describeDensity = (density: number) => words.entry.density(formatNumber(density, 3));

/** The fuel on the ground, which stands outside that sum. */
export function fuelLines(result: LoadsheetResult, unit: MassUnit): [string, string][] {
	const { blockFuel, taxiFuel } = ledgerOf(result, unit);
	const { fuelDensity } = result.input;
	const spare = extraFuelOf(result, unit);
	const lines: [string, string | undefined][] = [
		[words.entry.blockFuelKg, formatNumber(blockFuel)],
		[words.entry.taxiFuelKg, formatNumber(taxiFuel)],
		[words.entry.fuelDensity, fuelDensity ? describeDensity(fuelDensity) : undefined],
		[
			words.results.extraFuel,
			spare ? `${formatNumber(spare.extra)} (${words.results.limitedBy(spare.limiting)})` : undefined,
		],
	];
	return lines.filter((line): line is [string, string] => line[1] !== undefined);
}

type Operating = LoadsheetRecord["standard"];

/** Says so when a sheet's DOW or DOI is not the aircraft's own. */
export function describeOverride(used: Operating, standard: Operating, unit: MassUnit) {
	if (used.dow === standard.dow && used.doi === standard.doi) return undefined;
	return words.entry.changedFrom(formatQuantity(standard.dow, unit, "up"), String(standard.doi));
}

export const trimFigure = ({ trim }: LoadsheetResult) =>
	trim === null ? words.results.noFigure : formatNumber(trim, 1);

/** `edition 2`, or `edition 2, last-minute change 1`. */
export const sheetName = ({ edition, lastMinute }: LoadsheetRecord) =>
	text.cockpit.sheet.name({ edition, changes: lastMinute?.changes.length ?? 0 });
