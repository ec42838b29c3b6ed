import type { Airport, Runway } from "@/contract/airport";
import { type Conditions, isLoose, type Shortening } from "@/contract/conditions";
import type { OptionChoices } from "@/contract/options";
import { fillOptions } from "@/engine";
import { readIcao, readQnh, readRunwayCodes, readTemperature, readWeight, readWind, type Wind } from "@/formats/fields";
import { ok, readDecimal, wrong } from "@/formats/numbers";
import type { AircraftData } from "@/hooks/useDatabase";

import type { ConditionsForm } from "./conditions-form";
import { chosen, type Gap, gapsIn, optional, valueOf } from "./gaps";
import { runwayFor } from "./read-runway";
import { readShortening, type Screen } from "./shortening";
import { readTypedRunway } from "./typed-runway";

/** What could be read. `conditions` is there only when there is no gap. */
export type ParsedConditions = {
	gaps: Gap[];
	conditions: Conditions | null;
	/** The published airport, or one made of a typed runway. */
	airport?: Airport;
	runway?: Runway;
	shortening?: Shortening | null;
	wind?: Wind;
	oatC?: number;
	qnhHpa?: number;
	weightKg?: number;
	/** With the database's defaults. */
	options: OptionChoices;
};

type Context = {
	screen: Screen;
	aircraftData: AircraftData;
	/** The airport of the airport file that the form names. */
	published: Airport | undefined;
	/** The weight of the loadsheet that the form follows. */
	sheetKg: number | undefined;
};

export function readDepth({ contaminant, depth }: Pick<ConditionsForm, "contaminant" | "depth">) {
	if (!contaminant || !isLoose(contaminant)) return ok(null);
	const parsed = readDecimal(depth.replace(/(\d) ?mm\s*$/i, "$1"));
	return parsed.state === "ok" && parsed.value < 0 ? wrong("negative") : parsed;
}

function readPlace(
	form: ConditionsForm,
	published: Airport | undefined,
): Pick<ParsedConditions, "gaps" | "airport" | "runway"> {
	const code = readIcao(form.airport);
	if (form.typedRunway) {
		if (code.state !== "ok") return { gaps: gapsIn([["airport", code]]) };
		const typed = readTypedRunway(form.typedRunway, code.value, published);
		return { ...typed, runway: typed.airport?.runways[0] };
	}
	const runway = published?.runways.find(({ ident }) => ident === form.runway);
	const gaps = gapsIn([
		["airport", code.state === "ok" && !published ? wrong("unknownAirport") : code],
		["runway", chosen(runway)],
	]);
	return { gaps, airport: published, runway };
}

function readSurface(form: ConditionsForm) {
	const { condition } = form;
	const contaminant = condition === "contaminated" ? chosen(form.contaminant) : ok(null);
	const depth = condition === "contaminated" ? readDepth(form) : ok(null);
	const codes = optional(readRunwayCodes(condition === "dry" ? "" : form.codes));
	return {
		gaps: gapsIn([
			["condition", chosen(condition)],
			["contaminant", contaminant],
			["depth", depth],
			["codes", codes],
		]),
		surface: condition && {
			condition,
			contaminant: valueOf<Conditions["contaminant"]>(contaminant),
			depthMm: valueOf<number | null>(depth),
			rwycc: valueOf(codes),
		},
	};
}

/** A choice that a new database no longer offers is asked for again: its default may be the less safe one. */
function readOptions(choices: OptionChoices, { screen, aircraftData }: Context) {
	const declared = aircraftData.database.file.tables?.[screen]?.options ?? {};
	const filled = Object.entries(fillOptions(declared, choices));
	const options = Object.fromEntries(filled.filter(([id, value]) => (choices[id] ?? value) === value));
	const gaps = Object.entries(declared).flatMap(([id, { label }]): Gap[] =>
		Object.hasOwn(options, id) ? [] : [{ field: `options.${id}`, label, problem: "empty" }],
	);
	return { gaps, options };
}

/** A penalty that was added, and then deferred too, is one fault. */
export const addedTo = (deferred: string[], added: string[]) => added.filter((code) => !deferred.includes(code));

export function readConditions(form: ConditionsForm, context: Context): ParsedConditions {
	const { screen, aircraftData, published, sheetKg } = context;
	const { airport, runway, ...place } = readPlace(form, published);
	const shortened = runway && readShortening(form.closures[runway.ident], runway, screen);
	const { surface, ...onRunway } = readSurface(form);
	const { options, ...configured } = readOptions(form.options, context);
	const wind = readWind(form.wind);
	const oat = readTemperature(form.oat);
	const qnh = readQnh(form.qnh);
	const weight = form.weight ? readWeight(form.weight) : chosen(sheetKg);

	const gaps = [
		...place.gaps,
		...(shortened?.gaps ?? []),
		...onRunway.gaps,
		...gapsIn([
			["wind", wind],
			["oat", oat],
			["qnh", qnh],
			["weight", weight],
			["flap", chosen(form.flap)],
		]),
		...configured.gaps,
	];
	const figures = { wind: valueOf(wind), oatC: valueOf(oat), qnhHpa: valueOf(qnh), weightKg: valueOf(weight) };
	const partial = { ...figures, gaps, airport, runway, shortening: shortened?.shortening, options, conditions: null };

	const inUse = runway && runwayFor({ form, airport, screen }, runway);
	if (gaps.length > 0 || !airport || !inUse || !surface || !form.flap) return partial;
	if (wind.state !== "ok" || oat.state !== "ok" || qnh.state !== "ok" || weight.state !== "ok") return partial;
	const { aircraft, melPenalties } = aircraftData;
	const conditions: Conditions = {
		icao: airport.icao,
		elevationFt: airport.elevationFt,
		...inUse,
		...surface,
		...wind.value,
		oatC: oat.value,
		qnhHpa: qnh.value,
		melPenalties: [...melPenalties, ...addedTo(melPenalties, form.addedPenalties)],
		weightKg: weight.value,
		flap: form.flap,
		options,
		limits: aircraft.limits,
	};
	return { ...partial, conditions };
}

export const withoutPenalty = <Input extends Conditions>(input: Input, code: string): Input => ({
	...input,
	melPenalties: input.melPenalties.filter((each) => each !== code),
});
