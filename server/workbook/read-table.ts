import type { Cells } from "@/contract/database";
import { quote } from "@/formats/read";

import { type Block, CellProblem, type Placed, type Row } from "./blocks";
import { type FigureReader, figuresUnder, isEmpty, readNumber, readText } from "./cells";
import type { Draft } from "./draft";
import { named } from "./read-lists";
import { readAxisName, readChoice, readFormulaName, readOpenEnd } from "./table-heading";
import { OPERATIONS, type Path } from "./vocabulary";

/** One figure, with its point on each axis. */
type Figure = { points: Map<string, number>; value: number | null; from: Placed };

/** A dash or an empty cell is a blank: no data. */
const isBlank = (placed: Placed) => /^[-–—]?$/.test(readText(placed));

const HEADINGS = ["operation", "when", "open"];

/** One term: its heading rows, then a value or its grids. */
export function readTable({ heading, rows }: Block, draft: Draft) {
	const title = heading.cell(1);
	const formula = readFormulaName(title);
	const term = draft.next(formula.path);
	draft.set(term, {}, title);
	const withKeyword = (keyword: string) => rows.filter((row) => row.keyword === keyword);

	for (const row of withKeyword("operation")) {
		draft.set([...term, "op"], named([...OPERATIONS], row.cell(1), "an operation").op, row.cell(1));
	}
	for (const { key, values, from } of withKeyword("when").map((row) => readChoice(row, 1))) {
		draft.set([...term, "when", key], values, from);
	}

	const readFigure = draft.get([...term, "op"]) === "times" ? readNumber : figuresUnder(title, formula);
	const figures = readGrids(
		rows.filter((row) => !HEADINGS.includes(row.keyword)),
		readFigure,
	);
	const axes = setGrid(term, figures, title, draft);
	for (const { of, open, from } of withKeyword("open").map(readOpenEnd)) {
		if (!axes.includes(of)) throw new CellProblem(from, `the table has no axis ${quote(of)}`);
		draft.set([...term, "axes", axes.indexOf(of), "open"], open, from);
	}
}

/** Each grid has the `At` rows that hold its further axes, a row of points, and then its rows of figures. */
function readGrids(rows: Row[], readFigure: FigureReader): Figure[] {
	const figures: Figure[] = [];
	const held = new Map<string, number>();
	let grid: { side?: ReturnType<typeof readAxisName>; top: string; points: number[] } | undefined;
	const add = (from: Placed, ...points: [string, number][]) =>
		figures.push({ points: new Map([...held, ...points]), value: isBlank(from) ? null : readFigure(from), from });

	for (const row of rows) {
		const first = row.cell(0);
		if (row.keyword === "at") {
			const axis = readAxisName(row.cell(1));
			held.set(axis.of, axis.readFigure(row.cell(2)));
			grid = undefined;
		} else if (!grid && row.keyword !== "value") {
			const [top, side] = readText(first)
				.split("\\")
				.map((words) => readAxisName(first, words.trim()))
				.reverse();
			if (row.length < 2 || typeof first.cell !== "string")
				throw new CellProblem(
					first,
					`${quote(first.text)} should name the axes, with the points of the top one beside it`,
				);
			grid = { side, top: top!.of, points: row.from(1).map(top!.readFigure) };
		} else {
			const spare = row.from(1 + (grid?.points.length ?? 1)).find((placed) => !isEmpty(placed));
			if (spare) throw new CellProblem(spare, `${quote(spare.text)} lies outside the table`);
			const along: [string, number][] = grid?.side ? [[grid.side.of, grid.side.readFigure(first)]] : [];
			const { top = "", points = [] } = grid ?? {};
			if (!grid) add(row.cell(1));
			points.forEach((point, at) => add(row.cell(at + 1), ...along, [top, point]));
		}
	}
	return figures;
}

/** Sets the term's axes, rising whichever way they were printed, and its values. Returns the axes' names. */
function setGrid(term: Path, figures: Figure[], title: Placed, draft: Draft): string[] {
	const [first] = figures;
	if (!first) throw new CellProblem(title, "the table has no figures");
	const names = [...first.points.keys()];
	const byPoints = new Map<string, Figure>();
	for (const figure of figures) {
		if ([...figure.points.keys()].join() !== names.join())
			throw new CellProblem(figure.from, `its axes are not those of ${first.from.at}`);
		const key = [...figure.points.values()].join();
		const twin = byPoints.get(key);
		if (twin) throw new CellProblem(figure.from, `it stands at the same points as ${twin.from.at}`);
		byPoints.set(key, figure);
	}

	const axes = names.map((of) => ({
		of,
		points: [...new Set(figures.map(({ points }) => points.get(of)!))].sort((a, b) => a - b),
	}));
	const nest = (points: number[], path: Path): Cells => {
		const axis = axes[points.length];
		if (axis) return axis.points.map((point, at) => nest([...points, point], [...path, at]));
		const figure = byPoints.get(points.join());
		// Were a missing row taken for blanks, a mistyped point would pass unseen.
		if (!figure)
			throw new CellProblem(
				title,
				`the table has no cell at ${names.map((of, at) => `${of} ${points[at]}`).join(", ")}: each of its grids needs the same rows and columns`,
			);
		draft.mark(path, figure.from);
		return figure.value;
	};
	if (axes.length > 0) draft.set([...term, "axes"], axes, title);
	draft.set([...term, "values"], nest([], [...term, "values"]), first.from);
	return names;
}
