import { EMPTY, type FieldResult, ok, wrong } from "@/formats/numbers";
import type { text } from "@/i18n";

export type FieldName = keyof typeof text.performance.fields;

type Problem = keyof typeof text.fields;

/** A field that stands between the form and a result. An option of the database brings its own label. */
export type Gap = { problem: Problem } & ({ field: FieldName } | { field: `options.${string}`; label: string });

export type Reading<Value> = FieldResult<Value, Exclude<Problem, "empty">>;

export const valueOf = <Value>(reading: Reading<Value>) => (reading.state === "ok" ? reading.value : undefined);

export const chosen = <Value>(value: Value | null | undefined) =>
	value === null || value === undefined ? EMPTY : ok(value);

export const optional = <Value>(reading: Reading<Value>): Reading<Value | null> =>
	reading.state === "empty" ? ok(null) : reading;

export const within = (reading: Reading<number>, min: number, max: number): Reading<number> =>
	reading.state === "ok" && (reading.value < min || reading.value > max) ? wrong("implausible") : reading;

export function gapsIn(readings: (readonly [FieldName, Reading<unknown>])[]): Gap[] {
	return readings.flatMap(([field, reading]) =>
		reading.state === "ok" ? [] : { field, problem: reading.state === "wrong" ? reading.problem : "empty" },
	);
}
