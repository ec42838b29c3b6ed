import type { Surface } from "@/contract/conditions";
import type { InputRefusal, OutsideDataRefusal, PenaltyRefusal, Refusal } from "@/contract/refusal";
import type { Units } from "@/contract/units";
import type { Database } from "@/engine";
import { formatNumber, formatQuantity, type Rounding } from "@/formats/figures";
import { text } from "@/i18n";

import { penaltyLabel } from "./penalty-label";

const words = text.performance.refusals;
const { conditions, contaminants, fields } = text.performance;

const SURFACES: Record<Surface, string> = { ...conditions, ...contaminants };

/** A variable's name ends in its unit. A derived one may have none. */
const UNITS: [ending: RegExp, unit: string, decimals: number][] = [
	[/C$/, " °C", 1],
	[/Ft$/, " ft", 0],
	[/(Kt|^v1Sel)$/, " kt", 1],
	[/Pct$/, " %", 2],
	[/Mm$/, " mm", 1],
];

/** The database chooses some of these names, and those stand as they are. */
const named = (names: Record<string, string>, key: string) => (Object.hasOwn(names, key) && names[key]) || key;

function figureOf(variable: string, value: number, rounding: Rounding, units: Units) {
	if (variable.endsWith("Kg")) return formatQuantity(value, units.mass, rounding);
	if (variable.endsWith("M")) return formatQuantity(value, units.length, rounding);
	const [, unit = "", decimals = 3] = UNITS.find(([ending]) => ending.test(variable)) ?? [];
	return formatNumber(value, decimals, rounding).replace(/\.0+$/, "") + unit;
}

/** The value is rounded away from the range, and the range inwards, so that the two never look alike. */
function outsideData(refusal: OutsideDataRefusal, units: Units) {
	if (refusal.reason !== "range") return words.noData[refusal.reason](named(words.tables, refusal.table));
	const { variable, value, min, max } = refusal;
	const least = min === null ? "" : figureOf(variable, min, "up", units);
	const most = max === null ? "" : figureOf(variable, max, "down", units);
	const oneSided = least ? words.from(least) : words.upTo(most);
	return words.outOfRange(
		named(words.variables, variable),
		figureOf(variable, value, min !== null && value < min ? "down" : "up", units),
		least && most ? words.between(least, most) : oneSided,
	);
}

function penalty(refusal: PenaltyRefusal, database: Database) {
	const label = penaltyLabel(database, refusal.code);
	if (refusal.reason !== "surface") {
		return refusal.reason === "twice" ? words.penaltyTwice(label) : words.penaltyUnknown(refusal.code);
	}
	const allowed = refusal.allowed.map((surface) => SURFACES[surface].toLowerCase());
	return words.penaltySurface(label, allowed);
}

function input({ field, reason, value }: InputRefusal) {
	if (reason === "closed") return words.closedDetail;
	const name = named({ ...words.variables, ...fields }, field);
	return reason === "unknown" ? words.gone(name, String(value)) : words.impossible(name);
}

/** A few words, which also fit a tile of a side table. */
export function refusalTitle(refusal: Refusal): string {
	switch (refusal.refused) {
		case "INPUT":
			return refusal.reason === "closed" ? words.closed : words.input;
		case "PENALTY":
			return words.penalty;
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
			return input(refusal);
		case "PENALTY":
			return penalty(refusal, database);
		case "VMCG":
			return words.vmcgDetail(refusal.flap, knots(refusal.vrKt, "down"), knots(refusal.v1MinKt, "up"));
		case "OUTSIDE_DATA":
			return outsideData(refusal, units);
		default:
			return words.windDetail(knots(refusal.componentKt, "up"), knots(refusal.limitKt, "down"));
	}
}
