import { type Cell, textOf } from "./cell";
import { type Header, type Layout, matchHeader } from "./header";

export const MOST_ROWS = 200_000;
export const MOST_COLUMNS = 200;
/** Titles and notes may stand above the header, up to here. */
export const HEADER_WITHIN_ROWS = 30;

export const TOO_MANY_ROWS = `The file has more than ${MOST_ROWS} rows.`;
export const TOO_WIDE = `it has a value beyond column ${MOST_COLUMNS}`;

/** A row that holds anything, with its place as a spreadsheet numbers it. */
export type Line = { place: string; cells: (Cell | undefined)[] };

export type HeaderRow<Key extends string> = { rowNumber: number; headings: string[]; header: Header<Key> };

/** The rows under one header, from CSV or from one sheet of a workbook. `place` is the header's. */
export type Table<Key extends string> = HeaderRow<Key> & { place: string; lines: Line[]; separator?: string };

/** Trims a cell, and unwraps the `="01"` by which exports keep a spreadsheet from changing it. */
export const tidyText = (text: string) =>
	text
		.trim()
		.replace(/\u00a0/g, " ")
		.replace(/^="(.*)"$/, "$1");

/** How each of a sheet's first rows would serve as its header. */
export const headerCandidates = <Key extends string>(rows: (Line["cells"] | undefined)[], layout: Layout<Key>) =>
	Array.from(rows.slice(0, HEADER_WITHIN_ROWS), (cells = [], index): HeaderRow<Key> => {
		const headings = Array.from(cells.slice(0, MOST_COLUMNS), (cell) => tidyText(textOf(cell)));
		return { rowNumber: index + 1, headings, header: matchHeader(headings, layout) };
	});

export const knownHeadings = ({ header }: { header: object }) => Object.keys(header).length;

/** The candidate with the most known headings, if any has one. */
export const bestHeader = <Candidate extends { header: object }>(candidates: Candidate[]): Candidate | undefined =>
	candidates.filter(knownHeadings).sort((a, b) => knownHeadings(b) - knownHeadings(a))[0];
