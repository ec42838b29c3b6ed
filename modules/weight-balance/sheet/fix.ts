import type { LoadsheetResult } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import { type Database, type Fix, smallestFix } from "@/engine";
import { formatQuantity } from "@/formats/figures";
import { fromUnit } from "@/formats/units";
import { holdField, zoneField } from "@/hooks/loadsheet/read-entries";
import { text } from "@/i18n";

const words = text.weightBalance;

/** A round figure for the loader, in either unit. */
const CARGO_STEP: Record<MassUnit, number> = { kg: 10, lb: 20 };

export const fixFor = (database: Database, result: LoadsheetResult, unit: MassUnit) =>
	smallestFix(database, result, fromUnit(CARGO_STEP[unit], unit));

export function describeFix({ from, to, category, steps, massKg }: Fix, unit: MassUnit) {
	const mass = formatQuantity(massKg, unit, "nearest");
	if (to === undefined) return words.fix.offload(mass, from);
	return category ? words.fix.reseat(words.people(steps, category), from, to) : words.fix.moveCargo(mass, from, to);
}

export const fieldToEase = ({ from, category }: Fix) => (category ? zoneField(from, category) : holdField(from));
