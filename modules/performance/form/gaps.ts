import { EMPTY, type FieldResult, ok, wrong } from "@/formats/numbers";
import type { text } from "@/i18n";

export type FieldName = keyof typeof text.performance.fields;

type Problem = keyof typeof text.fields;

/** A field that stands between the form and a result. An option of the database brings its own label. */
export type Gap = { problem: Problem } & ({ field: FieldName } | { field: `options.${string}`; label: string });

export type ParsedInput<Value> = FieldResult<Value, Exclude<Problem, "empty">>;

export const valueOf = <Value>(parsed: ParsedInput<Value>) => (parsed.state === "ok" ? parsed.value : undefined);

export const chosen = <Value>(value: Value | null | undefined) =>
	value === null || value === undefined ? EMPTY : ok(value);

export const optional = <Value>(parsed: ParsedInput<Value>): ParsedInput<Value | null> =>
	parsed.state === "empty" ? ok(null) : parsed;

export const within = (parsed: ParsedInput<number>, min: number, max: number): ParsedInput<number> =>
	parsed.state === "ok" && (parsed.value < min || parsed.value > max) ? wrong("implausible") : parsed;

export function gapsIn(fields: (readonly [FieldName, ParsedInput<unknown>])[]): Gap[] {
	return fields.flatMap(([field, parsed]) =>
		parsed.state === "ok" ? [] : { field, problem: parsed.state === "wrong" ? parsed.problem : "empty" },
	);
}
