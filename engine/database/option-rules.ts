import { BUILT_IN_CHOICES, type DatabaseFile, type RunwayTables } from "@/contract/database";

import type { Options } from "../options";
import { type Derived, withDerived } from "../tables/terms";

import { type PlacedFormula, VARIABLES } from "./formulas";
import { type Report, reportRepeats } from "./report";

export function checkOptions(parent: string, options: Options | undefined, report: Report) {
	for (const [id, option] of Object.entries(options ?? {})) {
		const place = `${parent}.options.${id}`;
		const values = option.values.map((value) => value.id);
		if (BUILT_IN_CHOICES.includes(id) || VARIABLES.includes(id))
			report(place, "has the name of a built-in choice or variable");
		reportRepeats(`${place}.values`, values, report);
		if (option.default !== undefined && !values.includes(option.default))
			report(`${place}.default`, `"${option.default}" is not one of its values`);
	}
}

export function checkRatings(section: "takeoff" | "landing", { options = {} }: RunwayTables, report: Report) {
	const ratings = Object.keys(options).filter((id) => options[id]?.rating);
	const [spare] = ratings.slice(section === "takeoff" ? 1 : 0);
	if (spare) report(`tables.${section}.options.${spare}.rating`, "only one option, of the takeoff, can be the rating");
}

/** The crew would set such an option, and no figure would follow. */
export function checkOptionsMatter(file: DatabaseFile, formulas: PlacedFormula[], derived: Derived, report: Report) {
	for (const section of ["takeoff", "landing"] as const) {
		const own = formulas.flatMap((placed) => (placed.section === section ? placed.terms : []));
		const read = new Set(withDerived(own, derived).flatMap(({ when = {} }) => Object.keys(when)));
		for (const [id, { values }] of Object.entries(file.tables?.[section]?.options ?? {})) {
			const bars = values.some(({ surfaces, noAssumedTemp }) => surfaces || (noAssumedTemp && section === "takeoff"));
			if (!read.has(id) && !bars) report(`tables.${section}.options.${id}`, "no term reads it, and it bars nothing");
		}
	}
}
