import type { LoadsheetResult } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import { type Database, type Fix, smallestFix } from "@/engine";
import { formatQuantity } from "@/formats/figures";
import { fromUnit } from "@/formats/units";
import { holdField, zoneField } from "@/hooks/loadsheet/field-names";
import { text } from "@/i18n";

const words = text.weightBalance;

/** A round figure for the loader, in either unit. */
const CARGO_STEP: Record<MassUnit, number> = { kg: 10, lb: 20 };

export const fixFor = (database: Database, result: LoadsheetResult, unit: MassUnit) =>
	smallestFix(database, result, fromUnit(CARGO_STEP[unit], unit));

export function describeFix({ taken, to }: Pick<Fix, "taken" | "to">, unit: MassUnit) {
	const first = taken[0]!;
	if ("zone" in first) return words.fix.reseat(words.people(first.count, first.category), first.zone, to ?? "");
	const amounts = taken.map((line) => {
		const mass = formatQuantity(line.massKg, unit, "nearest");
		if (line.count) return words.bags(line.count);
		return "hold" in line && line.part ? words.fix.massOf(mass, line.part) : mass;
	});
	return to === undefined ? words.fix.offload(amounts, first.hold) : words.fix.move(amounts, first.hold, to);
}

export const fieldsToEase = ({ taken }: Fix) =>
	taken.map((line) => ("hold" in line ? holdField(line.hold, line.part) : zoneField(line.zone, line.category)));
