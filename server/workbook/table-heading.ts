import { SURFACES } from "@/contract/conditions";
import { quote } from "@/formats/read";

import { CellProblem, type Placed, type Row } from "./blocks";
import { type FigureReader, figuresUnder, parseFigure, readText, readWords } from "./cells";
import { splitUnit } from "./units";
import { findNamed, type FormulaName, FORMULAS, NAMED_FORMULAS, simplify, VARIABLES } from "./vocabulary";

export function readFormulaName(placed: Placed): FormulaName {
	const { name } = splitUnit(readText(placed));
	const fixed = findNamed(FORMULAS, name);
	if (fixed) return fixed;
	const family = NAMED_FORMULAS.find((each) => name.toLowerCase().startsWith(`${each.name.toLowerCase()} `));
	if (!family)
		throw new CellProblem(placed, `${quote(name)} is not a table's name, such as VR or Takeoff weight limit FIELD`);
	const own = name.slice(family.name.length).trim();
	return { ...family, name, path: family.path.map((key) => (key === "*" ? own : key)) };
}

export type AxisName = { of: string; readFigure: FigureReader };

/** Any name that is not a variable's is taken for that of a derived table, whose figures are never converted. */
export function readAxisName(placed: Placed, words = readText(placed)): AxisName {
	const { name } = splitUnit(words);
	const variable = findNamed(VARIABLES, name);
	return { of: variable?.key ?? name, readFigure: figuresUnder(placed, variable ?? {}, words) };
}

const CHOICE_KEYS: Record<string, string> = {
	flap: "flap",
	flaps: "flap",
	runwaycode: "rwycc",
	rwycc: "rwycc",
	surface: "surface",
	braking: "braking",
	penalty: "penalty",
	phase: "phase",
};

/** A built-in choice under any of its names, or else the code of an option. */
export const choiceKey = (name: string) =>
	Object.hasOwn(CHOICE_KEYS, simplify(name)) ? CHOICE_KEYS[simplify(name)]! : name;

export type Choice = { key: string; values: (string | number)[]; from: Placed };

/** A choice's name in one cell, and its values in the next. */
export function readChoice(row: Row, column: number): Choice {
	const from = row.cell(column);
	const key = choiceKey(readText(from));
	const values = readWords(row.from(column + 1)).map((word) => {
		if (key === "rwycc") return parseFigure(word, row.cell(column + 1));
		return (key === "surface" && SURFACES.find((surface) => simplify(surface) === simplify(word))) || word;
	});
	return { key, values, from };
}

export type OpenEnd = { of: string; open: string; from: Placed };

export function readOpenEnd(row: Row): OpenEnd {
	const { name } = splitUnit(readText(row.cell(1)));
	return { of: findNamed(VARIABLES, name)?.key ?? name, open: simplify(readText(row.cell(2))), from: row.cell(2) };
}
