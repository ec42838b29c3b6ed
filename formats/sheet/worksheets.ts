import { type ParseResult, quote, refuse } from "../read";

import type { Worksheet } from "./cell";
import { headerProblem, type Layout, noHeader } from "./header";
import {
	bestHeader,
	headerCandidates,
	knownHeadings,
	MOST_COLUMNS,
	MOST_ROWS,
	type Table,
	tidyText,
	TOO_MANY_ROWS,
	TOO_WIDE,
} from "./table";

/** A cover page or a revision record may share a word or two with the header, such as "Title" and "No". */
const HEADINGS_BY_CHANCE = 2;

const placeIn = ({ name }: Worksheet, rowNumber: number) => `Sheet ${quote(name)}, row ${rowNumber}`;

const linesOf = (sheet: Worksheet, headerRow: number) =>
	sheet.rows.flatMap((cells, index) =>
		cells && index >= headerRow
			? {
					place: placeIn(sheet, index + 1),
					cells: cells.map((cell) => (typeof cell === "string" ? tidyText(cell) : cell)),
				}
			: [],
	);

/** Every sheet that has the header, as when MEL and CDL each have their own. The others are named. */
export function workbookTables<Key extends string>(
	sheets: Worksheet[],
	layout: Layout<Key>,
): ParseResult<Table<Key>[]> {
	const tables: Table<Key>[] = [];
	const leftOut: string[] = [];
	let nearMiss: string | undefined;

	for (const sheet of sheets.filter(({ name, rows }) => !name.startsWith("#") && rows.length > 0)) {
		const found = sheet.hidden ? undefined : bestHeader(headerCandidates(sheet.rows, layout));
		const place = placeIn(sheet, found?.rowNumber ?? 1);
		const problem = found && headerProblem(found.header, layout);
		if (found && !problem) {
			tables.push({ ...found, place, lines: linesOf(sheet, found.rowNumber) });
			continue;
		}
		if (found && knownHeadings(found) > HEADINGS_BY_CHANCE) return refuse(`${place}: ${problem}`);
		if (problem) nearMiss ??= `${place}: ${problem}`;
		leftOut.push(`Sheet ${quote(sheet.name)} is left out: it ${sheet.hidden ? "is hidden" : "has no header row"}`);
	}

	if (tables.length === 0) return refuse(nearMiss ?? noHeader(layout));
	const lines = tables.flatMap((table) => table.lines);
	if (lines.length > MOST_ROWS) return refuse(TOO_MANY_ROWS);
	const wide = lines.find(({ cells }) => cells.length > MOST_COLUMNS);
	return wide ? refuse(`${wide.place}: ${TOO_WIDE}`) : { ok: true, value: tables, leftOut };
}
