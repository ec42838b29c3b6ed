import type { DatabaseFile } from "@/contract/database";
import type { CellChange } from "@/contract/review";

import { listTables, locate } from "./tables";

type Entry = { place: string; at: string; value: string };

/** A cell is known by its formula, configuration and axis points, so that a new row or table moves no other. */
function entriesOf(file: DatabaseFile): Map<string, Entry> {
	const entries = new Map<string, Entry>();
	const add = (identity: string, entry: Entry) => {
		// Two corrections may have the same configuration and axes.
		while (entries.has(identity)) identity += "+";
		entries.set(identity, entry);
	};
	const tables = listTables(file);
	for (const table of tables) {
		table.cells.forEach((cell, position) => {
			const { place, at } = locate(table, position);
			add(`${table.formula.place} ${at}`, { place, at, value: Number.isNaN(cell) ? "blank" : String(cell) });
		});
		for (const [at, { of, open }] of table.axes.entries()) {
			const place = `${table.place}.axes[${at}].open`;
			if (open) add(`${table.formula.place} ${JSON.stringify(table.term.when)} ${of}`, { place, at: of, value: open });
		}
	}

	const formulas = new Set(tables.map(({ formula }) => formula.place));
	const walk = (value: unknown, place: string) => {
		if (formulas.has(place) || value === undefined) return;
		if (typeof value !== "object" || value === null) return add(place, { place, at: "", value: String(value) });
		for (const [key, inner] of Object.entries(value))
			walk(inner, Array.isArray(value) ? `${place}[${key}]` : `${place}.${key}`);
	};
	const { version: _, checks: __, format: ___, ...rest } = file;
	for (const [key, value] of Object.entries(rest)) walk(value, key);
	return entries;
}

const NONE = "none";

/** Every figure that differs: those that changed, then those that came or went. */
export function compareCells(earlier: DatabaseFile, later: DatabaseFile): CellChange[] {
	const [before, after] = [entriesOf(earlier), entriesOf(later)];
	const changes = [...new Map([...before, ...after])].flatMap(([identity, { place, at }]) => {
		const [from, to] = [before.get(identity)?.value ?? NONE, after.get(identity)?.value ?? NONE];
		return from === to ? [] : [{ place, at, from, to }];
	});
	const isEdit = ({ from, to }: CellChange) => from !== NONE && to !== NONE;
	return [...changes.filter(isEdit), ...changes.filter((change) => !isEdit(change))];
}
