import type { Entry } from "../entries";
import { acceptUnless, andThen, MOST_PROBLEMS, type ParseResult, quote, refuse } from "../read";

import { columnName, type Source, textOf } from "./cell";
import { csvTables } from "./csv";
import { isAlwaysLeftOut, type Layout, unreadColumnCause } from "./header";
import { Row, RowProblem } from "./row";
import type { Table } from "./table";
import { workbookTables } from "./worksheets";

/** A printed sheet repeats its header on each page. */
const withoutRepeatedHeader = <Key extends string>({ lines, ...table }: Table<Key>): Table<Key> => ({
	...table,
	lines: lines.filter(({ cells }) => table.headings.some((heading, index) => heading !== textOf(cells[index]))),
});

/** The columns that hold anything and are not read: each is either a problem or left out. */
function unreadColumns<Key extends string>({ place, lines, headings, header }: Table<Key>, layout: Layout<Key>) {
	const read = new Set(Object.values<{ index: number } | undefined>(header).map((column) => column?.index));
	const problems: string[] = [];
	const leftOut: string[] = [];
	headings.forEach((heading, index) => {
		if (read.has(index) || !lines.some(({ cells }) => cells[index])) return;
		const cause = heading && unreadColumnCause(heading, header, layout);
		if (cause) problems.push(`${place}: ${cause}`);
		else if (!heading) leftOut.push(`Column ${columnName(index)} is left out: it has no heading`);
		else if (!isAlwaysLeftOut(heading)) leftOut.push(`Column ${quote(heading)} is left out`);
	});
	return { problems, leftOut };
}

/** In CSV, text under no heading mostly means an unquoted separator, which shifts the cells after it. */
function strayCells<Key extends string>({ lines, headings, separator }: Table<Key>) {
	const firstHeading = headings.findIndex(Boolean);
	const remedy = separator ? "Put text that holds a separator in quotes" : "Head its column with # to leave it out";
	return lines.flatMap(({ place, cells }) => {
		const stray = cells.find((cell, index) => cell && index > firstHeading && !headings[index]);
		return stray ? [`${place}: ${quote(textOf(stray))} is under no heading. ${remedy}`] : [];
	});
}

function readRows<Key extends string>(found: Table<Key>[], layout: Layout<Key>): ParseResult<Row<Key>[]> {
	const tables = found.map(withoutRepeatedHeader);
	const unread = tables.map((table) => unreadColumns(table, layout));
	const problems = [...unread.flatMap((columns) => columns.problems), ...tables.flatMap(strayCells)];
	if (problems.length > 0) return refuse(problems);

	const rows = tables.flatMap(({ lines, header, separator }) => {
		const frame = { layout, header, separator };
		return lines.map(({ place, cells }) => new Row(place, cells, frame));
	});
	if (rows.length === 0) return refuse(tables.map(({ place }) => `${place}: there are no rows under the header`));
	return { ok: true, value: rows, leftOut: [...new Set(unread.flatMap(({ leftOut }) => leftOut))] };
}

/** Reads CSV or a workbook's sheets, and gives what `readRow` makes of each row. */
export function readSheet<Key extends string, T>(source: Source, layout: Layout<Key>, readRow: (row: Row<Key>) => T) {
	const tables = typeof source === "string" ? csvTables(source, layout) : workbookTables(source, layout);
	const found = andThen(tables, (each) => readRows(each, layout));
	return andThen(found, (rows) => {
		const entries: Entry<T>[] = [];
		const problems: string[] = [];
		for (const row of rows) {
			try {
				entries.push({ place: row.place, value: readRow(row) });
			} catch (error) {
				if (!(error instanceof RowProblem)) throw error;
				if (problems.push(`${row.place}: ${error.message}`) > MOST_PROBLEMS) break;
			}
		}
		return acceptUnless(problems, entries);
	});
}
