import type { Axis, DatabaseFile, RunwayTables, Term } from "@/contract/database";
import type { OptionChoices } from "@/contract/options";
import type { Suspect } from "@/contract/review";

import { listFormulas, type PlacedFormula } from "../database/formulas";
import { stridesOf } from "../tables/grid";

/** One term with its place in the file. Its cells are flat, with NaN for a blank. */
export type PlacedTable = { place: string; formula: PlacedFormula; term: Term; axes: Axis[]; cells: number[] };

export type Finding = { kind: Suspect["kind"]; table: PlacedTable; cell: number; suggested: number };

export const listTables = (file: DatabaseFile): PlacedTable[] =>
	listFormulas(file).flatMap((formula) =>
		formula.terms.map((term, at) => ({
			place: `${formula.place}[${at}]`,
			formula,
			term,
			axes: term.axes ?? [],
			cells: ([term.values] as unknown[]).flat(Infinity).map((cell) => (typeof cell === "number" ? cell : NaN)),
		})),
	);

/** A cell's position on each axis. */
const positionsOf = (axes: Axis[], cell: number) =>
	stridesOf(axes).map((stride, at) => Math.floor(cell / stride) % axes[at]!.points.length);

export const describeWhen = ({ op = "base", when = {} }: Term) =>
	[op, ...Object.entries(when).map(([key, values]) => `${key} ${values?.join("/")}`)].join(", ");

/** Where a cell is, in the file and in the manual. */
export function locate({ place, term, axes }: PlacedTable, cell: number) {
	const positions = positionsOf(axes, cell);
	return {
		place: `${place}.values${positions.map((position) => `[${position}]`).join("")}`,
		at: [describeWhen(term), ...axes.map(({ of, points }, at) => `${of} ${points[positions[at]!]}`)].join(", "),
	};
}

/** Each option at its default, or with none its first value. */
export const usualOptions = (options: RunwayTables["options"] = {}): OptionChoices =>
	Object.fromEntries(Object.entries(options).map(([id, option]) => [id, option.default ?? option.values[0]!.id]));
