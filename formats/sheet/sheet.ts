import Papa from "papaparse";

import type { Entry } from "../entries";
import { accept, acceptUnless, andThen, MOST_PROBLEMS, quote, type ParseResult, refuse } from "../read";

import { type Layout, matchHeader, missingColumns, unreadColumnCause } from "./header";
import { type Frame, Row, RowProblem } from "./row";

const MOST_ROWS = 200_000;
const MOST_COLUMNS = 200;
/** Reading in chunks stops a wrong file early, before it fills the memory. */
const CHUNK_CHARACTERS = 1_000_000;
const BAD_QUOTE = "a quotation mark is not closed, or text follows it";
const SEPARATORS = [",", ";", "\t", "|"];
/** Titles and notes may stand above the header, up to here. */
const HEADER_WITHIN = { rows: 30, characters: 20_000 };

type Line = { place: string; cells: string[] };

/** Trims a cell, and unwraps the `="01"` by which exports keep a spreadsheet from changing it. */
const tidyCell = (cell: string) =>
	cell
		.trim()
		.replace(/\u00a0/g, " ")
		.replace(/^="(.*)"$/, "$1");

/** The separator and the row that give the most known headings. */
function findHeader<Key extends string>(text: string, layout: Layout<Key>) {
	const top = text.slice(0, HEADER_WITHIN.characters);
	const candidates = SEPARATORS.flatMap((separator) =>
		Papa.parse<string[]>(top, { delimiter: separator, preview: HEADER_WITHIN.rows }).data.map((cells, index) => {
			const headings = cells.slice(0, MOST_COLUMNS).map(tidyCell);
			return { separator, rowNumber: index + 1, headings, header: matchHeader(headings, layout) };
		}),
	);
	return candidates.sort((a, b) => Object.keys(b.header).length - Object.keys(a.header).length)[0];
}

/** The rows below the header that hold anything, numbered as a spreadsheet numbers them. */
function readLines(text: string, separator: string, headerRow: number): ParseResult<Line[]> {
	const lines: Line[] = [];
	let rowNumber = 0;
	let problem: string | undefined;
	const takeChunk = ({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
		// An error in the chunk's unfinished last row comes again with the next chunk.
		const badQuote = errors.find(({ row = 0 }) => row < data.length);
		if (badQuote) problem = `Row ${rowNumber + (badQuote.row ?? 0) + 1}: ${BAD_QUOTE}`;
		else if (data.length === 0) problem = `Row ${rowNumber + 1}: it is over a million characters long, or ${BAD_QUOTE}`;
		for (const cells of data) {
			rowNumber += 1;
			if (rowNumber > headerRow && cells.some((cell) => cell.trim()))
				lines.push({ place: `Row ${rowNumber}`, cells: cells.map(tidyCell) });
		}
		if (lines.length > MOST_ROWS) problem = `The file has more than ${MOST_ROWS} rows.`;
		if (problem) parser.abort();
	};
	// Papa's types offer chunks for files only, though it reads a string in chunks too.
	const config = { delimiter: separator, newline: "\n" as const, chunkSize: CHUNK_CHARACTERS, chunk: takeChunk };
	Papa.parse(text.trimEnd(), config);
	return problem ? refuse(problem) : accept(lines);
}

function unreadColumns<Key extends string>(lines: Line[], headings: string[], { header, layout }: Frame<Key>) {
	const read = new Set(Object.values<{ index: number } | undefined>(header).map((column) => column?.index));
	return headings.flatMap((heading, index) => {
		if (!heading || read.has(index) || !lines.some(({ cells }) => cells[index])) return [];
		return unreadColumnCause(heading, header, layout) ?? [];
	});
}

/** Text under no heading mostly means an unquoted separator, which shifts the cells after it. */
function strayCells(lines: Line[], headings: string[]) {
	const firstHeading = headings.findIndex(Boolean);
	return lines.flatMap(({ place, cells }) => {
		const stray = cells.find((cell, index) => cell && index > firstHeading && !headings[index]);
		return stray ? [`${place}: ${quote(stray)} is under no heading. Put text that holds a separator in quotes`] : [];
	});
}

function readRows<Key extends string>(file: string, layout: Layout<Key>): ParseResult<Row<Key>[]> {
	if (file.includes("\0")) return refuse('The file is not UTF-8 text. Save it as "CSV UTF-8".');
	// A spreadsheet shows no row for a `sep=;` line.
	const text = file.replace(/\r\n?/g, "\n").replace(/^"?sep=."?\n/i, "");
	const found = findHeader(text, layout);
	if (!found || text.trim() === "") return refuse("The file is empty.");

	const { separator, rowNumber, headings, header } = found;
	const missing = missingColumns(header, layout).join(", ");
	if (Object.keys(header).length === 0) return refuse(`No header row was found. It must name ${missing}.`);
	if (missing) return refuse(`Row ${rowNumber}: the header has no column ${missing}`);

	return andThen(readLines(text, separator, rowNumber), (all) => {
		// A printed sheet repeats its header on each page.
		const lines = all.filter(({ cells }) => headings.some((heading, index) => heading !== cells[index]));
		if (lines.length === 0) return refuse(`Row ${rowNumber}: there are no rows under the header`);
		const frame = { layout, header, separator };
		const unread = unreadColumns(lines, headings, frame).map((cause) => `Row ${rowNumber}: ${cause}`);
		const rows = lines.map(({ place, cells }) => new Row(place, cells, frame));
		return acceptUnless([...unread, ...strayCells(lines, headings)], rows);
	});
}

/** Reads CSV the way spreadsheets save it, and gives what `readRow` makes of each row. */
export function readSheet<Key extends string, T>(text: string, layout: Layout<Key>, readRow: (row: Row<Key>) => T) {
	return andThen(readRows(text, layout), (rows) => {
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
