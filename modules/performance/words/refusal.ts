import type { Surface } from "@/contract/conditions";
import type { InputRefusal, OutsideDataRefusal, PenaltyRefusal, Refusal, RunwayBar } from "@/contract/refusal";
import type { Units } from "@/contract/units";
import type { Database } from "@/engine";
import { formatNumber, formatQuantity, type Rounding } from "@/formats/figures";
import { text } from "@/i18n";

import { penaltyLabel } from "./penalty-label";

const words = text.results.refusals;
const { conditions, contaminants } = text.performance;

const SURFACES: Record<Surface, string> = { ...conditions, ...contaminants };

/** A variable's name ends in its unit. A derived one may have none. */
const UNITS: [ending: RegExp, unit: string, decimals: number][] = [
	[/C$/, " °C", 1],
	[/Ft$/, " ft", 0],
	[/(Kt|^v1Sel)$/, " kt", 1],
	[/Pct$/, " %", 2],
	[/Mm$/, " mm", 1],
	[/Hpa$/, " hPa", 0],
];

/** The database chooses some of these names, and those stand as they are. */
const named = (names: Record<string, string>, key: string) => (Object.hasOwn(names, key) && names[key]) || key;

function figureOf(variable: string, value: number, rounding: Rounding, units: Units) {
	if (variable.endsWith("Kg")) return formatQuantity(value, units.mass, rounding);
	if (variable.endsWith("M")) return formatQuantity(value, units.length, rounding);
	const [, unit = "", decimals = 3] = UNITS.find(([ending]) => ending.test(variable)) ?? [];
	return formatNumber(value, decimals, rounding).replace(/\.0+$/, "") + unit;
}

/** Rounded inwards, so that a value outside it never looks like one of its ends. */
function rangeOf(variable: string, { min, max }: { min?: number | null; max?: number | null }, units: Units) {
	const least = typeof min === "number" && figureOf(variable, min, "up", units);
	const most = typeof max === "number" && figureOf(variable, max, "down", units);
	if (least && most) return words.between(least, most);
	return least ? words.from(least) : most && words.upTo(most);
}

function outsideData(refusal: OutsideDataRefusal, units: Units) {
	if (refusal.reason !== "range") return words.noData[refusal.reason](named(words.tables, refusal.table));
	const { variable, value, min } = refusal;
	return words.outOfRange(
		named(words.variables, variable),
		figureOf(variable, value, min !== null && value < min ? "down" : "up", units),
		rangeOf(variable, refusal, units) || "",
	);
}

function barred(what: string, { reason, allowed, leastCode }: RunwayBar) {
	const surfaces = allowed.map((surface) => SURFACES[surface].toLowerCase());
	return reason === "surface" ? words.barredSurface(what, surfaces) : words.barredCode(what, leastCode);
}

function penalty(refusal: PenaltyRefusal, database: Database) {
	const label = penaltyLabel(database, refusal.code);
	if ("allowed" in refusal) return barred(label, refusal);
	return refusal.reason === "twice" ? words.penaltyTwice(label) : words.penaltyUnknown(refusal.code);
}

function input(refusal: InputRefusal, units: Units) {
	const { field, reason, value, max } = refusal;
	const name = named(words.variables, field);
	const range = rangeOf(field, refusal, units);
	switch (reason) {
		case "closed":
			return words.closedDetail;
		case "gustBelowWind":
		case "dryDowngraded":
			return words[reason];
		case "aboveSurface":
			return words.aboveSurface(Number(max));
		case "unknown":
			return words.gone(name, String(value));
		case "missing":
			return range ? words.neededWithin(name, range) : words.needed(name);
		default:
			return range ? words.within(name, range) : words.impossible(name);
	}
}

/** A few words, which also fit a tile of a side table. */
export function refusalTitle(refusal: Refusal): string {
	switch (refusal.refused) {
		case "INPUT":
			return refusal.reason === "closed" ? words.closed : words.input;
		case "PENALTY":
			return words.penalty;
		case "OPTION":
			return words.option;
		case "NIL_BRAKING":
			return words.nilBraking;
		case "VMCG":
			return words.vmcg;
		case "OUTSIDE_DATA":
			return words.outsideData;
		default:
			return words.wind[refusal.refused];
	}
}

/** The cause, with its figure and the range. */
export function refusalDetail(refusal: Refusal, database: Database, units: Units): string {
	const knots = (value: number, rounding: Rounding) => figureOf("windKt", value, rounding, units);
	switch (refusal.refused) {
		case "INPUT":
			return input(refusal, units);
		case "PENALTY":
			return penalty(refusal, database);
		case "OPTION":
			return barred(words.chosen(refusal.option.label, refusal.option.valueLabel), refusal);
		case "NIL_BRAKING":
			return words.nilBrakingDetail;
		case "VMCG":
			return words.vmcgDetail(refusal.flap, knots(refusal.vrKt, "down"), knots(refusal.v1MinKt, "up"));
		case "OUTSIDE_DATA":
			return outsideData(refusal, units);
		default:
			return words.windDetail(knots(refusal.componentKt, "up"), knots(refusal.limitKt, "down"));
	}
}
