import type { z } from "zod";

import type { LengthUnit } from "@/contract/units";

import { readDecimal, readWholeNumber, tidy } from "../numbers";
import { quote, readWith } from "../read";

import { type Cell, FAULTS, textOf } from "./cell";
import { type Header, keyword, type Layout, lengthUnitNamed } from "./header";

/** Thrown while reading a row, and listed under the row's number. */
export class RowProblem extends Error {}

/** What all the rows of one sheet share. */
export type Frame<Key extends string> = { layout: Layout<Key>; header: Header<Key>; separator?: string };

const NOTHING = /^(|[-–—]+|n\/?a|nil|none|null)$/i;
const SCIENTIFIC = /^-?\d([.,]\d+)?E[+-]0?\d$/i;
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|#+)$/;

/** One row of a sheet. An optional cell that is blank reads as `undefined`, and a wrong one throws `RowProblem`. */
export class Row<Key extends string> {
	constructor(
		readonly place: string,
		private readonly cells: (Cell | undefined)[],
		private readonly frame: Frame<Key>,
	) {}

	hasColumn(key: Key) {
		return this.frame.header[key] !== undefined;
	}

	fail(key: Key, cause: string): never {
		const heading = this.frame.header[key]?.heading ?? this.frame.layout.columns[key].names[0];
		const text = textOf(this.cell(key));
		throw new RowProblem([heading, text && quote(text), cause].filter(Boolean).join(" "));
	}

	text(key: Key) {
		const cell = this.cell(key);
		if (typeof cell === "object" && "fault" in cell) this.fail(key, cell.fault);
		return SPREADSHEET_ERROR.test(textOf(cell)) ? this.fail(key, FAULTS.error) : textOf(cell);
	}

	required(key: Key) {
		return this.text(key) || this.fail(key, "is required");
	}

	/** A dash, "none" or "n/a" counts as blank. */
	optional(key: Key) {
		const text = this.text(key);
		return NOTHING.test(text) ? undefined : text;
	}

	/** The meaning of the cell's word. */
	choice<T>(key: Key, meanings: Record<string, T>, expected: string) {
		const text = this.optional(key);
		if (text === undefined) return undefined;
		const meaning = Object.entries(meanings).find(([words]) => words.split(" ").includes(keyword(text)));
		return meaning ? meaning[1] : this.fail(key, `must be ${expected}`);
	}

	/** A figure under a thousand, in which a comma can only be a decimal mark. `sign` matches its unit. */
	decimal(key: Key, sign: RegExp) {
		const text = this.optional(key);
		if (text === undefined) return undefined;
		if (SCIENTIFIC.test(text)) return Number(text.replace(",", "."));
		const reading = readDecimal(text.replace(sign, ""));
		return reading.state === "ok" ? reading.value : this.fail(key, "is not a number");
	}

	/** A length, in the unit that its cell or heading names, else in `sheetUnit`. */
	length(key: Key, sheetUnit?: LengthUnit) {
		const text = this.optional(key);
		if (text === undefined) return undefined;
		if (SCIENTIFIC.test(text)) this.fail(key, "may have lost digits: format the column as plain numbers");
		const [, figure = "", suffix = ""] = /^(.*\d)\s*([a-z]*)$/i.exec(text) ?? [];
		const cellUnit = lengthUnitNamed(suffix);
		if (suffix && !cellUnit) this.fail(key, "is not in m or ft");
		// A workbook's number is known exactly, whatever its separators look like.
		const value = figure && typeof this.cell(key) === "object" ? Number(figure) : this.largeFigure(key, tidy(figure));
		const headingUnit = this.frame.header[key]?.unit;
		if (cellUnit && headingUnit && cellUnit !== headingUnit) this.fail(key, "is not in the unit of its heading");
		const unit = cellUnit ?? headingUnit ?? sheetUnit;
		return unit ? { value, unit } : this.fail(key, "has no unit: add (m) or (ft) to the heading");
	}

	/** Holds what was read from the row to the rules of the published file. */
	checked<Schema extends z.ZodType>(schema: Schema, value: z.input<Schema>) {
		const read = readWith(schema, value);
		if (!read.ok) throw new RowProblem(read.problems.join("; "));
		return read.value;
	}

	private cell(key: Key) {
		const column = this.frame.header[key];
		return column && this.cells[column.index];
	}

	private largeFigure(key: Key, figure: string) {
		const digits = figure.replace(/^[+-]/, "");
		// Spreadsheets separate with semicolons where the comma is the decimal mark, so there 1,200 is in doubt too.
		const inDoubt = this.frame.separator === ";" ? /^[1-9]\d{0,2}[.,]\d{3}$/ : /^[1-9]\d{0,2}\.\d{3}$/;
		if (inDoubt.test(digits)) this.fail(key, "could be thousands or a decimal: write it without the separator");
		const readings = [readWholeNumber(digits), readDecimal(withoutGrouping(digits))];
		const size = readings.find((reading) => reading.state === "ok")?.value;
		if (size === undefined || size < 0) this.fail(key, "is not a number");
		return figure.startsWith("-") ? 0 - size : size;
	}
}

/** `3,200.5` and `3.200,5` show by their decimal mark what the other mark is. */
function withoutGrouping(digits: string) {
	const [, thousands, grouping, rest, mark, decimals] = /^(\d{1,3})([., '’])(\d{3})([.,])(\d+)$/.exec(digits) ?? [];
	return grouping === mark ? digits : `${thousands}${rest}.${decimals}`;
}
