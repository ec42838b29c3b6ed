import { ADULT, HOLD_PARTS, type HoldPart } from "@/contract/loadsheet";
import type { LoadChange, LoadsheetRecord } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { byCategory } from "@/engine";
import { holdChange, zoneChange } from "@/engine/loadsheet/load-changes";
import { exceeds } from "@/engine/numbers";
import { type ParsedField, readQuantity } from "@/formats/fields";
import { wholeIn } from "@/formats/figures";
import { EMPTY, ok, readWholeNumber } from "@/formats/numbers";
import { fromUnit } from "@/formats/units";
import { holdField, zoneField } from "@/hooks/loadsheet/field-names";

/** One line of a last-minute change, as it is being typed. `place` is a zone's or a hold's field. */
export type ChangeLine = {
	place: string | null;
	/** For a zone, and for a hold. */
	category: string;
	part: HoldPart;
	direction: "on" | "off";
	amount: string;
};

/** It starts on adults, unless the sheet counts its passengers otherwise. */
export function blankLine({ balance, result }: LoadsheetRecord): ChangeLine {
	const categories = Object.keys(balance.loading.passengerMassKg);
	const aboard = categories.filter((name) => result.input.paxByZone.some((zone) => byCategory(zone)[name]));
	const [category = ADULT] = aboard.length > 0 ? aboard : categories;
	return { place: null, category, part: "cargo", direction: "on", amount: "" };
}

export const zoneOf = (place: string | null, { result }: LoadsheetRecord) =>
	result.zones.find(({ id }) => zoneField(id) === place);

export const holdOf = (place: string | null, { result }: LoadsheetRecord) =>
	result.holds.find(({ id }) => holdField(id) === place);

export const partsOffered = ({ balance }: LoadsheetRecord) =>
	HOLD_PARTS.filter((part) => part !== "bags" || balance.loading.bagMassKg !== undefined);

/** One passenger off a zone that is still to be chosen, and a bag off the hold that has most, by count or by mass. */
export function noShowLines(record: LoadsheetRecord, unit: MassUnit): ChangeLine[] {
	const passenger: ChangeLine = { ...blankLine(record), direction: "off", amount: "1" };
	const { bagMassKg } = record.balance.loading;
	for (const part of ["bags", "baggage"] as const) {
		const [hold] = [...record.result.holds].sort((a, b) => b.partsKg[part] - a.partsKg[part]);
		if (!hold?.partsKg[part]) continue;
		const amount = part === "bags" ? "1" : bagMassKg ? String(wholeIn(bagMassKg, unit, "nearest")) : "";
		return [passenger, { ...passenger, place: holdField(hold.id), part, amount }];
	}
	return [passenger];
}

/** A line with no place, or for nothing, is still empty. */
export function readLine(line: ChangeLine, record: LoadsheetRecord, unit: MassUnit): ParsedField<LoadChange> {
	const { place, category, part, direction, amount } = line;
	const { loading } = record.balance;
	const [zone, hold] = [zoneOf(place, record), holdOf(place, record)];
	const isMass = hold !== undefined && part !== "bags";
	const parsed = isMass ? readQuantity({ text: amount, unit }) : readWholeNumber(amount);
	if (parsed.state !== "ok") return parsed;
	if (parsed.value === 0) return EMPTY;
	const sign = direction === "on" ? 1 : -1;
	if (zone) return ok(zoneChange(loading, zone.id, category, sign * parsed.value));
	if (!hold) return EMPTY;
	// The sheet lists a mass as a whole figure, so taking that figure off takes all of it.
	const isAll = isMass && sign < 0 && exceeds(fromUnit(1, unit), Math.abs(parsed.value - hold.partsKg[part]));
	return ok(holdChange(loading, hold.id, part, sign * (isAll ? hold.partsKg[part] : parsed.value)));
}
