import Papa from "papaparse";

import { accept, andThen, type ParseResult, refuse } from "../read";

import { headerProblem, type Layout, noHeader } from "./header";
import {
	bestHeader,
	HEADER_WITHIN_ROWS,
	headerCandidates,
	type Line,
	MOST_COLUMNS,
	MOST_ROWS,
	type Table,
	tidyText,
	TOO_MANY_ROWS,
	TOO_WIDE,
} from "./table";

/** Reading in chunks stops a wrong file early, before it fills the memory. */
const CHUNK_CHARACTERS = 1_000_000;
const HEADER_WITHIN_CHARACTERS = 20_000;
const BAD_QUOTE = "a quotation mark is not closed, or text follows it";
const SEPARATORS = [",", ";", "\t", "|"];
const EMPTY_CELLS = /,{32,}|;{32,}|\t{32,}|\|{32,}/g;

/** A sheet that was once formatted to its last column is saved with 16,384 cells in every row. */
const withoutPadding = (text: string) =>
	text.replace(EMPTY_CELLS, (run, at: number) => ((text[at + run.length] ?? "\n") === "\n" ? "" : run));

function findHeader<Key extends string>(text: string, layout: Layout<Key>) {
	const top = text.slice(0, HEADER_WITHIN_CHARACTERS);
	const candidates = SEPARATORS.flatMap((separator) => {
		const { data } = Papa.parse<string[]>(top, { delimiter: separator, preview: HEADER_WITHIN_ROWS });
		return headerCandidates(data, layout).map((candidate) => ({ ...candidate, separator }));
	});
	return bestHeader(candidates);
}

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
			const width = cells.findLastIndex((cell) => cell.trim()) + 1;
			if (rowNumber <= headerRow || width === 0) continue;
			if (width > MOST_COLUMNS) problem ??= `Row ${rowNumber}: ${TOO_WIDE}`;
			else lines.push({ place: `Row ${rowNumber}`, cells: cells.slice(0, width).map(tidyText) });
		}
		if (lines.length > MOST_ROWS) problem = TOO_MANY_ROWS;
		if (problem) parser.abort();
	};
	// Papa's types offer chunks for files only, though it reads a string in chunks too.
	const config = { delimiter: separator, newline: "\n" as const, chunkSize: CHUNK_CHARACTERS, chunk: takeChunk };
	Papa.parse(text.trimEnd(), config);
	return problem ? refuse(problem) : accept(lines);
}

/** Reads CSV the way spreadsheets save it. */
export function csvTables<Key extends string>(file: string, layout: Layout<Key>): ParseResult<Table<Key>[]> {
	if (file.includes("\0")) return refuse('The file is not UTF-8 text. Save it as "CSV UTF-8".');
	// A spreadsheet shows no row for a `sep=;` line.
	const text = withoutPadding(file.replace(/\r\n?/g, "\n").replace(/^"?sep=."?\n/i, ""));
	if (text.trim() === "") return refuse("The file is empty.");

	const found = findHeader(text, layout);
	if (!found) return refuse(noHeader(layout));
	const place = `Row ${found.rowNumber}`;
	const problem = headerProblem(found.header, layout);
	if (problem) return refuse(`${place}: ${problem}`);
	return andThen(readLines(text, found.separator, found.rowNumber), (lines) => accept([{ ...found, place, lines }]));
}
