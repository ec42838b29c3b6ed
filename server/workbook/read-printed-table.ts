import type { LandingTables } from "@/contract/database";
import { quote } from "@/formats/read";

import { type Block, CellProblem, type Placed, type Row } from "./blocks";
import { isEmpty, parseFigure, readNumber, readText, sizeIn } from "./cells";
import type { Draft } from "./draft";
import { type Correction, readCorrection, readReferenceWeight, type Stretch } from "./printed-columns";
import {
	type Choice,
	choiceKey,
	type OpenEnd,
	readAxisName,
	readChoice,
	readFormulaName,
	readOpenEnd,
} from "./table-heading";
import { convert, splitUnit } from "./units";
import { type Field, simplify } from "./vocabulary";

const HEADINGS = ["range", "means", "when", "open"];

/** What the rows above the pasted table say. */
type Key = { ranges: Map<string, number[]>; meanings: Map<string, Choice[]>; always: Choice[]; openEnds: OpenEnd[] };

function readKey(rows: Row[]): Key {
	const key: Key = { ranges: new Map(), meanings: new Map(), always: [], openEnds: [] };
	for (const row of rows) {
		if (row.keyword === "when") key.always.push(readChoice(row, 1));
		if (row.keyword === "open") key.openEnds.push(readOpenEnd(row));
		if (row.keyword === "means") {
			const word = simplify(readText(row.cell(1)));
			key.meanings.set(word, [...(key.meanings.get(word) ?? []), readChoice(row, 2)]);
		}
		if (row.keyword === "range") {
			const { of, readFigure } = readAxisName(row.cell(1));
			const points = row.from(2).map(readFigure);
			if (points.length < 2 || points.length > 3 || key.ranges.has(of))
				throw new CellProblem(row.cell(1), "needs one Range, with its least and greatest value");
			key.ranges.set(
				of,
				points.sort((a, b) => a - b),
			);
		}
	}
	return key;
}

/** A table of a reference figure with its corrections, pasted as printed. Each row becomes a base and its additions. */
export function readPrintedTable({ heading, rows }: Block, draft: Draft) {
	const title = heading.cell(1);
	const formula = readFormulaName(title);
	const size = sizeIn(title, splitUnit(title.text).unit, formula.unit);
	const inBaseUnit = (value: number) => convert(value, size, formula.side ?? "exact");
	const key = readKey(rows);
	const [header, ...lines] = rows.filter((row) => !HEADINGS.includes(row.keyword));
	const columns = (header?.from(0) ?? []).map((placed, at) => ({
		placed,
		at,
		correction: readCorrection(placed),
		referenceKg: readReferenceWeight(placed),
	}));
	const reference = columns.find(({ referenceKg }) => referenceKg !== undefined);
	if (!reference)
		throw new CellProblem(header?.cell(0) ?? title, "the table needs a column such as Distance at 60000 kg");
	if (
		sizeIn(reference.placed, splitUnit(reference.placed.text).unit ?? splitUnit(title.text).unit, formula.unit) !== size
	) {
		throw new CellProblem(reference.placed, `its unit is not that of ${title.at}`);
	}
	const corrected = [...new Set(columns.flatMap(({ correction }) => correction?.variable ?? []))];
	if (!corrected.some((variable) => variable.key === "weightKg"))
		throw new CellProblem(reference.placed, "needs a correction for weight, such as Per 5000 kg above/below");

	const before: Choice[][] = [];
	for (const line of lines) {
		const spare = line.from(columns.length).find((placed) => !isEmpty(placed));
		if (spare) throw new CellProblem(spare, `${quote(spare.text)} lies outside the table`);
		// Manuals print a flap or a braking action once, beside the first of its rows.
		for (const { placed, at } of columns.slice(0, reference.at)) {
			if (!isEmpty(line.cell(at)) || !before[at]) before[at] = choicesIn(line.cell(at), placed, key, draft);
		}
		const when = [...key.always, ...before.flat()];
		const addTerm = (from: Placed, choices: Choice[], fields: object) => {
			const term = draft.next(formula.path);
			draft.set(term, fields, from);
			for (const choice of choices) draft.set([...term, "when", choice.key], choice.values, choice.from);
		};

		for (const variable of corrected) {
			const isBase = variable.key === "weightKg";
			const origin = isBase
				? { point: reference.referenceKg!, value: readNumber(line.cell(reference.at)) }
				: { point: 0, value: 0 };
			const cells = columns.flatMap(({ at, correction }) =>
				correction?.variable === variable ? [{ ...correction, placed: line.cell(at) }] : [],
			);
			const { points, values } = straightLines(variable, origin, cells, key);
			const open = key.openEnds.find(({ of }) => of === variable.key)?.open;
			addTerm(cells[0]!.placed, when, {
				op: isBase ? "base" : "add",
				axes: [{ of: variable.key, points, open }],
				values: values.map(inBaseUnit),
			});
		}
		for (const { placed, at } of columns.slice(reference.at + 1).filter(({ correction }) => !correction)) {
			const cell = line.cell(at);
			const values = /^[-–—]$/.test(cell.text) ? null : inBaseUnit(readNumber(cell));
			addTerm(cell, [...when, ...meaningOf(placed, key)], { op: "add", values });
		}
	}
}

function meaningOf(placed: Placed, { meanings }: Key): Choice[] {
	const meaning = meanings.get(simplify(readText(placed)));
	if (meaning) return meaning;
	throw new CellProblem(
		placed,
		`say what ${quote(placed.text)} is, in a row above the table such as: Means, Good, Runway code, 5`,
	);
}

/** A cell under Flaps or Braking names its own value. Any other word has a `Means` row. */
function choicesIn(cell: Placed, heading: Placed, key: Key, draft: Draft): Choice[] {
	const choice = choiceKey(readText(heading));
	const word = readText(cell);
	if (key.meanings.has(simplify(word)) || (choice !== "flap" && choice !== "braking")) return meaningOf(cell, key);
	const brakings = (draft.get(["tables", "landing", "brakings"]) ?? []) as Partial<LandingTables["brakings"][number]>[];
	const braking = brakings.find(({ id, label }) =>
		[id, label].some((name) => name && simplify(name) === simplify(word)),
	);
	return [{ key: choice, values: [(choice === "braking" && braking?.id) || word], from: cell }];
}

type CorrectionCell = Correction & { placed: Placed };

/** The change for each unit moved away from the reference, on each stretch. */
function ratesIn(cells: CorrectionCell[]): Partial<Record<Stretch, number>> {
	return Object.fromEntries(
		cells.flatMap(({ placed, step, stretches }) => {
			if (stretches.length === 1) return [[stretches[0], readNumber(placed) / step]];
			// A spreadsheet takes +30/-15 for a division unless the cell is formatted as text.
			const pair = typeof placed.cell === "string" ? placed.text.split("/") : [readText(placed)];
			if (pair.length !== 2)
				throw new CellProblem(
					placed,
					`${quote(placed.text)} should be two figures, such as +30/-15, in a cell formatted as text`,
				);
			return stretches.map((stretch, at) => [stretch, parseFigure(pair[at]!, placed) / step]);
		}),
	);
}

/** The correction at the ends of the variable's range, at the reference, and at the break between standard and high. */
function straightLines(
	variable: Field,
	origin: { point: number; value: number },
	cells: CorrectionCell[],
	{ ranges }: Key,
) {
	const { placed } = cells[0]!;
	const range = ranges.get(variable.key);
	if (!range)
		throw new CellProblem(
			placed,
			`needs a row above the table: Range, ${variable.name} (${variable.unit}), its least and greatest value`,
		);
	const rates = ratesIn(cells);
	const [least = 0, greatest = 0] = [range[0], range.at(-1)];
	const breakAt = range.length === 3 ? range[1]! : greatest;
	if (rates.high !== undefined && rates.high !== rates.above && range.length < 3) {
		throw new CellProblem(
			placed,
			`its two figures differ, so the Range of ${variable.name} needs the value between them at which "high" starts`,
		);
	}
	const rate = (stretch: Stretch) => {
		const found = stretch === "high" ? (rates.high ?? rates.above) : rates[stretch];
		if (found === undefined)
			throw new CellProblem(
				placed,
				`the Range of ${variable.name} goes ${stretch === "below" ? "below" : "above"} ${origin.point}, but no column corrects for that`,
			);
		return found;
	};
	const changeAt = (point: number) => {
		if (point <= origin.point) return point === origin.point ? 0 : (origin.point - point) * rate("below");
		return (Math.min(point, breakAt) - origin.point) * rate("above") + Math.max(0, point - breakAt) * rate("high");
	};
	const points = [
		...new Set([...range, ...(least < origin.point && origin.point < greatest ? [origin.point] : [])]),
	].sort((a, b) => a - b);
	return { points, values: points.map((point) => Number((origin.value + changeAt(point)).toFixed(6))) };
}
