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
import { EMPTY, ok, readDecimal, type Reading, wrong } from "@/formats/numbers";
import type { text } from "@/i18n";

import type { Closure, ConditionsForm } from "./conditions-form";

export type FieldName = keyof typeof text.performance.fields;

/** A field that stands between the form and a result. */
export type Gap = { field: FieldName; problem: FieldProblem | "empty" | "unknownAirport" };

type AnyReading<Value> = Reading<Value, Exclude<Gap["problem"], "empty">>;

/** What could be read. `conditions` is there only when there is no gap. */
export type ConditionsReading = {
	gaps: Gap[];
	conditions: Conditions | null;
	runway?: Runway;
	shortening?: Shortening | null;
	wind?: Wind;
	oatC?: number;
	qnhHpa?: number;
	weightKg?: number;
};

export const valueOf = <Value>(reading: AnyReading<Value>) => (reading.state === "ok" ? reading.value : undefined);

const chosen = <Value>(value: Value | null | undefined) => (value === null || value === undefined ? EMPTY : ok(value));

export function gapsIn(readings: [FieldName, AnyReading<unknown>][]): Gap[] {
	return readings.flatMap(([field, reading]) =>
		reading.state === "ok" ? [] : { field, problem: reading.state === "wrong" ? reading.problem : "empty" },
	);
}

function readClosed(typed: Closure["start"] | undefined) {
	const reading = typed ? readQuantity(typed) : EMPTY;
	return reading.state === "empty" ? ok(0) : reading;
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
	const reading = readDecimal(depth.replace(/(\d) ?mm\s*$/i, "$1"));
	return reading.state === "ok" && reading.value < 0 ? wrong("negative") : reading;
}

function readAirport(typed: string, airport: Airport | undefined): AnyReading<Airport> {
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
): ConditionsReading {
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
