import type { LoadingData } from "@/contract/database";
import { ADULT } from "@/contract/loadsheet";
import type { LoadChange } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { type ParsedField, readQuantity } from "@/formats/fields";
import { EMPTY, ok, readWholeNumber } from "@/formats/numbers";
import { holdField, zoneField } from "@/hooks/loadsheet/read-entries";

/** One line of a last-minute change, as it is being typed. `place` is a zone's or a hold's field. */
export type ChangeLine = { place: string | null; category: string; direction: "on" | "off"; amount: string };

export function blankLine({ passengerMassKg }: LoadingData): ChangeLine {
	const [first = ADULT] = Object.keys(passengerMassKg);
	return { place: null, category: ADULT in passengerMassKg ? ADULT : first, direction: "on", amount: "" };
}

export const zoneOf = ({ place }: ChangeLine, { zones }: LoadingData) =>
	zones.find(({ id }) => zoneField(id) === place);

/** A line with no place, or for nothing, is still empty. */
export function readLine(line: ChangeLine, loading: LoadingData, unit: MassUnit): ParsedField<LoadChange> {
	const { place, category, direction, amount } = line;
	const zone = zoneOf(line, loading);
	const hold = loading.holds.find(({ id }) => holdField(id) === place);
	const parsed = zone ? readWholeNumber(amount) : readQuantity({ text: amount, unit });
	if (parsed.state !== "ok") return parsed;
	const signed = direction === "on" ? parsed.value : -parsed.value;
	if (signed === 0) return EMPTY;
	if (zone)
		return ok({ zone: zone.id, category, count: signed, massKg: signed * (loading.passengerMassKg[category] ?? 0) });
	return hold ? ok({ hold: hold.id, massKg: signed }) : EMPTY;
}
