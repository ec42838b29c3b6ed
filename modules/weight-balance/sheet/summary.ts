import { INFANT, type LoadsheetResult, type ZonePassengers } from "@/contract/loadsheet";
import type { LoadsheetRecord, RunwayLimit } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { byCategory } from "@/engine";
import { sum } from "@/engine/numbers";
import { formatNumber, formatQuantity } from "@/formats/figures";
import { formatUtcDateTime } from "@/formats/utc";
import { text } from "@/i18n";

import { ledgerOf, LIMITING_PHASE, type Phase } from "./ledger";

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

type WeightLine = { label: string; mass: number; maximum?: number; isLimiting?: boolean };

/** From the load to the landing weight, in the order in which it is added up. */
export function weightLines(result: LoadsheetResult, unit: MassUnit): WeightLine[] {
	const ledger = ledgerOf(result, unit);
	const labels = words.ledger;
	const weight = (phase: Phase) => ({
		label: labels[phase],
		mass: ledger[phase].weight,
		maximum: ledger[phase].maximum,
		isLimiting: LIMITING_PHASE[result.limiting] === phase,
	});
	return [
		{ label: words.entry.cargo, mass: ledger.cargo },
		{ label: words.entry.passengers, mass: ledger.passengerMass },
		{ label: labels.traffic, mass: ledger.traffic },
		{ label: labels.dow, mass: ledger.dow },
		...(result.crewChangeKg === 0 ? [] : [{ label: labels.crewChange, mass: ledger.crewChange }]),
		weight("zeroFuel"),
		{ label: labels.takeoffFuel, mass: ledger.takeoffFuel },
		weight("takeoff"),
		{ label: labels.tripFuel, mass: ledger.tripFuel },
		weight("landing"),
	];
}

/** The figures on the ground, which stand outside that sum. */
export function rampLines(result: LoadsheetResult, unit: MassUnit): [string, string][] {
	const { blockFuel, taxiFuel, ramp } = ledgerOf(result, unit);
	return [
		[words.entry.blockFuelKg, formatNumber(blockFuel)],
		[words.entry.taxiFuelKg, formatNumber(taxiFuel)],
		[words.ledger.ramp, words.ledger.ofMost(formatNumber(ramp.weight), formatNumber(ramp.maximum))],
	];
}

type Operating = LoadsheetRecord["standard"];

/** Says so when a sheet's DOW or DOI is not the aircraft's own. */
export function describeOverride(used: Operating, standard: Operating, unit: MassUnit) {
	if (used.dow === standard.dow && used.doi === standard.doi) return undefined;
	return words.entry.changedFrom(formatQuantity(standard.dow, unit, "up"), String(standard.doi));
}

export function describeLimit({ limitWeightKg, airport, runway, intersection, at }: RunwayLimit, unit: MassUnit) {
	const start = `${airport} ${runway}${intersection ? words.runwayLimit.from(intersection) : ""}`;
	return words.runwayLimit.source(formatQuantity(limitWeightKg, unit, "down"), start, formatUtcDateTime(at));
}

export const trimFigure = ({ trim }: LoadsheetResult) =>
	trim === null ? words.results.noFigure : formatNumber(trim, 1);
