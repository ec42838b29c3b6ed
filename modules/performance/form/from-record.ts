import type { Conditions } from "@/contract/conditions";
import type { RecordOf } from "@/contract/records";
import type { Units } from "@/contract/units";
import { writeWind } from "@/formats/fields";
import { figureIn } from "@/formats/figures";
import { toUnit } from "@/formats/units";

import { closeRunway, writeWeight } from "./changes";
import { blankConditions, type ConditionsForm } from "./conditions-form";

export const windText = ({ windDir, windKt, gustKt }: Conditions) =>
	writeWind({ windDir, windKt, gustKt: gustKt ?? undefined });

/** A saved record's inputs, as if typed again. Its deferrals are left behind, since today's apply. */
export function conditionsFormOf(record: RecordOf<"takeoff" | "landing">, units: Units): ConditionsForm {
	const { input } = record.result;
	const deferred = record.deferrals.map(({ perfPenalty }) => perfPenalty);
	const form: ConditionsForm = {
		...blankConditions(record.airport),
		runway: record.runway,
		condition: input.condition,
		contaminant: input.contaminant ?? null,
		depth: String(input.depthMm ?? ""),
		wind: windText(input),
		oat: String(input.oatC),
		qnh: { text: String(Number(toUnit(input.qnhHpa, units.pressure).toFixed(2))), unit: units.pressure },
		weight: writeWeight(input.weightKg, units.mass),
		flap: input.flap,
		addedPenalties: input.melPenalties.filter((code) => !deferred.includes(code)),
	};
	const closed = (metres: number) => ({ text: figureIn(metres, units.length, "up"), unit: units.length });
	const closure = input.shortening && { start: closed(input.shortening.startM), end: closed(input.shortening.endM) };
	return { ...form, ...closeRunway(record.runway, closure ?? null)(form) };
}
