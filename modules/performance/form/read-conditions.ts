import type { Airport, Runway } from "@/contract/airport";
import { type Conditions, isLoose, type Shortening } from "@/contract/conditions";
import {
	type FieldProblem,
	readIcao,
	readQnh,
	readQuantity,
	readTemperature,
	readWind,
	type Wind,
} from "@/formats/fields";
import { EMPTY, ok, readDecimal, type FieldResult, wrong } from "@/formats/numbers";
import type { text } from "@/i18n";

import type { Closure, ConditionsForm } from "./conditions-form";

export type FieldName = keyof typeof text.performance.fields;

/** A field that stands between the form and a result. */
export type Gap = { field: FieldName; problem: FieldProblem | "empty" | "unknownAirport" };

type AnyParsedField<Value> = FieldResult<Value, Exclude<Gap["problem"], "empty">>;

/** What could be read. `conditions` is there only when there is no gap. */
export type ParsedConditions = {
	gaps: Gap[];
	conditions: Conditions | null;
	runway?: Runway;
	shortening?: Shortening | null;
	wind?: Wind;
	oatC?: number;
	qnhHpa?: number;
	weightKg?: number;
};

export const valueOf = <Value>(parsed: AnyParsedField<Value>) => (parsed.state === "ok" ? parsed.value : undefined);

const chosen = <Value>(value: Value | null | undefined) => (value === null || value === undefined ? EMPTY : ok(value));

export function gapsIn(readings: [FieldName, AnyParsedField<unknown>][]): Gap[] {
	return readings.flatMap(([field, parsed]) =>
		parsed.state === "ok" ? [] : { field, problem: parsed.state === "wrong" ? parsed.problem : "empty" },
	);
}

function readClosed(typed: Closure["start"] | undefined) {
	const parsed = typed ? readQuantity(typed) : EMPTY;
	return parsed.state === "empty" ? ok(0) : parsed;
}

/** `null` where nothing is closed, and `undefined` where the text cannot be read. */
export function readShortening(closure: Closure | undefined): Shortening | null | undefined {
	const startM = valueOf(readClosed(closure?.start));
	const endM = valueOf(readClosed(closure?.end));
	if (startM === undefined || endM === undefined) return undefined;
	return startM + endM > 0 ? { startM, endM } : null;
}

export function readDepth({ contaminant, depth }: Pick<ConditionsForm, "contaminant" | "depth">) {
	if (!contaminant || !isLoose(contaminant)) return ok(null);
	const parsed = readDecimal(depth.replace(/(\d) ?mm\s*$/i, "$1"));
	return parsed.state === "ok" && parsed.value < 0 ? wrong("negative") : parsed;
}

function readAirport(typed: string, airport: Airport | undefined): AnyParsedField<Airport> {
	if (airport) return ok(airport);
	const code = readIcao(typed);
	return code.state === "ok" ? wrong("unknownAirport") : code;
}

/** A penalty that was added, and then deferred too, is one fault. */
export const addedTo = (deferred: string[], added: string[]) => added.filter((code) => !deferred.includes(code));

export function readConditions(
	form: ConditionsForm,
	airport: Airport | undefined,
	deferredPenalties: string[],
): ParsedConditions {
	const runway = airport?.runways.find(({ ident }) => ident === form.runway);
	const closure = runway && form.closures[runway.ident];
	const contaminated = form.condition === "contaminated";
	const depth = contaminated ? readDepth(form) : ok(null);
	const wind = readWind(form.wind);
	const oat = readTemperature(form.oat);
	const qnh = readQnh(form.qnh);
	const weight = readQuantity(form.weight);

	const gaps = gapsIn([
		["airport", readAirport(form.airport, airport)],
		["runway", chosen(runway)],
		["closedStart", readClosed(closure?.start)],
		["closedEnd", readClosed(closure?.end)],
		["condition", chosen(form.condition)],
		["contaminant", contaminated ? chosen(form.contaminant) : ok(null)],
		["depth", depth],
		["wind", wind],
		["oat", oat],
		["qnh", qnh],
		["weight", weight],
		["flap", chosen(form.flap)],
	]);
	const shortening = readShortening(closure);
	const figures = { wind: valueOf(wind), oatC: valueOf(oat), qnhHpa: valueOf(qnh), weightKg: valueOf(weight) };
	const partial = { ...figures, gaps, runway, shortening, conditions: null };

	if (gaps.length > 0 || !airport || !runway || !form.condition || !form.flap) return partial;
	if (wind.state !== "ok" || oat.state !== "ok" || qnh.state !== "ok" || weight.state !== "ok") return partial;
	const conditions: Conditions = {
		icao: airport.icao,
		elevationFt: airport.elevationFt,
		runway,
		shortening,
		...wind.value,
		oatC: oat.value,
		qnhHpa: qnh.value,
		condition: form.condition,
		contaminant: contaminated ? form.contaminant : null,
		depthMm: valueOf<number | null>(depth),
		melPenalties: [...deferredPenalties, ...addedTo(deferredPenalties, form.addedPenalties)],
		weightKg: weight.value,
		flap: form.flap,
	};
	return { ...partial, conditions };
}

export const withoutPenalty = <Input extends Conditions>(input: Input, code: string): Input => ({
	...input,
	melPenalties: input.melPenalties.filter((each) => each !== code),
});
