import { quote } from "@/formats/read";
import { type Cell, cellName, textOf, type Worksheet } from "@/formats/sheet/cell";

import { simplify } from "./vocabulary";

/** A cell with its sheet and name, such as `Takeoff!B7`. */
export type Placed = { cell: Cell | undefined; text: string; at: string };

/** A filled row, from the column in which its block starts. */
export class Row {
	constructor(
		private readonly sheet: string,
		private readonly index: number,
		private readonly cells: (Cell | undefined)[],
		private readonly start: number,
	) {}

	get length() {
		return this.cells.length - this.start;
	}

	/** The first cell, in the form in which names are matched. */
	get keyword() {
		return simplify(this.cell(0).text);
	}

	cell(column: number): Placed {
		const cell = this.cells[this.start + column];
		return { cell, text: textOf(cell), at: `${this.sheet}!${cellName(this.index, this.start + column)}` };
	}

	from(column: number): Placed[] {
		return Array.from({ length: Math.max(0, this.length - column) }, (_, at) => this.cell(column + at));
	}
}

const KINDS = ["settings", "list", "table", "printedtable", "check"] as const;

/** A heading row that starts with one of `KINDS`, and the rows down to the next. */
export type Block = { kind: (typeof KINDS)[number]; heading: Row; rows: Row[] };

/** Stops the reading of one block. */
export class CellProblem extends Error {
	constructor({ at }: Pick<Placed, "at">, cause: string) {
		super(`${at}: ${cause}`);
	}
}

const looksLikeTable = (row: Row) =>
	row.keyword === "value" || row.from(0).filter(({ cell }) => typeof cell === "object" && "number" in cell).length > 1;

/** Sheets and empty rows mean nothing, so blocks may be arranged at will. What is in no block is named as left out. */
export function findBlocks(sheets: Worksheet[]): { blocks: Block[]; leftOut: string[]; problems: string[] } {
	const blocks: Block[] = [];
	const leftOut: string[] = [];
	const problems: string[] = [];
	for (const { name, rows } of sheets) {
		let open: Block | undefined;
		let start = 0;
		const strays: Row[] = [];
		rows.forEach((cells = [], index) => {
			const first = cells.findIndex((cell) => cell !== undefined);
			if (first < 0) return;
			const row = new Row(name, index, cells, first);
			const kind = KINDS.find((each) => each === row.keyword);
			if (kind) {
				open = { kind, heading: row, rows: [] };
				start = first;
				blocks.push(open);
			} else if (row.keyword === "note") return;
			else if (open && first >= start) open.rows.push(new Row(name, index, cells, start));
			else strays.push(row);
		});
		const stray = strays[0]?.cell(0);
		if (!stray) continue;
		const words = `${stray.at}: ${quote(stray.text)} is in no block`;
		// A title may go, but not a table whose heading was mistyped.
		if (strays.some(looksLikeTable))
			problems.push(
				`${words}, and figures follow it. A block starts with Table, Printed table, List, Settings or Check`,
			);
		else leftOut.push(`${words}, so it is left out${strays.length > 1 ? `, with ${strays.length - 1} more rows` : ""}`);
	}
	return { blocks, leftOut, problems };
}
